"""Request and response models of the recommendation routes."""

from typing import Literal

from pydantic import ConfigDict, Field

from nightreel.api.schemas import ApiModel, PageNumber, RecommendationRequest, Slug, StoredModel
from nightreel.catalogue.schemas import ListedTitle, Title, TitleKind, ViewerAge

HomeRowKind = Literal[
    "new", "because-you-liked", "leaving-soon", "live-on-stage", "top-rated", "mood"
]


class HomeRow(StoredModel):
    id: str = Field(description="The `rowId` with which to page through the whole row.")
    kind: HomeRowKind
    heading: str
    caption: str | None = Field(default=None, description="The line under a mood row's heading.")
    seed_title: Title | None = Field(description="The liked title of a because-you-liked row.")
    items: list[ListedTitle]
    has_more: bool


class HomeRows(ApiModel):
    featured: list[ListedTitle]
    rows: list[HomeRow]


class RowPageRequest(RecommendationRequest):
    row_id: str = Field(max_length=200)
    page: PageNumber


class SuggestionFilters(ApiModel):
    model_config = ConfigDict(extra="forbid")

    max_runtime_min: int | None = Field(
        default=None, ge=1, le=10_000, description="For a series, the length of one episode."
    )
    kind: TitleKind | None = None
    mood: Slug | None = None
    viewer_age: ViewerAge | None = None


class SuggestionRequest(RecommendationRequest):
    # A filter outside `filters` is refused, since ignoring it would give a wrong result.
    model_config = ConfigDict(extra="forbid")

    filters: SuggestionFilters = Field(default_factory=SuggestionFilters)


class MovieNightRequest(SuggestionRequest):
    seed: int = Field(description="Equal seeds give equal batches.")


class Suggestion(StoredModel):
    title: ListedTitle
    reason: str
    liked_title_id: str | None = Field(default=None, description="The like that `reason` cites.")
    score: float = Field(ge=0, le=1)


class SuggestionList(ApiModel):
    items: list[Suggestion] = Field(description="In descending order of `score`.")
    total_count: int = Field(description="The number of eligible titles that pass the filters.")
