"""What every handler receives and returns."""

from collections.abc import Sequence
from dataclasses import dataclass, field

from nightreel.assistant.schemas import Intent, ListRequest, Opinion
from nightreel.assistant.state import ConversationState, Criterion
from nightreel.assistant.subjects import Subject, SubjectFinder
from nightreel.recommendations.viewer import Viewer


@dataclass(frozen=True)
class ReplyContext:
    finder: SubjectFinder
    state: ConversationState
    message_count: int
    proposed_indices: Sequence[int] = ()
    """Titles to rank first, if they pass every check."""

    @property
    def viewer(self) -> Viewer:
        return self.finder.viewer

    def choose_wording(self, *alternatives: str, seed: int = 0) -> str:
        """The choice varies with the day and the turn. `{name}` is ", Maya" or nothing."""
        offset = seed + self.viewer.today + len(self.state.criteria)
        wording = alternatives[(offset + self.message_count // 2) % len(alternatives)]
        first_name = self.viewer.context.first_name
        return wording.replace("{name}", f", {first_name}" if first_name else "")

    def is_eligible(self, subject: Subject) -> bool:
        return subject.title is not None and bool(self.viewer.is_eligible[subject.index])


@dataclass(frozen=True)
class Card:
    subject: Subject
    reason: str
    highlights: list[str] = field(default_factory=list)


@dataclass
class Draft:
    intent: Intent
    sentences: list[str]
    cards: list[Card] = field(default_factory=list)
    subjects: Sequence[Subject] = ()
    prompts: list[str] = field(default_factory=list)
    chips: list[Criterion] = field(default_factory=list)
    caveats: list[str] = field(default_factory=list)
    """What was and was not checked. They follow `sentences`, and are never reworded."""
    opinion: Opinion | None = None
    list_request: ListRequest | None = None
