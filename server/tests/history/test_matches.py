import pytest

from nightreel.history.schemas import MAX_QUERY_COUNT
from tests.builders import build_title

TITLES = [
    build_title("alien", name="Alien", year=1979, imdbId="tt0078748"),
    build_title("amelie", name="Amélie", originalName="Le Fabuleux Destin", year=2001),
    build_title("batman", name="The Batman", year=2022),
    build_title("cinderella-a", name="Cinderella", year=2021),
    build_title("cinderella-b", name="Cinderella", year=2021),
    build_title("dune-1984", name="Dune", year=1984),
    build_title("dune-2021", name="Dune", year=2021),
    build_title("dune-2", name="Dune: Part Two", year=2024),
    build_title("fallout", name="Mission: Impossible - Fallout", year=2018),
    build_title("interstellar", name="Interstellar", year=2014),
    build_title("kill-bill", name="Kill Bill: Vol. 1", year=2003),
    build_title("matrix", name="The Matrix", year=1999),
    build_title("monsters", name="Monsters", year=2010),
    build_title("office", name="The Office", year=2005, kind="series"),
    build_title("shameless", name="Shameless (U.S.)", year=2011, kind="series"),
    build_title("paddington", name="Paddington 2", year=2017),
    build_title("rocky-2", name="Rocky II", year=1979),
    build_title(
        "animal-house",
        name="National Lampoon's Animal House",
        alternativeNames=["Animal House"],
        year=1978,
    ),
    build_title("creep-2", name="Creep 2", year=2017),
    build_title("fargo-film", name="Fargo", year=1996, voteCount=700_000),
    build_title("fargo-series", name="Fargo", year=2014, kind="series"),
    build_title("homecoming", name="Homecoming", year=2019, voteCount=900),
    build_title("last-jedi", name="Star Wars: The Last Jedi", year=2017),
    build_title(
        "money-heist",
        name="Money Heist",
        alternativeNames=["Haus des Geldes"],
        year=2017,
        kind="series",
    ),
    build_title("victoria", name="Victoria", year=2016, kind="series"),
]


@pytest.fixture(autouse=True)
def catalogue(load_titles):
    load_titles(*TITLES)


def post_queries(client, queries):
    return client.post("/api/v1/titles/matches", json={"region": "US", "queries": queries})


def fetch_matches(client, *queries):
    items = post_queries(client, queries).json["items"]
    return [
        (item["isConfident"], sorted(title["id"] for title in item["candidates"])) for item in items
    ]


@pytest.mark.parametrize(
    ("name", "year", "expected_id"),
    [
        ("AMELIE", 2001, "amelie"),
        ("Le fabuleux destin", 2001, "amelie"),
        ("Mission: Impossible \N{EN DASH} Fallout", 2018, "fallout"),
        ("Rocky\N{NO-BREAK SPACE}2", 1979, "rocky-2"),
        ("Rocky: Part II", 1979, "rocky-2"),
        ("Matrix, The", 1999, "matrix"),
        ("Kill Bill: Volume 1", 2003, "kill-bill"),
        ("Shameless", 2011, "shameless"),
        ("Animal House", 1978, "animal-house"),
        ("Star Wars: Episode VIII - The Last Jedi", 2017, "last-jedi"),
        ("Interstellar", 2015, "interstellar"),
        ("Interstellar", None, "interstellar"),
        ("Dune", 1984, "dune-1984"),
        ("Dune (2021)", None, "dune-2021"),
    ],
)
def test_matches_a_name_as_other_services_spell_it(client, name, year, expected_id):
    assert fetch_matches(client, {"name": name, "year": year}) == [(True, [expected_id])]


def test_matches_by_imdb_id_whatever_the_name(client):
    query = {"name": "Le huitième passager", "year": 1980, "imdbId": "tt0078748"}

    assert fetch_matches(client, query) == [(True, ["alien"])]


