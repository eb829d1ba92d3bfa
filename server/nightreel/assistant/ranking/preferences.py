"""What a request's criteria want and do not want."""

from dataclasses import dataclass

from nightreel.assistant.lexicon import COMPANY, GENRES
from nightreel.assistant.meaning import load_meaning_model
from nightreel.assistant.phrases import Phrase, infer_tags, parse_phrase
from nightreel.assistant.state import ConversationState
from nightreel.assistant.subjects import Subject, SubjectFinder

MAX_PHRASE_COUNT = 10
MAX_SEED_COUNT = 8
# A phrase that the viewer only implied, or that a limit already ensures, counts for less.
IMPLIED_WEIGHT = 0.5
MAX_CHILD_AGE = 11
MAX_YOUNG_CHILD_AGE = 6


@dataclass(frozen=True)
class WantedPhrase:
    phrase: Phrase
    weight: float
    text: str | None = None
    """The viewer's own words, unless the phrase is implied."""


@dataclass(frozen=True)
class Preferences:
    wanted: list[WantedPhrase]
    unwanted: list[Phrase]
    seeds: list[Subject]
    gist: Phrase
    """The request as a whole: its wishes, the words around them and its seeds."""


def list_implied_texts(state: ConversationState) -> list[str]:
    groups = (COMPANY.entry_by_id.get(item.value) for item in state.select_criteria("company"))
    texts = [group.descriptor for group in groups if group and not state.select_criteria("quality")]
    age = min((item.maximum or 0 for item in state.select_criteria("age")), default=None)
    if age is not None and age <= MAX_CHILD_AGE:
        texts.append("for young kids" if age <= MAX_YOUNG_CHILD_AGE else "family-friendly")
    return texts


def read_preferences(finder: SubjectFinder, state: ConversationState) -> Preferences:
    qualities = [item.value for item in state.select_criteria("quality")][:MAX_PHRASE_COUNT]
    genres = [
        entry.name if (entry := GENRES.entry_by_id.get(item.value)) else item.value
        for item in state.select_criteria("genre")
    ]
    wanted = [WantedPhrase(parse_phrase(text), 1, text) for text in qualities]
    implied, weight = genres + list_implied_texts(state), IMPLIED_WEIGHT if wanted or genres else 1
    wanted += [WantedPhrase(parse_phrase(text), weight) for text in implied]
    seeds = finder.find_by_keys(item.value for item in state.select_criteria("title"))
    meanings = finder.viewer.catalogue.assistant.meanings
    seed_vectors = meanings.get_vectors(seed.index for seed in seeds)
    wishes = qualities + (genres if state.request_text else implied)
    vector = load_meaning_model().embed_request(wishes, state.request_text, seed_vectors)
    gist = Phrase(infer_tags(vector), [], vector)
    aversions = state.select_criteria("quality", "genre", is_negated=True)
    # An example title draws the ranking up to the very edge of a content limit.
    aversions += state.select_criteria("content", is_negated=True) if seeds else []
    unwanted = [parse_phrase(item.value) for item in aversions[:MAX_PHRASE_COUNT]]
    return Preferences(wanted[:MAX_PHRASE_COUNT], unwanted, seeds[:MAX_SEED_COUNT], gist)
