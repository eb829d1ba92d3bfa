"""Reads the written material about titles, which the catalogue API does not expose."""

from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass

from sqlalchemy import select

from nightreel.catalogue.feed_schemas import Review
from nightreel.catalogue.models import TitleRow
from nightreel.database import db


@dataclass(frozen=True)
class Editorial:
    review: Review | None = None
    trivia: str | None = None


EditorialReader = Callable[[Sequence[str]], Mapping[str, Editorial]]


def read_editorials(title_ids: Sequence[str]) -> dict[str, Editorial]:
    if not title_ids:
        return {}
    statement = select(TitleRow.id, TitleRow.review, TitleRow.trivia).where(
        TitleRow.id.in_(title_ids)
    )
    return {
        title_id: Editorial(Review.model_validate(review) if review else None, trivia)
        for title_id, review, trivia in db.session.execute(statement)
    }
