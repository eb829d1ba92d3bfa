"""The built-in assistant: understand, constrain, rank and reply."""

from dataclasses import dataclass

from nightreel.api.scheduling import yield_to_other_requests
from nightreel.assistant.dialogue import turns
from nightreel.assistant.dialogue.conversation import Conversation
from nightreel.assistant.dialogue.dispatch import apply_reading
from nightreel.assistant.replies.chat import compose_chat, compose_list_reply
from nightreel.assistant.replies.draft import Draft, ReplyContext
from nightreel.assistant.replies.guesses import compose_guesses
from nightreel.assistant.replies.questions import compose_answer
from nightreel.assistant.replies.suggestions import compose_suggestions
from nightreel.assistant.schemas import AssistantCard, AssistantReply, AssistantRequest, ChatMessage
from nightreel.assistant.state import ConversationState
from nightreel.assistant.subjects import SubjectFinder
from nightreel.assistant.understanding.reader import MessageReader
from nightreel.assistant.understanding.reading import Reading
from nightreel.catalogue.source import CatalogueSource
from nightreel.recommendations.viewer import Viewer

# Without a state, the viewer's first message and this many of their latest are read again, up to
# this many characters in all.
MAX_REPLAYED_COUNT = 19
MAX_REPLAYED_LENGTH = 1_500


def compose_draft(context: ReplyContext, turn: turns.Turn) -> Draft:
    match turn:
        case turns.SuggestionTurn():
            return compose_suggestions(context, turn)
        case turns.SceneTurn():
            return compose_guesses(context)
        case turns.QuestionTurn():
            return compose_answer(context, turn)
        case turns.ListTurn():
            return compose_list_reply(context, turn)
        case turns.ChatTurn():
            return compose_chat(context, turn)


def build_reply(draft: Draft, state: ConversationState) -> AssistantReply:
    subject_titles = [subject.title for subject in draft.subjects if subject.title]
    card_titles = [card.subject.title for card in draft.cards if card.subject.title]
    return AssistantReply(
        intent=draft.intent,
        text=" ".join(filter(None, draft.sentences + draft.caveats)),
        cards=[
            AssistantCard(title_id=card.subject.key, reason=card.reason, highlights=card.highlights)
            for card in draft.cards
        ],
        subject_title_ids=[title.id for title in subject_titles],
        follow_up_prompts=draft.prompts,
        titles=list({title.id: title for title in subject_titles + card_titles}.values()),
        state=state,
        chips=draft.chips,
        opinion=draft.opinion,
        list_request=draft.list_request,
    )


def list_earlier_messages(request: AssistantRequest) -> list[ChatMessage]:
    """Return the messages before the last, led by the original request if they lack it."""
    is_included = any(message.text == request.original_request for message in request.messages)
    original = [] if is_included else [ChatMessage(role="user", text=request.original_request)]
    earlier = original + request.messages[:-1]
    indices = [index for index, message in enumerate(earlier) if message.role == "user"]
    skipped_indices = indices[1:-MAX_REPLAYED_COUNT]
    return [message for index, message in enumerate(earlier) if index not in skipped_indices]


@dataclass(frozen=True)
class AssistantEngine:
    catalogue: CatalogueSource
    reader: MessageReader

    def get_reply(self, request: AssistantRequest) -> AssistantReply:
        context, turn = self.read_turn(request)
        return build_reply(compose_draft(context, turn), context.state)

    def read_turn(
        self, request: AssistantRequest, reading: Reading | None = None
    ) -> tuple[ReplyContext, turns.Turn]:
        """Apply the last message to the state, as `reading` or else as the reader reads it."""
        finder = SubjectFinder(Viewer(self.catalogue.get_index(), request))
        conversation = self._restore_conversation(finder, request)
        turn: turns.Turn
        if request.is_state_edited:
            conversation.state.shown_title_ids, conversation.state.request_text = [], ""
            turn = turns.SuggestionTurn(is_follow_up=True)
        else:
            reading = reading or self.reader.read_message(request.messages[-1].text)
            turn = apply_reading(conversation, reading)
        return ReplyContext(finder, conversation.state, len(request.messages)), turn

    def _restore_conversation(
        self, finder: SubjectFinder, request: AssistantRequest
    ) -> Conversation:
        if request.state:
            conversation = Conversation(finder, request.state.model_copy())
            conversation.resume_with_cards([item.card_title_ids for item in request.messages])
            return conversation
        conversation = Conversation(finder, ConversationState())
        messages = list_earlier_messages(request)
        lengths = [len(message.text) for message in messages if message.role == "user"]
        is_too_long = sum(lengths) > MAX_REPLAYED_LENGTH
        max_length = MAX_REPLAYED_LENGTH // len(lengths) if is_too_long else None
        for message in messages:
            yield_to_other_requests()
            if message.role == "user":
                apply_reading(conversation, self.reader.read_message(message.text[:max_length]))
            else:
                conversation.record_cards(message.card_title_ids)
        return conversation
