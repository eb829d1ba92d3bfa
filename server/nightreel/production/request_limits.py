"""Refuses requests that gunicorn would answer in HTML, with a 500, or not at all."""

from http import HTTPStatus

from flask import Flask, Response, request
from gunicorn.http.errors import ParseException

from nightreel.api.errors import ApiError, handle_api_error

# The longest legal query is a batch of 200 ids, with every character percent-encoded.
MAX_QUERY_BYTES = 80_000
BODY_IDLE_TIMEOUT_SECONDS = 15


def check_query_length() -> None:
    if len(request.query_string) > MAX_QUERY_BYTES:
        message = f"The query string exceeds the limit of {MAX_QUERY_BYTES} bytes."
        raise ApiError(HTTPStatus.REQUEST_URI_TOO_LONG, "query_too_long", message)


def set_body_timeout(timeout_seconds: float | None) -> None:
    """Werkzeug answers 400 when a read of the body times out."""
    if request.method == "POST" and (client_socket := request.environ.get("gunicorn.socket")):
        client_socket.settimeout(timeout_seconds)


def handle_malformed_body(_error: ParseException) -> Response:
    message = "The body is not valid chunked encoding."
    return handle_api_error(ApiError(HTTPStatus.BAD_REQUEST, "invalid_body", message))


def register_request_limits(app: Flask) -> None:
    app.before_request(check_query_length)
    app.before_request(lambda: set_body_timeout(BODY_IDLE_TIMEOUT_SECONDS))
    # The same socket then waits for the connection's next request.
    app.teardown_request(lambda _error: set_body_timeout(None))
    app.register_error_handler(ParseException, handle_malformed_body)
