"""The fields of the tantivy index."""

from pathlib import Path

import tantivy

# Longer text still matches word by word.
MAX_PREFIX_LENGTH = 40
# The number of best-known titles that a one- or two-letter prefix is matched against.
WELL_KNOWN_TITLE_COUNT = 10_000


def build_schema() -> tantivy.Schema:
    builder = tantivy.SchemaBuilder()
    # A name is its words joined by spaces. A key has no spaces, and may lack article or subtitle.
    for name in ("imdb_id", "names", "keys", "words", "people"):
        builder.add_text_field(name, tokenizer_name="raw", index_option="basic")
    for name in (
        "name_prefixes",
        "key_prefixes",
        "alternative_key_prefixes",
        "word_prefixes",
        "year_prefixes",
    ):
        builder.add_text_field(name, tokenizer_name="prefixes", index_option="basic")
    builder.add_unsigned_field("title_index", fast=True)
    builder.add_unsigned_field("popularity", fast=True)
    builder.add_boolean_field("is_well_known", indexed=True)
    return builder.build()


SCHEMA = build_schema()


def create_index(directory: Path) -> tantivy.Index:
    index = tantivy.Index(SCHEMA, str(directory))
    tokenizer = tantivy.Tokenizer.ngram(1, MAX_PREFIX_LENGTH, prefix_only=True)
    index.register_tokenizer("prefixes", tantivy.TextAnalyzerBuilder(tokenizer).build())
    return index


def build_term_query(field_name: str, term: str | bool) -> tantivy.Query:
    return tantivy.Query.term_query(SCHEMA, field_name, term, index_option="basic")
