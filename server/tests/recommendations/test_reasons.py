import pytest

from nightreel.guide.schemas import GuideNote
from nightreel.recommendations.reasons import describe_merits, describe_suggestions
from tests.builders import build_note
from tests.index.builders import build_record, build_test_index

REVIEW = {"summary": "A gem.", "strengths": ["Wit."], "reservations": ["Long."], "audience": "all"}


def describe_thief(heat_note, thief_note):
    """Return the reason for Thief, for a viewer who liked Heat."""
    notes = [build_note("heat", **heat_note), build_note("thief", **thief_note)]
    catalogue = build_test_index(
        build_record("Heat", genres=["crime"]),
        build_record("Thief", genres=["crime"]),
        notes=list(map(GuideNote.model_validate, notes)),
    )
    return describe_suggestions(catalogue, [1], liked_indices=[0])[0].text


def test_names_the_shared_descriptors_most_defining_first():
    reason = describe_thief(
        {"descriptors": ["heist", "epic", "neo-noir"]}, {"descriptors": ["heist", "neo-noir"]}
    )

    assert reason == "You liked Heat, and this is in the same vein: heist, neo-noir."


def test_capitalises_a_proper_noun():
    note = {"descriptors": ["heist", "1980s new york"]}

    assert describe_thief(note, note).endswith(": heist, 1980s New York.")


def test_names_a_shared_franchise():
    note = {"franchise": "Heat"}

    assert describe_thief(note, note) == "You liked Heat, and this comes from the same world."


@pytest.mark.parametrize(
    "note",
    [
        {},
        {"descriptors": ["underrated", "book adaptation"]},
        {"spoilerDescriptors": ["twist ending", "betrayal"]},
    ],
    ids=["a genre", "reception", "spoilers"],
)
def test_gives_the_pitch_when_nothing_shared_can_be_named(note):
    assert describe_thief(note, note) == "The pitch of Thief."


@pytest.mark.parametrize(
    ("verdict", "expected_reason"), [("worth-it", "A gem."), ("skip", "The pitch of Thief.")]
)
def test_quotes_only_a_favourable_review(verdict, expected_reason):
    assert describe_thief({}, {"review": {**REVIEW, "verdict": verdict}}) == expected_reason


@pytest.mark.parametrize(
    ("fields", "expected_reason"),
    [
        ({"rating": 4.1}, "A 2000 film."),
        ({"directors": ["Al"], "cast": ["Bo"]}, "A 2000 film from Al with Bo."),
        ({"kind": "comedy", "cast": ["Bo Jr."]}, "A 2000 comedy special with Bo Jr."),
        ({"rating": 8.5}, "A 2000 film. Rated 8.5."),
    ],
)
def test_gives_the_credits_of_a_title_without_a_note(fields, expected_reason):
    assert describe_merits(build_test_index(build_record("Title", **fields)), 0) == expected_reason
