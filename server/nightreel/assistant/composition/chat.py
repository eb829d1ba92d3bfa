"""Replies that suggest nothing: small talk, and names that the catalogue lacks."""

from nightreel.assistant.composition.draft import Draft, ReplyContext

TOPICS_WITHOUT_PROMPTS = ("distress", "goodbye")


def compose_chat(context: ReplyContext) -> Draft:
    topic = context.request.topic
    prompts = [] if topic in TOPICS_WITHOUT_PROMPTS else context.phrases.list_prompts("start")
    return Draft([context.phrases.render_phrase(f"chat.{topic}")], prompts)


def compose_unknown_name(context: ReplyContext) -> Draft:
    request = context.request
    key = "missing.person" if request.intent == "recommend" else "missing.title"
    sentence = context.phrases.render_phrase(key, unknown=request.unknown_name)
    return Draft([sentence], context.phrases.list_prompts("start"))
