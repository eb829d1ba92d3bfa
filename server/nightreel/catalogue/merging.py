"""Derives the titles from the sources' records."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any, NamedTuple

from sqlalchemy import (
    ColumnElement,
    Connection,
    Select,
    TableValuedAlias,
    Text,
    and_,
    case,
    cast,
    func,
    literal,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, aggregate_order_by, insert

from nightreel.catalogue.linking import (
    Group,
    Identity,
    Record,
    RecordKey,
    assign_title_ids,
    group_records,
)
from nightreel.catalogue.models import FACT_NAMES, SourceRecordRow, TitleRow
from nightreel.catalogue.names import build_name_key

# These mean different things for a film and for a series.
KIND_DEPENDENT_FACTS = {"runtime_min", "total_runtime_min", "seasons", "episode_counts"}
IDENTITY_NAMES = ("name", "year", "kind", "imdb_id")

source_records = SourceRecordRow.__table__

Records = dict[RecordKey, Record]


class Link(NamedTuple):
    """Joins a source record to its title."""

    source_id: str
    record_id: str
    title_id: str
    # Only `select_derived_titles` reads it.
    title_kind: str | None = None


@dataclass(frozen=True)
class TitleChanges:
    groups_by_id: dict[str, Group]
    # Titles that are new, or have a changed fact.
    changed_count: int


def build_identity(name: str, year: int, kind: str, imdb_id: str | None) -> Identity:
    # A name of symbols alone has an empty key.
    return Identity(build_name_key(name) or name, year, kind, imdb_id)


def read_records(connection: Connection, *conditions: ColumnElement[bool]) -> Records:
    statement = select(
        SourceRecordRow.source_id,
        SourceRecordRow.record_id,
        SourceRecordRow.title_id,
        *SourceRecordRow.__table__.c[IDENTITY_NAMES],
    )
    records = {}
    for source_id, record_id, title_id, *values in connection.execute(statement.where(*conditions)):
        key = RecordKey(source_id, record_id)
        records[key] = Record(key, build_identity(*values), title_id)
    return records


def read_title_identities(connection: Connection) -> dict[str, Identity]:
    statement = select(TitleRow.id, *TitleRow.__table__.c[IDENTITY_NAMES]).order_by(TitleRow.id)
    rows = connection.execute(statement)
    return {title_id: build_identity(*values) for title_id, *values in rows}


def list_links(title_id: str, group: Group) -> list[Link]:
    return [Link(*record.key, title_id, group[0].identity.kind) for record in group]


def build_link_table(links: Sequence[Link]) -> TableValuedAlias:
    """Return `links` as a table, with each one's position in the column `ordinal`."""
    columns = [[link[index] for link in links] for index in range(len(Link._fields))]
    return (
        func.unnest(*(literal(values, ARRAY(Text)) for values in columns))
        .table_valued(*Link._fields, with_ordinality="ordinal")
        .render_derived()
    )


def is_linked(links: TableValuedAlias) -> ColumnElement[bool]:
    return and_(*(source_records.c[name] == links.c[name] for name in RecordKey._fields))


def link_records(connection: Connection, new_links: Sequence[Link]) -> None:
    links = build_link_table(new_links)
    statement = update(SourceRecordRow).where(is_linked(links))
    connection.execute(statement.values(title_id=links.c.title_id))


def is_stated(fact: ColumnElement[Any]) -> ColumnElement[bool]:
    return func.cardinality(fact) > 0 if isinstance(fact.type, ARRAY) else fact.is_not(None)


def select_first_stated(name: str, links: TableValuedAlias) -> ColumnElement[Any]:
    """Aggregate a title's records to the first value that they state for the fact `name`."""
    fact = source_records.c[name]
    is_usable = is_stated(fact)
    if name in KIND_DEPENDENT_FACTS:
        is_usable &= source_records.c.kind == links.c.title_kind
    # As text, because `array_agg` refuses arrays of different lengths.
    values = func.array_agg(aggregate_order_by(cast(fact, Text), links.c.ordinal)).filter(is_usable)
    return cast(values[1], fact.type).label(name)


def select_derived_titles(groups_by_id: Mapping[str, Group]) -> Select[Any]:
    """Take each fact from a title's first record, or else from the first other that states it."""
    links = [list_links(title_id, group) for title_id, group in groups_by_id.items()]
    first_links = build_link_table([group_links[0] for group_links in links])
    other_links = build_link_table([link for group_links in links for link in group_links[1:]])
    fallbacks = (
        select(other_links.c.title_id, *(select_first_stated(n, other_links) for n in FACT_NAMES))
        .where(is_linked(other_links))
        .group_by(other_links.c.title_id)
        .subquery()
    )
    facts = (
        case((is_stated(fact), fact), else_=func.coalesce(fallbacks.c[fact.name], fact))
        for fact in source_records.c[FACT_NAMES]
    )
    return (
        select(first_links.c.title_id, *facts)
        .join_from(first_links, source_records, is_linked(first_links))
        .outerjoin(fallbacks, fallbacks.c.title_id == first_links.c.title_id)
    )


def write_titles(connection: Connection, groups_by_id: Mapping[str, Group]) -> int:
    """Return the number of titles that were inserted or changed."""
    rows = select_derived_titles(groups_by_id)
    statement = insert(TitleRow).from_select(["id", *FACT_NAMES], rows)
    values = {getattr(TitleRow, name): statement.excluded[name] for name in FACT_NAMES}
    result = connection.execute(
        statement.on_conflict_do_update(
            index_elements=["id"],
            set_=values,
            where=tuple_(*values).is_distinct_from(tuple_(*values.values())),
        ).execution_options(preserve_rowcount=True)
    )
    return result.rowcount


def merge_titles(
    connection: Connection, previous_records: Records, deleted_keys: set[RecordKey]
) -> TitleChanges:
    """Link every record, and derive the titles that gained, lost or changed one."""
    records = {key: record for key, record in previous_records.items() if key not in deleted_keys}
    records |= read_records(connection, SourceRecordRow.title_id.is_(None))
    groups_by_id = assign_title_ids(
        group_records(records.values()),
        previous_records,
        partial(read_title_identities, connection),
    )
    new_ids = {
        record.key: title_id
        for title_id, group in groups_by_id.items()
        for record in group
        if record.title_id != title_id
    }
    unlinked_keys = (deleted_keys | new_ids.keys()) & previous_records.keys()
    stale_ids = {*new_ids.values(), *(previous_records[key].title_id for key in unlinked_keys)}
    stale_groups = {key: group for key, group in groups_by_id.items() if key in stale_ids}
    changed_count = write_titles(connection, stale_groups)
    link_records(connection, [Link(*key, title_id) for key, title_id in new_ids.items()])
    return TitleChanges(groups_by_id, changed_count)
