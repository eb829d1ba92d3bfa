"""The browse filters, as Roaring bitmaps of title ranks.

Counting and paging bitmaps takes microseconds at any catalogue size, whereas tantivy visits
every match.
"""

import datetime
from base64 import b64decode, b64encode
from bisect import bisect_left
from collections import defaultdict
from collections.abc import Iterator, Sequence
from pathlib import Path

from pydantic import TypeAdapter
from pyroaring import BitMap

from nightreel.catalogue.platforms import (
    BUNDLED_OFFER_TYPE,
    BUNDLES_BY_REGION,
    INCLUDED_OFFER_TYPES,
)
from nightreel.catalogue.schemas import (
    Availability,
    BrowseQuery,
    OfferQuery,
    RuntimeBand,
    TitleMetadata,
)

FILE_NAME = "browse.json"
FACET_NAMES = ("kind", "genre", "decade", "language", "runtime_band")
ONE_DAY = datetime.timedelta(days=1)
ALL_TITLES_KEY = ("all",)
EMPTY_BITMAP = BitMap()

# For example ("genre", "horror") or ("leaving", "US", "netflix", "subscription", "2026-03-20").
Key = tuple[str, ...]
FILE_CONTENT = TypeAdapter(list[tuple[Key, bytes]])


def get_runtime_band(runtime_min: int) -> RuntimeBand:
    if runtime_min < 90:
        return "under-90"
    return "90-120" if runtime_min <= 120 else "over-120"


def list_keys(title: TitleMetadata, offers: Sequence[Availability]) -> Iterator[Key]:
    yield ALL_TITLES_KEY
    yield "kind", title.kind
    yield "decade", str(title.year // 10 * 10)
    yield from (("genre", genre) for genre in title.genres)
    if title.language:
        yield "language", title.language
    if title.runtime_min:
        yield "runtime_band", get_runtime_band(title.runtime_min)
    for offer in offers:
        offer_key = (offer.region, offer.platform_id, offer.offer_type)
        yield "offer", *offer_key
        if offer.added_on:
            yield "added", *offer_key, offer.added_on.isoformat()
        if offer.leaving_on:
            yield "leaving", *offer_key, offer.leaving_on.isoformat()


def list_playable_offer_keys(query: OfferQuery) -> set[Key]:
    keys: set[Key] = {
        (query.region, platform_id, offer_type)
        for platform_id in query.platform_ids
        for offer_type in INCLUDED_OFFER_TYPES
    }
    if query.bundle_route and (bundle := BUNDLES_BY_REGION.get(query.region)):
        keys |= {
            (query.region, platform_id, BUNDLED_OFFER_TYPE) for platform_id in bundle.platform_ids
        }
    return keys


class BrowseIndexWriter:
    def __init__(self) -> None:
        self._bitmaps: defaultdict[Key, BitMap] = defaultdict(BitMap)

    def add_title(self, rank: int, title: TitleMetadata, offers: Sequence[Availability]) -> None:
        for key in list_keys(title, offers):
            self._bitmaps[key].add(rank)

    def write_file(self, directory: Path) -> None:
        entries = [(key, b64encode(bitmap.serialize())) for key, bitmap in self._bitmaps.items()]
        (directory / FILE_NAME).write_bytes(FILE_CONTENT.dump_json(entries))


class BrowseIndex:
    def __init__(self, directory: Path) -> None:
        entries = FILE_CONTENT.validate_json((directory / FILE_NAME).read_bytes())
        self._bitmaps = {key: BitMap.deserialize(b64decode(content)) for key, content in entries}
        self._sorted_keys = sorted(self._bitmaps)

    def find_ranks(self, query: BrowseQuery) -> BitMap:
        filters = [
            self._get_bitmap((name, str(value)))
            for name in FACET_NAMES
            if (value := getattr(query, name)) is not None
        ]
        if query.has_platform_filter:
            offer_keys = list_playable_offer_keys(query)
            offers = (self._find_current_offers(key, query.date) for key in offer_keys)
            filters.append(EMPTY_BITMAP.union(*offers))
        return self._get_bitmap(ALL_TITLES_KEY).intersection(*filters)

    def list_facet_values(self, facet_name: str) -> list[str]:
        """Return the values that occur, by decreasing title count."""
        keys = [key for key in self._sorted_keys if key[0] == facet_name]
        return [key[1] for key in sorted(keys, key=lambda key: -len(self._bitmaps[key]))]

    def _get_bitmap(self, key: Key) -> BitMap:
        return self._bitmaps.get(key, EMPTY_BITMAP)

    def _find_current_offers(self, offer_key: Key, date: datetime.date) -> BitMap:
        offers = self._get_bitmap(("offer", *offer_key))
        if not offers:
            return EMPTY_BITMAP
        upcoming = self._list_dated(("added", *offer_key), date + ONE_DAY, datetime.date.max)
        expired = self._list_dated(("leaving", *offer_key), datetime.date.min, date)
        return offers - EMPTY_BITMAP.union(*upcoming, *expired)

    def _list_dated(self, prefix: Key, start: datetime.date, end: datetime.date) -> list[BitMap]:
        """Return the bitmaps under `prefix` dated from `start` up to, but excluding, `end`."""
        start_index = bisect_left(self._sorted_keys, (*prefix, start.isoformat()))
        end_index = bisect_left(self._sorted_keys, (*prefix, end.isoformat()))
        return [self._bitmaps[key] for key in self._sorted_keys[start_index:end_index]]
