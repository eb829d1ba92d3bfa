"""The feed format: one `FeedTitle` per line."""

import datetime
import math
import re
from collections.abc import Collection
from typing import Annotated, Literal, TypeVar, get_args

from babel import Locale
from pydantic import (
    AfterValidator,
    BeforeValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
    model_validator,
)

from nightreel.api.schemas import ApiModel, CalendarDate, LanguageCode, TitleId
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from nightreel.catalogue.schemas import OfferType, TitleKind
from nightreel.guide.schemas import Mood, Verdict

Genre = Literal[
    "action", "adventure", "animation", "biography", "comedy", "crime", "documentary", "drama",
    "family", "fantasy", "history", "horror", "music", "musical", "mystery", "reality", "romance",
    "sci-fi", "sport", "thriller", "war", "western",
]  # fmt: skip

# CLDR also names continents, by number, and these groups and placeholders.
NON_COUNTRY_CODES = {"EU", "EZ", "QO", "UN", "XA", "XB", "ZZ"}
REGION_CODES = set(filter(str.isalpha, Locale("en").territories)) - NON_COUNTRY_CODES
FORMER_COUNTRY_CODES = {"AN", "CS", "DD", "SU", "YU"}
LANGUAGE_CODES = set(Locale("en").languages)
OFFER_TYPES = get_args(OfferType)
DATE_PATTERN = re.compile(r"([0-9]{4}-[0-9]{2}-[0-9]{2})([T ][0-9]{2}:[0-9]{2}.*)?")
# "12.000" is twelve thousand in much of Europe.
GROUPED_NUMBER_PATTERN = re.compile(r"[0-9]{1,3}\.[0-9]{3}")
# The authority excludes "@" and "\\", with which a URL appears to name another host.
URL_TAIL = r"[^\s\x00/?#@\\]+([/?#][^\s\x00]*)?"

Item = TypeVar("Item")


def is_blank(value: object) -> bool:
    """A data frame's export has NaN for a missing value of any type."""
    if isinstance(value, str):
        return not value or value.isspace()
    return value is None or (isinstance(value, float) and math.isnan(value))


def convert_number_to_text(value: object) -> object:
    """Read 1917 and 1917.0 as "1917"."""
    is_number = isinstance(value, int | float) and not isinstance(value, bool)
    return str(value).removesuffix(".0") if is_number else value


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def normalize_slug(value: object) -> object:
    """Read "Prime Video" as "prime-video"."""
    return "-".join(value.lower().split()) if isinstance(value, str) else value


def normalize_code(value: object) -> object:
    return value.strip().upper() if isinstance(value, str) else value


def parse_date(value: object) -> datetime.date:
    """Read a timestamp as its date in its own time zone."""
    if match := DATE_PATTERN.fullmatch(str(value).strip()):
        return datetime.date.fromisoformat(match[1])
    raise ValueError("value is not an ISO 8601 date")


def reject_boolean(value: object) -> object:
    if isinstance(value, bool):
        raise ValueError("value is a boolean")
    return value


def reject_grouped_number(value: object) -> object:
    if isinstance(value, str) and GROUPED_NUMBER_PATTERN.fullmatch(value.strip()):
        raise ValueError("value has a decimal point or a thousands separator")
    return value


def drop_blank_and_repeated_items(items: list[Item]) -> list[Item]:
    return list(filter(None, dict.fromkeys(items)))


def require_member(members: Collection[str]) -> AfterValidator:
    def check_member(value: str) -> str:
        if value not in members:
            raise ValueError("value is not in members")
        return value

    return AfterValidator(check_member)


AsSlug = BeforeValidator(normalize_slug)
AsCode = BeforeValidator(normalize_code)
AsText = BeforeValidator(convert_number_to_text)
OneLine = AfterValidator(collapse_whitespace)
NotBoolean = BeforeValidator(reject_boolean)
NotGrouped = BeforeValidator(reject_grouped_number)
Distinct = AfterValidator(drop_blank_and_repeated_items)
FeedDate = Annotated[CalendarDate, BeforeValidator(parse_date)]
Country = Annotated[str, require_member(REGION_CODES | FORMER_COUNTRY_CODES), AsCode]
# PostgreSQL cannot store NUL in text.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Name = Annotated[Text, StringConstraints(min_length=1, max_length=300), AsText, OneLine]
Paragraph = Annotated[Text, StringConstraints(max_length=10_000)]
Url = Annotated[Text, StringConstraints(max_length=2_000)]
WebUrl = Annotated[str, StringConstraints(pattern=rf"^https://{URL_TAIL}$", max_length=2_000)]
ImageUrl = Annotated[
    str,
    StringConstraints(pattern=rf"^(https://{URL_TAIL}|/[^/\\\s\x00][^\s\x00]*)$", max_length=2_000),
]
Count = Annotated[int, Field(ge=0, le=1_000_000_000), NotBoolean, NotGrouped]
PositiveCount = Annotated[int, Field(ge=1, le=10_000_000), NotBoolean, NotGrouped]
Names = Annotated[
    list[Annotated[Text, StringConstraints(max_length=300)]], Field(max_length=1_000), Distinct
]
Genres = Annotated[list[Annotated[Genre, AsSlug]], Field(max_length=50), Distinct]
Moods = Annotated[list[Annotated[Mood, AsSlug]], Field(max_length=50), Distinct]
Countries = Annotated[list[Country], Field(max_length=100), Distinct]
Sentences = Annotated[list[Paragraph], Field(max_length=20), Distinct]


