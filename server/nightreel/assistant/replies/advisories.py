"""Answers a question about a title's content from the guide's advisories."""

from nightreel.assistant.dialogue.criteria import MODERATE_LEVEL
from nightreel.assistant.dialogue.turns import QuestionTurn
from nightreel.assistant.lexicon import ContentScale, ContentTopic, find_content_topic
from nightreel.assistant.phrase_index import parse_phrase
from nightreel.assistant.replies.reasons import find_matching_descriptor
from nightreel.assistant.state import Criterion
from nightreel.assistant.subjects import Subject
from nightreel.guide.schemas import Advisories
from nightreel.prose import join_names

LEVEL_WORDS = ("no", "mild", "moderate", "strong")
NOUN_BY_SCALE: dict[ContentScale, str] = {
    "violence": "violence",
    "gore": "gore",
    "scares": "scares",
    "sex": "sexual content",
    "language": "swearing",
}
SAD_TAGS = frozenset({"tearjerk", "bleak"})
SAD_MOODS = frozenset({"moving", "bittersweet", "dark"})


def describe_levels(advisories: Advisories, scales: list[ContentScale]) -> str:
    return join_names(
        [f"{LEVEL_WORDS[getattr(advisories, scale)]} {NOUN_BY_SCALE[scale]}" for scale in scales]
    )


def summarise_content(name: str, advisories: Advisories) -> str:
    top_level = max(getattr(advisories, scale) for scale in NOUN_BY_SCALE)
    if top_level == 0:
        return f"{name} has no violence, gore, scares, sex or swearing to speak of."
    level = min(top_level, MODERATE_LEVEL)
    scales = [scale for scale in NOUN_BY_SCALE if getattr(advisories, scale) >= level]
    return f"{name} has {describe_levels(advisories, scales)}."


def answer_topic(name: str, advisories: Advisories, topic: ContentTopic) -> str:
    if topic.scales:
        level = max(getattr(advisories, scale) for scale in topic.scales)
        lead = ("Rest easy.", "Only a little.", "A fair amount.", "Be warned.")[level]
        return f"{lead} {name} has {describe_levels(advisories, topic.scales)}."
    if notices := [notice for notice in topic.notices if notice in advisories.notices]:
        return f"Take care: my notes flag {join_names(notices)} in {name}."
    return f"My notes flag no {topic.name} in {name}."


def answer_quality(subject: Subject, text: str) -> str:
    phrase = parse_phrase(text)
    if subject.moods and not SAD_TAGS.isdisjoint(phrase.weight_by_tag):
        moods = [mood for mood in subject.moods if mood in SAD_MOODS]
        if moods:
            return f"It may well be: I’d call {subject.name} {join_names(moods)}."
        return f"I wouldn’t call {subject.name} a sad one: it’s {join_names(subject.moods)}."
    if descriptor := find_matching_descriptor(subject, phrase):
        return f"Yes: my notes on {subject.name} say “{descriptor}”."
    return f"I don’t know about “{text}”: my notes on {subject.name} don’t say."


def answer_audience(name: str, advisories: Advisories, audience: Criterion) -> str:
    if audience.maximum is not None:
        min_age = advisories.min_age
        advice = f"I’d say {name} suits {f'{min_age} and up' if min_age > 3 else 'any age'}"
        if audience.maximum >= min_age:
            return f"{advice}, so the age is no problem."
        is_close = min_age - audience.maximum <= 1
        return f"{'It’s borderline' if is_close else 'I wouldn’t'}: {advice}."
    levels = describe_levels(advisories, ["sex", "language"])
    if advisories.sex >= MODERATE_LEVEL:
        return f"Only if neither of you blushes easily: {name} has {levels}."
    return f"There’s little to blush at: {name} has {levels}."


def answer_content_question(turn: QuestionTurn, subject: Subject) -> list[str]:
    name, advisories = subject.name, subject.note.advisories
    if advisories is None:
        age_rating = subject.title and subject.title.age_rating
        rating = f" All I have is its age rating, {age_rating}." if age_rating else ""
        return [f"I don’t know: I have no content notes on {subject.name}.{rating}"]
    sentences = []
    for text in turn.topics:
        topic = find_content_topic(text)
        sentences.append(
            answer_topic(name, advisories, topic) if topic else answer_quality(subject, text)
        )
    if turn.audience:
        audience = min(turn.audience, key=lambda item: item.maximum or 99)
        sentences.append(answer_audience(name, advisories, audience))
    if not turn.topics and all(item.type == "age" for item in turn.audience):
        sentences.append(summarise_content("It" if sentences else name, advisories))
    if not turn.topics and not turn.audience:
        sentences.append(f"I’d say it suits {advisories.min_age} and up.")
    return list(dict.fromkeys(sentences))
