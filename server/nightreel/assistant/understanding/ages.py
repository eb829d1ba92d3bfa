"""Reads a span that was tagged as an age: "a six-year-old", "the kids", "PG-13"."""

import re

from nightreel.assistant.understanding.numbers import normalise_numbers

ADULT_AGE = 18
DEFAULT_CHILD_AGE = 8
FIRST_SCHOOL_AGE = 5
AGE_BY_WORD_START = {
    "bab": 2, "toddler": 3, "preschool": 4, "little": 5, "small": 5, "young": 6, "tween": 11,
    "preteen": 11, "teen": 14, "adult": ADULT_AGE, "grown": ADULT_AGE, "mature": ADULT_AGE,
}  # fmt: skip
AGE_BY_RATING = {"g": 5, "u": 5, "pg": 10, "r": ADULT_AGE, "ma": ADULT_AGE}


def parse_age(text: str) -> int | None:
    """Return the youngest viewer's age, or None for an adult."""
    text = normalise_numbers(text)
    words = text.split()
    units_per_year = 12 if "month" in text else 1
    school_offset = FIRST_SCHOOL_AGE if "grade" in text else 0
    ages = (
        [int(number) // units_per_year + school_offset for number in re.findall(r"\d+", text)]
        or [AGE_BY_RATING[word] for word in words if word in AGE_BY_RATING]
        or [
            age
            for word in reversed(words)
            for start, age in AGE_BY_WORD_START.items()
            if word.startswith(start)
        ][:1]
    )
    age = min(ages, default=DEFAULT_CHILD_AGE)
    return age if age < ADULT_AGE else None
