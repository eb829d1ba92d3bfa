"""The view decorator that drives both request validation and the OpenAPI document."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import wraps
from http import HTTPStatus
from typing import Any, get_type_hints

from flask import Response, request
from pydantic import BaseModel, ValidationError

from nightreel.api.errors import convert_validation_error
from nightreel.api.responses import build_json_response, encode_json

OPERATION_ATTRIBUTE = "api_operation"

View = Callable[..., BaseModel | bytes]


@dataclass(frozen=True)
class Operation:
    response_model: type[BaseModel]
    status: int
    query_model: type[BaseModel] | None
    body_model: type[BaseModel] | None
    openapi_fields: Mapping[str, Any]

    def parse_request(self) -> dict[str, BaseModel]:
        arguments: dict[str, BaseModel] = {}
        try:
            if self.query_model:
                parameters = {name: ",".join(values) for name, values in request.args.lists()}
                arguments["query"] = self.query_model.model_validate(parameters)
            if self.body_model:
                arguments["body"] = self.body_model.model_validate_json(request.get_data())
        except ValidationError as error:
            raise convert_validation_error(error) from None
        return arguments


def api_operation(
    response_model: type[BaseModel],
    *,
    status: int = HTTPStatus.OK,
    cache_control: str = "private, no-cache",
    openapi_fields: Mapping[str, Any] | None = None,
) -> Callable[[View], Callable[..., Response]]:
    """Validate a view's `query` and `body` parameters against their annotated models.

    The view returns a `response_model` instance, or its JSON as bytes. `openapi_fields` is merged
    into the view's OpenAPI operation object.
    """

    def decorate_view(view: View) -> Callable[..., Response]:
        annotations = get_type_hints(view)
        operation = Operation(
            response_model=response_model,
            status=status,
            query_model=annotations.get("query"),
            body_model=annotations.get("body"),
            openapi_fields=openapi_fields or {},
        )

        @wraps(view)
        def handle_request(**path_arguments: object) -> Response:
            result = view(**path_arguments, **operation.parse_request())
            body = result if isinstance(result, bytes) else encode_json(result)
            return build_json_response(body, status, cache_control)

        setattr(handle_request, OPERATION_ATTRIBUTE, operation)
        return handle_request

    return decorate_view
