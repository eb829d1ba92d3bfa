"""The weather route."""

from flask import Blueprint

from nightreel.api.operations import api_operation
from nightreel.services import get_services
from nightreel.weather.schemas import WeatherTable

MAX_AGE_SECONDS = 600

blueprint = Blueprint("weather", __name__)


@blueprint.get("/weather/observations")
@api_operation(WeatherTable, cache_control=f"public, max-age={MAX_AGE_SECONDS}")
def get_weather_observations() -> bytes:
    """Get the worldwide table. It takes no parameters, so it reveals nothing about a viewer."""
    return get_services().weather.get_table()
