"""Checks the settings, the schema and the index before gunicorn forks. Run it as a module."""

from contextlib import suppress

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy.exc import OperationalError

from nightreel.database import create_unpooled_engine
from nightreel.index.storage import IndexStorage
from nightreel.settings import MIGRATIONS_DIRECTORY, load_settings, require_settings


def has_pending_migrations(database_url: str) -> bool:
    """False for an unreachable database, and for one that a newer release has migrated."""
    try:
        with create_unpooled_engine(database_url).connect() as connection:
            revision = MigrationContext.configure(connection).get_current_revision()
    except OperationalError:
        return False
    scripts = ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions()
    return revision in {script.down_revision for script in scripts}


def check_web_process() -> None:
    settings = load_settings()
    if settings.ratelimit_enabled:
        require_settings(settings, "redis_url", "trusted_proxy_count")
    if has_pending_migrations(settings.database_url):
        raise SystemExit("Migrations are pending: run `flask --app nightreel.wsgi db upgrade`.")
    # After an upgrade, building here keeps the build's memory out of the workers.
    engine = create_unpooled_engine(settings.database_url)
    with suppress(OperationalError), engine.begin() as connection:
        IndexStorage(settings.guide_directory).ensure_index(connection)


if __name__ == "__main__":
    check_web_process()
