"""Recommendation routes."""

from http import HTTPStatus

from flask import Blueprint

from nightreel.api.errors import ApiError
from nightreel.api.operations import api_operation
from nightreel.api.schemas import PAGE_SIZE, RecommendationRequest
from nightreel.catalogue.browsing import build_scope_mask
from nightreel.catalogue.errors import require_title_index
from nightreel.catalogue.schemas import OfferPageQuery, TitlePage
from nightreel.recommendations.home import lay_out_home
from nightreel.recommendations.rows import find_row
from nightreel.recommendations.schemas import (
    HomeRow,
    HomeRows,
    MovieNightRequest,
    RowPageRequest,
    SuggestionList,
    SuggestionRequest,
)
from nightreel.recommendations.suggestions import (
    rank_movie_night,
    rank_tonight,
)
from nightreel.recommendations.viewer import Viewer
from nightreel.services import get_index

blueprint = Blueprint("recommendations", __name__)


@blueprint.post("/recommendations/home")
@api_operation(HomeRows)
def get_home_rows(body: RecommendationRequest) -> HomeRows:
    """Get the featured titles and the rows of Home. Empty rows are left out."""
    viewer = Viewer(get_index(), body)
    layout = lay_out_home(viewer)
    rows = [
        HomeRow(
            id=row.ranking.id,
            kind=row.ranking.kind,
            heading=row.ranking.heading,
            caption=row.ranking.caption,
            seed_title=row.ranking.seed_title,
            items=list(map(viewer.get_title, row.title_indices)),
            has_more=row.has_more,
        )
        for row in layout.rows
    ]
    return HomeRows(featured=list(map(viewer.get_title, layout.featured_indices)), rows=rows)


@blueprint.post("/recommendations/rows")
@api_operation(TitlePage)
def get_row_page(body: RowPageRequest) -> TitlePage:
    """Page through one Home row in full, including titles that Home shows in other rows."""
    viewer = Viewer(get_index(), body)
    row = find_row(viewer, body.row_id)
    if row is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "row_not_found", "No Home row has this rowId.")
    title_indices = row.select_titles(body.page * PAGE_SIZE + 1)
    return viewer.catalogue.build_page(title_indices, body.page, body.context.region)


@blueprint.post("/recommendations/tonight")
@api_operation(SuggestionList)
def get_tonight_candidates(body: SuggestionRequest) -> SuggestionList:
    """Rank titles for one viewer, by likeness to the liked titles and by rating."""
    return rank_tonight(Viewer(get_index(), body), body.filters)


@blueprint.post("/recommendations/movie-night")
@api_operation(SuggestionList)
def get_movie_night_batch(body: MovieNightRequest) -> SuggestionList:
    """Get a varied batch of crowd-pleasers for two players."""
    return rank_movie_night(Viewer(get_index(), body), body.filters, body.seed)


@blueprint.get("/titles/<title_id>/similar")
@api_operation(TitlePage)
def get_similar_titles(title_id: str, query: OfferPageQuery) -> TitlePage:
    """List the titles that are alike in feel and subject, most similar first."""
    catalogue = get_index()
    seed_index = require_title_index(catalogue, title_id)
    title_indices = catalogue.find_similar(seed_index, build_scope_mask(catalogue, query))
    return catalogue.build_page(title_indices.tolist(), query.page, query.region)
