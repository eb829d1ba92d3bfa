"""Catalogue routes."""

from flask import Blueprint

from nightreel.api.operations import api_operation
from nightreel.catalogue.errors import require_title_index
from nightreel.catalogue.platforms import BUNDLES_BY_REGION, REGIONS, list_platforms
from nightreel.catalogue.schemas import (
    BatchQuery,
    BrowsePage,
    BrowseQuery,
    FilterOptions,
    Health,
    PlatformList,
    PlatformQuery,
    RegionList,
    RegionQuery,
    SearchQuery,
    TitleDetails,
    TitleList,
    TitlePage,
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
    """List the genres, decades and languages that occur in the catalogue."""
    return get_index().filter_options


@blueprint.get("/titles")
@api_operation(BrowsePage)
def browse_titles(query: BrowseQuery) -> BrowsePage:
    """List the titles that match every filter, best known first."""
    return get_index().browse_titles(query)


@blueprint.get("/search")
@api_operation(TitlePage)
def search_titles(query: SearchQuery) -> TitlePage:
    """Find titles by name, tolerating prefixes, accents, punctuation, numerals and typos."""
    return get_index().search_titles(query)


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
    return catalogue.get_details(require_title_index(catalogue, title_id), query.region)
