"""True statements derived from the catalogue, for titles that have no trivia."""

import numpy as np

from nightreel.index.arrays import BoolArray
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.features import LEAD_CAST_COUNT
from nightreel.index.titles import TitleTable
from nightreel.recommendations.reasons import describe_title

MIN_CREDIT_COUNT = 3
MIN_YEAR_TITLE_COUNT = 5


def _name_title(titles: TitleTable, title_index: int) -> str:
    return f"{titles.names[title_index]} ({titles.years[title_index]})"


def _name_best_known_other(titles: TitleTable, mask: BoolArray, title_index: int) -> str:
    other_indices = np.flatnonzero(mask)
    other_indices = other_indices[other_indices != title_index]
    return _name_title(titles, int(other_indices[titles.vote_counts[other_indices].argmax()]))


def _describe_partnership(titles: TitleTable, title_index: int) -> str | None:
    directors = titles.directors.get_labels(title_index)
    if not directors:
        return None
    is_directed = titles.directors.build_mask(directors[:1])
    for actor in titles.cast.get_labels(title_index)[:LEAD_CAST_COUNT]:
        mask = is_directed & titles.cast.build_mask([actor])
        if actor not in directors and (title_count := np.count_nonzero(mask)) > 1:
            other_title = _name_best_known_other(titles, mask, title_index)
            total = f" They share {title_count} titles in our catalogue." if title_count > 2 else ""
            return f"{directors[0]} and {actor} also worked together on {other_title}.{total}"
    return None


def _describe_reunion(titles: TitleTable, title_index: int) -> str | None:
    leads = titles.cast.get_labels(title_index)[:2]
    mask = titles.cast.count_matches(leads) == 2
    if np.count_nonzero(mask) < 2:
        return None
    other_title = _name_best_known_other(titles, mask, title_index)
    return f"Two of its leads, {leads[0]} and {leads[1]}, are also both in {other_title}."


def _describe_double_role(titles: TitleTable, title_index: int) -> str | None:
    cast = titles.cast.get_labels(title_index)
    for director in titles.directors.get_labels(title_index):
        if director in cast:
            return f"{director} did two jobs on this one: directing it, and being in the cast."
    return None


def _describe_year_standing(titles: TitleTable, title_index: int) -> str | None:
    year, vote_count = (
        titles.years[title_index],
        titles.vote_counts[title_index],
    )
    vote_counts = titles.vote_counts[titles.years == year]
    if len(vote_counts) < MIN_YEAR_TITLE_COUNT or np.count_nonzero(vote_counts >= vote_count) > 1:
        return None
    return (
        f"Of the {len(vote_counts):,} titles from {year} in our catalogue, "
        "this is the one that most people have rated."
    )


def _describe_career(titles: TitleTable, title_index: int) -> str | None:
    for column, relation in ((titles.directors, "from"), (titles.cast, "with")):
        people = column.get_labels(title_index)[:1]
        credit_indices = np.flatnonzero(column.build_mask(people))
        years = titles.years[credit_indices]
        if len(credit_indices) >= MIN_CREDIT_COUNT and years.min() < years.max():
            earliest_title = _name_title(titles, int(credit_indices[years.argmin()]))
            latest_title = _name_title(titles, int(credit_indices[years.argmax()]))
            return (
                f"It’s one of {len(credit_indices)} titles {relation} {people[0]} in our "
                f"catalogue. They run from {earliest_title} to {latest_title}."
            )
    return None


FACT_WRITERS = (
    _describe_partnership,
    _describe_double_role,
    _describe_reunion,
    _describe_year_standing,
    _describe_career,
)


def describe_fact(catalogue: CatalogueIndex, title_index: int, rotation: int) -> str:
    """Return the first fact that applies, trying the kinds of fact from `rotation` onwards."""
    offset = rotation % len(FACT_WRITERS)
    for write_fact in FACT_WRITERS[offset:] + FACT_WRITERS[:offset]:
        if fact := write_fact(catalogue.titles, title_index):
            return fact
    return describe_title(catalogue, title_index)
