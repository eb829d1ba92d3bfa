"""The matching route."""

from functools import cache

from flask import Blueprint

from nightreel.api.operations import api_operation
from nightreel.api.scheduling import yield_to_other_requests
from nightreel.catalogue.schemas import Title
from nightreel.history.matching import bound_query, match_query
from nightreel.history.schemas import TitleMatch, TitleMatchList, TitleMatchRequest, TitleQuery
from nightreel.services import get_index

blueprint = Blueprint("history", __name__)


@blueprint.post("/titles/matches")
@api_operation(TitleMatchList)
def match_titles(body: TitleMatchRequest) -> TitleMatchList:
    """Find the catalogue titles for names, years and IMDb ids, in the order of the queries."""
    catalogue = get_index()

    @cache
    def find_indices(name_key: str, typo_limit: int) -> list[int]:
        return catalogue.search.find_by_key(name_key, typo_limit)

    def find_titles(name_key: str, *, typo_limit: int) -> list[Title]:
        return catalogue.get_titles(find_indices(name_key, typo_limit), body.region)

    def find_match(query: TitleQuery) -> TitleMatch:
        yield_to_other_requests()
        title_indices = catalogue.search.find_by_imdb_id(query.imdb_id) if query.imdb_id else []
        return match_query(
            bound_query(query), catalogue.get_titles(title_indices, body.region), find_titles
        )

    return TitleMatchList(items=list(map(find_match, body.queries)))
