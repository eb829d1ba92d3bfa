import threading
from dataclasses import replace

import pytest
from sqlalchemy.exc import OperationalError

from nightreel.recommendations.snapshot_process import (
    SnapshotBuildError,
    load_snapshot_in_child_process,
)
from nightreel.recommendations.snapshot_source import PollingSnapshotSource
from tests.builders import build_title
from tests.recommendations.snapshots import build_test_snapshot, count_plot_words
from tests.waiting import WAIT_TIMEOUT_SECONDS, wait_until

POLL_INTERVAL_SECONDS = 0.001


class FakeCatalogue:
    """A version number, and a build that can be held up or made to fail."""

    def __init__(self):
        self.version = 1
        self.errors = []
        self.build_count = 0
        self.can_finish_build = threading.Event()
        self.can_finish_build.set()

    def load_snapshot(self):
        self.build_count += 1
        self.can_finish_build.wait(WAIT_TIMEOUT_SECONDS)
        if self.errors:
            raise self.errors.pop()
        return replace(build_test_snapshot(), version=self.version)


@pytest.fixture
def catalogue():
    return FakeCatalogue()


@pytest.fixture
def source(catalogue):
    source = PollingSnapshotSource(
        lambda: catalogue.version, catalogue.load_snapshot, POLL_INTERVAL_SECONDS
    )
    yield source
    source.stop_polling()


def test_serves_the_previous_snapshot_until_the_next_is_built(source, catalogue):
    source.get_snapshot()
    catalogue.can_finish_build.clear()
    catalogue.version = 2
    wait_until(lambda: catalogue.build_count == 2, "the second build starts")

    assert source.get_snapshot().version == 1

    catalogue.can_finish_build.set()
    wait_until(lambda: source.get_snapshot().version == 2, "version 2 is served")


@pytest.mark.parametrize("error", [SnapshotBuildError(), OperationalError("", {}, Exception())])
def test_retries_a_failed_rebuild(source, catalogue, error):
    source.get_snapshot()
    catalogue.errors.append(error)
    catalogue.version = 2

    wait_until(lambda: source.get_snapshot().version == 2, "version 2 is served")

    assert catalogue.build_count == 3


def test_retries_a_failed_first_build_on_the_next_call(source, catalogue):
    catalogue.errors.append(SnapshotBuildError())
    with pytest.raises(SnapshotBuildError):
        source.get_snapshot()

    assert source.get_snapshot().version == 1


def test_a_child_process_builds_the_snapshot_and_its_extensions(settings, load_titles):
    load_titles(build_title("heat", plot="Two men meet."), build_title("alien", availability=[]))

    snapshot = load_snapshot_in_child_process(settings.database_url, [count_plot_words])

    assert snapshot.ids == ["alien", "heat"]
    assert snapshot.offers_by_region["US"].title_indices.tolist() == [1]
    assert snapshot.get_extension(count_plot_words) == [0, 3]


def test_reports_a_child_process_that_fails(settings):
    with pytest.raises(SnapshotBuildError, match="exited with status 1"):
        load_snapshot_in_child_process(f"{settings.database_url}_absent", [])
