"""Providers, their tokens and their uploads."""

import datetime
import uuid
from typing import Annotated, Any

from sqlalchemy import DateTime, ForeignKey, LargeBinary, Text, func
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from nightreel.database import Base

Timestamp = Annotated[datetime.datetime, mapped_column(DateTime(timezone=True))]


class ProviderRow(Base):
    __tablename__ = "providers"

    id: Mapped[str] = mapped_column(primary_key=True)
    email: Mapped[str]
    platform_ids: Mapped[list[str]] = mapped_column(ARRAY(Text))


class TokenRow(Base):
    __tablename__ = "provider_tokens"

    id: Mapped[int] = mapped_column(primary_key=True)
    provider_id: Mapped[str] = mapped_column(ForeignKey("providers.id"))
    token_hash: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[Timestamp] = mapped_column(server_default=func.now())
    revoked_at: Mapped[Timestamp | None]


class ImportRow(Base):
    """One upload. This table, not the broker, is the record of the work that remains."""

    __tablename__ = "feed_imports"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    provider_id: Mapped[str] = mapped_column(ForeignKey("providers.id"), index=True)
    allow_mass_removal: Mapped[bool]
    is_dry_run: Mapped[bool]
    # An `ImportStatus`.
    status: Mapped[str]
    attempt_count: Mapped[int]
    created_at: Mapped[Timestamp] = mapped_column(server_default=func.now())
    finished_at: Mapped[Timestamp | None] = mapped_column(index=True)
    mailed_at: Mapped[Timestamp | None]
    # A serialised `ImportSummary`.
    summary: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Serialised `ImportProblem`s.
    problems: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)


class UploadChunkRow(Base):
    """A part of an uploaded file, kept until its import has finished."""

    __tablename__ = "feed_upload_chunks"

    import_id: Mapped[uuid.UUID] = mapped_column(ForeignKey("feed_imports.id"), primary_key=True)
    chunk_index: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes] = mapped_column(LargeBinary)
