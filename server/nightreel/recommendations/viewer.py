"""One request's view of the catalogue."""

from dataclasses import dataclass
from functools import cached_property

from nightreel.api.schemas import RecommendationRequest, ViewerContext
from nightreel.catalogue.schemas import Title
from nightreel.index.arrays import BoolArray, FloatArray, IntArray
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.titles import TitleTable
from nightreel.recommendations.selection import add_noise
from nightreel.recommendations.taste import score_for_viewer

DAILY_NOISE = 0.12


@dataclass(frozen=True)
class Viewer:
    """Computes each array on first use, once per request."""

    catalogue: CatalogueIndex
    request: RecommendationRequest

    @property
    def context(self) -> ViewerContext:
        return self.request.context

    @property
    def titles(self) -> TitleTable:
        return self.catalogue.titles

    @property
    def today(self) -> int:
        """The viewer's date as an ordinal."""
        return self.context.date.toordinal()

    def get_title(self, title_index: int) -> Title:
        return self.catalogue.get_title(title_index, self.context.region)

    @cached_property
    def liked_indices(self) -> list[int]:
        """Most recently liked first."""
        return self.titles.find_indices(self.context.liked_title_ids)

    @cached_property
    def is_excluded(self) -> BoolArray:
        """The excluded titles that are not also liked."""
        title_ids = set(self.request.excluded_title_ids).difference(self.context.liked_title_ids)
        return self.titles.build_mask(self.titles.find_indices(title_ids))

    @cached_property
    def is_unseen(self) -> BoolArray:
        """The titles that are not watched, liked or excluded."""
        title_ids = [*self.context.watched_title_ids, *self.request.excluded_title_ids]
        return ~self.titles.build_mask(self.titles.find_indices(title_ids) + self.liked_indices)

    @cached_property
    def is_playable(self) -> BoolArray:
        return self.catalogue.offers.build_playable_mask(self.context)

    @cached_property
    def is_eligible(self) -> BoolArray:
        """The titles that may be suggested."""
        return self.is_playable & self.is_unseen

    @cached_property
    def scores(self) -> FloatArray:
        return score_for_viewer(self.catalogue, self.liked_indices, self.is_eligible)

    @cached_property
    def daily_scores(self) -> FloatArray:
        """`scores` with noise that changes each day."""
        return add_noise(self.scores, DAILY_NOISE, seed=self.today)

    @cached_property
    def _playable_days(self) -> tuple[IntArray, IntArray]:
        return self.catalogue.offers.find_playable_days(self.context)

    @cached_property
    def days_since_arrival(self) -> IntArray:
        """Valid for playable titles only, like `days_until_leaving`."""
        return self.today - self._playable_days[0]

    @cached_property
    def days_until_leaving(self) -> IntArray:
        return self._playable_days[1] - self.today
