"""Catalogue routes."""

from http import HTTPStatus

from flask import Blueprint

from nightreel.api.errors import ApiError
from nightreel.api.operations import api_operation
from nightreel.catalogue import browsing
from nightreel.catalogue.errors import require_title_index
from nightreel.catalogue.platforms import BUNDLES_BY_REGION, REGIONS, list_platforms
from nightreel.catalogue.schemas import (
    MAX_PERSON_TITLE_COUNT,
    BatchQuery,
    BrowsePage,
    BrowseQuery,
    CollectionList,
    FilterOptions,
    Health,
    OfferQuery,
    PersonDetails,
    PersonQuery,
    PlatformList,
    PlatformQuery,
    RegionList,
    RegionQuery,
    SearchPage,
    SearchQuery,
    TitleDetails,
    TitleList,
)
from nightreel.catalogue.state import get_catalogue_state
from nightreel.database import db
from nightreel.services import get_index

blueprint = Blueprint("catalogue", __name__)


@blueprint.get("/health")
@api_operation(Health)
def get_health() -> Health:
    """Report the catalogue that this process serves. Answers 503 while the database is down."""
    with db.engine.connect() as connection:
        get_catalogue_state(connection)
    catalogue = get_index()
    return Health(
        catalogue_version=catalogue.state.version,
        title_count=catalogue.titles.count,
        is_sample=catalogue.state.is_sample,
    )


@blueprint.get("/regions")
@api_operation(RegionList)
def get_regions() -> RegionList:
    """List the regions that have platforms, by name."""
    return RegionList(items=REGIONS)


@blueprint.get("/platforms")
@api_operation(PlatformList)
def get_platforms(query: PlatformQuery) -> PlatformList:
    """List the platforms and the bundle of `region`, or every platform when it is absent."""
    bundle = BUNDLES_BY_REGION.get(query.region) if query.region else None
    return PlatformList(items=list_platforms(query.region), bundle=bundle)


@blueprint.get("/filters")
@api_operation(FilterOptions)
def get_filter_options() -> FilterOptions:
    """List the genres, moods, decades and languages that occur in the catalogue."""
    return browsing.build_filter_options(get_index())


@blueprint.get("/titles")
@api_operation(BrowsePage)
def browse_titles(query: BrowseQuery) -> BrowsePage:
    """List the titles that match every filter, in the order of `sort`."""
    return browsing.build_browse_page(get_index(), query)


@blueprint.get("/collections")
@api_operation(CollectionList)
def get_collections(query: OfferQuery) -> CollectionList:
    """List the collections with three titles or more. An id is a `collection` filter's value."""
    return CollectionList(items=browsing.list_collections(get_index(), query))


@blueprint.get("/moods")
@api_operation(CollectionList)
def get_moods(query: OfferQuery) -> CollectionList:
    """List the moods with three titles or more. An id is a `mood` filter's value."""
    return CollectionList(items=browsing.list_moods(get_index(), query))


@blueprint.get("/people")
@api_operation(PersonDetails)
def get_person(query: PersonQuery) -> PersonDetails:
    """Get a director or cast member by name, with their titles on any platform or none."""
    catalogue = get_index()
    person_index = catalogue.people.find_person(query.name)
    if person_index is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "person_not_found", "No person has this name.")
    title_indices = catalogue.people.get_title_indices(person_index)[:MAX_PERSON_TITLE_COUNT]
    return PersonDetails(
        **vars(catalogue.people.get_person(person_index, catalogue.titles)),
        titles=catalogue.get_titles(title_indices, query.region),
    )


@blueprint.get("/search")
@api_operation(SearchPage)
def search_titles(query: SearchQuery) -> SearchPage:
    """Find people and titles by name. A title matches despite prefixes, accents and typos."""
    return browsing.build_search_page(get_index(), query)


@blueprint.get("/titles/batch")
@api_operation(TitleList)
def get_titles(query: BatchQuery) -> TitleList:
    """Get titles in the order of `ids`. Unknown ids are left out."""
    catalogue = get_index()
    title_indices = catalogue.titles.find_indices(query.ids)
    return TitleList(items=catalogue.get_titles(title_indices, query.region))


@blueprint.get("/titles/<title_id>")
@api_operation(TitleDetails)
def get_title(title_id: str, query: RegionQuery) -> TitleDetails:
    """Get one title, with what the guide says about it."""
    catalogue = get_index()
    return browsing.build_title_details(
        catalogue, require_title_index(catalogue, title_id), query.region
    )
