"""Tells a worker that a provider has uploaded a feed."""

import logging
from typing import Protocol

IMPORT_TASK_NAME = "nightreel.import_feeds"
BROKER_TIMEOUT_SECONDS = 2
BROKER_OPTIONS = {
    "max_retries": 0,
    "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
    "socket_timeout": BROKER_TIMEOUT_SECONDS,
}

logger = logging.getLogger(__name__)


class ImportQueue(Protocol):
    def enqueue_imports(self) -> None:
        """Request a run of the stored imports."""


class CeleryImportQueue:
    """A lost message only delays an import, since Celery beat looks for stored ones."""

    def __init__(self, redis_url: str | None) -> None:
        self._redis_url = redis_url

    def enqueue_imports(self) -> None:
        if self._redis_url is None:
            logger.error("REDIS_URL is not set. The import waits for Celery beat.")
            return
        # Imported here, since most web processes never receive an upload.
        from celery import Celery
        from kombu.exceptions import OperationalError

        celery = Celery(broker=self._redis_url, set_as_current=False)
        celery.conf.broker_transport_options = BROKER_OPTIONS
        try:
            with celery, celery.connection_for_write() as connection:
                celery.send_task(IMPORT_TASK_NAME, connection=connection, retry=False)
        except OperationalError:
            logger.error("Redis is unavailable. The import waits for Celery beat.")
