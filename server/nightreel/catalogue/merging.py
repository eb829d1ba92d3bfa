"""Merges the staged feed into the catalogue tables."""

import datetime
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Connection,
    and_,
    case,
    delete,
    exists,
    func,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, distinct_on, insert
from sqlalchemy.orm import aliased

from nightreel.catalogue.models import OfferRow, TitleRow
from nightreel.catalogue.staging import feed_offers, feed_titles

OFFER_KEY = ("title_id", "region", "platform_id", "offer_type")

is_offer_in_feed = and_(*(feed_offers.c[name] == getattr(OfferRow, name) for name in OFFER_KEY))


def adopt_existing_ids(connection: Connection) -> None:
    """Give a staged title with an unknown id the id of the existing title with its imdbId."""
    title_with_feed_id = aliased(TitleRow)
    other_feed_title = feed_titles.alias()
    matches = (
        select(feed_titles.c.id.label("feed_id"), TitleRow.id.label("title_id"))
        .join(TitleRow, TitleRow.imdb_id == feed_titles.c.imdb_id)
        .where(~exists().where(title_with_feed_id.id == feed_titles.c.id))
        .where(~exists().where(other_feed_title.c.id == TitleRow.id))
        .ext(distinct_on(TitleRow.imdb_id))
        .order_by(TitleRow.imdb_id, TitleRow.id, feed_titles.c.id)
        .subquery()
    )
    # The offers come first, because `matches` is empty once the titles have their new ids.
    for target, id_column in (
        (feed_offers, feed_offers.c.title_id),
        (feed_titles, feed_titles.c.id),
    ):
        connection.execute(
            update(target)
            .where(id_column == matches.c.feed_id)
            .values({id_column: matches.c.title_id})
        )


def coalesce_blank(
    preferred: ColumnElement[Any], fallback: ColumnElement[Any]
) -> ColumnElement[Any]:
    if isinstance(preferred.type, ARRAY):
        return case((func.cardinality(preferred) > 0, preferred), else_=fallback)
    return func.coalesce(preferred, fallback)


def merge_titles(connection: Connection) -> None:
    """Insert new titles. A title's owner updates its fields; others only fill blanks."""
    statement = insert(TitleRow).from_select(feed_titles.c.keys(), select(feed_titles))
    incoming = statement.excluded
    is_owner = TitleRow.provider_id.is_not_distinct_from(incoming.provider_id)
    merged_values = {
        stored: case(
            (is_owner, coalesce_blank(incoming[stored.name], stored)),
            else_=coalesce_blank(stored, incoming[stored.name]),
        )
        for stored in TitleRow.__table__.columns
        if stored.name not in ("id", "provider_id")
    }
    connection.execute(
        statement.on_conflict_do_update(
            index_elements=["id"],
            set_=merged_values,
            where=tuple_(*merged_values).is_distinct_from(tuple_(*merged_values.values())),
        )
    )


def date_new_offers(connection: Connection, provider_id: str | None, today: datetime.date) -> None:
    """Set `added_on` on new undated offers, except on a first load of a platform in a region."""
    loaded_platforms = select(OfferRow.platform_id, OfferRow.region).where(
        OfferRow.provider_id.is_not_distinct_from(provider_id)
    )
    connection.execute(
        update(feed_offers)
        .where(feed_offers.c.added_on.is_(None))
        .where(~exists().where(is_offer_in_feed))
        .where(tuple_(feed_offers.c.platform_id, feed_offers.c.region).in_(loaded_platforms))
        .values(added_on=today)
    )


def delete_missing_offers(connection: Connection, scope: ColumnElement[bool]) -> int:
    statement = delete(OfferRow).where(scope, ~exists().where(is_offer_in_feed))
    return connection.execute(statement).rowcount


def merge_offers(connection: Connection) -> None:
    statement = insert(OfferRow).from_select(feed_offers.c.keys(), select(feed_offers))
    incoming = statement.excluded
    connection.execute(
        statement.on_conflict_do_update(
            index_elements=OFFER_KEY,
            set_={
                "provider_id": incoming.provider_id,
                "url": incoming.url,
                "deep_link_url": incoming.deep_link_url,
                "added_on": func.coalesce(incoming.added_on, OfferRow.added_on),
                "leaving_on": incoming.leaving_on,
            },
        )
    )
