"""Derives the titles from the sources' records."""

import json
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any

from sqlalchemy import (
    ColumnElement,
    Connection,
    RowMapping,
    Text,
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
from nightreel.catalogue.staging import BATCH_SIZE, Row, copy_rows, is_any_of

# These mean different things for a film and for a series.
KIND_DEPENDENT_FACTS = {"runtime_min", "total_runtime_min", "seasons", "episode_counts"}
IDENTITY_NAMES = ("name", "year", "kind", "imdb_id")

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


def derive_title(title_id: str, sources: Sequence[RowMapping]) -> Row:
    """Take each fact from the first of `sources` that states it."""
    facts: dict[str, Any] = {name: sources[0][name] for name in FACT_NAMES}
    for source in sources[1:]:
        for name in FACT_NAMES:
            is_applicable = name not in KIND_DEPENDENT_FACTS or source["kind"] == facts["kind"]
            if is_applicable and facts[name] in (None, []):
                facts[name] = source[name]
    return facts | {"id": title_id, "review": facts["review"] and json.dumps(facts["review"])}


def link_records(connection: Connection, title_id_by_key: Mapping[RecordKey, str]) -> None:
    columns = [
        [key.source_id for key in title_id_by_key],
        [key.record_id for key in title_id_by_key],
        list(title_id_by_key.values()),
    ]
    links = (
        func.unnest(*(literal(values, ARRAY(Text)) for values in columns))
        .table_valued("source_id", "record_id", "title_id")
        .render_derived()
    )
    connection.execute(
        update(SourceRecordRow)
        .where(SourceRecordRow.source_id == links.c.source_id)
        .where(SourceRecordRow.record_id == links.c.record_id)
        .values(title_id=links.c.title_id)
    )


def stage_titles(connection: Connection, groups: Sequence[tuple[str, Group]]) -> None:
    record_ids = {record.key.record_id for _, group in groups for record in group}
    source_ids = {record.key.source_id for _, group in groups for record in group}
    statement = select(SourceRecordRow.__table__).where(
        is_any_of(SourceRecordRow.source_id, source_ids),
        is_any_of(SourceRecordRow.record_id, record_ids),
    )
    rows = connection.execute(statement).mappings()
    sources = {(row["source_id"], row["record_id"]): row for row in rows}
    titles = (
        derive_title(title_id, [sources[record.key] for record in group])
        for title_id, group in groups
    )
    copy_rows(connection, derived_titles, titles)


def write_titles(connection: Connection, groups: Sequence[tuple[str, Group]]) -> int:
    """Return the number of titles that were inserted or changed."""
    connection.execute(text("CREATE TEMPORARY TABLE derived_titles (LIKE titles)"))
    for start in range(0, len(groups), BATCH_SIZE):
        stage_titles(connection, groups[start : start + BATCH_SIZE])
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
    stale_groups = [item for item in groups_by_id.items() if item[0] in stale_ids]
    changed_count = write_titles(connection, stale_groups)
    link_records(connection, new_links)
    return TitleChanges(groups_by_id, changed_count)
