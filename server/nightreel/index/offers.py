"""Every title's offers, and the one rule for which of them a viewer can play."""

import datetime
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from typing import Protocol

import numpy as np
from numpy.typing import NDArray
from pydantic import TypeAdapter
from sqlalchemy import Connection, select

from nightreel.catalogue.models import OfferRow, TitleRow
from nightreel.catalogue.platforms import INCLUDED_OFFER_TYPES, PLATFORMS_BY_ID, find_bundle_id
from nightreel.catalogue.schemas import Availability
from nightreel.index.arrays import BoolArray, IntArray
from nightreel.index.columns import BytesColumn, build_bytes_column
from nightreel.index.records import read_title_ids

AVAILABILITY_LIST = TypeAdapter(list[Availability])
MIN_DAY = datetime.date.min.toordinal()
MAX_DAY = datetime.date.max.toordinal()


class OfferScope(Protocol):
    """The fields of a `ViewerContext` or an `OfferQuery` that decide which offers are playable."""

    @property
    def region(self) -> str: ...
    @property
    def platform_ids(self) -> Sequence[str]: ...
    @property
    def bundle_route(self) -> bool: ...
    @property
    def date(self) -> datetime.date: ...


@dataclass(frozen=True)
class OfferGroup:
    """The offers of one type on one platform in one region, at most one per title."""

    platform_id: str
    offer_type: str
    is_in_bundle: bool
    title_indices: NDArray[np.intp]
    # The first and last day as ordinals, or `MIN_DAY` and `MAX_DAY` where unknown.
    added_days: IntArray
    leaving_days: IntArray


@dataclass(frozen=True)
class OfferIndex:
    title_count: int
    groups_by_region: dict[str, list[OfferGroup]]
    # The JSON of each title's `Availability` list.
    availability_by_region: dict[str, BytesColumn]

    def get_availability(self, title_index: int, region: str) -> list[Availability]:
        column = self.availability_by_region.get(region)
        return AVAILABILITY_LIST.validate_json(column.get_value(title_index)) if column else []

    def build_playable_mask(self, scope: OfferScope) -> BoolArray:
        mask = np.zeros(self.title_count, dtype=np.bool_)
        for group, is_current in self._select_playable(scope):
            mask[group.title_indices.compress(is_current)] = True
        return mask

    def find_playable_days(self, scope: OfferScope) -> tuple[IntArray, IntArray]:
        """Return each title's earliest added day and latest leaving day among playable offers."""
        added_days = np.full(self.title_count, MAX_DAY, dtype=np.int32)
        leaving_days = np.full(self.title_count, MIN_DAY, dtype=np.int32)
        for group, is_current in self._select_playable(scope):
            rows = group.title_indices[is_current]
            added_days[rows] = np.minimum(added_days[rows], group.added_days[is_current])
            leaving_days[rows] = np.maximum(leaving_days[rows], group.leaving_days[is_current])
        return added_days, leaving_days

    def _select_playable(self, scope: OfferScope) -> Iterator[tuple[OfferGroup, BoolArray]]:
        """Yield the viewer's groups, each with the mask of its offers on `scope.date`."""
        day = scope.date.toordinal()
        for group in self.groups_by_region.get(scope.region, []):
            is_subscribed = group.platform_id in scope.platform_ids
            is_bundled = scope.bundle_route and group.is_in_bundle
            if group.offer_type in INCLUDED_OFFER_TYPES and (is_subscribed or is_bundled):
                yield group, (group.added_days <= day) & (day <= group.leaving_days)


def read_offers(connection: Connection) -> Iterator[tuple[str, Availability]]:
    """Yield every offer on a known platform, with its title's id."""
    names = (
        "platform_id",
        "region",
        "offer_type",
        "url",
        "deep_link_url",
        "added_on",
        "leaving_on",
    )
    statement = (
        select(TitleRow.id, TitleRow.name, *OfferRow.__table__.c[names])
        .join(OfferRow)
        .where(OfferRow.platform_id.in_(PLATFORMS_BY_ID))
        .order_by(OfferRow.platform_id, OfferRow.offer_type)
    )
    for title_id, title_name, *values in connection.execute(statement).all():
        fields = dict(zip(names, values, strict=True))
        platform = PLATFORMS_BY_ID[fields["platform_id"]]
        fields["url"] = fields["url"] or platform.build_search_url(title_name)
        bundle_id = find_bundle_id(platform.id, fields["region"], fields["offer_type"])
        yield title_id, Availability(**fields, via_bundle_id=bundle_id)


def build_offer_group(offer_by_title_index: dict[int, Availability]) -> OfferGroup:
    offers = list(offer_by_title_index.values())
    added_days = [(offer.added_on or datetime.date.min).toordinal() for offer in offers]
    leaving_days = [(offer.leaving_on or datetime.date.max).toordinal() for offer in offers]
    return OfferGroup(
        platform_id=offers[0].platform_id,
        offer_type=offers[0].offer_type,
        is_in_bundle=offers[0].via_bundle_id is not None,
        title_indices=np.array(list(offer_by_title_index), dtype=np.intp),
        added_days=np.array(added_days, dtype=np.int32),
        leaving_days=np.array(leaving_days, dtype=np.int32),
    )


def build_offer_index(connection: Connection) -> OfferIndex:
    """Read only the offers and the order of the titles, and none of their text."""
    title_ids = read_title_ids(connection)
    index_by_id = {title_id: index for index, title_id in enumerate(title_ids)}
    offers_by_group: defaultdict[tuple[str, str, str], dict[int, Availability]] = defaultdict(dict)
    offers_by_region: defaultdict[str, list[list[Availability]]] = defaultdict(
        lambda: [[] for _ in title_ids]
    )
    for title_id, offer in read_offers(connection):
        title_index = index_by_id[title_id]
        offers_by_group[offer.region, offer.platform_id, offer.offer_type][title_index] = offer
        offers_by_region[offer.region][title_index].append(offer)
    groups_by_region: dict[str, list[OfferGroup]] = {}
    for (region, _, _), offers in offers_by_group.items():
        groups_by_region.setdefault(region, []).append(build_offer_group(offers))
    availability_by_region = {
        region: build_bytes_column(list(map(AVAILABILITY_LIST.dump_json, offers_by_title)))
        for region, offers_by_title in offers_by_region.items()
    }
    return OfferIndex(len(title_ids), groups_by_region, availability_by_region)
