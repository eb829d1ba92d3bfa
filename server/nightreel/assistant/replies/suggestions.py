"""Suggestions, or the limit that rules them all out. The text neither names nor counts them."""

from nightreel.assistant.dialogue.criteria import MODERATE_LEVEL
from nightreel.assistant.dialogue.turns import SuggestionTurn
from nightreel.assistant.lexicon import CONTENT_TOPICS, PLATFORMS, SYNONYMS
from nightreel.assistant.limits import LimitMasks, build_limit_masks
from nightreel.assistant.ranking.suggestions import Ranking, rank_suggestions
from nightreel.assistant.replies.advisories import LEVEL_WORDS
from nightreel.assistant.replies.draft import Draft, ReplyContext
from nightreel.assistant.replies.reasons import build_card
from nightreel.assistant.replies.wording import describe_namesake, describe_unknown_names
from nightreel.assistant.resources import read_toml
from nightreel.assistant.state import Criterion, CriterionType
from nightreel.assistant.subjects import Subject
from nightreel.prose import join_names

MAX_NAMED_SEED_COUNT = 2
SEED_DESCRIPTOR_COUNT = 3
REMARK_BY_SUBJECT: dict[str, str] = read_toml("remarks.toml")
NAME_BY_LIMIT_TYPE: dict[CriterionType, str] = {
    "runtime": "time limit",
    "total_runtime": "time limit",
    "seasons": "time limit",
    "weekend": "time limit",
    "origin": "language",
    "person": "name",
    "age": "age limit",
    "content": "content limit",
    "arrival": "arrival date",
    "departure": "leaving date",
}


def describe_seeds(context: ReplyContext, seeds: list[Subject]) -> str:
    seed = seeds[0]
    if len(seeds) == 1 and seed.note.descriptors:
        descriptors = seed.note.descriptors[:SEED_DESCRIPTOR_COUNT]
        traits = ", ".join(map(context.finder.table.format_descriptor, descriptors))
        return context.choose_wording(
            f"Ah, {seed.name}: {traits}. Here’s where I’d go next{{name}}.",
            f"Nothing is quite {seed.name} ({traits}), but I know where to look{{name}}.",
        )
    names = [seed.name for seed in seeds[:MAX_NAMED_SEED_COUNT]]
    listing = join_names(names + ["the rest"] * (len(seeds) > MAX_NAMED_SEED_COUNT))
    return context.choose_wording(
        f"After {listing}, here’s what I’d line up{{name}}.",
        f"If {listing} did it for you{{name}}, I’d start here.",
    )


def find_remark(criteria: list[Criterion]) -> str:
    for criterion in sorted(criteria, key=lambda item: item.is_limit):
        synonym = SYNONYMS.find_exact_entry(criterion.value)
        value = synonym.id if synonym and not criterion.is_limit else criterion.value
        key = f"{criterion.type} {value}"
        if remark := REMARK_BY_SUBJECT.get(key) or REMARK_BY_SUBJECT.get(criterion.type):
            return remark
    return ""


def compose_opening(
    context: ReplyContext, turn: SuggestionTurn, seeds: list[Subject], ranking: Ranking
) -> list[str]:
    choose_wording = context.choose_wording
    criteria = [item for item in context.state.criteria if not item.is_negated]
    if turn.is_viewer_low:
        return [choose_wording("I’m sorry to hear it{name}. Leave the evening to me.")]
    if turn.is_repeat:
        return [choose_wording("Plenty more where that came from.", "Let’s try another shelf.")]
    if turn.is_follow_up:
        return [
            choose_wording("Of course. Here’s another look.", "Noted. See what you make of this.")
        ]
    if seeds:
        return [describe_seeds(context, seeds)]
    lead = choose_wording("Here’s what I’d put on{name}.", "I’d start here{name}.")
    if ranking.occasion_remark:
        return [ranking.occasion_remark, lead]
    if criteria:
        return [find_remark(criteria), lead]
    if context.viewer.liked_indices:
        return ["I’ve gone by what you’ve loved.", lead]
    if context.state.criteria:
        return ["Understood.", lead]
    return ["Dealer’s choice, then.", lead, "Give me a mood and I’ll get closer."]


