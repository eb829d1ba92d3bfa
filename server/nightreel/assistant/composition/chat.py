"""Replies that suggest nothing: small talk, and names that the catalogue lacks."""

from nightreel.assistant.composition.draft import Draft, ReplyContext
from nightreel.assistant.composition.wording import describe_request

TOPICS_WITHOUT_PROMPTS = ("distress", "goodbye")


def compose_chat(context: ReplyContext) -> Draft:
    topic = context.request.topic
    prompts = [] if topic in TOPICS_WITHOUT_PROMPTS else context.phrases.list_prompts("start")
    return Draft([context.phrases.render_phrase(f"chat.{topic}")], prompts)


def compose_unknown_title(context: ReplyContext, name: str) -> Draft:
    sentence = context.phrases.render_phrase("missing.title", unknown=name)
    return Draft([sentence], context.phrases.list_prompts("start"))


def compose_unknown_person(context: ReplyContext) -> Draft:
    phrases = context.phrases
    sentence = phrases.render_phrase("missing.person", unknown=context.request.unknown_person)
    if not context.request.select_criteria(
        "genre", "mood", "era", "topic", "person", "origin", "audience"
    ):
        return Draft(
            [sentence, phrases.render_phrase("missing.advice")], phrases.list_prompts("start")
        )
    offer = phrases.render_phrase("missing.offer", description=describe_request(context.request))
    return Draft([sentence, offer], phrases.list_prompts("relax", constraint="the name"))
