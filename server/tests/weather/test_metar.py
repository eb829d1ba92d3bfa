import pytest

from nightreel.weather.errors import WeatherLoadError
from nightreel.weather.metar import parse_metars
from tests.weather.metars import HEADER, build_csv, build_row

CLEAN_CSV = build_csv(build_row())


@pytest.mark.parametrize(
    ("cells", "expected_condition"),
    [
        ({"wx_string": "-SHRA"}, "rain"),
        ({"wx_string": "FZDZ BR"}, "rain"),
        ({"wx_string": "+TSRAGR"}, "thunderstorm"),
        ({"wx_string": "-RASN"}, "snow"),
        ({"wx_string": "FZFG"}, "fog"),
        ({"wx_string": "FU"}, "haze"),
        ({"wx_string": "VCTS"}, "clear"),
        ({"wx_string": "DRSN"}, "clear"),
        ({"sky_cover": "SCT", "second_sky_cover": "OVC"}, "cloudy"),
        ({"sky_cover": "BKN", "second_sky_cover": ""}, "cloudy"),
        ({"sky_cover": "", "raw_text": "METAR KOVC 201520Z 10SM CLR 13/M06"}, "clear"),
        ({"sky_cover": "", "raw_text": "EGXX 201520Z CAVOK 13/06 TEMPO BKN010"}, "clear"),
    ],
)
def test_reduces_a_report_to_one_condition(cells, expected_condition):
    [observation] = parse_metars(build_csv(build_row(**cells))).table.items

    assert observation.condition == expected_condition


@pytest.mark.parametrize(
    "text",
    [
        "No errors\nNo warnings\n102 ms\ndata source=metars\n1 results\n" + CLEAN_CSV,
        CLEAN_CSV.replace("\n", "\r\n"),
        CLEAN_CSV.replace(",", ";"),
        CLEAN_CSV + "\n,,,,\n",
        CLEAN_CSV.replace(HEADER, HEADER.upper()),
        CLEAN_CSV.replace("T15:20:00.000Z", " 15:20"),
    ],
    ids=["preamble", "crlf", "semicolons", "empty rows", "upper-case header", "no time zone"],
)
def test_reads_a_variant_like_the_clean_file(text):
    assert parse_metars(text) == parse_metars(CLEAN_CSV)


@pytest.mark.parametrize(
    "cells",
    [
        {"latitude": "-99.99", "longitude": "-99.99"},
        {"latitude": ""},
        {"temp_c": ""},
        {"temp_c": "99"},
        {"sky_cover": ""},
    ],
)
def test_skips_and_counts_an_incomplete_row(cells):
    parsed = parse_metars(build_csv(build_row(), build_row(station_id="KXXX", **cells)))

    assert (len(parsed.table.items), parsed.incomplete_row_count) == (1, 1)


def test_keeps_the_latest_report_of_a_station():
    times = {"1": "14:20", "2": "15:20", "3": "13:20"}
    rows = [
        build_row(temp_c=temperature, observation_time=f"2026-03-20T{time}:00Z")
        for temperature, time in times.items()
    ]

    assert [item.temperature_c for item in parse_metars(build_csv(*rows)).table.items] == [2]


def test_reports_a_rare_malformed_row_and_keeps_the_rest():
    rows = [build_row(station_id=f"K{number}") for number in range(60)]

    parsed = parse_metars(build_csv(build_row(temp_c="warm"), *rows))

    assert len(parsed.table.items) == 60
    assert parsed.row_errors == ["Line 2: temp_c 'warm' is not a number such as -12.5."]


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "not a METAR CSV"),
        ("<html>Service unavailable</html>", "not a METAR CSV"),
        (CLEAN_CSV.replace("temp_c", "temp_f"), "lacks the columns temp_c"),
        (build_csv(), "no usable observation"),
        (build_csv(build_row(observation_time="03/04/2026")), "Line 2: observation_time"),
        (build_csv(build_row(latitude="nan")), "Line 2: latitude"),
        (build_csv(build_row(latitude="514770")), "are not a position"),
    ],
)
def test_rejects_an_unusable_file_and_names_the_cause(text, expected_message):
    with pytest.raises(WeatherLoadError, match=expected_message):
        parse_metars(text)
