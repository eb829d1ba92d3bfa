"""Answers a question about a title's content from the guide's advisories."""

from collections.abc import Sequence

from nightreel.assistant.dialogue.criteria import MODERATE_LEVEL
from nightreel.assistant.dialogue.turns import QuestionTurn
from nightreel.assistant.lexicon import ContentScale, ContentTopic, find_content_topic
from nightreel.assistant.replies.draft import ReplyContext
from nightreel.assistant.replies.qualities import judge_quality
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


def describe_levels(advisories: Advisories, scales: list[ContentScale]) -> str:
    words = [f"{LEVEL_WORDS[getattr(advisories, name)]} {NOUN_BY_SCALE[name]}" for name in scales]
    return join_names(words)


def summarise_content(name: str, advisories: Advisories) -> str:
    top_level = max(getattr(advisories, scale) for scale in NOUN_BY_SCALE)
    if top_level == 0:
        return f"{name} has no violence, gore, scares, sex or swearing to speak of."
    level = min(top_level, MODERATE_LEVEL)
    scales = [scale for scale in NOUN_BY_SCALE if getattr(advisories, scale) >= level]
    return f"{name} has {describe_levels(advisories, scales)}."


def describe_content(name: str, advisories: Advisories, topic: ContentTopic) -> str:
    if topic.scales:
        level = max(getattr(advisories, scale) for scale in topic.scales)
        lead = ("Rest easy.", "It’s mild.", "Take some care.", "Be warned.")[level]
        return f"{lead} {name} has {describe_levels(advisories, topic.scales)}."
    if notices := [notice for notice in topic.notices if notice in advisories.notices]:
        return f"Take care: my notes flag {join_names(notices)} in {name}."
    return f"My notes flag no {topic.name} in {name}."


def answer_topic(context: ReplyContext, subject: Subject, text: str) -> str | None:
    topic, advisories = find_content_topic(text), subject.note.advisories
    if topic and advisories:
        return describe_content(subject.name, advisories, topic)
    return judge_quality(context, subject, text)


def answer_audience(subject: Subject, audience: Sequence[Criterion]) -> list[str]:
    name, advisories = subject.name, subject.note.advisories
    if advisories is None or not audience:
        return []
    age = min((item.maximum for item in audience if item.maximum is not None), default=None)
    if age is not None:
        min_age = advisories.min_age
        advice = f"I’d say {name} suits {f'{min_age} and up' if min_age > 3 else 'any age'}"
        if age >= min_age:
            return [f"{advice}, so the age is no problem."]
        return [f"{'It’s borderline' if min_age - age <= 1 else 'I wouldn’t'}: {advice}."]
    levels = describe_levels(advisories, ["sex", "language", "violence"])
    if advisories.sex >= MODERATE_LEVEL:
        return [f"Only if neither of you blushes easily: {name} has {levels}."]
    return [f"There’s little to blush at: {name} has {levels}."]


def answer_content_question(
    context: ReplyContext, turn: QuestionTurn, subject: Subject
) -> list[str]:
    name, advisories = subject.name, subject.note.advisories
    if advisories is None:
        age_rating = subject.title and subject.title.age_rating
        rating = f" All I have is its age rating, {age_rating}." if age_rating else ""
        return [f"I don’t know: I have no content notes on {subject.name}.{rating}"]
    answers = {topic.text: answer_topic(context, subject, topic.text) for topic in turn.topics}
    sentences = [*filter(None, answers.values()), *answer_audience(subject, turn.audience)]
    if unknown := join_names([f"“{text}”" for text, answer in answers.items() if not answer]):
        sentences.append(f"I don’t know about {unknown}: my notes on {name} don’t say.")
    if not any(answers.values()) and all(item.type == "age" for item in turn.audience):
        sentences.append(summarise_content("It" if sentences else name, advisories))
    if not turn.audience:
        sentences.append(f"I’d say it suits {max(advisories.min_age, 3)} and up.")
    return list(dict.fromkeys(sentences))
