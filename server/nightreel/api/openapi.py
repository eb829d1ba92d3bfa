"""Generates the OpenAPI document from the views decorated with `api_operation`."""

import inspect
import json
import re
from collections.abc import Iterator, Mapping
from http import HTTPStatus
from pathlib import Path
from typing import Any

import click
from apispec import APISpec
from flask import Flask, current_app
from flask.cli import with_appcontext
from pydantic import BaseModel
from pydantic.alias_generators import to_camel
from pydantic.json_schema import JsonSchemaMode, JsonSchemaValue, models_json_schema
from werkzeug.routing import Rule

from nightreel.api.errors import ErrorResponse
from nightreel.api.operations import OPERATION_ATTRIBUTE, Operation

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
REFERENCE_TEMPLATE = "#/components/schemas/{model}"
PATH_ARGUMENT_PATTERN = re.compile(r"<(?:\w+:)?(\w+)>")

ModelKey = tuple[type[BaseModel], JsonSchemaMode]
SchemasByModel = Mapping[Any, JsonSchemaValue]
ERROR_MODEL_KEY: ModelKey = (ErrorResponse, "serialization")


def iterate_operations(app: Flask) -> Iterator[tuple[Rule, Operation]]:
    for rule in sorted(app.url_map.iter_rules(), key=str):
        operation = getattr(app.view_functions[rule.endpoint], OPERATION_ATTRIBUTE, None)
        if operation:
            yield rule, operation


def list_model_keys(app: Flask) -> list[ModelKey]:
    keys = [ERROR_MODEL_KEY]
    for _, operation in iterate_operations(app):
        keys.append((operation.response_model, "serialization"))
        if operation.body_model:
            keys.append((operation.body_model, "validation"))
    return keys


def describe_query_parameters(query_model: type[BaseModel]) -> Iterator[dict[str, Any]]:
    model_schema = query_model.model_json_schema(ref_template=REFERENCE_TEMPLATE)
    for name, schema in model_schema["properties"].items():
        yield {
            "name": name,
            "in": "query",
            "required": name in model_schema.get("required", []),
            "explode": False,
            # A query string has no null: an optional parameter is described by its first branch.
            "schema": schema.get("anyOf", [schema])[0],
        }


def describe_json(schema: JsonSchemaValue) -> dict[str, Any]:
    return {"content": {"application/json": {"schema": schema}}}


def describe_operation(
    app: Flask, rule: Rule, operation: Operation, schemas: SchemasByModel
) -> dict[str, Any]:
    view = app.view_functions[rule.endpoint]
    parameters: list[dict[str, Any]] = [
        {"name": to_camel(name), "in": "path", "schema": {"type": "string"}}
        for name in sorted(rule.arguments)
    ]
    if operation.query_model:
        parameters.extend(describe_query_parameters(operation.query_model))
    description = {
        "operationId": to_camel(view.__name__),
        "description": inspect.getdoc(view) or "",
        "parameters": parameters,
        "responses": {
            str(int(operation.status)): {
                "description": HTTPStatus(operation.status).phrase,
                **describe_json(schemas[operation.response_model, "serialization"]),
            },
            "default": {"description": "Error", **describe_json(schemas[ERROR_MODEL_KEY])},
        },
    }
    if operation.body_model:
        body_schema = schemas[operation.body_model, "validation"]
        description["requestBody"] = {"required": True, **describe_json(body_schema)}
    return {**description, **operation.openapi_fields}


def render_openapi_document(app: Flask) -> str:
    specification = APISpec(title="Nightreel API", version="1", openapi_version="3.1.0")
    specification.components.security_scheme("providerToken", {"type": "http", "scheme": "bearer"})
    schemas, definitions = models_json_schema(list_model_keys(app), ref_template=REFERENCE_TEMPLATE)
    for name, schema in definitions["$defs"].items():
        specification.components.schema(name, schema)
    for rule, operation in iterate_operations(app):
        (method,) = set(rule.methods or ()) - {"HEAD", "OPTIONS"}
        specification.path(
            PATH_ARGUMENT_PATTERN.sub(lambda match: f"{{{to_camel(match[1])}}}", rule.rule),
            operations={method.lower(): describe_operation(app, rule, operation, schemas)},
        )
    return json.dumps(specification.to_dict(), indent=2) + "\n"


@click.command("openapi")
@click.option("--check", is_flag=True, help="Fail if openapi.json is out of date; write nothing.")
@with_appcontext
def write_openapi_document(check: bool) -> None:
    """Write openapi.json from the routes."""
    document = render_openapi_document(current_app)
    if not check:
        OPENAPI_PATH.write_text(document, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != document:
        raise click.ClickException("openapi.json is out of date. Run `npm run generate:api`.")
