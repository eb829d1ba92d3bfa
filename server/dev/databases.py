"""Creates, migrates and drops databases for the dev entry, the tests and the benchmarks."""

import uuid
from collections.abc import Iterator
from contextlib import contextmanager

from alembic import command
from flask import Flask
from sqlalchemy import Connection, make_url, text

from nightreel.database import create_unpooled_engine


def replace_database_name(database_url: str, database_name: str) -> str:
    return make_url(database_url).set(database=database_name).render_as_string(hide_password=False)


@contextmanager
def connect_to_server(database_url: str) -> Iterator[Connection]:
    engine = create_unpooled_engine(replace_database_name(database_url, "postgres"))
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        yield connection


def create_database_if_absent(database_url: str) -> bool:
    """Return whether the database was created."""
    name = make_url(database_url).database or ""
    with connect_to_server(database_url) as connection:
        if connection.scalar(
            text("SELECT 1 FROM pg_database WHERE datname = :name"), {"name": name}
        ):
            return False
        quoted_name = connection.dialect.identifier_preparer.quote(name)
        connection.exec_driver_sql(
            f"CREATE DATABASE {quoted_name} TEMPLATE template0 ENCODING UTF8"
        )
    return True


@contextmanager
def create_temporary_database(server_url: str, name_prefix: str) -> Iterator[str]:
    """Yield the URL of a new, uniquely named database on the server of `server_url`."""
    name = f"{name_prefix}_{uuid.uuid4().hex[:12]}"
    database_url = replace_database_name(server_url, name)
    create_database_if_absent(database_url)
    try:
        yield database_url
    finally:
        with connect_to_server(server_url) as connection:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")


def migrate_database(app: Flask) -> None:
    with app.app_context():
        command.upgrade(app.extensions["migrate"].migrate.get_config(), "head")
