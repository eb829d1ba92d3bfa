"""Calls the recommendation routes. Keyword arguments are fields of the viewer's context."""

from tests.builders import build_context


def post_request(client, path, *, body=None, excluded=(), **context):
    request = {"context": build_context(**context), "excludedTitleIds": excluded, **(body or {})}
    return client.post(f"/api/v1{path}", json=request)


def fetch_json(client, path, **arguments):
    response = post_request(client, path, **arguments)
    assert response.status_code == 200, response.json
    return response.json


def list_ids(titles):
    return [title["id"] for title in titles]


def list_suggested_ids(suggestions):
    return [suggestion["title"]["id"] for suggestion in suggestions]
