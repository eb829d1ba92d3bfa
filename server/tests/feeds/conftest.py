from dataclasses import replace

import pytest

from dev.fakes.feeds import InlineImportQueue
from tests.feeds.support import PausableImportQueue, RecordingMailer, add_provider


@pytest.fixture
def settings(settings):
    limits = {"feed_max_upload_bytes": 3_000_000, "feed_max_expanded_characters": 4_000_000}
    return settings.model_copy(update=limits)


@pytest.fixture
def services(services):
    import_queue = PausableImportQueue(InlineImportQueue())
    return replace(services, import_queue=import_queue, mailer=RecordingMailer())


@pytest.fixture
def headers(engine):
    return add_provider(engine, "acme", "netflix")


@pytest.fixture
def upload_feed(client, headers):
    def upload_feed(content, **query):
        return client.post("/api/v1/feeds", data=content, headers=headers, query_string=query)

    return upload_feed


@pytest.fixture
def get_offers(client):
    def get_offers(title_id):
        return client.get(f"/api/v1/titles/{title_id}?region=US").json["availability"]

    return get_offers
