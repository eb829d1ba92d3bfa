import pytest

from nightreel.settings import load_settings
from tests.builders import build_context

HOME_PATH = "/api/v1/recommendations/home"


def get_error(response):
    return response.status_code, response.json["error"]["code"]


def test_names_each_invalid_parameter(client):
    response = client.get("/api/v1/titles?page=0")

    assert get_error(response) == (422, "invalid_request")
    assert [field["field"] for field in response.json["error"]["fields"]] == ["region", "page"]


def test_names_the_limit_of_a_list(client):
    ids = ",".join(f"t{index}" for index in range(201))

    response = client.get(f"/api/v1/titles/batch?region=US&ids={ids}")

    assert "at most 200 items" in response.json["error"]["message"]


def test_does_not_echo_an_invalid_value(client):
    context = build_context(firstName="Sentinel" * 20)

    response = client.post(HOME_PATH, json={"context": context, "excludedTitleIds": []})

    assert get_error(response) == (422, "invalid_request")
    assert "Sentinel" not in response.text


@pytest.mark.parametrize(
    "body", [b"", b"{", b"[]", b"\xff", b"[" * 100_000], ids=lambda body: repr(body[:3])
)
def test_refuses_a_body_that_is_not_a_json_object(client, body):
    response = client.post(HOME_PATH, data=body, content_type="application/json")

    assert get_error(response) == (400, "invalid_body")


def test_names_the_limit_of_a_body(client):
    response = client.post(HOME_PATH, data=b" " * 2_000_000, content_type="application/json")

    assert get_error(response) == (413, "body_too_large")
    assert "1048576 bytes" in response.json["error"]["message"]


def test_answers_an_unknown_path_in_the_error_shape(client):
    assert get_error(client.get("/api/v1/missing")) == (404, "not_found")


def test_lists_the_allowed_methods(client):
    response = client.delete("/api/v1/titles")

    assert get_error(response) == (405, "method_not_allowed")
    assert "GET" in response.allow


@pytest.mark.parametrize("path", ["/health", "/titles?region=US", "/search?region=US&text=a"])
def test_answers_503_while_the_database_is_down(app_without_database, path):
    response = app_without_database.test_client().get(f"/api/v1{path}")

    assert get_error(response) == (503, "database_unavailable")


def test_refuses_a_database_url_of_another_engine(monkeypatch):
    monkeypatch.setenv("DATABASE_URL", "sqlite:///nightreel.db")

    with pytest.raises(SystemExit, match=r"DATABASE_URL.*must start with postgresql://"):
        load_settings()
