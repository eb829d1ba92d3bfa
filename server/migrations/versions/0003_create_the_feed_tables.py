"""Create the tables of providers, imports and served versions."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects.postgresql import ARRAY, JSONB

revision = "0003"
down_revision = "0002"

TIMESTAMP = sa.DateTime(timezone=True)


def upgrade() -> None:
    op.create_table(
        "providers",
        sa.Column("id", sa.String(), primary_key=True),
        sa.Column("email", sa.String(), nullable=False),
        sa.Column("platform_ids", ARRAY(sa.Text()), nullable=False),
    )
    op.create_table(
        "provider_tokens",
        sa.Column("id", sa.Integer(), primary_key=True),
        sa.Column("provider_id", sa.String(), sa.ForeignKey("providers.id"), nullable=False),
        sa.Column("token_hash", sa.String(), nullable=False, unique=True),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("revoked_at", TIMESTAMP),
    )
    op.create_table(
        "feed_imports",
        sa.Column("id", sa.Uuid(), primary_key=True),
        sa.Column(
            "provider_id", sa.String(), sa.ForeignKey("providers.id"), nullable=False, index=True
        ),
        sa.Column("allow_mass_removal", sa.Boolean(), nullable=False),
        sa.Column("status", sa.String(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", TIMESTAMP, server_default=sa.func.now(), nullable=False),
        sa.Column("finished_at", TIMESTAMP, index=True),
        sa.Column("mailed_at", TIMESTAMP),
        sa.Column("summary", JSONB()),
        sa.Column("problems", JSONB(), nullable=False),
    )
    op.create_table(
        "feed_upload_chunks",
        sa.Column("import_id", sa.Uuid(), sa.ForeignKey("feed_imports.id"), primary_key=True),
        sa.Column("chunk_index", sa.Integer(), primary_key=True),
        sa.Column("content", sa.LargeBinary(), nullable=False),
    )
    op.create_table(
        "served_versions",
        sa.Column("process_id", sa.Uuid(), primary_key=True),
        sa.Column("version", sa.Integer(), nullable=False),
        sa.Column("reported_at", TIMESTAMP, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("served_versions")
    op.drop_table("feed_upload_chunks")
    op.drop_table("feed_imports")
    op.drop_table("provider_tokens")
    op.drop_table("providers")
