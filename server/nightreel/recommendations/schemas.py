"""Request and response models of the recommendation routes."""

from typing import Literal

from pydantic import Field

from nightreel.api.schemas import ApiModel, PageNumber, RecommendationRequest
from nightreel.catalogue.schemas import Title

HomeRowKind = Literal["new", "because-you-liked", "leaving-soon", "live-on-stage", "top-rated"]


class HomeRow(ApiModel):
    id: str = Field(description="The `rowId` with which to page through the whole row.")
    kind: HomeRowKind
    heading: str
    seed_title: Title | None = Field(description="The liked title of a because-you-liked row.")
    items: list[Title]
    has_more: bool


class HomeRows(ApiModel):
    featured: list[Title]
    rows: list[HomeRow]


class RowPageRequest(RecommendationRequest):
    row_id: str = Field(max_length=200)
    page: PageNumber


class MovieNightRequest(RecommendationRequest):
    seed: int = Field(description="Equal seeds give equal batches.")


class Suggestion(ApiModel):
    title: Title
    reason: str
    score: float = Field(ge=0, le=1)


class SuggestionList(ApiModel):
    items: list[Suggestion] = Field(description="In descending order of `score`.")
