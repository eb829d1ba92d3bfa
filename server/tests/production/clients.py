"""A provider and a viewer of a running deployment."""

import datetime
import gzip
from contextlib import contextmanager

import socketio

from nightreel.live_updates.announcer import VERSION_EVENT
from tests.builders import build_context, build_offer, build_title, encode_feed
from tests.feeds.support import add_provider
from tests.waiting import WAIT_TIMEOUT_SECONDS, wait_until


class ProviderClient:
    def __init__(self, deployment, platform_id):
        self._client = deployment.client
        self._platform_id = platform_id
        self.headers = add_provider(deployment.engine, platform_id, platform_id)

    def upload_titles(self, *title_ids):
        """Upload a snapshot that offers these titles, and return the import's id."""
        offers = [build_offer(self._platform_id)]
        return self.upload_lines(*(build_title(name, availability=offers) for name in title_ids))

    def upload_lines(self, *titles):
        feed = encode_feed(*titles)
        response = self._client.post("/feeds", content=gzip.compress(feed), headers=self.headers)
        return response.raise_for_status().json()["id"]

    def get_import(self, import_id):
        response = self._client.get(f"/feeds/{import_id}", headers=self.headers)
        return response.raise_for_status().json()

    def wait_for_result(self, import_id):
        wait_until(lambda: self.get_import(import_id)["finishedAt"], "the import finishes")
        return self.get_import(import_id)

    def wait_for_import(self, import_id):
        """Return the catalogue version that the import created."""
        feed_import = self.wait_for_result(import_id)
        assert feed_import["status"] == "succeeded", feed_import
        return feed_import["summary"]["catalogueVersion"]


@contextmanager
def listen_for_versions(deployment):
    """Yield the list to which announced versions are appended."""
    versions = []
    client = socketio.Client(reconnection=False)
    client.on(VERSION_EVENT, lambda event: versions.append(event["version"]))
    client.connect(deployment.url, transports=["websocket"], wait_timeout=WAIT_TIMEOUT_SECONDS)
    try:
        yield versions
    finally:
        client.disconnect()


def wait_until_served(deployment, version):
    with listen_for_versions(deployment) as versions:
        wait_until(lambda: version in versions, f"version {version} is announced")


def build_request(platform_id):
    context = build_context(platformIds=[platform_id], date=datetime.date.today().isoformat())
    return {"context": context, "excludedTitleIds": []}


def browse_title_ids(deployment, platform_id):
    response = deployment.client.get("/titles", params={"region": "US", "platformIds": platform_id})
    return {title["id"] for title in response.raise_for_status().json()["items"]}


def get_viewer_statuses(deployment):
    """Return the status codes of browse, search and the assistant."""
    text = "Is Alien worth watching?"
    question = {"originalRequest": text, "messages": [{"role": "user", "text": text}]}
    responses = (
        deployment.client.get("/titles?region=US"),
        deployment.client.get("/search?region=US&text=alien"),
        deployment.client.post("/assistant/replies", json=build_request("netflix") | question),
    )
    return [response.status_code for response in responses]
