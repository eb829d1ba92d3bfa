"""Outages, start-up checks, logs and the schedule of a running deployment."""

import os
import socket
import subprocess
from contextlib import contextmanager

import httpx
import pytest
from redis import Redis

from dev.processes import HOST, SERVER_DIRECTORY, find_free_port
from tests.builders import build_title
from tests.production.clients import ProviderClient, get_viewer_statuses, wait_until_served
from tests.production.deployment import CELERY_COMMAND, GUNICORN_COMMAND
from tests.support import import_titles
from tests.waiting import WAIT_TIMEOUT_SECONDS, wait_until
from tests.weather.metars import build_csv, build_row


@contextmanager
def stop_redis(deployment):
    deployment.redis.kill()
    try:
        yield
    finally:
        deployment.redis.start()
        deployment.redis.wait_until_ready()


def test_counts_requests_in_redis_by_forwarded_address(deployment):
    def is_counted():
        deployment.client.get("/regions", headers={"X-Forwarded-For": "203.0.113.7"})
        return Redis.from_url(deployment.redis_url).keys("*203.0.113.7*")

    assert len(wait_until(is_counted, "the request is counted")) == 1


def test_answers_viewers_while_redis_is_down(deployment):
    with stop_redis(deployment):
        assert get_viewer_statuses(deployment) == [200, 200, 200]


def test_imports_an_upload_received_while_redis_was_down(deployment, beat):
    provider = ProviderClient(deployment, "binge")
    with stop_redis(deployment):
        import_id = provider.upload_titles("delayed")
        assert provider.get_import(import_id)["status"] == "queued"

    beat.start()
    beat.wait_until_ready()

    assert provider.wait_for_import(import_id)


def test_serves_the_index_while_postgresql_is_down_and_then_recovers(deployment):
    deployment.database_proxy.set_online(False)
    try:
        assert deployment.client.get("/health").json()["error"]["code"] == "database_unavailable"
        assert get_viewer_statuses(deployment) == [200, 200, 200]
    finally:
        deployment.database_proxy.set_online(True)

    assert get_viewer_statuses(deployment) == [200, 200, 200]
    report = import_titles(deployment.engine, [build_title("alien")])
    wait_until_served(deployment, report.catalogue_version)


def test_beat_refreshes_the_weather(deployment, beat):
    deployment.metar_path.write_text(build_csv(build_row()))

    beat.start()
    beat.wait_until_ready()

    def get_observations():
        return deployment.client.get("/weather/observations").json()["items"]

    assert len(wait_until(get_observations, "the weather is loaded")) == 1


def test_logs_routes_but_nothing_about_a_viewer(deployment):
    forwarded = {"X-Forwarded-For": "198.51.100.9"}
    deployment.client.get("/search?region=US&text=private-text", headers=forwarded)
    deployment.client.get("/titles/private-title?region=US")
    deployment.client.get("/private-path")
    deployment.client.post("/assistant/replies", json={"originalRequest": "private-body"})
    # gunicorn refuses this request line itself.
    with socket.create_connection((HOST, deployment.web_port)) as connection:
        connection.sendall(b"GET /private-line private\r\n\r\n")

    log = wait_until(
        lambda: "Invalid request" in (log := deployment.web.read_log()) and log, "it is logged"
    )
    request_log = log.replace(deployment.url, "")
    assert "GET /api/v1/titles/<title_id> 404" in request_log
    assert [text for text in ("private", "198.51.100.9", HOST) if text in request_log] == []


def test_offers_no_polling_transport_and_no_cookie(deployment):
    response = httpx.get(f"{deployment.url}/socket.io/?EIO=4&transport=polling", trust_env=False)

    assert response.status_code == 400
    assert "Set-Cookie" not in response.headers


@pytest.mark.parametrize(
    ("command", "variables", "expected_message"),
    [
        (GUNICORN_COMMAND, {"DATABASE_URL": "mysql://"}, "Invalid setting DATABASE_URL"),
        (GUNICORN_COMMAND, {"TRUSTED_PROXY_COUNT": ""}, "Missing setting TRUSTED_PROXY_COUNT"),
        ([*CELERY_COMMAND, "worker"], {"MAIL_SERVER": ""}, "Missing setting MAIL_SERVER"),
    ],
    ids=["invalid", "missing for gunicorn", "missing for the worker"],
)
def test_exits_at_start_naming_a_bad_setting(deployment, command, variables, expected_message):
    bind_option = {"GUNICORN_CMD_ARGS": f"--bind={HOST}:{find_free_port()}"}

    result = subprocess.run(
        command,
        cwd=SERVER_DIRECTORY,
        env={**os.environ, **deployment.environment, **bind_option, **variables},
        capture_output=True,
        text=True,
        timeout=WAIT_TIMEOUT_SECONDS,
    )

    assert result.returncode != 0
    assert expected_message in result.stderr
    assert "Traceback" not in result.stderr
