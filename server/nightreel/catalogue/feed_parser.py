"""Turns a feed's lines into the titles that its source may state."""

import datetime
from collections.abc import Collection, Iterable, Iterator

from nightreel.catalogue.feed_lines import ParsedLine, parse_line
from nightreel.catalogue.feed_problems import (
    MAX_PROBLEM_COUNT,
    FeedError,
    FeedProblem,
    WarningLog,
    build_feed_error,
)
from nightreel.catalogue.feed_schemas import FeedOffer, FeedTitle

MAX_SKIPPED_SHARE = 0.01
OPINION_FIELDS = ("review", "trivia")


def rank_window(offer: FeedOffer, today: datetime.date) -> tuple[bool, datetime.date, int]:
    """Order the windows of one offer: the longest current one, then upcoming, then expired."""
    first_day = max(offer.added_on or today, today)
    last_day = offer.leaving_on or datetime.date.max
    return offer.has_expired(today), first_day, -last_day.toordinal()


def is_continuation(window: FeedOffer, later_window: FeedOffer) -> bool:
    """Whether `later_window` outlasts `window`, with no day between them."""
    last_day = window.leaving_on or datetime.date.max
    gap = (later_window.added_on or datetime.date.min) - last_day
    return gap.days <= 1 and (later_window.leaving_on or datetime.date.max) > last_day


class FeedParser:
    """Parses one feed. `provider_platform_ids` is None for the operator's."""

    def __init__(self, provider_platform_ids: Collection[str] | None, today: datetime.date) -> None:
        self._provider_platform_ids = provider_platform_ids
        self._today = today
        self._first_lines: dict[str, tuple[int, int]] = {}
        self._problems: list[FeedProblem] = []
        self.warning_log = WarningLog()
        self.skipped_line_count = 0
        self.skipped_ids: set[str] = set()

    def parse_lines(self, lines: Iterable[str]) -> Iterator[FeedTitle]:
        """Yield the valid titles. Raise `FeedError` after the last if the feed is unusable."""
        line_count, is_truncated = 0, False
        for line_number, text in enumerate(lines, start=1):
            if not (content := text.strip()):
                continue
            line_count += 1
            line = parse_line(content, line_number)
            is_truncated = not line.is_json and not text.endswith("\n")
            self._check_repetition(line, hash(content))
            self._restrict_to_provider(line)
            self._select_windows(line)
            self._record_result(line)
            if line.title:
                yield line.title
        if not line_count:
            raise build_feed_error("The feed has no titles.")
        if self.skipped_line_count > MAX_SKIPPED_SHARE * line_count:
            message = (
                f"{self.skipped_line_count:,} of {line_count:,} lines are invalid, "
                f"which is more than {MAX_SKIPPED_SHARE:.0%}."
            )
            raise FeedError([*self._problems, FeedProblem(message)])
        if is_truncated:
            # Importing the first part of a file would end the offers in the rest.
            raise build_feed_error("The file ends in the middle of a line.", line.number)

    def _check_repetition(self, line: ParsedLine, content_hash: int) -> None:
        if line.title is None:
            return
        first_number, first_hash = self._first_lines.setdefault(
            line.title.id, (line.number, content_hash)
        )
        if first_number == line.number:
            return
        if first_hash == content_hash:
            line.warnings.clear()
            line.add_warning("ignored-line", f"Repeats line {first_number}.", "id")
        else:
            message = f"'{line.title.id}' is already on line {first_number}, with other content."
            line.problem = FeedProblem(message, line.number, "id")
        line.title = None

    def _restrict_to_provider(self, line: ParsedLine) -> None:
        title, platform_ids = line.title, self._provider_platform_ids
        if title is None or platform_ids is None:
            return
        for offer in title.availability:
            if offer.platform_id not in platform_ids:
                message = f"This provider does not supply '{offer.platform_id}'."
                line.add_warning("dropped-offer", message, "availability.platformId")
        title.availability = [
            offer for offer in title.availability if offer.platform_id in platform_ids
        ]
        if all(offer.has_expired(self._today) for offer in title.availability):
            message = "The line has no current or upcoming offer on this provider's platforms."
            line.add_warning("ignored-line", message, "availability")
            line.title = None
            return
        for name in OPINION_FIELDS:
            if getattr(title, name):
                line.add_warning("dropped-value", f"A provider's {name} is never used.", name)
                setattr(title, name, None)

    def _select_windows(self, line: ParsedLine) -> None:
        """Keep one offer per platform, region and type."""
        if line.title is None or len(line.title.availability) < 2:
            return
        offers_by_key: dict[tuple[str, str, str], FeedOffer] = {}
        for offer in sorted(line.title.availability, key=lambda o: rank_window(o, self._today)):
            key = (offer.platform_id, offer.region, offer.offer_type)
            kept_offer = offers_by_key.setdefault(key, offer)
            if is_continuation(kept_offer, offer):
                # A renewed licence would otherwise be announced as leaving.
                kept_offer.leaving_on = offer.leaving_on
            elif kept_offer != offer:
                message = f"Several offers for {', '.join(key)}. The current or next one is kept."
                line.add_warning("dropped-offer", message, "availability")
        line.title.availability = list(offers_by_key.values())

    def _record_result(self, line: ParsedLine) -> None:
        if line.problem is None:
            for kind, warning in line.warnings:
                self.warning_log.add_warning(kind, warning)
            return
        self.warning_log.add_warning("skipped-line", line.problem)
        self.skipped_line_count += 1
        if line.skipped_id:
            self.skipped_ids.add(line.skipped_id)
        if len(self._problems) < MAX_PROBLEM_COUNT:
            self._problems.append(line.problem)
