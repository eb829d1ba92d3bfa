"""What the weather, the date and the weekday call for when a request leaves the choice open."""

import re
from dataclasses import dataclass

from pydantic import TypeAdapter

from nightreel.api.schemas import ViewerContext
from nightreel.assistant.request import Condition
from nightreel.assistant.resources import read_toml


@dataclass(frozen=True)
class Moment:
    """One table of `data/moments.toml`."""

    when: re.Pattern[str]
    any_of: tuple[Condition, ...]
    remarks: tuple[str, ...]


MOMENTS = TypeAdapter(list[Moment]).validate_python(read_toml("moments.toml")["moment"])


def find_moment(context: ViewerContext) -> Moment | None:
    summary = f"{context.date:%m-%d} {context.season} {context.weekday} {context.weather or ''}"
    return next((moment for moment in MOMENTS if moment.when.search(summary.lower())), None)
