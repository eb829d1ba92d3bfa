"""The active request of a conversation. The phone stores it and sends it back."""

from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from nightreel.api.schemas import ApiModel

MAX_CRITERION_COUNT = 30
MAX_REMEMBERED_TITLE_COUNT = 300
MAX_DESCRIPTION_LENGTH = 5000
MAX_REQUEST_LENGTH = 1000
MAX_FOCUS_COUNT = 8
MAX_BOUND = 100_000

CriterionType = Literal[
    "runtime", "total_runtime", "seasons", "weekend", "era", "kind", "genre", "origin", "person",
    "platform", "age", "content", "arrival", "departure", "quality", "company", "title",
]  # fmt: skip
# These add to a title's score. Every other type is a limit, which filters.
PREFERENCE_TYPES: frozenset[CriterionType] = frozenset({"quality", "company", "title"})

ShortText = Annotated[str, StringConstraints(max_length=320)]
Bound = Annotated[int, Field(ge=-MAX_BOUND, le=MAX_BOUND)]


class Criterion(ApiModel):
    """One thing that the viewer asked for, shown as a chip."""

    type: CriterionType
    label: ShortText
    value: ShortText = Field(
        default="",
        description="A kind, platform id, name or phrase. Genres that must all hold are "
        "separated by spaces.",
    )
    minimum: Bound | None = Field(default=None, description="Minutes, seasons or a year.")
    maximum: Bound | None = Field(default=None, description="The same, an age or a content level.")
    is_negated: bool = False

    @property
    def is_limit(self) -> bool:
        return self.type not in PREFERENCE_TYPES


class ConversationState(ApiModel):
    criteria: list[Criterion] = Field(
        default_factory=list,
        max_length=MAX_CRITERION_COUNT,
        description="Limits of one type are alternatives, unless they are negated.",
    )
    request_text: str = Field(
        default="",
        max_length=MAX_REQUEST_LENGTH,
        description="The message that began the request, without its limits, titles and what it "
        "rules out. It is emptied when the viewer drops a criterion.",
    )
    scene_description: str | None = Field(
        default=None,
        max_length=MAX_DESCRIPTION_LENGTH,
        description="The clues so far, while the viewer is recalling a title.",
    )
    scene_hints: list[Criterion] = Field(
        default_factory=list,
        max_length=MAX_CRITERION_COUNT,
        description="The era, genre, kind, origin and people of the scene. They do not filter.",
    )
    focus_keys: list[ShortText] = Field(
        default_factory=list,
        max_length=MAX_FOCUS_COUNT,
        description="The titles last asked about or guessed, to which “it” refers.",
    )
    last_question: ShortText | None = Field(
        default=None, description="The intent that “and the third?” repeats."
    )
    shown_title_ids: list[ShortText] = Field(
        default_factory=list,
        max_length=MAX_REMEMBERED_TITLE_COUNT,
        description="Shown for the active request, and so not repeated.",
    )
    named_title_ids: list[ShortText] = Field(
        default_factory=list,
        max_length=MAX_REMEMBERED_TITLE_COUNT,
        description="Named as seen, liked or disliked, and so never suggested.",
    )
    relaxable_type: CriterionType | None = Field(
        default=None, description="The limit that the last reply offered to drop."
    )

    def select_criteria(self, *types: CriterionType, is_negated: bool = False) -> list[Criterion]:
        return [
            criterion
            for criterion in self.criteria
            if criterion.type in types and criterion.is_negated == is_negated
        ]
