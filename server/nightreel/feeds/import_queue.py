"""Tells a worker that a provider has uploaded a feed."""

import logging
from typing import Protocol

from celery import Celery
from kombu.exceptions import OperationalError

IMPORT_TASK_NAME = "nightreel.import_feeds"
BROKER_TIMEOUT_SECONDS = 2

logger = logging.getLogger(__name__)


class ImportQueue(Protocol):
    def enqueue_imports(self) -> None:
        """Request a run of the stored imports."""


class CeleryImportQueue:
    """A lost message only delays an import, since Celery beat looks for stored ones."""

    def __init__(self, redis_url: str | None) -> None:
        self._redis_url = redis_url
        self._celery = Celery(broker=redis_url, set_as_current=False)
        self._celery.conf.broker_transport_options = {
            "max_retries": 0,
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
        }

    def enqueue_imports(self) -> None:
        if self._redis_url is None:
            logger.error("REDIS_URL is not set. The import waits for Celery beat.")
            return
        try:
            with self._celery.connection_for_write() as connection:
                self._celery.send_task(IMPORT_TASK_NAME, connection=connection, retry=False)
        except OperationalError:
            logger.error("Redis is unavailable. The import waits for Celery beat.")
