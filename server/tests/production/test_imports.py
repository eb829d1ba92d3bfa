"""Uploads through gunicorn, Redis, a Celery worker and an SMTP server."""

import gzip
import socket
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from http.client import HTTPConnection
from threading import Event

import pytest
from sqlalchemy import select, text

from dev.processes import HOST
from nightreel.catalogue.models import CatalogueStateRow
from tests.builders import build_title, encode_feed
from tests.production.clients import (
    ProviderClient,
    browse_title_ids,
    build_request,
    listen_for_versions,
    wait_until_served,
)
from tests.production.deployment import MAX_UPLOAD_BYTES
from tests.support import import_titles
from tests.waiting import WAIT_TIMEOUT_SECONDS, wait_until

FEED = encode_feed(build_title("refused", availability=[]))


def count_locks(deployment, condition):
    statement = text(
        "SELECT count(*) FROM pg_locks JOIN pg_stat_activity USING (pid) "
        f"WHERE datname = current_database() AND {condition}"
    )
    with deployment.engine.connect() as connection:
        return connection.scalar(statement)


def wait_for_blocked_imports(deployment, import_count):
    wait_until(lambda: count_locks(deployment, "NOT granted") == import_count, "imports block")


@contextmanager
def block_imports(deployment):
    """Stop an import at its last write, the version, with its titles and offers uncommitted."""
    with deployment.engine.begin() as connection:
        connection.execute(select(CatalogueStateRow).with_for_update())
        yield


@contextmanager
def record_browse_results(deployment, platform_id):
    """Yield the distinct results that a concurrent reader gets. Raise if it gets an error."""
    results = set()
    is_stopped = Event()

    def browse_until_stopped():
        while not is_stopped.wait(0.02):
            results.add(frozenset(browse_title_ids(deployment, platform_id)))

    with ThreadPoolExecutor(1) as executor:
        reader = executor.submit(browse_until_stopped)
        try:
            yield results
        finally:
            is_stopped.set()
        reader.result()


def test_an_upload_is_imported_mailed_announced_and_shown_on_home(deployment):
    provider = ProviderClient(deployment, "hulu")
    provider.wait_for_import(provider.upload_titles("heat"))

    with listen_for_versions(deployment) as versions:
        import_id = provider.upload_titles("heat", "jaws")
        version = provider.wait_for_import(import_id)
        wait_until(lambda: version in versions, "the version is announced")

    home = deployment.client.post("/recommendations/home", json=build_request("hulu")).json()
    new_row = next(row for row in home["rows"] if row["heading"] == "New on your platforms")
    assert [title["id"] for title in new_row["items"]] == ["jaws"]
    report = wait_until(lambda: deployment.inbox.find_report(import_id), "the report arrives")
    assert report["To"] == "hulu@provider.example"
    assert "Offers: 2 (1 new, 0 ended)" in report.get_payload()


def test_an_import_whose_worker_is_killed_changes_nothing_and_completes_later(deployment, beat):
    provider = ProviderClient(deployment, "peacock")
    old_ids, new_ids = frozenset({"old", "kept"}), frozenset({"kept", "new"})
    wait_until_served(deployment, provider.wait_for_import(provider.upload_titles(*old_ids)))

    with record_browse_results(deployment, "peacock") as results:
        with block_imports(deployment):
            import_id = provider.upload_titles(*new_ids)
            wait_for_blocked_imports(deployment, 1)
            deployment.worker.kill()
        deployment.worker.start()
        wait_until(lambda: not count_locks(deployment, "locktype = 'advisory'"), "it rolls back")
        deployment.worker.wait_until_ready()
        assert results == {old_ids}
        assert provider.get_import(import_id)["status"] == "running"

        beat.start()
        beat.wait_until_ready()
        provider.wait_for_import(import_id)
        wait_until(lambda: new_ids in results, "the reader gets the new catalogue")

    assert results == {old_ids, new_ids}


def test_simultaneous_imports_of_two_providers_both_apply(deployment):
    first, second = ProviderClient(deployment, "mubi"), ProviderClient(deployment, "now")

    with block_imports(deployment):
        first_id = first.upload_titles("shared", "first")
        wait_for_blocked_imports(deployment, 1)
        second_id = second.upload_titles("shared", "second")

    versions = {first.wait_for_import(first_id), second.wait_for_import(second_id)}
    wait_until_served(deployment, max(versions))
    assert len(versions) == 2
    assert browse_title_ids(deployment, "mubi") == {"shared", "first"}
    assert browse_title_ids(deployment, "now") == {"shared", "second"}


def test_simultaneous_imports_of_one_provider_apply_in_upload_order(deployment):
    provider = ProviderClient(deployment, "stan")

    with block_imports(deployment):
        earlier_id = provider.upload_titles("both", "earlier")
        wait_for_blocked_imports(deployment, 1)
        later_id = provider.upload_titles("both", "later")

    assert provider.wait_for_import(earlier_id) < provider.wait_for_import(later_id)


def test_an_operators_import_is_announced(deployment):
    with listen_for_versions(deployment) as versions:
        report = import_titles(deployment.engine, [build_title("alien")])
        wait_until(lambda: report.catalogue_version in versions, "the version is announced")

    assert versions[-1] == report.catalogue_version


@pytest.fixture(scope="module")
def provider_headers(deployment):
    return ProviderClient(deployment, "crave").headers


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (gzip.compress(FEED)[:-12], "invalid_feed"),
        (b"\n" * (MAX_UPLOAD_BYTES + 1), "body_too_large"),
        ([FEED, b"\n" * MAX_UPLOAD_BYTES], "body_too_large"),
    ],
    ids=["truncated gzip", "too large", "too large in chunked encoding"],
)
def test_refuses_an_unreadable_upload(deployment, provider_headers, content, expected_code):
    response = deployment.client.post("/feeds", content=content, headers=provider_headers)

    assert response.json()["error"]["code"] == expected_code


@pytest.mark.parametrize(
    ("headers", "body"),
    [
        ({"Content-Length": 2 * len(FEED)}, FEED),
        ({"Transfer-Encoding": "chunked"}, b"%x\r\n%s\r\n" % (len(FEED), FEED)),
    ],
    ids=["Content-Length", "chunked"],
)
def test_refuses_an_upload_that_breaks_off_between_lines(
    deployment, provider_headers, headers, body
):
    connection = HTTPConnection(HOST, deployment.web_port, timeout=WAIT_TIMEOUT_SECONDS)
    connection.request("POST", "/api/v1/feeds", body, provider_headers | headers)

    connection.sock.shutdown(socket.SHUT_WR)

    assert connection.getresponse().status == 400


@pytest.mark.parametrize(("has_token", "expected_status"), [(False, 401), (True, 413)])
def test_refuses_an_upload_before_its_body_is_sent(
    deployment, provider_headers, has_token, expected_status
):
    headers = {"Content-Length": MAX_UPLOAD_BYTES + 1, **(provider_headers if has_token else {})}
    connection = HTTPConnection(HOST, deployment.web_port, timeout=WAIT_TIMEOUT_SECONDS)

    connection.request("POST", "/api/v1/feeds", headers=headers)

    assert connection.getresponse().status == expected_status
