"""The snapshot's subscription and free offers, as one table of columns per region."""

from array import array
from collections import defaultdict
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date

import numpy as np

from nightreel.recommendations.arrays import BoolArray, IntArray
from nightreel.recommendations.columns import LabelColumn, LabelColumnBuilder
from nightreel.recommendations.records import OfferRecord

UNKNOWN_ADDED_DAY = 0
UNKNOWN_LEAVING_DAY = date.max.toordinal() + 1


@dataclass(frozen=True)
class OfferTable:
    """One element per offer. Days are proleptic Gregorian ordinals (`date.toordinal`)."""

    title_indices: IntArray
    platforms: LabelColumn
    is_in_bundle: BoolArray
    added_days: IntArray
    leaving_days: IntArray


class _RegionBuilder:
    def __init__(self) -> None:
        self._title_indices = array("i")
        self._platforms = LabelColumnBuilder()
        self._is_in_bundle = array("b")
        self._added_days = array("i")
        self._leaving_days = array("i")

    def add_offer(self, title_index: int, offer: OfferRecord) -> None:
        self._title_indices.append(title_index)
        self._platforms.add_title([offer.platform_id])
        self._is_in_bundle.append(offer.is_in_bundle)
        self._added_days.append(offer.added_on.toordinal() if offer.added_on else UNKNOWN_ADDED_DAY)
        self._leaving_days.append(
            offer.leaving_on.toordinal() if offer.leaving_on else UNKNOWN_LEAVING_DAY
        )

    def build_table(self) -> OfferTable:
        return OfferTable(
            title_indices=np.array(self._title_indices, dtype=np.int32),
            platforms=self._platforms.build_column(),
            is_in_bundle=np.array(self._is_in_bundle, dtype=np.bool_),
            added_days=np.array(self._added_days, dtype=np.int32),
            leaving_days=np.array(self._leaving_days, dtype=np.int32),
        )


EMPTY_OFFER_TABLE = _RegionBuilder().build_table()


class OfferTablesBuilder:
    def __init__(self) -> None:
        self._builder_by_region: defaultdict[str, _RegionBuilder] = defaultdict(_RegionBuilder)

    def add_offers(self, title_index: int, offers: Iterable[OfferRecord]) -> None:
        for offer in offers:
            self._builder_by_region[offer.region].add_offer(title_index, offer)

    def build_tables(self) -> dict[str, OfferTable]:
        return {
            region: builder.build_table() for region, builder in self._builder_by_region.items()
        }
