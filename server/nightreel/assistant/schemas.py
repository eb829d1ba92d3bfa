"""Request and response models of the assistant route."""

from typing import Annotated, Literal

from pydantic import Field, field_validator

from nightreel.api.schemas import ApiModel, RecommendationRequest, TitleId
from nightreel.assistant.lexicon import ContentScale
from nightreel.assistant.state import ConversationState, Criterion
from nightreel.catalogue.schemas import Title
from nightreel.guide.schemas import ContentNotice, Verdict

MAX_MESSAGE_LENGTH = 5000
MAX_MESSAGE_COUNT = 40
MAX_CARD_COUNT = 8

Intent = Literal["recommend", "similar", "opinion", "identify", "fact", "chat"]
MessageText = Annotated[str, Field(max_length=MAX_MESSAGE_LENGTH)]


class ChatMessage(ApiModel):
    role: Literal["user", "assistant"]
    text: MessageText
    card_title_ids: list[TitleId] = Field(
        default_factory=list,
        max_length=MAX_CARD_COUNT,
        description="The cards that the viewer saw, in order.",
    )


class AssistantRequest(RecommendationRequest):
    original_request: MessageText
    messages: list[ChatMessage] = Field(
        min_length=1,
        max_length=MAX_MESSAGE_COUNT,
        description="Oldest first. The last message is the one to answer.",
    )
    state: ConversationState | None = Field(
        default=None,
        description="From the previous reply. Without it, the earlier messages are read again.",
    )
    is_state_edited: bool = Field(
        default=False,
        description="The viewer removed a chip from `state`, which is answered as it stands.",
    )

    @field_validator("messages")
    @classmethod
    def check_last_role(cls, messages: list[ChatMessage]) -> list[ChatMessage]:
        if messages[-1].role != "user":
            raise ValueError("the last message must have the role 'user'")
        return messages


class AssistantCard(ApiModel):
    title_id: str
    reason: str
    highlights: list[str] = Field(
        default_factory=list, description="The key words of `reason`, as they appear in it."
    )


class Opinion(ApiModel):
    """The review of a subject title, to be shown in place of `text`, which says the same."""

    title_id: str
    verdict: Verdict
    summary: str
    strength: str
    reservation: str
    audience: str


class ContentTopicDefinition(ApiModel):
    """The advisories that a `content` criterion with the value `id` limits."""

    id: str
    scales: list[ContentScale]
    notices: list[ContentNotice]


class OriginDefinition(ApiModel):
    """What an `origin` criterion with the value `id` matches."""

    id: str
    languages: list[str]
    countries: list[str] = Field(description="For a title or an origin without a language.")
    is_complement: bool


class ListRequest(ApiModel):
    """A request about the viewer's own lists, which the phone answers in place of `text`."""

    action: Literal["pick", "leaving", "continue", "save"]
    title_ids: list[str] = Field(description="For `save`, the titles to add to the watchlist.")
    content_topics: list[ContentTopicDefinition] = Field(
        default_factory=list, description="For `pick`, those that `chips` name."
    )
    origins: list[OriginDefinition] = Field(
        default_factory=list, description="For `pick`, those that `chips` name."
    )


class AssistantReply(ApiModel):
    intent: Intent
    text: str
    cards: list[AssistantCard] = Field(max_length=MAX_CARD_COUNT, description="Best first.")
    subject_title_ids: list[str] = Field(
        description="The titles asked about or, for `identify`, up to three guesses, best first."
    )
    follow_up_prompts: list[str]
    titles: list[Title] = Field(description="Every card and subject title.")
    state: ConversationState = Field(default_factory=ConversationState)
    chips: list[Criterion] = Field(
        default_factory=list, description="The criteria of `state` that this reply applied."
    )
    opinion: Opinion | None = None
    list_request: ListRequest | None = None