def test_only_suggests_a_namesake_with_another_imdb_id(client):
    query = {"name": "Alien", "year": 1979, "imdbId": "tt9999999"}

    assert fetch_matches(client, query) == [(False, ["alien"])]


def test_only_suggests_a_title_that_shares_nothing_but_the_imdb_id(client):
    query = {"name": "Gallivant", "year": 1996, "imdbId": "tt0078748"}

    assert fetch_matches(client, query) == [(False, ["alien"])]


@pytest.mark.parametrize("year", [2015, 2016, None])
def test_only_suggests_a_series_for_a_film(client, year):
    query = {"name": "Victoria", "year": year, "kind": "film"}

    assert fetch_matches(client, query) == [(False, ["victoria"])]


@pytest.mark.parametrize("kind", ["film", "series"])
def test_tells_namesakes_apart_by_kind(client, kind):
    assert fetch_matches(client, {"name": "Fargo", "kind": kind}) == [(True, [f"fargo-{kind}"])]


def test_matches_by_name_when_the_title_has_no_imdb_id(client):
    query = {"name": "Interstellar", "year": 2014, "imdbId": "tt0816692"}

    assert fetch_matches(client, query) == [(True, ["interstellar"])]


def test_lists_both_titles_with_one_name_and_year(client):
    matches = fetch_matches(client, {"name": "Cinderella", "year": 2021})

    assert matches == [(True, ["cinderella-a", "cinderella-b"])]


def test_lists_every_namesake_when_the_year_is_blank(client):
    assert fetch_matches(client, {"name": "Dune"}) == [(False, ["dune-1984", "dune-2021"])]


@pytest.mark.parametrize(
    ("name", "year", "expected_id"),
    [
        ("Alien", 1980, "alien"),
        ("Batman", None, "batman"),
        ("Interstellar", 2016, "interstellar"),
        ("Intersteller", 2014, "interstellar"),
        ("Homecoming", 2018, "homecoming"),
        ("Homecoming", None, "homecoming"),
        ("Matrix", 1999, "matrix"),
        ("The Interstellar", 2015, "interstellar"),
        ("Haus des Geldes", None, "money-heist"),
        ("Star Wars: Episode VIII: The Last Jedi", None, "last-jedi"),
        ("Intersteller", None, "interstellar"),
        ("Monster", 2010, "monsters"),
        ("Mission", 2018, "fallout"),
        ("The Office (U.K.)", None, "office"),
    ],
)
def test_only_suggests_a_doubtful_title(client, name, year, expected_id):
    assert fetch_matches(client, {"name": name, "year": year}) == [(False, [expected_id])]


@pytest.mark.parametrize(
    ("name", "year"),
    [
        ("Paddington 3", 2017),
        ("Creed II", 2018),
        ("Alien", 2005),
        ("Zorblax", None),
        ("", None),
        ("\0 % '", 1979),
    ],
)
def test_finds_nothing_for_another_title(client, name, year):
    assert fetch_matches(client, {"name": name, "year": year}) == [(False, [])]


def test_answers_in_the_order_of_the_queries(client):
    matches = fetch_matches(client, {"name": "Monsters"}, {"name": "?"}, {"name": "Alien"})

    assert [title_ids for _, title_ids in matches] == [["monsters"], [], ["alien"]]


def test_refuses_a_batch_over_the_limit(client):
    response = post_queries(client, [{"name": "Alien"}] * (MAX_QUERY_COUNT + 1))

    assert response.status_code == 422
    assert str(MAX_QUERY_COUNT) in response.text


@pytest.mark.parametrize("name", ["鬱" * 300, "\ufdfa" * 20], ids=["long", "expanding"])
def test_matches_a_name_past_the_length_limit_only_by_its_imdb_id(client, name):
    matches = fetch_matches(client, {"name": name}, {"name": name, "imdbId": "tt0078748"})

    assert matches == [(False, []), (True, ["alien"])]
