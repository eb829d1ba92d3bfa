"""Runs migrations against the application's database."""

from alembic import context

from nightreel.database import Base, db, explain_database_errors, extend_timeout

with explain_database_errors(), db.engine.connect() as connection:
    extend_timeout(connection)
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
