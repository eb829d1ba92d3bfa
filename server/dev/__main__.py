"""`python -m dev`: prepares the database and runs the development server."""

import datetime
import logging
import shutil
from pathlib import Path

import click
from sqlalchemy import make_url
from werkzeug.serving import run_simple

from dev.app import create_dev_app
from dev.databases import create_database_if_absent, migrate_database
from dev.sample_loader import load_sample
from nightreel.catalogue.feed_reader import FeedError
from nightreel.database import db, explain_database_errors
from nightreel.services import get_services
from nightreel.settings import Settings
from nightreel.weather.errors import WeatherLoadError
from nightreel.weather.refresh import refresh_weather

CLOUD_FILES_DIRECTORY = Path(__file__).parents[1] / ".cloud-files"


@click.command()
@click.option("--host", envvar="HOST", default="127.0.0.1", show_default=True)
@click.option("--port", envvar="PORT", default=8000, show_default=True)
@click.option(
    "--extra-titles",
    multiple=True,
    type=click.Path(exists=True, dir_okay=False, path_type=Path),
    help="A feed whose titles are added to the sample.",
)
def run_dev_server(host: str, port: int, extra_titles: tuple[Path, ...]) -> None:
    """Create and migrate the database at DATABASE_URL, load the sample and serve the API."""
    settings = Settings()
    cloud_directory = CLOUD_FILES_DIRECTORY / str(make_url(settings.database_url).database)
    app = create_dev_app(settings, cloud_directory)
    try:
        with explain_database_errors(), app.app_context():
            if create_database_if_absent(settings.database_url):
                shutil.rmtree(cloud_directory, ignore_errors=True)
            migrate_database(app)
            with db.engine.begin() as connection:
                is_sample = load_sample(connection, datetime.date.today(), extra_titles)
            if settings.metar_source:
                refresh_weather(settings.metar_source)
            get_services().snapshots.get_snapshot()
    except WeatherLoadError as error:
        raise click.ClickException(f"METAR_SOURCE is unusable. {error}") from None
    except FeedError as error:
        raise click.ClickException(f"The sample feed is invalid.\n{error}") from None

    catalogue_name = "the sample catalogue" if is_sample else "the imported catalogue"
    click.echo(f"Serving {catalogue_name} at http://{host}:{port}/api/v1")
    # Werkzeug's request log would print query strings and client addresses.
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    run_simple(host, port, app, threaded=True)


if __name__ == "__main__":
    run_dev_server()
