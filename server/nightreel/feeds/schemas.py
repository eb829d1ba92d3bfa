"""Request and response models of the feed routes."""

import datetime
import uuid
from typing import Literal

from pydantic import ConfigDict, Field

from nightreel.api.schemas import ApiModel
from nightreel.catalogue.feed_problems import WarningKind

ImportStatus = Literal["queued", "running", "succeeded", "refused", "failed"]


class UploadQuery(ApiModel):
    # A misspelt `dryRun` must not import the feed.
    model_config = ConfigDict(extra="forbid")

    allow_mass_removal: bool = False
    dry_run: bool = Field(default=False, description="Report the result and change nothing.")


class ImportProblem(ApiModel):
    message: str
    line_number: int | None
    field: str | None


class ImportWarningGroup(ApiModel):
    kind: WarningKind
    field: str | None
    count: int
    examples: list[ImportProblem]


class ImportSummary(ApiModel):
    catalogue_version: int
    title_count: int
    added_title_count: int
    offer_count: int
    added_offer_count: int
    ended_offer_count: int
    skipped_line_count: int = 0
    warnings: list[ImportWarningGroup] = Field(default_factory=list)


class FeedImport(ApiModel):
    model_config = ConfigDict(from_attributes=True)

    id: uuid.UUID
    status: ImportStatus
    is_dry_run: bool
    created_at: datetime.datetime
    finished_at: datetime.datetime | None
    summary: ImportSummary | None
    problems: list[ImportProblem]
