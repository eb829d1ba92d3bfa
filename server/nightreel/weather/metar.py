"""Parses the METAR bulk CSV of the NOAA Aviation Weather Center."""

import csv
import io
import math
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import UTC, datetime

from nightreel.weather.conditions import classify_condition
from nightreel.weather.errors import WeatherLoadError
from nightreel.weather.schemas import WeatherObservation, WeatherTable

REQUIRED_COLUMNS = (
    "raw_text",
    "station_id",
    "observation_time",
    "latitude",
    "longitude",
    "temp_c",
    "wx_string",
)
DELIMITER_PATTERN = re.compile(r"[,;\t]")
MAX_PREAMBLE_LINE_COUNT = 20
MAX_MALFORMED_SHARE = 0.02

UNKNOWN_COORDINATE = -99.99
# Two decimals are about one kilometre.
COORDINATE_DECIMALS = 2
MIN_TEMPERATURE_C = -90
MAX_TEMPERATURE_C = 60


@dataclass(frozen=True)
class ParsedMetars:
    table: WeatherTable
    incomplete_row_count: int
    """Rows without a position, a plausible temperature or a word about the sky."""
    row_errors: list[str]


def _normalize_column(name: str) -> str:
    return "_".join(name.lower().split())


def _find_header(lines: list[str]) -> tuple[int, str]:
    """Return the index of the header row, which may follow a preamble, and its delimiter."""
    for line_index, line in enumerate(lines[: MAX_PREAMBLE_LINE_COUNT + 1]):
        delimiter = DELIMITER_PATTERN.search(line)
        if delimiter and "station_id" in _normalize_column(line):
            return line_index, delimiter[0]
    raise WeatherLoadError("No header row has a station_id column, so this is not a METAR CSV.")


def _read_rows(text: str) -> Iterator[tuple[int, dict[str, str]]]:
    """Yield each data row with its line number. Repeated columns are joined by spaces."""
    lines = io.StringIO(text, newline=None).readlines()
    header_index, delimiter = _find_header(lines)
    reader = csv.reader(lines[header_index:], delimiter=delimiter, skipinitialspace=True)
    columns = [_normalize_column(name) for name in next(reader)]
    if missing_columns := [name for name in REQUIRED_COLUMNS if name not in columns]:
        raise WeatherLoadError(f"The header row lacks the columns {', '.join(missing_columns)}.")
    for cells in reader:
        row = dict.fromkeys((*REQUIRED_COLUMNS, "sky_cover"), "")
        for name, cell in zip(columns, cells, strict=False):
            if name in row:
                row[name] = f"{row[name]} {cell}".strip()
        if any(row.values()):
            yield header_index + reader.line_num, row


def _parse_number(row: dict[str, str], column: str) -> float | None:
    if not row[column]:
        return None
    try:
        number = float(row[column])
    except ValueError:
        number = math.nan
    if not math.isfinite(number):
        raise ValueError(f"{column} {row[column][:40]!r} is not a number such as -12.5")
    return number


def _parse_time(value: str) -> datetime:
    try:
        time = datetime.fromisoformat(value)
        return time.astimezone(UTC) if time.tzinfo else time.replace(tzinfo=UTC)
    except (ValueError, OverflowError):
        raise ValueError(
            f"observation_time {value[:40]!r} is not a time such as 2026-03-20T15:20:00Z"
        ) from None


def _parse_observation(row: dict[str, str]) -> WeatherObservation | None:
    """Return None for an incomplete row, and raise `ValueError` for a malformed one."""
    observed_at = _parse_time(row["observation_time"])
    latitude, longitude = _parse_number(row, "latitude"), _parse_number(row, "longitude")
    temperature = _parse_number(row, "temp_c")
    if latitude is None or longitude is None or latitude == UNKNOWN_COORDINATE:
        return None
    if abs(latitude) > 90 or abs(longitude) > 180:
        raise ValueError(f"latitude {latitude} and longitude {longitude} are not a position")
    condition = classify_condition(row["wx_string"], row["sky_cover"].split(), row["raw_text"])
    if temperature is None or not MIN_TEMPERATURE_C <= temperature <= MAX_TEMPERATURE_C:
        return None
    return condition and WeatherObservation(
        latitude=round(latitude, COORDINATE_DECIMALS),
        longitude=round(longitude, COORDINATE_DECIMALS),
        observed_at=observed_at,
        temperature_c=round(temperature),
        condition=condition,
    )


def parse_metars(text: str) -> ParsedMetars:
    """Keep the latest usable observation of each station.

    A few malformed rows are reported and skipped, since a live feed has them. More than
    `MAX_MALFORMED_SHARE` mean that the file is in another format, and raise `WeatherLoadError`.
    """
    try:
        rows = list(_read_rows(text))
    except csv.Error as error:
        raise WeatherLoadError(f"The file is not valid CSV: {error}.") from None
    latest_by_station: dict[str, WeatherObservation] = {}
    incomplete_row_count = 0
    row_errors = []
    for line_number, row in rows:
        try:
            observation = _parse_observation(row)
        except ValueError as error:
            row_errors.append(f"Line {line_number}: {error}.")
            continue
        if observation is None or not row["station_id"]:
            incomplete_row_count += 1
            continue
        latest = latest_by_station.setdefault(row["station_id"], observation)
        if observation.observed_at > latest.observed_at:
            latest_by_station[row["station_id"]] = observation
    if len(row_errors) > MAX_MALFORMED_SHARE * len(rows):
        raise WeatherLoadError(
            f"{len(row_errors)} of {len(rows)} rows are malformed. {row_errors[0]}"
        )
    if not latest_by_station:
        raise WeatherLoadError("The file has no usable observation.")
    # Neighbouring stations have similar values, so this order compresses best.
    items = sorted(latest_by_station.values(), key=lambda item: (item.latitude, item.longitude))
    return ParsedMetars(WeatherTable(items=items), incomplete_row_count, row_errors)
