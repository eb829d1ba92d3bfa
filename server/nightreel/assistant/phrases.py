"""What a wanted or unwanted phrase, such as "cosy" or "cancel culture", means."""

from dataclasses import dataclass
from functools import lru_cache

from nightreel.assistant.meaning import load_meaning_model
from nightreel.assistant.terms import build_phrase_key, is_content_term
from nightreel.catalogue.names import split_words
from nightreel.index.arrays import FloatArray

MAX_PHRASE_WORD_COUNT = 12
CACHED_PHRASE_COUNT = 256


@dataclass(frozen=True)
class Phrase:
    weight_by_tag: dict[str, float]
    """The keys of the tags that mean the phrase, or nearly."""
    terms: list[str]
    vector: FloatArray


def infer_tags(vector: FloatArray) -> dict[str, float]:
    descriptors = reversed(load_meaning_model().infer_descriptors(vector).items())
    return {build_phrase_key(name): probability**0.5 for name, probability in descriptors}


@lru_cache(CACHED_PHRASE_COUNT)
def parse_phrase(text: str) -> Phrase:
    text = " ".join(split_words(text)[:MAX_PHRASE_WORD_COUNT])
    key = build_phrase_key(text)
    terms = list(filter(is_content_term, key.split()))
    vector = load_meaning_model().embed_request([text], text)
    return Phrase(infer_tags(vector) | {key: 1, " ".join(terms): 1}, terms or key.split(), vector)
