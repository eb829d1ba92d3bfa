"""`python -m dev`: prepares the database and runs the development server."""

import datetime
import logging
import shutil
import signal
import threading
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

import click
from sqlalchemy import make_url
from werkzeug.serving import run_simple

from dev.app import create_dev_app
from dev.databases import create_database_if_absent, create_temporary_database, migrate_database
from dev.provider import add_dev_provider
from dev.sample_loader import load_sample
from nightreel.catalogue.feed_problems import FeedError
from nightreel.database import db, explain_database_errors
from nightreel.live_updates.announcer import get_announcer
from nightreel.services import get_services
from nightreel.settings import Settings, load_settings
from nightreel.weather.errors import WeatherLoadError
from nightreel.weather.refresh import refresh_weather

CLOUD_FILES_DIRECTORY = Path(__file__).parents[1] / ".cloud-files"


def prepare_catalogue(settings: Settings, extra_paths: Sequence[Path]) -> bool:
    """Load the sample and the weather, follow the index, and return whether it is the sample."""
    try:
        with db.engine.begin() as connection:
            is_sample = load_sample(
                connection, datetime.date.today(), settings.guide_directory, extra_paths
            )
            if is_sample:
                add_dev_provider(connection)
        if settings.metar_source:
            refresh_weather(settings.metar_source)
    except FeedError as error:
        raise click.ClickException(f"The sample feed is invalid.\n{error}") from None
    except WeatherLoadError as error:
        raise click.ClickException(f"METAR_SOURCE is unusable. {error}") from None
    catalogue = get_services().catalogue
    catalogue.get_index()
    threading.Thread(target=catalogue.poll_versions, daemon=True).start()
    return is_sample


@contextmanager
def open_persistent_storage(database_url: str) -> Iterator[tuple[str, Path]]:
    cloud_directory = CLOUD_FILES_DIRECTORY / str(make_url(database_url).database)
    if create_database_if_absent(database_url):
        shutil.rmtree(cloud_directory, ignore_errors=True)
    yield database_url, cloud_directory


@contextmanager
def open_temporary_storage(server_url: str) -> Iterator[tuple[str, Path]]:
    with (
        create_temporary_database(server_url, "nightreel_e2e") as database_url,
        TemporaryDirectory() as cloud_directory,
    ):
        yield database_url, Path(cloud_directory)


@click.command()
@click.option("--host", envvar="HOST", default="127.0.0.1", show_default=True)
@click.option("--port", envvar="PORT", default=8000, show_default=True)
@click.option(
    "--extra-titles",
    multiple=True,
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
    help="A feed whose titles are added to the sample.",
)
@click.option("--temporary-database", is_flag=True, help="Use a new database and drop it on exit.")
def run_dev_server(
    host: str, port: int, extra_titles: tuple[Path, ...], temporary_database: bool
) -> None:
    """Create and migrate the database at DATABASE_URL, load the sample and serve the API."""
    # SIGTERM then unwinds the stack like Ctrl-C, so a temporary database is dropped.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    # Werkzeug's request log would print query strings and client addresses.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    open_storage = open_temporary_storage if temporary_database else open_persistent_storage
    with (
        explain_database_errors(),
        open_storage(load_settings().database_url) as (database_url, cloud_directory),
    ):
        settings = Settings(database_url=database_url, redis_url=None)
        app = create_dev_app(settings, cloud_directory)
        migrate_database(app)
        with app.app_context():
            is_sample = prepare_catalogue(settings, extra_titles)
        get_announcer(app).start_polling()
        catalogue_name = "the sample catalogue" if is_sample else "the imported catalogue"
        click.echo(f"Serving {catalogue_name} at http://{host}:{port}/api/v1")
        run_simple(host, port, app, threaded=True)


if __name__ == "__main__":
    run_dev_server()
