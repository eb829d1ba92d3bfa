"""Turns scores into an ordered selection of titles."""

from functools import lru_cache

import numpy as np

from nightreel.index.arrays import BoolArray, FloatArray, sort_best
from nightreel.index.catalogue_index import CatalogueIndex

MIN_POOL_SIZE = 60
POOL_SIZE_FACTOR = 2
REDUNDANCY_WEIGHT = 0.35
REDUNDANCY_DECAY = 0.9
# Most seeds are today's date.
CACHED_NOISE_COUNT = 8


def select_top(scores: FloatArray, mask: BoolArray, count: int) -> list[int]:
    """Return the indices of the `count` best titles in `mask`. Ties go to the lower index."""
    candidates = np.flatnonzero(mask & (scores > -np.inf))
    return list(sort_best(candidates, scores.take(candidates), count).tolist())


def diversify_pool(
    catalogue: CatalogueIndex, pool: list[int], pool_scores: FloatArray, count: int
) -> list[int]:
    """Select the best of `pool`, penalising each title's likeness to those just before it.

    This is maximal marginal relevance with a decaying memory. The scores should span about 1.
    """
    penalties = REDUNDANCY_WEIGHT * catalogue.likeness.estimate_pairs(pool, pool)
    pool_scores = pool_scores.copy()
    redundancy = np.zeros(len(pool), dtype=np.float32)
    selected = []
    for _ in range(min(count, len(pool))):
        best = int((pool_scores - redundancy).argmax())
        selected.append(pool[best])
        pool_scores[best] = -np.inf
        redundancy = np.maximum(redundancy * REDUNDANCY_DECAY, penalties[best])
    return selected


def select_varied(
    catalogue: CatalogueIndex, scores: FloatArray, mask: BoolArray, count: int
) -> list[int]:
    """Like `select_top`, with `diversify_pool` applied."""
    pool = select_top(scores, mask, max(count * POOL_SIZE_FACTOR, MIN_POOL_SIZE))
    return diversify_pool(catalogue, pool, scores[pool], count)


@lru_cache(CACHED_NOISE_COUNT)
def _generate_noise(seed: int, size: int) -> FloatArray:
    return np.random.default_rng(seed % 2**64).random(size, dtype=np.float32)


def add_noise(scores: FloatArray, amplitude: float, seed: int) -> FloatArray:
    """Return `scores` plus uniform noise from 0 to `amplitude`. Equal seeds give equal noise."""
    return scores + np.float32(amplitude) * _generate_noise(seed, len(scores))
