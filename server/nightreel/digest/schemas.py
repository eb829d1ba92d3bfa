"""Request and response models of the digest route."""

import datetime

from pydantic import Field

from nightreel.api.schemas import (
    ApiModel,
    CalendarDate,
    RecommendationRequest,
    StoredModel,
    TitleId,
)
from nightreel.catalogue.schemas import Title
from nightreel.recommendations.schemas import Suggestion

MAX_DATE_COUNT = 31
MAX_USED_ID_COUNT = 10_000


class DigestRequest(RecommendationRequest):
    dates: list[CalendarDate] = Field(max_length=MAX_DATE_COUNT)
    used_pick_title_ids: list[TitleId] = Field(max_length=MAX_USED_ID_COUNT)
    used_story_title_ids: list[TitleId] = Field(max_length=MAX_USED_ID_COUNT)


class DigestSection(StoredModel):
    title: Title
    label: str = Field(description='The line above the headline, such as "This week in 1979".')
    headline: str
    text: str
    liked_title_id: str | None = Field(default=None, description="The like that `label` cites.")


class Digest(ApiModel):
    date: datetime.date
    picks: list[Suggestion] = Field(description="The pick, then its alternates.")
    anniversary: DigestSection | None
    story: DigestSection | None


class DigestList(ApiModel):
    items: list[Digest]
