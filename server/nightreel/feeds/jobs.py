"""Runs the stored imports. Calling a job again, or twice at once, is safe."""

import logging
import uuid

from flask import current_app
from sqlalchemy import Connection, func, select

from nightreel.catalogue.feed_reader import FeedError, FeedLimits, FeedProblem, read_lines
from nightreel.catalogue.importer import ImportOptions, import_feed
from nightreel.database import db
from nightreel.feeds.imports import finish_import, list_unfinished_import_ids, start_attempt
from nightreel.feeds.providers import Provider, get_provider
from nightreel.feeds.uploads import delete_stored_upload, open_stored_upload

MAX_ATTEMPT_COUNT = 5
# The first key of the two-key advisory locks that serialise each provider's imports.
PROVIDER_LOCK_CLASS = 1
INTERRUPTED_PROBLEM = FeedProblem(
    f"The import was interrupted {MAX_ATTEMPT_COUNT} times by a fault of the server. "
    "Send the feed again later."
)

logger = logging.getLogger(__name__)


def try_lock_provider(connection: Connection, provider_id: str) -> bool:
    """The lock ends with the transaction, and so with a worker that dies."""
    lock = func.pg_try_advisory_xact_lock(PROVIDER_LOCK_CLASS, func.hashtext(provider_id))
    return bool(connection.scalar(select(lock)))


def run_import(connection: Connection, provider: Provider, import_id: uuid.UUID) -> None:
    """The catalogue and the import's result are committed together by the caller."""
    # Committed separately, so that the status is visible and a crash still counts as an attempt.
    with db.engine.begin() as attempt_connection:
        attempt_count, allow_mass_removal = start_attempt(attempt_connection, import_id)
    logger.info("Import %s of provider %s: attempt %d.", import_id, provider.id, attempt_count)
    if attempt_count > MAX_ATTEMPT_COUNT:
        finish_import(connection, import_id, "failed", problems=[INTERRUPTED_PROBLEM])
        return
    options = ImportOptions(
        provider.id,
        provider.platform_ids,
        allow_mass_removal,
        guide_directory=current_app.config["GUIDE_DIRECTORY"],
    )
    try:
        with connection.begin_nested(), open_stored_upload(connection, import_id) as file:
            report = import_feed(connection, read_lines(file, FeedLimits()), options)
    except FeedError as error:
        finish_import(connection, import_id, "refused", problems=error.problems)
    else:
        finish_import(connection, import_id, "succeeded", report=report)


def has_unfinished_imports(provider_id: str) -> bool:
    with db.engine.connect() as connection:
        return bool(list_unfinished_import_ids(connection, provider_id))


def run_provider_imports(provider_id: str) -> None:
    """Run the provider's imports in upload order, so an older snapshot never replaces a newer."""
    while has_unfinished_imports(provider_id):
        with db.engine.begin() as connection:
            if not try_lock_provider(connection, provider_id):
                # The holder looks for further imports after it has released the lock.
                return
            if import_ids := list_unfinished_import_ids(connection, provider_id):
                run_import(connection, get_provider(connection, provider_id), import_ids[0])
                delete_stored_upload(connection, import_ids[0])
