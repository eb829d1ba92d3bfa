"""Recognises a question about a title: a request for a fact or for an opinion."""

from dataclasses import replace

from nightreel.assistant.parsing.message import ParsedMessage
from nightreel.assistant.request import Request, TitleMention

MAX_SUBJECT_COUNT = 3
# "Is it a good comedy?" asks for an opinion, but "is it good for children?" asks for a fact.
FACTUAL_GROUPS = ("audience", "person")


def _parse_topic(message: ParsedMessage, previous: Request) -> Request | None:
    criteria = tuple(replace(item, is_negated=False) for item in message.criteria)
    traits = tuple(item for item in criteria if item.group not in ("occasion", "acclaim"))
    has_factual_trait = any(item.group in FACTUAL_GROUPS for item in traits)
    if message.fact_topic == "spoiler":
        return Request("fact", topic="spoiler")
    if message.has_cue("similar") and not message.has_cue("yes_no_question"):
        return None
    if has_factual_trait and message.has_cue("yes_no_question"):
        return Request("fact", traits, topic="trait")
    if message.fact_topic:
        return Request("fact", criteria, topic=message.fact_topic)
    if message.has_cue("opinion", "compare"):
        return Request("opinion")
    if message.has_cue("yes_no_question"):
        return Request("fact", traits, topic="trait") if traits else Request("opinion")
    is_search = message.has_cue("liking", "seen", "recommend", "request", "more")
    if is_search or traits or message.comparatives:
        return None
    # A bare name asks for an opinion, and "and Jaws?" repeats the previous question.
    return (
        previous if previous.intent == "fact" and message.has_cue("refine") else Request("opinion")
    )


def parse_question(
    message: ParsedMessage, subjects: tuple[TitleMention, ...], previous: Request
) -> Request | None:
    if not (subjects or message.unknown_title):
        return None
    is_explicit = bool(message.fact_topic) or message.has_cue("opinion", "yes_no_question")
    if not is_explicit and subjects and all(subject.is_negated for subject in subjects):
        return None
    if (
        not is_explicit
        and message.chat_topic in ("thanks", "solved", "app")
        and not message.has_cue("similar", "more", "request")
    ):
        return Request("chat", topic=message.chat_topic)
    question = _parse_topic(message, previous)
    if question is None:
        return None
    unique_subjects = tuple({subject.title_index: subject for subject in subjects}.values())
    return replace(
        question, subjects=unique_subjects[:MAX_SUBJECT_COUNT], unknown_name=message.unknown_title
    )
