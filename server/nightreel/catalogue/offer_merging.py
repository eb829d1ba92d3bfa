"""Derives the offers from the sources' offers."""

import datetime
from collections.abc import Collection
from dataclasses import dataclass

from sqlalchemy import (
    ColumnElement,
    Connection,
    FromClause,
    and_,
    case,
    column,
    delete,
    exists,
    func,
    or_,
    select,
    table,
    text,
    tuple_,
)
from sqlalchemy.dialects.postgresql import distinct_on, insert

from nightreel.catalogue.models import (
    OPERATOR_SOURCE_ID,
    OfferRow,
    PlatformSourceRow,
    SourceOfferRow,
    SourceRecordRow,
)

OFFER_KEY = ("title_id", "region", "platform_id", "offer_type")

offers = OfferRow.__table__
derived_offers = table("derived_offers", *(column(c.name, c.type) for c in offers.columns))
is_same_offer = and_(*(derived_offers.c[name] == offers.c[name] for name in OFFER_KEY))


@dataclass(frozen=True)
class OfferChanges:
    """Counts of the unexpired offers on the platforms of one source."""

    previous_count: int
    current_count: int
    ended_count: int

    @property
    def added_count(self) -> int:
        return self.current_count - (self.previous_count - self.ended_count)


def set_provider_platforms(
    connection: Connection, provider_id: str, platform_ids: Collection[str]
) -> None:
    """Make the provider the only source of offers on exactly these platforms."""
    connection.execute(
        delete(PlatformSourceRow).where(
            or_(
                PlatformSourceRow.source_id == provider_id,
                PlatformSourceRow.platform_id.in_(platform_ids),
            )
        )
    )
    for platform_id in platform_ids:
        row = {"platform_id": platform_id, "source_id": provider_id}
        connection.execute(insert(PlatformSourceRow).values(row))


def is_supplied_by(rows: FromClause, source_id: ColumnElement[str] | str) -> ColumnElement[bool]:
    provider_id = select(PlatformSourceRow.source_id).filter_by(platform_id=rows.c.platform_id)
    return func.coalesce(provider_id.scalar_subquery(), OPERATOR_SOURCE_ID) == source_id


def is_unexpired(rows: FromClause, today: datetime.date) -> ColumnElement[bool]:
    return func.coalesce(rows.c.leaving_on, today) >= today


def stage_offers(connection: Connection, today: datetime.date) -> None:
    """A new offer without `added_on` arrives today, unless its platform and region are new too."""
    stated = SourceOfferRow.__table__
    key = [SourceRecordRow.title_id, *(stated.c[name] for name in OFFER_KEY[1:])]
    load_columns = ("source_id", "platform_id", "region")
    loaded = offers.alias()
    is_loaded = tuple_(*stated.c[load_columns]).in_(select(*loaded.c[load_columns]).distinct())
    inferred_added_on = case(
        (offers.c.title_id.is_(None), case((is_loaded, today))),
        (~offers.c.is_added_on_stated, offers.c.added_on),
    )
    rows = (
        select(
            *key,
            *stated.c["source_id", "url", "deep_link_url", "leaving_on"],
            func.coalesce(stated.c.added_on, inferred_added_on).label("added_on"),
            stated.c.added_on.is_not(None).label("is_added_on_stated"),
        )
        .join_from(stated, SourceRecordRow)
        .outerjoin(offers, tuple_(*offers.c[OFFER_KEY]) == tuple_(*key))
        .where(is_supplied_by(stated, stated.c.source_id))
        .ext(distinct_on(*key))
        .order_by(*key, stated.c.leaving_on.desc(), stated.c.record_id)
    )
    connection.execute(text("CREATE TEMPORARY TABLE derived_offers (LIKE offers)"))
    connection.execute(insert(derived_offers).from_select(rows.selected_columns.keys(), rows))
    # Autovacuum skips temporary tables, so the planner has no statistics for them otherwise.
    connection.execute(text("ANALYZE derived_offers (title_id, platform_id)"))


def count_changes(connection: Connection, source_id: str, today: datetime.date) -> OfferChanges:
    def count_offers(rows: FromClause, *conditions: ColumnElement[bool]) -> int:
        statement = select(func.count()).select_from(rows).where(*conditions)
        statement = statement.where(is_supplied_by(rows, source_id), is_unexpired(rows, today))
        return connection.execute(statement).scalar_one()

    is_kept = exists().where(is_same_offer, is_unexpired(derived_offers, today))
    return OfferChanges(
        previous_count=count_offers(offers),
        current_count=count_offers(derived_offers),
        ended_count=count_offers(offers, ~is_kept),
    )


def merge_offers(connection: Connection, source_id: str, today: datetime.date) -> OfferChanges:
    """Write only the offers that differ, and count the changes on the source's platforms."""
    # A first import has just filled these tables, and stale statistics would give nested loops.
    connection.execute(
        text("ANALYZE source_records (source_id), source_offers (source_id), offers (title_id)")
    )
    stage_offers(connection, today)
    changes = count_changes(connection, source_id, today)
    names = derived_offers.c.keys()
    is_equal = tuple_(*derived_offers.c).is_not_distinct_from(tuple_(*offers.c))
    connection.execute(delete(OfferRow).where(~exists().where(is_same_offer, is_equal)))
    # For an empty `offers`, NOT EXISTS gets a nested loop that rescans the rows being inserted.
    new_offers = select(derived_offers).except_(select(offers))
    connection.execute(insert(OfferRow).from_select(names, new_offers))
    connection.execute(text("DROP TABLE derived_offers"))
    return changes
