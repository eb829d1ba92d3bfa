"""A card's reason: what this title shares with this request, and then its pitch."""

from collections.abc import Sequence

from nightreel.assistant.dialogue.criteria import format_season_count
from nightreel.assistant.phrases import Phrase
from nightreel.assistant.ranking.preferences import Preferences
from nightreel.assistant.replies.draft import Card, ReplyContext
from nightreel.assistant.replies.wording import describe_premise
from nightreel.assistant.subjects import Subject
from nightreel.assistant.terms import build_phrase_key
from nightreel.prose import capitalise_first, end_sentence, join_names

MAX_HIGHLIGHT_COUNT = 3
MAX_SHARED_COUNT = 2
MIN_TERM_SHARE = 0.5
TERM_MATCH_WEIGHT = 0.7
MIN_MATCH_WEIGHT = 0.35


def find_matching_descriptor(subject: Subject, phrase: Phrase) -> str | None:
    """Return the shown descriptor, mood or studio of `subject` that is closest to `phrase`."""

    def score_descriptor(descriptor: str) -> float:
        key = build_phrase_key(descriptor)
        term_share = len(set(key.split()) & set(phrase.terms)) / max(len(phrase.terms), 1)
        is_partial_match = term_share >= MIN_TERM_SHARE
        term_score = TERM_MATCH_WEIGHT * term_share * is_partial_match
        return max(phrase.weight_by_tag.get(key, 0), term_score)

    note = subject.note
    moods = subject.title.moods if subject.title else []
    labels = [*note.descriptors, *filter(None, [note.studio, note.franchise]), *moods]
    best = max(labels, key=score_descriptor, default=None)
    return best if best and score_descriptor(best) >= MIN_MATCH_WEIGHT else None


def find_closest_subject(
    context: ReplyContext, subject: Subject, others: Sequence[Subject], min_count: int = 2
) -> tuple[Subject, list[str]] | None:
    """Return the one of `others` that shares most with `subject`, and what they share."""
    pairs = [
        (other, context.finder.list_shared_descriptors(subject, other))
        for other in others
        if other.index != subject.index
    ]
    other, shared = max(pairs, key=lambda pair: len(pair[1]), default=(subject, []))
    return (other, shared[:MAX_SHARED_COUNT]) if len(shared) >= min_count else None


def describe_limits(context: ReplyContext, subject: Subject) -> list[str]:
    """State what the card's own fields do not show."""
    title, state, sentences = subject.title, context.state, []
    if title is None:
        return []
    for person in (criterion.value for criterion in state.select_criteria("person")):
        if person in title.directors + title.cast:
            credit = "From" if person in title.directors else "With"
            sentences.append(end_sentence(f"{credit} {person}"))
    if title.kind == "series" and state.select_criteria("weekend", "total_runtime", "seasons"):
        if title.total_runtime_min:
            sentences.append(f"About {max(round(title.total_runtime_min / 60), 1)} hours in all.")
        elif title.seasons:
            sentences.append(f"It has {format_season_count(title.seasons)}.")
    return sentences


def list_matches(context: ReplyContext, preferences: Preferences, subject: Subject) -> list[str]:
    """Return the descriptors of `subject` that answer the wishes, and then the request's gist."""
    found = [find_matching_descriptor(subject, item.phrase) for item in preferences.wanted]
    by_key = {build_phrase_key(name): name for name in subject.note.descriptors}
    weights = preferences.gist.weight_by_tag
    found += map(by_key.get, sorted(weights, key=weights.__getitem__, reverse=True))
    genres = {criterion.value for criterion in context.state.select_criteria("genre")}
    return [name for name in dict.fromkeys(found) if name and name not in genres]


def build_card(context: ReplyContext, preferences: Preferences, subject: Subject) -> Card:
    finder = context.finder
    matches = list_matches(context, preferences, subject)[:MAX_HIGHLIGHT_COUNT]
    if preferences.seeds:
        closest = find_closest_subject(context, subject, preferences.seeds, min_count=1)
    else:
        liked = [] if preferences.wanted else context.viewer.liked_indices
        closest = find_closest_subject(context, subject, list(map(finder.get_subject, liked)))
    matches = list(map(finder.table.format_descriptor, matches or subject.note.descriptors[:2]))
    other, shared = closest or (None, [])
    likeness = ""
    if other:
        matches = [name for name in matches if name not in shared][: bool(preferences.wanted)]
        suffix = "" if preferences.seeds else ", which you loved"
        likeness = f"Like {other.name}{suffix}: {join_names(shared)}."
    matches[:1] = map(capitalise_first, matches[:1])
    sentences = [f"{', '.join(matches)}." if matches else "", likeness, describe_premise(subject)]
    reason = " ".join(filter(None, [*sentences, *describe_limits(context, subject)]))
    return Card(subject, reason or "It fits your limits.", shared + matches)
