"""The SQLAlchemy base class, the Flask extension and the engine options."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import click
from flask_sqlalchemy import SQLAlchemy
from psycopg.errors import UndefinedTable
from sqlalchemy import Engine, MetaData, NullPool, create_engine
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.orm import DeclarativeBase

ENGINE_OPTIONS: dict[str, Any] = {
    # Bound parameters hold viewers' queries and must not reach logs through exceptions.
    "hide_parameters": True,
    "pool_pre_ping": True,
    "connect_args": {"connect_timeout": 3},
}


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


db = SQLAlchemy(model_class=Base, engine_options=ENGINE_OPTIONS)


def create_unpooled_engine(database_url: str) -> Engine:
    """Create an engine for code that runs outside a Flask application context."""
    return create_engine(database_url, poolclass=NullPool, **ENGINE_OPTIONS)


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
