from nightreel.digest.facts import FACT_WRITERS, describe_fact
from tests.index.builders import build_record, build_test_index


def list_facts(*records):
    """Return every fact that is told about the first record."""
    catalogue = build_test_index(*records)
    return {describe_fact(catalogue, 0, rotation) for rotation in range(len(FACT_WRITERS))}


def test_names_the_best_known_other_work_of_a_director_and_actor():
    people = {"directors": ["Martin Scorsese"], "cast": ["Robert De Niro"]}

    facts = list_facts(
        build_record("Casino", vote_count=900, **people),
        build_record("Mean Streets", vote_count=10, **people),
        build_record("Goodfellas", vote_count=500, **people),
    )

    assert facts == {
        "Martin Scorsese and Robert De Niro also worked together on Goodfellas (2000). "
        "They share 3 titles in our catalogue."
    }


def test_names_another_title_with_both_leads():
    facts = list_facts(
        build_record("Titanic", cast=["Kate", "Leo"]),
        build_record("Revolutionary Road", cast=["Leo", "Kate"], year=2008),
    )

    assert facts == {"Two of its leads, Kate and Leo, are also both in Revolutionary Road (2008)."}


def test_notes_a_director_who_is_in_the_cast():
    facts = list_facts(build_record("Citizen Kane", directors=["Orson"], cast=["Orson"]))

    assert facts == {"Orson did two jobs on this one: directing it, and being in the cast."}


def test_spans_a_career():
    facts = list_facts(
        build_record("Heat", year=1995, directors=["Michael Mann"]),
        build_record("Collateral", year=2004, directors=["Michael Mann"]),
        build_record("Thief", year=1981, directors=["Michael Mann"]),
    )

    assert facts == {
        "It’s one of 3 titles from Michael Mann in our catalogue. "
        "They run from Thief (1981) to Collateral (2004)."
    }


def test_notes_the_most_rated_title_of_a_year():
    facts = list_facts(*(build_record(f"Film {n}", vote_count=100 - n) for n in range(5)))

    assert facts == {
        "Of the 5 titles from 2000 in our catalogue, this is the one that most people have rated."
    }


def test_falls_back_to_a_description_when_no_fact_holds():
    facts = list_facts(*(build_record(f"Film {n}", genres=["western"]) for n in range(5)))

    assert facts == {"A 2000 film."}
