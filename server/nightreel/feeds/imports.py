"""Named queries on the record of imports."""

import uuid
from collections.abc import Sequence
from dataclasses import asdict

from sqlalchemy import Connection, func, insert, select, update

from nightreel.catalogue.feed_reader import FeedProblem
from nightreel.catalogue.importer import ImportReport
from nightreel.feeds.models import ImportRow
from nightreel.feeds.schemas import FeedImport, ImportStatus

is_unfinished = ImportRow.finished_at.is_(None)


def insert_import(
    connection: Connection, provider_id: str, *, allow_mass_removal: bool
) -> uuid.UUID:
    import_id = uuid.uuid4()
    connection.execute(
        insert(ImportRow).values(
            id=import_id,
            provider_id=provider_id,
            allow_mass_removal=allow_mass_removal,
            status="queued",
            attempt_count=0,
            problems=[],
        )
    )
    return import_id


def find_import(
    connection: Connection, provider_id: str, import_id: uuid.UUID
) -> FeedImport | None:
    statement = select(ImportRow).filter_by(id=import_id, provider_id=provider_id)
    row = connection.execute(statement).first()
    return None if row is None else FeedImport.model_validate(row)


def list_unfinished_import_ids(connection: Connection, provider_id: str) -> Sequence[uuid.UUID]:
    """Return the ids, oldest first."""
    statement = select(ImportRow.id).where(ImportRow.provider_id == provider_id, is_unfinished)
    return connection.scalars(statement.order_by(ImportRow.created_at)).all()


def list_waiting_provider_ids(connection: Connection) -> Sequence[str]:
    return connection.scalars(select(ImportRow.provider_id).where(is_unfinished).distinct()).all()


def start_attempt(connection: Connection, import_id: uuid.UUID) -> tuple[int, bool]:
    """Mark the import as running, and return its `attempt_count` and `allow_mass_removal`."""
    row = connection.execute(
        update(ImportRow)
        .where(ImportRow.id == import_id)
        .values(status="running", attempt_count=ImportRow.attempt_count + 1)
        .returning(ImportRow.attempt_count, ImportRow.allow_mass_removal)
    ).one()
    return row.attempt_count, row.allow_mass_removal


def finish_import(
    connection: Connection,
    import_id: uuid.UUID,
    status: ImportStatus,
    *,
    report: ImportReport | None = None,
    problems: Sequence[FeedProblem] = (),
) -> None:
    connection.execute(
        update(ImportRow)
        .where(ImportRow.id == import_id)
        .values(
            status=status,
            finished_at=func.clock_timestamp(),
            summary=asdict(report) if report else None,
            problems=[asdict(problem) for problem in problems],
        )
    )
