"""The fields of the tantivy title index, and the terms that writer and readers agree on."""

import datetime
import zlib
from pathlib import Path

import tantivy

MAX_PREFIX_LENGTH = 40


def build_schema() -> tantivy.Schema:
    builder = tantivy.SchemaBuilder()
    # "keys" are whole names without spaces; "facets" and "offers" hold the browse filters.
    for name in ("id", "keys", "words", "people", "facets", "offers"):
        builder.add_text_field(name, tokenizer_name="raw", index_option="basic")
    for name in ("key_prefixes", "word_prefixes", "year_prefixes"):
        builder.add_text_field(name, tokenizer_name="prefixes", index_option="basic")
    for name in ("starts", "ends"):
        builder.add_unsigned_field(name, indexed=True)
    # The position in the order of decreasing vote count, which is unique.
    builder.add_unsigned_field("rank", fast=True)
    builder.add_unsigned_field("vote_count", fast=True)
    # The JSON of `TitleMetadata`, and per region its code followed by its `Availability` array.
    builder.add_bytes_field("metadata", stored=True)
    builder.add_bytes_field("availability", stored=True)
    return builder.build()


SCHEMA = build_schema()


def create_index(directory: Path) -> tantivy.Index:
    index = tantivy.Index(SCHEMA, str(directory))
    tokenizer = tantivy.Tokenizer.ngram(1, MAX_PREFIX_LENGTH, prefix_only=True)
    index.register_tokenizer("prefixes", tantivy.TextAnalyzerBuilder(tokenizer).build())
    return index


def build_term_query(field_name: str, term: str) -> tantivy.Query:
    return tantivy.Query.term_query(SCHEMA, field_name, term, index_option="basic")


def encode_offer_date(term: str, date: datetime.date) -> int:
    return zlib.crc32(term.encode()) << 22 | date.toordinal()


def format_term(*parts: object) -> str:
    return ":".join(map(str, parts))
