"""The typed request that parsing produces and the later stages read."""

from dataclasses import dataclass, field
from typing import Literal

from nightreel.assistant.schemas import Intent

Group = Literal[
    "kind", "genre", "mood", "topic", "era", "runtime", "origin", "person", "audience",
    "platform", "arrival", "acclaim", "score", "certificate", "occasion",
]  # fmt: skip
LabelField = Literal[
    "kinds", "genres", "moods", "themes", "stated_themes", "languages", "countries",
    "age_ratings", "directors", "cast",
]  # fmt: skip
NumberField = Literal[
    "years", "runtimes", "total_runtimes", "season_counts", "ratings", "vote_counts",
    "days_since_arrival", "days_until_leaving",
]  # fmt: skip


@dataclass(frozen=True)
class Condition:
    """A conjunction of tests on one title. An unknown number fails every bound."""

    has: dict[LabelField, list[str]] = field(default_factory=dict)
    has_all: dict[LabelField, list[str]] = field(default_factory=dict)
    only: dict[LabelField, list[str]] = field(default_factory=dict)
    lacks: dict[LabelField, list[str]] = field(default_factory=dict)
    present: LabelField | None = None
    missing: LabelField | None = None
    at_least: dict[NumberField, float] = field(default_factory=dict)
    at_most: dict[NumberField, float] = field(default_factory=dict)
    words: str = ""
    title_indices: tuple[int, ...] = ()
    platform_id: str | None = None


@dataclass(frozen=True)
class Criterion:
    """One thing that the viewer asked for. `data/criteria.toml` documents the fields."""

    group: Group
    label: str
    any_of: tuple[Condition, ...]
    noun: str = ""
    negated_label: str = ""
    negated_any_of: tuple[Condition, ...] = ()
    remarks: tuple[str, ...] = ()
    is_preference: bool = False
    is_negated: bool = False
    is_alternative: bool = False
    """It was joined to the previous criterion by "or"."""

    @property
    def excluded_label(self) -> str:
        return self.negated_label or self.noun or f"anything {self.label}"

    @property
    def display_label(self) -> str:
        return f"without {self.excluded_label}" if self.is_negated else self.label

    def list_labels(self, field_name: LabelField) -> list[str]:
        """Return the labels of `field_name` that the first condition requires."""
        condition = self.any_of[0]
        return condition.has.get(field_name, []) + condition.has_all.get(field_name, [])


@dataclass(frozen=True)
class TitleMention:
    title_index: int
    namesake_indices: tuple[int, ...] = ()
    """Other titles of the same name, best known first, when the viewer gave no year."""
    is_negated: bool = False


@dataclass(frozen=True)
class Request:
    intent: Intent
    criteria: tuple[Criterion, ...] = ()
    subjects: tuple[TitleMention, ...] = ()
    """The titles asked about or, for `similar`, the titles to resemble."""
    topic: str = ""
    """For `fact` and `chat`, the name of the cue that was matched."""
    extra_topics: tuple[str, ...] = ()
    """For `fact`, the further facts that the same message asks for."""
    description: str = ""
    """For `identify`, everything that the viewer has remembered so far."""
    unknown_title: str = ""
    """A title that the viewer named and the catalogue lacks."""
    unknown_person: str = ""
    unknown_quality: str = ""
    """A word that the viewer ruled out and that the catalogue cannot judge, such as "cheesy"."""
    rejected_indices: frozenset[int] = frozenset()
    """Titles that were already shown for this request, or that the viewer turned down."""
    avoids_taste: bool = False
    """The viewer wants a change from what they usually like."""
    is_unclear: bool = False
    """The message had words that were not understood, and nothing else to narrow the choice."""
    is_follow_up: bool = False

    @property
    def subject_indices(self) -> list[int]:
        return [subject.title_index for subject in self.subjects]

    def select_criteria(self, *groups: Group) -> list[Criterion]:
        """Return the criteria of `groups` that are not negated."""
        return [item for item in self.criteria if item.group in groups and not item.is_negated]

    def names_kind(self, kind: str) -> bool:
        return any(kind in item.list_labels("kinds") for item in self.select_criteria("kind"))
