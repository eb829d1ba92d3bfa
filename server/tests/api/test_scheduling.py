"""A long request lets the process's other requests run, as under gunicorn's gevent worker."""

import time

import gevent
import pytest

from nightreel.assistant.schemas import MAX_MESSAGE_COUNT
from nightreel.history.schemas import MAX_QUERY_COUNT
from tests.builders import build_context, build_title

LONG_CHAT = {
    "context": build_context(),
    "excludedTitleIds": [],
    "originalRequest": "1 " * 140,
    "messages": [{"role": "user", "text": "1 " * 140}] * MAX_MESSAGE_COUNT,
}
LONG_MATCH = {"region": "US", "queries": [{"name": "鬱" * 300}] * MAX_QUERY_COUNT}


@pytest.mark.parametrize(
    ("path", "body"),
    [("/assistant/replies", LONG_CHAT), ("/titles/matches", LONG_MATCH)],
    ids=["chat", "matches"],
)
def test_a_search_overtakes_a_long_request(app, services, load_titles, monkeypatch, path, body):
    load_titles(build_title("alien"))
    services.catalogue.get_index()
    monkeypatch.setattr(time, "sleep", gevent.sleep)

    long_request = gevent.spawn(app.test_client().post, f"/api/v1{path}", json=body)
    search = gevent.spawn(app.test_client().get, "/api/v1/search?region=US&text=alien")

    assert list(gevent.iwait([long_request, search])) == [search, long_request]
    assert (search.value.status_code, long_request.value.status_code) == (200, 200)
