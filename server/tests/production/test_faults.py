"""A hung database, a full disk, a late database and malformed requests, in a running deployment."""

import json
import resource
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from http.client import HTTPConnection

import httpx
import pytest

from dev.processes import HOST, SERVER_DIRECTORY, find_free_port
from nightreel.assistant.schemas import MAX_MESSAGE_COUNT
from nightreel.catalogue.schemas import MAX_BATCH_SIZE
from nightreel.history.schemas import MAX_QUERY_COUNT
from nightreel.production.request_limits import MAX_QUERY_BYTES
from tests.builders import build_title
from tests.production.clients import (
    ProviderClient,
    build_request,
    get_viewer_statuses,
    wait_until_served,
)
from tests.production.deployment import GUNICORN_COMMAND
from tests.production.processes import ManagedProcess
from tests.support import import_titles
from tests.waiting import WAIT_TIMEOUT_SECONDS, wait_until


@contextmanager
def limit_file_size(process, byte_count):
    """Make a write past `byte_count` fail, as one to a full disk does."""
    children = process.list_children()
    for child in children:
        child.rlimit(resource.RLIMIT_FSIZE, (byte_count, resource.RLIM_INFINITY))
    try:
        yield
    finally:
        for child in children:
            child.rlimit(resource.RLIMIT_FSIZE, (resource.RLIM_INFINITY, resource.RLIM_INFINITY))


@contextmanager
def run_second_gunicorn(environment, directory):
    """Yield a gunicorn whose working directory is `directory`, and its API's URL."""
    address = f"{HOST}:{find_free_port()}"
    command = [*GUNICORN_COMMAND, f"--bind={address}", f"-c{SERVER_DIRECTORY}/gunicorn.conf.py"]
    environment = environment | {"PYTHONPATH": str(SERVER_DIRECTORY)}
    process = ManagedProcess(command, environment, directory / "web.log", "Listening", directory)
    process.start()
    try:
        process.wait_until_ready()
        yield process, f"http://{address}/api/v1"
    finally:
        process.kill()


def get_status(url):
    return httpx.get(url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False).status_code


def test_serves_the_index_and_answers_503_while_postgresql_hangs(deployment):
    urls = [f"{deployment.url}/api/v1/{path}" for path in ("health", "weather/observations")] * 20

    with deployment.database_proxy.pause_forwarding(), ThreadPoolExecutor(len(urls)) as executor:
        statuses = executor.map(get_status, urls)
        assert get_viewer_statuses(deployment) == [200, 200, 200]
        assert set(statuses) == {503}

    wait_until(lambda: get_status(urls[0]) == 200, "the health check recovers")


def test_serves_the_old_catalogue_and_logs_the_cause_while_the_disk_is_full(deployment):
    titles = [
        build_title(f"long-{index}", overview="word " * 2_000, availability=[])
        for index in range(200)
    ]

    with limit_file_size(deployment.web, 1_000_000):
        report = import_titles(deployment.engine, [build_title("alien"), *titles])
        wait_until(lambda: "File too large" in deployment.web.read_log(), "the cause is logged")
        assert get_viewer_statuses(deployment) == [200, 200, 200]
        assert deployment.client.get("/titles/long-0?region=US").status_code == 404

    wait_until_served(deployment, report.catalogue_version)


def test_is_healthy_only_once_a_late_postgresql_has_supplied_the_index(deployment, tmp_path):
    deployment.database_proxy.set_online(False)
    try:
        with run_second_gunicorn(deployment.environment, tmp_path) as (_, url):
            search_url = f"{url}/search?region=US&text=alien"
            assert (get_status(f"{url}/health"), get_status(search_url)) == (503, 503)

            deployment.database_proxy.set_online(True)

            wait_until(lambda: get_status(f"{url}/health") == 200, "it is healthy")
            assert {get_status(search_url) for _ in range(10)} == {200}
    finally:
        deployment.database_proxy.set_online(True)


def test_reads_the_worker_count_from_the_env_file(deployment, tmp_path):
    (tmp_path / ".env").write_text("WEB_CONCURRENCY=3\n")
    environment = dict(deployment.environment)
    del environment["WEB_CONCURRENCY"]

    with run_second_gunicorn(environment, tmp_path) as (process, _):
        assert wait_until(lambda: len(process.list_children()) == 3, "three workers run")


def test_answers_the_largest_batch_of_the_longest_ids(deployment):
    title_ids = ["alien", *(f"{index:a<120}" for index in range(MAX_BATCH_SIZE - 1))]

    response = deployment.client.get(f"/titles/batch?region=US&ids={','.join(title_ids)}")

    assert [title["id"] for title in response.json()["items"]] == ["alien"]


def send_raw_request(deployment, *arguments):
    connection = HTTPConnection(HOST, deployment.web_port, timeout=WAIT_TIMEOUT_SECONDS)
    connection.request(*arguments)
    response = connection.getresponse()
    return response.status, json.load(response)["error"]["code"]


def test_refuses_a_longer_query_in_json(deployment):
    path = f"/api/v1/search?text={'a' * MAX_QUERY_BYTES}"

    assert send_raw_request(deployment, "GET", path) == (414, "query_too_long")


@pytest.fixture(scope="module")
def provider_headers(deployment):
    return ProviderClient(deployment, "paramount-plus").headers


@pytest.mark.parametrize("path", ["/api/v1/titles/matches", "/api/v1/feeds"])
def test_refuses_a_malformed_chunked_body(deployment, provider_headers, path):
    headers = provider_headers | {"Transfer-Encoding": "chunked"}

    assert send_raw_request(deployment, "POST", path, b"zz\r\n", headers) == (400, "invalid_body")


def test_refuses_an_upload_that_stalls(deployment, provider_headers):
    headers = provider_headers | {"Content-Length": 1_000}

    assert send_raw_request(deployment, "POST", "/api/v1/feeds", b"{", headers)[0] == 400


@pytest.mark.parametrize(
    "text", ["1 " * 140, "\ufdfa" * 300, "鬱" * 300], ids=["digits", "expanding", "CJK"]
)
def test_answers_the_largest_chat_and_match_requests(deployment, text):
    messages = [{"role": "user", "text": text}] * MAX_MESSAGE_COUNT
    chat = build_request("netflix") | {"originalRequest": text, "messages": messages}
    names = {"region": "US", "queries": [{"name": text}] * MAX_QUERY_COUNT}

    assert deployment.client.post("/assistant/replies", json=chat).status_code == 200
    assert deployment.client.post("/titles/matches", json=names).status_code == 200
