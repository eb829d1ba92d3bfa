"""Named queries on the record of imports."""

import uuid
from collections.abc import Sequence
from dataclasses import asdict, dataclass

from sqlalchemy import Connection, func, insert, select, update

from nightreel.catalogue.feed_problems import FeedProblem
from nightreel.catalogue.importer import ImportReport
from nightreel.feeds.models import ImportRow
from nightreel.feeds.schemas import FeedImport, ImportStatus, UploadQuery

is_unfinished = ImportRow.finished_at.is_(None)


@dataclass(frozen=True)
class Attempt:
    number: int
    provider_id: str
    allow_mass_removal: bool
    is_dry_run: bool


def insert_import(connection: Connection, provider_id: str, query: UploadQuery) -> uuid.UUID:
    import_id = uuid.uuid4()
    connection.execute(
        insert(ImportRow).values(
            id=import_id,
            provider_id=provider_id,
            allow_mass_removal=query.allow_mass_removal,
            is_dry_run=query.dry_run,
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


def count_unfinished_imports(connection: Connection, provider_id: str) -> int:
    statement = select(func.count()).where(ImportRow.provider_id == provider_id, is_unfinished)
    return connection.execute(statement).scalar_one()


def list_unfinished_imports(connection: Connection) -> list[tuple[uuid.UUID, int]]:
    """Return each import's id and `attempt_count`, oldest first."""
    statement = select(ImportRow.id, ImportRow.attempt_count).where(is_unfinished)
    rows = connection.execute(statement.order_by(ImportRow.created_at))
    return [(row.id, row.attempt_count) for row in rows]


def start_attempt(connection: Connection, import_id: uuid.UUID) -> Attempt:
    """Mark the import as running."""
    row = connection.execute(
        update(ImportRow)
        .where(ImportRow.id == import_id)
        .values(status="running", attempt_count=ImportRow.attempt_count + 1)
        .returning(ImportRow)
    ).one()
    return Attempt(row.attempt_count, row.provider_id, row.allow_mass_removal, row.is_dry_run)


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
