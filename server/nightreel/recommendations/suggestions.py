"""The ordered candidates of Tonight and movie night."""

from functools import partial

import numpy as np

from nightreel.catalogue.filters import build_filter_mask
from nightreel.index.ages import CHILDRENS_GENRES, TEENAGE_AGE
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.recommendations.reasons import Reason, describe_suggestions
from nightreel.recommendations.schemas import Suggestion, SuggestionFilters, SuggestionList
from nightreel.recommendations.selection import add_noise, select_varied
from nightreel.recommendations.taste import score_for_viewer
from nightreel.recommendations.viewer import Viewer

SUGGESTION_COUNT = 60
TONIGHT_DAILY_NOISE = 0.03
ADULT_INTEREST_FACTOR = 0.75

# Only one of the two players owns the phone, so their taste counts for little.
MOVIE_NIGHT_TASTE_SHARE = 0.25
MOVIE_NIGHT_POPULARITY_SHARE = 0.3
MOVIE_NIGHT_NOISE = 0.25
MOVIE_NIGHT_MAX_RUNTIME_MIN = 170
LONG_RUNTIME_FACTOR = 0.85
OTHER_KIND_FACTOR = 0.5


def build_suggestion(viewer: Viewer, title_index: int, reason: Reason, score: float) -> Suggestion:
    return Suggestion(
        title=viewer.get_title(title_index),
        reason=reason.text,
        liked_title_id=reason.liked_title_id,
        score=round(min(max(score, 0), 1), 3),
    )


def _select_suggestions(
    viewer: Viewer, scores: FloatArray, mask: BoolArray, cited_indices: list[int]
) -> SuggestionList:
    """`cited_indices` are the liked titles that a reason may cite."""
    title_indices = select_varied(viewer.catalogue, scores, mask, SUGGESTION_COUNT)
    reasons = describe_suggestions(viewer.catalogue, title_indices, cited_indices)
    # The phone sorts by score, so scores are reassigned to descend along the varied order.
    descending_scores = sorted(scores[title_indices].tolist(), reverse=True)
    items = map(partial(build_suggestion, viewer), title_indices, reasons, descending_scores)
    return SuggestionList(items=list(items), total_count=int(np.count_nonzero(mask)))


def _score_candidates(viewer: Viewer, filters: SuggestionFilters) -> tuple[FloatArray, BoolArray]:
    """Return the scores, and the mask of the eligible titles that pass `filters`."""
    mask = viewer.is_eligible & build_filter_mask(viewer.catalogue, SuggestionFilters, filters)
    return score_for_viewer(viewer.catalogue, viewer.liked_indices, mask), mask


def _favour_childrens_titles(
    viewer: Viewer, filters: SuggestionFilters, scores: FloatArray
) -> None:
    """With a child present, lower the scores of titles that are suitable but made for adults."""
    if filters.viewer_age is not None and filters.viewer_age < TEENAGE_AGE:
        scores[~viewer.titles.genres.build_mask(CHILDRENS_GENRES)] *= ADULT_INTEREST_FACTOR


def rank_tonight(viewer: Viewer, filters: SuggestionFilters) -> SuggestionList:
    scores, mask = _score_candidates(viewer, filters)
    _favour_childrens_titles(viewer, filters, scores)
    scores = add_noise(scores, TONIGHT_DAILY_NOISE, seed=viewer.today) / (1 + TONIGHT_DAILY_NOISE)
    return _select_suggestions(viewer, scores, mask, viewer.liked_indices)


def rank_movie_night(viewer: Viewer, filters: SuggestionFilters, seed: int) -> SuggestionList:
    """Favour well-known, well-rated films that fit an evening. Other kinds fill a short batch."""
    titles = viewer.titles
    quality_share = 1 - MOVIE_NIGHT_TASTE_SHARE - MOVIE_NIGHT_POPULARITY_SHARE
    scores, mask = _score_candidates(viewer, filters)
    scores *= MOVIE_NIGHT_TASTE_SHARE
    scores += quality_share * titles.quality + MOVIE_NIGHT_POPULARITY_SHARE * titles.popularity
    scores[titles.runtimes > MOVIE_NIGHT_MAX_RUNTIME_MIN] *= LONG_RUNTIME_FACTOR
    scores[~titles.kinds.build_mask([filters.kind or "movie"])] *= OTHER_KIND_FACTOR
    _favour_childrens_titles(viewer, filters, scores)
    scores = add_noise(scores, MOVIE_NIGHT_NOISE, seed) / (1 + MOVIE_NIGHT_NOISE)
    return _select_suggestions(viewer, scores, mask, cited_indices=[])
