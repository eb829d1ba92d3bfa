"""The `flask weather` commands."""

import click
from flask.cli import AppGroup

from nightreel.database import explain_database_errors
from nightreel.settings import load_settings
from nightreel.weather.errors import WeatherLoadError
from nightreel.weather.refresh import refresh_weather

MAX_REPORTED_ERROR_COUNT = 10

weather_commands = AppGroup("weather", help="Manage the weather observations.")


@weather_commands.command("refresh")
@click.argument("source", required=False)
def refresh_observations(source: str | None) -> None:
    """Load a METAR bulk CSV, gzipped or plain, from a path or URL (default: METAR_SOURCE)."""
    source = source or load_settings().metar_source
    if not source:
        raise click.UsageError("Pass SOURCE or set METAR_SOURCE to a path or URL.")
    try:
        with explain_database_errors():
            parsed = refresh_weather(source)
    except WeatherLoadError as error:
        raise click.ClickException(f"The observations are unchanged. {error}") from None
    for row_error in parsed.row_errors[:MAX_REPORTED_ERROR_COUNT]:
        click.echo(row_error, err=True)
    click.echo(
        f"Loaded {len(parsed.table.items):,} stations. Skipped {parsed.incomplete_row_count:,} "
        f"incomplete and {len(parsed.row_errors):,} malformed rows."
    )
