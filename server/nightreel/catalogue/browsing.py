"""Answers the catalogue routes from one version of the index."""

from collections.abc import Mapping, Sequence

import numpy as np
from babel import Locale
from numpy.typing import NDArray

from nightreel.api.schemas import PAGE_SIZE
from nightreel.catalogue.collections import COLLECTIONS_BY_ID, CollectionDefinition
from nightreel.catalogue.filters import build_filter_mask
from nightreel.catalogue.names import build_name_key
from nightreel.catalogue.schemas import (
    BrowseFilters,
    BrowsePage,
    BrowseQuery,
    Collection,
    FilterOptions,
    Language,
    OfferQuery,
    SearchPage,
    SearchQuery,
    Title,
    TitleDetails,
    TitleSort,
)
from nightreel.index.arrays import BoolArray
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.columns import LabelColumn
from nightreel.index.titles import TitleTable

LANGUAGE_NAMES = Locale("en", "GB").languages
# Text that starts the name of a title with this many votes is not read as part of a person's name.
MIN_VOTE_COUNT_OVER_PEOPLE = 30_000
MIN_BROWSABLE_TITLE_COUNT = 3
MAX_FRANCHISE_TITLE_COUNT = 40
MIN_COLLECTION_TITLE_COUNT = 3
COVER_CANDIDATE_COUNT = 8
# Sorted by rating, a long list has the titles with fewer votes after the others.
MIN_RELIABLE_VOTE_COUNT = 5_000
MIN_LONG_LIST_SIZE = 100


def build_scope_mask(catalogue: CatalogueIndex, query: OfferQuery) -> BoolArray:
    """Return the playable titles, or all titles when `query` names no platform."""
    if query.platform_ids or query.bundle_route:
        return catalogue.offers.build_playable_mask(query)
    return np.ones(catalogue.titles.count, dtype=np.bool_)


def _sort_titles(titles: TitleTable, mask: BoolArray, sort: TitleSort) -> NDArray[np.intp]:
    if sort == "popular":
        return np.flatnonzero(mask)
    order = titles.order_by_sort[sort]
    indices = order.compress(mask.take(order))
    if sort == "rating" and len(indices) >= MIN_LONG_LIST_SIZE:
        is_reliable = titles.vote_counts.take(indices) >= MIN_RELIABLE_VOTE_COUNT
        return np.concatenate([indices.compress(is_reliable), indices.compress(~is_reliable)])
    return indices


def build_browse_page(catalogue: CatalogueIndex, query: BrowseQuery) -> BrowsePage:
    mask = build_filter_mask(catalogue, BrowseFilters, query) & build_scope_mask(catalogue, query)
    title_indices = _sort_titles(catalogue.titles, mask, query.sort)
    first_indices = title_indices[: query.page * PAGE_SIZE + 1].tolist()
    page = catalogue.build_page(first_indices, query.page, query.region)
    return BrowsePage(**vars(page), total_count=len(title_indices))


def _starts_well_known_name(text: str, title: Title) -> bool:
    is_well_known = (title.vote_count or 0) >= MIN_VOTE_COUNT_OVER_PEOPLE
    return is_well_known and build_name_key(title.name).startswith(build_name_key(text))


def build_search_page(catalogue: CatalogueIndex, query: SearchQuery) -> SearchPage:
    title_indices = catalogue.search.search_text(query.text, query.page * PAGE_SIZE + 1)
    page = catalogue.build_page(title_indices, query.page, query.region)
    if query.page > 1:
        return SearchPage(**vars(page))
    is_title = any(_starts_well_known_name(query.text, title) for title in page.items[:3])
    person_indices = catalogue.people.search_people(query.text, allows_partial_name=not is_title)
    people = [catalogue.people.get_person(index, catalogue.titles) for index in person_indices]
    return SearchPage(**vars(page), people=people)


def build_title_details(catalogue: CatalogueIndex, title_index: int, region: str) -> TitleDetails:
    titles, note = catalogue.titles, catalogue.subjects.get_note(title_index)
    # The app shows the first few as links, so those that lead to other titles come first.
    descriptors = sorted(
        note.descriptors,
        key=lambda label: titles.descriptors.count_titles(label) < MIN_BROWSABLE_TITLE_COUNT,
    )
    members = titles.franchises.get_title_indices(note.franchise or "")
    members = members[members != title_index][:MAX_FRANCHISE_TITLE_COUNT]
    members = members[np.lexsort((titles.release_dates[members], titles.years[members]))]
    return TitleDetails(
        **vars(catalogue.get_title(title_index, region)),
        descriptors=list(map(catalogue.subjects.format_descriptor, descriptors)),
        advisories=note.advisories,
        awards=list(note.awards),
        franchise=note.franchise,
        franchise_titles=catalogue.get_titles(members.tolist(), region),
    )


def build_filter_options(catalogue: CatalogueIndex) -> FilterOptions:
    """Genres, moods and languages by decreasing title count; decades from the latest."""
    titles = catalogue.titles
    return FilterOptions(
        genres=titles.genres.list_labels_by_count(),
        moods=titles.moods.list_labels_by_count(),
        decades=(np.flatnonzero(np.bincount(titles.years // 10))[::-1] * 10).tolist(),
        languages=[
            Language(code=code, name=LANGUAGE_NAMES[code])
            for code in titles.languages.list_labels_by_count()
            if code in LANGUAGE_NAMES
        ],
    )


def _select_cover(column: LabelColumn, labels: Sequence[str], candidates: list[int]) -> int:
    """Return the candidate that has one of `labels` earliest among its own."""

    def find_position(title_index: int) -> int:
        return [label in labels for label in column.get_labels(title_index)].index(True)

    return min(candidates, key=find_position)


def _summarize_collections(
    catalogue: CatalogueIndex,
    query: OfferQuery,
    column: LabelColumn,
    definitions: Mapping[str, CollectionDefinition],
) -> list[Collection]:
    in_scope = build_scope_mask(catalogue, query)
    is_unused = np.ones(catalogue.titles.count, dtype=np.bool_)
    cover_scores = catalogue.titles.quality + catalogue.titles.has_backdrop
    collections = []
    for collection_id, definition in definitions.items():
        title_indices = np.flatnonzero(column.build_mask(definition.labels) & in_scope)
        if len(title_indices) < MIN_COLLECTION_TITLE_COUNT:
            continue
        unused_indices = title_indices[is_unused[title_indices]]
        candidates = unused_indices if len(unused_indices) else title_indices
        best = candidates[np.argsort(-cover_scores[candidates])[:COVER_CANDIDATE_COUNT]]
        cover_index = _select_cover(column, definition.labels, best.tolist())
        is_unused[cover_index] = False
        collections.append(
            Collection(
                id=collection_id,
                name=definition.name,
                tagline=definition.tagline,
                title_count=len(title_indices),
                cover_title=catalogue.get_title(cover_index, query.region),
            )
        )
    return collections


def list_collections(catalogue: CatalogueIndex, query: OfferQuery) -> list[Collection]:
    return _summarize_collections(catalogue, query, catalogue.titles.descriptors, COLLECTIONS_BY_ID)


def list_moods(catalogue: CatalogueIndex, query: OfferQuery) -> list[Collection]:
    definitions = {
        mood: CollectionDefinition(name=mood.capitalize(), labels=[mood])
        for mood in catalogue.titles.moods.list_labels_by_count()
    }
    return _summarize_collections(catalogue, query, catalogue.titles.moods, definitions)
