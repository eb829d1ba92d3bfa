"""The real `CatalogueSource`: a copy of the title index that follows the catalogue version."""

import threading
import time
from collections.abc import Sequence
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy.exc import SQLAlchemyError

from nightreel.catalogue.index_storage import download_index, ensure_stored_index
from nightreel.catalogue.schemas import BrowseQuery, FilterOptions, Health, SearchQuery, Title
from nightreel.catalogue.state import CatalogueState, get_catalogue_state
from nightreel.catalogue.title_index import TitleIndex
from nightreel.database import db


@dataclass(frozen=True)
class LoadedIndex:
    state: CatalogueState
    index: TitleIndex


def read_state() -> CatalogueState:
    with db.engine.connect() as connection:
        return get_catalogue_state(connection)


def load_index() -> LoadedIndex:
    with db.engine.begin() as connection:
        ensure_stored_index(connection)
    with db.engine.connect() as connection, TemporaryDirectory() as directory:
        # One snapshot for the version and all chunks, in case an import commits meanwhile.
        connection.execution_options(isolation_level="REPEATABLE READ")
        download_index(connection, Path(directory))
        return LoadedIndex(get_catalogue_state(connection), TitleIndex(Path(directory)))


class IndexedCatalogue:
    """Requires an application context."""

    def __init__(self, check_interval_seconds: float) -> None:
        self._check_interval_seconds = check_interval_seconds
        self._next_check_time = 0.0
        self._loaded: LoadedIndex | None = None
        self._lock = threading.Lock()

    def search_titles(self, query: SearchQuery) -> bytes:
        return self._get_loaded_index().index.search_titles(query)

    def browse_titles(self, query: BrowseQuery) -> bytes:
        return self._get_loaded_index().index.browse_titles(query)

    def get_titles(self, title_ids: Sequence[str], region: str) -> list[Title]:
        return self._get_loaded_index().index.get_titles(title_ids, region)

    def find_titles_by_key(self, name_key: str, region: str, typo_limit: int) -> list[Title]:
        return self._get_loaded_index().index.find_titles_by_key(name_key, region, typo_limit)

    def get_filter_options(self) -> FilterOptions:
        return self._get_loaded_index().index.filter_options

    def get_version(self) -> int:
        return self._get_loaded_index().state.version

    def get_health(self) -> Health:
        # Raises while the database is down, even between two version checks.
        read_state()
        loaded = self._get_loaded_index()
        return Health(
            catalogue_version=loaded.state.version,
            title_count=loaded.index.title_count,
            is_sample=loaded.state.is_sample,
        )

    def _get_loaded_index(self) -> LoadedIndex:
        if self._loaded is None:
            return self._load_once()
        loaded = self._loaded
        if time.monotonic() < self._next_check_time:
            return loaded
        # Moved first, so that concurrent requests do not all check.
        self._next_check_time = time.monotonic() + self._check_interval_seconds
        try:
            state = read_state()
        except SQLAlchemyError:
            self._next_check_time = 0.0
            raise
        if state != loaded.state and self._loaded is loaded:
            # Requests wait for the short download. Under gevent it would otherwise receive one
            # socket buffer per round of requests, and take minutes on a saturated worker.
            self._loaded = None
        return self._loaded or self._load_once()

    def _load_once(self) -> LoadedIndex:
        with self._lock:
            if self._loaded is None:
                self._loaded = load_index()
            return self._loaded
