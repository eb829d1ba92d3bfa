"""The weather table."""

from sqlalchemy import CheckConstraint, LargeBinary
from sqlalchemy.orm import Mapped, mapped_column

from nightreel.database import Base


class WeatherTableRow(Base):
    """The single row with the serialised `WeatherTable`, which is only ever read whole."""

    __tablename__ = "weather_table"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    content: Mapped[bytes] = mapped_column(LargeBinary)
