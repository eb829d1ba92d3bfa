"""Reduces a METAR's present-weather and sky codes to one word."""

import re
from collections.abc import Iterable

from nightreel.weather.schemas import WeatherCondition

# The first that applies is used.
CONDITION_BY_CODES: dict[tuple[str, ...], WeatherCondition] = {
    ("TS",): "thunderstorm",
    ("SN", "SG", "PL", "GS"): "snow",
    ("RA", "DZ", "GR", "UP"): "rain",
    ("FG",): "fog",
    ("BR", "HZ", "FU", "DU", "SA", "DS", "SS"): "haze",
}
# In the vicinity, or lifted from the ground by wind: neither is falling on the station.
NOT_OVERHEAD_PREFIXES = ("VC", "DRSN", "BLSN")
# What follows these markers is a remark or a forecast, not the observation.
TRAILER_PATTERN = re.compile(r"\s(?:RMK|TEMPO|BECMG|NOSIG)\b")
CLOUDY_SKY_PATTERN = re.compile(r"(?<![A-Z])(?:BKN|OVC|OVX|VV)")
CLEAR_SKY_PATTERN = re.compile(r"(?<![A-Z])(?:CLR|SKC|CAVOK|NSC|NCD|FEW|SCT)")


def _split_weather_codes(present_weather: str) -> set[str]:
    """Return the two-letter codes of groups such as "-SHRA" and "+TSRAGR"."""
    groups = (group.lstrip("+-") for group in present_weather.split())
    return {
        group[start : start + 2]
        for group in groups
        if not group.startswith(NOT_OVERHEAD_PREFIXES)
        for start in range(0, len(group), 2)
    }


def classify_condition(
    present_weather: str, sky_covers: Iterable[str], raw_text: str
) -> WeatherCondition | None:
    """Return None when the report says nothing about the sky."""
    weather_codes = _split_weather_codes(present_weather.upper())
    for codes, condition in CONDITION_BY_CODES.items():
        if weather_codes.intersection(codes):
            return condition
    # A clear sky may show only in the raw report, which begins with the type and the station.
    raw_groups = TRAILER_PATTERN.split(raw_text.upper())[0].partition("Z ")[2]
    sky = " ".join(sky_covers).upper().strip() or raw_groups
    if CLOUDY_SKY_PATTERN.search(sky):
        return "cloudy"
    return "clear" if CLEAR_SKY_PATTERN.search(sky) else None
