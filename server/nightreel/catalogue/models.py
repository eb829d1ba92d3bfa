"""Catalogue tables. Only the importer writes to them."""

import datetime
from typing import Annotated, Any

from sqlalchemy import CheckConstraint, ForeignKey, Integer, LargeBinary, Text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from nightreel.database import Base

TextArray = Annotated[list[str], mapped_column(ARRAY(Text))]


class TitleRow(Base):
    __tablename__ = "titles"

    id: Mapped[str] = mapped_column(primary_key=True)
    # The provider that created the title and may update it. NULL is the operator's own import.
    provider_id: Mapped[str | None]
    kind: Mapped[str]
    name: Mapped[str]
    year: Mapped[int]
    original_name: Mapped[str | None]
    alternative_names: Mapped[TextArray]
    imdb_id: Mapped[str | None] = mapped_column(index=True)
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


class OfferRow(Base):
    __tablename__ = "offers"

    title_id: Mapped[str] = mapped_column(
        ForeignKey("titles.id", ondelete="CASCADE"), primary_key=True
    )
    region: Mapped[str] = mapped_column(primary_key=True)
    platform_id: Mapped[str] = mapped_column(primary_key=True)
    offer_type: Mapped[str] = mapped_column(primary_key=True)
    # The provider whose feed last listed the offer. NULL is the operator's own import.
    provider_id: Mapped[str | None]
    url: Mapped[str | None]
    deep_link_url: Mapped[str | None]
    added_on: Mapped[datetime.date | None]
    leaving_on: Mapped[datetime.date | None]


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
