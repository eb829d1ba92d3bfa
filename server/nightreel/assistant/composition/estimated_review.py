"""A review made only of what a title's rating, votes, genres and credits support."""

from collections.abc import Iterator

from nightreel.assistant.composition.draft import ReplyContext, TitleDetails
from nightreel.assistant.composition.phrasebook import PHRASES
from nightreel.assistant.parsing.durations import format_duration
from nightreel.assistant.parsing.ratings import ADULT_AGE_RATINGS
from nightreel.catalogue.feed_schemas import Review
from nightreel.prose import join_names
from nightreel.recommendations.selection import select_top

MIN_MUST_SEE_RATING = 8.0
MIN_MUST_SEE_VOTE_COUNT = 20_000
MIN_WORTHWHILE_RATING = 6.8
MIN_MIXED_RATING = 5.6
MIN_RELIABLE_VOTE_COUNT = 2_000
MIN_NOTABLE_CREDIT_RATING = 7.5
LONG_FILM_MINUTES = 140
LONG_SERIES_SEASON_COUNT = 5
OLD_TITLE_YEAR = 1970
NAMED_CAST_COUNT = 2


def _estimate_verdict(rating: float | None, vote_count: int) -> str:
    if rating is None:
        return "mixed"
    if rating >= MIN_MUST_SEE_RATING and vote_count >= MIN_MUST_SEE_VOTE_COUNT:
        return "must-see"
    if rating >= MIN_WORTHWHILE_RATING:
        return "worth-it"
    return "mixed" if rating >= MIN_MIXED_RATING else "skip"


def describe_rating(context: ReplyContext, details: TitleDetails) -> str:
    title = details.title
    if title.rating is None:
        return ""
    if not title.vote_count:
        return context.phrases.render_phrase("evidence.rating", rating=title.rating)
    votes = f"{int(float(f'{title.vote_count:.2g}')):,}"
    return context.phrases.render_phrase(
        "evidence.rating_and_votes", rating=title.rating, votes=votes
    )


def _list_strengths(context: ReplyContext, details: TitleDetails) -> Iterator[str]:
    snapshot, title = context.viewer.catalogue, details.title
    is_notable = (
        snapshot.titles.directors.build_mask(title.directors[:1])
        & (snapshot.titles.ratings >= MIN_NOTABLE_CREDIT_RATING)
        & (snapshot.titles.vote_counts >= MIN_MUST_SEE_VOTE_COUNT)
    )
    is_notable[details.index] = False
    for index in select_top(snapshot.titles.quality, is_notable, 1):
        yield context.phrases.render_phrase(
            "evidence.director", director=title.directors[0], title=snapshot.titles.names[index]
        )
    if title.cast and title.kind in ("movie", "series", "theatre"):
        yield context.phrases.render_phrase(
            "evidence.cast", cast=join_names(title.cast[:NAMED_CAST_COUNT])
        )


def _list_reservations(context: ReplyContext, details: TitleDetails) -> Iterator[str]:
    title, render = details.title, context.phrases.render_phrase
    if title.vote_count and title.vote_count < MIN_RELIABLE_VOTE_COUNT:
        yield render("evidence.few_votes")
    if title.rating is not None and title.rating < MIN_WORTHWHILE_RATING:
        yield render(
            "evidence.low_rating" if title.rating < MIN_MIXED_RATING else "evidence.middling_rating"
        )
    if title.kind != "series" and title.runtime_min and title.runtime_min >= LONG_FILM_MINUTES:
        yield render("evidence.long_film", duration=format_duration(title.runtime_min))
    if title.seasons and title.seasons >= LONG_SERIES_SEASON_COUNT:
        yield render("evidence.long_series", season_count=title.seasons)
    if title.age_rating in ADULT_AGE_RATINGS:
        yield render("evidence.adult", age_rating=title.age_rating)
    if title.language not in (None, "en"):
        yield render("evidence.subtitles")
    if title.year < OLD_TITLE_YEAR:
        yield render("evidence.old", year=title.year)
    if details.review is None:
        yield render("evidence.no_review")


def estimate_review(context: ReplyContext, details: TitleDetails) -> Review:
    title = details.title
    audiences = (text for genre, text in PHRASES["audiences"].items() if genre in title.genres)
    return Review.model_validate(
        {
            "verdict": _estimate_verdict(title.rating, title.vote_count or 0),
            "summary": describe_rating(context, details) or None,
            "strengths": list(_list_strengths(context, details)),
            "reservations": list(_list_reservations(context, details))[:1],
            "audience": next(audiences, None),
        }
    )
