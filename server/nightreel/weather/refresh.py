"""Replaces the stored observations."""

from nightreel.weather.download import read_metar_text
from nightreel.weather.metar import ParsedMetars, parse_metars
from nightreel.weather.source import store_table


def refresh_weather(source: str) -> ParsedMetars:
    """Load the METAR file at `source`, a path or URL. Needs an application context.

    Raises `WeatherLoadError`, and keeps the previous table, when the file cannot be used.
    """
    parsed = parse_metars(read_metar_text(source))
    store_table(parsed.table)
    return parsed
