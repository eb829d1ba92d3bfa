"""Response models of the weather route."""

from typing import Literal

from pydantic import AwareDatetime, Field

from nightreel.api.schemas import ApiModel

WeatherCondition = Literal["clear", "cloudy", "rain", "snow", "thunderstorm", "fog", "haze"]


class WeatherObservation(ApiModel):
    latitude: float = Field(ge=-90, le=90)
    longitude: float = Field(ge=-180, le=180)
    observed_at: AwareDatetime
    temperature_c: int
    condition: WeatherCondition


class WeatherTable(ApiModel):
    """The latest observation of every station. The phone picks the nearest recent one."""

    items: list[WeatherObservation]
