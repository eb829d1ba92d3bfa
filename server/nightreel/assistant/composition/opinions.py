"""Words an opinion: a verdict, a strength, a reservation, an audience and the viewer's fit."""

from nightreel.assistant.composition.draft import PARAGRAPH_BREAK, Draft, ReplyContext, TitleDetails
from nightreel.assistant.composition.estimated_review import estimate_review
from nightreel.assistant.composition.subjects import (
    build_subject_cards,
    describe_assumption,
    describe_status,
    is_watched,
    list_namesake_prompts,
)
from nightreel.assistant.trait_reasons import find_closest_liked
from nightreel.assistant.traits import (
    IMPLIED_MOOD_BY_GENRE,
    describe_traits,
    find_shared_traits,
)
from nightreel.catalogue.feed_schemas import Review
from nightreel.prose import add_article, join_names

VERDICTS_BEST_FIRST = ("must-see", "worth-it", "mixed", "skip")
MIN_SHARED_TRAIT_COUNT = 3
MAX_DISTANT_TRAIT_COUNT = 1


def _describe_fit(context: ReplyContext, details: TitleDetails, review: Review) -> str:
    snapshot, liked_indices = context.viewer.catalogue, context.viewer.liked_indices
    if details.index in liked_indices:
        return context.phrases.render_phrase("opinion.liked")
    if not liked_indices or is_watched(context, details) or review.verdict == "skip":
        return ""
    likeness = snapshot.likeness.estimate_pairs([details.index], liked_indices)
    index = liked_indices[int(likeness.argmax())]
    traits = find_shared_traits(snapshot, details.index, index)
    moods = set(traits.moods).difference(IMPLIED_MOOD_BY_GENRE.values())
    shared_count = len([*traits.genres, *moods, *traits.themes, *traits.directors])
    if shared_count < MIN_SHARED_TRAIT_COUNT:
        is_distant = shared_count <= MAX_DISTANT_TRAIT_COUNT
        return context.phrases.render_phrase("opinion.distant_fit") if is_distant else ""
    phrase = describe_traits(
        traits, f"from {join_names(traits.directors)}" if traits.directors else ""
    )
    is_close = find_closest_liked(snapshot, details.index, liked_indices) is not None
    key = "opinion.close_fit" if is_close and review.verdict != "mixed" else "opinion.loose_fit"
    return context.phrases.render_phrase(
        key, title=snapshot.titles.names[index], traits=add_article(phrase)
    )


def _complete_review(context: ReplyContext, details: TitleDetails) -> Review:
    """Fill the gaps of a written review, or its absence, from the title's figures."""
    estimate = estimate_review(context, details)
    if details.review is None:
        return estimate
    reservations = details.review.reservations or estimate.reservations
    return details.review.model_copy(
        update={
            "reservations": reservations,
            "audience": details.review.audience or estimate.audience,
        }
    )


def _render_verdict(context: ReplyContext, details: TitleDetails, review: Review) -> str:
    if details.review is None and details.title.rating is None:
        return context.phrases.render_phrase("estimated_verdict.unrated", title=details.dated_name)
    table = "verdict" if details.review else "estimated_verdict"
    return context.phrases.render_phrase(f"{table}.{review.verdict}", title=details.dated_name)


def _compose_single(context: ReplyContext, details: TitleDetails) -> Draft:
    phrases = context.phrases
    review = _complete_review(context, details)
    strength, reservation = " ".join(review.strengths[:1]), " ".join(review.reservations[:1])
    if review.verdict == "skip":
        argument = [
            reservation,
            strength and phrases.render_phrase("opinion.concession", strength=strength),
        ]
    else:
        argument = [
            strength,
            reservation and phrases.render_phrase("opinion.reservation", reservation=reservation),
        ]
    audience = (
        phrases.render_phrase("opinion.audience", audience=review.audience)
        if review.audience
        else ""
    )
    is_dead_end = review.verdict == "skip" or not context.viewer.is_eligible[details.index]
    return Draft(
        sentences=[
            describe_assumption(context),
            _render_verdict(context, details, review),
            review.summary or "",
            PARAGRAPH_BREAK,
            *argument,
            PARAGRAPH_BREAK,
            audience,
            _describe_fit(context, details, review),
            describe_status(context, details),
        ],
        prompts=list_namesake_prompts(context, "opinion")
        + phrases.list_prompts("after_refusal" if is_dead_end else "after_opinion"),
        reason_by_index=build_subject_cards(context, [details]),
    )


def _compose_comparison(context: ReplyContext, subjects: list[TitleDetails]) -> Draft:
    reviews = {details.index: _complete_review(context, details) for details in subjects}
    ranked = sorted(
        subjects,
        key=lambda details: (
            VERDICTS_BEST_FIRST.index(reviews[details.index].verdict),
            -context.viewer.scores[details.index],
        ),
    )
    sentences = [context.phrases.render_phrase("opinion.choice", title=ranked[0].dated_name)]
    for details in ranked:
        review = reviews[details.index]
        sentences += [
            PARAGRAPH_BREAK,
            f"{details.title.name}:",
            review.summary or "",
            *review.reservations[:1],
            describe_status(context, details),
        ]
    prompts = [
        *context.phrases.list_prompts("opinion", title=ranked[0].dated_name),
        *context.phrases.list_prompts("similar", title=ranked[0].dated_name),
    ]
    return Draft(sentences, prompts, build_subject_cards(context, ranked))


def compose_opinion(context: ReplyContext, subjects: list[TitleDetails]) -> Draft:
    return (
        _compose_single(context, subjects[0])
        if len(subjects) == 1
        else _compose_comparison(context, subjects)
    )
