"""The base model and the value types that all features share."""

import datetime
from typing import Annotated, Literal

from pydantic import BaseModel, BeforeValidator, ConfigDict, Field, StringConstraints
from pydantic.alias_generators import to_camel

PAGE_SIZE = 20
MAX_PAGE = 25_000
MAX_PLATFORM_COUNT = 100


class ApiModel(BaseModel):
    """snake_case in Python, camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


class StoredModel(ApiModel):
    """A response that the app stores, so a field with a default may be absent from its copy."""

    model_config = ConfigDict(json_schema_serialization_defaults_required=False)


def split_commas(value: object) -> object:
    return [part for part in value.split(",") if part] if isinstance(value, str) else value


CommaSeparated = BeforeValidator(split_commas)

TitleId = Annotated[
    str, StringConstraints(pattern=r"^[A-Za-z0-9][A-Za-z0-9._:-]*$", max_length=120)
]
Slug = Annotated[str, StringConstraints(pattern=r"^[a-z0-9][a-z0-9-]*$", max_length=40)]
PlatformIds = Annotated[list[Slug], Field(max_length=MAX_PLATFORM_COUNT)]
RegionCode = Annotated[str, StringConstraints(pattern=r"^[A-Z]{2}$")]
LanguageCode = Annotated[str, StringConstraints(pattern=r"^[a-z]{2,3}$")]
PageNumber = Annotated[int, Field(ge=1, le=MAX_PAGE)]
Weekday = Literal["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"]
Season = Literal["spring", "summer", "autumn", "winter"]
# Bounded so that date arithmetic cannot overflow.
CalendarDate = Annotated[
    datetime.date, Field(ge=datetime.date(1800, 1, 1), le=datetime.date(2999, 12, 31))
]


class ViewerContext(ApiModel):
    """What the server learns about a viewer. It is never stored or logged."""

    first_name: str | None = Field(default=None, max_length=100)
    liked_title_ids: list[TitleId] = Field(max_length=30)
    watched_title_ids: list[TitleId] = Field(max_length=500)
    platform_ids: PlatformIds
    region: RegionCode
    bundle_route: bool
    date: CalendarDate
    weekday: Weekday
    season: Season
    weather: str | None = Field(default=None, max_length=100)


class RecommendationRequest(ApiModel):
    context: ViewerContext
    excluded_title_ids: list[TitleId] = Field(max_length=10_000)
