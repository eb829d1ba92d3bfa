"""The matching route."""

from collections.abc import Sequence
from functools import partial

from flask import Blueprint
from sqlalchemy import select

from nightreel.api.operations import api_operation
from nightreel.catalogue.models import TitleRow
from nightreel.catalogue.schemas import Title
from nightreel.database import db
from nightreel.history.matching import match_name
from nightreel.history.schemas import TitleMatch, TitleMatchList, TitleMatchRequest, TitleQuery
from nightreel.services import get_services

blueprint = Blueprint("history", __name__)


def _load_titles_by_imdb_id(queries: Sequence[TitleQuery], region: str) -> dict[str, list[Title]]:
    imdb_ids = {query.imdb_id for query in queries if query.imdb_id}
    if not imdb_ids:
        return {}
    title_ids = db.session.scalars(select(TitleRow.id).where(TitleRow.imdb_id.in_(imdb_ids))).all()
    titles_by_imdb_id: dict[str, list[Title]] = {}
    for title in get_services().catalogue.get_titles(title_ids, region):
        if title.imdb_id:
            titles_by_imdb_id.setdefault(title.imdb_id, []).append(title)
    return titles_by_imdb_id


@blueprint.post("/titles/matches")
@api_operation(TitleMatchList)
def match_titles(body: TitleMatchRequest) -> TitleMatchList:
    """Find the catalogue titles for names, years and IMDb ids, in the order of the queries."""
    titles_by_imdb_id = _load_titles_by_imdb_id(body.queries, body.region)
    find_titles = partial(get_services().catalogue.find_titles_by_key, region=body.region)
    return TitleMatchList(
        items=[
            TitleMatch(is_confident=True, candidates=titles_by_imdb_id[query.imdb_id])
            if query.imdb_id in titles_by_imdb_id
            else match_name(query, find_titles)
            for query in body.queries
        ]
    )
