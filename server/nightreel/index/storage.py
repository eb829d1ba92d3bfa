"""Keeps the index in PostgreSQL.

The importer builds the index once and commits it with the rows that it describes, so every web
process gets a consistent copy without rebuilding it or sharing a disk.
"""

import hashlib
from importlib.metadata import version
from pathlib import Path
from tempfile import TemporaryDirectory

from sqlalchemy import Connection, delete, exists, insert, select

from nightreel.catalogue.models import IndexChunkRow
from nightreel.catalogue.state import lock_catalogue
from nightreel.guide.reader import list_note_files, read_notes
from nightreel.index.files import write_offer_file, write_title_files
from nightreel.index.records import read_title_records

CHUNK_BYTES = 1024 * 1024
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


class IndexStorage:
    """Reads and writes the index of this release's code and of the guide in `guide_directory`."""

    def __init__(self, guide_directory: Path) -> None:
        self._guide_directory = guide_directory
        self._format = compute_index_format(guide_directory)
        self._has_own_format = IndexChunkRow.index_format == self._format

    def replace_index(self, connection: Connection) -> None:
        """Index the catalogue tables. The caller holds the catalogue lock."""
        connection.execute(delete(IndexChunkRow))
        self._store_index(connection)

    def ensure_index(self, connection: Connection) -> None:
        """Build the index if there was no import yet, or the last one ran another release."""
        has_index = select(exists().where(self._has_own_format))
        if not connection.scalar(has_index):
            lock_catalogue(connection)
            if not connection.scalar(has_index):
                self._store_index(connection)

    def download_index(self, connection: Connection, directory: Path) -> None:
        statement = (
            select(IndexChunkRow.file_name, IndexChunkRow.content)
            .where(self._has_own_format)
            .order_by(IndexChunkRow.file_name, IndexChunkRow.file_offset)
        )
        for chunk in connection.execute(statement.execution_options(yield_per=1)):
            with (directory / chunk.file_name).open("ab") as file:
                file.write(chunk.content)

    def _store_index(self, connection: Connection) -> None:
        with TemporaryDirectory() as directory_name:
            directory = Path(directory_name)
            notes = read_notes(self._guide_directory)
            write_title_files(directory, read_title_records(connection), notes)
            write_offer_file(directory, connection)
            for path in directory.iterdir():
                self._upload_file(connection, path)

    def _upload_file(self, connection: Connection, path: Path) -> None:
        statement = insert(IndexChunkRow).values(index_format=self._format, file_name=path.name)
        with path.open("rb") as file:
            for offset in range(0, path.stat().st_size, CHUNK_BYTES):
                chunk = {"file_offset": offset, "content": file.read(CHUNK_BYTES)}
                connection.execute(statement, chunk)
