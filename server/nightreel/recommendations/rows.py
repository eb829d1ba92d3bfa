"""What each Home row holds, and in which order."""

from dataclasses import dataclass

import numpy as np

from nightreel.catalogue.schemas import Title
from nightreel.index.arrays import BoolArray, FloatArray, IndexArray, sort_best
from nightreel.recommendations.mood_rows import MOOD_ROWS_BY_ID
from nightreel.recommendations.schemas import HomeRowKind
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
    candidates: IndexArray
    scores: FloatArray
    """One per candidate."""
    seed_title: Title | None = None
    caption: str | None = None

    @property
    def title_count(self) -> int:
        return len(self.candidates)

    def select_titles(self, count: int) -> list[int]:
        return list(sort_best(self.candidates, self.scores, count).tolist())


def _find_eligible(viewer: Viewer, mask: BoolArray) -> IndexArray:
    return np.flatnonzero(mask & viewer.is_eligible)


def rank_new(viewer: Viewer) -> RankedRow:
    candidates = _find_eligible(viewer, viewer.days_since_arrival <= NEW_DAY_COUNT)
    days = viewer.days_since_arrival[candidates].astype(np.float32)
    scores = viewer.scores[candidates] - days * np.float32(RECENCY_WEIGHT / NEW_DAY_COUNT)
    return RankedRow("new", "new", "New on your platforms", candidates, scores)


def rank_leaving_soon(viewer: Viewer) -> RankedRow:
    """Soonest first. A title is leaving only when its last playable offer ends."""
    candidates = _find_eligible(viewer, viewer.days_until_leaving <= LEAVING_DAY_COUNT)
    scores = viewer.scores[candidates] - viewer.days_until_leaving[candidates].astype(np.float32)
    return RankedRow("leaving-soon", "leaving-soon", "Leaving soon", candidates, scores)


def rank_live_on_stage(viewer: Viewer) -> RankedRow:
    candidates = _find_eligible(viewer, viewer.titles.kinds.build_mask(STAGE_KINDS))
    scores = viewer.scores[candidates]
    return RankedRow("live-on-stage", "live-on-stage", "Live on stage", candidates, scores)


def rank_because_you_liked(viewer: Viewer, seed_index: int) -> RankedRow:
    seed_title = viewer.get_title(seed_index)
    candidates = viewer.catalogue.find_similar(seed_index, viewer.is_eligible)
    return RankedRow(
        id=f"because-you-liked:{seed_title.id}",
        kind="because-you-liked",
        heading=f"Because you liked {seed_title.name}",
        candidates=candidates,
        scores=-np.arange(len(candidates), dtype=np.float32),
        seed_title=seed_title,
    )


def rank_top_rated(viewer: Viewer, category: str) -> RankedRow:
    """Rank one kind of `PLURAL_BY_KIND`, or the films of one genre of `PLURAL_BY_GENRE`."""
    titles = viewer.titles
    if category in PLURAL_BY_KIND:
        plural, mask = PLURAL_BY_KIND[category], titles.kinds.build_mask([category])
    else:
        plural = PLURAL_BY_GENRE[category]
        mask = titles.kinds.build_mask(["movie"]) & titles.genres.build_mask([category])
    candidates = _find_eligible(viewer, mask & (titles.ratings >= MIN_TOP_RATING))
    row_id, heading = f"top-rated:{category}", f"Top rated {plural}"
    return RankedRow(row_id, "top-rated", heading, candidates, titles.quality[candidates])


def rank_mood(viewer: Viewer, mood_row_id: str) -> RankedRow:
    row, titles = MOOD_ROWS_BY_ID[mood_row_id], viewer.titles
    mask = titles.moods.build_mask(row.moods) | titles.descriptors.build_mask(row.descriptors)
    candidates = _find_eligible(viewer, mask & ~titles.moods.build_mask(row.excluded_moods))
    row_id, scores = f"mood:{mood_row_id}", viewer.daily_scores[candidates]
    return RankedRow(row_id, "mood", row.heading, candidates, scores, caption=row.caption)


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
