"""Validates one feed line, dropping whatever is invalid and not required."""

import json
from collections.abc import Iterator
from dataclasses import dataclass, field
from typing import Any, get_args

from pydantic import BaseModel, ValidationError
from pydantic.alias_generators import to_camel
from pydantic_core import ErrorDetails, from_json

from nightreel.catalogue.feed_problems import FeedProblem, WarningKind
from nightreel.catalogue.feed_schemas import (
    OFFER_TYPES,
    FeedOffer,
    FeedTitle,
    Review,
    convert_number_to_text,
    is_blank,
    normalize_slug,
)
from nightreel.catalogue.schemas import TitleKind
from nightreel.guide.schemas import Verdict

MAX_QUOTED_LENGTH = 60
# A line is skipped for an invalid `availability`, because dropping it would end its offers.
REQUIRED_PATHS = {("id",), ("kind",), ("name",), ("year",), ("availability",)}
# An invalid value of one of these drops the object or the list that holds it.
ESSENTIAL_FIELDS = {"platformId", "region", "offerType", "verdict"}

FIELDS_BY_EXPECTATION = {
    "up to 120 letters, digits and ._:-": ["id"],
    f"one of {', '.join(get_args(TitleKind))}": ["kind"],
    f"one of {', '.join(get_args(Verdict))}": ["verdict"],
    f"one of {', '.join(OFFER_TYPES)}": ["offerType"],
    "a year from 1800 to 2999": ["year"],
    "an IMDb id such as tt0078748": ["imdbId"],
    "an https:// link without a user name": ["url", "trailerUrl", "posterUrl", "backdropUrl"],
    "an https:// link, or one with the platform's deepLinkScheme": ["deepLinkUrl"],
    "a colour such as #1a2b3c": ["tintColor"],
    "a number from 0 to 10": ["rating"],
    "a whole number from 0": ["voteCount"],
    "a whole number from 1": ["runtimeMin", "totalRuntimeMin", "seasons"],
    "a list of up to 200 whole numbers from 1": ["episodeCounts"],
    "an ISO 639-1 code such as en": ["language"],
    "an ISO 3166-1 code such as GB": ["region"],
    "a list of ISO 3166-1 codes such as GB": ["countries"],
    "a date such as 2027-06-30, from 1800 to 2999": ["releaseDate", "leavingOn"],
    "a date such as 2027-06-30, no later than leavingOn": ["addedOn"],
    "a list of the documented genres, such as sci-fi": ["genres"],
    "a list of the documented moods, such as feel-good": ["moods"],
    "a list of up to 1,000 names": ["alternativeNames", "directors", "cast", "keywords"],
    "a list of up to 20 sentences": ["strengths", "reservations"],
    "a list of up to 2,000 offer objects": ["availability"],
    "an object with a verdict": ["review"],
    "an id from /api/v1/platforms": ["platformId"],
    "text of 1 to 300 characters": ["name", "originalName", "ageRating"],
    "text of up to 10,000 characters": ["overview", "trivia", "summary", "audience"],
    "text of up to 200,000 characters": ["plot"],
}
EXPECTATION_BY_FIELD = {
    name: expectation for expectation, names in FIELDS_BY_EXPECTATION.items() for name in names
}

JsonObject = dict[str, Any]
FieldPath = tuple[int | str, ...]


@dataclass
class ParsedLine:
    number: int
    is_json: bool = True
    title: FeedTitle | None = None
    # Why `title` is None.
    problem: FeedProblem | None = None
    # The `id` of an invalid line, if it is readable.
    skipped_id: str | None = None
    warnings: list[tuple[WarningKind, FeedProblem]] = field(default_factory=list)

    def add_warning(self, kind: WarningKind, message: str, field_path: str | None = None) -> None:
        self.warnings.append((kind, FeedProblem(message, self.number, field_path)))


def list_field_names(model: type[BaseModel]) -> frozenset[str]:
    return frozenset([*model.model_fields, *map(to_camel, model.model_fields)])


TITLE_FIELDS = list_field_names(FeedTitle)
OFFER_FIELDS = list_field_names(FeedOffer)
REVIEW_FIELDS = list_field_names(Review)


def quote_value(value: object) -> str:
    """Return short, printable ASCII, which is safe in a mail, a terminal and PostgreSQL."""
    text = json.dumps(value, default=str)
    return text if len(text) <= MAX_QUOTED_LENGTH else f"{text[:MAX_QUOTED_LENGTH]}..."


def format_path(path: FieldPath) -> str:
    return ".".join(quote_value(part).strip('"') for part in path)


