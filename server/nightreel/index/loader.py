"""The real `CatalogueSource`: keeps this process's index in step with the catalogue version."""

import logging
import operator
import threading
import time
from collections.abc import Callable
from dataclasses import dataclass, replace
from functools import partial
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import NoReturn

from sqlalchemy import Engine

from nightreel.api.errors import ApiError
from nightreel.catalogue.state import get_catalogue_state
from nightreel.index.catalogue_index import CatalogueIndex
from nightreel.index.files import OFFERS_FILE_NAME, open_index
from nightreel.index.mapped_files import read_mapped_file
from nightreel.index.memory import release_free_memory
from nightreel.index.offers import OfferIndex
from nightreel.index.storage import IndexStorage
from nightreel.index.throttle import Throttle
from nightreel.production.logs import describe_error

RETRY_DELAY_SECONDS = 2
# How long a request waits for another caller's load, while the process has no index.
FIRST_LOAD_TIMEOUT_SECONDS = 5
# At full speed, a load takes the core from a busy process for over a second.
BACKGROUND_CPU_SHARE = 0.1


@dataclass(frozen=True)
class LoadedIndex:
    catalogue: CatalogueIndex
    build_id: bytes | None


LoadRunner = Callable[[Callable[[], LoadedIndex]], LoadedIndex]
"""Calls its argument, in any thread, and returns the result."""

logger = logging.getLogger(__name__)


def load_index(
    engine: Engine, storage: IndexStorage, previous: LoadedIndex | None = None, cpu_share: float = 1
) -> LoadedIndex:
    """Keep the title parts of `previous` if only the offers have changed since."""
    with engine.begin() as connection:
        storage.ensure_index(connection)
    throttle = Throttle(cpu_share)
    # tantivy's file watcher can create a lock file while the directory is being deleted.
    with (
        engine.connect() as connection,
        TemporaryDirectory(ignore_cleanup_errors=True) as directory,
    ):
        # One snapshot for the version and all chunks, in case an import commits meanwhile.
        connection.execution_options(isolation_level="REPEATABLE READ")
        state, build_id = get_catalogue_state(connection), storage.get_build_id(connection)
        if previous and previous.build_id == build_id:
            storage.download_files(connection, Path(directory), throttle, only_offers=True)
            offers = read_mapped_file(Path(directory, OFFERS_FILE_NAME), OfferIndex, throttle)
            return LoadedIndex(replace(previous.catalogue, state=state, offers=offers), build_id)
        storage.download_files(connection, Path(directory), throttle, only_offers=False)
        return LoadedIndex(open_index(Path(directory), state, throttle), build_id)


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
        self._loaded: LoadedIndex | None = None
        self._lock = threading.Lock()

    def get_index(self) -> CatalogueIndex:
        if self._check_interval_seconds == 0:
            return self.refresh_index()
        if self._loaded:
            return self._loaded.catalogue
        if not self._lock.acquire(timeout=FIRST_LOAD_TIMEOUT_SECONDS):
            message = "The catalogue is not loaded yet. Try again shortly."
            raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "catalogue_unavailable", message)
        try:
            return self._load_stored_version()
        finally:
            self._lock.release()

    def refresh_index(self) -> CatalogueIndex:
        """Load the stored version if it is new. On an error, the previous one stays in use."""
        with self._lock:
            return self._load_stored_version()

    def _load_stored_version(self) -> CatalogueIndex:
        with self._engine.connect() as connection:
            state = get_catalogue_state(connection)
        if self._loaded is None or self._loaded.catalogue.state != state:
            is_awaited = self._loaded is None or self._check_interval_seconds == 0
            cpu_share = 1 if is_awaited else BACKGROUND_CPU_SHARE
            self._loaded = self._run_load(
                partial(load_index, self._engine, self._storage, self._loaded, cpu_share)
            )
            release_free_memory()
        return self._loaded.catalogue

    def poll_versions(self) -> NoReturn:
        while True:
            try:
                self.refresh_index()
                time.sleep(self._check_interval_seconds or RETRY_DELAY_SECONDS)
            # Any error that ended this loop would leave the process on an old version.
            except Exception as error:
                logger.error("The catalogue index was not refreshed (%s).", describe_error(error))
                time.sleep(RETRY_DELAY_SECONDS)
