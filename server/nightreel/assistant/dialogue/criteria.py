"""Turns the spans of a message into criteria."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass, replace

from nightreel.assistant import lexicon
from nightreel.assistant.state import Criterion, CriterionType
from nightreel.assistant.terms import extract_terms
from nightreel.assistant.understanding.ages import parse_age
from nightreel.assistant.understanding.durations import Duration, parse_duration
from nightreel.assistant.understanding.eras import Era, YearReference, parse_era
from nightreel.assistant.understanding.reading import Span
from nightreel.guide.schemas import Advisories
from nightreel.prose import capitalise_first

LEADING_FILLER_PATTERN = re.compile(r"^(?:(?:about|an?|the|some) )+(?=\w)", re.IGNORECASE)
FILLER_WORDS = frozenset({"with", "about", "something", "anything", "feel", "stuff", "really"})
MILD_LEVEL = 1
MODERATE_LEVEL = 2
SERIES = Criterion(type="kind", label="Series", value="series")
TYPE_BY_SCOPE: dict[str, CriterionType] = {"total": "total_runtime", "seasons": "seasons"}


def format_duration(minutes: int) -> str:
    """Return "95 minutes", "2 hours" or "2 hours 35 minutes"."""
    hours, remainder = divmod(minutes, 60)
    if hours < 2:
        return "1 minute" if minutes == 1 else f"{minutes} minutes"
    return f"{hours} hours {format_duration(remainder)}" if remainder else f"{hours} hours"


def format_season_count(count: int) -> str:
    return "1 season" if count == 1 else f"{count} seasons"


def describe_duration(duration: Duration) -> str:
    format_value = format_season_count if duration.scope == "seasons" else format_duration
    minimum, maximum = duration.minimum, duration.maximum
    if minimum and maximum:
        return f"{minimum} to {maximum} minutes"
    if maximum is None:
        return f"At least {format_value(minimum or 0)}"
    bound = f"Under {format_value(maximum + 1)}" if duration.is_strict else None
    suffix = {"episode": " an episode", "total": " in all"}.get(duration.scope, "")
    return (bound or f"Up to {format_value(maximum)}") + suffix


def describe_era(era: Era) -> str:
    first_year, last_year = era.first_year, era.last_year
    if first_year is None:
        return f"Before {(last_year or 0) + 1}"
    if last_year is None:
        return f"{first_year} onwards"
    if first_year % 10 == 0 and last_year == first_year + 9:
        return f"{first_year}s"
    return str(first_year) if first_year == last_year else f"{first_year} to {last_year}"


def build_quality(text: str) -> Criterion:
    text = LEADING_FILLER_PATTERN.sub("", text)
    return Criterion(type="quality", label=capitalise_first(text), value=text.lower())


def build_person(name: str) -> Criterion:
    return Criterion(type="person", label=name, value=name)


def build_genre(genre_ids: str) -> Criterion:
    entry = lexicon.GENRES.entry_by_id.get(genre_ids)
    label = entry.name if entry else genre_ids
    return Criterion(type="genre", label=capitalise_first(label), value=genre_ids)


def read_genre(text: str) -> list[Criterion]:
    """A subgenre such as "folk horror" is its genre, and a quality too."""
    entry = lexicon.GENRES.find_entry(text)
    is_plain = len(extract_terms(text)) == 1 or lexicon.GENRES.find_exact_entry(text)
    genres = [build_genre(entry.id)] if entry else []
    return genres if genres and is_plain else [*genres, build_quality(text)]


def read_kind(text: str) -> list[Criterion]:
    entry = lexicon.KINDS.find_entry(text)
    if entry is None:
        return [build_quality(text)]
    kind = Criterion(type="kind", label=capitalise_first(entry.name), value=entry.kind or entry.id)
    genres = [build_genre(entry.genre)] if entry.genre else []
    return [kind, *genres, *([build_quality(entry.id)] if entry.kind else [])]


def read_origin(text: str) -> list[Criterion]:
    entry = lexicon.ORIGINS.find_entry(text)
    origin = entry and Criterion(type="origin", label=entry.name, value=entry.id)
    return [origin or build_quality(text)]


def read_platform(text: str) -> list[Criterion]:
    entry = None if text.isdigit() else lexicon.PLATFORMS.find_entry(text)
    return [Criterion(type="platform", label=f"On {entry.name}", value=entry.id)] if entry else []


def read_age(text: str) -> list[Criterion]:
    age = parse_age(text)
    return [] if age is None else [Criterion(type="age", label=f"Suits age {age}", maximum=age)]


def read_company(text: str) -> list[Criterion]:
    entry = lexicon.COMPANY.find_entry(text)
    return [Criterion(type="company", label=entry.name, value=entry.id)] if entry else []


def read_wanted_phrase(text: str) -> list[Criterion]:
    if change := lexicon.AVAILABILITY_CHANGES.find_exact_entry(text):
        return [Criterion.model_validate({"type": change.id, "label": change.name})]
    return [] if text.lower() in FILLER_WORDS else [build_quality(text)]


def negate_criterion(criterion: Criterion, word: str = "No") -> Criterion:
    is_name = criterion.type in ("person", "origin", "platform")
    label = criterion.label if is_name else criterion.label.lower()
    word = "Not" if criterion.type in ("origin", "platform") else word
    label = "No subtitles" if criterion.value == "Foreign-language" else f"{word} {label}"
    return criterion.model_copy(update={"label": label, "is_negated": True})


def build_content_limit(topic_id: str, label: str, level: int = MILD_LEVEL) -> Criterion:
    return Criterion(type="content", label=label, value=topic_id, maximum=level, is_negated=True)


def resolve_conflicts(criteria: list[Criterion]) -> list[Criterion]:
    """A value that is both wanted and ruled out was misread, or is "scary but not too scary"."""
    banned = {item.value for item in criteria if item.is_negated and item.type == "genre"}
    criteria = [
        item for item in criteria if item.is_negated or banned.isdisjoint(item.value.split())
    ]
    wanted = {item.value for item in criteria if not item.is_negated}
    topics = {
        topic.id for value in wanted if (topic := lexicon.CONTENT_TOPICS.find_exact_entry(value))
    }
    return [
        item.model_copy(update={"maximum": MODERATE_LEVEL})
        if item.value in topics and item.maximum
        else item
        for item in criteria
        if not (item.is_negated and item.type != "content" and item.value in wanted)
    ]


def join_kind_spans(spans: list[Span]) -> list[Span]:
    """Make one span of "documentary film" or "TV show", which each name one kind."""
    joined: list[Span] = []
    for span in spans:
        if joined and span.follows_span and span.label == joined[-1].label == "kind":
            joined[-1] = replace(joined[-1], text=f"{joined[-1].text} {span.text}")
        else:
            joined.append(span)
    return joined


@dataclass(frozen=True)
class CriteriaBuilder:
    find_person: Callable[[str], str | None]
    years: YearReference
    typical_minutes: int | None = None
    """The median runtime of the titles on show."""
    maximum_minutes: int | None = None
    """The active limit, which a vague one does not loosen."""
    advisories: Sequence[Advisories] = ()
    """Of the titles than which "less scary" must be milder."""

    def build_criteria(self, spans: list[Span]) -> list[Criterion]:
        criteria: list[Criterion] = []
        for span in join_kind_spans(spans):
            found = self._read_span(span)
            is_compound = span.follows_span and criteria and found and span.label == "genre"
            if is_compound and criteria[-1].type == found[0].type == "genre":
                # "A crime comedy" needs both genres, where "crime or comedy" needs either.
                found[0] = build_genre(f"{criteria.pop().value} {found[0].value}")
            criteria += found
        return resolve_conflicts(criteria)

    def _read_span(self, span: Span) -> list[Criterion]:
        match span.label:
            case "time":
                return self._read_time(span)
            case "era":
                return self._read_era(span)
            case "person":
                name = self.find_person(span.text)
                return [build_person(name)] if name else []
            case "avoid":
                return [self._read_unwanted_phrase(span.text)]
            case "less":
                return [self._read_lesser_phrase(span.text)]
            case "low":
                return [Criterion(type="company", label="Comforting", value="low spirits")]
        read_text = READER_BY_LABEL.get(span.label)
        return read_text(span.text) if read_text else []

    def _read_time(self, span: Span) -> list[Criterion]:
        duration = parse_duration(span.text, span.prefix, self.typical_minutes)
        if duration.is_vague and "binge" in span.text.lower():
            return [build_quality(span.text)]
        if duration.scope == "weekend":
            return [Criterion(type="weekend", label="Done in a weekend")]
        is_looser = self.maximum_minutes and (duration.maximum or 0) > self.maximum_minutes
        if duration.is_vague and is_looser and duration.scope != "total":
            return []
        limit = Criterion(
            type=TYPE_BY_SCOPE.get(duration.scope, "runtime"),
            label=describe_duration(duration),
            minimum=duration.minimum,
            maximum=duration.maximum,
        )
        return [limit, SERIES] if duration.scope in ("episode", "seasons") else [limit]

    def _read_era(self, span: Span) -> list[Criterion]:
        era = parse_era(span.text, span.prefix, self.years)
        if era is None:
            return [build_quality(span.text)]
        label = describe_era(era)
        return [Criterion(type="era", label=label, minimum=era.first_year, maximum=era.last_year)]

    def _read_lesser_phrase(self, text: str) -> Criterion:
        topic = lexicon.find_content_topic(text)
        if topic is None or not topic.scales:
            return negate_criterion(build_quality(text), "Less")
        levels = [getattr(item, scale) for item in self.advisories for scale in topic.scales]
        level = max(min(levels, default=0) - 1, MILD_LEVEL)
        return build_content_limit(topic.id, f"Less {text.lower()}", level)

    def _read_unwanted_phrase(self, text: str) -> Criterion:
        for section, read_text in (
            (lexicon.GENRES, read_genre),
            (lexicon.KINDS, read_kind),
            (lexicon.ORIGINS, read_origin),
            (lexicon.PLATFORMS, read_platform),
        ):
            if section.find_exact_entry(text):
                return negate_criterion(read_text(text)[0])
        if topic := lexicon.find_content_topic(text):
            return build_content_limit(topic.id, f"No {topic.name}")
        name = self.find_person(text) if " " in text or text[0].isupper() else None
        if name and text.lower() in name.lower():
            return negate_criterion(build_person(name))
        return negate_criterion(build_quality(text))


READER_BY_LABEL: dict[str, Callable[[str], list[Criterion]]] = {
    "genre": read_genre,
    "kind": read_kind,
    "origin": read_origin,
    "platform": read_platform,
    "age": read_age,
    "company": read_company,
    "want": read_wanted_phrase,
}
