"""Names the titles that best fit a remembered scene."""

from nightreel.assistant.ranking.guesses import rank_guesses
from nightreel.assistant.replies.draft import Card, Draft, ReplyContext
from nightreel.assistant.replies.wording import (
    describe_access,
    describe_premise,
    format_title_prompt,
)

DETAIL_REQUEST = "Give me one more detail, such as roughly when it was made or who was in it."


def compose_guesses(context: ReplyContext) -> Draft:
    if not context.state.scene_description:
        invitation = "My favourite game{name}. Tell me whatever you remember, however small."
        return Draft("identify", [context.choose_wording(invitation)])
    guesses = rank_guesses(context.viewer, context.state, context.proposed_indices)
    subjects = list(map(context.finder.get_subject, guesses.title_indices))
    context.state.focus_keys = [subject.key for subject in subjects]
    if not subjects:
        return Draft("identify", ["That doesn’t ring a bell yet.", DETAIL_REQUEST])
    first, *others = (f"{subject.name} ({subject.year})" for subject in subjects)
    alternatives = " or ".join(others)
    if guesses.is_confident:
        lead = context.choose_wording(f"That sounds like {first}.", f"I think you mean {first}.")
        sentences = [lead, describe_access(context, subjects[0])]
        sentences += [f"Failing that, {alternatives}."] if others else []
    else:
        sentences = [
            f"I’m not sure, but it could be {first}{f', or else {alternatives}' * bool(others)}."
        ]
        sentences.append(DETAIL_REQUEST)
    # Only the likeliest guess gets a card when the others are long shots.
    carded_subjects = subjects[:1] if guesses.is_confident else subjects
    return Draft(
        "identify",
        sentences,
        cards=[
            Card(subject, describe_premise(subject))
            for subject in carded_subjects
            if context.is_eligible(subject)
        ],
        subjects=subjects,
        prompts=[
            "That’s the one, thanks",
            "None of those",
            format_title_prompt("Something like", subjects[0]),
        ],
    )
