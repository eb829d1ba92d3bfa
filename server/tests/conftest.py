"""Fixtures over a real PostgreSQL database that exists for one test run."""

from contextlib import ExitStack, contextmanager

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import Engine, delete, event

from nightreel.bootstrap import build_services
from nightreel.catalogue.models import CatalogueStateRow, TitleRow
from nightreel.catalogue.state import increment_version
from nightreel.database import Base, create_unpooled_engine
from tests.builders import encode_feed
from tests.support import create_migrated_database, import_titles, open_app

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def session_settings():
    with create_migrated_database() as settings:
        yield settings


@pytest.fixture
def engine(session_settings):
    """The run's database, emptied for this test."""
    engine = create_unpooled_engine(session_settings.database_url)
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            if table is not CatalogueStateRow.__table__:
                connection.execute(delete(table))
        increment_version(connection, is_sample=False)
    return engine


@pytest.fixture
def settings(session_settings, engine):
    return session_settings


@pytest.fixture
def services(settings):
    return build_services(settings)


@pytest.fixture
def app(settings, services):
    with open_app(settings, services) as app:
        yield app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def load_titles(engine):
    """Replace the catalogue with the given feed lines, through the real importer."""

    def load_titles(*titles):
        with engine.begin() as connection:
            connection.execute(delete(TitleRow))
        return import_titles(engine, titles)

    return load_titles


@pytest.fixture
def load_guided_titles(engine, settings, tmp_path):
    """Import feed lines with a guide of the given notes, and return a client that serves them."""
    with ExitStack() as stack:

        def load_guided_titles(titles, notes):
            (tmp_path / "notes.jsonl").write_bytes(encode_feed(*notes))
            import_titles(engine, titles, guide_directory=tmp_path)
            app_settings = settings.model_copy(update={"guide_directory": tmp_path})
            app = stack.enter_context(open_app(app_settings, build_services(app_settings)))
            return app.test_client()

        yield load_guided_titles


@pytest.fixture
def record_queries():
    """`with record_queries() as statements:` collects the SQL that the block executes."""

    @contextmanager
    def record_queries():
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", record_statement)
        try:
            yield statements
        finally:
            event.remove(Engine, "before_cursor_execute", record_statement)

    return record_queries


@pytest.fixture
def app_without_database(settings, tmp_path):
    """An application whose DATABASE_URL names a socket directory where nothing listens."""
    database_url = f"postgresql+psycopg:///nightreel?host={tmp_path}"
    settings = settings.model_copy(update={"database_url": database_url})
    with open_app(settings, build_services(settings)) as app:
        yield app
