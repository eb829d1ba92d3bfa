"""Finds titles by name with tantivy."""

from collections.abc import Sequence
from pathlib import Path
from typing import cast

import tantivy

from nightreel.catalogue.names import build_name_key, convert_numerals, split_words, strip_article
from nightreel.index.records import TitleRecord
from nightreel.index.search_query import build_search_queries
from nightreel.index.search_schema import (
    SCHEMA,
    WELL_KNOWN_TITLE_COUNT,
    build_term_query,
    create_index,
)
from nightreel.index.titles import MAX_CAST_COUNT

# Large enough for one segment: a fuzzy query pays for each segment separately.
MAX_WRITER_HEAP_BYTES = 1_000_000_000
# Added to every vote count, so that a title without votes can still rank first on its exact name.
BASE_POPULARITY = 300
# From this vote count, a name without its article ("Matrix") counts as the whole name.
MIN_VOTE_COUNT_FOR_SHORT_NAME = 200_000
MAX_LOOKUP_COUNT = 100


class SearchIndex:
    """Every method returns title indices."""

    def __init__(self, directory: Path) -> None:
        index = tantivy.Index.open(str(directory))
        index.config_reader(reload_policy="manual")
        self._searcher = index.searcher()

    def search_text(self, text: str, limit: int) -> list[int]:
        for query in build_search_queries(self._searcher, text):
            result = self._searcher.search(query, limit, count=False, weight_by_field="popularity")
            if addresses := [address for _, address in result.hits]:
                return cast(list[int], self._searcher.fast_field_values("title_index", addresses))
        return []

    def find_by_key(self, name_key: str, typo_limit: int) -> list[int]:
        """Find the titles with `name_key` in any name, or in its part before a colon."""
        if typo_limit:
            return self._find(tantivy.Query.fuzzy_term_query(SCHEMA, "keys", name_key, typo_limit))
        return self._find(build_term_query("keys", name_key))

    def find_by_imdb_id(self, imdb_id: str) -> list[int]:
        return self._find(build_term_query("imdb_id", imdb_id))

    def _find(self, query: tantivy.Query) -> list[int]:
        result = self._searcher.search(
            query, MAX_LOOKUP_COUNT, False, order_by_field="title_index", order=tantivy.Order.Asc
        )
        return [title_index for title_index, _ in result.hits]


def list_spellings(names: Sequence[str]) -> list[list[str]]:
    spellings = list(map(split_words, names))
    return spellings + list(map(convert_numerals, spellings))


def list_search_terms(title: TitleRecord) -> dict[str, set[str]]:
    """Return the terms of each text field of the index."""
    spellings = list_spellings([title.name, title.original_name or title.name])
    other_spellings = list_spellings(title.alternative_names)
    short_spellings = [strip_article(words) for words in spellings]
    has_short_name = (title.vote_count or 0) >= MIN_VOTE_COUNT_FOR_SHORT_NAME
    names = {" ".join(words) for words in spellings + (short_spellings if has_short_name else [])}
    keys = {"".join(words) for words in spellings + short_spellings}
    other_keys = {
        "".join(form) for words in other_spellings for form in (words, strip_article(words))
    }
    all_words = {word for words in spellings for word in words}
    director_surnames = [director.rpartition(" ")[2] for director in title.directors]
    people = [*title.directors, *director_surnames, *title.cast[:MAX_CAST_COUNT]]
    return {
        "imdb_id": {title.imdb_id or ""},
        "names": names,
        "name_prefixes": names,
        "keys": keys | other_keys | {build_name_key(title.name.partition(":")[0])},
        "key_prefixes": keys,
        "alternative_key_prefixes": other_keys,
        "words": all_words,
        "word_prefixes": all_words,
        "year_prefixes": {str(title.year)},
        "people": set(map(build_name_key, people)),
    }


def write_search_index(directory: Path, records: Sequence[TitleRecord]) -> None:
    with create_index(directory).writer(MAX_WRITER_HEAP_BYTES, num_threads=1) as writer:
        for title_index, title in enumerate(records):
            document = tantivy.Document()
            document.add_unsigned("title_index", title_index)
            document.add_unsigned("popularity", BASE_POPULARITY + (title.vote_count or 0))
            document.add_boolean("is_well_known", title_index < WELL_KNOWN_TITLE_COUNT)
            for field_name, terms in list_search_terms(title).items():
                for term in filter(None, terms):
                    document.add_text(field_name, term)
            writer.add_document(document)
