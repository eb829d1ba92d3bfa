"""What the guide makes of a title, and how that bears on the viewer's taste."""

from nightreel.assistant.dialogue.turns import QuestionTurn
from nightreel.assistant.replies.draft import ReplyContext
from nightreel.assistant.replies.reasons import find_closest_subject
from nightreel.assistant.replies.wording import describe_premise
from nightreel.assistant.subjects import Subject
from nightreel.guide.schemas import Verdict
from nightreel.prose import join_names

MIN_RATING_BY_VERDICT: dict[Verdict, float] = {
    "must-see": 8.2, "worth-it": 6.8, "mixed": 5.5, "skip": 0,
}  # fmt: skip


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
    if closest := find_closest_subject(context, subject, turn.disliked_subjects):
        return f"Be warned that it resembles {closest[0].name}: {join_names(closest[1])}."
    if turn.disliked_subjects and subject.note.descriptors:
        return f"Don’t let {turn.disliked_subjects[0].name} put you off: they share little."
    closest = find_closest_subject(context, subject, list_liked_subjects(context, turn))
    if closest is None:
        return (
            f"It has little in common with {turn.liked_subjects[0].name}."
            if turn.liked_subjects
            else ""
        )
    liked, shared = closest
    if find_verdict(subject) in ("skip", "mixed"):
        return f"It has some of {liked.name} in it ({', '.join(shared)}), but expect less."
    if liked in turn.liked_subjects:
        return f"It has plenty in common with {liked.name}: {join_names(shared)}."
    return f"You loved {liked.name}, and they have plenty in common: {join_names(shared)}."


def describe_evidence(subject: Subject) -> str:
    if subject.note.review:
        return subject.note.review.summary or ""
    rating = subject.title and subject.title.rating
    basis = f"so I’m going by viewers, who give it {rating:.1f} out of 10" if rating else "either"
    missing = "I haven’t reviewed it" if rating else "I have no review of it, and no rating"
    return f"{describe_premise(subject)} {missing}{', ' if rating else ' '}{basis}."
