"""Replies that suggest nothing: small talk, and requests that the phone answers."""

from nightreel.assistant.dialogue.turns import ChatTurn, ListTurn
from nightreel.assistant.lexicon import CONTENT_TOPICS, ORIGINS, EntryType, Section
from nightreel.assistant.replies.draft import Draft, ReplyContext
from nightreel.assistant.replies.wording import WORDINGS, describe_unknown_names
from nightreel.assistant.schemas import ListRequest
from nightreel.assistant.state import Criterion, CriterionType
from nightreel.prose import join_names

STARTER_PROMPTS = ["Surprise me", "Cheer me up", "I’ve got 90 minutes"]


def compose_chat(context: ReplyContext, turn: ChatTurn) -> Draft:
    is_recalled = turn.was_recalling and turn.intent in ("yes", "thanks")
    text = context.choose_wording(*WORDINGS["chat"]["recalled" if is_recalled else turn.intent])
    return Draft("chat", [text], prompts=[] if turn.intent == "distress" else STARTER_PROMPTS)


def find_entries(
    section: Section[EntryType], criteria: list[Criterion], criterion_type: CriterionType
) -> list[EntryType]:
    values = {criterion.value for criterion in criteria if criterion.type == criterion_type}
    return [entry for entry in section.entry_by_id.values() if entry.id in values]


def compose_list_reply(context: ReplyContext, turn: ListTurn) -> Draft:
    subjects = [subject for subject in turn.subjects if subject.title]
    if turn.intent == "list_save" and not subjects:
        names = [*turn.unknown_names, *(subject.name for subject in turn.subjects)]
        question = "Which title shall I add to your watchlist?"
        return Draft("chat", [describe_unknown_names(names) if names else question])
    chips = context.state.criteria if turn.intent == "list_pick" else []
    request = ListRequest.model_validate(
        {
            "action": turn.intent.removeprefix("list_"),
            "title_ids": [subject.key for subject in subjects],
            "content_topics": find_entries(CONTENT_TOPICS, chips, "content"),
            "origins": find_entries(ORIGINS, chips, "origin"),
        },
        from_attributes=True,
    )
    names_text = join_names([subject.name for subject in subjects])
    return Draft(
        "chat",
        [f"{names_text}, for your watchlist." if subjects else "That’s one for your own lists."],
        subjects=subjects,
        chips=chips,
        list_request=request,
    )
