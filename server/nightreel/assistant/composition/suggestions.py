"""Words a list of suggestions, or the lack of one. The text neither names nor counts cards."""

from nightreel.assistant.composition.draft import Draft, ReplyContext, TitleDetails
from nightreel.assistant.composition.phrasebook import PHRASES
from nightreel.assistant.composition.prompts import list_refinement_prompts
from nightreel.assistant.composition.reasons import build_reasons
from nightreel.assistant.composition.subjects import describe_assumption, list_namesake_prompts
from nightreel.assistant.composition.wording import (
    UNNAMED_HEAD,
    describe_criteria,
    describe_exclusions,
    describe_request,
)
from nightreel.assistant.parsing.topics import FREE_TOPIC_LABEL
from nightreel.assistant.parsing.vocabulary import get_criterion
from nightreel.assistant.ranking.moment import Moment
from nightreel.assistant.request import Criterion, Group, Request
from nightreel.assistant.retrieval.candidates import Shortfall
from nightreel.assistant.retrieval.grading import list_own_platform_ids
from nightreel.catalogue.platforms import PLATFORMS_BY_ID
from nightreel.prose import capitalise_first, join_names

REMARK_GROUPS: tuple[Group, ...] = ("occasion", "audience", "acclaim", "genre", "mood", "kind")


def _is_unclear(request: Request) -> bool:
    return request.is_unclear and all(item.group == "kind" for item in request.criteria)


def _choose_remark(context: ReplyContext, moment: Moment | None) -> str:
    """Open with a word on the occasion or the genre, unless the reply continues a list."""
    request = context.request
    if moment:
        return context.phrases.render_choice(moment.remarks)
    if request.is_follow_up or request.subjects or request.unknown_title or _is_unclear(request):
        return ""
    criteria = (item for group in REMARK_GROUPS for item in request.select_criteria(group))
    if remarks := next((item.remarks for item in criteria if item.remarks), None):
        return context.phrases.render_choice(remarks)
    groups = [group for group in PHRASES["remarks"] if request.select_criteria(group)]
    return context.phrases.render_phrase(f"remarks.{groups[0]}") if groups else ""


def _choose_lead(context: ReplyContext, description: str) -> str:
    request = context.request
    is_refined = any(item.group != "kind" and not item.is_negated for item in request.criteria)
    if request.subjects and is_refined and description:
        return "similar_refined"
    if request.subjects:
        return "similar_again" if request.is_follow_up else "similar"
    if request.avoids_taste and not (description or request.is_follow_up):
        return "novelty"
    if _is_unclear(request):
        return "unclear"
    if request.is_follow_up:
        return "follow_up" if description else "again"
    if description and description != get_criterion("film").noun:
        return "described" if description.startswith(UNNAMED_HEAD) else "named"
    if any(item.group != "kind" for item in request.criteria):
        return "occasion"
    return "by_taste" if context.viewer.liked_indices else "open"


def compose_suggestions(
    context: ReplyContext,
    seeds: list[TitleDetails],
    suggestions: list[TitleDetails],
    moment: Moment | None,
) -> Draft:
    request, render = context.request, context.phrases.render_phrase
    description, exclusions = describe_criteria(request), describe_exclusions(request)
    titles = join_names([seed.title.name for seed in seeds])
    return Draft(
        sentences=[
            describe_assumption(context),
            request.unknown_title and render("missing.seed", unknown=request.unknown_title),
            _choose_remark(context, moment),
            render(
                f"suggestions.{_choose_lead(context, description)}",
                description=description,
                Description=capitalise_first(description),
                titles=titles,
            ),
            exclusions and render("suggestions.exclusions", exclusions=exclusions),
            request.unknown_quality and render("missing.quality", word=request.unknown_quality),
        ],
        prompts=list_namesake_prompts(context, "similar")
        + list_refinement_prompts(context, suggestions),
        reason_by_index=build_reasons(context, suggestions),
    )


def _describe_relaxation(criterion: Criterion) -> str:
    is_named_topic = criterion.group == "topic" and criterion.label != FREE_TOPIC_LABEL
    if criterion.is_negated or is_named_topic or criterion.group not in PHRASES["group_names"]:
        return f"“{criterion.display_label}”"
    return str(PHRASES["group_names"][criterion.group])


def _find_unsubscribed_platform(context: ReplyContext) -> str | None:
    own_ids = list_own_platform_ids(context.viewer.context)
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
    description = describe_request(context.request)
    if seeds:
        description += f", in the spirit of {join_names([seed.title.name for seed in seeds])}"
    if platform := _find_unsubscribed_platform(context):
        explanation = phrases.render_phrase("shortfall.unsubscribed", platform=platform)
    else:
        explanation = phrases.render_phrase(f"shortfall.{shortfall.cause}", description=description)
    requirement_count = sum(
        not item.is_preference and item != get_criterion("film")
        for item in context.request.criteria
    )
    is_only_subject = requirement_count == 1 and not seeds and not platform
    if shortfall.relaxable is None or is_only_subject:
        return Draft(
            [explanation, phrases.render_phrase("shortfall.try_again")],
            phrases.list_prompts("start"),
        )
    constraint = _describe_relaxation(shortfall.relaxable)
    offer_key = "shortfall.offer" if shortfall.is_sufficient else "shortfall.partial_offer"
    return Draft(
        [explanation, phrases.render_phrase(offer_key, constraint=constraint)],
        phrases.list_prompts("relax", constraint=constraint),
    )
