"""Refuses requests that gunicorn would answer in HTML, with a 500, or not at all."""

from http import HTTPStatus

from flask import Flask, Response, after_this_request, request
from gunicorn.http.errors import ParseException

from nightreel.api.errors import ApiError, handle_api_error

# The longest legal query is a batch of 200 ids, with every character percent-encoded.
MAX_QUERY_BYTES = 80_000
BODY_IDLE_TIMEOUT_SECONDS = 15


def apply_request_limits() -> None:
    environ = request.environ
    if len(environ.get("QUERY_STRING", "")) > MAX_QUERY_BYTES:
        message = f"The query string exceeds the limit of {MAX_QUERY_BYTES} bytes."
        raise ApiError(HTTPStatus.REQUEST_URI_TOO_LONG, "query_too_long", message)
    if environ["REQUEST_METHOD"] == "POST" and (client_socket := environ.get("gunicorn.socket")):
        # Werkzeug answers 400 when a read of the body times out.
        client_socket.settimeout(BODY_IDLE_TIMEOUT_SECONDS)

        # The same socket then waits for the connection's next request.
        @after_this_request
        def clear_timeout(response: Response) -> Response:
            client_socket.settimeout(None)
            return response


def handle_malformed_body(_error: ParseException) -> Response:
    message = "The body is not valid chunked encoding."
    return handle_api_error(ApiError(HTTPStatus.BAD_REQUEST, "invalid_body", message))


def register_request_limits(app: Flask) -> None:
    app.before_request(apply_request_limits)
    app.register_error_handler(ParseException, handle_malformed_body)
