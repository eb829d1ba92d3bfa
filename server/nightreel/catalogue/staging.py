"""Stores a source's feed as its records, replacing its previous feed."""

import hashlib
from collections.abc import Collection, Iterable, Iterator, Mapping, Sequence
from itertools import islice

from pydantic_core import to_json
from sqlalchemy import (
    JSON,
    ColumnElement,
    Connection,
    Text,
    any_,
    bindparam,
    cast,
    column,
    delete,
    func,
    insert,
    literal,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import InstrumentedAttribute

from nightreel.catalogue.feed_schemas import FeedTitle
from nightreel.catalogue.models import SourceOfferRow, SourceRecordRow
from nightreel.database import Base

# Even lines of `FeedLimits.max_line_characters` then stay under a parameter's limit of 1 GB.
BATCH_SIZE = 200

Row = Mapping[str, object]


def is_any_of(attribute: InstrumentedAttribute[str], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `in_`, but with one parameter, since a statement holds at most 65,535."""
    return attribute == any_(literal(list(values), ARRAY(Text)))


def insert_rows(connection: Connection, model: type[Base], rows: Sequence[Row]) -> None:
    """Send `rows` as one JSON parameter. psycopg would serialise each array in Python."""
    columns = [column(item.name, item.type) for item in model.__table__.columns]
    values = func.json_to_recordset(cast(bindparam("rows", type_=Text), JSON))
    source = values.table_valued(*columns).render_derived(with_types=True)
    statement = insert(model).from_select(source.c.keys(), select(source))
    connection.execute(statement, {"rows": to_json(rows).decode()})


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
        record_rows.append(vars(title) | key | {"digest": f"\\x{compute_digest(title).hex()}"})
        offer_rows.extend(vars(offer) | key for offer in title.availability)
    insert_rows(connection, SourceRecordRow, record_rows)
    insert_rows(connection, SourceOfferRow, offer_rows)


def store_records(connection: Connection, source_id: str, titles: Iterable[FeedTitle]) -> set[str]:
    """Write the new and changed records, with a NULL `title_id`.

    Return the ids of the source's stored records that `titles` lacks.
    """
    statement = select(SourceRecordRow.record_id, SourceRecordRow.digest)
    rows = connection.execute(statement.where(SourceRecordRow.source_id == source_id))
    digest_by_id = dict(rows.all())
    unlisted_ids = set(digest_by_id)

    def filter_changed_titles() -> Iterator[FeedTitle]:
        for title in titles:
            unlisted_ids.discard(title.id)
            if title.id not in digest_by_id or digest_by_id[title.id] != compute_digest(title):
                yield title

    changed_titles = filter_changed_titles()
    while batch := list(islice(changed_titles, BATCH_SIZE)):
        # A new source has no statistics, so each DELETE would scan all the rows inserted so far.
        if replaced_ids := [title.id for title in batch if title.id in digest_by_id]:
            delete_records(connection, source_id, replaced_ids)
        insert_records(connection, source_id, batch)
    return unlisted_ids
