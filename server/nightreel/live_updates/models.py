"""The catalogue version that each web process serves."""

import datetime
import uuid

from sqlalchemy import DateTime
from sqlalchemy.orm import Mapped, mapped_column

from nightreel.database import Base


class ServedVersionRow(Base):
    __tablename__ = "served_versions"

    process_id: Mapped[uuid.UUID] = mapped_column(primary_key=True)
    version: Mapped[int]
    reported_at: Mapped[datetime.datetime] = mapped_column(DateTime(timezone=True))
