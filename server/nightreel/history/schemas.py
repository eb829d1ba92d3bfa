"""Request and response models of the matching route."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from nightreel.api.schemas import ApiModel, RegionCode
from nightreel.catalogue.schemas import Title

MAX_QUERY_COUNT = 250
MAX_NAME_LENGTH = 300

ImdbId = Annotated[str, StringConstraints(pattern=r"^tt[0-9]{7,10}$")]


class TitleQuery(ApiModel):
    name: str = Field(max_length=MAX_NAME_LENGTH)
    year: int | None = Field(default=None, ge=1800, le=2999)
    imdb_id: ImdbId | None = None
    kind: Literal["film", "series"] | None = Field(
        default=None, description="A title of the other kind is never a confident match by name."
    )


class TitleMatchRequest(ApiModel):
    region: RegionCode = Field(description="Selects the offers in the response.")
    queries: list[TitleQuery] = Field(max_length=MAX_QUERY_COUNT)


class TitleMatch(ApiModel):
    """A query is matched when `isConfident` is true and there is exactly one candidate."""

    is_confident: bool = Field(description="True when the queried title is one of the candidates.")
    candidates: list[Title]


class TitleMatchList(ApiModel):
    items: list[TitleMatch]
