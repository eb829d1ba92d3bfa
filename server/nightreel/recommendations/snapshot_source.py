"""Keeps a process's snapshot in step with the catalogue version."""

import ctypes
import logging
import platform
import threading
from collections.abc import Callable, Sequence
from functools import partial
from typing import Protocol

from sqlalchemy import create_engine

from nightreel.database import ENGINE_OPTIONS, create_unpooled_engine
from nightreel.recommendations.snapshot import CatalogueSnapshot, ExtensionBuilder
from nightreel.recommendations.snapshot_loader import load_snapshot, read_catalogue_version
from nightreel.recommendations.snapshot_process import (
    load_snapshot_in_child_process,
)
from nightreel.settings import Settings

# After a failure, the next attempt waits this many poll intervals.
RETRY_INTERVAL_FACTOR = 40

logger = logging.getLogger(__name__)


class SnapshotSource(Protocol):
    def get_snapshot(self) -> CatalogueSnapshot:
        """Return the current snapshot. A request takes it once, since indices differ by version."""


def release_free_memory() -> None:
    """Return a replaced snapshot's memory to the system. glibc would keep much of it."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).malloc_trim(0)


class PollingSnapshotSource:
    """Serves the previous snapshot while the next one is built.

    Only the first call to `get_snapshot` blocks, so a web process makes it at start-up.
    """

    def __init__(
        self,
        read_version: Callable[[], int],
        load_snapshot: Callable[[], CatalogueSnapshot],
        poll_interval_seconds: float,
    ) -> None:
        self._read_version = read_version
        self._load_snapshot = load_snapshot
        self._poll_interval_seconds = poll_interval_seconds
        self._snapshot: CatalogueSnapshot | None = None
        self._start_lock = threading.Lock()
        self._is_stopped = threading.Event()

    def get_snapshot(self) -> CatalogueSnapshot:
        return self._snapshot or self._start_polling()

    def stop_polling(self) -> None:
        self._is_stopped.set()

    def _start_polling(self) -> CatalogueSnapshot:
        with self._start_lock:
            if self._snapshot is None:
                # Raises a database outage as such, rather than as a failed child process.
                self._read_version()
                self._snapshot = self._load_snapshot()
                threading.Thread(target=self._poll_version, name="snapshot", daemon=True).start()
            return self._snapshot

    def _poll_version(self) -> None:
        delay_seconds = self._poll_interval_seconds
        while not self._is_stopped.wait(delay_seconds):
            try:
                if self._read_version() != self.get_snapshot().version:
                    self._snapshot = self._load_snapshot()
                    # Requests that still hold the previous snapshot finish meanwhile.
                    self._is_stopped.wait(self._poll_interval_seconds)
                    release_free_memory()
                delay_seconds = self._poll_interval_seconds
            # Any error that ended this loop would leave the process on an old catalogue for good.
            except Exception as error:
                logger.error("The catalogue snapshot was not refreshed (%s).", type(error).__name__)
                delay_seconds = self._poll_interval_seconds * RETRY_INTERVAL_FACTOR


class BlockingSnapshotSource:
    """Never serves a previous catalogue: the call that finds a new version waits for its build."""

    def __init__(
        self, read_version: Callable[[], int], load_snapshot: Callable[[], CatalogueSnapshot]
    ) -> None:
        self._read_version = read_version
        self._load_snapshot = load_snapshot
        self._snapshot: CatalogueSnapshot | None = None

    def get_snapshot(self) -> CatalogueSnapshot:
        if self._snapshot is None or self._snapshot.version != self._read_version():
            self._snapshot = self._load_snapshot()
        return self._snapshot


def create_snapshot_source(
    settings: Settings, extension_builders: Sequence[ExtensionBuilder[object]] = ()
) -> SnapshotSource:
    if settings.catalogue_check_interval_seconds == 0:
        engine = create_unpooled_engine(settings.database_url)
        return BlockingSnapshotSource(
            partial(read_catalogue_version, engine),
            partial(load_snapshot, engine, extension_builders),
        )
    engine = create_engine(settings.database_url, pool_size=1, **ENGINE_OPTIONS)
    return PollingSnapshotSource(
        partial(read_catalogue_version, engine),
        partial(load_snapshot_in_child_process, settings.database_url, extension_builders),
        settings.catalogue_check_interval_seconds,
    )
