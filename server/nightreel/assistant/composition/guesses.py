"""Words the guesses at a remembered scene, without repeating any detail of a plot."""

from nightreel.assistant.composition.draft import Draft, ReplyContext, TitleDetails
from nightreel.assistant.composition.subjects import build_subject_cards, describe_status
from nightreel.assistant.ranking.guesses import Confidence


def compose_guesses(
    context: ReplyContext, guesses: list[TitleDetails], confidence: Confidence
) -> Draft:
    render, list_prompts = context.phrases.render_phrase, context.phrases.list_prompts
    if not context.request.description:
        return Draft([render("guess.invitation")], [])
    if not guesses:
        return Draft([render("guess.none"), render("guess.more_detail")], list_prompts("surprise"))
    best, *others = guesses
    other_names = " or ".join(details.dated_name for details in others)
    return Draft(
        sentences=[
            render(f"guess.{confidence}", title=best.dated_name),
            describe_status(context, best),
            render("guess.others", titles=other_names) if others else "",
            render("guess.more_detail") if confidence == "unsure" else "",
        ],
        prompts=list_prompts("after_guess"),
        reason_by_index=build_subject_cards(context, guesses),
    )
