"""Follow-up prompts that fit a list of suggestions."""

from collections.abc import Iterator

from nightreel.assistant.composition.draft import ReplyContext, TitleDetails

SHOWN_CARD_COUNT = 3
LONG_FILM_MINUTES = 110
RECENT_YEAR = 2000
HEAVY_MOODS = frozenset({"dark", "violent", "scary"})


def _list_prompt_entries(
    context: ReplyContext, shown: list[TitleDetails], spare: list[TitleDetails]
) -> Iterator[str]:
    """A refinement is offered only where one of the `spare` candidates would satisfy it."""
    request = context.request
    titles, spare_titles = [item.title for item in shown], [item.title for item in spare]
    if spare:
        yield "more"
    yield "first_opinion"
    runtimes = [
        title.runtime_min for title in titles if title.runtime_min and title.kind != "series"
    ]
    if (
        runtimes
        and max(runtimes) > LONG_FILM_MINUTES
        and any(
            title.kind != "series" and 0 < (title.runtime_min or 0) < min(runtimes)
            for title in spare_titles
        )
    ):
        yield "shorter"
    if not request.select_criteria("era"):
        years = [title.year for title in titles]
        if min(years) >= RECENT_YEAR and any(title.year < min(years) for title in spare_titles):
            yield "older"
        elif any(title.year > max(years) for title in spare_titles):
            yield "newer"
    is_open = (
        not request.select_criteria("genre", "mood", "topic", "person", "origin", "era")
        and not request.subjects
    )
    if is_open and not request.select_criteria("audience", "occasion"):
        if any(HEAVY_MOODS.intersection(title.moods) for title in titles):
            yield "lighter"
    if is_open and not request.select_criteria("kind", "runtime"):
        yield "film" if titles[0].kind == "series" else "series"
    if not spare:
        yield "surprise"


def list_refinement_prompts(context: ReplyContext, suggestions: list[TitleDetails]) -> list[str]:
    if not suggestions:
        return context.phrases.list_prompts("start")
    entries = _list_prompt_entries(
        context, suggestions[:SHOWN_CARD_COUNT], suggestions[SHOWN_CARD_COUNT:]
    )
    return [prompt for entry in entries for prompt in context.phrases.list_prompts(entry)]
