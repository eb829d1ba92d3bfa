"""The feed format: one `FeedTitle` per line."""

from typing import Annotated, Literal, Self

from pydantic import (
    AfterValidator,
    ConfigDict,
    Field,
    StringConstraints,
    ValidationInfo,
    field_validator,
    model_validator,
)
from pydantic_core import PydanticCustomError

from nightreel.api.schemas import ApiModel, CalendarDate, LanguageCode, RegionCode, Slug, TitleId
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from nightreel.catalogue.schemas import OfferType, TitleKind

# PostgreSQL cannot store NUL in text.
Text = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Name = Annotated[Text, StringConstraints(min_length=1, max_length=300)]
Paragraph = Annotated[Text, StringConstraints(max_length=10_000)]
Url = Annotated[Text, StringConstraints(max_length=2_000)]
WebUrl = Annotated[str, StringConstraints(pattern=r"^https://[^\s\x00]+$", max_length=2_000)]
ImageUrl = Annotated[
    str, StringConstraints(pattern=r"^(https://|/[^/\s\x00])[^\s\x00]*$", max_length=2_000)
]
Count = Annotated[int, Field(ge=0, le=1_000_000_000)]
PositiveCount = Annotated[int, Field(ge=1, le=10_000_000)]


def drop_blank_strings(values: list[str]) -> list[str]:
    return [value for value in values if value]


Names = Annotated[
    list[Annotated[Text, StringConstraints(max_length=300)]],
    Field(max_length=1_000),
    AfterValidator(drop_blank_strings),
]


class FeedModel(ApiModel):
    model_config = ConfigDict(str_strip_whitespace=True, allow_inf_nan=False)

    @model_validator(mode="before")
    @classmethod
    def drop_blank_values(cls, data: object) -> object:
        """Treat null and "" like an absent field."""
        if not isinstance(data, dict):
            return data
        return {key: value for key, value in data.items() if value is not None and value != ""}


class Review(FeedModel):
    """A spoiler-free opinion."""

    verdict: Literal["must-see", "worth-it", "mixed", "skip"]
    summary: Paragraph | None = None
    strengths: list[Paragraph] = Field(default_factory=list, max_length=20)
    reservations: list[Paragraph] = Field(default_factory=list, max_length=20)
    audience: Paragraph | None = None


class FeedOffer(FeedModel):
    platform_id: Slug
    region: RegionCode
    offer_type: OfferType = "subscription"
    url: WebUrl | None = None
    deep_link_url: Url | None = None
    added_on: CalendarDate | None = None
    leaving_on: CalendarDate | None = None

    @field_validator("platform_id")
    @classmethod
    def check_platform_exists(cls, platform_id: str) -> str:
        if platform_id not in PLATFORMS_BY_ID:
            raise PydanticCustomError(
                "unknown_platform", "Unknown platform '{id}'", {"id": platform_id}
            )
        return platform_id

    @field_validator("deep_link_url")
    @classmethod
    def check_deep_link_scheme(cls, deep_link_url: str, info: ValidationInfo) -> str:
        platform = PLATFORMS_BY_ID.get(info.data.get("platform_id", ""))
        schemes = {"https", platform.deep_link_scheme if platform else None}
        if deep_link_url.partition("://")[0] not in schemes:
            raise PydanticCustomError(
                "foreign_scheme", "The scheme must be https or the platform's deepLinkScheme"
            )
        return deep_link_url

    @model_validator(mode="after")
    def check_date_order(self) -> Self:
        if self.added_on and self.leaving_on and self.leaving_on < self.added_on:
            raise PydanticCustomError("date_order", "leavingOn is before addedOn")
        return self


class FeedTitle(FeedModel):
    id: TitleId
    kind: TitleKind
    name: Name
    year: int = Field(ge=1800, le=2999)
    original_name: Name | None = None
    alternative_names: Names = Field(default_factory=list)
    imdb_id: Annotated[str, StringConstraints(pattern=r"^tt[0-9]{1,12}$")] | None = None
    poster_url: ImageUrl | None = None
    backdrop_url: ImageUrl | None = None
    trailer_url: WebUrl | None = None
    tint_color: Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$")] | None = None
    rating: Annotated[float, Field(ge=0, le=10)] | None = None
    vote_count: Count | None = None
    runtime_min: PositiveCount | None = None
    total_runtime_min: PositiveCount | None = None
    seasons: PositiveCount | None = None
    episode_counts: list[PositiveCount] = Field(default_factory=list, max_length=200)
    language: LanguageCode | None = None
    overview: Paragraph | None = None
    age_rating: Name | None = None
    release_date: CalendarDate | None = None
    genres: list[Slug] = Field(default_factory=list, max_length=50)
    moods: list[Slug] = Field(default_factory=list, max_length=50)
    countries: list[RegionCode] = Field(default_factory=list, max_length=100)
    directors: Names = Field(default_factory=list)
    cast: Names = Field(default_factory=list)
    review: Review | None = None
    trivia: Paragraph | None = None
    keywords: Names = Field(default_factory=list)
    plot: Annotated[Text, StringConstraints(max_length=200_000)] | None = None
    availability: list[FeedOffer] = Field(default_factory=list, max_length=2_000)

    @field_validator("availability")
    @classmethod
    def drop_repeated_offers(cls, offers: list[FeedOffer]) -> list[FeedOffer]:
        offers_by_key: dict[tuple[str, str, str], FeedOffer] = {}
        for offer in offers:
            key = (offer.platform_id, offer.region, offer.offer_type)
            if offers_by_key.setdefault(key, offer) != offer:
                raise PydanticCustomError(
                    "conflicting_offers", "Two different offers for {key}", {"key": ", ".join(key)}
                )
        return list(offers_by_key.values())
