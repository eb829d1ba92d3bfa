"""What each Home row holds, and in which order."""

from dataclasses import dataclass

import numpy as np

from nightreel.catalogue.schemas import Title
from nightreel.index.arrays import BoolArray, FloatArray
from nightreel.recommendations.mood_rows import MOOD_ROWS_BY_ID
from nightreel.recommendations.schemas import HomeRowKind
from nightreel.recommendations.selection import select_top
from nightreel.recommendations.similarity import score_similarity
from nightreel.recommendations.viewer import Viewer

NEW_DAY_COUNT = 30
LEAVING_DAY_COUNT = 30
RECENCY_WEIGHT = 0.2
MIN_TOP_RATING = 7.0
STAGE_KINDS = ("comedy", "theatre", "concert")

PLURAL_BY_KIND = {"movie": "films", "series": "series", "documentary": "documentaries"}
PLURAL_BY_GENRE = {
    "comedy": "comedies",
    "thriller": "thrillers",
    "sci-fi": "sci-fi",
    "crime": "crime films",
    "romance": "romances",
    "animation": "animation",
    "horror": "horror",
    "action": "action films",
    "fantasy": "fantasy",
    "family": "family films",
}


@dataclass(frozen=True)
class RankedRow:
    id: str
    kind: HomeRowKind
    heading: str
    scores: FloatArray
    mask: BoolArray
    seed_title: Title | None = None
    caption: str | None = None

    @property
    def title_count(self) -> int:
        return int(np.count_nonzero(self.mask))

    def select_titles(self, count: int) -> list[int]:
        return select_top(self.scores, self.mask, count)


def build_new_mask(viewer: Viewer) -> BoolArray:
    return viewer.is_eligible & (viewer.days_since_arrival <= NEW_DAY_COUNT)


def rank_new(viewer: Viewer) -> RankedRow:
    days = viewer.days_since_arrival.astype(np.float32)
    scores = viewer.scores - days * np.float32(RECENCY_WEIGHT / NEW_DAY_COUNT)
    return RankedRow("new", "new", "New on your platforms", scores, build_new_mask(viewer))


def rank_leaving_soon(viewer: Viewer) -> RankedRow:
    """Soonest first. A title is leaving only when its last playable offer ends."""
    scores = viewer.scores - viewer.days_until_leaving.astype(np.float32)
    mask = viewer.is_eligible & (viewer.days_until_leaving <= LEAVING_DAY_COUNT)
    return RankedRow("leaving-soon", "leaving-soon", "Leaving soon", scores, mask)


def rank_live_on_stage(viewer: Viewer) -> RankedRow:
    mask = viewer.is_eligible & viewer.titles.kinds.build_mask(STAGE_KINDS)
    return RankedRow("live-on-stage", "live-on-stage", "Live on stage", viewer.scores, mask)


def rank_because_you_liked(viewer: Viewer, seed_index: int) -> RankedRow:
    catalogue = viewer.catalogue
    scores, is_related = score_similarity(catalogue, seed_index)
    return RankedRow(
        id=f"because-you-liked:{catalogue.titles.ids[seed_index]}",
        kind="because-you-liked",
        heading=f"Because you liked {catalogue.titles.names[seed_index]}",
        scores=scores,
        mask=viewer.is_eligible & is_related,
        seed_title=viewer.get_title(seed_index),
    )


def rank_top_rated(viewer: Viewer, category: str) -> RankedRow:
    """Rank one kind of `PLURAL_BY_KIND`, or the films of one genre of `PLURAL_BY_GENRE`."""
    catalogue = viewer.catalogue
    if category in PLURAL_BY_KIND:
        plural, mask = PLURAL_BY_KIND[category], catalogue.titles.kinds.build_mask([category])
    else:
        plural = PLURAL_BY_GENRE[category]
        mask = catalogue.titles.kinds.build_mask(["movie"]) & catalogue.titles.genres.build_mask(
            [category]
        )
    mask &= viewer.is_eligible & (catalogue.titles.ratings >= MIN_TOP_RATING)
    heading = f"Top rated {plural}"
    return RankedRow(f"top-rated:{category}", "top-rated", heading, catalogue.titles.quality, mask)


def rank_mood(viewer: Viewer, mood_row_id: str) -> RankedRow:
    row, titles = MOOD_ROWS_BY_ID[mood_row_id], viewer.titles
    mask = titles.moods.build_mask(row.moods) | titles.descriptors.build_mask(row.descriptors)
    mask &= viewer.is_eligible & ~titles.moods.build_mask(row.excluded_moods)
    row_id = f"mood:{mood_row_id}"
    return RankedRow(row_id, "mood", row.heading, viewer.daily_scores, mask, caption=row.caption)


RANKER_BY_ROW_ID = {
    "new": rank_new,
    "leaving-soon": rank_leaving_soon,
    "live-on-stage": rank_live_on_stage,
}


def find_row(viewer: Viewer, row_id: str) -> RankedRow | None:
    if row_id in RANKER_BY_ROW_ID:
        return RANKER_BY_ROW_ID[row_id](viewer)
    kind, _, parameter = row_id.partition(":")
    if kind == "because-you-liked" and parameter in viewer.titles.index_by_id:
        return rank_because_you_liked(viewer, viewer.titles.index_by_id[parameter])
    if kind == "mood" and parameter in MOOD_ROWS_BY_ID:
        return rank_mood(viewer, parameter)
    if kind == "top-rated" and parameter in PLURAL_BY_KIND | PLURAL_BY_GENRE:
        return rank_top_rated(viewer, parameter)
    return None
