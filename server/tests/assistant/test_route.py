from dataclasses import replace

import pytest

from dev.fakes.assistant import FakeAssistantService
from tests.assistant.chat import REPLIES_PATH, build_body
from tests.builders import build_title

MESSAGE = {"role": "user", "text": "hi"}


@pytest.fixture
def services(services):
    return replace(
        services, assistant=FakeAssistantService(services.catalogue, ["alien", "unknown"])
    )


def test_the_route_returns_the_reply_of_the_injected_service(client, load_titles):
    load_titles(build_title("alien"))

    reply = client.post(REPLIES_PATH, json=build_body("hi")).json

    assert [card["titleId"] for card in reply["cards"]] == ["alien", "unknown"]
    assert [title["id"] for title in reply["titles"]] == ["alien"]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"messages": [MESSAGE | {"text": "a" * 5001}]}, "at most 5000"),
        ({"originalRequest": "a" * 5001}, "at most 5000"),
        ({"messages": [MESSAGE] * 41}, "at most 40"),
        ({"messages": [MESSAGE | {"cardTitleIds": ["alien"] * 9}]}, "at most 8"),
        ({"messages": []}, "at least 1"),
        ({"messages": [MESSAGE | {"role": "assistant"}]}, "must have the role 'user'"),
    ],
)
def test_an_invalid_conversation_is_refused_with_its_limit(client, fields, expected):
    response = client.post(REPLIES_PATH, json=build_body("hi", **fields))

    assert response.status_code == 422
    assert expected in response.json["error"]["message"]
