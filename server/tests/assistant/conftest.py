import pytest

from dev.sample import build_sample_feed
from tests.assistant.chat import Chat, create_catalogue, open_client
from tests.builders import TODAY


@pytest.fixture(scope="session")
def sample_settings():
    """The settings of a database that holds the sample catalogue. Tests must not change it."""
    with create_catalogue(build_sample_feed(TODAY)) as settings:
        yield settings


@pytest.fixture(scope="session")
def sample_client(sample_settings):
    with open_client(sample_settings) as client:
        yield client


@pytest.fixture
def chat(sample_client):
    """A new conversation on the sample, with every US platform."""
    return Chat(sample_client)
