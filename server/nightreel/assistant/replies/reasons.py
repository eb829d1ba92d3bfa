"""A card's reason: what this title shares with this request, and then its pitch."""

from collections.abc import Sequence

from nightreel.assistant.dialogue.criteria import format_season_count
from nightreel.assistant.phrase_index import Phrase
from nightreel.assistant.ranking.preferences import list_wanted_phrases
from nightreel.assistant.replies.draft import Card, ReplyContext
from nightreel.assistant.replies.wording import describe_premise
from nightreel.assistant.subjects import Subject
from nightreel.assistant.terms import build_phrase_key
from nightreel.prose import capitalise_first, end_sentence, join_names

MAX_HIGHLIGHT_COUNT = 3
MAX_SHARED_COUNT = 2
MIN_TERM_SHARE = 0.5
TERM_MATCH_WEIGHT = 0.7


def find_matching_descriptor(subject: Subject, phrase: Phrase) -> str | None:
    """Return the shown descriptor, mood or studio of `subject` that is closest to `phrase`."""

    def score_descriptor(descriptor: str) -> float:
        key = build_phrase_key(descriptor)
        term_share = len(set(key.split()) & set(phrase.terms)) / max(len(phrase.terms), 1)
        is_partial_match = term_share >= MIN_TERM_SHARE
        return phrase.weight_by_tag.get(key) or TERM_MATCH_WEIGHT * term_share * is_partial_match

    note = subject.note
    labels = [*note.descriptors, *filter(None, [note.studio, note.franchise])]
    best = max([*labels, *subject.moods], key=score_descriptor, default=None)
    return best if best and score_descriptor(best) else None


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
            sentences.append(
                end_sentence(f"{'From' if person in title.directors else 'With'} {person}")
            )
    if title.kind == "series" and state.select_criteria("weekend", "total_runtime", "seasons"):
        if title.total_runtime_min:
            sentences.append(f"About {max(round(title.total_runtime_min / 60), 1)} hours in all.")
        elif title.seasons:
            sentences.append(f"Just {format_season_count(title.seasons)}.")
    return sentences


def build_card(context: ReplyContext, subject: Subject) -> Card:
    finder, state = context.finder, context.state
    phrases = [wanted.phrase for wanted in list_wanted_phrases(state)]
    found = [find_matching_descriptor(subject, phrase) for phrase in phrases]
    genres = {criterion.value for criterion in state.select_criteria("genre")}
    matches = [item for item in dict.fromkeys(found) if item and item not in genres]
    matches = list(map(finder.table.format_descriptor, matches[:MAX_HIGHLIGHT_COUNT]))
    seeds = finder.find_by_keys([criterion.value for criterion in state.select_criteria("title")])
    if seeds:
        closest, suffix = find_closest_subject(context, subject, seeds, min_count=1), ""
    else:
        liked = [] if matches else map(finder.get_subject, context.viewer.liked_indices)
        closest, suffix = find_closest_subject(context, subject, list(liked)), ", which you loved"

    sentences, highlights = [], []
    if closest:
        other, shared = closest
        matches = [match for match in matches if match not in shared][:1]
        sentences.append(f"Like {other.name}{suffix}: {join_names(shared)}.")
        highlights += shared
    if not closest and not matches:
        matches = list(
            map(finder.table.format_descriptor, subject.note.descriptors[:MAX_SHARED_COUNT])
        )
    if matches:
        matches[0] = capitalise_first(matches[0])
        sentences.insert(0, f"{', '.join(matches)}.")
        highlights += matches
    sentences += [describe_premise(subject), *describe_limits(context, subject)]
    return Card(subject, " ".join(filter(None, sentences)) or "It fits your limits.", highlights)
