"""Ages, age ratings and scores: "a six-year-old", "PG-13", "rated 8 or more"."""

import re
from dataclasses import replace

from nightreel.assistant.parsing.cues import compile_cue
from nightreel.assistant.parsing.utterance import Span, Utterance
from nightreel.assistant.parsing.vocabulary import get_criterion
from nightreel.assistant.request import Condition, Criterion

# The first entry whose age is not below the viewer's applies.
PHRASE_BY_MAX_AGE = {6: "toddler", 12: "kid", 16: "teenager"}
MIN_SENIOR_AGE = 65
# Each level also allows the levels before it, except the adult ones.
AGE_RATING_LEVELS = {
    "G": ["G", "TV-Y", "TV-G"],
    "PG": ["PG", "TV-Y7", "TV-Y7-FV", "TV-PG"],
    "PG-13": ["PG-13", "TV-14"],
}
ADULT_AGE_RATINGS = ["R", "NC-17", "TV-MA"]

_AGES = r"\d{1,2}(?:(?: ,| and| and a)? \d{1,2}){0,4}"
_CHILD = "(?:kids|children|hes|shes|theyre|son|daughter|niece|nephew)"
AGE_PATTERN = compile_cue(
    rf"{_AGES} (?:(?:years?|yrs?|y) (?:olds?|o)|yos?)",
    rf"(?:aged?|ages|{_CHILD}(?: is| are| whos)?) {_AGES}(?! s\b)",
)
AGE_RATING_PATTERN = compile_cue(
    r"(?:rated )?(?P<rating>pg 13|nc 17|tv ma|pg|(?<=rated )[gr]|[gr](?= rat(?:ed|ing)| <media>))"
    r"(?: rat(?:ed|ing))?"
)
_SCORE = r"[5-9](?:\.\d)?"
SCORE_PATTERN = compile_cue(
    rf"(?:rated|rating|score|imdb)(?: of| above| over| at least| higher than)* {_SCORE}"
    r"(?! (?:s|years?)\b)",
    rf"(?:(?:above|over|at least) )?{_SCORE} (?:stars?|out of 10|on imdb|or (?:higher|above))",
)


def _build_audience(match: re.Match[str]) -> Criterion | None:
    age = min(map(int, re.findall(r"\d+", match[0])))
    if age >= MIN_SENIOR_AGE:
        return get_criterion("grandparents")
    phrase = next((phrase for limit, phrase in PHRASE_BY_MAX_AGE.items() if age <= limit), None)
    article = "an" if age in (8, 11) else "a"
    return replace(get_criterion(phrase), label=f"for {article} {age}-year-old") if phrase else None


def _build_age_rating(match: re.Match[str]) -> Criterion:
    rating = match["rating"].upper().replace(" ", "-")
    if rating in ADULT_AGE_RATINGS:
        return Criterion(
            "certificate",
            f"rated {rating}",
            (Condition(has={"age_ratings": [rating]}),),
            negated_any_of=(
                Condition(has={"age_ratings": ADULT_AGE_RATINGS}),
                Condition(missing="age_ratings"),
            ),
        )
    levels = list(AGE_RATING_LEVELS.values())[: list(AGE_RATING_LEVELS).index(rating) + 1]
    conditions = tuple(Condition(has={"age_ratings": level}) for level in reversed(levels))
    return Criterion(
        "certificate", "rated G" if rating == "G" else f"rated {rating} or milder", conditions
    )


def _build_score(match: re.Match[str]) -> Criterion:
    score = re.findall(_SCORE, match[0])[0]
    return Criterion(
        "score", f"rated {score} or higher", (Condition(at_least={"ratings": float(score)}),)
    )


def consume_ratings(utterance: Utterance) -> list[tuple[Span, Criterion]]:
    builders = (
        (AGE_PATTERN, _build_audience),
        (AGE_RATING_PATTERN, _build_age_rating),
        (SCORE_PATTERN, _build_score),
    )
    return [
        (span, criterion)
        for pattern, build_criterion in builders
        for match, span in utterance.consume_matches(pattern)
        if (criterion := build_criterion(match))
    ]
