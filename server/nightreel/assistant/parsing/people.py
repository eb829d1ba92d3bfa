"""Finds the directors and actors that a message names."""

from dataclasses import dataclass

from nightreel.assistant.parsing.cues import NAME_CUES
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.parsing.vocabulary import (
    find_correction,
    find_phrases,
    list_content_positions,
)
from nightreel.assistant.request import Condition, Criterion
from nightreel.assistant.retrieval.name_index import NameIndex, find_closest_key
from nightreel.assistant.terms import is_common_word, is_dictionary_word
from nightreel.catalogue.names import build_name_key
from nightreel.index.catalogue_index import CatalogueIndex

MAX_NAME_LENGTH = 4
MAX_FUZZY_SEARCH_COUNT = 3
MIN_SURNAME_LENGTH = 4
MIN_MISSPELT_SURNAME_LENGTH = 7


@dataclass(frozen=True)
class PersonMatch:
    span: Span
    name: str


def _list_keys(utterance: Utterance, span: Span) -> tuple[str, str]:
    """Return the key of `span` with and without a possessive ending."""
    key = build_name_key(utterance.get_source(span))
    return key, key.removesuffix("s")


def find_full_names(utterance: Utterance, names: NameIndex) -> list[PersonMatch]:
    content_positions = set(list_content_positions(utterance, find_phrases(utterance)))
    matches: list[PersonMatch] = []
    for start in range(len(utterance.tokens)):
        if (matches and start < matches[-1].span.end) or utterance.get_word(start) in (
            "a",
            "an",
            "the",
        ):
            continue
        for end in range(start + MAX_NAME_LENGTH, start + 1, -1):
            span = Span(start, end)
            if not utterance.is_available(span) or content_positions.isdisjoint(span.positions):
                continue
            keys = _list_keys(utterance, span)
            name = names.person_by_key.get(keys[0]) or names.person_by_key.get(keys[1])
            if name and " " in name and utterance.get_word(end - 1) not in ("s", "a", "i"):
                matches.append(PersonMatch(span, name))
                break
    return matches


def has_person_cue(utterance: Utterance, span: Span) -> bool:
    has_lead = span.start in utterance.find_ends(NAME_CUES["person_lead"])
    return has_lead or utterance.matches_at(NAME_CUES["person_tail"], span.end)


def _list_content_runs(utterance: Utterance) -> list[Span]:
    runs: list[Span] = []
    for position in list_content_positions(utterance, find_phrases(utterance)):
        if runs and runs[-1].end == position and not utterance.tokens[position].starts_clause:
            runs[-1] = Span(runs[-1].start, position + 1)
        else:
            runs.append(Span(position, position + 1))
    return [run for run in runs if len(run.positions) <= MAX_NAME_LENGTH]


def _is_surname_use(utterance: Utterance, span: Span, name: str, snapshot: CatalogueIndex) -> bool:
    """Return whether a word that is also everyday English, such as "king", means the person."""
    is_alone = len(span.positions) == len(utterance.tokens)
    has_lead = span.start in utterance.find_ends(NAME_CUES["surname_lead"])
    if not (is_alone or has_lead or has_person_cue(utterance, span)):
        return False
    credit_count = (
        snapshot.titles.directors.build_mask([name]) | snapshot.titles.cast.build_mask([name])
    ).sum()
    mention_count = snapshot.assistant.texts.build_subject_mask(utterance.get_source(span)).sum()
    is_required = span.start in utterance.find_ends(NAME_CUES["required_person_lead"])
    return (
        is_required
        or utterance.tokens[span.start].is_capitalised
        or bool(credit_count > mention_count)
    )


def _match_partial_name(utterance: Utterance, span: Span, snapshot: CatalogueIndex) -> str | None:
    """Resolve a surname or a misspelt name."""
    names, words = snapshot.assistant.names, utterance.get_words(span)
    key, singular_key = _list_keys(utterance, span)
    is_rare = not all(map(is_common_word, words))
    if len(key) < MIN_SURNAME_LENGTH:
        return None
    if name := names.person_by_surname.get(key) or names.person_by_surname.get(singular_key):
        return name if is_rare or _is_surname_use(utterance, span, name, snapshot) else None
    if len(words) > 1 and (is_rare or has_person_cue(utterance, span)):
        return names.person_by_key.get(find_closest_key(key, names.person_keys) or "")
    if (
        len(key) < MIN_MISSPELT_SURNAME_LENGTH
        or is_dictionary_word(words[0])
        or find_correction(words[0])
    ):
        return None
    return names.person_by_surname.get(find_closest_key(key, list(names.person_by_surname)) or "")


def build_person_criterion(name: str, *, is_director: bool) -> Criterion:
    if is_director:
        return Criterion("person", f"by {name}", (Condition(has={"directors": [name]}),))
    return Criterion("person", f"with {name}", (Condition(has={"cast": [name]}),))


def _is_director(utterance: Utterance, match: PersonMatch, snapshot: CatalogueIndex) -> bool:
    """The words around the name decide the role, or else the person's usual one."""
    span = match.span
    if span.start in utterance.find_ends(NAME_CUES["director_lead"]):
        return True
    if span.start in utterance.find_ends(NAME_CUES["actor_lead"]):
        return False
    directed_count = snapshot.titles.directors.build_mask([match.name]).sum()
    acted_count = snapshot.titles.cast.build_mask([match.name]).sum()
    previous_word = utterance.get_word(span.start - 1)
    if previous_word == "with" and acted_count:
        return False
    has_cue = previous_word == "by" or utterance.matches_at(NAME_CUES["director_tail"], span.end)
    return bool(directed_count) and (has_cue or bool(directed_count >= acted_count))


def consume_people(utterance: Utterance, snapshot: CatalogueIndex) -> list[tuple[Span, Criterion]]:
    names = snapshot.assistant.names
    criteria = []

    def consume_person(match: PersonMatch) -> None:
        is_director = _is_director(utterance, match, snapshot)
        criteria.append((match.span, build_person_criterion(match.name, is_director=is_director)))
        utterance.consume([match.span], "PERSON")

    for match in find_full_names(utterance, names):
        consume_person(match)
    for span in _list_content_runs(utterance)[:MAX_FUZZY_SEARCH_COUNT]:
        if name := _match_partial_name(utterance, span, snapshot):
            consume_person(PersonMatch(span, name))
    return criteria


def _is_unknown_full_name(utterance: Utterance, span: Span, snapshot: CatalogueIndex) -> bool:
    if len(span.positions) < 2 or not has_person_cue(utterance, span):
        return False
    if utterance.tokens[span.end - 1].is_capitalised:
        return True
    has_first_name = utterance.get_word(span.start) in snapshot.assistant.names.first_names
    is_subject = snapshot.assistant.texts.build_subject_mask(utterance.get_source(span)).any()
    return has_first_name and not (
        is_subject or all(map(is_common_word, utterance.get_words(span)))
    )


def consume_unknown_person(utterance: Utterance, snapshot: CatalogueIndex) -> str:
    """Return a name that `consume_people` did not know, as the viewer typed it."""
    required_starts = utterance.find_ends(NAME_CUES["required_person_lead"])
    for span in _list_content_runs(utterance):
        if span.start in required_starts or _is_unknown_full_name(utterance, span, snapshot):
            name = utterance.get_source(span)
            utterance.consume([span], "PERSON")
            return name
    return ""
