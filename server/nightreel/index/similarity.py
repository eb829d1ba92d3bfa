"""Ranks the titles that are similar to a given one. The ranking is the same for every viewer."""

import numpy as np

from nightreel.index.arrays import IntArray, sort_best
from nightreel.index.likeness import LikenessIndex
from nightreel.index.titles import TitleTable

MAX_SIMILAR_COUNT = 1_000
# Quality orders titles of nearly equal likeness.
QUALITY_WEIGHT = 0.08
# Below this likeness, a title that shares no genre with the seed is unrelated.
MIN_CROSS_GENRE_LIKENESS = 0.55


def rank_similar_titles(titles: TitleTable, likeness: LikenessIndex, seed_index: int) -> IntArray:
    """Return the indices of the related titles, most similar first, without `seed_index`."""
    scores = likeness.score_subject(seed_index)
    is_related = titles.genres.build_mask(titles.genres.get_labels(seed_index))
    is_related |= scores >= MIN_CROSS_GENRE_LIKENESS
    is_related[seed_index] = False
    scores += QUALITY_WEIGHT * titles.quality
    candidates = np.flatnonzero(is_related)
    return sort_best(candidates, scores.take(candidates), MAX_SIMILAR_COUNT).astype(np.int32)
