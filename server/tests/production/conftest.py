import pytest

from tests.builders import build_offer, build_title
from tests.production.deployment import run_deployment
from tests.support import create_migrated_database


@pytest.fixture(scope="session")
def deployment(tmp_path_factory):
    """Shared by all tests, so each uses providers, platforms and title ids of its own."""
    titles = [build_title("alien", availability=[build_offer("netflix")], rating=8.5)]
    with (
        create_migrated_database() as settings,
        run_deployment(
            settings.database_url, tmp_path_factory.mktemp("deployment"), titles
        ) as deployment,
    ):
        yield deployment


@pytest.fixture
def beat(deployment):
    yield deployment.beat
    deployment.beat.kill()
