"""Decides which titles a name and a year refer to. A doubtful match is never confident."""

from collections.abc import Callable, Iterable
from typing import Protocol

from rapidfuzz.distance import OSA

from nightreel.catalogue.names import split_words, strip_article, transliterate_text
from nightreel.catalogue.schemas import Title
from nightreel.history.schemas import TitleMatch, TitleQuery
from nightreel.history.spellings import (
    TRAILING_ARTICLE_PATTERN,
    build_key,
    build_loose_key,
    list_numbers,
    list_respellings,
    split_qualifier,
    strip_episode_number,
    strip_subtitle,
)

MAX_CANDIDATE_COUNT = 20
# Services disagree by a year, because one counts the festival premiere and another the release.
MAX_CONFIDENT_YEAR_GAP = 1
MAX_SUGGESTED_YEAR_GAP = 2
# Unrelated titles often share a shorter name, such as "Stray", "Homecoming" or "Plan B".
MIN_DISTINCTIVE_LETTER_COUNT = 12
MIN_DISTINCTIVE_PHRASE_LETTER_COUNT = 9
# A title this well known is the likely meaning of its name, even without a year.
MIN_WELL_KNOWN_VOTE_COUNT = 50_000
MIN_LETTER_COUNT_FOR_TYPO = 6
# A search with a typo is most of a query's cost, which grows with the key.
MAX_KEY_LENGTH_FOR_TYPO = 50
# Of a transliterated name. The longest real names have about 110 characters.
MAX_MATCHED_NAME_LENGTH = 150


class TitleFinder(Protocol):
    def __call__(self, name_key: str, *, typo_limit: int) -> list[Title]:
        """Return the titles whose name, or name before a colon, has the key; best known first."""


def build_match(candidates: list[Title], *, is_confident: bool) -> TitleMatch:
    return TitleMatch(
        is_confident=is_confident and 0 < len(candidates) <= MAX_CANDIDATE_COUNT,
        candidates=candidates[:MAX_CANDIDATE_COUNT],
    )


def list_names(title: Title) -> list[str]:
    return [title.name, *filter(None, [title.original_name])]


def filter_by_name(titles: Iterable[Title], is_match: Callable[[str], bool]) -> list[Title]:
    return [title for title in titles if any(map(is_match, list_names(title)))]


def filter_by_year(titles: list[Title], year: int | None, max_gap: int) -> list[Title]:
    return [title for title in titles if year is None or abs(title.year - year) <= max_gap]


def count_letters(name: str) -> int:
    return sum(map(str.isalpha, build_key(name)))


def is_distinctive(name: str) -> bool:
    is_phrase = len(strip_article(split_words(name))) > 1
    return count_letters(name) >= (
        MIN_DISTINCTIVE_PHRASE_LETTER_COUNT if is_phrase else MIN_DISTINCTIVE_LETTER_COUNT
    )


def has_article(name: str) -> bool:
    words = split_words(name)
    return strip_article(words) != words or bool(TRAILING_ARTICLE_PATTERN.search(name))


def is_series(title: Title) -> bool:
    return title.kind == "series" or title.seasons is not None


def match_equal_name(name: str, year: int | None, namesakes: list[Title]) -> TitleMatch:
    # The article may be all that tells "Batman" from "The Batman".
    same_article = filter_by_name(namesakes, lambda other: has_article(other) == has_article(name))
    if year is None:
        is_likely = is_distinctive(name) or any(
            is_series(title) or (title.vote_count or 0) >= MIN_WELL_KNOWN_VOTE_COUNT
            for title in same_article
        )
        return build_match(same_article or namesakes, is_confident=bool(same_article) and is_likely)
    if exact := filter_by_year(same_article, year, 0):
        return build_match(exact, is_confident=True)
    close_year = filter_by_year(namesakes, year, MAX_SUGGESTED_YEAR_GAP)
    # A name that the catalogue already has twice is likely to have further bearers.
    max_gap = MAX_CONFIDENT_YEAR_GAP if same_article else 0
    is_adjacent = namesakes == filter_by_year(namesakes, year, max_gap)
    return build_match(close_year, is_confident=is_distinctive(name) and is_adjacent)


def match_alternative_name(name: str, year: int | None, titles: list[Title]) -> TitleMatch:
    """Match a translated or informal name, which is confident only with the same year."""
    key = build_key(name)
    bearers = [title for title in titles if key in map(build_key, title.alternative_names)]
    if year is not None and (same_year := filter_by_year(bearers, year, 0)):
        return build_match(same_year, is_confident=True)
    return build_match(filter_by_year(bearers, year, MAX_SUGGESTED_YEAR_GAP), is_confident=False)


