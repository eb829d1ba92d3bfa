"""Follow-up prompts that fit a list of suggestions."""

from collections.abc import Iterator

from nightreel.assistant.composition.draft import ReplyContext, TitleDetails
from nightreel.assistant.parsing.comparatives import MINUTE_STEP
from nightreel.assistant.request import Request
from nightreel.catalogue.schemas import Title

SHOWN_CARD_COUNT = 3
LONG_FILM_MINUTES = 110
RECENT_YEAR = 2000
OPEN_GROUPS = ("kind", "runtime", "platform")
HEAVY_MOODS = frozenset({"dark", "violent", "scary"})


def _list_film_runtimes(titles: list[Title]) -> list[int]:
    return [title.runtime_min for title in titles if title.runtime_min and title.kind != "series"]


def _list_comparatives(request: Request, shown: list[Title], spare: list[Title]) -> Iterator[str]:
    """Offer a comparative only where one of the `spare` candidates would satisfy it."""
    runtimes, spare_runtimes = _list_film_runtimes(shown), _list_film_runtimes(spare)
    is_long = max(runtimes, default=0) > LONG_FILM_MINUTES
    if is_long and any(runtime < min(runtimes) - MINUTE_STEP for runtime in spare_runtimes):
        yield "shorter"
    if request.select_criteria("era"):
        return
    years = [title.year for title in shown]
    if min(years) >= RECENT_YEAR and any(title.year < min(years) for title in spare):
        yield "older"
    elif any(title.year > max(years) for title in spare):
        yield "newer"


def _list_prompt_entries(request: Request, shown: list[Title], spare: list[Title]) -> Iterator[str]:
    if spare:
        yield "more"
    yield "first_opinion" if len(shown) > 1 else "only_opinion"
    yield from _list_comparatives(request, shown, spare)
    is_open = not request.subjects and all(item.group in OPEN_GROUPS for item in request.criteria)
    if is_open and any(HEAVY_MOODS.intersection(title.moods) for title in shown):
        yield "lighter"
    if is_open and not request.select_criteria("kind", "runtime"):
        yield "film" if shown[0].kind == "series" else "series"
    if not spare:
        yield "surprise"


def list_refinement_prompts(context: ReplyContext, suggestions: list[TitleDetails]) -> list[str]:
    if not suggestions:
        return context.phrases.list_prompts("start")
    titles = [details.title for details in suggestions]
    entries = _list_prompt_entries(
        context.request, titles[:SHOWN_CARD_COUNT], titles[SHOWN_CARD_COUNT:]
    )
    return [prompt for entry in entries for prompt in context.phrases.list_prompts(entry)]
