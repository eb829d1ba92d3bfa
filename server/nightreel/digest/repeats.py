"""Ranks the titles that earlier digests have used."""

from datetime import date

import numpy as np

from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.recommendations.selection import add_noise


def demote_used_titles(
    scores: FloatArray, is_used: BoolArray, penalty: float, start_date: date
) -> None:
    """Give each used title a random score from 0 to 1, seeded by `start_date`, less `penalty`."""
    shuffled_scores = add_noise(np.zeros_like(scores), 1, seed=start_date.toordinal())
    scores[is_used] = shuffled_scores[is_used] - penalty
