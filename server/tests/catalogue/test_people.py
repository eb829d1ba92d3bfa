import pytest

from tests.builders import build_title


@pytest.fixture(autouse=True)
def titles(load_titles):
    load_titles(
        build_title("heat", directors=["Michael Mann"], cast=["Robert De Niro"], voteCount=600_000),
        build_title("brokeback-mountain", cast=["Heath Ledger"], voteCount=300_000),
        build_title("volver", directors=["Pedro Almodóvar"], voteCount=100_000),
        build_title("a-bronx-tale", directors=["Robert de Niro"], cast=["Robert De Niro"]),
        build_title("home-movie", cast=["Ann Mann"], availability=[]),
    )


@pytest.mark.parametrize(
    ("name", "expected_ids"),
    [
        ("Robert De Niro", ["heat", "a-bronx-tale"]),
        ("pedro almodovar", ["volver"]),
        ("Mann", []),
        ("?", []),
    ],
)
def test_browse_filters_by_a_full_name_in_any_role(list_ids, name, expected_ids):
    assert list_ids("/titles", person=name) == expected_ids


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("michael mann", ["Michael Mann"]),
        ("michael m", ["Michael Mann"]),
        ("mann", ["Michael Mann"]),
        ("almodo", ["Pedro Almodóvar"]),
        ("ann mann", ["Ann Mann"]),
        ("heath", ["Heath Ledger"]),
        ("heat", []),
        ("m", []),
    ],
)
def test_search_finds_people(get_json, text, expected_names):
    assert [person["name"] for person in get_json("/search", text=text)["people"]] == expected_names


def test_a_person_has_their_roles_and_titles(get_json):
    person = get_json("/people", name="Robert De Niro")

    assert (person["roles"], person["knownFor"]) == (["cast", "director"], "Heat")
    assert [title["id"] for title in person["titles"]] == ["heat", "a-bronx-tale"]


def test_an_unknown_person_is_not_found(client):
    response = client.get("/api/v1/people?region=US&name=Zorblax")

    assert (response.status_code, response.json["error"]["code"]) == (404, "person_not_found")
