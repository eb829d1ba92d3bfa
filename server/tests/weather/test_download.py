import gzip
import threading
import time
from itertools import repeat

import pytest
from werkzeug import Response
from werkzeug.serving import make_server

from nightreel.weather.download import read_metar_text
from nightreel.weather.errors import WeatherLoadError


@pytest.fixture
def write_file(tmp_path):
    def write_file(content):
        path = tmp_path / "metars"
        path.write_bytes(content)
        return str(path)

    return write_file


@pytest.fixture
def serve_response():
    """Answer one request on loopback with the given response, and return the URL."""
    servers = []

    def serve_response(response):
        servers.append(make_server("127.0.0.1", 0, response))
        threading.Thread(target=servers[-1].handle_request, daemon=True).start()
        return f"http://127.0.0.1:{servers[-1].port}/metars.csv.gz"

    yield serve_response
    for server in servers:
        server.server_close()


def stream_slowly():
    while True:
        time.sleep(0.01)
        yield b"x"


@pytest.mark.parametrize("content", [b"text", gzip.compress(b"text", mtime=0), b"\xef\xbb\xbftext"])
def test_reads_a_plain_gzipped_or_marked_file(write_file, content):
    assert read_metar_text(write_file(content)) == "text"


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"x" * 101, "limit of 100 bytes"),
        (gzip.compress(b"x" * 10_000, mtime=0), "limit of 100 bytes"),
        (gzip.compress(b"text", mtime=0)[:-6], "truncated or corrupt"),
        ("text".encode("utf-16"), "not UTF-8"),
    ],
    ids=["large", "large when decompressed", "truncated", "utf-16"],
)
def test_rejects_an_unreadable_file(write_file, content, expected_message):
    with pytest.raises(WeatherLoadError, match=expected_message):
        read_metar_text(write_file(content), max_bytes=100)


def test_names_a_missing_file(tmp_path):
    with pytest.raises(WeatherLoadError, match=r"Cannot read .*absent"):
        read_metar_text(str(tmp_path / "absent"))


def test_downloads_a_gzipped_file(serve_response):
    assert read_metar_text(serve_response(Response(gzip.compress(b"text")))) == "text"


def test_reports_an_error_status(serve_response):
    with pytest.raises(WeatherLoadError, match="HTTP 503"):
        read_metar_text(serve_response(Response(status=503)))


def test_stops_an_endless_download_at_the_size_limit(serve_response):
    url = serve_response(Response(repeat(b"x" * 1024)))

    with pytest.raises(WeatherLoadError, match="limit of 4096 bytes"):
        read_metar_text(url, max_bytes=4096)


def test_stops_a_slow_download_at_the_timeout(serve_response):
    url = serve_response(Response(stream_slowly()))

    with pytest.raises(WeatherLoadError, match=r"took over 0\.1 seconds"):
        read_metar_text(url, timeout_seconds=0.1)
