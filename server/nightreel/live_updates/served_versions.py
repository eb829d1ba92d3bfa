"""Finds the catalogue version that every web process has loaded.

Processes load a new version independently. An app that refreshed before the slowest had
finished could receive the old rows, and would cache them.
"""

import datetime
import uuid

from sqlalchemy import Connection, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from nightreel.live_updates.models import ServedVersionRow

# A process that has not reported for this long counts as stopped.
REPORT_LIFETIME = datetime.timedelta(seconds=15)


def report_served_version(connection: Connection, process_id: uuid.UUID, version: int) -> None:
    values = {"version": version, "reported_at": func.now()}
    statement = insert(ServedVersionRow).values(process_id=process_id, **values)
    connection.execute(statement.on_conflict_do_update(index_elements=["process_id"], set_=values))


def delete_expired_reports(connection: Connection) -> None:
    is_expired = ServedVersionRow.reported_at < func.now() - REPORT_LIFETIME
    connection.execute(delete(ServedVersionRow).where(is_expired))


def get_oldest_served_version(connection: Connection) -> int | None:
    return connection.scalar(select(func.min(ServedVersionRow.version)))
