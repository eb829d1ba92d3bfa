"""Chooses and words each date's story."""

from collections.abc import Sequence
from datetime import date

import numpy as np

from nightreel.digest.facts import describe_fact
from nightreel.digest.repeats import demote_used_titles
from nightreel.digest.sections import SectionDraft
from nightreel.recommendations.viewer import Viewer

# Added to the viewer's scores (0 to 1). Each outweighs all of those below it together.
REPEAT_PENALTY = 16
TRIVIA_BONUS = 8
LIKED_BONUS = 4
PICK_BONUS = 2

NOUN_BY_KIND = {"movie": "film", "documentary": "documentary", "series": "series"}


def _choose_subjects(
    viewer: Viewer,
    dates: Sequence[date],
    pick_indices: Sequence[list[int]],
    used_ids: Sequence[str],
) -> list[int]:
    catalogue = viewer.catalogue
    is_liked = catalogue.titles.build_mask(viewer.liked_indices)
    is_used = catalogue.titles.build_mask(catalogue.titles.find_indices(used_ids))
    scores = viewer.scores.copy()
    demote_used_titles(scores, is_used, REPEAT_PENALTY, dates[0])
    scores[viewer.is_excluded] = -np.inf
    scores[catalogue.titles.has_trivia] += TRIVIA_BONUS
    scores[is_liked] += LIKED_BONUS

    subject_indices = []
    for date_pick_indices in pick_indices:
        date_scores = scores.copy()
        date_scores[date_pick_indices] += PICK_BONUS
        subject_indices.append(int(date_scores.argmax()))
        scores[subject_indices[-1]] -= REPEAT_PENALTY
    return subject_indices


def _draft_story(viewer: Viewer, title_index: int, day: date) -> SectionDraft:
    catalogue = viewer.catalogue
    trivia = catalogue.subjects.get_note(title_index).trivia
    is_liked = title_index in viewer.liked_indices
    if is_liked:
        noun = NOUN_BY_KIND.get(catalogue.titles.kinds.get_first_label(title_index) or "", "show")
        label = f"{'Behind' if trivia else 'About'} a {noun} you liked"
    else:
        label = "Behind the scenes" if trivia else "Did you know?"
    text = trivia or describe_fact(catalogue, title_index, rotation=day.toordinal())
    return SectionDraft(title_index, label, catalogue.titles.names[title_index], text, is_liked)


def choose_stories(
    viewer: Viewer,
    dates: Sequence[date],
    pick_indices: Sequence[list[int]],
    used_title_ids: Sequence[str],
) -> list[SectionDraft | None]:
    """Return one story per date, or None for each when every title is excluded.

    Trivia comes before a derived fact, and within each a liked title comes before the date's pick
    (`pick_indices`, at most one per date), which comes before any other title.
    """
    if viewer.is_excluded.all():
        return [None] * len(dates)
    subject_indices = _choose_subjects(viewer, dates, pick_indices, used_title_ids)
    return [
        _draft_story(viewer, index, day) for index, day in zip(subject_indices, dates, strict=True)
    ]
