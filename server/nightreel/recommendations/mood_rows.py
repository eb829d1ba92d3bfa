"""The wording and contents of Home's mood row, for each day, season and weather."""

import re
import tomllib
from pathlib import Path

from pydantic import BaseModel, ConfigDict

from nightreel.api.schemas import Season, ViewerContext, Weekday
from nightreel.guide.schemas import Mood

MOOD_ROWS_PATH = Path(__file__).with_name("mood_rows.toml")


class MoodRow(BaseModel):
    """One table of `mood_rows.toml`, which documents the fields."""

    model_config = ConfigDict(extra="forbid")

    heading: str
    caption: str
    moods: list[Mood] = []
    descriptors: list[str] = []
    excluded_moods: list[Mood] = []
    weekdays: list[Weekday] = []
    seasons: list[Season] = []
    dates: tuple[str, str] = ("01-01", "12-31")
    weather: str = ""

    def applies_to(self, context: ViewerContext) -> bool:
        return (
            (not self.weekdays or context.weekday in self.weekdays)
            and (not self.seasons or context.season in self.seasons)
            and self.dates[0] <= f"{context.date:%m-%d}" <= self.dates[1]
            and re.search(self.weather, context.weather or "", re.IGNORECASE) is not None
        )


MOOD_ROWS_BY_ID = {
    row_id: MoodRow.model_validate(fields)
    for row_id, fields in tomllib.loads(MOOD_ROWS_PATH.read_text("utf-8")).items()
}
