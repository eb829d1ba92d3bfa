"""Decides which titles a name and a year refer to. A doubtful match is never confident."""

from collections.abc import Callable, Iterable
from typing import Protocol

from rapidfuzz.distance import OSA

from nightreel.catalogue.names import split_words
from nightreel.catalogue.schemas import Title
from nightreel.history.schemas import TitleMatch, TitleQuery
from nightreel.history.spellings import (
    build_key,
    build_loose_key,
    list_numbers,
    list_respellings,
    split_qualifier,
    strip_subtitle,
)

MAX_CANDIDATE_COUNT = 20
# Services disagree by a year, because one counts the festival premiere and another the release.
MAX_CONFIDENT_YEAR_GAP = 1
MAX_SUGGESTED_YEAR_GAP = 2
# A shorter name, such as "Stray", is often used by unrelated titles in consecutive years.
MIN_KEY_LENGTH_FOR_CONFIDENT_YEAR_GAP = 8
MIN_KEY_LENGTH_FOR_TYPO = 6
# One letter changes the meaning of a shorter name: "Monster" and "Monsters".
MIN_KEY_LENGTH_FOR_CONFIDENT_TYPO = 10

NO_MATCH = TitleMatch(is_confident=False, candidates=[])


class TitleFinder(Protocol):
    def __call__(self, name_key: str, *, typo_limit: int) -> list[Title]:
        """Return the titles whose name, or name before a colon, has the key; best known first."""


def build_match(candidates: list[Title], *, is_confident: bool) -> TitleMatch:
    return TitleMatch(
        is_confident=is_confident and 0 < len(candidates) <= MAX_CANDIDATE_COUNT,
        candidates=candidates[:MAX_CANDIDATE_COUNT],
    )


def filter_by_name(titles: Iterable[Title], is_match: Callable[[str], bool]) -> list[Title]:
    return [
        title
        for title in titles
        if is_match(title.name) or (title.original_name and is_match(title.original_name))
    ]


def filter_by_year(titles: list[Title], year: int | None, max_gap: int) -> list[Title]:
    return [title for title in titles if year is None or abs(title.year - year) <= max_gap]


def match_equal_name(name: str, year: int | None, namesakes: list[Title]) -> TitleMatch:
    if year is None:
        # Without a year, the article is all that tells "Batman" from "The Batman".
        words = split_words(name)
        has_equal_words = filter_by_name(namesakes, lambda other: split_words(other) == words)
        return build_match(namesakes, is_confident=bool(has_equal_words))
    if same_year := filter_by_year(namesakes, year, 0):
        return build_match(same_year, is_confident=True)
    close_year = filter_by_year(namesakes, year, MAX_SUGGESTED_YEAR_GAP)
    is_distinctive = len(build_key(name)) >= MIN_KEY_LENGTH_FOR_CONFIDENT_YEAR_GAP
    is_adjacent = close_year == filter_by_year(close_year, year, MAX_CONFIDENT_YEAR_GAP)
    return build_match(close_year, is_confident=is_distinctive and is_adjacent)


def match_similar_name(name: str, year: int | None, titles: list[Title]) -> TitleMatch:
    """Match a name with a typo, an abbreviation or a different subtitle."""
    key, loose_key, numbers = build_key(name), build_loose_key(name), list_numbers(name)
    short_key = build_key(strip_subtitle(name))

    def is_respelt(other: str) -> bool:
        return build_loose_key(split_qualifier(other)[0]) == loose_key

    def is_misspelt(other: str) -> bool:
        return (
            len(key) >= MIN_KEY_LENGTH_FOR_TYPO
            and OSA.distance(key, build_key(other), score_cutoff=1) <= 1
            and list_numbers(other) == numbers
        )

    def is_shortened(other: str) -> bool:
        return build_key(strip_subtitle(other)) == key or build_key(other) == short_key

    if year is not None:
        same_year = filter_by_year(titles, year, 0)
        if respelt := filter_by_name(same_year, is_respelt):
            return build_match(respelt, is_confident=True)
        if misspelt := filter_by_name(same_year, is_misspelt):
            return build_match(misspelt, is_confident=len(key) >= MIN_KEY_LENGTH_FOR_CONFIDENT_TYPO)
    candidates = filter_by_name(
        filter_by_year(titles, year, MAX_CONFIDENT_YEAR_GAP),
        lambda other: (
            is_respelt(other) or is_misspelt(other) or (year is not None and is_shortened(other))
        ),
    )
    return build_match(candidates, is_confident=False)


def match_name(query: TitleQuery, find_titles: TitleFinder) -> TitleMatch:
    """Match a query whose IMDb id, if it has one, is not in the catalogue."""

    def find_eligible_titles(name: str, typo_limit: int = 0) -> list[Title]:
        titles = find_titles(build_key(name), typo_limit=typo_limit)
        # A title with another IMDb id is another title, whatever its name.
        return [title for title in titles if not (query.imdb_id and title.imdb_id)]

    def match_spelling(name: str, year: int | None) -> TitleMatch:
        key = build_key(name)
        namesakes = filter_by_name(
            find_eligible_titles(name), lambda other: build_key(other) == key
        )
        return match_equal_name(name, year, namesakes)

    if not build_key(query.name):
        return NO_MATCH
    match = match_spelling(query.name, query.year)
    if match.candidates:
        return match

    name, qualifier_year = split_qualifier(query.name)
    year = query.year or qualifier_year
    if name != query.name and (match := match_spelling(name, year)).candidates:
        # "The Office (U.K.)" may be absent while its namesake is present.
        return build_match(match.candidates, is_confident=match.is_confident and year is not None)

    typo_limit = 2 if len(build_key(name)) >= MIN_KEY_LENGTH_FOR_CONFIDENT_TYPO else 1
    titles = find_eligible_titles(name, typo_limit)
    for other_name in sorted({strip_subtitle(name), *list_respellings(name)} - {name}):
        titles += find_eligible_titles(other_name)
    return match_similar_name(name, year, list({title.id: title for title in titles}.values()))
