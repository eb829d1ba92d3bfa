"""Receives an uploaded file and keeps it in PostgreSQL, which every worker can reach."""

import shutil
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from functools import partial
from http import HTTPStatus
from pathlib import Path
from tempfile import TemporaryDirectory, TemporaryFile
from typing import IO

from flask import Request
from sqlalchemy import Connection, delete, insert, select
from werkzeug.exceptions import ClientDisconnected

from nightreel.api.errors import ApiError
from nightreel.api.scheduling import yield_to_other_requests
from nightreel.catalogue.feed_problems import FeedError
from nightreel.catalogue.feed_reader import FeedLimits, read_lines
from nightreel.feeds.models import UploadChunkRow

FILE_FIELD = "feed"
CHUNK_BYTES = 1024 * 1024
YIELD_INTERVAL_CHARACTERS = 64 * 1024


def save_request_file(request: Request, path: Path) -> None:
    if request.mimetype == "multipart/form-data":
        files = request.files.getlist(FILE_FIELD)
        if len(files) != 1:
            message = f"A multipart upload needs exactly one file, in the field '{FILE_FIELD}'."
            raise ApiError(HTTPStatus.BAD_REQUEST, "invalid_body", message)
        files[0].save(path)
        return
    with path.open("wb") as file:
        shutil.copyfileobj(request.stream, file)
        # Under gunicorn a dropped connection reads as the end of the body. Importing the part
        # that arrived would end the offers in the rest.
        if file.tell() < (request.content_length or 0):
            raise ClientDisconnected("The body is shorter than its Content-Length.")


def check_readable(path: Path, limits: FeedLimits) -> None:
    """Refuse a corrupt, oversized or non-UTF-8 file. The import job validates the lines."""
    character_count = 0
    try:
        with path.open("rb") as file:
            for line in read_lines(file, limits):
                character_count += len(line)
                if character_count >= YIELD_INTERVAL_CHARACTERS:
                    character_count = 0
                    yield_to_other_requests()
    except FeedError as error:
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_feed", str(error)) from None


@contextmanager
def receive_upload(request: Request, limits: FeedLimits) -> Iterator[IO[bytes]]:
    """Yield the request's file: its whole body, or the `feed` field of a multipart form."""
    request.max_content_length = limits.max_file_bytes
    with TemporaryDirectory() as directory:
        path = Path(directory, "upload")
        save_request_file(request, path)
        check_readable(path, limits)
        with path.open("rb") as file:
            yield file


def store_upload(connection: Connection, import_id: uuid.UUID, file: IO[bytes]) -> None:
    for chunk_index, content in enumerate(iter(partial(file.read, CHUNK_BYTES), b"")):
        connection.execute(
            insert(UploadChunkRow),
            {"import_id": import_id, "chunk_index": chunk_index, "content": content},
        )


@contextmanager
def open_stored_upload(connection: Connection, import_id: uuid.UUID) -> Iterator[IO[bytes]]:
    statement = (
        select(UploadChunkRow.content)
        .where(UploadChunkRow.import_id == import_id)
        .order_by(UploadChunkRow.chunk_index)
    )
    with TemporaryFile() as file:
        file.writelines(connection.scalars(statement.execution_options(yield_per=1)))
        yield file


def delete_stored_upload(connection: Connection, import_id: uuid.UUID) -> None:
    connection.execute(delete(UploadChunkRow).where(UploadChunkRow.import_id == import_id))
