"""The interface through which routes and other features read the catalogue."""

from collections.abc import Sequence
from typing import Protocol

from nightreel.catalogue.schemas import BrowseQuery, FilterOptions, Health, SearchQuery, Title


class CatalogueSource(Protocol):
    def search_titles(self, query: SearchQuery) -> bytes:
        """Return the JSON of a `TitlePage`."""

    def browse_titles(self, query: BrowseQuery) -> bytes:
        """Return the JSON of a `BrowsePage`."""

    def get_titles(self, title_ids: Sequence[str], region: str) -> list[Title]:
        """Return the titles in the order of `title_ids`, without duplicates or unknown ids."""

    def find_titles_by_key(self, name_key: str, region: str, typo_limit: int) -> list[Title]:
        """Return the titles whose name, or its part before a colon, has `name_key`."""

    def get_filter_options(self) -> FilterOptions: ...

    def get_version(self) -> int:
        """Return the version that the other methods serve. It increases with every import."""

    def get_health(self) -> Health: ...
