"""The phrases that name a criterion, and how they are found in a message."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace

from pydantic import TypeAdapter
from rapidfuzz import process
from rapidfuzz.distance import OSA

from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.request import Condition, Criterion
from nightreel.assistant.resources import read_toml, split_list
from nightreel.assistant.terms import is_dictionary_word
from nightreel.assistant.themes import THEMES
from nightreel.catalogue.platforms import PLATFORMS_BY_ID

WORD_LISTS = read_toml("words.toml")
FILLER_WORDS = frozenset(WORD_LISTS["filler"].split())
GENRE_SUFFIX_PATTERN = re.compile(r" (?:comedy|drama)$")
MIN_CORRECTED_LENGTH = 4
MIN_CORRECTION_LENGTH = 5
MIN_TWICE_CORRECTED_LENGTH = 9
# "What's on now?" does not name the platform NOW.
AMBIGUOUS_PLATFORM_IDS = ("now",)

Entry = tuple[list[str], Criterion | None]
"""Phrases and their criterion. The criterion of an ignored phrase is None."""


@dataclass(frozen=True)
class PhraseMatch:
    span: Span
    criterion: Criterion | None


def _list_theme_entries() -> Iterator[Entry]:
    for theme in THEMES.values():
        # In "legal drama", only "legal" is the theme, and the genre is read as usual.
        for term in (GENRE_SUFFIX_PATTERN.sub("", term) for term in theme.terms):
            conditions = (
                Condition(has={"stated_themes": [theme.id]}, words=term),
                Condition(has={"stated_themes": [theme.id]}),
                Condition(has={"themes": [theme.id]}, words=term),
                Condition(has={"themes": [theme.id]}),
            )
            label = f"about {theme.topic}"
            is_synonym = term.removesuffix("s") in theme.topic.lower()
            negated_label = "" if is_synonym else f"anything about “{term}”"
            yield [term], Criterion("topic", label, conditions, negated_label=negated_label)


def _list_platform_entries() -> Iterator[Entry]:
    for platform in PLATFORMS_BY_ID.values():
        phrases = split_list(WORD_LISTS["platform_phrases"].get(platform.id, ""))
        if platform.id not in AMBIGUOUS_PLATFORM_IDS:
            phrases.append(f"on {platform.name}")
        condition = Condition(platform_id=platform.id)
        yield phrases, Criterion("platform", f"on {platform.name}", (condition,))


def _list_origin_conditions(
    languages: list[str], countries: list[str], english_countries: list[str]
) -> tuple[Condition, ...]:
    """A Hollywood co-production counts only for an English-speaking country."""
    is_english = not set(countries).isdisjoint(english_countries)
    sole = Condition(only={"countries": countries})
    shared = Condition(
        has={"countries": countries}, lacks={} if is_english else {"countries": english_countries}
    )
    if languages:
        fallbacks = (replace(condition, missing="languages") for condition in (sole, shared))
        return (Condition(has={"languages": languages}), *fallbacks)
    subtitled = Condition(
        has={"countries": countries}, present="languages", lacks={"languages": ["en"]}
    )
    return sole, shared, subtitled


def _list_origin_entries() -> Iterator[Entry]:
    table = read_toml("origins.toml")
    english_countries = table["english_countries"]
    for origin in table["origins"]:
        conditions = _list_origin_conditions(
            origin.get("languages", []), origin["countries"], english_countries
        )
        yield split_list(origin["phrases"]), Criterion("origin", origin["label"], conditions)
    conditions = (
        Condition(present="languages", lacks={"languages": ["en"]}),
        Condition(missing="languages", present="countries", lacks={"countries": english_countries}),
    )
    foreign = Criterion("origin", "foreign-language", conditions, negated_label="subtitles")
    yield split_list(table["foreign_phrases"]), foreign


def _list_declared_entries() -> Iterator[Entry]:
    tables = read_toml("criteria.toml")
    yield split_list(tables.pop("ignored_phrases")), None
    adapter = TypeAdapter(Criterion)
    for group, entries in tables.items():
        for entry in entries:
            yield (
                split_list(entry.pop("phrases")),
                adapter.validate_python({"group": group, **entry}),
            )


def _build_vocabulary() -> dict[tuple[str, ...], Criterion | None]:
    """A later source overrides an earlier one."""
    sources = (
        _list_theme_entries,
        _list_platform_entries,
        _list_origin_entries,
        _list_declared_entries,
    )
    return {
        tuple(token.word for token in Utterance(phrase).tokens): criterion
        for list_entries in sources
        for phrases, criterion in list_entries()
        for phrase in phrases
    }


_CRITERION_BY_PHRASE = _build_vocabulary()
_MAX_PHRASE_LENGTH = max(map(len, _CRITERION_BY_PHRASE))
_PHRASE_PREFIXES = frozenset(
    phrase[:end] for phrase in _CRITERION_BY_PHRASE for end in range(len(phrase))
)
_PHRASE_WORDS = frozenset(word for phrase in _CRITERION_BY_PHRASE for word in phrase)
_CORRECTIONS = sorted(
    word for word in _PHRASE_WORDS | FILLER_WORDS if len(word) >= MIN_CORRECTION_LENGTH
)


def get_criterion(phrase: str) -> Criterion:
    criterion = _CRITERION_BY_PHRASE[tuple(phrase.split())]
    if criterion is None:
        raise KeyError(f"phrase {phrase!r} is ignored and has no criterion")
    return criterion


def is_filler(word: str) -> bool:
    return word in FILLER_WORDS or len(word) <= 1 or word[0].isdigit()


def _match_longest_phrase(utterance: Utterance, start: int) -> PhraseMatch | None:
    longest = None
    words: tuple[str, ...] = ()
    for end, token in enumerate(utterance.tokens[start : start + _MAX_PHRASE_LENGTH], start + 1):
        if words and (words not in _PHRASE_PREFIXES or token.starts_clause):
            break
        for phrase in ((*words, token.word.removesuffix("s")), (*words, token.word)):
            if phrase in _CRITERION_BY_PHRASE:
                longest = PhraseMatch(Span(start, end), _CRITERION_BY_PHRASE[phrase])
        words = (*words, token.word)
    return longest


def find_phrases(utterance: Utterance) -> list[PhraseMatch]:
    """Return the longest phrases that do not overlap, from left to right."""
    matches: list[PhraseMatch] = []
    for start in range(len(utterance.tokens)):
        is_free = not matches or start >= matches[-1].span.end
        if is_free and (match := _match_longest_phrase(utterance, start)):
            matches.append(match)
    return matches


def list_content_positions(utterance: Utterance, phrases: list[PhraseMatch]) -> list[int]:
    """Return the positions of the words that are not filler, consumed or part of `phrases`."""
    covered = {position for match in phrases for position in match.span.positions}
    return [
        position
        for position, token in enumerate(utterance.tokens)
        if not (token.is_consumed or position in covered or is_filler(token.word))
    ]


def find_correction(word: str) -> str | None:
    """Return the vocabulary word that `word` misspells: "comdey" gives "comedy"."""
    if len(word) < MIN_CORRECTED_LENGTH or word in _PHRASE_WORDS or is_dictionary_word(word):
        return None
    max_edit_count = 2 if len(word) >= MIN_TWICE_CORRECTED_LENGTH else 1
    matches = process.extract(word, _CORRECTIONS, scorer=OSA.distance, score_cutoff=max_edit_count)
    # Typists rarely miss the first letter, and they drop letters more often than they add them.
    plausible = [match for match, _, _ in matches if match[0] == word[0]]
    return max(plausible, key=len, default=None)
