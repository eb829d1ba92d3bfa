"""Helpers for fixtures and tests that need an application or a database of their own."""

import json
from contextlib import contextmanager
from pathlib import Path

from dev.databases import create_temporary_database, migrate_database
from nightreel.app import create_app
from nightreel.bootstrap import build_services
from nightreel.catalogue.importer import ImportOptions, import_feed
from nightreel.commands import register_commands
from nightreel.database import db
from nightreel.settings import Settings
from tests.builders import TODAY

# It holds no note files. The shipped guide would add seconds to each import.
EMPTY_GUIDE_DIRECTORY = Path(__file__).parent


@contextmanager
def open_app(settings, services):
    app = create_app(settings, services)
    register_commands(app)
    app.testing = True
    try:
        yield app
    finally:
        with app.app_context():
            db.engine.dispose()


@contextmanager
def create_migrated_database(guide_directory=EMPTY_GUIDE_DIRECTORY):
    """Yield the settings of a new database on the server that DATABASE_URL names."""
    with create_temporary_database(Settings().database_url, "nightreel_test") as database_url:
        settings = Settings(
            database_url=database_url,
            catalogue_check_interval_seconds=0,
            guide_directory=guide_directory,
            ratelimit_enabled=False,
        )
        with open_app(settings, build_services(settings)) as app:
            migrate_database(app)
        yield settings


def import_titles(engine, titles, guide_directory=EMPTY_GUIDE_DIRECTORY, **options):
    options = ImportOptions(**{"today": TODAY, "allow_mass_removal": True, **options})
    with engine.begin() as connection:
        return import_feed(connection, map(json.dumps, titles), options, guide_directory)
