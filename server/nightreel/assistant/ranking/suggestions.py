"""Orders the candidates of a request for suggestions."""

from dataclasses import dataclass

import numpy as np

from nightreel.assistant.catalogue_index import get_text_index
from nightreel.assistant.parsing.vocabulary import get_criterion
from nightreel.assistant.ranking.moment import Moment, find_moment
from nightreel.assistant.request import Criterion, Group, Request
from nightreel.assistant.retrieval.candidates import Candidates
from nightreel.assistant.retrieval.grading import grade_criterion
from nightreel.assistant.schemas import MAX_CARD_COUNT
from nightreel.recommendations.arrays import FloatArray
from nightreel.recommendations.selection import add_noise, select_top, select_varied
from nightreel.recommendations.similarity import score_similarity
from nightreel.recommendations.viewer import Viewer

# Viewer scores span about 1. A series known to fit the time always precedes one that only may.
GRADE_WEIGHT_BY_GROUP: dict[Group, float] = {
    "runtime": 4.0,
    "topic": 0.6,
    "origin": 0.6,
    "acclaim": 0.6,
    "occasion": 0.5,
}
DEFAULT_GRADE_WEIGHT = 0.35
GENRE_FOCUS_WEIGHT = 0.3
RELEVANCE_WEIGHT = 0.5
FILM_WEIGHT = 0.15
MOMENT_WEIGHT = 0.08
TASTE_WEIGHT_WITH_SEED = 0.1
# Enough to vary close calls from day to day.
NOISE_AMPLITUDE = 0.04


@dataclass(frozen=True)
class Ranking:
    title_indices: list[int]
    moment: Moment | None = None
    """Set when the moment changed the first title."""


def _score_base(viewer: Viewer, request: Request, candidates: Candidates) -> FloatArray:
    snapshot = viewer.snapshot
    if request.subjects:
        scores = np.mean(
            [
                score_similarity(snapshot, index, candidates.mask)
                for index in request.subject_indices
            ],
            axis=0,
        )
        return np.asarray(scores + TASTE_WEIGHT_WITH_SEED * viewer.scores, dtype=np.float32)
    scores = viewer.scores + FILM_WEIGHT * snapshot.kinds.build_mask(["movie"])
    return add_noise(scores.astype(np.float32), NOISE_AMPLITUDE, viewer.today)


def _score_genre_focus(viewer: Viewer, request: Request) -> FloatArray:
    """Return the share of each title's genres that were asked for: a comedy that is mainly one."""
    genres = viewer.snapshot.genres
    labels = [
        label
        for item in request.select_criteria("genre", "mood")
        for label in item.list_labels("genres")
    ]
    return np.asarray(
        genres.count_matches(labels) / np.maximum(np.diff(genres.offsets), 2), dtype=np.float32
    )


def _score_relevance(viewer: Viewer, request: Request, candidates: Candidates) -> FloatArray:
    words = " ".join(item.any_of[0].words for item in request.select_criteria("topic"))
    scores = get_text_index(viewer.snapshot).match_text(words).scores
    return np.asarray(scores / max(scores[candidates.mask].max(), 1), dtype=np.float32)


def _find_applicable_moment(viewer: Viewer, request: Request) -> Moment | None:
    is_open = all(
        item.group in ("runtime", "platform") or item == get_criterion("film")
        for item in request.criteria
    )
    return (
        find_moment(viewer.context)
        if is_open and not (request.subjects or request.is_follow_up)
        else None
    )


def rank_suggestions(viewer: Viewer, request: Request, candidates: Candidates) -> Ranking:
    """`candidates` must hold at least one title."""
    scores = _score_base(viewer, request, candidates)
    scores += GENRE_FOCUS_WEIGHT * _score_genre_focus(viewer, request)
    scores += RELEVANCE_WEIGHT * _score_relevance(viewer, request, candidates)
    for clause in candidates.clauses:
        scores += (
            GRADE_WEIGHT_BY_GROUP.get(clause.criteria[0].group, DEFAULT_GRADE_WEIGHT)
            * clause.grades
        )
    if request.subjects:
        return Ranking(select_top(scores, candidates.mask, MAX_CARD_COUNT))

    moment = _find_applicable_moment(viewer, request)
    usual_first = select_top(scores, candidates.mask, 1)
    if moment:
        scores += MOMENT_WEIGHT * grade_criterion(viewer, Criterion("occasion", "", moment.any_of))
    title_indices = select_varied(viewer.snapshot, scores, candidates.mask, MAX_CARD_COUNT)
    return Ranking(title_indices, moment if title_indices[:1] != usual_first else None)
