"""Recommendation routes."""

from collections.abc import Iterable
from http import HTTPStatus
from itertools import chain

from flask import Blueprint

from nightreel.api.errors import ApiError
from nightreel.api.operations import api_operation
from nightreel.api.schemas import PAGE_SIZE, RecommendationRequest
from nightreel.catalogue.errors import TitleNotFoundError
from nightreel.catalogue.schemas import OfferQuery, Title, TitlePage
from nightreel.recommendations.arrays import BoolArray, FloatArray
from nightreel.recommendations.eligibility import build_availability_mask
from nightreel.recommendations.home import lay_out_home
from nightreel.recommendations.rows import find_row
from nightreel.recommendations.schemas import (
    HomeRow,
    HomeRows,
    MovieNightRequest,
    RowPageRequest,
    SuggestionList,
)
from nightreel.recommendations.selection import select_top
from nightreel.recommendations.similarity import build_related_mask, score_similarity
from nightreel.recommendations.snapshot import CatalogueSnapshot
from nightreel.recommendations.suggestions import (
    Candidate,
    convert_candidates,
    rank_movie_night,
    rank_tonight,
)
from nightreel.recommendations.titles import load_titles
from nightreel.recommendations.viewer import Viewer
from nightreel.services import get_services

blueprint = Blueprint("recommendations", __name__)


def _create_viewer(body: RecommendationRequest) -> Viewer:
    return Viewer(get_services().snapshots.get_snapshot(), body)


def _load_viewer_titles(viewer: Viewer, title_indices: Iterable[int]) -> dict[int, Title]:
    catalogue = get_services().catalogue
    return load_titles(catalogue, viewer.snapshot, title_indices, viewer.context.region)


def _build_page(
    snapshot: CatalogueSnapshot, scores: FloatArray, mask: BoolArray, region: str, page: int
) -> TitlePage:
    end = page * PAGE_SIZE
    title_indices = select_top(scores, mask, end + 1)
    page_indices = title_indices[end - PAGE_SIZE : end]
    titles = load_titles(get_services().catalogue, snapshot, page_indices, region)
    return TitlePage(items=list(titles.values()), page=page, has_more=len(title_indices) > end)


def _build_suggestion_list(viewer: Viewer, candidates: list[Candidate]) -> SuggestionList:
    titles = _load_viewer_titles(viewer, (candidate.title_index for candidate in candidates))
    return SuggestionList(items=convert_candidates(candidates, titles))


@blueprint.post("/recommendations/home")
@api_operation(HomeRows)
def get_home_rows(body: RecommendationRequest) -> HomeRows:
    """Get the featured titles and the rows of Home. Empty rows are left out."""
    viewer = _create_viewer(body)
    layout = lay_out_home(viewer)
    seed_indices = [row.ranking.seed_index for row in layout.rows]
    titles = _load_viewer_titles(
        viewer,
        chain(
            layout.featured_indices,
            (index for index in seed_indices if index is not None),
            *(row.title_indices for row in layout.rows),
        ),
    )
    rows = [
        HomeRow(
            id=row.ranking.id,
            kind=row.ranking.kind,
            heading=row.ranking.heading,
            seed_title=None if seed_index is None else titles.get(seed_index),
            items=[titles[index] for index in row.title_indices if index in titles],
            has_more=row.has_more,
        )
        for row, seed_index in zip(layout.rows, seed_indices, strict=True)
    ]
    return HomeRows(
        featured=[titles[index] for index in layout.featured_indices if index in titles],
        rows=[row for row in rows if row.items],
    )


@blueprint.post("/recommendations/rows")
@api_operation(TitlePage)
def get_row_page(body: RowPageRequest) -> TitlePage:
    """Page through one Home row in full, including titles that Home shows in other rows."""
    viewer = _create_viewer(body)
    row = find_row(viewer, body.row_id)
    if row is None:
        raise ApiError(HTTPStatus.NOT_FOUND, "row_not_found", "No Home row has this rowId.")
    return _build_page(viewer.snapshot, row.scores, row.mask, body.context.region, body.page)


@blueprint.post("/recommendations/tonight")
@api_operation(SuggestionList)
def get_tonight_candidates(body: RecommendationRequest) -> SuggestionList:
    """Rank titles for one viewer, by likeness to the liked titles and by rating."""
    viewer = _create_viewer(body)
    return _build_suggestion_list(viewer, rank_tonight(viewer))


@blueprint.post("/recommendations/movie-night")
@api_operation(SuggestionList)
def get_movie_night_batch(body: MovieNightRequest) -> SuggestionList:
    """Get a varied batch of crowd-pleasers for two players."""
    viewer = _create_viewer(body)
    return _build_suggestion_list(viewer, rank_movie_night(viewer, body.seed))


@blueprint.get("/titles/<title_id>/similar")
@api_operation(TitlePage)
def get_similar_titles(title_id: str, query: OfferQuery) -> TitlePage:
    """List the titles that share a genre, theme or person with a title, most similar first."""
    services = get_services()
    snapshot = services.snapshots.get_snapshot()
    seed_index = snapshot.index_by_id.get(title_id)
    if seed_index is None:
        if not services.catalogue.get_titles([title_id], query.region):
            raise TitleNotFoundError
        # The title was just imported, and the next snapshot is still being built.
        return TitlePage(items=[], page=query.page, has_more=False)
    mask = build_related_mask(snapshot, seed_index)
    if query.has_platform_filter:
        mask &= build_availability_mask(snapshot, query)
    scores = score_similarity(snapshot, seed_index, mask)
    return _build_page(snapshot, scores, mask, query.region, query.page)
