"""What the weather, the date and the weekday call for when a request leaves the choice open."""

import re

from pydantic import BaseModel

from nightreel.api.schemas import ViewerContext
from nightreel.assistant.resources import read_toml


class Occasion(BaseModel):
    """One table of `data/occasions.toml`."""

    pattern: re.Pattern[str]
    phrase: str
    remark: str


OCCASIONS = [Occasion.model_validate(table) for table in read_toml("occasions.toml")["occasion"]]


def find_occasion(context: ViewerContext) -> Occasion | None:
    summary = f"{context.date:%m-%d} {context.season} {context.weekday} {context.weather or ''}"
    return next((item for item in OCCASIONS if item.pattern.search(summary.lower())), None)
