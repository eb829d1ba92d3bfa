"""The ordered candidates of Tonight and movie night."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass

import numpy as np

from nightreel.catalogue.schemas import Title
from nightreel.recommendations.arrays import FloatArray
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


@dataclass(frozen=True)
class Candidate:
    title_index: int
    reason: str
    score: float


def convert_candidates(
    candidates: Iterable[Candidate], title_by_index: Mapping[int, Title]
) -> list[Suggestion]:
    return [
        Suggestion(
            title=title_by_index[candidate.title_index],
            reason=candidate.reason,
            score=round(min(max(candidate.score, 0), 1), 3),
        )
        for candidate in candidates
        if candidate.title_index in title_by_index
    ]


def _list_candidates(
    title_indices: list[int], reasons: list[str], scores: FloatArray
) -> list[Candidate]:
    # The phone sorts by score, so scores are reassigned to descend along the varied order.
    descending_scores = sorted(scores[title_indices].tolist(), reverse=True)
    return list(map(Candidate, title_indices, reasons, descending_scores))


def rank_tonight(viewer: Viewer) -> list[Candidate]:
    scores = add_noise(viewer.scores, TONIGHT_DAILY_NOISE, seed=viewer.today)
    scores /= 1 + TONIGHT_DAILY_NOISE
    title_indices = select_varied(viewer.snapshot, scores, viewer.is_eligible, SUGGESTION_COUNT)
    reasons = describe_suggestions(viewer.snapshot, title_indices, viewer.liked_indices)
    return _list_candidates(title_indices, reasons, scores)


def rank_movie_night(viewer: Viewer, seed: int) -> list[Candidate]:
    """Favour well-known, well-rated films that fit an evening. Other kinds fill a short batch."""
    snapshot = viewer.snapshot
    quality_share = 1 - MOVIE_NIGHT_TASTE_SHARE - MOVIE_NIGHT_POPULARITY_SHARE
    appeal = (
        quality_share * snapshot.quality
        + MOVIE_NIGHT_POPULARITY_SHARE * snapshot.popularity
        + MOVIE_NIGHT_TASTE_SHARE * viewer.scores
    ).astype(np.float32)
    appeal[snapshot.runtimes > MOVIE_NIGHT_MAX_RUNTIME_MIN] *= LONG_RUNTIME_FACTOR
    appeal[~snapshot.kinds.build_mask(["movie"])] *= OTHER_KIND_FACTOR
    scores = add_noise(appeal, MOVIE_NIGHT_NOISE, seed)
    scores /= 1 + MOVIE_NIGHT_NOISE
    title_indices = select_varied(snapshot, scores, viewer.is_eligible, SUGGESTION_COUNT)
    reasons = [describe_merits(snapshot, index) for index in title_indices]
    return _list_candidates(title_indices, reasons, scores)
