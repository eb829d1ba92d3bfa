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
from nightreel.index.files import write_offer_file, write_title_files
from nightreel.index.records import read_title_records

CHUNK_BYTES = 1024 * 1024
PACKAGE_DIRECTORY = Path(__file__).parents[1]
FORMAT_LIBRARIES = ("numpy", "scipy", "tantivy")
FORMAT_SOURCE_PATTERNS = (
    "index/*.py",
    "assistant/**/*index*.py",
    "catalogue/names.py",
    "catalogue/platforms.*",
    "catalogue/*schemas.py",
)


def compute_index_format() -> str:
    """Hash whatever determines the index's content, so that a release never reads a stale one."""
    digest = hashlib.sha256(" ".join(map(version, FORMAT_LIBRARIES)).encode())
    for pattern in FORMAT_SOURCE_PATTERNS:
        for path in sorted(PACKAGE_DIRECTORY.glob(pattern)):
            digest.update(path.read_bytes())
    return digest.hexdigest()


INDEX_FORMAT = compute_index_format()

is_current_format = IndexChunkRow.index_format == INDEX_FORMAT


def upload_file(connection: Connection, path: Path) -> None:
    with path.open("rb") as file:
        for file_offset in range(0, path.stat().st_size, CHUNK_BYTES):
            connection.execute(
                insert(IndexChunkRow),
                {
                    "index_format": INDEX_FORMAT,
                    "file_name": path.name,
                    "file_offset": file_offset,
                    "content": file.read(CHUNK_BYTES),
                },
            )


def store_index(connection: Connection) -> None:
    with TemporaryDirectory() as directory:
        write_title_files(Path(directory), read_title_records(connection))
        write_offer_file(Path(directory), connection)
        for path in Path(directory).iterdir():
            upload_file(connection, path)


def replace_stored_index(connection: Connection) -> None:
    """Index the catalogue tables. The caller holds the catalogue lock."""
    connection.execute(delete(IndexChunkRow))
    store_index(connection)


def has_stored_index(connection: Connection) -> bool:
    return connection.execute(select(exists().where(is_current_format))).scalar_one()


def ensure_stored_index(connection: Connection) -> None:
    """Build the index if there was no import yet, or the last one ran another release."""
    if has_stored_index(connection):
        return
    lock_catalogue(connection)
    if not has_stored_index(connection):
        store_index(connection)


def download_index(connection: Connection, directory: Path) -> None:
    statement = (
        select(IndexChunkRow.file_name, IndexChunkRow.content)
        .where(is_current_format)
        .order_by(IndexChunkRow.file_name, IndexChunkRow.file_offset)
    )
    for chunk in connection.execute(statement.execution_options(yield_per=1)):
        with (directory / chunk.file_name).open("ab") as file:
            file.write(chunk.content)
