"""Builds a JSON response, with an ETag and compression."""

import hashlib
from functools import lru_cache
from http import HTTPStatus

import orjson
from flask import Response, request
from isal import igzip
from pydantic import BaseModel
from pydantic_core import to_jsonable_python
from werkzeug.http import parse_accept_header, parse_etags

MIN_COMPRESSED_BYTES = 1024
# ISA-L's level 1 gives smaller bodies than zlib's, in a quarter of the time.
COMPRESSION_LEVEL = 1


def encode_json(model: BaseModel) -> bytes:
    """Like `model.model_dump_json()`, but a field may serialise to an `orjson.Fragment`."""
    return orjson.dumps(model.model_dump(), default=to_jsonable_python, option=orjson.OPT_UTC_Z)


@lru_cache
def accepts_gzip(accept_encoding: str) -> bool:
    return parse_accept_header(accept_encoding).quality("gzip") > 0


def build_json_response(body: bytes, status: int, cache_control: str) -> Response:
    """`cache_control` applies to GET requests."""
    environ = request.environ
    headers = [("Vary", "Accept-Encoding")]
    if environ["REQUEST_METHOD"] in ("GET", "HEAD"):
        # The ETag is weak, so it holds for every encoding.
        etag = hashlib.sha1(body, usedforsecurity=False).hexdigest()
        headers += [("ETag", f'W/"{etag}"'), ("Cache-Control", cache_control)]
        # `Response.make_conditional` also handles dates and ranges, at several times this cost.
        cached_etags = environ.get("HTTP_IF_NONE_MATCH")
        if cached_etags and parse_etags(cached_etags).contains_weak(etag):
            return Response(status=HTTPStatus.NOT_MODIFIED, headers=headers)
    if len(body) >= MIN_COMPRESSED_BYTES and accepts_gzip(environ.get("HTTP_ACCEPT_ENCODING", "")):
        body = igzip.compress(body, COMPRESSION_LEVEL)
        headers.append(("Content-Encoding", "gzip"))
    return Response(body, status, headers, content_type="application/json")
