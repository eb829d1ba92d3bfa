"""Catalogue tables. Only the importer writes to them."""

import datetime
from typing import Annotated, Any

from sqlalchemy import CheckConstraint, ForeignKey, ForeignKeyConstraint, Integer, LargeBinary, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from nightreel.database import Base

TextArray = Annotated[list[str], mapped_column(ARRAY(Text))]


# The `source_id` of the operator's feed. No provider's id has a colon.
OPERATOR_SOURCE_ID = ":operator"


class TitleFacts:
    """The columns that a source states and a title derives."""

    kind: Mapped[str]
    name: Mapped[str]
    year: Mapped[int]
    original_name: Mapped[str | None]
    alternative_names: Mapped[TextArray]
    imdb_id: Mapped[str | None]
    poster_url: Mapped[str | None]
    backdrop_url: Mapped[str | None]
    trailer_url: Mapped[str | None]
    tint_color: Mapped[str | None]
    rating: Mapped[float | None]
    vote_count: Mapped[int | None]
    runtime_min: Mapped[int | None]
    total_runtime_min: Mapped[int | None]
    seasons: Mapped[int | None]
    episode_counts: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    language: Mapped[str | None]
    overview: Mapped[str | None]
    age_rating: Mapped[str | None]
    release_date: Mapped[datetime.date | None]
    genres: Mapped[TextArray]
    moods: Mapped[TextArray]
    countries: Mapped[TextArray]
    directors: Mapped[TextArray]
    cast: Mapped[TextArray]
    # A serialised `Review`.
    review: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    trivia: Mapped[str | None]
    # These two give endings away. They are for matching and never appear in a response.
    keywords: Mapped[TextArray]
    plot: Mapped[str | None]


FACT_NAMES = tuple(TitleFacts.__annotations__)


class OfferFacts:
    region: Mapped[str] = mapped_column(primary_key=True)
    platform_id: Mapped[str] = mapped_column(primary_key=True)
    offer_type: Mapped[str] = mapped_column(primary_key=True)
    url: Mapped[str | None]
    deep_link_url: Mapped[str | None]
    added_on: Mapped[datetime.date | None]
    leaving_on: Mapped[datetime.date | None]


class TitleRow(TitleFacts, Base):
    """Derived from its source records. Without any, it keeps its last values."""

    __tablename__ = "titles"

    id: Mapped[str] = mapped_column(primary_key=True)


class OfferRow(OfferFacts, Base):
    """Derived from the offers of the source that supplies the platform."""

    __tablename__ = "offers"

    title_id: Mapped[str] = mapped_column(
        ForeignKey("titles.id", ondelete="CASCADE"), primary_key=True
    )
    source_id: Mapped[str]
    # False where `added_on` is the day of the import that first listed the offer.
    is_added_on_stated: Mapped[bool]


class SourceRecordRow(TitleFacts, Base):
    """One line of a source's last feed."""

    __tablename__ = "source_records"

    source_id: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)
    # NULL only during an import.
    title_id: Mapped[str | None] = mapped_column(
        ForeignKey("titles.id", ondelete="CASCADE"), index=True
    )
    # A hash of the facts and offers, by which an import skips unchanged lines.
    digest: Mapped[bytes]


class SourceOfferRow(OfferFacts, Base):
    __tablename__ = "source_offers"
    __table_args__ = (
        ForeignKeyConstraint(
            ["source_id", "record_id"],
            ["source_records.source_id", "source_records.record_id"],
            ondelete="CASCADE",
        ),
    )

    source_id: Mapped[str] = mapped_column(primary_key=True)
    record_id: Mapped[str] = mapped_column(primary_key=True)


class PlatformSourceRow(Base):
    """A platform whose provider has sent a feed. The operator supplies all other platforms."""

    __tablename__ = "platform_sources"

    platform_id: Mapped[str] = mapped_column(primary_key=True)
    source_id: Mapped[str]


class CatalogueStateRow(Base):
    """The single row whose `version` increases with every import."""

    __tablename__ = "catalogue_state"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    version: Mapped[int]
    is_sample: Mapped[bool]


class IndexChunkRow(Base):
    """A part of one file of the index, which web processes download."""

    __tablename__ = "index_chunks"

    index_format: Mapped[str] = mapped_column(primary_key=True)
    file_name: Mapped[str] = mapped_column(primary_key=True)
    file_offset: Mapped[int] = mapped_column(primary_key=True)
    content: Mapped[bytes] = mapped_column(LargeBinary)
