"""Request and response models of the catalogue routes."""

import datetime
from functools import cached_property
from typing import Annotated, Literal

from orjson import Fragment
from pydantic import ConfigDict, Field, PlainSerializer

from nightreel.api.schemas import (
    ApiModel,
    CalendarDate,
    CommaSeparated,
    LanguageCode,
    PageNumber,
    PlatformIds,
    RegionCode,
    Slug,
    StoredModel,
    TitleId,
)
from nightreel.guide.schemas import Advisories

MAX_BATCH_SIZE = 200
MAX_PERSON_TITLE_COUNT = 200
MAX_SEARCH_LENGTH = 200

TitleKind = Literal["movie", "series", "documentary", "comedy", "theatre", "concert"]
OfferType = Literal["subscription", "free", "rent", "buy"]
RuntimeBand = Literal["under-90", "90-120", "over-120"]
TitleSort = Literal["popular", "rating", "newest", "shortest"]
PersonRole = Literal["director", "cast"]
FilterText = Annotated[str, Field(min_length=1, max_length=300)]
ViewerAge = Annotated[
    int, Field(ge=0, le=120, description="A title of unknown suitability never passes.")
]


class Availability(ApiModel):
    platform_id: str
    region: str
    offer_type: OfferType
    url: str
    deep_link_url: str | None
    via_bundle_id: str | None
    added_on: datetime.date | None
    leaving_on: datetime.date | None


class TitleMetadata(StoredModel):
    """The public fields of a title that are the same in every region."""

    id: str
    kind: TitleKind
    name: str
    year: int
    original_name: str | None
    imdb_id: str | None
    poster_url: str | None
    backdrop_url: str | None
    tint_color: str | None
    rating: float | None
    vote_count: int | None
    runtime_min: int | None
    total_runtime_min: int | None
    seasons: int | None
    language: str | None
    overview: str | None
    age_rating: str | None
    release_date: datetime.date | None
    genres: list[str]
    moods: list[str]
    countries: list[str]
    directors: list[str]
    cast: list[str]
    alternative_names: list[str] = Field(default_factory=list)
    episode_counts: list[int] = Field(default_factory=list, description="One number per season.")
    trailer_url: str | None = None
    pitch: str | None = None
    min_age: int | None = Field(default=None, description="From the guide and `ageRating`.")


class Title(TitleMetadata):
    """A title with its offers in the requested region."""

    availability: list[Availability]

    @cached_property
    def json_fragment(self) -> Fragment:
        return Fragment(self.model_dump_json())


# For long lists in responses: a title that the index has cached is serialised only once.
ListedTitle = Annotated[Title, PlainSerializer(lambda title: title.json_fragment)]


class TitleDetails(Title):
    """A title with its guide note and its franchise. Unknown fields are null or empty."""

    descriptors: list[str] = Field(description="Each is a value for the `descriptor` filter.")
    advisories: Advisories | None
    awards: list[str]
    franchise: str | None
    franchise_titles: list[Title] = Field(description="The franchise's other titles, by year.")


class TitleList(ApiModel):
    items: list[ListedTitle]


class TitlePage(TitleList):
    page: int
    has_more: bool


class BrowsePage(TitlePage):
    total_count: int


class Person(ApiModel):
    name: str
    roles: list[PersonRole] = Field(description="The most frequent first.")
    title_count: int
    known_for: str = Field(description="The name of their most-voted title.")


class PersonDetails(Person):
    titles: list[ListedTitle] = Field(description="Their 200 most-voted titles, most voted first.")


class SearchPage(TitlePage, StoredModel):
    people: list[Person] = Field(default_factory=list, description="At most three, on page 1.")


class Collection(ApiModel):
    id: str
    name: str
    tagline: str | None
    title_count: int
    cover_title: Title


class CollectionList(ApiModel):
    items: list[Collection]


class Platform(StoredModel):
    id: str
    name: str
    regions: list[str]
    deep_link_scheme: str | None
    monogram: str
    wordmark: str
    mark_path: str | None = Field(description="SVG path in a 24 x 24 view box.")
    color: str
    gradient_end_color: str
    is_free: bool = Field(default=False, description="True where no subscription is needed.")


class Bundle(ApiModel):
    id: str
    name: str
    region: str
    platform_ids: list[str]


class PlatformList(ApiModel):
    items: list[Platform]
    bundle: Bundle | None


class Region(ApiModel):
    code: str
    name: str


class RegionList(ApiModel):
    items: list[Region]


class Language(ApiModel):
    code: str
    name: str


class FilterOptions(StoredModel):
    genres: list[str]
    moods: list[str] = Field(default_factory=list)
    decades: list[int]
    languages: list[Language]


class Health(ApiModel):
    catalogue_version: int
    title_count: int
    is_sample: bool


class RegionQuery(ApiModel):
    region: RegionCode


class PlatformQuery(ApiModel):
    region: RegionCode | None = None


class BatchQuery(RegionQuery):
    ids: Annotated[list[TitleId], Field(max_length=MAX_BATCH_SIZE), CommaSeparated]


class PersonQuery(RegionQuery):
    name: FilterText


class SearchQuery(RegionQuery):
    text: str = Field(max_length=MAX_SEARCH_LENGTH)
    page: PageNumber = 1


class OfferQuery(RegionQuery):
    """Optionally limits titles to those that the viewer can play on `date`."""

    # An unknown filter is refused, since ignoring it would give a wrong result.
    model_config = ConfigDict(extra="forbid")

    platform_ids: Annotated[PlatformIds, CommaSeparated] = Field(default_factory=list)
    bundle_route: bool = False
    date: CalendarDate = Field(default_factory=datetime.date.today)


class OfferPageQuery(OfferQuery):
    page: PageNumber = 1


class BrowseFilters(ApiModel):
    kind: TitleKind | None = None
    genre: Slug | None = None
    decade: Annotated[int, Field(ge=1800, le=2990, multiple_of=10)] | None = None
    language: LanguageCode | None = None
    runtime_band: RuntimeBand | None = None
    mood: Slug | None = None
    person: FilterText | None = None
    descriptor: FilterText | None = None
    collection: Slug | None = None
    viewer_age: ViewerAge | None = None


class BrowseQuery(BrowseFilters, OfferPageQuery):
    sort: TitleSort = "popular"
