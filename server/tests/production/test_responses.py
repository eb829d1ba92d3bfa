import gzip

import pytest

from tests.builders import build_title

PLATFORMS_URL = "/api/v1/platforms"


def test_compresses_a_large_response(client):
    response = client.get(PLATFORMS_URL, headers={"Accept-Encoding": "gzip"})

    assert gzip.decompress(response.data) == client.get(PLATFORMS_URL).data


@pytest.mark.parametrize("accept_encoding", ["", "identity", "br", "gzip;q=0", "*, gzip;q=0"])
def test_does_not_compress_for_a_client_without_gzip(client, accept_encoding):
    response = client.get(PLATFORMS_URL, headers={"Accept-Encoding": accept_encoding})

    assert "Content-Encoding" not in response.headers
    assert response.json["items"]


def test_tells_caches_that_the_encoding_varies(client):
    assert client.get(PLATFORMS_URL).headers["Vary"] == "Accept-Encoding"


@pytest.mark.parametrize("encoding", ["identity", "gzip", "gzip, deflate, br"])
def test_answers_304_to_a_current_etag(client, encoding):
    headers = {"Accept-Encoding": encoding}
    etag = client.get(PLATFORMS_URL, headers=headers).headers["ETag"]

    response = client.get(PLATFORMS_URL, headers={**headers, "If-None-Match": etag})

    assert (response.status_code, response.data) == (304, b"")


def test_sends_the_new_body_after_an_import(client, load_titles):
    load_titles(build_title("alien"))
    etag = client.get("/api/v1/titles?region=US").headers["ETag"]
    load_titles(build_title("heat"))

    response = client.get("/api/v1/titles?region=US", headers={"If-None-Match": etag})

    assert response.json["items"][0]["id"] == "heat"
