"""Reads one version of the title index."""

from collections.abc import Sequence
from functools import cached_property
from pathlib import Path

import tantivy
from babel import Locale

from nightreel.api.schemas import PAGE_SIZE
from nightreel.catalogue.browse_index import BrowseIndex
from nightreel.catalogue.index_schema import SCHEMA, build_term_query
from nightreel.catalogue.schemas import BrowseQuery, FilterOptions, Language, SearchQuery, Title
from nightreel.catalogue.search_query import build_search_queries

MAX_KEY_MATCH_COUNT = 100
LANGUAGE_NAMES = Locale("en", "GB").languages


def render_page(
    items: Sequence[bytes], page: int, *, has_more: bool, extra_fields: bytes = b""
) -> bytes:
    """Return the JSON of a `TitlePage` whose titles are already serialised."""
    return b'{"items":[%b],"page":%d,"hasMore":%b%b}' % (
        b",".join(items),
        page,
        b"true" if has_more else b"false",
        extra_fields,
    )


def list_best_known(
    searcher: tantivy.Searcher, query: tantivy.Query, limit: int
) -> list[tantivy.DocAddress]:
    result = searcher.search(
        query, limit, count=False, order_by_field="rank", order=tantivy.Order.Asc
    )
    return [address for _, address in result.hits]


class TitleIndex:
    def __init__(self, directory: Path) -> None:
        """Map the index files into memory. `directory` may be deleted afterwards."""
        index = tantivy.Index.open(str(directory))
        index.config_reader(reload_policy="manual")
        self._searcher = index.searcher()
        self._addresses_by_rank = list_best_known(
            self._searcher, tantivy.Query.all_query(), max(self.title_count, 1)
        )
        self._browse_index = BrowseIndex(directory)

    @property
    def title_count(self) -> int:
        return self._searcher.num_docs

    def search_titles(self, query: SearchQuery) -> bytes:
        end = query.page * PAGE_SIZE
        hits = []
        for index_query in build_search_queries(self._searcher, query.text):
            result = self._searcher.search(
                index_query, limit=end + 1, count=False, weight_by_field="popularity"
            )
            if hits := result.hits:
                break
        items = [
            self._render_title(address, query.region) for _, address in hits[end - PAGE_SIZE : end]
        ]
        return render_page(items, query.page, has_more=len(hits) > end)

    def browse_titles(self, query: BrowseQuery) -> bytes:
        ranks = self._browse_index.find_ranks(query)
        end = query.page * PAGE_SIZE
        items = [
            self._render_title(self._addresses_by_rank[rank], query.region)
            for rank in ranks[end - PAGE_SIZE : end]
        ]
        total_count = b',"totalCount":%d' % len(ranks)
        return render_page(items, query.page, has_more=len(ranks) > end, extra_fields=total_count)

    def get_titles(self, title_ids: Sequence[str], region: str) -> list[Title]:
        return [
            Title.model_validate_json(self._render_title(address, region))
            for title_id in dict.fromkeys(title_ids)
            for _, address in self._searcher.search(build_term_query("id", title_id), 1).hits
        ]

    def find_titles_by_key(self, name_key: str, region: str, typo_limit: int) -> list[Title]:
        if typo_limit:
            query = tantivy.Query.fuzzy_term_query(SCHEMA, "keys", name_key, typo_limit)
        else:
            query = build_term_query("keys", name_key)
        return [
            Title.model_validate_json(self._render_title(address, region))
            for address in list_best_known(self._searcher, query, MAX_KEY_MATCH_COUNT)
        ]

    @cached_property
    def filter_options(self) -> FilterOptions:
        """Genres and languages by decreasing title count; decades from the latest."""
        return FilterOptions(
            genres=self._browse_index.list_facet_values("genre"),
            decades=sorted(map(int, self._browse_index.list_facet_values("decade")), reverse=True),
            languages=[
                Language(code=code, name=LANGUAGE_NAMES[code])
                for code in self._browse_index.list_facet_values("language")
                if code in LANGUAGE_NAMES
            ],
        )

    def _render_title(self, address: tantivy.DocAddress, region: str) -> bytes:
        """Return the JSON of a `Title`, joined from the parts that the importer serialised."""
        document = self._searcher.doc(address)
        region_prefix = region.encode()
        offers = b"[]"
        for value in document["availability"]:
            if value.startswith(region_prefix):
                offers = value.removeprefix(region_prefix)
        return b'%b,"availability":%b}' % (document["metadata"][0].removesuffix(b"}"), offers)
