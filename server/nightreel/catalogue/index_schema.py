"""The fields of the tantivy index, which finds titles by name and stores their JSON."""

from pathlib import Path

import tantivy

MAX_PREFIX_LENGTH = 40
# The number of best-known titles that a one- or two-letter prefix is matched against.
WELL_KNOWN_TITLE_COUNT = 10_000


def build_schema() -> tantivy.Schema:
    builder = tantivy.SchemaBuilder()
    # A key is a name without spaces. A main key is the part of it before a subtitle.
    for name in ("id", "keys", "main_keys", "words", "people"):
        builder.add_text_field(name, tokenizer_name="raw", index_option="basic")
    for name in ("key_prefixes", "word_prefixes", "year_prefixes"):
        builder.add_text_field(name, tokenizer_name="prefixes", index_option="basic")
    # The title's position, from 0, in the order of decreasing vote count.
    builder.add_unsigned_field("rank", fast=True)
    builder.add_unsigned_field("vote_count", fast=True)
    builder.add_boolean_field("is_well_known", indexed=True)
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


def build_term_query(field_name: str, term: str | bool) -> tantivy.Query:
    return tantivy.Query.term_query(SCHEMA, field_name, term, index_option="basic")
