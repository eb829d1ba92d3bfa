"""Scores that do not depend on the viewer."""

from collections.abc import Sequence

import numpy as np

from nightreel.index.arrays import FloatArray, IntArray

MAX_VOTE_COUNT = 2_000_000
MIN_VOTE_COUNT = 100
PRIOR_RATING = 6.0
PRIOR_VOTE_COUNT = 2_000
MIN_RATING = 5.0
MAX_RATING = 9.0
POPULARITY_SHARE = 0.35
BONUS_BY_VERDICT: dict[str | None, float] = {"must-see": 0.04, "mixed": -0.06, "skip": -0.15}


def score_popularity(vote_counts: IntArray) -> FloatArray:
    """Map vote counts to 0..1 on a fixed logarithmic scale, the same for every catalogue."""
    clipped_counts = np.clip(vote_counts, MIN_VOTE_COUNT, MAX_VOTE_COUNT)
    scores = np.log(clipped_counts / MIN_VOTE_COUNT) / np.log(MAX_VOTE_COUNT / MIN_VOTE_COUNT)
    return np.asarray(scores, dtype=np.float32)


def score_rating(ratings: FloatArray, vote_counts: IntArray) -> FloatArray:
    """Map the Bayesian average to 0..1, so that 9.8 from twelve votes ranks as ordinary.

    A rating without a vote count is weighted as `MIN_VOTE_COUNT` votes.
    """
    weights = np.where(vote_counts > 0, vote_counts, MIN_VOTE_COUNT).astype(np.float64)
    known_ratings = np.nan_to_num(ratings, nan=PRIOR_RATING)
    averages = PRIOR_RATING + (known_ratings - PRIOR_RATING) * weights / (
        weights + PRIOR_VOTE_COUNT
    )
    scores = np.clip((averages - MIN_RATING) / (MAX_RATING - MIN_RATING), 0, 1)
    return np.asarray(scores, dtype=np.float32)


def score_quality(
    ratings: FloatArray, vote_counts: IntArray, verdicts: Sequence[str | None]
) -> FloatArray:
    """Blend rating, popularity and review verdict, from 0 to 1: the order without likes."""
    scores = (1 - POPULARITY_SHARE) * score_rating(ratings, vote_counts)
    scores += POPULARITY_SHARE * score_popularity(vote_counts)
    scores += [BONUS_BY_VERDICT.get(verdict, 0) for verdict in verdicts]
    return scores.clip(0, 1)
