"""What the last message asks for. Each type has one handler in `replies`."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from typing import Literal, get_args

from nightreel.assistant.state import Criterion
from nightreel.assistant.subjects import Subject
from nightreel.assistant.understanding.reading import MessageIntent

QuestionIntent = Literal[
    "opinion", "content", "director", "cast", "runtime", "year", "rating", "language", "awards",
    "trivia", "premise", "where", "ending", "why", "other_fact",
]  # fmt: skip
QUESTION_INTENTS: dict[str, QuestionIntent] = {name: name for name in get_args(QuestionIntent)}


@dataclass(frozen=True)
class SuggestionTurn:
    """The request itself is in the state's criteria."""

    is_follow_up: bool = False
    is_repeat: bool = False
    is_viewer_low: bool = False
    named_subjects: Sequence[Subject] = ()
    unknown_names: Sequence[str] = ()
    asks_for_crew: bool = False
    """A person is named as a writer, composer or the like, which no feed records."""


@dataclass(frozen=True)
class SceneTurn:
    """The clues are in the state's scene description."""


@dataclass(frozen=True)
class Topic:
    """The content or quality that a question is about."""

    text: str
    is_wanted: bool


@dataclass(frozen=True)
class QuestionTurn:
    intent: QuestionIntent
    subjects: Sequence[Subject]
    unknown_names: Sequence[str]
    liked_subjects: Sequence[Subject]
    disliked_subjects: Sequence[Subject]
    topics: Sequence[Topic]
    is_repeat: bool
    """It refers back to the title of the previous question, which was of the same kind."""
    is_time_short: bool
    names_season: bool
    audience: Sequence[Criterion]
    visible_keys: Collection[str]
    """The subjects that were already on show, and so need no second card."""


@dataclass(frozen=True)
class ListTurn:
    intent: MessageIntent
    subjects: Sequence[Subject] = ()
    unknown_names: Sequence[str] = ()


@dataclass(frozen=True)
class ChatTurn:
    intent: MessageIntent
    was_recalling: bool = False


Turn = SuggestionTurn | SceneTurn | QuestionTurn | ListTurn | ChatTurn
