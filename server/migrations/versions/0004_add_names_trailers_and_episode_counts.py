"""Add alternative names, trailers and episode counts to titles."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
    op.add_column("titles", sa.Column("trailer_url", sa.String(), nullable=True))
    for name, item_type in (("alternative_names", sa.Text()), ("episode_counts", sa.Integer())):
        op.add_column(
            "titles", sa.Column(name, ARRAY(item_type), nullable=False, server_default="{}")
        )


def downgrade() -> None:
    for name in ("trailer_url", "alternative_names", "episode_counts"):
        op.drop_column("titles", name)
