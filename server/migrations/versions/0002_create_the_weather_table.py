"""Create the weather table."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "weather_table",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("content", sa.LargeBinary(), nullable=False),
        sa.CheckConstraint("id = 1", name=op.f("ck_weather_table_single_row")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_weather_table")),
    )


def downgrade() -> None:
    op.drop_table("weather_table")
