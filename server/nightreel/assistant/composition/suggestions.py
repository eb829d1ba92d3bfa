"""Words a list of suggestions, or the lack of one. The text neither names nor counts cards."""

from nightreel.assistant.composition.draft import Draft, ReplyContext, TitleDetails
from nightreel.assistant.composition.phrasebook import PHRASES, capitalise_first
from nightreel.assistant.composition.prompts import list_refinement_prompts
from nightreel.assistant.composition.subjects import describe_assumption, list_namesake_prompts
from nightreel.assistant.composition.wording import (
    describe_request,
    describe_seasons,
    describe_total,
)
from nightreel.assistant.ranking.moment import Moment
from nightreel.assistant.request import Criterion
from nightreel.assistant.retrieval.candidates import Shortfall
from nightreel.catalogue.platforms import BUNDLES_BY_REGION, PLATFORMS_BY_ID
from nightreel.recommendations.reasons import (
    describe_merits,
    describe_similarity,
    describe_suggestion,
    find_closest_liked,
)
from nightreel.recommendations.traits import join_names

MAX_REASON_LENGTH = 170


def _describe_length(context: ReplyContext, details: TitleDetails) -> str:
    title = details.title
    if title.kind != "series" or not context.request.select_criteria("runtime"):
        return ""
    if title.total_runtime_min:
        return f"{capitalise_first(describe_total(title.total_runtime_min))} in all."
    return f"{capitalise_first(describe_seasons(title.seasons))}." if title.seasons else ""


def _describe_credit(context: ReplyContext, details: TitleDetails) -> str:
    for criterion in context.request.select_criteria("person"):
        for name in criterion.list_labels("directors") + criterion.list_labels("cast"):
            if name in details.title.directors:
                return f"From {name}."
            if name in context.viewer.snapshot.cast.get_labels(details.index):
                return f"With {name}."
    return ""


def _describe_likeness(context: ReplyContext, details: TitleDetails) -> str:
    snapshot, seed_indices = context.viewer.snapshot, context.request.subject_indices
    likeness = snapshot.features.score_pairs([details.index], seed_indices)[0]
    closest_first = [seed_indices[position] for position in (-likeness).argsort()]
    reasons = (describe_similarity(snapshot, details.index, index) for index in closest_first)
    return next(filter(None, reasons), "")


def _build_reason(context: ReplyContext, details: TitleDetails, cited_likes: set[int]) -> str:
    """Return "" for a similar title that shares nothing that can be named."""
    snapshot = context.viewer.snapshot
    summary = (details.review.summary if details.review else None) or ""
    length = _describe_length(context, details)
    if context.request.subjects:
        likeness = _describe_likeness(context, details)
        has_room = len(likeness + summary + length) < MAX_REASON_LENGTH
        return " ".join(filter(None, [likeness, summary * has_room, length])) if likeness else ""
    liked_index = find_closest_liked(snapshot, details.index, context.viewer.liked_indices)
    if liked_index is None or liked_index in cited_likes:
        reason = summary or describe_merits(snapshot, details.index)
    elif summary:
        cited_likes.add(liked_index)
        reason = f"{summary} {context.phrases.render_phrase('suggestions.liked', title=snapshot.names[liked_index])}"
    else:
        cited_likes.add(liked_index)
        reason = describe_suggestion(snapshot, details.index, [liked_index])
    credit = _describe_credit(context, details)
    is_credited = credit.partition(" ")[2].rstrip(".") in reason
    return " ".join(filter(None, [credit * (not is_credited), reason, length]))


def _choose_remark(context: ReplyContext, moment: Moment | None) -> str:
    """Open with a word on the occasion or the genre, unless the reply continues a list."""
    request = context.request
    if moment:
        return context.phrases.render_choice(moment.remarks)
    if request.is_follow_up or request.subjects or request.unknown_name:
        return ""
    criteria = (
        request.select_criteria("occasion")
        + request.select_criteria("audience", "acclaim")
        + request.select_criteria("genre", "mood")
        + request.select_criteria("kind")
    )
    remarks = next((item.remarks for item in criteria if item.remarks), None)
    return context.phrases.render_choice(remarks) if remarks else ""


