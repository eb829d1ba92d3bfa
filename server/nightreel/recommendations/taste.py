"""How well each title suits a viewer, judged from the titles that they liked."""

from collections.abc import Sequence

import numpy as np

from nightreel.recommendations.arrays import FloatArray
from nightreel.recommendations.snapshot import CatalogueSnapshot

# The closest liked title keeps a viewer's minority interests alive; the mean rewards their habits.
CLOSEST_LIKE_SHARE = 0.6
# Two unrelated titles of one kind reach the first value; close relatives reach the second.
BASE_LIKENESS = 0.3
FULL_LIKENESS = 0.9
TASTE_SHARE = 0.55


def score_taste(snapshot: CatalogueSnapshot, liked_indices: Sequence[int]) -> FloatArray:
    """Return each title's likeness to `liked_indices`, from 0 to 1. No likes give all zeros."""
    if not liked_indices:
        return np.zeros(snapshot.title_count, dtype=np.float32)
    # One title at a time keeps the working arrays in the CPU cache on a large catalogue.
    closest, total = np.zeros((2, snapshot.title_count), dtype=np.float32)
    for liked_index in liked_indices:
        likeness = snapshot.features.score_catalogue(liked_index)
        np.maximum(closest, likeness, out=closest)
        total += likeness
    scores = CLOSEST_LIKE_SHARE * closest + (1 - CLOSEST_LIKE_SHARE) * total / len(liked_indices)
    scores = (scores - BASE_LIKENESS) / (FULL_LIKENESS - BASE_LIKENESS)
    return np.asarray(np.clip(scores, 0, 1), dtype=np.float32)


def score_for_viewer(snapshot: CatalogueSnapshot, liked_indices: Sequence[int]) -> FloatArray:
    """Blend taste and quality, from 0 to 1: the default order of every suggestion."""
    if not liked_indices:
        return snapshot.quality.copy()
    taste = score_taste(snapshot, liked_indices)
    return np.asarray(TASTE_SHARE * taste + (1 - TASTE_SHARE) * snapshot.quality, dtype=np.float32)
