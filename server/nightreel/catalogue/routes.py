"""Catalogue routes."""

from flask import Blueprint

from nightreel.api.operations import api_operation
from nightreel.catalogue.errors import TitleNotFoundError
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
    Title,
    TitleList,
    TitlePage,
)
from nightreel.services import get_services

blueprint = Blueprint("catalogue", __name__)


@blueprint.get("/health")
@api_operation(Health)
def get_health() -> Health:
    """Report the catalogue that this process serves. Answers 503 while the database is down."""
    return get_services().catalogue.get_health()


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
    return get_services().catalogue.get_filter_options()


@blueprint.get("/titles")
@api_operation(BrowsePage)
def browse_titles(query: BrowseQuery) -> bytes:
    """List the titles that match every filter, best known first."""
    return get_services().catalogue.browse_titles(query)


@blueprint.get("/search")
@api_operation(TitlePage)
def search_titles(query: SearchQuery) -> bytes:
    """Find titles by name, tolerating prefixes, accents, punctuation, numerals and typos."""
    return get_services().catalogue.search_titles(query)


@blueprint.get("/titles/batch")
@api_operation(TitleList)
def get_titles(query: BatchQuery) -> TitleList:
    """Get titles in the order of `ids`. Unknown ids are left out."""
    return TitleList(items=get_services().catalogue.get_titles(query.ids, query.region))


@blueprint.get("/titles/<title_id>")
@api_operation(Title)
def get_title(title_id: str, query: RegionQuery) -> Title:
    """Get one title."""
    titles = get_services().catalogue.get_titles([title_id], query.region)
    if not titles:
        raise TitleNotFoundError
    return titles[0]
