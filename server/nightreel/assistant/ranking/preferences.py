"""The phrases that a request's criteria want and do not want."""

from dataclasses import dataclass

from nightreel.assistant.lexicon import COMPANY, GENRES
from nightreel.assistant.phrase_index import RELATED_DESCRIPTOR_WEIGHT, Phrase, parse_phrase
from nightreel.assistant.state import ConversationState
from nightreel.assistant.terms import build_phrase_key

MAX_PHRASE_COUNT = 10
# A phrase that the viewer only implied, or that a limit already ensures, counts for less.
IMPLIED_WEIGHT = 0.5
MAX_CHILD_AGE = 11
TEENAGE_DESCRIPTORS = ["coming of age", "teen hero", "crowd-pleaser"]
CHILD_DESCRIPTORS = ["family-friendly", "children's film", "family film", "animated"]


@dataclass(frozen=True)
class WantedPhrase:
    phrase: Phrase
    weight: float
    text: str | None = None
    """The viewer's own words, unless the phrase is implied."""


def build_implied_phrase(descriptors: list[str], weight: float) -> WantedPhrase:
    keys = list(map(build_phrase_key, descriptors))
    return WantedPhrase(
        Phrase(dict.fromkeys(keys, RELATED_DESCRIPTOR_WEIGHT) | {keys[0]: 1}, keys[0].split()),
        weight,
    )


def list_wanted_phrases(state: ConversationState) -> list[WantedPhrase]:
    qualities = state.select_criteria("quality")[:MAX_PHRASE_COUNT]
    phrases = [WantedPhrase(parse_phrase(item.value), 1, item.value) for item in qualities]
    for genre in state.select_criteria("genre")[:MAX_PHRASE_COUNT]:
        entry = GENRES.entry_by_id.get(genre.value)
        phrases.append(
            WantedPhrase(parse_phrase(entry.name if entry else genre.value), IMPLIED_WEIGHT)
        )
    for company in state.select_criteria("company")[:MAX_PHRASE_COUNT]:
        if group := COMPANY.entry_by_id.get(company.value):
            phrases.append(
                build_implied_phrase(group.descriptors, IMPLIED_WEIGHT if phrases else 1)
            )
    if any((age.maximum or 0) <= MAX_CHILD_AGE for age in state.select_criteria("age")):
        phrases.append(build_implied_phrase(CHILD_DESCRIPTORS, weight=1))
    elif state.select_criteria("age") and not phrases:
        phrases.append(build_implied_phrase(TEENAGE_DESCRIPTORS, IMPLIED_WEIGHT))
    return phrases


def list_unwanted_phrases(state: ConversationState) -> list[Phrase]:
    criteria = state.select_criteria("quality", "genre", is_negated=True)
    return [parse_phrase(criterion.value) for criterion in criteria[:MAX_PHRASE_COUNT]]
