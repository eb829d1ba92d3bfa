"""Logs without bodies, query strings, title ids or client addresses."""

import logging
import os
import sys
import time
import traceback

from flask import Flask, Response, request

LOG_FORMAT = "%(asctime)s [%(process)d] %(levelname)s %(name)s: %(message)s"
START_TIME_KEY = "nightreel.start_time"
# Flask and gunicorn continue these messages with a path, a request line or a client address.
REQUEST_MESSAGE_PREFIXES = ("Exception", "Invalid request", "Error handling request")


def describe_error(error: BaseException) -> str:
    """Name the type and the operating system's cause. The message could quote a request."""
    name = f"{type(error).__module__}.{type(error).__qualname__}"
    if isinstance(error, OSError) and isinstance(error.errno, int):
        return f"{name}: {os.strerror(error.errno)}"
    return name


def format_exception_stack(error: BaseException) -> str:
    description = "".join(traceback.format_tb(error.__traceback__)) + describe_error(error)
    cause = error.__cause__ or error.__context__
    return f"{format_exception_stack(cause)}\n{description}" if cause else description


def redact_record(record: logging.LogRecord) -> bool:
    message = record.getMessage()
    message = next(filter(message.startswith, REQUEST_MESSAGE_PREFIXES), message)
    if record.exc_info and record.exc_info[1]:
        message = f"{message}\n{format_exception_stack(record.exc_info[1])}"
    record.msg, record.args, record.exc_info, record.exc_text = message, None, None, None
    return True


def configure_error_log() -> None:
    """Send warnings and errors to stderr."""
    handler = logging.StreamHandler()
    handler.addFilter(redact_record)
    logging.basicConfig(level=logging.WARNING, format=LOG_FORMAT, handlers=[handler])
    # These have handlers of their own.
    for logger_name in ("gunicorn.error", "engineio.server", "socketio.server"):
        logging.getLogger(logger_name).addFilter(redact_record)


def record_start_time() -> None:
    request.environ[START_TIME_KEY] = time.perf_counter()


def write_request_line(response: Response) -> Response:
    """Write to stdout directly, which costs less than a `logging` record."""
    duration_ms = (time.perf_counter() - request.environ[START_TIME_KEY]) * 1000
    route = f"{request.method} {request.url_rule.rule}" if request.url_rule else "(no route)"
    sys.stdout.write(f"{route} {response.status_code} {duration_ms:.1f} ms\n")
    sys.stdout.flush()
    return response


def register_request_log(app: Flask) -> None:
    """Log each request's route pattern, status and duration. Register it before other hooks."""
    app.before_request(record_start_time)
    app.after_request(write_request_line)
