"""Which titles may be suggested to a viewer."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import chain
from typing import Protocol

import numpy as np

from nightreel.api.schemas import ViewerContext
from nightreel.recommendations.arrays import BoolArray, IntArray
from nightreel.recommendations.offers import EMPTY_OFFER_TABLE
from nightreel.recommendations.snapshot import CatalogueSnapshot


class OfferScope(Protocol):
    """The fields of a `ViewerContext` or an `OfferQuery` that decide whether an offer counts."""

    @property
    def region(self) -> str: ...
    @property
    def platform_ids(self) -> Sequence[str]: ...
    @property
    def bundle_route(self) -> bool: ...
    @property
    def date(self) -> date: ...


@dataclass(frozen=True)
class ViewerOffers:
    """The offers on a viewer's platforms, whatever their dates. Days are ordinals."""

    title_count: int
    title_indices: IntArray
    added_days: IntArray
    leaving_days: IntArray

    def build_mask(self, day: date) -> BoolArray:
        """Return which titles have an offer on `day`."""
        mask = np.zeros(self.title_count, dtype=np.bool_)
        mask[self.title_indices[self._find_current(day)]] = True
        return mask

    def find_added_days(self, day: date) -> IntArray:
        """Return each title's latest arrival among its offers on `day`, or 0 when unknown."""
        return self._find_latest(self.added_days, day)

    def find_leaving_days(self, day: date) -> IntArray:
        """Return the day on which the last of each title's offers on `day` ends."""
        return self._find_latest(self.leaving_days, day)

    def _find_current(self, day: date) -> BoolArray:
        return (self.added_days <= day.toordinal()) & (day.toordinal() <= self.leaving_days)

    def _find_latest(self, offer_days: IntArray, day: date) -> IntArray:
        is_current = self._find_current(day)
        latest_days = np.zeros(self.title_count, dtype=np.int32)
        np.maximum.at(latest_days, self.title_indices[is_current], offer_days[is_current])
        return latest_days


def select_offers(snapshot: CatalogueSnapshot, scope: OfferScope) -> ViewerOffers:
    offers = snapshot.offers_by_region.get(scope.region, EMPTY_OFFER_TABLE)
    is_reachable = offers.platforms.build_mask(scope.platform_ids)
    if scope.bundle_route:
        is_reachable |= offers.is_in_bundle
    offer_indices = np.flatnonzero(is_reachable)
    return ViewerOffers(
        title_count=snapshot.title_count,
        title_indices=offers.title_indices[offer_indices],
        added_days=offers.added_days[offer_indices],
        leaving_days=offers.leaving_days[offer_indices],
    )


def build_index_mask(snapshot: CatalogueSnapshot, title_indices: list[int]) -> BoolArray:
    mask = np.zeros(snapshot.title_count, dtype=np.bool_)
    mask[title_indices] = True
    return mask


def build_availability_mask(snapshot: CatalogueSnapshot, scope: OfferScope) -> BoolArray:
    """Return which titles have an offer that counts on `scope.date`."""
    return select_offers(snapshot, scope).build_mask(scope.date)


def build_unseen_mask(
    snapshot: CatalogueSnapshot, context: ViewerContext, excluded_title_ids: Iterable[str]
) -> BoolArray:
    """Return which titles are neither watched nor excluded. A liked title is a watched one."""
    title_ids = chain(context.watched_title_ids, context.liked_title_ids, excluded_title_ids)
    return ~build_index_mask(snapshot, snapshot.find_indices(title_ids))


def build_eligibility_mask(
    snapshot: CatalogueSnapshot, context: ViewerContext, excluded_title_ids: Iterable[str]
) -> BoolArray:
    is_unseen = build_unseen_mask(snapshot, context, excluded_title_ids)
    return is_unseen & build_availability_mask(snapshot, context)
