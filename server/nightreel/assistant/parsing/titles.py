"""The titles and franchises that a message names."""

from collections.abc import Sequence
from dataclasses import dataclass, field, replace

from nightreel.assistant.parsing.cues import NAME_CUES, compile_cue
from nightreel.assistant.parsing.negation import find_scope_starts, is_negated
from nightreel.assistant.parsing.title_finder import TitleFinder
from nightreel.assistant.parsing.utterance import CONSUMED, Span, Utterance
from nightreel.assistant.request import Condition, Criterion, TitleMention
from nightreel.catalogue.names import build_name_key
from nightreel.index.catalogue_index import CatalogueIndex

MAX_REPLY_LENGTH = 500
INDEFINITE_WORDS = ("a", "an", "any", "some", "no", "another", "best")
MEDIA_PATTERN = compile_cue("<media>")


@dataclass
class NamedTitles:
    mentions: list[TitleMention] = field(default_factory=list)
    franchises: list[tuple[Span, Criterion]] = field(default_factory=list)
    unknown_name: str = ""


def _build_franchise(
    utterance: Utterance, span: Span, snapshot: CatalogueIndex
) -> Criterion | None:
    """Read "a Harry Potter film" as any title whose name starts that way."""
    is_indefinite = utterance.get_word(span.start) in INDEFINITE_WORDS
    name_span = Span(span.start + is_indefinite, span.end)
    is_indefinite |= utterance.get_word(span.start - 1) in INDEFINITE_WORDS
    if not (
        is_indefinite and name_span.positions and utterance.matches_at(MEDIA_PATTERN, span.end)
    ):
        return None
    name = utterance.get_source(name_span)
    title_indices = snapshot.assistant.names.titles_by_key.get(build_name_key(name))
    if title_indices is None:
        return None
    return Criterion(
        "topic", f"in the {name.title()} series", (Condition(title_indices=title_indices),)
    )


def consume_titles(
    utterance: Utterance, snapshot: CatalogueIndex, shown_indices: Sequence[int]
) -> NamedTitles:
    titles = NamedTitles()
    scope_starts = find_scope_starts(utterance)
    # In "like the film Heat", "the film" belongs to the name and asks for no kind.
    suffixes = utterance.find_matches(NAME_CUES["lead_suffix"])
    start_by_suffix_end = {span.end: span.start for _, span in suffixes}
    for match in TitleFinder(utterance, snapshot, shown_indices).find_matches():
        span = Span(start_by_suffix_end.get(match.span.start, match.span.start), match.span.end)
        is_negative = is_negated(utterance, span, scope_starts)
        if franchise := _build_franchise(utterance, match.span, snapshot):
            titles.franchises.append((span, franchise))
        elif match.mention:
            titles.mentions.append(replace(match.mention, is_negated=is_negative))
        elif not (titles.unknown_name or is_negative):
            name = utterance.get_source(match.span)
            titles.unknown_name = name + ")" * (name.count("(") > name.count(")"))
        utterance.consume([span], CONSUMED if franchise else "TITLE")
    return titles


def find_dated_titles(text: str, snapshot: CatalogueIndex) -> list[int]:
    """Return the titles that a reply names in the form "Alien (1979)"."""
    utterance = Utterance(text[:MAX_REPLY_LENGTH])
    return [
        match.mention.title_index
        for match in TitleFinder(utterance, snapshot).find_matches()
        if match.mention and "(" in utterance.get_source(match.span)
    ]
