from dataclasses import replace

import pytest

from dev.fakes.weather import FakeWeatherSource
from tests.support import open_app
from tests.weather.metars import build_csv, build_row

PATH = "/api/v1/weather/observations"


@pytest.fixture
def run_refresh(app, tmp_path):
    def run_refresh(text):
        path = tmp_path / "metars.csv"
        path.write_text(text)
        return app.test_cli_runner().invoke(args=["weather", "refresh", str(path)])

    return run_refresh


def list_temperatures(client):
    return [item["temperatureC"] for item in client.get(PATH).json["items"]]


def test_the_table_is_empty_until_a_file_is_loaded(client):
    assert client.get(PATH).json == {"items": []}


def test_serves_the_loaded_observations(client, run_refresh):
    result = run_refresh(build_csv(build_row(wx_string="-RA")))

    assert result.output == "Loaded 1 stations. Skipped 0 incomplete and 0 malformed rows.\n"
    assert client.get(PATH).json["items"] == [
        {
            "latitude": 51.48,
            "longitude": -0.46,
            "observedAt": "2026-03-20T15:20:00Z",
            "temperatureC": 12,
            "condition": "rain",
        }
    ]


def test_a_refresh_replaces_the_table(client, run_refresh):
    run_refresh(build_csv(build_row(temp_c="5")))
    run_refresh(build_csv(build_row(temp_c="9", station_id="KXXX")))

    assert list_temperatures(client) == [9]


def test_a_failed_refresh_keeps_the_table(client, run_refresh):
    run_refresh(build_csv(build_row(temp_c="5")))

    result = run_refresh("not a METAR file")

    assert result.exit_code == 1
    assert "The observations are unchanged." in result.output
    assert list_temperatures(client) == [5]


def test_a_refresh_defaults_to_the_configured_source(app, client, tmp_path):
    path = tmp_path / "metars.csv"
    path.write_text(build_csv(build_row(temp_c="5")))

    app.test_cli_runner().invoke(args=["weather", "refresh"], env={"METAR_SOURCE": str(path)})

    assert list_temperatures(client) == [5]


def test_a_refresh_without_a_source_names_the_setting(app):
    result = app.test_cli_runner().invoke(args=["weather", "refresh"], env={"METAR_SOURCE": ""})

    assert result.exit_code == 2
    assert "METAR_SOURCE" in result.output


def test_an_unchanged_table_is_not_sent_again(settings, services):
    with open_app(settings, replace(services, weather=FakeWeatherSource())) as app:
        headers = {"Accept-Encoding": "gzip"}
        first_response = app.test_client().get(PATH, headers=headers)
        headers["If-None-Match"] = first_response.headers["ETag"]
        second_response = app.test_client().get(PATH, headers=headers)

    assert first_response.headers["Cache-Control"] == "public, max-age=600"
    assert second_response.status_code == 304


def test_a_changed_table_has_a_new_entity_tag(client, run_refresh):
    previous_tag = client.get(PATH).headers["ETag"]
    run_refresh(build_csv(build_row()))

    assert client.get(PATH, headers={"If-None-Match": previous_tag}).status_code == 200
