"""Stores a source's feed as its records, replacing its previous feed."""

import hashlib
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from itertools import islice
from typing import cast

import psycopg
from psycopg import sql
from sqlalchemy import ColumnElement, Connection, TableClause, Text, any_, delete, literal, select
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from nightreel.catalogue.feed_schemas import FeedTitle
from nightreel.catalogue.models import SourceOfferRow, SourceRecordRow
from nightreel.database import Base

BATCH_SIZE = 1_000

Row = Mapping[str, object]


def is_any_of(
    column: InstrumentedAttribute[str | None], values: Iterable[str]
) -> ColumnElement[bool]:
    """Like `in_`, but with one parameter, since a statement holds at most 65,535."""
    return column == any_(literal(list(values), ARRAY(Text)))


def copy_rows(connection: Connection, target: TableClause, rows: Iterable[Row]) -> None:
    """Write `rows` with COPY, which SQLAlchemy does not expose."""
    names = target.columns.keys()
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(target.name),
        sql.SQL(", ").join(map(sql.Identifier, names)),
    )
    driver_connection = cast(psycopg.Connection, connection.connection.driver_connection)
    with driver_connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            copy.write_row([row[name] for name in names])


def compute_digest(title: FeedTitle) -> bytes:
    return hashlib.sha256(title.model_dump_json().encode()).digest()


def delete_records(connection: Connection, source_id: str, record_ids: Collection[str]) -> None:
    connection.execute(
        delete(SourceRecordRow).where(
            SourceRecordRow.source_id == source_id, is_any_of(SourceRecordRow.record_id, record_ids)
        )
    )


def insert_records(connection: Connection, source_id: str, titles: Sequence[FeedTitle]) -> None:
    record_rows: list[Row] = []
    offer_rows: list[Row] = []
    for title in titles:
        key = {"source_id": source_id, "record_id": title.id}
        review = title.review.model_dump_json() if title.review else None
        derived_values = {"review": review, "title_id": None, "digest": compute_digest(title)}
        record_rows.append(vars(title) | key | derived_values)
        offer_rows.extend(vars(offer) | key for offer in title.availability)
    copy_rows(connection, Base.metadata.tables[SourceRecordRow.__tablename__], record_rows)
    copy_rows(connection, Base.metadata.tables[SourceOfferRow.__tablename__], offer_rows)


def store_records(connection: Connection, source_id: str, titles: Iterable[FeedTitle]) -> set[str]:
    """Write the new and changed records, with a NULL `title_id`.

    Return the ids of the source's stored records that `titles` lacks.
    """
    statement = select(SourceRecordRow.record_id, SourceRecordRow.digest)
    rows = connection.execute(statement.where(SourceRecordRow.source_id == source_id))
    unlisted_digests = {row.record_id: row.digest for row in rows}

    def filter_changed_titles() -> Iterator[FeedTitle]:
        for title in titles:
            digest = unlisted_digests.pop(title.id, None)
            if digest is None or digest != compute_digest(title):
                yield title

    changed_titles = filter_changed_titles()
    while batch := list(islice(changed_titles, BATCH_SIZE)):
        delete_records(connection, source_id, [title.id for title in batch])
        insert_records(connection, source_id, batch)
    return set(unlisted_digests)
