"""Suggestions, or the limit that rules them all out. The text neither names nor counts them."""

from dataclasses import replace

from nightreel.assistant.dialogue.criteria import MODERATE_LEVEL
from nightreel.assistant.dialogue.turns import SuggestionTurn
from nightreel.assistant.lexicon import CONTENT_TOPICS, PLATFORMS
from nightreel.assistant.limits import LimitMasks, build_limit_masks
from nightreel.assistant.meaning import load_meaning_model
from nightreel.assistant.ranking.preferences import Preferences, read_preferences
from nightreel.assistant.ranking.suggestions import CHECKED_CARD_COUNT, Ranking, rank_suggestions
from nightreel.assistant.replies.draft import Card, Draft, ReplyContext
from nightreel.assistant.replies.qualities import describe_traits
from nightreel.assistant.replies.reasons import build_card
from nightreel.assistant.replies.wording import describe_namesake, describe_unknown_names
from nightreel.assistant.resources import read_toml
from nightreel.assistant.subjects import Subject
from nightreel.prose import join_names

MAX_NAMED_SEED_COUNT = 2
REMARK_RANK_LIMIT = 3
CREW_CAVEAT = "My credits list only directors and casts."
REMARK_BY_SUBJECT: dict[str, str] = read_toml("remarks.toml")


def describe_seeds(context: ReplyContext, seeds: list[Subject]) -> str:
    seed = seeds[0]
    if len(seeds) == 1 and seed.note.descriptors:
        traits = describe_traits(context, seed)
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


def find_remark(context: ReplyContext, preferences: Preferences, cards: list[Card]) -> str:
    """A remark on an inferred quality needs most of the first cards to have that quality."""
    names = [name for card in cards[:CHECKED_CARD_COUNT] for name in card.subject.note.descriptors]
    inferred = list(load_meaning_model().infer_descriptors(preferences.gist.vector))
    rank_limit = REMARK_RANK_LIMIT if context.state.select_criteria("quality") else 0
    keys = [f"quality {name}" for name in inferred[:rank_limit] if names.count(name) > 1]
    for item in sorted(context.state.criteria, key=lambda item: item.is_limit):
        keys += [] if item.is_negated else [f"{item.type} {item.value}", item.type]
    return next(filter(None, map(REMARK_BY_SUBJECT.get, keys)), "")


def compose_opening(
    context: ReplyContext, turn: SuggestionTurn, seeds: list[Subject], ranking: Ranking, remark: str
) -> list[str]:
    choose_wording = context.choose_wording
    if turn.is_viewer_low:
        return [choose_wording("I’m sorry to hear it{name}. Leave the evening to me.")]
    if turn.is_repeat:
        return [choose_wording("Plenty more where that came from.", "Let’s try another shelf.")]
    if turn.is_follow_up:
        return [choose_wording("Of course. Here’s another look.", "Noted. Try this for size.")]
    if seeds:
        return [describe_seeds(context, seeds)]
    lead = choose_wording("Here’s what I’d put on{name}.", "I’d start here{name}.")
    if ranking.occasion_remark:
        return [ranking.occasion_remark, lead]
    if any(not item.is_negated for item in context.state.criteria):
        return [remark, lead]
    if context.viewer.liked_indices:
        return ["I’ve gone by what you’ve loved.", lead]
    if context.state.criteria or context.state.request_text:
        return [lead]
    return ["Dealer’s choice, then.", lead, "Give me a mood and I’ll get closer."]


def describe_checks(context: ReplyContext, turn: SuggestionTurn, ranking: Ranking) -> list[str]:
    state, sentences = context.state, []
    if turn.unknown_names:
        sentences += [describe_unknown_names(turn.unknown_names), "I’ve gone by the rest."]
    if turn.asks_for_crew:
        sentences.append(CREW_CAVEAT)
    if len(turn.named_subjects) == 1:
        subject = turn.named_subjects[0]
        sentences.append(describe_namesake(subject))
        if subject.title is None:
            sentences.append(f"{subject.name} isn’t in the catalogue, so I’ve gone by my notes.")
    if ranking.unmatched_phrases:
        phrases = join_names([f"“{text}”" for text in ranking.unmatched_phrases[:2]])
        sentences.append(f"My notes don’t mention {phrases}, so I’ve gone by the spirit of it.")
    if turn.is_repeat:
        return sentences
    limits = state.select_criteria("content", is_negated=True)
    topics = [topic for limit in limits if (topic := CONTENT_TOPICS.entry_by_id.get(limit.value))]
    if flagged := join_names([topic.name for topic in topics if topic.notices]):
        sentences.append(f"I’ve left out whatever my notes flag for {flagged}.")
    if graded := join_names([topic.name for topic in topics if topic.scales]):
        is_mild = all((limit.maximum or 0) < MODERATE_LEVEL for limit in limits)
        sentences.append(f"Any {graded} should be {'mild' if is_mild else 'moderate'} at most.")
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
    labels = join_names([f"“{item.label}”" for item in state.criteria if item.type == limit_type])
    offer = f"Shall I drop {labels}?"
    prompts = ["Yes, please", "Start over"]
    return Draft("recommend", [cause, offer], prompts=prompts, chips=state.criteria)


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
        caveats = [CREW_CAVEAT] if turn.asks_for_crew else []
        return replace(compose_shortfall(context, masks), caveats=caveats)
    preferences = read_preferences(context.finder, state)
    seeds = preferences.seeds
    ranking = rank_suggestions(
        context.finder, state, preferences, candidates, context.proposed_indices
    )
    subjects = map(context.finder.get_subject, ranking.title_indices)
    cards = [build_card(context, preferences, subject) for subject in subjects]
    return Draft(
        "similar" if seeds else "recommend",
        compose_opening(context, turn, seeds, ranking, find_remark(context, preferences, cards)),
        caveats=describe_checks(context, turn, ranking),
        cards=cards,
        subjects=seeds,
        prompts=list_prompts(context),
        chips=state.criteria,
    )
