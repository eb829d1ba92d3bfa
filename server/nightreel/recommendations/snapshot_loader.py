"""Streams the catalogue tables into a snapshot."""

from collections.abc import Iterator, Sequence
from dataclasses import fields
from itertools import groupby
from typing import Any

from sqlalchemy import Connection, Engine, Row, select

from nightreel.catalogue.models import OfferRow, TitleRow
from nightreel.catalogue.platforms import INCLUDED_OFFER_TYPES, find_bundle_id
from nightreel.catalogue.state import get_catalogue_state
from nightreel.recommendations.records import OfferRecord, TitleRecord
from nightreel.recommendations.snapshot import CatalogueSnapshot, ExtensionBuilder
from nightreel.recommendations.snapshot_builder import build_snapshot

BATCH_SIZE = 1000

# Byte order on both sides, so that the two streams can be merged.
TITLE_QUERY = select(
    *(
        getattr(TitleRow, field.name)
        for field in fields(TitleRecord)
        if hasattr(TitleRow, field.name)
    ),
    TitleRow.trivia.is_not(None).label("has_trivia"),
    TitleRow.backdrop_url.is_not(None).label("has_backdrop"),
).order_by(TitleRow.id.collate("C"))
OFFER_QUERY = (
    select(
        OfferRow.title_id,
        OfferRow.platform_id,
        OfferRow.region,
        OfferRow.offer_type,
        OfferRow.added_on,
        OfferRow.leaving_on,
    )
    .where(OfferRow.offer_type.in_(INCLUDED_OFFER_TYPES))
    .order_by(OfferRow.title_id.collate("C"))
)


def read_catalogue_version(engine: Engine) -> int:
    with engine.connect() as connection:
        return get_catalogue_state(connection).version


def _convert_offer(row: Row[*tuple[Any, ...]]) -> OfferRecord:
    return OfferRecord(
        platform_id=row.platform_id,
        region=row.region,
        is_in_bundle=find_bundle_id(row.platform_id, row.region, row.offer_type) is not None,
        added_on=row.added_on,
        leaving_on=row.leaving_on,
    )


def _stream_records(connection: Connection) -> Iterator[TitleRecord]:
    options = {"yield_per": BATCH_SIZE}
    with (
        connection.execute(TITLE_QUERY, execution_options=options) as title_rows,
        connection.execute(OFFER_QUERY, execution_options=options) as offer_rows,
    ):
        offer_groups = groupby(offer_rows, key=lambda row: row.title_id)
        offer_group = next(offer_groups, None)
        for title_row in title_rows.mappings():
            offers = []
            if offer_group and offer_group[0] == title_row["id"]:
                offers = [_convert_offer(row) for row in offer_group[1]]
                offer_group = next(offer_groups, None)
            yield TitleRecord(**title_row, offers=offers)


def load_snapshot(
    engine: Engine, extension_builders: Sequence[ExtensionBuilder[object]]
) -> CatalogueSnapshot:
    """Build a snapshot in one transaction, so that a concurrent import cannot tear it."""
    with engine.connect().execution_options(isolation_level="REPEATABLE READ") as connection:
        version = get_catalogue_state(connection).version
        return build_snapshot(lambda: _stream_records(connection), extension_builders, version)
