"""Tests every title against the explicit limits. An unknown value fails a limit."""

from collections.abc import Callable
from dataclasses import dataclass
from functools import reduce

import numpy as np
from numpy.typing import NDArray

from nightreel.assistant.dialogue.merging import SUBJECT_TYPES
from nightreel.assistant.lexicon import CONTENT_TOPICS, ORIGINS
from nightreel.assistant.state import ConversationState, Criterion, CriterionType
from nightreel.catalogue.filters import build_person_mask
from nightreel.catalogue.platforms import find_bundle_id
from nightreel.index.arrays import BoolArray
from nightreel.index.titles import TitleTable
from nightreel.recommendations.viewer import Viewer

WEEKEND_MINUTES = 900
WEEKEND_SEASON_COUNT = 2
# A longer time limit means one sitting, and so excludes series unless they are asked for.
MAX_EPISODE_LIMIT_MINUTES = 59
# With a series, a longer time limit cannot mean one episode, and so applies to all of them.
MAX_EPISODE_MINUTES = 150
RECENT_DAY_COUNT = 30
ALL_AGES_RATINGS = ("G", "TV-Y", "TV-G")
# Offered for dropping only when nothing else would help.
PROTECTIVE_TYPES = ("age", "content")


def build_range_mask(values: NDArray[np.float32 | np.int32], criterion: Criterion) -> BoolArray:
    maximum = np.inf if criterion.maximum is None else criterion.maximum
    return (values >= (criterion.minimum or 0)) & (values <= maximum)


def build_total_mask(titles: TitleTable, criterion: Criterion) -> BoolArray:
    totals = np.where(titles.kinds.build_mask(["series"]), titles.total_runtimes, titles.runtimes)
    return build_range_mask(totals, criterion)


def build_runtime_mask(titles: TitleTable, criterion: Criterion) -> BoolArray:
    if (criterion.maximum or 0) > MAX_EPISODE_MINUTES:
        return build_total_mask(titles, criterion)
    return build_range_mask(titles.runtimes, criterion)


def build_weekend_mask(titles: TitleTable, _criterion: Criterion) -> BoolArray:
    is_short = titles.total_runtimes <= WEEKEND_MINUTES
    is_short |= titles.season_counts <= WEEKEND_SEASON_COUNT
    return titles.kinds.build_mask(["series"]) & is_short


def build_genre_mask(titles: TitleTable, criterion: Criterion) -> BoolArray:
    genres = set(criterion.value.split())
    return titles.genres.count_matches(genres) >= len(genres)


def build_origin_mask(titles: TitleTable, criterion: Criterion) -> BoolArray:
    origin = ORIGINS.entry_by_id.get(criterion.value)
    if origin is None:
        return titles.build_mask([])
    mask = titles.countries.build_mask(origin.countries)
    if origin.languages:
        has_language = titles.languages.is_present
        mask = np.where(has_language, titles.languages.build_mask(origin.languages), mask)
    is_known = titles.languages.is_present | titles.countries.is_present
    return ~mask & is_known if origin.is_complement else mask


def build_content_mask(titles: TitleTable, criterion: Criterion) -> BoolArray:
    """Return the titles that have the content, or may have it."""
    topic = CONTENT_TOPICS.entry_by_id.get(criterion.value)
    if topic is None:
        return ~titles.build_mask([])
    has_content = titles.notices.build_mask(topic.notices)
    for scale in topic.scales:
        has_content |= titles.advisory_levels[scale] > (criterion.maximum or 0)
    is_settled = titles.age_ratings.build_mask(ALL_AGES_RATINGS if topic.is_adult else ())
    return has_content | ~(titles.descriptors.is_present | is_settled)


TITLE_MASK_BUILDERS: dict[CriterionType, Callable[[TitleTable, Criterion], BoolArray]] = {
    "runtime": build_runtime_mask,
    "total_runtime": build_total_mask,
    "seasons": lambda titles, criterion: build_range_mask(titles.season_counts, criterion),
    "weekend": build_weekend_mask,
    "era": lambda titles, criterion: build_range_mask(titles.years, criterion),
    "kind": lambda titles, criterion: titles.kinds.build_mask([criterion.value]),
    "genre": build_genre_mask,
    "origin": build_origin_mask,
    "age": lambda titles, criterion: build_range_mask(titles.min_ages, criterion),
    "content": build_content_mask,
}


def build_criterion_mask(viewer: Viewer, criterion: Criterion) -> BoolArray:
    if criterion.type == "person":
        return build_person_mask(viewer.catalogue, criterion.value)
    if criterion.type == "arrival":
        return viewer.days_since_arrival <= RECENT_DAY_COUNT
    if criterion.type == "departure":
        return viewer.days_until_leaving <= RECENT_DAY_COUNT
    if criterion.type == "platform":
        context = viewer.context
        is_bundled = context.bundle_route and find_bundle_id(
            criterion.value, context.region, "subscription"
        )
        is_subscribed = criterion.value in context.platform_ids or is_bundled
        scope = {"platform_ids": [criterion.value] if is_subscribed else [], "bundle_route": False}
        return viewer.catalogue.offers.build_playable_mask(context.model_copy(update=scope))
    return TITLE_MASK_BUILDERS[criterion.type](viewer.titles, criterion)


@dataclass(frozen=True)
class LimitMasks:
    is_available: BoolArray
    """Eligible, and neither shown nor named in this conversation."""
    mask_by_type: dict[CriterionType, BoolArray]

    def combine_limits(self, ignored_type: CriterionType | None = None) -> BoolArray:
        masks = (mask for name, mask in self.mask_by_type.items() if name != ignored_type)
        return reduce(np.logical_and, masks, np.ones_like(self.is_available))

    def find_relaxable_type(self) -> CriterionType | None:
        """Return the strictest type of limit without which a title fits, sparing the subject."""

        def rank_type(name: CriterionType) -> tuple[bool, bool, bool, int]:
            fit_count = int((self.combine_limits(name) & self.is_available).sum())
            own_count = int(self.mask_by_type[name].sum())
            is_detail = name not in {*SUBJECT_TYPES, "kind"}
            return fit_count > 0, name not in PROTECTIVE_TYPES, is_detail, -own_count

        return max(self.mask_by_type, key=rank_type, default=None)


def excludes_series(state: ConversationState) -> bool:
    kinds = [criterion.value for criterion in state.select_criteria("kind")]
    if "series" in kinds or state.select_criteria("weekend", "seasons", "total_runtime"):
        return False
    limits = state.select_criteria("runtime")
    return any((limit.maximum or np.inf) > MAX_EPISODE_LIMIT_MINUTES for limit in limits)


def build_limit_masks(viewer: Viewer, state: ConversationState) -> LimitMasks:
    titles = viewer.titles
    mask_by_type: dict[CriterionType, BoolArray] = {}
    for limit_type in dict.fromkeys(item.type for item in state.criteria if item.is_limit):
        criteria = [item for item in state.criteria if item.type == limit_type]
        wanted = [build_criterion_mask(viewer, item) for item in criteria if not item.is_negated]
        unwanted = [build_criterion_mask(viewer, item) for item in criteria if item.is_negated]
        is_wanted = np.any(wanted, axis=0) if wanted else ~titles.build_mask([])
        mask_by_type[limit_type] = is_wanted & ~np.any(unwanted, axis=0)
    if excludes_series(state):
        mask_by_type["runtime"] &= ~titles.kinds.build_mask(["series"])
    used_indices = titles.find_indices(state.shown_title_ids + state.named_title_ids)
    return LimitMasks(viewer.is_eligible & ~titles.build_mask(used_indices), mask_by_type)
