"""Chooses each date's pick and its alternates."""

from collections.abc import Sequence
from datetime import date

import numpy as np

from nightreel.api.scheduling import yield_to_other_requests
from nightreel.digest.repeats import demote_used_titles
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.recommendations.reasons import describe_suggestions
from nightreel.recommendations.schemas import Suggestion
from nightreel.recommendations.selection import select_top, select_varied
from nightreel.recommendations.suggestions import build_suggestion
from nightreel.recommendations.viewer import Viewer

ALTERNATE_COUNT = 2
# Scores span less than 2. A title that was an alternate on every date still beats a repeated pick.
ALTERNATE_PENALTY = 3
PICK_PENALTY = 100


def _build_date_masks(viewer: Viewer, dates: Sequence[date]) -> list[BoolArray]:
    """Return the eligible titles of each date, since offers begin and end between them."""
    contexts = (viewer.context.model_copy(update={"date": day}) for day in dates)
    return [viewer.is_unseen & viewer.catalogue.offers.build_playable_mask(c) for c in contexts]


def _score_picks(viewer: Viewer, is_used: BoolArray, dates: Sequence[date]) -> FloatArray:
    """Put a varied run of unused titles first, and the used ones last in a shuffled order."""
    scores = viewer.scores.copy()
    varied = select_varied(viewer.catalogue, scores, viewer.is_eligible & ~is_used, len(dates))
    scores[varied] = np.linspace(2, 1, len(varied), endpoint=False)
    demote_used_titles(scores, is_used, PICK_PENALTY, dates[0])
    return scores


def choose_picks(
    viewer: Viewer, dates: Sequence[date], used_title_ids: Sequence[str]
) -> list[list[Suggestion]]:
    """Return the pick and then the alternates of each of `dates`, which must not be empty."""
    catalogue = viewer.catalogue
    is_used = catalogue.titles.build_mask(catalogue.titles.find_indices(used_title_ids))
    scores = _score_picks(viewer, is_used, dates)
    masks = _build_date_masks(viewer, dates)

    indices_by_date = []
    for mask in masks:
        yield_to_other_requests()
        pick_indices = select_top(scores, mask, 1)
        scores[pick_indices] -= PICK_PENALTY
        mask[pick_indices] = False
        indices_by_date.append(pick_indices)
    # Alternates come second, so that none is another date's pick while other titles remain.
    for title_indices, mask in zip(indices_by_date, masks, strict=True):
        yield_to_other_requests()
        alternate_indices = select_top(scores, mask, ALTERNATE_COUNT)
        scores[alternate_indices] -= ALTERNATE_PENALTY
        title_indices.extend(alternate_indices)

    all_indices = list({index for title_indices in indices_by_date for index in title_indices})
    reasons = describe_suggestions(catalogue, all_indices, viewer.liked_indices)
    suggestion_by_index = {
        index: build_suggestion(viewer, index, reason, float(viewer.scores[index]))
        for index, reason in zip(all_indices, reasons, strict=True)
    }
    return [[suggestion_by_index[index] for index in indices] for indices in indices_by_date]
