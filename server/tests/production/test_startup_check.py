import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database
from nightreel.database import create_unpooled_engine
from nightreel.production.startup_check import has_pending_migrations


@pytest.fixture
def empty_database_url(settings):
    with create_temporary_database(settings.database_url, "nightreel_test") as database_url:
        yield database_url


def test_finds_migrations_pending_in_an_empty_database(empty_database_url):
    assert has_pending_migrations(empty_database_url)


def test_finds_none_pending_after_a_newer_releases_migration(empty_database_url):
    with create_unpooled_engine(empty_database_url).begin() as connection:
        connection.execute(text("CREATE TABLE alembic_version AS SELECT '9999' AS version_num"))

    assert not has_pending_migrations(empty_database_url)


def test_lets_a_process_start_while_the_database_is_down(tmp_path):
    assert not has_pending_migrations(f"postgresql+psycopg:///nightreel?host={tmp_path}")
