import datetime
import json

from dev.app import create_dev_app
from dev.sample_loader import load_sample
from tests.builders import TODAY, build_title
from tests.support import EMPTY_GUIDE_DIRECTORY, import_titles


def reload_sample(engine, today=TODAY, extra_paths=()):
    import_titles(engine, [build_title("previous-sample")], is_sample=True)
    with engine.begin() as connection:
        load_sample(connection, today, EMPTY_GUIDE_DIRECTORY, extra_paths)


def get_latest_arrival(client):
    titles = client.get("/api/v1/titles?region=US").json["items"]
    return max(offer["addedOn"] or "" for title in titles for offer in title["availability"])


def test_dates_the_sample_relative_to_today(engine, client):
    reload_sample(engine)
    first_arrival = get_latest_arrival(client)

    reload_sample(engine, TODAY + datetime.timedelta(days=365))

    assert get_latest_arrival(client) > first_arrival


def test_adds_extra_titles_to_the_sample(engine, client, tmp_path):
    path = tmp_path / "extra.jsonl"
    path.write_text(json.dumps(build_title("extra")))

    reload_sample(engine, extra_paths=[path])

    assert client.get("/api/v1/health").json["titleCount"] == 221


def test_keeps_a_real_catalogue(engine, client):
    import_titles(engine, [build_title("real")])

    with engine.begin() as connection:
        load_sample(connection, TODAY, EMPTY_GUIDE_DIRECTORY)

    assert client.get("/api/v1/health").json["titleCount"] == 1


def test_serves_the_samples_artwork_to_another_origin(engine, settings, client, tmp_path):
    reload_sample(engine)
    poster_url = client.get("/api/v1/titles?region=US").json["items"][0]["posterUrl"]
    dev_client = create_dev_app(settings, tmp_path).test_client()

    response = dev_client.get(poster_url, headers={"Origin": "http://localhost:8081"})

    assert response.mimetype == "image/webp"
    assert response.access_control_allow_origin == "http://localhost:8081"


def test_the_production_app_allows_no_other_origin(client):
    response = client.get("/api/v1/regions", headers={"Origin": "http://localhost:8081"})

    assert response.access_control_allow_origin is None
