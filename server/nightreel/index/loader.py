"""The real `CatalogueSource`: keeps this process's index in step with the catalogue version."""

import ctypes
import logging
import operator
import platform
import threading
import time
from collections.abc import Callable
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NoReturn

from sqlalchemy import Engine

from nightreel.catalogue.state import get_catalogue_state
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.files import open_index
from nightreel.index.storage import IndexStorage

RETRY_DELAY_SECONDS = 2

LoadRunner = Callable[[Callable[[], CatalogueIndex]], CatalogueIndex]
"""Calls its argument, in any thread, and returns the result."""

logger = logging.getLogger(__name__)


def load_index(engine: Engine, storage: IndexStorage) -> CatalogueIndex:
    with engine.begin() as connection:
        storage.ensure_index(connection)
    # tantivy's file watcher can create a lock file while the directory is being deleted.
    with (
        engine.connect() as connection,
        TemporaryDirectory(ignore_cleanup_errors=True) as directory,
    ):
        # One snapshot for the version and all chunks, in case an import commits meanwhile.
        connection.execution_options(isolation_level="REPEATABLE READ")
        storage.download_index(connection, Path(directory))
        return open_index(Path(directory), get_catalogue_state(connection))


def release_free_memory() -> None:
    """Return a replaced index's memory to the system. glibc would keep much of it."""
    if platform.libc_ver()[0] == "glibc":
        ctypes.CDLL(None).malloc_trim(0)


class IndexLoader:
    def __init__(
        self,
        engine: Engine,
        storage: IndexStorage,
        check_interval_seconds: float,
        run_load: LoadRunner = operator.call,
    ) -> None:
        self._engine = engine
        self._storage = storage
        self._run_load = run_load
        self._check_interval_seconds = check_interval_seconds
        self._index: CatalogueIndex | None = None
        self._lock = threading.Lock()

    def get_index(self) -> CatalogueIndex:
        if self._index is None or self._check_interval_seconds == 0:
            return self.refresh_index()
        return self._index

    def refresh_index(self) -> CatalogueIndex:
        """Load the stored version if it is new. On an error, the previous one stays in use."""
        with self._lock:
            with self._engine.connect() as connection:
                state = get_catalogue_state(connection)
            if self._index is None or self._index.state != state:
                self._index = self._run_load(partial(load_index, self._engine, self._storage))
                release_free_memory()
            return self._index

    def poll_versions(self) -> NoReturn:
        while True:
            try:
                self.refresh_index()
                time.sleep(self._check_interval_seconds or RETRY_DELAY_SECONDS)
            # Any error that ended this loop would leave the process on an old version.
            except Exception as error:
                logger.error("The catalogue index was not refreshed (%s).", type(error).__name__)
                time.sleep(RETRY_DELAY_SECONDS)
