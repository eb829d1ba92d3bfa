"""The error response and the handlers that produce it."""

from http import HTTPStatus

from flask import Flask, Response, current_app, request
from pydantic import ValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from nightreel.api.schemas import ApiModel

MAX_REPORTED_FIELD_COUNT = 10


class FieldError(ApiModel):
    field: str
    message: str


class ErrorDetail(ApiModel):
    code: str
    message: str
    fields: list[FieldError] | None = None


class ErrorResponse(ApiModel):
    error: ErrorDetail


class ApiError(Exception):
    """Raised by a view to end the request with an `ErrorResponse`."""

    def __init__(
        self, status: int, code: str, message: str, fields: list[FieldError] | None = None
    ) -> None:
        super().__init__(message)
        self.status = status
        self.detail = ErrorDetail(code=code, message=message, fields=fields)


def format_field_path(detail: ErrorDetails) -> str:
    return ".".join(map(str, detail["loc"]))


def list_field_errors(error: ValidationError) -> list[FieldError]:
    return [
        FieldError(field=format_field_path(detail), message=detail["msg"])
        for detail in error.errors(include_input=False)[:MAX_REPORTED_FIELD_COUNT]
    ]


def convert_validation_error(error: ValidationError) -> ApiError:
    fields = list_field_errors(error)
    if not fields[0].field:
        return ApiError(HTTPStatus.BAD_REQUEST, "invalid_body", fields[0].message)
    message = f"{fields[0].field}: {fields[0].message}"
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_request", message, fields)


def handle_api_error(error: ApiError) -> Response:
    body = ErrorResponse(error=error.detail).model_dump_json()
    return Response(body, error.status, content_type="application/json")


def handle_http_error(error: HTTPException) -> Response:
    status = HTTPStatus(error.code or HTTPStatus.INTERNAL_SERVER_ERROR)
    code = error.name.lower().replace(" ", "_")
    response = handle_api_error(ApiError(status, code, error.description or status.phrase))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    message = f"The request body exceeds the limit of {request.max_content_length} bytes."
    return handle_api_error(
        ApiError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "body_too_large", message)
    )


def handle_database_outage(error: Exception) -> Response:
    current_app.logger.error("The database is unavailable (%s).", type(error).__name__)
    message = "The database is unavailable. Try again shortly."
    return handle_api_error(
        ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "database_unavailable", message)
    )


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    # Flask logs an unhandled exception and passes it here as InternalServerError.
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(RequestEntityTooLarge, handle_oversized_body)
    app.register_error_handler(OperationalError, handle_database_outage)
    app.register_error_handler(PoolTimeoutError, handle_database_outage)
