"""Lays out Home: which rows appear, and how they share the titles."""

from collections import Counter
from dataclasses import dataclass

import numpy as np

from nightreel.index.columns import LabelColumn
from nightreel.recommendations.mood_rows import MOOD_ROWS_BY_ID
from nightreel.recommendations.rows import (
    PLURAL_BY_GENRE,
    RankedRow,
    rank_because_you_liked,
    rank_leaving_soon,
    rank_live_on_stage,
    rank_mood,
    rank_new,
    rank_top_rated,
)
from nightreel.recommendations.selection import diversify_pool, select_varied
from nightreel.recommendations.viewer import Viewer

FEATURED_COUNT = 10
# The app shows this many. The rest replace any that fail its verification.
SHOWN_FEATURED_COUNT = 5
FEATURED_BACKDROP_BONUS = 0.3
FEATURED_ARRIVAL_BONUS = 0.1

ROW_SIZE = 12
# The number of a row's best titles among which it seeks those that no other row has.
ROW_POOL_SIZE = 36
MIN_ROW_SIZE = 6
MIN_MOOD_ROW_SIZE = 4
SEED_COUNT = 3
SEED_RECENCY_STEP = 0.02


@dataclass(frozen=True)
class FilledRow:
    ranking: RankedRow
    title_indices: list[int]

    @property
    def has_more(self) -> bool:
        return self.ranking.title_count > len(self.title_indices)


@dataclass(frozen=True)
class HomeLayout:
    featured_indices: list[int]
    rows: list[FilledRow]


def _select_featured(viewer: Viewer, new_row: RankedRow) -> list[int]:
    scores = viewer.daily_scores.copy()
    scores[viewer.titles.has_backdrop] += FEATURED_BACKDROP_BONUS
    scores[new_row.candidates] += FEATURED_ARRIVAL_BONUS
    return select_varied(viewer.catalogue, scores, viewer.is_eligible, FEATURED_COUNT)


def _select_seeds(viewer: Viewer) -> list[int]:
    """Return the latest liked title, then recent ones that differ from it."""
    scores = -SEED_RECENCY_STEP * np.arange(len(viewer.liked_indices), dtype=np.float32)
    return diversify_pool(viewer.catalogue, viewer.liked_indices, scores, SEED_COUNT)


def _rank_mood_rows(viewer: Viewer) -> list[RankedRow]:
    """Return the first mood row that applies today and has enough titles, or no row."""
    for row_id, definition in MOOD_ROWS_BY_ID.items():
        if definition.applies_to(viewer.context):
            row = rank_mood(viewer, row_id)
            if row.title_count >= MIN_MOOD_ROW_SIZE:
                return [row]
    return []


def _count_liked_labels(viewer: Viewer, column: LabelColumn) -> Counter[str]:
    return Counter(label for index in viewer.liked_indices for label in column.get_labels(index))


def _rank_top_rated_rows(viewer: Viewer) -> tuple[RankedRow, RankedRow]:
    """Return a row of films, of the most liked genre if any, and one of series or documentaries."""
    genre_counts = _count_liked_labels(viewer, viewer.titles.genres)
    # Tied genres rotate from day to day.
    genres = list(PLURAL_BY_GENRE)
    offset = viewer.today % len(genres)
    genre = max(genres[offset:] + genres[:offset], key=genre_counts.__getitem__)
    film_row = rank_top_rated(viewer, genre if genre_counts[genre] else "movie")
    if film_row.title_count < ROW_SIZE:
        film_row = rank_top_rated(viewer, "movie")
    kind_counts = _count_liked_labels(viewer, viewer.titles.kinds)
    other_kind = max(("series", "documentary"), key=kind_counts.__getitem__)
    return film_row, rank_top_rated(viewer, other_kind)


def _fill_row(row: RankedRow, shown_indices: set[int]) -> list[int]:
    """Take the best titles not in `shown_indices`, then repeats up to `MIN_ROW_SIZE`."""
    pool = row.select_titles(ROW_POOL_SIZE)
    new_indices = [index for index in pool if index not in shown_indices][:ROW_SIZE]
    repeated_indices = [index for index in pool if index in shown_indices]
    return new_indices + repeated_indices[: max(MIN_ROW_SIZE - len(new_indices), 0)]


def lay_out_home(viewer: Viewer) -> HomeLayout:
    new_row, leaving_row = rank_new(viewer), rank_leaving_soon(viewer)
    featured_indices = _select_featured(viewer, new_row)
    stage_row = rank_live_on_stage(viewer)
    liked_rows = [rank_because_you_liked(viewer, index) for index in _select_seeds(viewer)]
    mood_rows, top_rated_rows = _rank_mood_rows(viewer), _rank_top_rated_rows(viewer)

    indices_by_row_id = {row.id: row.select_titles(ROW_SIZE) for row in (new_row, leaving_row)}
    hero_indices = featured_indices[:SHOWN_FEATURED_COUNT]
    # The new row sits under the carousel, so it opens with other titles.
    indices_by_row_id[new_row.id].sort(key=lambda index: index in hero_indices)
    # The closest matches to a liked title belong in its row even when they are also new or leaving.
    shown_indices: set[int] = set()
    for row in liked_rows:
        indices_by_row_id[row.id] = _fill_row(row, shown_indices)
        shown_indices.update(indices_by_row_id[row.id])
    shown_indices.update(hero_indices, *indices_by_row_id.values())
    for row in (*mood_rows, stage_row, *top_rated_rows):
        indices_by_row_id[row.id] = _fill_row(row, shown_indices)
        shown_indices.update(indices_by_row_id[row.id])

    display_order = [
        *mood_rows,
        new_row,
        *liked_rows[:1],
        leaving_row,
        *liked_rows[1:2],
        top_rated_rows[0],
        stage_row,
        *liked_rows[2:],
        top_rated_rows[1],
    ]
    rows = [FilledRow(row, indices_by_row_id[row.id]) for row in display_order]
    return HomeLayout(featured_indices, [row for row in rows if row.title_indices])