class FeedModel(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    @model_validator(mode="before")
    @classmethod
    def drop_blank_values(cls, data: object) -> object:
        """Treat a blank value like an absent field."""
        if not isinstance(data, dict):
            return data
        return {key: value for key, value in data.items() if not is_blank(value)}


class Review(FeedModel):
    """A spoiler-free opinion."""

    verdict: Annotated[Verdict, AsSlug]
    summary: Paragraph | None = None
    strengths: Sentences = Field(default_factory=list)
    reservations: Sentences = Field(default_factory=list)
    audience: Paragraph | None = None


class FeedOffer(FeedModel):
    platform_id: Annotated[str, require_member(PLATFORMS_BY_ID), AsSlug]
    region: Annotated[str, require_member(REGION_CODES), AsCode]
    offer_type: Annotated[OfferType, AsSlug] = "subscription"
    url: WebUrl | None = None
    deep_link_url: Url | None = None
    leaving_on: FeedDate | None = None
    added_on: FeedDate | None = None

    @field_validator("deep_link_url")
    @classmethod
    def check_deep_link(cls, deep_link_url: str, info: ValidationInfo) -> str:
        platform = PLATFORMS_BY_ID.get(info.data.get("platform_id", ""))
        scheme, _, tail = deep_link_url.partition("://")
        is_web_url = scheme == "https" and re.fullmatch(URL_TAIL, tail)
        if is_web_url or (platform and scheme == platform.deep_link_scheme):
            return deep_link_url
        raise ValueError("deep_link_url has a foreign scheme or an invalid authority")

    @field_validator("added_on")
    @classmethod
    def check_date_order(cls, added_on: datetime.date, info: ValidationInfo) -> datetime.date:
        if added_on > (info.data.get("leaving_on") or datetime.date.max):
            raise ValueError("added_on is after leaving_on")
        return added_on

    def has_expired(self, today: datetime.date) -> bool:
        return self.leaving_on is not None and self.leaving_on < today


class FeedTitle(FeedModel):
    id: Annotated[TitleId, AsText]
    kind: Annotated[TitleKind, AsSlug]
    name: Name
    year: int = Field(ge=1800, le=2999)
    original_name: Name | None = None
    alternative_names: Names = Field(default_factory=list)
    imdb_id: Annotated[str, StringConstraints(pattern=r"^tt[0-9]{1,12}$")] | None = None
    poster_url: ImageUrl | None = None
    backdrop_url: ImageUrl | None = None
    trailer_url: WebUrl | None = None
    tint_color: Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")] | None = None
    rating: Annotated[float, Field(ge=0, le=10), NotBoolean] | None = None
    vote_count: Count | None = None
    runtime_min: PositiveCount | None = None
    total_runtime_min: PositiveCount | None = None
    seasons: PositiveCount | None = None
    episode_counts: list[PositiveCount] = Field(default_factory=list, max_length=200)
    language: Annotated[LanguageCode, require_member(LANGUAGE_CODES), AsSlug] | None = None
    overview: Paragraph | None = None
    age_rating: Name | None = None
    release_date: FeedDate | None = None
    genres: Genres = Field(default_factory=list)
    moods: Moods = Field(default_factory=list)
    countries: Countries = Field(default_factory=list)
    directors: Names = Field(default_factory=list)
    cast: Names = Field(default_factory=list)
    review: Review | None = None
    trivia: Paragraph | None = None
    keywords: Names = Field(default_factory=list)
    plot: Annotated[Text, StringConstraints(max_length=200_000)] | None = None
    availability: list[FeedOffer] = Field(default_factory=list, max_length=2_000)
