"""Answers the catalogue routes from one version of the index."""

from collections.abc import Iterable

import numpy as np
from babel import Locale

from nightreel.api.schemas import PAGE_SIZE
from nightreel.catalogue.collections import COLLECTIONS_BY_ID
from nightreel.catalogue.filters import build_collection_mask, build_filter_mask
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
)
from nightreel.index.arrays import BoolArray
from nightreel.index.catalogue_index import CatalogueIndex

LANGUAGE_NAMES = Locale("en", "GB").languages
# Text that starts the name of a title with this many votes is not read as part of a person's name.
MIN_VOTE_COUNT_OVER_PEOPLE = 30_000
MIN_BROWSABLE_TITLE_COUNT = 3
MAX_FRANCHISE_TITLE_COUNT = 40
MIN_COLLECTION_TITLE_COUNT = 3


def build_scope_mask(catalogue: CatalogueIndex, query: OfferQuery) -> BoolArray:
    """Return the playable titles, or all titles when `query` names no platform."""
    if query.platform_ids or query.bundle_route:
        return catalogue.offers.build_playable_mask(query)
    return np.ones(catalogue.titles.count, dtype=np.bool_)


def build_browse_page(catalogue: CatalogueIndex, query: BrowseQuery) -> BrowsePage:
    mask = build_filter_mask(catalogue, BrowseFilters, query) & build_scope_mask(catalogue, query)
    if query.sort == "popular":
        title_indices = np.flatnonzero(mask)
    else:
        order = catalogue.titles.order_by_sort[query.sort]
        title_indices = order.compress(mask.take(order))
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
    is_title = bool(page.items) and _starts_well_known_name(query.text, page.items[0])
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


def _summarize_groups(
    catalogue: CatalogueIndex,
    query: OfferQuery,
    groups: Iterable[tuple[str, str, str | None, BoolArray]],
) -> list[Collection]:
    """Count each (id, name, tagline, mask), and give it a cover that no earlier one has."""
    in_scope = build_scope_mask(catalogue, query)
    cover_scores = catalogue.titles.quality + catalogue.titles.has_backdrop
    collections = []
    for group_id, name, tagline, mask in groups:
        title_indices = np.flatnonzero(mask & in_scope)
        if len(title_indices) >= MIN_COLLECTION_TITLE_COUNT:
            cover_index = int(title_indices[cover_scores[title_indices].argmax()])
            cover_scores[cover_index] = -1
            collections.append(
                Collection(
                    id=group_id,
                    name=name,
                    tagline=tagline,
                    title_count=len(title_indices),
                    cover_title=catalogue.get_title(cover_index, query.region),
                )
            )
    return collections


def list_collections(catalogue: CatalogueIndex, query: OfferQuery) -> list[Collection]:
    groups = (
        (item_id, item.name, item.tagline, build_collection_mask(catalogue, item_id))
        for item_id, item in COLLECTIONS_BY_ID.items()
    )
    return _summarize_groups(catalogue, query, groups)


def list_moods(catalogue: CatalogueIndex, query: OfferQuery) -> list[Collection]:
    moods = catalogue.titles.moods
    groups = (
        (mood, mood.capitalize(), None, moods.build_mask([mood]))
        for mood in moods.list_labels_by_count()
    )
    return _summarize_groups(catalogue, query, groups)
