"""A `WeatherSource` with fixed weather."""

from datetime import UTC, datetime

from nightreel.weather.schemas import WeatherObservation, WeatherTable


class FakeWeatherSource:
    """Reports rain and 12°C in London, observed when the source was created."""

    def __init__(self) -> None:
        observation = WeatherObservation(
            latitude=51.5,
            longitude=-0.13,
            observed_at=datetime.now(UTC),
            temperature_c=12,
            condition="rain",
        )
        self._table = WeatherTable(items=[observation])

    def get_table(self) -> bytes:
        return self._table.model_dump_json().encode()
