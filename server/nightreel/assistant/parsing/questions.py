"""Recognises a question about a title: a request for a fact or for an opinion."""

from dataclasses import replace

from nightreel.assistant.parsing.parsed_message import ParsedMessage
from nightreel.assistant.request import Request, TitleMention

MAX_SUBJECT_COUNT = 3
# "Is it a good comedy?" asks for an opinion, but "is it good for children?" asks for a fact.
FACTUAL_GROUPS = frozenset({"audience", "certificate", "person"})
CLOSING_CHAT_TOPICS = ("thanks", "solved", "app")


def _parse_explicit_question(message: ParsedMessage) -> Request:
    criteria = [replace(item, is_negated=False) for item in message.criteria]
    traits = tuple(item for item in criteria if item.group not in ("occasion", "acclaim"))
    groups = {item.group for item in traits}
    if message.fact_topic == "spoiler":
        return Request("fact", topic="spoiler")
    if groups & FACTUAL_GROUPS and message.has_cue("yes_no_question"):
        return Request("fact", traits, topic="trait")
    if message.has_cue("opinion", "compare") and (
        message.has_cue("worth") or not message.fact_topic
    ):
        return Request("opinion")
    if message.fact_topic or "platform" in groups:
        extra_topics = message.fact_topics[1:] if message.has_cue("second_question") else ()
        topic = message.fact_topic or "availability"
        return Request("fact", traits, topic=topic, extra_topics=extra_topics)
    return Request("fact", traits, topic="trait") if traits else Request("opinion")


def _parse_bare_name(message: ParsedMessage, previous: Request) -> Request | None:
    """A name alone asks for an opinion, and "and Jaws?" repeats the previous question."""
    if message.groups - {"kind"} or message.comparatives or message.has_cue("more", "similar"):
        return None
    if message.chat_topic in CLOSING_CHAT_TOPICS:
        return Request("chat", topic=message.chat_topic)
    if (
        message.makes_request
        or message.has_cue("liking", "seen")
        or any(item.is_negated for item in message.criteria)
    ):
        return None
    return (
        previous if previous.intent == "fact" and message.has_cue("refine") else Request("opinion")
    )


def parse_question(
    message: ParsedMessage, subjects: tuple[TitleMention, ...], previous: Request
) -> Request | None:
    if not (subjects or message.unknown_title) or message.has_cue("same_director", "same_actor"):
        return None
    question = None
    if message.asks_question or message.has_cue("compare"):
        is_search = message.has_cue("similar") and not message.has_cue("yes_no_question")
        if not is_search or message.fact_topic == "spoiler":
            question = _parse_explicit_question(message)
    elif not any(subject.is_negated for subject in subjects):
        question = _parse_bare_name(message, previous)
    if question is None or question.intent == "chat":
        return question
    unique_subjects = tuple({subject.title_index: subject for subject in subjects}.values())
    question = replace(
        question, subjects=unique_subjects[:MAX_SUBJECT_COUNT], unknown_title=message.unknown_title
    )
    was_question = previous.intent in ("opinion", "fact")
    is_same_subject = question.subject_indices == previous.subject_indices
    return replace(question, is_follow_up=was_question and is_same_subject)
