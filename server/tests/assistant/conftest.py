import pytest

from dev.sample import build_sample_feed
from tests.assistant.chat import Chat, open_catalogue_client
from tests.builders import TODAY


@pytest.fixture(scope="session")
def sample_client():
    """A client of an application that holds the sample catalogue. Tests must not change it."""
    with open_catalogue_client(build_sample_feed(TODAY)) as client:
        yield client


@pytest.fixture
def chat(sample_client):
    """A new conversation on the sample, with every US platform."""
    return Chat(sample_client)
