"""Keep each source's records and offers, from which titles and offers are derived."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"

UPGRADE_STATEMENTS = (
    "CREATE TABLE platform_sources (platform_id varchar, source_id varchar NOT NULL,"
    " CONSTRAINT pk_platform_sources PRIMARY KEY (platform_id))",
    """
    INSERT INTO platform_sources SELECT unnest(platform_ids), id FROM providers
    WHERE id IN (SELECT provider_id FROM feed_imports WHERE status = 'succeeded')
    """,
    "UPDATE titles SET review = NULL, trivia = NULL WHERE provider_id IS NOT NULL",
    # An offer belongs to the source that supplies its platform, whichever feed last listed it.
    "ALTER TABLE offers RENAME provider_id TO source_id",
    """
    UPDATE offers SET source_id = coalesce(
        (SELECT source_id FROM platform_sources WHERE platform_id = offers.platform_id),
        '\\:operator')
    """,
    "ALTER TABLE offers ALTER source_id SET NOT NULL,"
    " ADD is_added_on_stated boolean NOT NULL DEFAULT false",
    # A title becomes a record of the source that created it. An empty digest matches no line.
    "CREATE TABLE source_records (LIKE titles, title_id varchar, digest bytea NOT NULL)",
    "INSERT INTO source_records SELECT *, id, '' FROM titles",
    "ALTER TABLE source_records RENAME id TO record_id",
    "ALTER TABLE source_records RENAME provider_id TO source_id",
    "UPDATE source_records SET source_id = '\\:operator' WHERE source_id IS NULL",
    "ALTER TABLE source_records ADD CONSTRAINT pk_source_records"
    " PRIMARY KEY (source_id, record_id)",
    # Any other source with an offer gets a record that only identifies the title.
    """
    INSERT INTO source_records (
        source_id, record_id, title_id, digest, kind, name, year, imdb_id, alternative_names,
        episode_counts, genres, moods, countries, directors, "cast", keywords)
    SELECT source_id, id, id, '', kind, name, year, imdb_id,
        '{}', '{}', '{}', '{}', '{}', '{}', '{}', '{}'
    FROM titles JOIN (SELECT DISTINCT source_id, title_id FROM offers) AS sources ON title_id = id
    ON CONFLICT DO NOTHING
    """,
    "CREATE TABLE source_offers (LIKE offers)",
    "INSERT INTO source_offers SELECT * FROM offers",
    # A stated date cannot be told from an inferred one, so `offers` keeps both as inferred.
    "UPDATE source_offers SET added_on = NULL WHERE added_on IS NOT NULL",
    "ALTER TABLE source_offers DROP is_added_on_stated",
    "ALTER TABLE source_offers RENAME title_id TO record_id",
    "ALTER TABLE source_offers ADD CONSTRAINT pk_source_offers"
    " PRIMARY KEY (source_id, record_id, region, platform_id, offer_type)",
)


def upgrade() -> None:
    for statement in UPGRADE_STATEMENTS:
        op.execute(statement)
    op.create_index(op.f("ix_source_records_title_id"), "source_records", ["title_id"])
    op.create_foreign_key(
        None, "source_records", "titles", ["title_id"], ["id"], ondelete="CASCADE"
    )
    record_key = ["source_id", "record_id"]
    op.create_foreign_key(
        None, "source_offers", "source_records", record_key, record_key, ondelete="CASCADE"
    )
    op.drop_column("titles", "provider_id")
    op.drop_index(op.f("ix_titles_imdb_id"), "titles")
    op.add_column(
        "feed_imports", sa.Column("is_dry_run", sa.Boolean(), nullable=False, server_default="f")
    )
    op.execute("DELETE FROM index_chunks")


def downgrade() -> None:
    op.execute(
        "DELETE FROM feed_upload_chunks USING feed_imports WHERE id = import_id AND is_dry_run"
    )
    op.execute("DELETE FROM feed_imports WHERE is_dry_run")
    op.drop_column("feed_imports", "is_dry_run")
    op.create_index(op.f("ix_titles_imdb_id"), "titles", ["imdb_id"])
    op.add_column("titles", sa.Column("provider_id", sa.String()))
    op.execute(
        "UPDATE titles SET provider_id = (SELECT min(source_id) FROM source_records"
        " WHERE title_id = id HAVING NOT bool_or(source_id = '\\:operator'))"
    )
    op.drop_column("offers", "is_added_on_stated")
    op.alter_column("offers", "source_id", new_column_name="provider_id", nullable=True)
    op.execute("UPDATE offers SET provider_id = NULL WHERE provider_id = '\\:operator'")
    for name in ("source_offers", "source_records", "platform_sources"):
        op.drop_table(name)
