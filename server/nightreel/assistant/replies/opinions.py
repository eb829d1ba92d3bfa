"""A verdict on one title, or a choice between several."""

from dataclasses import replace

from nightreel.assistant.dialogue.turns import QuestionTurn
from nightreel.assistant.replies import wording
from nightreel.assistant.replies.advisories import answer_audience, answer_topic
from nightreel.assistant.replies.comparisons import describe_choice, order_options
from nightreel.assistant.replies.draft import Card, Draft, ReplyContext
from nightreel.assistant.replies.verdicts import describe_evidence, find_verdict, relate_to_taste
from nightreel.assistant.schemas import Opinion
from nightreel.assistant.subjects import Subject


def describe_runner_up(context: ReplyContext, subject: Subject) -> str:
    sentences = [describe_evidence(subject), wording.describe_access(context, subject)]
    return " ".join(filter(None, [f"As for {subject.name}?", *sentences]))


def describe_verdict(context: ReplyContext, subject: Subject) -> str:
    verdict = find_verdict(subject)
    if verdict is None:
        return f"I can’t honestly call {subject.name}."
    text = context.choose_wording(*wording.WORDINGS["verdicts"][verdict], seed=subject.index)
    return f"{subject.name}? {text}"


def answer_further_question(
    context: ReplyContext, turn: QuestionTurn, subject: Subject
) -> list[str]:
    """The review was given already."""
    answers = [answer_topic(context, subject, topic.text) for topic in turn.topics]
    sentences = [*filter(None, answers), *answer_audience(subject, turn.audience)]
    reservations = subject.note.review.reservations[:1] if subject.note.review else []
    doubts = [f"My one reservation stands. {text}" for text in reservations]
    return sentences or ["My notes don’t go into that.", *doubts]


def compose_opinion(context: ReplyContext, turn: QuestionTurn) -> Draft:
    subjects = order_options(context, turn)
    if len({item.name for item in subjects}) < len(subjects):
        subjects = [replace(s, name=f"{s.name} ({s.year})") if s.title else s for s in subjects]
    subject = subjects[0]
    if len(subjects) > 1:
        opening = [*describe_choice(context, turn, subjects), describe_evidence(subject)]
    else:
        opening = [describe_verdict(context, subject), describe_evidence(subject)]
        opening += [answer_topic(context, subject, topic.text) or "" for topic in turn.topics[:2]]
    closing = [relate_to_taste(context, turn, subject), *answer_audience(subject, turn.audience)]
    closing += [wording.describe_namesake(subject), wording.describe_access(context, subject)]
    closing += [describe_runner_up(context, other) for other in subjects[1:3]]
    sentences = opening + closing
    context.state.focus_keys = [item.key for item in subjects]
    draft = Draft(
        "opinion",
        sentences,
        cards=[Card(subject, wording.describe_premise(subject))]
        if context.is_eligible(subject)
        else [],
        subjects=subjects[:3],
        prompts=["What’s it about?", "Who’s in it?", wording.format_likeness_prompt(subject)],
    )
    review = subject.note.review
    if review and review.strengths and review.reservations and review.audience:
        if subject.title:
            draft.opinion = Opinion(
                title_id=subject.title.id,
                verdict=review.verdict,
                summary=" ".join(filter(None, sentences)),
                strength=review.strengths[0],
                reservation=review.reservations[0],
                audience=review.audience,
            )
        catch = f"The catch? {review.reservations[0]} Best for {review.audience}."
        draft.sentences = [*opening, review.strengths[0], catch, *closing]
    return draft
