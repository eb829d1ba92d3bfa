"""Answers a yes-or-no question about a title: "is it scary?", "is it fine for a child?"."""

from dataclasses import replace

from nightreel.assistant.composition.draft import ReplyContext, TitleDetails
from nightreel.assistant.parsing.vocabulary import get_criterion
from nightreel.assistant.request import Criterion
from nightreel.assistant.retrieval.grading import grade_criterion
from nightreel.assistant.trait_reasons import describe_merits
from nightreel.prose import join_names

# These describe how a title was made, which spoils nothing.
FORMAL_TOPICS = [get_criterion("black and white"), get_criterion("based on a book")]


def _meets_criterion(context: ReplyContext, details: TitleDetails, criterion: Criterion) -> bool:
    return bool(grade_criterion(context.viewer, criterion)[details.index])


def _render_trait(
    context: ReplyContext, details: TitleDetails, entry: str, **values: object
) -> str:
    return context.phrases.render_phrase(f"trait.{entry}", title=details.dated_name, **values)


def _judge_age(context: ReplyContext, details: TitleDetails, criterion: Criterion) -> str:
    if details.title.age_rating is None:
        entry = "no_age_rating"
    elif criterion.group == "certificate":
        entry = "age_rating"
    elif _meets_criterion(context, details, criterion):
        entry = "suitable"
    else:
        entry = (
            "borderline"
            if _meets_criterion(context, details, get_criterion("kid"))
            else "unsuitable"
        )
    return _render_trait(
        context, details, entry, age_rating=details.title.age_rating, label=criterion.label
    )


def _judge_person(context: ReplyContext, details: TitleDetails, criterion: Criterion) -> str:
    name = (criterion.list_labels("directors") + criterion.list_labels("cast"))[0]
    snapshot = context.viewer.catalogue
    names = snapshot.titles.directors.get_labels(details.index) + snapshot.titles.cast.get_labels(
        details.index
    )
    if _meets_criterion(context, details, criterion):
        return _render_trait(context, details, "confirmed_credit", label=criterion.label)
    return _render_trait(
        context,
        details,
        "other_credit" if name in names else "uncredited",
        person=name,
        label=criterion.label,
    )


def _judge_topic(context: ReplyContext, details: TitleDetails, criterion: Criterion) -> str:
    """A subject that only the keywords hold may be a twist, so it is never confirmed."""
    snapshot = context.viewer.catalogue
    if theme_ids := criterion.list_labels("stated_themes"):
        is_confirmed = theme_ids[0] in snapshot.assistant.stated_themes.get_labels(details.index)
    else:
        is_confirmed = criterion in FORMAL_TOPICS and _meets_criterion(context, details, criterion)
    if is_confirmed:
        return _render_trait(context, details, "yes", label=criterion.label)
    overview = details.title.overview or describe_merits(snapshot, details.index)
    return _render_trait(context, details, "undisclosed", overview=overview)


def _judge_mood(context: ReplyContext, details: TitleDetails, criterion: Criterion) -> str:
    # Ruling a mood out is stricter than asking for it, which leaves room for "partly".
    entry = (
        "no"
        if _meets_criterion(context, details, replace(criterion, is_negated=True))
        else "partly"
    )
    verdict = _render_trait(
        context,
        details,
        "yes" if _meets_criterion(context, details, criterion) else entry,
        label=criterion.label,
    )
    if not details.title.moods:
        return f"{verdict} {_render_trait(context, details, 'from_genres')}"
    moods = join_names(
        [mood for mood in details.title.moods if mood not in criterion.list_labels("moods")]
    )
    return (
        f"{verdict} {_render_trait(context, details, 'moods', moods=moods)}" if moods else verdict
    )


def _judge_criterion(context: ReplyContext, details: TitleDetails, criterion: Criterion) -> str:
    merits = describe_merits(context.viewer.catalogue, details.index)
    entry = "confirmed" if _meets_criterion(context, details, criterion) else "denied"
    return _render_trait(context, details, entry, merits=merits[0].lower() + merits[1:])


JUDGE_BY_GROUP = {
    "audience": _judge_age,
    "certificate": _judge_age,
    "person": _judge_person,
    "topic": _judge_topic,
    "mood": _judge_mood,
}


def answer_trait(context: ReplyContext, details: TitleDetails) -> str:
    request = context.request
    criterion = (request.select_criteria("audience", "person") or request.criteria)[0]
    return JUDGE_BY_GROUP.get(criterion.group, _judge_criterion)(context, details, criterion)
