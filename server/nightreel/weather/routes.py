"""The weather route."""

from http import HTTPStatus

from flask import Blueprint, Response, request

from nightreel.api.operations import api_operation
from nightreel.services import get_services
from nightreel.weather.schemas import WeatherTable

MAX_AGE_SECONDS = 600

blueprint = Blueprint("weather", __name__)


@blueprint.get("/weather/observations")
@api_operation(WeatherTable)
def get_weather_observations() -> bytes:
    """Get the worldwide table. It takes no parameters, so it reveals nothing about a viewer."""
    return get_services().weather.get_table()


@blueprint.after_request
def allow_caching(response: Response) -> Response:
    if response.status_code == HTTPStatus.OK:
        response.cache_control.public = True
        response.cache_control.max_age = MAX_AGE_SECONDS
        response.add_etag(weak=True)
        response.make_conditional(request)
    return response
