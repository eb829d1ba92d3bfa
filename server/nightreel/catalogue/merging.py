"""Derives the titles from the sources' records."""

from collections import defaultdict
from collections.abc import Mapping
from dataclasses import dataclass
from functools import partial
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Connection,
    TableValuedAlias,
    Text,
    and_,
    case,
    column,
    func,
    literal,
    select,
    table,
    text,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, insert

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
derived_titles = table("derived_titles", *map(column, ("id", *FACT_NAMES)))

Records = dict[RecordKey, Record]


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


def build_link_table(title_id_by_key: Mapping[RecordKey, str]) -> TableValuedAlias:
    columns = [
        [key.source_id for key in title_id_by_key],
        [key.record_id for key in title_id_by_key],
        list(title_id_by_key.values()),
    ]
    return (
        func.unnest(*(literal(values, ARRAY(Text)) for values in columns))
        .table_valued("source_id", "record_id", "title_id")
        .render_derived()
    )


def is_linked(links: TableValuedAlias) -> ColumnElement[bool]:
    return and_(*(source_records.c[name] == links.c[name] for name in RecordKey._fields))


def link_records(connection: Connection, title_id_by_key: Mapping[RecordKey, str]) -> None:
    links = build_link_table(title_id_by_key)
    statement = update(SourceRecordRow).where(is_linked(links))
    connection.execute(statement.values(title_id=links.c.title_id))


def build_filled_fact(name: str) -> ColumnElement[Any]:
    """Return the derived title's fact, or the source record's where the title has none."""
    derived, stated = derived_titles.c[name], source_records.c[name]
    is_list = isinstance(stated.type, ARRAY)
    can_fill: ColumnElement[bool] = func.cardinality(derived) == 0 if is_list else derived.is_(None)
    if name in KIND_DEPENDENT_FACTS:
        can_fill &= source_records.c.kind == derived_titles.c.kind
    return case((can_fill, stated), else_=derived)


def stage_titles(connection: Connection, groups_by_id: Mapping[str, Group]) -> None:
    """Take each fact from the first of a title's records that states it."""
    title_ids_by_rank: defaultdict[int, dict[RecordKey, str]] = defaultdict(dict)
    for title_id, group in groups_by_id.items():
        for rank, record in enumerate(group):
            title_ids_by_rank[rank][record.key] = title_id

    connection.execute(text("CREATE TEMPORARY TABLE derived_titles (LIKE titles)"))
    links = build_link_table(title_ids_by_rank.pop(0, {}))
    rows = select(links.c.title_id, *source_records.c[FACT_NAMES]).where(is_linked(links))
    connection.execute(insert(derived_titles).from_select(derived_titles.c.keys(), rows))
    filled_facts = {name: build_filled_fact(name) for name in FACT_NAMES}
    for links in map(build_link_table, title_ids_by_rank.values()):
        conditions = is_linked(links), derived_titles.c.id == links.c.title_id
        connection.execute(update(derived_titles).where(*conditions).values(filled_facts))


def write_titles(connection: Connection, groups_by_id: Mapping[str, Group]) -> int:
    """Return the number of titles that were inserted or changed."""
    stage_titles(connection, groups_by_id)
    statement = insert(TitleRow).from_select(derived_titles.c.keys(), select(derived_titles))
    values = {getattr(TitleRow, name): statement.excluded[name] for name in FACT_NAMES}
    result = connection.execute(
        statement.on_conflict_do_update(
            index_elements=["id"],
            set_=values,
            where=tuple_(*values).is_distinct_from(tuple_(*values.values())),
        ).execution_options(preserve_rowcount=True)
    )
    connection.execute(text("DROP TABLE derived_titles"))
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
    new_links = {
        record.key: title_id
        for title_id, group in groups_by_id.items()
        for record in group
        if record.title_id != title_id
    }
    unlinked_keys = (deleted_keys | new_links.keys()) & previous_records.keys()
    stale_ids = {*new_links.values(), *(previous_records[key].title_id for key in unlinked_keys)}
    stale_groups = {key: group for key, group in groups_by_id.items() if key in stale_ids}
    changed_count = write_titles(connection, stale_groups)
    link_records(connection, new_links)
    return TitleChanges(groups_by_id, changed_count)
