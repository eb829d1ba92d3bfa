"""One request's view of the snapshot."""

from dataclasses import dataclass
from functools import cached_property

from nightreel.api.schemas import RecommendationRequest, ViewerContext
from nightreel.recommendations.arrays import BoolArray, FloatArray, IntArray
from nightreel.recommendations.eligibility import (
    ViewerOffers,
    build_eligibility_mask,
    build_index_mask,
    select_offers,
)
from nightreel.recommendations.snapshot import CatalogueSnapshot
from nightreel.recommendations.taste import score_for_viewer


@dataclass(frozen=True)
class Viewer:
    """Computes each array on first use, once per request."""

    snapshot: CatalogueSnapshot
    request: RecommendationRequest

    @property
    def context(self) -> ViewerContext:
        return self.request.context

    @property
    def today(self) -> int:
        """The viewer's date as an ordinal."""
        return self.context.date.toordinal()

    @cached_property
    def liked_indices(self) -> list[int]:
        """Most recently liked first."""
        return self.snapshot.find_indices(self.context.liked_title_ids)

    @cached_property
    def is_excluded(self) -> BoolArray:
        """The excluded titles that are not also liked."""
        title_ids = set(self.request.excluded_title_ids).difference(self.context.liked_title_ids)
        return build_index_mask(self.snapshot, self.snapshot.find_indices(title_ids))

    @cached_property
    def is_eligible(self) -> BoolArray:
        return build_eligibility_mask(self.snapshot, self.context, self.request.excluded_title_ids)

    @cached_property
    def scores(self) -> FloatArray:
        return score_for_viewer(self.snapshot, self.liked_indices)

    @cached_property
    def offers(self) -> ViewerOffers:
        return select_offers(self.snapshot, self.context)

    @cached_property
    def days_since_arrival(self) -> IntArray:
        return self.today - self.offers.find_added_days(self.context.date)

    @cached_property
    def days_until_leaving(self) -> IntArray:
        return self.offers.find_leaving_days(self.context.date) - self.today
