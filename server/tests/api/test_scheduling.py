"""A long request lets the process's other requests run, as under gunicorn's gevent worker."""

import time

import gevent

from nightreel.history.schemas import MAX_QUERY_COUNT
from tests.builders import build_title

LONG_MATCH = {"region": "US", "queries": [{"name": "鬱" * 300}] * MAX_QUERY_COUNT}


def test_a_search_overtakes_a_long_request(app, services, load_titles, monkeypatch):
    load_titles(build_title("alien"))
    services.catalogue.get_index()
    monkeypatch.setattr(time, "sleep", gevent.sleep)

    long_request = gevent.spawn(app.test_client().post, "/api/v1/titles/matches", json=LONG_MATCH)
    search = gevent.spawn(app.test_client().get, "/api/v1/search?region=US&text=alien")

    assert list(gevent.iwait([long_request, search])) == [search, long_request]
    assert (search.value.status_code, long_request.value.status_code) == (200, 200)
