"""Array types and sorting. An array has one element per title unless its owner says otherwise."""

import numpy as np
from numpy.typing import NDArray

BoolArray = NDArray[np.bool_]
DateArray = NDArray[np.datetime64]
FloatArray = NDArray[np.float32]
IntArray = NDArray[np.int32]
IndexArray = NDArray[np.integer]


def sort_best(candidates: IndexArray, scores: FloatArray, count: int) -> IndexArray:
    """Return the `count` candidates with the highest of their `scores`. Ties keep their order."""
    if 0 < count < len(candidates):
        positions = np.flatnonzero(scores >= np.partition(scores, -count)[-count])
        candidates, scores = candidates.take(positions), scores.take(positions)
    return candidates.take(np.argsort(-scores, kind="stable")[:count])
