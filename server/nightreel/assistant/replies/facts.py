"""One sentence for each fact that a viewer can ask about a title. None means unknown."""

from collections.abc import Callable

from nightreel.assistant.dialogue.criteria import format_duration, format_season_count
from nightreel.assistant.replies.advisories import summarise_content
from nightreel.assistant.replies.draft import ReplyContext
from nightreel.assistant.replies.wording import describe_premise
from nightreel.assistant.subjects import Subject
from nightreel.catalogue.browsing import LANGUAGE_NAMES
from nightreel.catalogue.platforms import INCLUDED_OFFER_TYPES, PLATFORMS_BY_ID
from nightreel.prose import end_sentence, join_names

SHOWN_CAST_COUNT = 4


def state_director(subject: Subject) -> str | None:
    names = join_names(subject.title.directors[:3]) if subject.title else ""
    verb = "comes from" if subject.title and subject.title.kind == "series" else "was directed by"
    return end_sentence(f"{subject.name} ({subject.year}) {verb} {names}") if names else None


def state_year(subject: Subject) -> str:
    names = join_names(subject.title.directors[:3]) if subject.title else ""
    credit = f", from {names}" if names else ""
    return end_sentence(f"{subject.name} came out in {subject.year}{credit}")


def state_cast(subject: Subject) -> str | None:
    names = join_names(subject.title.cast[:SHOWN_CAST_COUNT]) if subject.title else ""
    return end_sentence(f"{subject.name} stars {names}") if names else None


def state_runtime(subject: Subject) -> str | None:
    title = subject.title
    if title is None or title.runtime_min is None:
        return None
    if title.kind != "series":
        return f"{title.name} runs {format_duration(title.runtime_min)}."
    parts = [f"episodes of about {format_duration(title.runtime_min)}"]
    if title.seasons:
        parts.insert(0, format_season_count(title.seasons))
    total = title.total_runtime_min
    suffix = f": about {max(round(total / 60), 1)} hours in all" if total else ""
    return f"{title.name} has {', with '.join(parts)}{suffix}."


def state_rating(subject: Subject) -> str | None:
    title = subject.title
    if title is None or title.rating is None:
        return None
    certificate = f" Its age rating is {title.age_rating}." if title.age_rating else ""
    if certificate and subject.note.advisories:
        certificate += f" {summarise_content('It', subject.note.advisories)}"
    return f"Viewers give {title.name} {title.rating:.1f} out of 10.{certificate}"


def state_language(subject: Subject) -> str | None:
    name = LANGUAGE_NAMES.get((subject.title and subject.title.language) or "")
    return f"{subject.name} is in {name}." if name else None


def state_awards(subject: Subject) -> str | None:
    awards = join_names(subject.note.awards)
    return f"Among the prizes for {subject.name}: {awards}." if awards else None


def state_premise(subject: Subject) -> str | None:
    premise = describe_premise(subject)
    return f"{subject.name}, without spoilers: {premise}" if premise else None


def state_platforms(context: ReplyContext, subject: Subject) -> str:
    viewer = context.viewer.context
    offers = [
        offer
        for offer in (subject.title.availability if subject.title else [])
        if (offer.added_on or viewer.date) <= viewer.date <= (offer.leaving_on or viewer.date)
    ]

    def join_platforms(is_included: bool) -> str:
        names = [
            PLATFORMS_BY_ID[offer.platform_id].name
            for offer in offers
            if (offer.offer_type in INCLUDED_OFFER_TYPES) == is_included
        ]
        return join_names(list(dict.fromkeys(names)))

    if streaming := join_platforms(is_included=True):
        dates = [offer.leaving_on for offer in offers if offer.offer_type in INCLUDED_OFFER_TYPES]
        last_day = max(filter(None, dates)) if all(dates) else None
        until = f", until {last_day.day} {last_day:%B}" if last_day else ""
        return f"{subject.name} is streaming on {streaming}{until}."
    if paid := join_platforms(is_included=False):
        return f"{subject.name} is only to rent or buy, on {paid}."
    return f"I can’t see {subject.name} streaming anywhere in your region."


STATEMENT_BY_INTENT: dict[str, Callable[[Subject], str | None]] = {
    "director": state_director,
    "cast": state_cast,
    "runtime": state_runtime,
    "year": state_year,
    "rating": state_rating,
    "language": state_language,
    "awards": state_awards,
    "trivia": lambda subject: subject.note.trivia,
    "other_fact": lambda _subject: None,
    "premise": state_premise,
    "ending": lambda subject: f"Not a chance: I never spoil, and {subject.name} is no exception.",
}
