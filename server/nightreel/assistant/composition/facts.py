"""Answers a factual question about a title."""

from collections.abc import Callable

from babel import Locale

from nightreel.assistant.composition.draft import PARAGRAPH_BREAK, Draft, ReplyContext, TitleDetails
from nightreel.assistant.composition.estimated_review import describe_rating
from nightreel.assistant.composition.subjects import (
    build_subject_cards,
    describe_assumption,
    describe_status,
    is_watched,
)
from nightreel.assistant.composition.trait_answers import answer_trait
from nightreel.assistant.composition.wording import (
    describe_seasons,
    describe_total,
    is_subscribed,
    join_platform_names,
    list_current_offers,
)
from nightreel.assistant.parsing.durations import format_duration
from nightreel.assistant.trait_reasons import describe_merits
from nightreel.catalogue.platforms import INCLUDED_OFFER_TYPES
from nightreel.prose import join_names

LANGUAGE_NAMES = Locale("en").languages
NAMED_CAST_COUNT = 4

Answer = Callable[[ReplyContext, TitleDetails], str]


def _render_fact(context: ReplyContext, details: TitleDetails, entry: str, value: object) -> str:
    key = f"fact.{entry}" if value else "fact.unknown"
    return context.phrases.render_phrase(key, title=details.dated_name, value=value)


def _answer_director(context: ReplyContext, details: TitleDetails) -> str:
    entry = "creator" if details.title.kind == "series" else "director"
    return _render_fact(context, details, entry, join_names(details.title.directors))


def _answer_cast(context: ReplyContext, details: TitleDetails) -> str:
    return _render_fact(context, details, "cast", join_names(details.title.cast[:NAMED_CAST_COUNT]))


def _answer_runtime(context: ReplyContext, details: TitleDetails) -> str:
    title = details.title
    duration = format_duration(title.runtime_min) if title.runtime_min else ""
    if title.kind != "series":
        return _render_fact(context, details, "runtime", duration)
    parts = [
        describe_seasons(title.seasons) if title.seasons else "",
        f"episodes of about {duration}" if duration else "",
    ]
    total = (
        f", which makes {describe_total(title.total_runtime_min)} in all"
        if title.total_runtime_min
        else ""
    )
    lengths = " and ".join(filter(None, parts))
    return _render_fact(context, details, "series_length", lengths and lengths + total)


def _answer_availability(context: ReplyContext, details: TitleDetails) -> str:
    viewer, render = context.viewer.context, context.phrases.render_phrase
    offers = list_current_offers(details.title, viewer)
    included = [offer for offer in offers if offer.offer_type in INCLUDED_OFFER_TYPES]
    if own := [offer for offer in included if is_subscribed(offer, viewer)]:
        named_ids = {
            item.any_of[0].platform_id for item in context.request.select_criteria("platform")
        }
        is_other = named_ids and named_ids.isdisjoint(offer.platform_id for offer in included)
        answer = _render_fact(
            context,
            details,
            "on_other_platform" if is_other else "on_own_platform",
            join_platform_names(own),
        )
        leaving_dates = [offer.leaving_on for offer in own if offer.leaving_on]
        if len(leaving_dates) < len(own):
            return answer
        last_day = max(leaving_dates)
        return f"{answer} {render('fact.leaving', date=f'{last_day.day} {last_day:%B}')}"
    if included:
        return _render_fact(context, details, "elsewhere", join_platform_names(included))
    if offers:
        return _render_fact(context, details, "paid", join_platform_names(offers))
    return render("fact.nowhere", title=details.dated_name)


def _answer_overview(context: ReplyContext, details: TitleDetails) -> str:
    overview = details.title.overview or describe_merits(context.viewer.catalogue, details.index)
    return _render_fact(context, details, "overview", overview)


def _answer_genre(context: ReplyContext, details: TitleDetails) -> str:
    return _render_fact(context, details, "genre", join_names(details.title.genres))


def _answer_rating(context: ReplyContext, details: TitleDetails) -> str:
    return _render_fact(context, details, "rating", describe_rating(context, details))


ANSWER_BY_TOPIC: dict[str, Answer] = {
    "director": _answer_director,
    "cast": _answer_cast,
    "runtime": _answer_runtime,
    "availability": _answer_availability,
    "overview": _answer_overview,
    "genre": _answer_genre,
    "rating": _answer_rating,
    "trait": answer_trait,
    "year": lambda context, details: context.phrases.render_phrase(
        "fact.year", title=details.title.name, value=details.title.year
    ),
    "age_rating": lambda context, details: _render_fact(
        context, details, "age_rating", details.title.age_rating
    ),
    "language": lambda context, details: _render_fact(
        context, details, "language", LANGUAGE_NAMES.get(details.title.language or "")
    ),
    "trivia": lambda context, details: _render_fact(context, details, "trivia", details.trivia),
    "unrecorded": lambda context, details: _render_fact(context, details, "unknown", None),
    "spoiler": lambda context, details: context.phrases.render_phrase(
        "fact.spoiler", title=details.title.name
    ),
}


def compose_fact(context: ReplyContext, subjects: list[TitleDetails]) -> Draft:
    topic, extra_topics = context.request.topic, context.request.extra_topics
    sentences = []
    for details in subjects:
        states_availability = "availability" in (topic, *extra_topics) and not is_watched(
            context, details
        )
        status = "" if states_availability else describe_status(context, details)
        answers = [ANSWER_BY_TOPIC[item](context, details) for item in (topic, *extra_topics)]
        sentences += [PARAGRAPH_BREAK, *answers, status]
    prompts = context.phrases.list_prompts("after_fact")
    if topic == "director" and subjects[0].title.directors:
        prompts += context.phrases.list_prompts(
            "by_director", director=subjects[0].title.directors[0]
        )
    return Draft(
        [describe_assumption(context), *sentences], prompts, build_subject_cards(context, subjects)
    )
