"""What composition works from, and what it produces."""

from dataclasses import dataclass, field

from nightreel.assistant.composition.phrasebook import Phrasebook
from nightreel.assistant.request import Request
from nightreel.catalogue.feed_schemas import Review
from nightreel.catalogue.schemas import Title
from nightreel.recommendations.viewer import Viewer

PARAGRAPH_BREAK = "\n\n"


@dataclass(frozen=True)
class TitleDetails:
    """Everything that a reply may say about a title. It has no plot and no keywords."""

    index: int
    title: Title
    review: Review | None
    trivia: str | None

    @property
    def dated_name(self) -> str:
        return f"{self.title.name} ({self.title.year})"


@dataclass(frozen=True)
class ReplyContext:
    viewer: Viewer
    request: Request
    phrases: Phrasebook


@dataclass(frozen=True)
class Draft:
    sentences: list[str]
    """Empty sentences are left out of the reply."""
    prompts: list[str]
    reason_by_index: dict[int, str] = field(default_factory=dict)
    """The cards, best first."""

    def join_sentences(self) -> str:
        paragraphs = " ".join(filter(None, self.sentences)).split(PARAGRAPH_BREAK)
        return PARAGRAPH_BREAK.join(filter(None, map(str.strip, paragraphs)))
