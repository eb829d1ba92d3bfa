"""Requests generated from the OpenAPI document, valid and invalid, against the sample."""

import json

import pytest
import schemathesis
from hypothesis import given, settings
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from dev.sample import build_sample_feed
from nightreel.api.openapi import OPENAPI_PATH
from nightreel.bootstrap import build_services
from nightreel.database import create_unpooled_engine
from tests.builders import TODAY
from tests.support import create_migrated_database, import_titles, open_app

CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
SCHEMA = schemathesis.openapi.from_dict(json.loads(OPENAPI_PATH.read_text(encoding="utf-8")))
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]
SAMPLE = list(build_sample_feed(TODAY))

TITLE_IDS = st.sampled_from([title["id"] for title in SAMPLE])
# Random ids and regions match nothing, so half of the requests take these values instead.
KNOWN_VALUES = {
    "region": st.sampled_from(["US", "GB"]),
    "platformIds": st.just(["netflix", "prime-video"]),
    "date": st.just(TODAY.isoformat()),
    "titleId": TITLE_IDS,
    "ids": st.lists(TITLE_IDS, min_size=1, max_size=3),
    "likedTitleIds": st.lists(TITLE_IDS, max_size=3),
}


@pytest.fixture(scope="module")
def sample_app():
    with create_migrated_database() as app_settings:
        import_titles(create_unpooled_engine(app_settings.database_url), SAMPLE)
        with open_app(app_settings, build_services(app_settings)) as app:
            yield app


def substitute_known_values(data, fields):
    if not isinstance(fields, dict):
        return
    for name, value in fields.items():
        if name in KNOWN_VALUES:
            fields[name] = data.draw(KNOWN_VALUES[name])
        else:
            substitute_known_values(data, value)


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
@settings(max_examples=30)
@given(data=st.data())
def test_answers_within_its_schema_and_never_with_a_server_error(sample_app, operation, data):
    case = data.draw(st.one_of(map(operation.as_strategy, schemathesis.GenerationMode)))
    if data.draw(st.booleans()):
        for fields in (case.path_parameters, case.query, case.body):
            substitute_known_values(data, fields)

    # The WSGI transport asks for compression but does not decode it.
    case.call_and_validate(app=sample_app, checks=CHECKS, headers={"Accept-Encoding": "identity"})
