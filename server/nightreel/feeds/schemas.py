"""Request and response models of the feed routes."""

import datetime
import uuid
from typing import Literal

from pydantic import ConfigDict

from nightreel.api.schemas import ApiModel

ImportStatus = Literal["queued", "running", "succeeded", "refused", "failed"]


class UploadQuery(ApiModel):
    allow_mass_removal: bool = False


class ImportSummary(ApiModel):
    catalogue_version: int
    title_count: int
    added_title_count: int
    offer_count: int
    added_offer_count: int
    ended_offer_count: int


class ImportProblem(ApiModel):
    message: str
    line_number: int | None
    field: str | None


class FeedImport(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: uuid.UUID
    status: ImportStatus
    created_at: datetime.datetime
    finished_at: datetime.datetime | None
    summary: ImportSummary | None
    problems: list[ImportProblem]
