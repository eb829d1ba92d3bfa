"""Stores and reads the table of observations."""

from typing import Protocol

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from nightreel.database import db
from nightreel.weather.models import WeatherTableRow
from nightreel.weather.schemas import WeatherTable

EMPTY_TABLE_JSON = WeatherTable(items=[]).model_dump_json().encode()


class WeatherSource(Protocol):
    def get_table(self) -> bytes:
        """Return the JSON of a `WeatherTable`."""


class DatabaseWeatherSource:
    def get_table(self) -> bytes:
        return db.session.scalar(select(WeatherTableRow.content)) or EMPTY_TABLE_JSON


def store_table(table: WeatherTable) -> None:
    content = table.model_dump_json().encode()
    db.session.execute(
        insert(WeatherTableRow)
        .values(id=1, content=content)
        .on_conflict_do_update(index_elements=[WeatherTableRow.id], set_={"content": content})
    )
    db.session.commit()
