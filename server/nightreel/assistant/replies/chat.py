"""Replies that suggest nothing: small talk, and requests that the phone answers."""

from nightreel.assistant.dialogue.turns import ChatTurn, ListTurn
from nightreel.assistant.lexicon import CONTENT_TOPICS, ORIGINS, EntryType, Section
from nightreel.assistant.replies.draft import Draft, ReplyContext
from nightreel.assistant.replies.wording import describe_unknown_names
from nightreel.assistant.schemas import ListRequest
from nightreel.assistant.state import Criterion, CriterionType
from nightreel.prose import join_names

STARTER_PROMPTS = ["Surprise me", "Cheer me up", "I’ve got 90 minutes"]
DISTRESS_REPLY = (
    "I’m so sorry you’re feeling this way. I’m only a film guide, and you deserve a person: please "
    "talk to someone you trust, or call a crisis line now (988 in the US and Canada, 116 123 in "
    "the UK and Ireland, or findahelpline.com). If you’re in danger, call your emergency number."
)
WORDINGS_BY_INTENT = {
    "greeting": (
        "Hello{name}. Give me a mood, a favourite or how long you’ve got, and I’ll do the rest.",
        "Lovely to see you{name}. What sort of evening is it?",
    ),
    "thanks": (
        "My pleasure{name}. Lights down, phone away.",
        "Any time{name}. Come back and tell me if I was right.",
    ),
    "help": (
        "I’m Nightreel’s film expert: a program, with a long set of notes. Ask me for a mood or "
        "something like a favourite, whether a title is worth it or suits the children, or to "
        "name a film from one scene. I only suggest what’s on your platforms.",
    ),
    "yes": ("Splendid. What are you in the mood for{name}?",),
    "no": ("Fair enough{name}. Tell me what would suit you better.",),
    "other": (
        "That one’s beyond me{name}: I only know films and television. What do you feel like?",
        "I didn’t follow that{name}. Try me with a mood, a title you loved or a scene you half "
        "remember.",
    ),
}


def compose_chat(context: ReplyContext, turn: ChatTurn) -> Draft:
    if turn.intent == "distress":
        return Draft("chat", [DISTRESS_REPLY])
    wordings = WORDINGS_BY_INTENT[turn.intent]
    if turn.was_recalling and turn.intent in ("yes", "thanks"):
        wordings = ("There’s no relief quite like it{name}. Glad we got there.",)
    return Draft("chat", [context.choose_wording(*wordings)], prompts=STARTER_PROMPTS)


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
