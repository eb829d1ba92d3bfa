"""The youngest age that a title suits."""

import re

from nightreel.index.records import TitleRecord

TEENAGE_AGE = 13
ADULT_AGE = 18
# Ratings that restrict by age without stating it. Others state it: PG-13, TV-Y7, 12A, MA15+.
AGE_BY_RESTRICTED_RATING = {"R": 17, "TV-MA": 17, "NC-17": ADULT_AGE, "X": ADULT_AGE}
# Ratings that restrict nobody. A guide note is more precise, so they apply only without one.
AGE_BY_ADVISORY_RATING = {"G": 0, "U": 0, "TV-Y": 0, "TV-G": 0, "PG": 8, "TV-PG": 8}
# Until this year PG also covered what is now PG-13.
PG_13_INTRODUCTION_YEAR = 1984
# Feeds give G to films from before age ratings, and to other countries' lowest rating.
MATURE_GENRES = {"crime", "horror", "thriller", "war"}
CHILDRENS_GENRES = {"animation", "family"}
AGE_PATTERN = re.compile(r"(?<![0-9])[0-9]{1,2}(?![0-9])")


def find_restricted_age(age_rating: str) -> int | None:
    if age_rating in AGE_BY_RESTRICTED_RATING:
        return AGE_BY_RESTRICTED_RATING[age_rating]
    match = AGE_PATTERN.search(age_rating)
    return min(int(match[0]), ADULT_AGE) if match else None


def find_min_age(record: TitleRecord) -> int | None:
    """Return the higher of the guide's age and the age rating's, or None if both are unknown."""
    age_rating = (record.age_rating or "").upper()
    restricted_age = find_restricted_age(age_rating)
    if record.note:
        return max(record.note.advisories.min_age, restricted_age or 0)
    genres = set(record.genres)
    has_mature_genre = genres & MATURE_GENRES and not genres & CHILDRENS_GENRES
    is_early_pg = age_rating == "PG" and record.year <= PG_13_INTRODUCTION_YEAR
    if is_early_pg or (age_rating in AGE_BY_ADVISORY_RATING and has_mature_genre):
        return TEENAGE_AGE
    return AGE_BY_ADVISORY_RATING.get(age_rating, restricted_age)