def match_similar_name(name: str, year: int | None, titles: list[Title]) -> TitleMatch:
    """Match a name with a typo, an abbreviation or a different subtitle."""
    key, loose_key, numbers = build_key(name), build_loose_key(name), list_numbers(name)
    short_key = build_key(strip_subtitle(name))

    def is_respelt(other: str) -> bool:
        return build_loose_key(split_qualifier(other)[0]) == loose_key

    # Services do not misspell their own titles, so one letter usually means another title.
    def is_misspelt(other: str) -> bool:
        return (
            count_letters(name) >= MIN_LETTER_COUNT_FOR_TYPO
            and OSA.distance(key, build_key(other), score_cutoff=1) <= 1
            and list_numbers(other) == numbers
        )

    def is_shortened(other: str) -> bool:
        return build_key(strip_subtitle(other)) == key or build_key(other) == short_key

    if year is not None and (
        respelt := filter_by_name(filter_by_year(titles, year, 0), is_respelt)
    ):
        return build_match(respelt, is_confident=True)
    candidates = filter_by_name(
        filter_by_year(titles, year, MAX_CONFIDENT_YEAR_GAP),
        lambda other: (
            is_respelt(other) or is_misspelt(other) or (year is not None and is_shortened(other))
        ),
    )
    return build_match(candidates, is_confident=False)


def match_name(full_name: str, stated_year: int | None, find_titles: TitleFinder) -> TitleMatch:
    def match_spelling(name: str, year: int | None) -> TitleMatch:
        key = build_key(name)
        if not (titles := find_titles(key, typo_limit=0)):
            return build_match([], is_confident=False)
        match = match_equal_name(
            name, year, filter_by_name(titles, lambda other: build_key(other) == key)
        )
        return match if match.candidates else match_alternative_name(name, year, titles)

    if (match := match_spelling(full_name, stated_year)).candidates:
        return match

    name, qualifier_year = split_qualifier(full_name)
    name = strip_episode_number(name)
    year = stated_year or qualifier_year
    if name != full_name and (match := match_spelling(name, year)).candidates:
        # "The Office (U.K.)" may be absent while its namesake is present.
        return build_match(match.candidates, is_confident=match.is_confident and year is not None)

    key = build_key(name)
    titles = find_titles(key, typo_limit=1 if len(key) <= MAX_KEY_LENGTH_FOR_TYPO else 0)
    for other_name in sorted({strip_subtitle(name), *list_respellings(name)} - {name}):
        titles += find_titles(build_key(other_name), typo_limit=0)
    if not titles:
        return build_match([], is_confident=False)
    return match_similar_name(name, year, list({title.id: title for title in titles}.values()))


def bound_query(query: TitleQuery) -> TitleQuery:
    """Transliterate the name once. Past the limit, only the IMDb id is matched."""
    name = transliterate_text(query.name) if len(query.name) <= MAX_MATCHED_NAME_LENGTH else ""
    return query.model_copy(update={"name": name if len(name) <= MAX_MATCHED_NAME_LENGTH else ""})


def match_query(query: TitleQuery, id_bearers: list[Title], find_titles: TitleFinder) -> TitleMatch:
    """`id_bearers` are the titles that have the IMDb id of `query`."""
    key = build_key(query.name)
    # A feed can give a title the wrong id, so the name or the year must agree as well.
    if agreeing := (
        filter_by_year(id_bearers, query.year, MAX_SUGGESTED_YEAR_GAP)
        or filter_by_name(id_bearers, lambda other: build_key(other) == key)
    ):
        return build_match(agreeing, is_confident=True)
    if not key:
        return build_match(id_bearers, is_confident=False)

    def find_consistent_titles(name_key: str, *, typo_limit: int) -> list[Title]:
        return [
            title
            for title in find_titles(name_key, typo_limit=typo_limit)
            if not (query.imdb_id and title.imdb_id)
            and query.kind in {None, "series" if is_series(title) else "film"}
        ]

    match = match_name(query.name, query.year, find_consistent_titles)
    if match.candidates or not (query.kind or query.imdb_id):
        return match
    # A title of another kind or with another id can still be the one, as a miniseries is.
    other_titles = match_name(query.name, query.year, find_titles).candidates
    return build_match(other_titles or id_bearers, is_confident=False)
