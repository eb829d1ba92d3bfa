"""Stemmed terms, and how much each one says about a title when a viewer uses it."""

from collections.abc import Sequence
from functools import cache, lru_cache

import Stemmer

from nightreel.assistant.resources import read_text
from nightreel.catalogue.names import split_words

WEIGHTS_FILE_NAME = "term_weights.tsv"
# What the fit gives a term that occurs in no training description and in one plot.
RARE_TERM_WEIGHT = 6.2
# Words such as "the" and "movie" weigh less than this.
MIN_CONTENT_TERM_WEIGHT = 0.25
CACHED_KEY_COUNT = 4_096
MIN_WORD_LENGTH = 2

# The stemmer gives these the stem of "animated" or "university".
STEM_BY_WORD = {"animal": "animal", "animals": "animal", "anime": "anime", "universe": "universe"}

_STEMMER = Stemmer.Stemmer("english", maxCacheSize=0)


def stem_words(words: Sequence[str]) -> list[str]:
    stems: list[str] = _STEMMER.stemWords(words)
    return [STEM_BY_WORD.get(word, stem) for word, stem in zip(words, stems, strict=True)]


def extract_terms(text: str) -> list[str]:
    return stem_words([word for word in split_words(text) if len(word) >= MIN_WORD_LENGTH])


def convert_to_terms(words: Sequence[str]) -> list[str | None]:
    """Return each word's term, or None where `extract_terms` would omit the word."""
    pairs = zip(words, stem_words(words), strict=True)
    return [term if len(word) >= MIN_WORD_LENGTH else None for word, term in pairs]


@lru_cache(CACHED_KEY_COUNT)
def build_phrase_key(text: str) -> str:
    """Return the comparable form of a phrase: "Dogs dying" gives "dog die"."""
    return " ".join(stem_words(split_words(text)))


@cache
def _load_statistics() -> dict[str, tuple[float, int]]:
    lines = read_text(WEIGHTS_FILE_NAME).splitlines()
    rows = (line.split("\t") for line in lines if not line.startswith("#"))
    return {term: (float(weight), int(count)) for term, weight, count in rows}


def get_term_weight(term: str) -> float:
    return _load_statistics().get(term, (RARE_TERM_WEIGHT, 0))[0]


def is_content_term(term: str) -> bool:
    return get_term_weight(term) >= MIN_CONTENT_TERM_WEIGHT


def count_descriptions(term: str) -> int:
    """Return how many training descriptions use `term`, as a measure of everyday English."""
    return _load_statistics().get(term, (0, 0))[1]
