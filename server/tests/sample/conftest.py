import json

import pytest

from dev.sample import build_sample_feed
from nightreel.catalogue.feed_reader import parse_feed
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from tests.builders import TODAY


@pytest.fixture(scope="session")
def sample_titles():
    """The sample feed for `TODAY`, parsed by the importer's own reader."""
    return list(parse_feed(map(json.dumps, build_sample_feed(TODAY)), PLATFORMS_BY_ID))
