"""Copies a feed into temporary tables that last until the end of the transaction."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import islice
from typing import cast

import psycopg
from psycopg import sql
from sqlalchemy import Connection, TableClause, column, table, text

from nightreel.catalogue.feed_schemas import FeedTitle
from nightreel.catalogue.models import OfferRow, TitleRow

BATCH_SIZE = 1_000

feed_titles = table("feed_titles", *(column(c.name, c.type) for c in TitleRow.__table__.columns))
feed_offers = table("feed_offers", *(column(c.name, c.type) for c in OfferRow.__table__.columns))

Record = dict[str, object]


def build_title_record(title: FeedTitle, provider_id: str | None) -> Record:
    review = title.review.model_dump_json() if title.review else None
    return {**vars(title), "provider_id": provider_id, "review": review}


def build_offer_records(titles: Sequence[FeedTitle], provider_id: str | None) -> Iterator[Record]:
    for title in titles:
        for offer in title.availability:
            yield {**vars(offer), "provider_id": provider_id, "title_id": title.id}


def copy_records(connection: Connection, target: TableClause, records: Iterable[Record]) -> None:
    """Write `records` with COPY, which SQLAlchemy does not expose."""
    names = target.columns.keys()
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(target.name),
        sql.SQL(", ").join(map(sql.Identifier, names)),
    )
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for record in records:
            copy.write_row([record[name] for name in names])


def stage_feed(
    connection: Connection, titles: Iterator[FeedTitle], provider_id: str | None
) -> None:
    connection.execute(text("CREATE TEMPORARY TABLE feed_titles (LIKE titles) ON COMMIT DROP"))
    connection.execute(text("CREATE TEMPORARY TABLE feed_offers (LIKE offers) ON COMMIT DROP"))
    while batch := list(islice(titles, BATCH_SIZE)):
        title_records = (build_title_record(title, provider_id) for title in batch)
        copy_records(connection, feed_titles, title_records)
        copy_records(connection, feed_offers, build_offer_records(batch, provider_id))
    # Autovacuum skips temporary tables, so the planner has no statistics for them otherwise.
    connection.execute(text("ANALYZE feed_titles (id, imdb_id), feed_offers"))
