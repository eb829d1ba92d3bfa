"""Which titles may be suggested to a viewer."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import date
from itertools import chain
from typing import Protocol

import numpy as np

from nightreel.api.schemas import ViewerContext
from nightreel.recommendations.arrays import BoolArray, IntArray
from nightreel.recommendations.offers import EMPTY_OFFER_TABLE, UNKNOWN_ADDED_DAY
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
class OfferDays:
    """Per title, the latest days (as ordinals) among the offers that count."""

    added_days: IntArray
    leaving_days: IntArray


def _select_offers(
    snapshot: CatalogueSnapshot, scope: OfferScope
) -> tuple[IntArray, IntArray, IntArray]:
    """Return the title index, added day and leaving day of each offer that counts."""
    offers = snapshot.offers_by_region.get(scope.region, EMPTY_OFFER_TABLE)
    today = scope.date.toordinal()
    is_counted = offers.platforms.build_mask(scope.platform_ids)
    if scope.bundle_route:
        is_counted |= offers.is_in_bundle
    is_counted &= (offers.added_days <= today) & (today <= offers.leaving_days)
    return (
        offers.title_indices[is_counted],
        offers.added_days[is_counted],
        offers.leaving_days[is_counted],
    )


def find_offer_days(snapshot: CatalogueSnapshot, scope: OfferScope) -> OfferDays:
    title_indices, offer_added_days, offer_leaving_days = _select_offers(snapshot, scope)
    added_days = np.full(snapshot.title_count, UNKNOWN_ADDED_DAY, dtype=np.int32)
    leaving_days = np.zeros(snapshot.title_count, dtype=np.int32)
    np.maximum.at(added_days, title_indices, offer_added_days)
    np.maximum.at(leaving_days, title_indices, offer_leaving_days)
    return OfferDays(added_days, leaving_days)


def build_index_mask(snapshot: CatalogueSnapshot, title_indices: list[int] | IntArray) -> BoolArray:
    mask = np.zeros(snapshot.title_count, dtype=np.bool_)
    mask[title_indices] = True
    return mask


def build_availability_mask(snapshot: CatalogueSnapshot, scope: OfferScope) -> BoolArray:
    """Return which titles have an offer that counts on `scope.date`."""
    title_indices, _, _ = _select_offers(snapshot, scope)
    return build_index_mask(snapshot, title_indices)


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
