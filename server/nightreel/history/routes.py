"""The matching route."""

from flask import Blueprint

from nightreel.api.operations import api_operation
from nightreel.catalogue.schemas import Title
from nightreel.history.matching import match_query
from nightreel.history.schemas import TitleMatch, TitleMatchList, TitleMatchRequest, TitleQuery
from nightreel.services import get_index

blueprint = Blueprint("history", __name__)


@blueprint.post("/titles/matches")
@api_operation(TitleMatchList)
def match_titles(body: TitleMatchRequest) -> TitleMatchList:
    """Find the catalogue titles for names, years and IMDb ids, in the order of the queries."""
    catalogue = get_index()

    def find_titles(name_key: str, *, typo_limit: int) -> list[Title]:
        return catalogue.get_titles(catalogue.search.find_by_key(name_key, typo_limit), body.region)

    def find_match(query: TitleQuery) -> TitleMatch:
        title_indices = catalogue.search.find_by_imdb_id(query.imdb_id) if query.imdb_id else []
        return match_query(query, catalogue.get_titles(title_indices, body.region), find_titles)

    return TitleMatchList(items=list(map(find_match, body.queries)))
