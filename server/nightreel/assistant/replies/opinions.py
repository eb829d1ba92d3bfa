"""A verdict on one title, or a choice between several."""

from dataclasses import replace

from nightreel.assistant.dialogue.turns import QuestionTurn
from nightreel.assistant.lexicon import CONTENT_TOPICS
from nightreel.assistant.phrase_index import parse_phrase
from nightreel.assistant.replies.advisories import answer_content_question
from nightreel.assistant.replies.draft import Card, Draft, ReplyContext
from nightreel.assistant.replies.reasons import find_closest_subject
from nightreel.assistant.replies.wording import (
    describe_access,
    describe_namesake,
    describe_premise,
    format_title_prompt,
)
from nightreel.assistant.schemas import Opinion
from nightreel.assistant.subjects import Subject
from nightreel.guide.schemas import Verdict
from nightreel.prose import join_names

MIN_RATING_BY_VERDICT: dict[Verdict, float] = {
    "must-see": 8.2,
    "worth-it": 6.8,
    "mixed": 5.5,
    "skip": 0,
}
SCORE_BY_VERDICT = {"must-see": 3, "worth-it": 2, "mixed": 1, "skip": 0, None: 1}
# In a comparison, a wanted quality outweighs the verdict, which outweighs taste.
QUALITY_WEIGHT = 6
TASTE_WEIGHT = 0.7
WORDINGS_BY_VERDICT = {
    "must-see": (
        "Yes, without hesitation{name}.",
        "Oh, yes{name}. Clear the evening.",
        "It’s the real thing{name}.",
    ),
    "worth-it": ("Yes, it’s well worth your time{name}.", "I’d happily recommend it{name}."),
    "mixed": ("I’m in two minds about it{name}.", "It’s a maybe from me{name}."),
    "skip": ("No{name}. I’d skip it.", "It’s a no from me{name}: I’d skip it."),
}


def find_verdict(subject: Subject) -> Verdict | None:
    """Return the review's verdict, or else the one that viewers' ratings imply."""
    if subject.note.review:
        return subject.note.review.verdict
    if subject.title is None or subject.title.rating is None:
        return None
    rating = subject.title.rating
    return next(name for name, minimum in MIN_RATING_BY_VERDICT.items() if rating >= minimum)


def list_liked_subjects(context: ReplyContext, turn: QuestionTurn) -> list[Subject]:
    liked = map(context.finder.get_subject, context.viewer.liked_indices)
    return [*turn.liked_subjects, *liked]


def relate_to_taste(context: ReplyContext, turn: QuestionTurn, subject: Subject) -> str:
    closest = find_closest_subject(context, subject, list_liked_subjects(context, turn))
    if closest is None:
        return ""
    liked, shared = closest
    if find_verdict(subject) in ("skip", "mixed"):
        return f"It has some of {liked.name} in it ({', '.join(shared)}), but expect less."
    return f"You loved {liked.name}, and they have plenty in common: {join_names(shared)}."


def describe_evidence(subject: Subject) -> str:
    if subject.note.review:
        return subject.note.review.summary or ""
    rating = subject.title and subject.title.rating
    basis = f"so I’m going by viewers, who give it {rating:.1f} out of 10" if rating else "either"
    missing = "I haven’t reviewed it" if rating else "I have no review of it, and no rating"
    return f"{describe_premise(subject)} {missing}{', ' if rating else ' '}{basis}."


def score_option(context: ReplyContext, turn: QuestionTurn, subject: Subject) -> float:
    score = SCORE_BY_VERDICT[find_verdict(subject)] + context.is_eligible(subject)
    if subject.title is None:
        return score
    phrases, advisories = context.viewer.catalogue.assistant.phrases, subject.note.advisories
    for text in turn.topics:
        match = phrases.match_phrase(parse_phrase(text))
        score += QUALITY_WEIGHT * (match.strength[subject.index] + match.meaning[subject.index])
        if (topic := CONTENT_TOPICS.find_exact_entry(text)) and advisories:
            score += QUALITY_WEIGHT * sum(getattr(advisories, scale) for scale in topic.scales)
    ages = [audience.maximum for audience in turn.audience if audience.maximum is not None]
    if ages and advisories and advisories.min_age > min(ages):
        score -= QUALITY_WEIGHT
    is_to_taste = find_closest_subject(context, subject, list_liked_subjects(context, turn))
    return score + TASTE_WEIGHT * bool(is_to_taste) + (subject.title.rating or 0) / 10


def describe_runner_up(context: ReplyContext, subject: Subject) -> str:
    reservations = subject.note.review.reservations if subject.note.review else []
    sentences = [describe_evidence(subject), *reservations[:1], describe_access(context, subject)]
    return " ".join(filter(None, [f"As for {subject.name}?", *sentences]))


def compose_opinion(context: ReplyContext, turn: QuestionTurn) -> Draft:
    subjects = sorted(turn.subjects, key=lambda subject: -score_option(context, turn, subject))
    subject, verdict = subjects[0], find_verdict(subjects[0])
    if len(subjects) > 1 and turn.topics:
        lead = f"For “{turn.topics[0]}”, I’d give it to {subject.name}."
    elif len(subjects) > 1:
        lead = context.choose_wording(
            f"{subject.name}{{name}}, if you’re making me choose.", f"I’d go with {subject.name}."
        )
    elif verdict:
        wording = context.choose_wording(*WORDINGS_BY_VERDICT[verdict], seed=subject.index)
        lead = f"{subject.name}? {wording}"
    else:
        lead = f"I can’t honestly call {subject.name}."
    sentences = [lead, describe_evidence(subject), relate_to_taste(context, turn, subject)]
    if turn.audience:
        sentences += answer_content_question(replace(turn, topics=[]), subject)[:1]
    sentences += [describe_namesake(subject), describe_access(context, subject)]
    sentences += [describe_runner_up(context, other) for other in subjects[1:3]]
    context.state.focus_keys = [subject.key]
    draft = Draft(
        "opinion",
        sentences,
        cards=[Card(subject, describe_premise(subject))] if context.is_eligible(subject) else [],
        subjects=subjects[:3],
        prompts=[
            "What’s it about?",
            "Who’s in it?",
            format_title_prompt("Something like", subject),
        ],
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
        draft.sentences = [
            *sentences[:2],
            review.strengths[0],
            f"The catch? {review.reservations[0]} Best for {review.audience}.",
            *sentences[2:],
        ]
    return draft
