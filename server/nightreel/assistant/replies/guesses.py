"""Names the titles that best fit a remembered scene."""

from nightreel.assistant.ranking.guesses import rank_guesses
from nightreel.assistant.replies import wording
from nightreel.assistant.replies.draft import Card, Draft, ReplyContext

GUESS_PROMPTS = ("That’s the one, thanks", "None of those")
DETAIL_REQUEST = "If not, give me one more detail, such as when it was made or who was in it."


def compose_guesses(context: ReplyContext) -> Draft:
    if not context.state.scene_description:
        invitation = "My favourite game{name}. Tell me whatever you remember, however small."
        return Draft("identify", [context.choose_wording(invitation)])
    guesses = rank_guesses(context.finder, context.state, context.proposed_indices)
    subjects = list(map(context.finder.get_subject, guesses.subject_indices))
    context.state.focus_keys = [subject.key for subject in subjects]
    if not subjects:
        return Draft("identify", ["That doesn’t ring a bell yet. Can you give me another detail?"])
    first, *others = (f"{subject.name} ({subject.year})" for subject in subjects)
    alternatives = " or ".join(others)
    if guesses.is_confident:
        lead = context.choose_wording(f"That sounds like {first}.", f"I think you mean {first}.")
        sentences = [lead, wording.describe_access(context, subjects[0])]
        sentences += [f"Failing that, {alternatives}."] if others else []
    else:
        sentences = [f"My best guess is {first}{f', or else {alternatives}' * bool(others)}."]
        sentences.append(DETAIL_REQUEST)
    # Only the likeliest guess gets a card when the others are long shots.
    eligible = filter(context.is_eligible, subjects[:1] if guesses.is_confident else subjects)
    cards = [Card(subject, wording.describe_premise(subject)) for subject in eligible]
    prompts = [*GUESS_PROMPTS, wording.format_likeness_prompt(subjects[0])]
    return Draft("identify", sentences, cards, subjects, prompts)
