"""Looks titles and people up by the names that viewers use for them."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

from rapidfuzz import process
from rapidfuzz.distance import OSA

from nightreel.assistant.terms import is_common_word
from nightreel.catalogue.names import build_name_key, split_words, strip_article
from nightreel.index.titles import TitleTable

# A title keeps its full name unless another, shortened to that name, is far better known.
ALIAS_VOTE_FACTOR = 0.05
# A namesake with a smaller share of the best-known title's votes is unlikely to be meant.
MIN_NAMESAKE_VOTE_SHARE = 0.08
MIN_SHORTENED_VOTE_COUNT = 50_000
MIN_NICKNAME_LENGTH = 6
MIN_LAST_WORD_LENGTH = 4
MIN_FUZZY_LENGTH = 5
CHARACTERS_PER_EDIT = 7
MAX_EDIT_COUNT = 3
DIRECTOR_VOTE_FACTOR = 3
MIN_SURNAME_VOTE_COUNT = 100_000
LEAD_CAST_COUNT = 3

SUBTITLE_SEPARATOR = re.compile(r": | - | – ")
PART_WORD = re.compile(r"\b(part|vol|volume|chapter|episode)\b", re.IGNORECASE)
GENERIC_SUBTITLE = re.compile(
    r"(the )?(movie|film|series|musical|(part|vol\.?) \w+)", re.IGNORECASE
)
NON_DIGIT = re.compile(r"\D")


@dataclass(frozen=True)
class NameIndex:
    """Keys are `build_name_key` results. Every collection has the best known entry first."""

    titles_by_key: dict[str, tuple[int, ...]]
    title_keys: list[str]
    person_by_key: dict[str, str]
    person_keys: list[str]
    person_by_surname: dict[str, str]
    first_names: frozenset[str]


def find_closest_key(key: str, keys: list[str]) -> str | None:
    """Return the first of `keys` that `key` plausibly misspells. Digits must be equal."""
    if len(key) < MIN_FUZZY_LENGTH:
        return None
    max_edit_count = min(1 + len(key) // (CHARACTERS_PER_EDIT + 1), MAX_EDIT_COUNT)
    match = process.extractOne(key, keys, scorer=OSA.distance, score_cutoff=max_edit_count)
    if match is None or NON_DIGIT.sub("", match[0]) != NON_DIGIT.sub("", key):
        return None
    return match[0]


def _list_aliases(name: str, vote_count: int) -> Iterator[str]:
    """Yield shortened names: "Fury Road", "Godfather 2", "Eternal Sunshine", "Totoro"."""
    parts = SUBTITLE_SEPARATOR.split(name)
    yield from (part for part in parts if not GENERIC_SUBTITLE.fullmatch(part))
    yield PART_WORD.sub("", name)
    if vote_count < MIN_SHORTENED_VOTE_COUNT:
        return
    words = strip_article(split_words(name))
    for index, word in enumerate(words):
        if index > 0 and (len(word) >= MIN_LAST_WORD_LENGTH or word.isdigit()):
            yield " ".join(words[: index + 1])
        if len(word) >= MIN_NICKNAME_LENGTH and not is_common_word(word):
            yield word


def _index_titles(
    titles: TitleTable, original_names: Sequence[str | None]
) -> dict[str, tuple[int, ...]]:
    entries: list[tuple[float, str, int]] = []
    for title_index, vote_count in enumerate(titles.vote_counts.tolist()):
        name = titles.names[title_index]
        aliases = (alias for alias in _list_aliases(name, vote_count) if alias != name)
        factors = dict.fromkeys(aliases, ALIAS_VOTE_FACTOR)
        factors |= dict.fromkeys((name, original_names[title_index] or name), 1)
        weights = {
            build_name_key(text): (vote_count + 1) * factor for text, factor in factors.items()
        }
        entries.extend((-weight, key, title_index) for key, weight in weights.items() if key)
    titles_by_key: defaultdict[str, list[int]] = defaultdict(list)
    for _, key, title_index in sorted(entries):
        titles_by_key[key].append(title_index)
    return {key: tuple(title_indices) for key, title_indices in titles_by_key.items()}


def _rank_people(titles: TitleTable) -> list[tuple[str, float]]:
    """Return every person with the votes of the titles that they directed or led, most first."""
    vote_counts: defaultdict[str, float] = defaultdict(float)
    for title_index, vote_count in enumerate(titles.vote_counts.tolist()):
        for name in titles.directors.get_labels(title_index):
            vote_counts[name] += vote_count * DIRECTOR_VOTE_FACTOR
        for position, name in enumerate(titles.cast.get_labels(title_index)):
            vote_counts[name] += vote_count if position < LEAD_CAST_COUNT else 0
    return sorted(vote_counts.items(), key=lambda entry: -entry[1])


def build_name_index(titles: TitleTable, original_names: Sequence[str | None]) -> NameIndex:
    person_by_key: dict[str, str] = {}
    person_by_surname: dict[str, str] = {}
    for name, vote_count in _rank_people(titles):
        person_by_key.setdefault(build_name_key(name), name)
        if vote_count >= MIN_SURNAME_VOTE_COUNT:
            parts = name.split()
            # The last two parts cover "De Niro" and "del Toro".
            for surname in (parts[-1:], parts[-2:]):
                person_by_surname.setdefault(build_name_key(" ".join(surname)), name)
    titles_by_key = _index_titles(titles, original_names)
    return NameIndex(
        titles_by_key=titles_by_key,
        title_keys=list(titles_by_key),
        person_by_key=person_by_key,
        person_keys=list(person_by_key),
        person_by_surname=person_by_surname,
        first_names=frozenset(name.partition(" ")[0].lower() for name in person_by_key.values()),
    )