def _compose_lead(context: ReplyContext, seeds: list[TitleDetails]) -> str:
    request = context.request
    description = describe_request(request)
    if seeds:
        key = (
            "similar_refined"
            if description
            else "similar_again"
            if request.is_follow_up
            else "similar"
        )
    elif request.is_follow_up:
        key = "follow_up" if description else "again"
    elif description:
        key = "described"
    else:
        key = (
            "occasion"
            if request.criteria
            else "by_taste"
            if context.viewer.liked_indices
            else "open"
        )
    titles = join_names([seed.title.name for seed in seeds])
    return context.phrases.render_phrase(
        f"suggestions.{key}", description=description, titles=titles
    )


def compose_suggestions(
    context: ReplyContext,
    seeds: list[TitleDetails],
    suggestions: list[TitleDetails],
    moment: Moment | None,
) -> Draft:
    request = context.request
    cited_likes: set[int] = set()
    reasons = {
        details.index: _build_reason(context, details, cited_likes) for details in suggestions
    }
    apology = (
        context.phrases.render_phrase("missing.seed", unknown=request.unknown_name)
        if request.unknown_name
        else ""
    )
    return Draft(
        sentences=[
            apology,
            _choose_remark(context, moment),
            _compose_lead(context, seeds),
            describe_assumption(context),
        ],
        prompts=list_namesake_prompts(context, "similar")
        + list_refinement_prompts(context, suggestions),
        reason_by_index={index: reason for index, reason in reasons.items() if reason},
    )


def _name_relaxation(criterion: Criterion) -> str:
    group_name = None if criterion.is_negated else PHRASES["group_names"].get(criterion.group)
    return group_name or f"“{criterion.display_label}”"


def _find_unsubscribed_platform(context: ReplyContext) -> str | None:
    viewer = context.viewer.context
    bundle = BUNDLES_BY_REGION.get(viewer.region) if viewer.bundle_route else None
    own_ids = [*viewer.platform_ids, *(bundle.platform_ids if bundle else [])]
    named_ids = (item.any_of[0].platform_id for item in context.request.select_criteria("platform"))
    return next(
        (PLATFORMS_BY_ID[item].name for item in named_ids if item and item not in own_ids), None
    )


def compose_shortfall(
    context: ReplyContext, seeds: list[TitleDetails], shortfall: Shortfall
) -> Draft:
    phrases, viewer = context.phrases, context.viewer.context
    if not (viewer.platform_ids or viewer.bundle_route):
        return Draft(
            [phrases.render_phrase("shortfall.no_platforms")], phrases.list_prompts("no_platforms")
        )
    description = describe_request(context.request) or "something"
    if seeds:
        description += f" like {join_names([seed.title.name for seed in seeds])}"
    if platform := _find_unsubscribed_platform(context):
        explanation = phrases.render_phrase("shortfall.unsubscribed", platform=platform)
    else:
        explanation = phrases.render_phrase(f"shortfall.{shortfall.cause}", description=description)
    requirement_count = sum(not item.is_preference for item in context.request.criteria)
    is_only_subject = requirement_count == 1 and not seeds and not platform
    if shortfall.relaxable is None or is_only_subject:
        return Draft(
            [explanation, phrases.render_phrase("shortfall.try_again")],
            phrases.list_prompts("start"),
        )
    constraint = _name_relaxation(shortfall.relaxable)
    offer_key = "shortfall.offer" if shortfall.is_sufficient else "shortfall.partial_offer"
    return Draft(
        [explanation, phrases.render_phrase(offer_key, constraint=constraint)],
        phrases.list_prompts("relax", constraint=constraint),
    )