def describe_checks(context: ReplyContext, turn: SuggestionTurn, ranking: Ranking) -> list[str]:
    state, sentences = context.state, []
    if turn.unknown_names:
        sentences += [describe_unknown_names(turn.unknown_names), "I’ve gone by the rest."]
    if len(turn.named_subjects) == 1:
        subject = turn.named_subjects[0]
        sentences.append(describe_namesake(subject))
        if subject.title is None:
            sentences.append(
                f"{subject.name} isn’t in the catalogue, so I’ve gone by my notes on it."
            )
    if ranking.unmatched_phrases:
        phrases = join_names([f"“{text}”" for text in ranking.unmatched_phrases[:2]])
        sentences.append(f"I can’t vouch for {phrases}, so this is as near as I can get.")
    if turn.is_repeat:
        return sentences
    limits = state.select_criteria("content", is_negated=True)
    topics = [topic for limit in limits if (topic := CONTENT_TOPICS.entry_by_id.get(limit.value))]
    if flagged := join_names([topic.name for topic in topics if topic.notices]):
        sentences.append(f"I’ve left out whatever my notes flag for {flagged}.")
    if graded := join_names([topic.name for topic in topics if topic.scales]):
        level = LEVEL_WORDS[
            min(max(max(limit.maximum or 1, 1) for limit in limits), MODERATE_LEVEL)
        ]
        sentences.append(f"Any {graded} should be {level} at most.")
    return sentences


def list_prompts(context: ReplyContext) -> list[str]:
    is_series = any(item.value == "series" for item in context.state.select_criteria("kind"))
    types = {criterion.type for criterion in context.state.criteria}
    prompts = ["Show me more", "Is the first one any good?"]
    prompts += [] if is_series or "runtime" in types else ["Something shorter"]
    return prompts + ([] if "era" in types else ["Something older"])


def compose_shortfall(context: ReplyContext, masks: LimitMasks) -> Draft:
    viewer, state = context.viewer, context.state
    if not viewer.context.platform_ids and not viewer.context.bundle_route:
        advice = "I only suggest what you can watch, so add your platforms in Settings first."
        return Draft("recommend", [advice])
    platform_ids = [criterion.value for criterion in state.select_criteria("platform")]
    platform = PLATFORMS.entry_by_id.get(platform_ids[0]) if platform_ids else None
    if platform and set(platform_ids).isdisjoint(viewer.context.platform_ids):
        cause = f"{platform.name} isn’t one of your platforms, so nothing fits."
    elif (masks.combine_limits() & viewer.is_playable).any():
        cause = "Nothing fits beyond what you’ve seen, skipped or had from me already."
    else:
        cause = "Nothing fits all of that on your platforms, I’m afraid."
    state.relaxable_type = limit_type = masks.find_relaxable_type()
    if limit_type is None:
        return Draft("recommend", [cause], chips=state.criteria)
    labels = ", ".join(item.label for item in state.criteria if item.type == limit_type)
    offer = f"Shall I drop the {NAME_BY_LIMIT_TYPE.get(limit_type, limit_type)} ({labels})?"
    return Draft(
        "recommend", [cause, offer], prompts=["Yes, please", "Start over"], chips=state.criteria
    )


def compose_suggestions(context: ReplyContext, turn: SuggestionTurn) -> Draft:
    state = context.state
    if turn.unknown_names and all(item.type == "kind" for item in state.criteria):
        sentences = [describe_unknown_names(turn.unknown_names), "Could it be spelt another way?"]
        return Draft("recommend", sentences, prompts=["Surprise me"])
    masks = build_limit_masks(context.viewer, state)
    candidates = masks.combine_limits() & masks.is_available
    if not candidates.any() and not turn.is_repeat:
        # A title that was shown already is better than none, once the request has changed.
        masks = build_limit_masks(context.viewer, state.model_copy(update={"shown_title_ids": []}))
        candidates = masks.combine_limits() & masks.is_available
    if not candidates.any():
        return compose_shortfall(context, masks)
    seeds = context.finder.find_by_keys([item.value for item in state.select_criteria("title")])
    ranking = rank_suggestions(context.finder, state, candidates, context.proposed_indices)
    subjects = map(context.finder.get_subject, ranking.title_indices)
    return Draft(
        "similar" if seeds else "recommend",
        compose_opening(context, turn, seeds, ranking),
        caveats=describe_checks(context, turn, ranking),
        cards=[build_card(context, subject) for subject in subjects],
        subjects=seeds,
        prompts=list_prompts(context),
        chips=state.criteria,
    )
