"""The ordered candidates of Tonight and movie night."""

from functools import partial

import numpy as np

from nightreel.index.arrays import FloatArray
from nightreel.recommendations.reasons import describe_merits, describe_suggestions
from nightreel.recommendations.schemas import Suggestion
from nightreel.recommendations.selection import add_noise, select_varied
from nightreel.recommendations.viewer import Viewer

SUGGESTION_COUNT = 60
TONIGHT_DAILY_NOISE = 0.03

# Only one of the two players owns the phone, so their taste counts for little.
MOVIE_NIGHT_TASTE_SHARE = 0.25
MOVIE_NIGHT_POPULARITY_SHARE = 0.3
MOVIE_NIGHT_NOISE = 0.25
MOVIE_NIGHT_MAX_RUNTIME_MIN = 170
LONG_RUNTIME_FACTOR = 0.85
OTHER_KIND_FACTOR = 0.5


def build_suggestion(viewer: Viewer, title_index: int, reason: str, score: float) -> Suggestion:
    clipped_score = round(min(max(score, 0), 1), 3)
    return Suggestion(title=viewer.get_title(title_index), reason=reason, score=clipped_score)


def _list_suggestions(
    viewer: Viewer, title_indices: list[int], reasons: list[str], scores: FloatArray
) -> list[Suggestion]:
    # The phone sorts by score, so scores are reassigned to descend along the varied order.
    descending_scores = sorted(scores[title_indices].tolist(), reverse=True)
    return list(map(partial(build_suggestion, viewer), title_indices, reasons, descending_scores))


def rank_tonight(viewer: Viewer) -> list[Suggestion]:
    scores = add_noise(viewer.scores, TONIGHT_DAILY_NOISE, seed=viewer.today)
    scores /= 1 + TONIGHT_DAILY_NOISE
    title_indices = select_varied(viewer.catalogue, scores, viewer.is_eligible, SUGGESTION_COUNT)
    reasons = describe_suggestions(viewer.catalogue, title_indices, viewer.liked_indices)
    return _list_suggestions(viewer, title_indices, reasons, scores)


def rank_movie_night(viewer: Viewer, seed: int) -> list[Suggestion]:
    """Favour well-known, well-rated films that fit an evening. Other kinds fill a short batch."""
    catalogue = viewer.catalogue
    quality_share = 1 - MOVIE_NIGHT_TASTE_SHARE - MOVIE_NIGHT_POPULARITY_SHARE
    base_scores = (
        quality_share * catalogue.titles.quality
        + MOVIE_NIGHT_POPULARITY_SHARE * catalogue.titles.popularity
        + MOVIE_NIGHT_TASTE_SHARE * viewer.scores
    ).astype(np.float32)
    base_scores[catalogue.titles.runtimes > MOVIE_NIGHT_MAX_RUNTIME_MIN] *= LONG_RUNTIME_FACTOR
    base_scores[~catalogue.titles.kinds.build_mask(["movie"])] *= OTHER_KIND_FACTOR
    scores = add_noise(base_scores, MOVIE_NIGHT_NOISE, seed)
    scores /= 1 + MOVIE_NIGHT_NOISE
    title_indices = select_varied(catalogue, scores, viewer.is_eligible, SUGGESTION_COUNT)
    reasons = [describe_merits(catalogue, index) for index in title_indices]
    return _list_suggestions(viewer, title_indices, reasons, scores)
