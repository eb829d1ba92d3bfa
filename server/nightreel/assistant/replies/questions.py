"""Answers a question about one or more titles."""

from nightreel.assistant.dialogue.turns import QuestionTurn
from nightreel.assistant.replies.advisories import answer_content_question
from nightreel.assistant.replies.draft import Card, Draft, ReplyContext
from nightreel.assistant.replies.facts import STATEMENT_BY_INTENT, state_platforms
from nightreel.assistant.replies.opinions import compose_opinion
from nightreel.assistant.replies.reasons import build_card
from nightreel.assistant.replies.wording import (
    describe_access,
    describe_namesake,
    describe_premise,
    describe_unknown_names,
    format_title_prompt,
)
from nightreel.assistant.subjects import Subject

MAX_ANSWERED_SUBJECT_COUNT = 3


def answer_fact(context: ReplyContext, turn: QuestionTurn, subject: Subject) -> list[str]:
    if turn.intent == "content":
        return answer_content_question(turn, subject)
    if turn.intent == "where":
        return [state_platforms(context, subject)]
    if turn.intent == "why":
        summary = subject.note.review and subject.note.review.summary
        return [f"Why {subject.name}? {build_card(context, subject).reason}", summary or ""]
    statement = STATEMENT_BY_INTENT[turn.intent](subject)
    return [statement or f"I don’t have that on record for {subject.name}."]


def compose_facts(context: ReplyContext, turn: QuestionTurn) -> Draft:
    subjects = turn.subjects[:MAX_ANSWERED_SUBJECT_COUNT]
    sentences = [text for subject in subjects for text in answer_fact(context, turn, subject)]
    if len(subjects) == 1:
        sentences += [describe_namesake(subjects[0]), describe_access(context, subjects[0])]
    cards = [
        Card(subject, describe_premise(subject))
        for subject in subjects
        if context.is_eligible(subject) and subject.key not in turn.visible_keys
    ]
    prompts = ["Is it any good?", format_title_prompt("Something like", subjects[0])]
    return Draft("fact", sentences, cards, subjects, prompts)


def compose_answer(context: ReplyContext, turn: QuestionTurn) -> Draft:
    unknown = [describe_unknown_names(turn.unknown_names)] if turn.unknown_names else []
    if not turn.subjects:
        question = "Could it go by another name?" if unknown else "Which title do you mean?"
        return Draft("opinion" if turn.intent == "opinion" else "fact", [*unknown, question])
    draft = (compose_opinion if turn.intent == "opinion" else compose_facts)(context, turn)
    draft.sentences += unknown
    return draft
