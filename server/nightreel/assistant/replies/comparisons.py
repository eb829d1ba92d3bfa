"""Takes a side between several titles."""

from nightreel.assistant.dialogue.criteria import format_duration
from nightreel.assistant.dialogue.turns import QuestionTurn, Topic
from nightreel.assistant.lexicon import CONTENT_TOPICS
from nightreel.assistant.replies.advisories import describe_levels
from nightreel.assistant.replies.draft import ReplyContext
from nightreel.assistant.replies.qualities import describe_traits, rank_quality
from nightreel.assistant.replies.reasons import find_closest_subject
from nightreel.assistant.replies.verdicts import find_verdict, list_liked_subjects
from nightreel.assistant.subjects import Subject
from nightreel.prose import capitalise_first, join_names

SCORE_BY_VERDICT = {"must-see": 3, "worth-it": 2, "mixed": 1, "skip": 0, None: 1}
TASTE_WEIGHT = 0.7


def measure_topic(context: ReplyContext, subject: Subject, topic: Topic) -> float:
    amount = rank_quality(context, subject, topic.text)
    if (content := CONTENT_TOPICS.find_entry(topic.text)) and subject.note.advisories:
        amount += sum(getattr(subject.note.advisories, scale) for scale in content.scales)
    return amount if topic.is_wanted else -amount


def get_runtime(subject: Subject) -> int | None:
    if (title := subject.title) is None:
        return None
    return title.total_runtime_min if title.kind == "series" else title.runtime_min


def order_options(context: ReplyContext, turn: QuestionTurn) -> list[Subject]:
    """Suitability comes first, then what the viewer asks about, and then merit and taste."""
    age = min((item.maximum for item in turn.audience if item.maximum is not None), default=99)
    is_timed = turn.is_time_short and all(map(get_runtime, turn.subjects))

    def score_option(subject: Subject) -> tuple[float, ...]:
        advisories, rating = subject.note.advisories, subject.title and subject.title.rating
        is_to_taste = find_closest_subject(context, subject, list_liked_subjects(context, turn))
        merit = SCORE_BY_VERDICT[find_verdict(subject)] + context.is_eligible(subject)
        return (
            -max(advisories.min_age - age, 0) if advisories else 0,
            sum(measure_topic(context, subject, topic) for topic in turn.topics),
            -(get_runtime(subject) or 0) * is_timed,
            merit + TASTE_WEIGHT * bool(is_to_taste) + (rating or 0) / 10,
        )

    return sorted(turn.subjects, key=score_option, reverse=True)


def describe_choice(context: ReplyContext, turn: QuestionTurn, options: list[Subject]) -> list[str]:
    winner, other = options[:2]
    wishes = [item.text if item.is_wanted else f"less {item.text}" for item in turn.topics[:2]]
    leads = (f"{winner.name}{{name}}, if you’re making me choose.", f"I’d go with {winner.name}.")
    answer = f"{capitalise_first(join_names(wishes))}? I’d give it to {winner.name}."
    sentences = [answer if wishes else context.choose_wording(*leads)]
    contents = filter(None, (CONTENT_TOPICS.find_entry(topic.text) for topic in turn.topics))
    scales = list(dict.fromkeys(scale for content in contents for scale in content.scales))
    advisories = [item.note.advisories for item in (winner, other) if item.note.advisories]
    if scales and len(advisories) == 2:
        levels, other_levels = (describe_levels(item, scales) for item in advisories)
        apart = f"It has {levels}, where {other.name} has {other_levels}."
        sentences.append(f"Both have {levels}, so it’s close." if levels == other_levels else apart)
    lengths = [format_duration(minutes) for minutes in map(get_runtime, options[:2]) if minutes]
    if turn.is_time_short and len(lengths) == 2:
        sentences.append(f"It runs {lengths[0]}, against {lengths[1]}.")
    traits = describe_traits(context, winner, other)
    if traits and (other_traits := describe_traits(context, other, winner)):
        sentences.append(f"With {winner.name}, think {traits}; with {other.name}, {other_traits}.")
    return sentences
