"""Lays out Home: which rows appear, and how they share the titles."""

from collections import Counter
from dataclasses import dataclass

import numpy as np

from nightreel.recommendations.rows import (
    PLURAL_BY_GENRE,
    PLURAL_BY_KIND,
    RankedRow,
    build_new_mask,
    rank_because_you_liked,
    rank_leaving_soon,
    rank_live_on_stage,
    rank_new,
    rank_top_rated,
)
from nightreel.recommendations.selection import add_noise, select_varied
from nightreel.recommendations.viewer import Viewer

FEATURED_COUNT = 10
# The app shows this many. The rest replace any that fail its verification.
SHOWN_FEATURED_COUNT = 5
FEATURED_BACKDROP_BONUS = 0.3
FEATURED_ARRIVAL_BONUS = 0.1
FEATURED_DAILY_NOISE = 0.12

ROW_SIZE = 12
# The number of a row's best titles among which it seeks those that no other row has.
ROW_POOL_SIZE = 36
MIN_ROW_SIZE = 6
SEED_COUNT = 3
SEED_RECENCY_STEP = 0.02
GENRE_ROW_COUNT = 3


@dataclass(frozen=True)
class FilledRow:
    ranking: RankedRow
    title_indices: list[int]

    @property
    def has_more(self) -> bool:
        return int(np.count_nonzero(self.ranking.mask)) > len(self.title_indices)


@dataclass(frozen=True)
class HomeLayout:
    featured_indices: list[int]
    rows: list[FilledRow]


def _select_featured(viewer: Viewer) -> list[int]:
    scores = add_noise(viewer.scores, FEATURED_DAILY_NOISE, seed=viewer.today)
    scores[viewer.titles.has_backdrop] += FEATURED_BACKDROP_BONUS
    scores[build_new_mask(viewer)] += FEATURED_ARRIVAL_BONUS
    return select_varied(viewer.catalogue, scores, viewer.is_eligible, FEATURED_COUNT)


def _select_seeds(viewer: Viewer) -> list[int]:
    """Return the latest liked title, then recent ones that differ from it."""
    scores = np.zeros(viewer.titles.count, dtype=np.float32)
    scores[viewer.liked_indices] = -SEED_RECENCY_STEP * np.arange(len(viewer.liked_indices))
    is_liked = viewer.titles.build_mask(viewer.liked_indices)
    return select_varied(viewer.catalogue, scores, is_liked, SEED_COUNT)


def _select_genres(viewer: Viewer) -> list[str]:
    """Return the viewer's most liked genres. Ties rotate from day to day."""
    genre_column = viewer.titles.genres
    like_counts = Counter(
        genre for index in viewer.liked_indices for genre in genre_column.get_labels(index)
    )
    genres = list(PLURAL_BY_GENRE)
    offset = viewer.today % len(genres)
    rotated_genres = genres[offset:] + genres[:offset]
    return sorted(rotated_genres, key=lambda genre: -like_counts[genre])[:GENRE_ROW_COUNT]


def _fill_row(row: RankedRow, shown_indices: set[int], min_size: int) -> list[int]:
    """Take the best titles not in `shown_indices`, then repeats until the row has `min_size`."""
    pool = row.select_titles(ROW_POOL_SIZE)
    new_indices = [index for index in pool if index not in shown_indices][:ROW_SIZE]
    repeated_indices = [index for index in pool if index in shown_indices]
    return new_indices + repeated_indices[: max(min_size - len(new_indices), 0)]


def lay_out_home(viewer: Viewer) -> HomeLayout:
    featured_indices = _select_featured(viewer)
    new_row, leaving_row = rank_new(viewer), rank_leaving_soon(viewer)
    stage_row = rank_live_on_stage(viewer)
    liked_rows = [rank_because_you_liked(viewer, index) for index in _select_seeds(viewer)]
    kind_rows = [rank_top_rated(viewer, kind) for kind in PLURAL_BY_KIND]
    genre_rows = [rank_top_rated(viewer, genre) for genre in _select_genres(viewer)]

    indices_by_row_id = {row.id: row.select_titles(ROW_SIZE) for row in (new_row, leaving_row)}
    hero_indices = featured_indices[:SHOWN_FEATURED_COUNT]
    # The new row sits under the carousel, so it opens with other titles.
    indices_by_row_id[new_row.id].sort(key=lambda index: index in hero_indices)
    # The closest matches to a liked title belong in its row even when they are also new or leaving.
    shown_indices: set[int] = set()
    for row in liked_rows:
        indices_by_row_id[row.id] = _fill_row(row, shown_indices, MIN_ROW_SIZE)
        shown_indices.update(indices_by_row_id[row.id])
    shown_indices.update(hero_indices, *indices_by_row_id.values())
    for row in (stage_row, *kind_rows):
        indices_by_row_id[row.id] = _fill_row(row, shown_indices, MIN_ROW_SIZE)
        shown_indices.update(indices_by_row_id[row.id])
    # A genre row is an extra, which appears only when it has enough titles of its own.
    for row in genre_rows:
        title_indices = _fill_row(row, shown_indices, min_size=0)
        if len(title_indices) >= MIN_ROW_SIZE:
            indices_by_row_id[row.id] = title_indices
            shown_indices.update(title_indices)

    display_order = [
        new_row,
        *liked_rows[:1],
        leaving_row,
        *liked_rows[1:2],
        kind_rows[0],
        stage_row,
        *liked_rows[2:],
        *kind_rows[1:],
        *genre_rows,
    ]
    rows = [FilledRow(row, indices_by_row_id.get(row.id, [])) for row in display_order]
    return HomeLayout(featured_indices, [row for row in rows if row.title_indices])
