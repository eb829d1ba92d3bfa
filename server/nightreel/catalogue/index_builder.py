"""Builds the title index from the catalogue tables."""

from collections.abc import Iterator
from itertools import groupby
from pathlib import Path
from typing import Any

import tantivy
from pydantic import TypeAdapter
from sqlalchemy import Connection, func, literal_column, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from nightreel.catalogue.browse_index import BrowseIndexWriter
from nightreel.catalogue.index_schema import WELL_KNOWN_TITLE_COUNT, create_index
from nightreel.catalogue.models import OfferRow, TitleRow
from nightreel.catalogue.names import build_name_key, convert_numerals, split_words, strip_article
from nightreel.catalogue.platforms import PLATFORMS_BY_ID, find_bundle_id
from nightreel.catalogue.schemas import Availability, TitleMetadata

MAX_CAST_COUNT = 6
# Large enough for one segment: a fuzzy query pays for each segment separately.
MAX_WRITER_HEAP_BYTES = 1_000_000_000
# Added to every vote count, so that a title without votes can still win on its exact name.
BASE_POPULARITY = 300
# From this vote count, a title is also known without its article, as "Matrix" is.
FAMOUS_VOTE_COUNT = 200_000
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
    """Yield every title with its offers ordered by region, best known first."""
    offers = func.json_agg(
        aggregate_order_by(
            literal_column(OfferRow.__tablename__),
            OfferRow.region,
            OfferRow.platform_id,
            OfferRow.offer_type,
        )
    )
    title_offers = select(offers).where(
        OfferRow.title_id == TitleRow.id, OfferRow.platform_id.in_(PLATFORMS_BY_ID)
    )
    statement = select(
        *(getattr(TitleRow, name) for name in TitleMetadata.model_fields),
        title_offers.scalar_subquery().label("offers"),
    ).order_by(
        TitleRow.vote_count.desc().nulls_last(), TitleRow.rating.desc().nulls_last(), TitleRow.id
    )
    for row in connection.execute(statement.execution_options(yield_per=FETCH_SIZE)).mappings():
        title = TitleMetadata.model_validate({**row, "cast": row["cast"][:MAX_CAST_COUNT]})
        yield title, [build_availability(offer, title.name) for offer in row["offers"] or []]


def list_search_terms(title: TitleMetadata) -> dict[str, set[str]]:
    """Return the terms of each text field of the index."""
    spellings = [split_words(name) for name in (title.name, title.original_name) if name]
    spellings += [convert_numerals(words) for words in spellings]
    short_spellings = [strip_article(words) for words in spellings]
    is_famous = (title.vote_count or 0) >= FAMOUS_VOTE_COUNT
    names = {" ".join(words) for words in spellings + (short_spellings if is_famous else [])}
    keys = {"".join(words) for words in spellings + short_spellings}
    all_words = {word for words in spellings for word in words}
    director_surnames = [director.rpartition(" ")[2] for director in title.directors]
    return {
        "names": names,
        "name_prefixes": names,
        "keys": keys | {build_name_key(title.name.partition(":")[0])},
        "key_prefixes": keys,
        "words": all_words,
        "word_prefixes": all_words,
        "year_prefixes": {str(title.year)},
        "people": set(map(build_name_key, title.directors + director_surnames + title.cast)),
    }


def add_response_json(
    document: tantivy.Document, title: TitleMetadata, offers: list[Availability]
) -> None:
    document.add_bytes("metadata", title.model_dump_json().encode())
    for region, region_offers in groupby(offers, key=lambda offer: offer.region):
        offers_json = AVAILABILITY_LIST.dump_json(list(region_offers))
        document.add_bytes("availability", region.encode() + offers_json)


def build_document(rank: int, title: TitleMetadata, offers: list[Availability]) -> tantivy.Document:
    document = tantivy.Document()
    document.add_text("id", title.id)
    document.add_unsigned("rank", rank)
    document.add_unsigned("popularity", BASE_POPULARITY + (title.vote_count or 0))
    document.add_boolean("is_well_known", rank < WELL_KNOWN_TITLE_COUNT)
    for field_name, terms in list_search_terms(title).items():
        for term in filter(None, terms):
            document.add_text(field_name, term)
    add_response_json(document, title, offers)
    return document


def build_index(connection: Connection, directory: Path) -> None:
    browse_writer = BrowseIndexWriter()
    with create_index(directory).writer(MAX_WRITER_HEAP_BYTES, num_threads=1) as search_writer:
        for rank, (title, offers) in enumerate(read_titles(connection)):
            search_writer.add_document(build_document(rank, title, offers))
            browse_writer.add_title(rank, title, offers)
    browse_writer.write_file(directory)
