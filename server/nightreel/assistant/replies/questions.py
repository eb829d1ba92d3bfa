"""Answers a question about one or more titles."""

from nightreel.assistant.dialogue.turns import QuestionTurn
from nightreel.assistant.ranking.preferences import read_preferences
from nightreel.assistant.replies import wording
from nightreel.assistant.replies.advisories import answer_content_question
from nightreel.assistant.replies.draft import Card, Draft, ReplyContext
from nightreel.assistant.replies.facts import STATEMENT_BY_INTENT, state_platforms, state_rating
from nightreel.assistant.replies.opinions import answer_further_question, compose_opinion
from nightreel.assistant.replies.reasons import build_card
from nightreel.assistant.subjects import Subject

MAX_ANSWERED_SUBJECT_COUNT = 3


def answer_fact(context: ReplyContext, turn: QuestionTurn, subject: Subject) -> list[str]:
    if turn.intent == "content":
        return answer_content_question(context, turn, subject)
    if turn.intent == "opinion":
        return answer_further_question(context, turn, subject)
    if turn.intent == "where":
        return [state_platforms(context, subject)]
    if turn.intent == "why":
        summary = subject.note.review and subject.note.review.summary
        card = build_card(context, read_preferences(context.finder, context.state), subject)
        return [f"Why {subject.name}? {card.reason}", summary or ""]
    statement = STATEMENT_BY_INTENT[turn.intent](subject)
    return [statement or f"I don’t have that on record for {subject.name}."]


def compose_facts(context: ReplyContext, turn: QuestionTurn) -> Draft:
    subjects = turn.subjects[:MAX_ANSWERED_SUBJECT_COUNT]
    sentences = [text for subject in subjects for text in answer_fact(context, turn, subject)]
    if len(subjects) == 1:
        sentences += [
            wording.describe_namesake(subjects[0]),
            wording.describe_access(context, subjects[0]),
        ]
    cards = [
        Card(subject, wording.describe_premise(subject))
        for subject in subjects
        if context.is_eligible(subject) and subject.key not in turn.visible_keys
    ]
    prompts = ["Is it any good?", wording.format_likeness_prompt(subjects[0])]
    return Draft("fact", sentences, cards, subjects, prompts)


def compose_answer(context: ReplyContext, turn: QuestionTurn) -> Draft:
    unknown = [wording.describe_unknown_names(turn.unknown_names)] if turn.unknown_names else []
    if not turn.subjects:
        question = "Could it go by another name?" if unknown else "Which title do you mean?"
        return Draft("opinion" if turn.intent == "opinion" else "fact", [*unknown, question])
    is_unrated = turn.intent == "rating" and state_rating(turn.subjects[0]) is None
    is_opinion = turn.intent == "opinion" and not turn.is_repeat
    draft = (compose_opinion if is_opinion or is_unrated else compose_facts)(context, turn)
    draft.sentences += unknown
    if turn.names_season and turn.intent in ("opinion", "content"):
        draft.sentences.append("That’s for the series as a whole: I have no notes by season.")
    return draft
