"""Builds the title index from the catalogue tables."""

from collections.abc import Iterator
from itertools import groupby
from pathlib import Path
from typing import Any

import tantivy
from pydantic import TypeAdapter
from sqlalchemy import Connection, func, select

from nightreel.catalogue.index_schema import create_index, encode_offer_date, format_term
from nightreel.catalogue.models import OfferRow, TitleRow
from nightreel.catalogue.names import build_name_key, convert_numerals, split_words, strip_article
from nightreel.catalogue.platforms import PLATFORMS_BY_ID, find_bundle_id
from nightreel.catalogue.schemas import Availability, RuntimeBand, TitleMetadata

MAX_CAST_COUNT = 6
WRITER_HEAP_BYTES = 100_000_000
FETCH_SIZE = 1_000

AVAILABILITY_LIST = TypeAdapter(list[Availability])


def build_availability(offer: dict[str, Any], title_name: str) -> Availability:
    platform = PLATFORMS_BY_ID[offer["platform_id"]]
    return Availability.model_validate(
        {
            **offer,
            "url": offer["url"] or platform.build_search_url(title_name),
            "via_bundle_id": find_bundle_id(platform.id, offer["region"], offer["offer_type"]),
        }
    )


def read_titles(connection: Connection) -> Iterator[tuple[TitleMetadata, list[Availability]]]:
    """Yield every title with its offers in all regions, best known first."""
    offers = select(func.json_agg(OfferRow.__table__.table_valued())).where(
        OfferRow.title_id == TitleRow.id, OfferRow.platform_id.in_(PLATFORMS_BY_ID)
    )
    statement = select(
        *(getattr(TitleRow, name) for name in TitleMetadata.model_fields),
        offers.scalar_subquery().label("offers"),
    ).order_by(
        TitleRow.vote_count.desc().nulls_last(), TitleRow.rating.desc().nulls_last(), TitleRow.id
    )
    for row in connection.execute(statement.execution_options(yield_per=FETCH_SIZE)).mappings():
        title = TitleMetadata.model_validate({**row, "cast": row["cast"][:MAX_CAST_COUNT]})
        yield title, [build_availability(offer, title.name) for offer in row["offers"] or []]


def get_runtime_band(runtime_min: int) -> RuntimeBand:
    if runtime_min < 90:
        return "under-90"
    return "90-120" if runtime_min <= 120 else "over-120"


def list_facets(title: TitleMetadata) -> Iterator[str]:
    yield format_term("kind", title.kind)
    yield format_term("decade", title.year // 10 * 10)
    yield from (format_term("genre", genre) for genre in title.genres)
    if title.language:
        yield format_term("language", title.language)
    if title.runtime_min:
        yield format_term("runtime_band", get_runtime_band(title.runtime_min))


def add_name_terms(document: tantivy.Document, title: TitleMetadata) -> None:
    spellings = [split_words(name) for name in (title.name, title.original_name) if name]
    spellings += [convert_numerals(words) for words in spellings]
    for word in {word for words in spellings for word in words}:
        document.add_text("words", word)
        document.add_text("word_prefixes", word)
    spellings += [strip_article(words) for words in spellings]
    for key in {"".join(words) for words in spellings if words}:
        document.add_text("keys", key)
        document.add_text("key_prefixes", key)
    document.add_text("year_prefixes", str(title.year))
    for person in title.directors + title.cast:
        document.add_text("people", build_name_key(person))


def add_offers(document: tantivy.Document, offers: list[Availability]) -> None:
    offers.sort(key=lambda offer: (offer.region, offer.platform_id, offer.offer_type))
    for region, region_offers in groupby(offers, key=lambda offer: offer.region):
        offers_json = AVAILABILITY_LIST.dump_json(list(region_offers))
        document.add_bytes("availability", region.encode() + offers_json)
    for offer in offers:
        term = format_term(offer.region, offer.platform_id, offer.offer_type)
        document.add_text("offers", term)
        if offer.added_on:
            document.add_unsigned("starts", encode_offer_date(term, offer.added_on))
        if offer.leaving_on:
            document.add_unsigned("ends", encode_offer_date(term, offer.leaving_on))


def build_document(title: TitleMetadata, offers: list[Availability], rank: int) -> tantivy.Document:
    document = tantivy.Document()
    document.add_text("id", title.id)
    document.add_unsigned("rank", rank)
    document.add_unsigned("vote_count", title.vote_count or 0)
    document.add_bytes("metadata", title.model_dump_json().encode())
    for facet in list_facets(title):
        document.add_text("facets", facet)
    add_name_terms(document, title)
    add_offers(document, offers)
    return document


def build_index(connection: Connection, directory: Path) -> None:
    with create_index(directory).writer(WRITER_HEAP_BYTES, num_threads=1) as writer:
        for rank, (title, offers) in enumerate(read_titles(connection)):
            writer.add_document(build_document(title, offers, rank))
