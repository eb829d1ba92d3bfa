"""How well each title suits a viewer, judged from the titles that they liked."""

import numpy as np

from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.index.catalogue_index import CatalogueIndex

# Taste is scored for this many of the most-voted candidates, which bounds a request's cost.
MAX_CANDIDATE_COUNT = 2_000
# The maximum over the likes preserves a minority interest; the mean favours the common ones.
CLOSEST_LIKE_SHARE = 0.6
# The likeness of two unrelated titles of one kind, and that of two very similar titles.
BASE_LIKENESS = 0.2
FULL_LIKENESS = 0.9
TASTE_SHARE = 0.55


def score_for_viewer(
    catalogue: CatalogueIndex, liked_indices: list[int], mask: BoolArray
) -> FloatArray:
    """Blend quality with taste for the titles in `mask`, from 0 to 1: the default order."""
    if not liked_indices:
        return catalogue.titles.quality.copy()
    candidates = np.flatnonzero(mask)[:MAX_CANDIDATE_COUNT]
    likeness = catalogue.likeness.estimate_pairs(liked_indices, candidates)
    taste = CLOSEST_LIKE_SHARE * likeness.max(axis=0)
    taste += (1 - CLOSEST_LIKE_SHARE) * likeness.mean(axis=0)
    scores = catalogue.titles.quality * np.float32(1 - TASTE_SHARE)
    scores[candidates] += TASTE_SHARE * np.interp(taste, (BASE_LIKENESS, FULL_LIKENESS), (0, 1))
    return scores
