"""ETags and compression."""

import hashlib
from http import HTTPStatus

from flask import Flask, Response, request
from flask_compress import Compress

# The lowest levels cost a fraction of the defaults' time, for slightly larger bodies.
COMPRESSION_CONFIG = {
    "COMPRESS_ALGORITHM": ["zstd", "br", "gzip"],
    "COMPRESS_ZSTD_LEVEL": 1,
    "COMPRESS_BR_LEVEL": 1,
    "COMPRESS_LEVEL": 1,
    "COMPRESS_MIN_SIZE": 1024,
    "COMPRESS_MIMETYPES": ["application/json"],
    # The ETags are weak, so they hold for every encoding and are evaluated before compression.
    "COMPRESS_EVALUATE_CONDITIONAL_REQUEST": False,
}


def apply_etag(response: Response) -> Response:
    """Let a client revalidate a GET response, unless its route has a caching policy of its own."""
    if (
        request.method != "GET"
        or response.status_code != HTTPStatus.OK
        or "Cache-Control" in response.headers
    ):
        return response
    # `Response.make_conditional` also handles dates and ranges, at several times this cost.
    etag = hashlib.sha1(response.get_data(), usedforsecurity=False).hexdigest()
    response.headers.add("ETag", f'W/"{etag}"')
    response.headers.add("Cache-Control", "private, no-cache")
    if "HTTP_IF_NONE_MATCH" in request.environ and request.if_none_match.contains_weak(etag):
        response.status_code = HTTPStatus.NOT_MODIFIED
    return response


def register_response_encoding(app: Flask) -> None:
    app.config.update(COMPRESSION_CONFIG)
    Compress(app)
    # Flask runs these hooks in reverse order of registration.
    app.after_request(apply_etag)
