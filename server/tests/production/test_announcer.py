import datetime
import uuid

import pytest
from sqlalchemy import update

from nightreel.live_updates.announcer import VersionAnnouncer
from nightreel.live_updates.models import ServedVersionRow
from nightreel.live_updates.served_versions import REPORT_LIFETIME, report_served_version
from tests.builders import build_title


@pytest.fixture
def announcer(app):
    return VersionAnnouncer(app, async_mode="threading")


@pytest.fixture
def socket_client(app, announcer):
    return app.extensions["socketio"].test_client(app)


def take_versions(socket_client):
    return [event["args"][0]["version"] for event in socket_client.get_received()]


def report_other_process(engine, process_id, version):
    with engine.begin() as connection:
        report_served_version(connection, process_id, version)


def test_announces_a_version_once(announcer, socket_client, load_titles):
    version = load_titles(build_title("alien")).catalogue_version

    announcer.announce_new_version()
    announcer.announce_new_version()

    assert take_versions(socket_client) == [version]


def test_waits_until_every_process_serves_a_version(engine, announcer, socket_client, load_titles):
    version = load_titles(build_title("alien")).catalogue_version
    process_id = uuid.uuid4()
    report_other_process(engine, process_id, version - 1)

    announcer.announce_new_version()
    assert version not in take_versions(socket_client)

    report_other_process(engine, process_id, version)
    announcer.announce_new_version()
    assert take_versions(socket_client) == [version]


def test_does_not_wait_for_a_stopped_process(engine, announcer, socket_client, load_titles):
    version = load_titles(build_title("alien")).catalogue_version
    report_other_process(engine, uuid.uuid4(), version - 1)
    with engine.begin() as connection:
        report_time = datetime.datetime.now(datetime.UTC) - 2 * REPORT_LIFETIME
        connection.execute(update(ServedVersionRow).values(reported_at=report_time))

    announcer.announce_new_version()

    assert take_versions(socket_client) == [version]
