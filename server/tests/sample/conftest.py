import json

import pytest

from dev.sample import build_sample_feed
from nightreel.catalogue.feed_parser import FeedParser
from tests.builders import TODAY


@pytest.fixture(scope="session")
def sample_titles():
    """The sample feed for `TODAY`, parsed by the importer's own reader."""
    parser = FeedParser(None, TODAY)
    titles = list(parser.parse_lines(map(json.dumps, build_sample_feed(TODAY))))
    assert parser.warning_log.list_warnings() == []
    return titles
