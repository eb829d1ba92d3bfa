"""The error of a weather refresh."""


class WeatherLoadError(Exception):
    """The METAR source cannot be used. The stored table is unchanged."""
