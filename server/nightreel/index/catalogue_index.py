"""One version of the catalogue, as every route reads it."""

from collections.abc import Iterable
from dataclasses import dataclass
from functools import lru_cache, partial

from nightreel.api.schemas import PAGE_SIZE
from nightreel.assistant.catalogue_index import AssistantIndex
from nightreel.catalogue.schemas import Title, TitlePage
from nightreel.catalogue.state import CatalogueState
from nightreel.index.arrays import BoolArray, IndexArray
from nightreel.index.likeness import LikenessIndex
from nightreel.index.offers import OfferIndex
from nightreel.index.people import PeopleIndex
from nightreel.index.search import SearchIndex
from nightreel.index.similarity import rank_similar_titles
from nightreel.index.subjects import SubjectTable
from nightreel.index.titles import TitleTable

# A parsed title and its JSON take about 7 KB.
CACHED_TITLE_COUNT = 4_096
# A ranking takes 4 KB.
CACHED_RANKING_COUNT = 2_048


def parse_title(titles: TitleTable, offers: OfferIndex, title_index: int, region: str) -> Title:
    title = Title.model_validate_json(titles.metadata.get_value(title_index))
    title.availability = offers.get_availability(title_index, region)
    return title


@dataclass(eq=False, repr=False)
class CatalogueIndex:
    """A title's index is the same in all parts, and is valid only within one version."""

    state: CatalogueState
    titles: TitleTable
    subjects: SubjectTable
    people: PeopleIndex
    offers: OfferIndex
    search: SearchIndex
    likeness: LikenessIndex
    assistant: AssistantIndex

    def __post_init__(self) -> None:
        # The caches hold no reference to `self`, so a replaced version is freed at once.
        parse = partial(parse_title, self.titles, self.offers)
        self._parse_title = lru_cache(CACHED_TITLE_COUNT)(parse)
        rank = partial(rank_similar_titles, self.titles, self.likeness)
        self._rank_similar = lru_cache(CACHED_RANKING_COUNT)(rank)

    def get_title(self, title_index: int, region: str) -> Title:
        """The result is shared between requests, and must not be modified."""
        return self._parse_title(title_index, region)

    def get_titles(self, title_indices: Iterable[int], region: str) -> list[Title]:
        return [self._parse_title(title_index, region) for title_index in title_indices]

    def find_similar(self, seed_index: int, mask: BoolArray) -> IndexArray:
        """Return the titles in `mask` that are similar to the seed, most similar first."""
        ranking = self._rank_similar(seed_index)
        return ranking.compress(mask.take(ranking))

    def build_page(self, title_indices: list[int], page: int, region: str) -> TitlePage:
        """`title_indices` start at page 1, and include the first title after `page` if any."""
        end = page * PAGE_SIZE
        items = self.get_titles(title_indices[end - PAGE_SIZE : end], region)
        return TitlePage(items=items, page=page, has_more=len(title_indices) > end)
