"""The SQLAlchemy base class, the Flask extension and the engine options."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any, TypeVar, cast

import click
import psycopg
from flask_sqlalchemy import SQLAlchemy
from psycopg.abc import PQGen
from psycopg.errors import UndefinedTable
from psycopg.pq import Format, TransactionStatus
from sqlalchemy import Connection, Dialect, Engine, MetaData, NullPool, Pool, create_engine, event
from sqlalchemy.engine.default import DefaultExecutionContext
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.orm import DeclarativeBase

CALL_TIMEOUT_SECONDS = 4
# For imports, index builds and migrations, which also wait for each other's locks.
LONG_CALL_TIMEOUT_SECONDS = 3_600

ENGINE_OPTIONS: dict[str, Any] = {
    # Bound parameters hold viewers' queries and must not reach logs through exceptions.
    "hide_parameters": True,
    "pool_pre_ping": True,
    "connect_args": {"connect_timeout": 3},
}
POOLED_ENGINE_OPTIONS = ENGINE_OPTIONS | {"pool_timeout": 2}

Result = TypeVar("Result")


class TimeoutConnection(psycopg.Connection[Any]):
    """Times calls out in the client. A hung server would not apply `statement_timeout`."""

    timeout_seconds: float = CALL_TIMEOUT_SECONDS

    def wait(
        self, gen: PQGen[Result], interval: float = 0.1, timeout: float | None = None
    ) -> Result:
        try:
            return super().wait(gen, interval, self.timeout_seconds if timeout is None else timeout)
        except psycopg.OperationalError:
            # The reply is still due. SQLAlchemy discards a closed connection.
            if self.pgconn.transaction_status == TransactionStatus.ACTIVE:
                self.pgconn.finish()
            raise


@event.listens_for(Engine, "do_connect")
def open_connection(
    _dialect: Dialect, _record: object, arguments: tuple[str, ...], parameters: dict[str, Any]
) -> TimeoutConnection:
    return TimeoutConnection.connect(*arguments, **parameters)


@event.listens_for(Engine, "before_cursor_execute", named=True)
def select_result_format(
    cursor: psycopg.Cursor[Any], context: DefaultExecutionContext | None, **_arguments: object
) -> None:
    """Apply the execution option `is_binary`. As text, `bytea` costs three times the CPU."""
    if context and context.execution_options.get("is_binary"):
        cursor.format = Format.BINARY


@event.listens_for(Pool, "checkin")
def reset_timeout(connection: TimeoutConnection | None, _record: object) -> None:
    if connection:
        connection.timeout_seconds = CALL_TIMEOUT_SECONDS


def extend_timeout(connection: Connection) -> None:
    """Apply `LONG_CALL_TIMEOUT_SECONDS` until `connection` returns to its pool."""
    driver_connection = cast(TimeoutConnection, connection.connection.driver_connection)
    driver_connection.timeout_seconds = LONG_CALL_TIMEOUT_SECONDS


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "ix": "ix_%(column_0_label)s",
            "uq": "uq_%(table_name)s_%(column_0_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s_%(referred_table_name)s",
            "pk": "pk_%(table_name)s",
        }
    )


db = SQLAlchemy(model_class=Base, engine_options=POOLED_ENGINE_OPTIONS)


def create_unpooled_engine(database_url: str) -> Engine:
    """Create an engine, with the long timeout, for code outside a Flask application context."""
    engine = create_engine(database_url, poolclass=NullPool, **ENGINE_OPTIONS)
    event.listen(engine, "engine_connect", extend_timeout)
    return engine


@contextmanager
def explain_database_errors() -> Iterator[None]:
    """End a command with one sentence, not a traceback, when the database is not usable."""
    try:
        yield
    except OperationalError as error:
        reason = str(error.orig).splitlines()[0]
        raise click.ClickException(
            f"Cannot reach PostgreSQL: check that it is running and that DATABASE_URL is right "
            f"({reason})."
        ) from None
    except ProgrammingError as error:
        if not isinstance(error.orig, UndefinedTable):
            raise
        raise click.ClickException(
            "The database is not migrated: run `flask --app nightreel.wsgi db upgrade`."
        ) from None
