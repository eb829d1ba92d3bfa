"""Orders the candidates of a request for suggestions."""

from dataclasses import dataclass

import numpy as np

from nightreel.assistant.parsing.vocabulary import get_criterion
from nightreel.assistant.ranking.moment import Moment, find_moment
from nightreel.assistant.request import Criterion, Group, Request
from nightreel.assistant.retrieval.candidates import Candidates
from nightreel.assistant.retrieval.grading import grade_criterion
from nightreel.assistant.schemas import MAX_CARD_COUNT
from nightreel.assistant.themes import THEMES
from nightreel.index.arrays import FloatArray
from nightreel.recommendations.selection import add_noise, select_top, select_varied
from nightreel.recommendations.viewer import Viewer

# Viewer scores span about 1. A series known to fit the time always precedes one that only may.
GRADE_WEIGHT_BY_GROUP: dict[Group, float] = {
    "runtime": 4.0,
    "era": 1.5,
    "topic": 0.6,
    "origin": 0.6,
    "acclaim": 0.6,
    "occasion": 0.5,
}
DEFAULT_GRADE_WEIGHT = 0.35
GENRE_FOCUS_WEIGHT = 0.3
RELEVANCE_WEIGHT = 0.7
FILM_WEIGHT = 0.25
OUT_OF_SEASON_WEIGHT = 0.2
FESTIVE_MONTHS = (11, 12)
FAMILY_WEIGHT = 0.08
MOMENT_WEIGHT = 0.08
SPECIFIC_TASTE_SHARE = 0.5
TASTE_WEIGHT_WITH_SEED = 0.1
# Enough to vary close calls from day to day.
NOISE_AMPLITUDE = 0.04


@dataclass(frozen=True)
class Ranking:
    title_indices: list[int]
    moment: Moment | None = None
    """Set when the moment changed the first title."""


def _is_open_request(request: Request) -> bool:
    film = get_criterion("film")
    return all(item.group in ("runtime", "platform") or item == film for item in request.criteria)


def _score_base(viewer: Viewer, request: Request, candidates: Candidates) -> FloatArray:
    snapshot = viewer.catalogue
    if request.subjects:
        scores = np.mean(
            [
                snapshot.likeness.score_subject(index) + 0.2 * snapshot.titles.quality
                for index in request.subject_indices
            ],
            axis=0,
        )
        return np.asarray(scores + TASTE_WEIGHT_WITH_SEED * viewer.scores, dtype=np.float32)
    # Taste settles an open question. A specific one is better served by the best of its kind.
    taste_share = 1 if _is_open_request(request) else SPECIFIC_TASTE_SHARE
    if request.avoids_taste:
        taste_share = -1
    scores = taste_share * viewer.scores + (1 - taste_share) * snapshot.titles.quality
    if not request.select_criteria("audience"):
        scores -= FAMILY_WEIGHT * snapshot.titles.genres.build_mask(["family"])
    scores += FILM_WEIGHT * snapshot.titles.kinds.build_mask(["movie"])
    return add_noise(scores.astype(np.float32), NOISE_AMPLITUDE, viewer.today)


def _score_genre_focus(viewer: Viewer, request: Request) -> FloatArray:
    """Return the share of each title's genres that were asked for: a comedy that is mainly one."""
    genres = viewer.titles.genres
    labels = [
        label
        for item in request.select_criteria("genre", "mood")
        for label in item.list_labels("genres")
    ]
    return np.asarray(
        genres.count_matches(labels) / np.maximum(np.diff(genres.offsets), 2), dtype=np.float32
    )


def _score_relevance(viewer: Viewer, request: Request, candidates: Candidates) -> FloatArray:
    """Return how central the requested subjects are to each title's text, from 0 to 1."""
    topics = request.select_criteria("topic")
    theme_ids = [label for item in topics for label in item.list_labels("stated_themes")]
    own_words = " ".join(item.any_of[0].words for item in topics)
    theme_words = " ".join(term for theme_id in theme_ids for term in THEMES[theme_id].terms)
    texts = viewer.catalogue.assistant.texts
    all_scores = [texts.match_text(words).scores for words in (own_words, theme_words or own_words)]
    shares = [scores / max(scores[candidates.mask].max(), 1) for scores in all_scores]
    return np.asarray(np.mean(shares, axis=0), dtype=np.float32)


def rank_suggestions(viewer: Viewer, request: Request, candidates: Candidates) -> Ranking:
    """`candidates` must hold at least one title."""
    scores = _score_base(viewer, request, candidates)
    scores += GENRE_FOCUS_WEIGHT * _score_genre_focus(viewer, request)
    scores += RELEVANCE_WEIGHT * _score_relevance(viewer, request, candidates)
    if viewer.context.date.month not in FESTIVE_MONTHS:
        scores -= OUT_OF_SEASON_WEIGHT * viewer.catalogue.assistant.stated_themes.build_mask(
            ["christmas"]
        )
    for clause in candidates.clauses:
        scores += (
            GRADE_WEIGHT_BY_GROUP.get(clause.criteria[0].group, DEFAULT_GRADE_WEIGHT)
            * clause.grades
        )
    if request.subjects:
        return Ranking(select_top(scores, candidates.mask, MAX_CARD_COUNT))

    moment = (
        find_moment(viewer.context)
        if _is_open_request(request) and not request.is_follow_up
        else None
    )
    usual_first = select_top(scores, candidates.mask, 1)
    if moment:
        scores += MOMENT_WEIGHT * grade_criterion(viewer, Criterion("occasion", "", moment.any_of))
    title_indices = select_varied(viewer.catalogue, scores, candidates.mask, MAX_CARD_COUNT)
    return Ranking(title_indices, moment if title_indices[:1] != usual_first else None)
