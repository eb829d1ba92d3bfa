"""Store index chunks uncompressed. Compression took seconds per build, and saved a quarter."""

from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.execute("ALTER TABLE index_chunks ALTER content SET STORAGE EXTERNAL")


def downgrade() -> None:
    op.execute("ALTER TABLE index_chunks ALTER content SET STORAGE EXTENDED")