def get_field_name(path: FieldPath) -> str:
    return to_camel(next(part for part in reversed(path) if isinstance(part, str)))


def describe_error(detail: ErrorDetails) -> str:
    expectation = EXPECTATION_BY_FIELD[get_field_name(detail["loc"])]
    if detail["type"] == "missing":
        return f"Missing. Expected {expectation}."
    return f"Expected {expectation}, not {quote_value(detail['input'])}."


def list_objects(fields: JsonObject) -> Iterator[tuple[FieldPath, JsonObject, frozenset[str]]]:
    """Yield each object of a line, with its path and its known field names."""
    yield (), fields, TITLE_FIELDS
    if isinstance(review := fields.get("review"), dict):
        yield ("review",), review, REVIEW_FIELDS
    if isinstance(offers := fields.get("availability"), list):
        for index, offer in enumerate(offers):
            if isinstance(offer, dict):
                yield ("availability", index), offer, OFFER_FIELDS


def is_misnamed_offer_type(offer: JsonObject, name: str) -> bool:
    """Ignoring such a field would turn a rental into the default, a subscription."""
    if not (is_blank(offer.get("offerType")) and is_blank(offer.get("offer_type"))):
        return False
    has_price = "price" in name.lower() and not is_blank(offer[name]) and offer[name] != 0
    return has_price or "type" in name.lower() or normalize_slug(offer[name]) in OFFER_TYPES


def check_unknown_fields(fields: JsonObject, line: ParsedLine) -> set[FieldPath]:
    """Return the paths of the offers to drop."""
    dropped_paths = set()
    for path, value, known_names in list_objects(fields):
        for name in sorted(value.keys() - known_names):
            if known_names is OFFER_FIELDS and is_misnamed_offer_type(value, name):
                message = "Unknown field. An offer's type belongs in offerType."
                line.add_warning("dropped-offer", message, format_path((*path, name)))
                dropped_paths.add(path)
            else:
                line.add_warning("unknown-field", "Not imported.", format_path((*path, name)))
    return dropped_paths


def find_dropped_path(path: FieldPath) -> FieldPath:
    if path[0] in ("episodeCounts", "episode_counts"):
        # Dropping one item would renumber the later seasons.
        return path[:1]
    return path[:-1] if get_field_name(path) in ESSENTIAL_FIELDS else path


def delete_paths(fields: JsonObject, paths: set[FieldPath]) -> None:
    # In descending order, so that a deletion moves no list item that another path names.
    for *parent_path, key in sorted(paths, reverse=True):
        parent: Any = fields
        for part in parent_path:
            parent = parent[part]
        del parent[key]


def format_id(value: object) -> str:
    return str(convert_number_to_text(value)).strip()


def validate_fields(fields: JsonObject, line: ParsedLine) -> None:
    dropped_paths = check_unknown_fields(fields, line)
    while True:
        try:
            line.title = FeedTitle.model_validate(fields)
        except ValidationError as error:
            for detail in error.errors(include_url=False):
                message, field_path = describe_error(detail), format_path(detail["loc"])
                if detail["loc"] in REQUIRED_PATHS:
                    line.problem = FeedProblem(message, line.number, field_path)
                    line.title, line.skipped_id = None, format_id(fields.get("id", ""))
                    return
                path = find_dropped_path(detail["loc"])
                is_offer = path[:-1] == ("availability",)
                line.add_warning(
                    "dropped-offer" if is_offer else "dropped-value", message, field_path
                )
                dropped_paths.add(path)
        if not dropped_paths:
            return
        delete_paths(fields, dropped_paths)
        dropped_paths = set()


def read_partial_id(content: str) -> str | None:
    """Return the `id` of a line that was cut short."""
    try:
        return format_id(from_json(content, allow_partial=True)["id"])
    except (ValueError, LookupError, TypeError):
        return None


def parse_line(content: str, line_number: int) -> ParsedLine:
    line = ParsedLine(line_number)
    try:
        fields = from_json(content, cache_strings="keys")
    except ValueError as error:
        # The JSON parser sees one line at a time, so its own line number is always 1.
        reason = str(error).replace("line 1 ", "")
        message = f"Invalid JSON: {reason}. A feed has one JSON object per line."
        problem = FeedProblem(message, line_number)
        return ParsedLine(
            line_number, is_json=False, problem=problem, skipped_id=read_partial_id(content)
        )
    if isinstance(fields, dict):
        validate_fields(fields, line)
    else:
        line.problem = FeedProblem("A feed has one JSON object per line.", line_number)
    return line
