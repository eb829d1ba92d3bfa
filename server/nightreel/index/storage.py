"""Keeps the index in PostgreSQL.

The importer builds the index once and commits it with the rows that it describes, so every web
process gets a consistent copy without rebuilding it or sharing a disk.
"""

import hashlib
import uuid
from importlib.metadata import version
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import Connection, delete, exists, insert, select

from nightreel.catalogue.models import IndexChunkRow
from nightreel.catalogue.state import lock_catalogue
from nightreel.guide.reader import list_note_files, read_notes
from nightreel.index.files import OFFERS_FILE_NAME, write_offer_file, write_title_files
from nightreel.index.records import read_title_records
from nightreel.index.throttle import Throttle

CHUNK_BYTES = 1024 * 1024
# Identifies one build of the title files, which several versions of the offers may share.
BUILD_ID_FILE_NAME = "build.id"
PACKAGE_DIRECTORY = Path(__file__).parents[1]
FORMAT_LIBRARIES = ("numpy", "scipy", "tantivy")
FORMAT_SOURCE_PATTERNS = (
    "index/*.py",
    "guide/*.*",
    "assistant/*index.py",
    "assistant/term*.py",
    "assistant/data/term_weights.tsv",
    "catalogue/names.py",
    "catalogue/platforms.*",
    "catalogue/*schemas.py",
)


def compute_index_format(guide_directory: Path) -> str:
    """Hash whatever determines the index's content, so that a release never reads a stale one."""
    digest = hashlib.sha256(" ".join(map(version, FORMAT_LIBRARIES)).encode())
    for pattern in FORMAT_SOURCE_PATTERNS:
        for path in sorted(PACKAGE_DIRECTORY.glob(pattern)):
            digest.update(path.read_bytes())
    for path in list_note_files(guide_directory):
        digest.update(path.read_bytes())
    return digest.hexdigest()


def invalidate_index(connection: Connection) -> None:
    """The caller holds the catalogue lock, and runs `ensure_index` before it commits."""
    connection.execute(delete(IndexChunkRow))


def invalidate_offer_index(connection: Connection) -> None:
    """Like `invalidate_index`, for an import that changed no title."""
    connection.execute(delete(IndexChunkRow).filter_by(file_name=OFFERS_FILE_NAME))


class IndexStorage:
    """Reads and writes the index of this release's code and of the guide in `guide_directory`."""

    def __init__(self, guide_directory: Path) -> None:
        self._guide_directory = guide_directory
        self._format = compute_index_format(guide_directory)
        self._has_own_format = IndexChunkRow.index_format == self._format

    def ensure_index(self, connection: Connection) -> None:
        """Build the parts that an import invalidated, or that only another release has stored."""
        if self._has_file(connection, OFFERS_FILE_NAME):
            return
        lock_catalogue(connection)
        with TemporaryDirectory() as directory_name:
            directory = Path(directory_name)
            if not self._has_file(connection, BUILD_ID_FILE_NAME):
                notes = read_notes(self._guide_directory)
                write_title_files(directory, read_title_records(connection), notes)
                (directory / BUILD_ID_FILE_NAME).write_bytes(uuid.uuid4().bytes)
            if not self._has_file(connection, OFFERS_FILE_NAME):
                write_offer_file(directory, connection)
            for path in directory.iterdir():
                self._upload_file(connection, path)

    def get_build_id(self, connection: Connection) -> bytes | None:
        statement = select(IndexChunkRow.content).filter_by(file_name=BUILD_ID_FILE_NAME)
        return connection.scalar(statement.where(self._has_own_format))

    def download_files(
        self, connection: Connection, directory: Path, throttle: Throttle, *, only_offers: bool
    ) -> None:
        statement = (
            select(IndexChunkRow.file_name, IndexChunkRow.content)
            .where(self._has_own_format)
            .order_by(IndexChunkRow.file_name, IndexChunkRow.file_offset)
        )
        if only_offers:
            statement = statement.filter_by(file_name=OFFERS_FILE_NAME)
        for chunk in connection.execute(statement.execution_options(yield_per=1, is_binary=True)):
            with (directory / chunk.file_name).open("ab") as file:
                file.write(chunk.content)
            throttle.pause_thread()

    def _has_file(self, connection: Connection, file_name: str) -> bool:
        has_file = exists().where(self._has_own_format, IndexChunkRow.file_name == file_name)
        return bool(connection.scalar(select(has_file)))

    def _upload_file(self, connection: Connection, path: Path) -> None:
        statement = insert(IndexChunkRow).values(index_format=self._format, file_name=path.name)
        with path.open("rb") as file:
            for offset in range(0, path.stat().st_size, CHUNK_BYTES):
                chunk = {"file_offset": offset, "content": file.read(CHUNK_BYTES)}
                connection.execute(statement, chunk)
