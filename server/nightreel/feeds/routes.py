"""The routes of feed providers."""

import uuid
from http import HTTPStatus

from flask import Blueprint, current_app, request

from nightreel.api.errors import ApiError
from nightreel.api.operations import api_operation
from nightreel.database import db
from nightreel.feeds.authentication import require_provider
from nightreel.feeds.imports import count_unfinished_imports, find_import, insert_import
from nightreel.feeds.schemas import FeedImport, UploadQuery
from nightreel.feeds.uploads import FILE_FIELD, receive_upload, store_upload
from nightreel.services import get_services

MAX_UNFINISHED_IMPORT_COUNT = 10

FILE_SCHEMA = {"type": "string", "format": "binary"}
FORM_SCHEMA = {"type": "object", "properties": {FILE_FIELD: FILE_SCHEMA}, "required": [FILE_FIELD]}
UPLOAD_BODY = {
    "required": True,
    "content": {
        "application/octet-stream": {"schema": FILE_SCHEMA},
        "multipart/form-data": {"schema": FORM_SCHEMA},
    },
}
SECURITY_FIELDS: dict[str, object] = {"security": [{"providerToken": []}]}

blueprint = Blueprint("feeds", __name__)


def _check_backlog(provider_id: str) -> None:
    with db.engine.connect() as connection:
        import_count = count_unfinished_imports(connection, provider_id)
    if import_count >= MAX_UNFINISHED_IMPORT_COUNT:
        message = f"{import_count} earlier uploads are waiting. Send this one when they finish."
        raise ApiError(HTTPStatus.TOO_MANY_REQUESTS, "too_many_imports", message)


def _get_import(provider_id: str, import_id: uuid.UUID) -> FeedImport:
    with db.engine.connect() as connection:
        feed_import = find_import(connection, provider_id, import_id)
    if feed_import is None:
        message = "This provider has no import with this id."
        raise ApiError(HTTPStatus.NOT_FOUND, "import_not_found", message)
    return feed_import


@blueprint.post("/feeds")
@api_operation(
    FeedImport,
    status=HTTPStatus.ACCEPTED,
    openapi_fields={**SECURITY_FIELDS, "requestBody": UPLOAD_BODY},
)
def upload_feed(query: UploadQuery) -> FeedImport:
    """Queue the import of a JSON Lines snapshot, gzipped or plain, of the provider's platforms."""
    provider = require_provider()
    _check_backlog(provider.id)
    limits = current_app.config["FEED_UPLOAD_LIMITS"]
    with receive_upload(request, limits) as file, db.engine.begin() as connection:
        import_id = insert_import(connection, provider.id, query)
        store_upload(connection, import_id, file)
    get_services().import_queue.enqueue_imports()
    return _get_import(provider.id, import_id)


@blueprint.get("/feeds/<uuid:import_id>")
@api_operation(FeedImport, openapi_fields=SECURITY_FIELDS)
def get_feed_import(import_id: uuid.UUID) -> FeedImport:
    """Get the status of one of the provider's imports."""
    return _get_import(require_provider().id, import_id)
