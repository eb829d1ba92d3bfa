"""Runs the stored imports. Calling a job again, or twice at once, is safe."""

import logging
import uuid

from flask import current_app
from sqlalchemy import Connection, func, select

from nightreel.catalogue.feed_problems import FeedError, FeedProblem
from nightreel.catalogue.feed_reader import FeedLimits, read_lines
from nightreel.catalogue.importer import ImportOptions, apply_feed
from nightreel.catalogue.state import lock_catalogue
from nightreel.database import db
from nightreel.feeds.imports import finish_import, list_unfinished_imports, start_attempt
from nightreel.feeds.providers import get_provider
from nightreel.feeds.uploads import delete_stored_upload, open_stored_upload
from nightreel.index.storage import IndexStorage

MAX_ATTEMPT_COUNT = 5
MAX_BATCH_SIZE = 20
# Unique among this database's advisory locks, like `WRITE_LOCK_KEY`.
QUEUE_LOCK_KEY = 2
INTERRUPTED_PROBLEM = FeedProblem(
    f"The import was interrupted {MAX_ATTEMPT_COUNT} times by a fault of the server. "
    "Send the feed again later."
)

logger = logging.getLogger(__name__)


def try_lock_queue(connection: Connection) -> bool:
    """The lock ends with the transaction, and so with a worker that dies."""
    return bool(connection.scalar(select(func.pg_try_advisory_xact_lock(QUEUE_LOCK_KEY))))


def run_import(connection: Connection, import_id: uuid.UUID) -> None:
    """The catalogue and the import's result are committed together by the caller."""
    # Committed separately, so that the status is visible and a crash still counts as an attempt.
    with db.engine.begin() as attempt_connection:
        attempt = start_attempt(attempt_connection, import_id)
    logger.info("Import %s of %s: attempt %d.", import_id, attempt.provider_id, attempt.number)
    if attempt.number > MAX_ATTEMPT_COUNT:
        finish_import(connection, import_id, "failed", problems=[INTERRUPTED_PROBLEM])
        return
    provider = get_provider(connection, attempt.provider_id)
    options = ImportOptions(
        provider.id, provider.platform_ids, attempt.allow_mass_removal, attempt.is_dry_run
    )
    try:
        with open_stored_upload(connection, import_id) as file:
            report = apply_feed(connection, read_lines(file, FeedLimits()), options)
    except FeedError as error:
        finish_import(connection, import_id, "refused", problems=error.problems)
    else:
        finish_import(connection, import_id, "succeeded", report=report)


def select_batch(connection: Connection) -> list[uuid.UUID]:
    """An interrupted import runs alone, so that a feed that crashes a worker fails no other."""
    imports = list_unfinished_imports(connection)[:MAX_BATCH_SIZE]
    is_retry = any(attempt_count for _, attempt_count in imports)
    return [import_id for import_id, _ in (imports[:1] if is_retry else imports)]


def has_unfinished_imports() -> bool:
    with db.engine.connect() as connection:
        return bool(list_unfinished_imports(connection))


def run_queued_imports() -> None:
    """Apply the waiting feeds in upload order, and build the index once for all of them."""
    while has_unfinished_imports():
        with db.engine.begin() as connection:
            if not try_lock_queue(connection):
                # The holder looks for further imports after it has released the lock.
                return
            lock_catalogue(connection)
            for import_id in select_batch(connection):
                run_import(connection, import_id)
                delete_stored_upload(connection, import_id)
            IndexStorage(current_app.config["GUIDE_DIRECTORY"]).ensure_index(connection)
