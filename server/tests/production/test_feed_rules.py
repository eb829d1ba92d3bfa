"""The rules for several sources and imperfect feeds, through gunicorn, Redis and Celery."""

import pytest

from tests.builders import build_offer, build_title
from tests.production.clients import ProviderClient, wait_until_served
from tests.production.deployment import run_deployment
from tests.support import create_migrated_database, import_titles

POSTER_URL = "https://images.example/poster.jpg"
PADDINGTON = build_title("paddington", year=2014, imdbId="tt1109624")


@pytest.fixture(scope="module")
def deployment(tmp_path_factory):
    """Its own deployment, since these tests use the platforms that the others do."""
    directory = tmp_path_factory.mktemp("deployment")
    with (
        create_migrated_database() as settings,
        run_deployment(settings.database_url, directory, [PADDINGTON]) as deployment,
    ):
        yield deployment


@pytest.fixture
def import_lines(deployment):
    """Upload lines, by default with an offer on `platform_id`, and wait until they are served."""

    def import_lines(platform_id, *lines):
        provider = ProviderClient(deployment, platform_id)
        offers = {"availability": [build_offer(platform_id)]}
        titles = [build_title(line["id"], **offers | line) for line in lines]
        result = provider.wait_for_result(provider.upload_lines(*titles))
        if result["summary"]:
            wait_until_served(deployment, result["summary"]["catalogueVersion"])
        return result

    return import_lines


def list_titles(deployment, platform_id):
    return deployment.client.get(f"/titles?region=US&platformIds={platform_id}").json()["items"]


def get_paddington(deployment):
    return deployment.client.get("/titles/paddington?region=US").json()


def list_warnings(result):
    return {(warning["kind"], warning["field"]) for warning in result["summary"]["warnings"]}


def test_one_id_from_two_providers_gives_two_titles(deployment, import_lines):
    import_lines("hulu", {"id": "1001", "name": "Up"})
    import_lines("mubi", {"id": "1001", "name": "Saw"})

    assert [list_titles(deployment, name)[0]["name"] for name in ("hulu", "mubi")] == ["Up", "Saw"]


def test_a_line_without_an_offer_changes_nothing(deployment, import_lines):
    title = get_paddington(deployment)
    opinion = {"posterUrl": POSTER_URL, "review": {"verdict": "skip"}}

    import_lines("now", PADDINGTON | opinion | {"availability": []})

    assert get_paddington(deployment) == title


def test_a_corrected_imdb_id_restores_the_other_title(deployment, import_lines):
    title = get_paddington(deployment)
    line = {"id": "whiplash", "year": 2014, "posterUrl": POSTER_URL}
    import_lines("stan", line | {"imdbId": PADDINGTON["imdbId"]}, {"id": "brazil"})

    import_lines("stan", line | {"imdbId": "tt2582802"}, {"id": "brazil"})

    assert get_paddington(deployment) == title


def test_the_operators_facts_and_the_providers_offers_stand(deployment, import_lines):
    import_lines("crave", {"id": "heat", "name": "HEAT HD", "imdbId": "tt0113277"})
    offers = [build_offer("crave")]
    titles = [build_title("heat", imdbId="tt0113277"), build_title("jaws", availability=offers)]

    report = import_titles(deployment.engine, [PADDINGTON, *titles])

    wait_until_served(deployment, report.catalogue_version)
    assert [title["name"] for title in list_titles(deployment, "crave")] == ["Heat"]


def test_withdrawn_fields_are_gone(deployment, import_lines):
    offers = [build_offer("binge", addedOn="2020-01-01")]
    series = {"kind": "series", "seasons": 2, "posterUrl": POSTER_URL, "availability": offers}
    import_lines("binge", {"id": "fargo", **series})

    import_lines("binge", {"id": "fargo"})

    (title,) = list_titles(deployment, "binge")
    assert (title["id"], title["seasons"], title["posterUrl"]) == ("fargo", None, None)
    assert title["availability"][0]["addedOn"] is None


def test_imports_an_untidy_feed_and_reports_what_it_dropped(deployment, import_lines):
    offers = [
        build_offer("Peacock", addedOn="2020-01-01T09:00:00Z", leavingOn="9999-12-31"),
        build_offer("peacock", leavingOn="2019-01-01"),
        build_offer("peacock", region="UK"),
        build_offer("peacock", region="GB", type="rent"),
        build_offer("peacock", region="CA", url="https://mubi.com@other.example/"),
    ]
    line = {"id": "untidy", "genres": ["Drama", "heist"], "runtimeMin": 0, "availability": offers}

    result = import_lines("peacock", line, line)

    (title,) = list_titles(deployment, "peacock")
    assert (title["genres"], title["availability"][0]["addedOn"]) == (["drama"], "2020-01-01")
    assert list_warnings(result) == {
        *(("dropped-value", name) for name in ("genres", "runtimeMin")),
        *(("dropped-value", f"availability.{name}") for name in ("leavingOn", "url")),
        *(("dropped-offer", f"availability{path}") for path in ("", ".region", ".type")),
        ("ignored-line", "id"),
    }


def test_skips_up_to_one_line_in_a_hundred(import_lines):
    lines = [{"id": f"title-{index}"} for index in range(100)]
    import_lines("disney-plus", *lines)
    lines[0]["year"] = None

    summary = import_lines("disney-plus", *lines)["summary"]

    assert (summary["offerCount"], summary["warnings"][0]["examples"][0]["lineNumber"]) == (100, 1)
    lines[1]["year"] = None
    assert import_lines("disney-plus", *lines)["status"] == "refused"


def test_refuses_a_feed_whose_offers_have_all_expired(import_lines):
    import_lines("hbo-max", {"id": "rocky"})
    offers = [build_offer("hbo-max", leavingOn="2020-01-01")]

    result = import_lines("hbo-max", {"id": "rocky", "availability": offers})

    assert "allowMassRemoval" in result["problems"][0]["message"]
