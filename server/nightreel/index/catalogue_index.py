"""One version of the catalogue, as every route reads it."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import cached_property, lru_cache, partial

import numpy as np
from babel import Locale
from pydantic_core import from_json

from nightreel.api.schemas import PAGE_SIZE
from nightreel.assistant.catalogue_index import AssistantIndex
from nightreel.catalogue.schemas import (
    BrowsePage,
    BrowseQuery,
    FilterOptions,
    Language,
    SearchQuery,
    Title,
    TitleDetails,
    TitlePage,
)
from nightreel.catalogue.state import CatalogueState
from nightreel.index.filters import build_filter_mask
from nightreel.index.likeness import LikenessIndex
from nightreel.index.offers import OfferIndex
from nightreel.index.search import SearchIndex
from nightreel.index.subjects import SubjectTable
from nightreel.index.titles import TitleTable

# A parsed title takes about 6 KB.
CACHED_TITLE_COUNT = 8_192
MIN_BROWSABLE_TITLE_COUNT = 3
MAX_FRANCHISE_TITLE_COUNT = 40
LANGUAGE_NAMES = Locale("en", "GB").languages


def parse_title(titles: TitleTable, offers: OfferIndex, title_index: int, region: str) -> Title:
    fields = from_json(titles.metadata.get_value(title_index))
    fields["availability"] = offers.get_availability(title_index, region)
    return Title.model_validate(fields)


@dataclass(eq=False, repr=False)
class CatalogueIndex:
    """A title's index is the same in all parts, and is valid only within one version."""

    state: CatalogueState
    titles: TitleTable
    subjects: SubjectTable
    offers: OfferIndex
    search: SearchIndex
    likeness: LikenessIndex
    assistant: AssistantIndex

    def __post_init__(self) -> None:
        # The cache holds no reference to `self`, so a replaced version is freed at once.
        parse = partial(parse_title, self.titles, self.offers)
        self._parse_title = lru_cache(CACHED_TITLE_COUNT)(parse)

    def get_title(self, title_index: int, region: str) -> Title:
        """The result is shared between requests, and must not be modified."""
        return self._parse_title(title_index, region)

    def get_titles(self, title_indices: Iterable[int], region: str) -> list[Title]:
        return [self._parse_title(title_index, region) for title_index in title_indices]

    def get_details(self, title_index: int, region: str) -> TitleDetails:
        titles, note = self.titles, self.subjects.get_note(title_index)
        # The app shows the first few as links, so those that lead to other titles come first.
        descriptors = sorted(
            note.descriptors,
            key=lambda label: titles.descriptors.count_titles(label) < MIN_BROWSABLE_TITLE_COUNT,
        )
        members = titles.franchises.get_title_indices(note.franchise or "")
        members = members[members != title_index][:MAX_FRANCHISE_TITLE_COUNT]
        members = members[np.lexsort((titles.release_dates[members], titles.years[members]))]
        return TitleDetails(
            **vars(self.get_title(title_index, region)),
            descriptors=list(map(self.subjects.format_descriptor, descriptors)),
            advisories=note.advisories,
            awards=list(note.awards),
            franchise=note.franchise,
            franchise_titles=self.get_titles(members.tolist(), region),
        )

    def build_page(self, title_indices: list[int], page: int, region: str) -> TitlePage:
        """`title_indices` start at page 1, and include the first title after `page` if any."""
        end = page * PAGE_SIZE
        items = self.get_titles(title_indices[end - PAGE_SIZE : end], region)
        return TitlePage(items=items, page=page, has_more=len(title_indices) > end)

    def search_titles(self, query: SearchQuery) -> TitlePage:
        title_indices = self.search.search_text(query.text, query.page * PAGE_SIZE + 1)
        return self.build_page(title_indices, query.page, query.region)

    def browse_titles(self, query: BrowseQuery) -> BrowsePage:
        mask = build_filter_mask(self.titles, query)
        if query.has_platform_filter:
            mask &= self.offers.build_playable_mask(query)
        title_indices = np.flatnonzero(mask)
        first_indices = title_indices[: query.page * PAGE_SIZE + 1].tolist()
        page = self.build_page(first_indices, query.page, query.region)
        return BrowsePage(**vars(page), total_count=len(title_indices))

    @cached_property
    def filter_options(self) -> FilterOptions:
        """Genres and languages by decreasing title count; decades from the latest."""
        return FilterOptions(
            genres=self.titles.genres.list_labels_by_count(),
            decades=np.unique(self.titles.years // 10 * 10)[::-1].tolist(),
            languages=[
                Language(code=code, name=LANGUAGE_NAMES[code])
                for code in self.titles.languages.list_labels_by_count()
                if code in LANGUAGE_NAMES
            ],
        )
