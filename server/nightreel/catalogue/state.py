"""The catalogue version, and the lock that serialises writers."""

from dataclasses import dataclass

from sqlalchemy import Connection, func, select, update

from nightreel.catalogue.models import CatalogueStateRow
from nightreel.database import extend_timeout

# An arbitrary key, unique among this database's advisory locks.
WRITE_LOCK_KEY = 1


@dataclass(frozen=True)
class CatalogueState:
    # 0 until the first import.
    version: int
    is_sample: bool


def get_catalogue_state(connection: Connection) -> CatalogueState:
    row = connection.execute(select(CatalogueStateRow.version, CatalogueStateRow.is_sample)).one()
    return CatalogueState(version=row.version, is_sample=row.is_sample)


def lock_catalogue(connection: Connection) -> None:
    """Wait for other writers. The lock ends with the transaction and never blocks readers."""
    extend_timeout(connection)
    connection.execute(select(func.pg_advisory_xact_lock(WRITE_LOCK_KEY)))


def increment_version(connection: Connection, *, is_sample: bool) -> int:
    statement = update(CatalogueStateRow).values(
        version=CatalogueStateRow.version + 1, is_sample=is_sample
    )
    return connection.execute(statement.returning(CatalogueStateRow.version)).scalar_one()
