import pytest

from tests.builders import build_title

# id, name, year, vote count
TITLES = [
    ("shogun", "Shōgun", 2024, 200_000),
    ("shogun-assassin", "Shogun Assassin", 1980, 12_000),
    ("amelie", "Amélie", 2001, 780_000),
    ("wall-e", "WALL·E", 2008, 1_100_000),
    ("wolf", "The Wolf of Wall Street", 2013, 1_500_000),
    ("leon", "Léon: The Professional", 1994, 1_200_000),
    ("leon-short", "Leon", 2019, 300),
    ("rocky", "Rocky", 1976, 600_000),
    ("rocky-2", "Rocky II", 1979, 220_000),
    ("1917", "1917", 2019, 600_000),
    ("immigrant", "The Immigrant", 1917, 9_000),
    ("godfather", "The Godfather", 1972, 1_900_000),
    ("godfather-2", "The Godfather Part II", 1974, 1_300_000),
    ("godfather-2022", "Godfather", 2022, 20_000),
    ("interstellar", "Interstellar", 2014, 2_000_000),
    ("dune-2021", "Dune", 2021, 800_000),
    ("dune-1984", "Dune", 1984, 170_000),
    ("mash", "M*A*S*H", 1972, 60_000),
    ("wolf-100", "100% Wolf", 2020, 2_000),
    ("blade-runner", "Blade Runner", 1982, 800_000),
    ("blade-runner-2049", "Blade Runner 2049", 2017, 600_000),
    ("oceans-11", "Ocean's Eleven", 2001, 600_000),
    ("fast", "Fast & Furious", 2009, 300_000),
    ("vikings", "Vikings", 2013, 500_000),
    ("dark-knight", "The Dark Knight", 2008, 2_500_000),
    ("dark-was", "Dark Was the Night", 2014, 9_000),
    ("pirates", "Pirates of the Caribbean", 2003, 1_100_000),
    ("harlem", "Godfather of Harlem", 2019, 15_000),
    ("polly", "Polly Pocket", 2018, 200),
    ("pollyanna", "Pollyanna", 1960, 10_000),
    ("up", "Up", 2009, 1_000_000),
    ("lotr", "The Lord of the Rings: The Two Towers", 2002, 1_700_000),
]


@pytest.fixture
def search(list_ids):
    return lambda text, **parameters: list_ids("/search", text=text, **parameters)


@pytest.fixture
def known_titles(load_titles):
    load_titles(
        *(
            build_title(title_id, name=name, year=year, voteCount=vote_count)
            for title_id, name, year, vote_count in TITLES
        )
    )


@pytest.mark.usefixtures("known_titles")
@pytest.mark.parametrize(
    "expected_ids",
    [
        pytest.param({"shogun": "shogun", "amelie": "amelie", "leon": "leon"}, id="accents"),
        pytest.param(
            {"wall e": "wall-e", "walle": "wall-e", "M*A*S*H": "mash", "mash": "mash"},
            id="punctuation",
        ),
        pytest.param(
            {"100%": "wolf-100", "fast and furious": "fast", "ocean’s eleven": "oceans-11"},
            id="symbols",
        ),
        pytest.param(
            {"rocky 2": "rocky-2", "rocky two": "rocky-2", "oceans 11": "oceans-11"}, id="numerals"
        ),
        pytest.param({"1917": "1917", "blade runner 2049": "blade-runner-2049"}, id="year in name"),
        pytest.param(
            {"dune 1984": "dune-1984", "dune 19": "dune-1984", "dnue (1984)": "dune-1984"},
            id="release year",
        ),
        pytest.param({"dune 1985": "dune-2021"}, id="wrong year"),
        pytest.param({"godfather": "godfather", "dune": "dune-2021"}, id="better known"),
        pytest.param({"inter": "interstellar", "vi": "vikings", "up": "up"}, id="prefix"),
        pytest.param({"dark night": "dark-knight"}, id="typo that is a word"),
        pytest.param({"pirates carribean": "pirates"}, id="two typos in a word"),
        pytest.param({"rocky boxing film": "rocky"}, id="extra words"),
        pytest.param({"godf": "godfather"}, id="prefix after an article"),
        pytest.param({"polly": "pollyanna", "polly ": "polly", "up ": "up"}, id="final space"),
        pytest.param({"the lord of the rings: the two towers 2002": "lotr"}, id="long text"),
        pytest.param({"two towers": "lotr", "rings lord": "lotr"}, id="inner words"),
        pytest.param(
            {
                "intersteller": "interstellar",
                "intrsteller": "interstellar",
                "godfahter": "godfather",
            },
            id="typos",
        ),
        pytest.param({"lord of the rigns": "lotr", "towres rigns": "lotr"}, id="typos in a part"),
    ],
)
def test_puts_the_intended_title_first(search, expected_ids):
    assert {text: search(text)[0] for text in expected_ids} == expected_ids


@pytest.mark.usefixtures("known_titles")
def test_finds_nothing_for_text_without_a_match(search):
    texts = ["", " ", "'", "%", "🎬", "\0", "a_b_z", '" OR *', "the zorblax", "1918", "x " * 100]

    assert {text: search(text) for text in texts} == {text: [] for text in texts}


@pytest.mark.usefixtures("known_titles")
def test_reads_an_ampersand_as_the_word_and(search):
    assert search("&") == ["fast"]


def test_finds_a_title_by_its_original_name(load_titles, search):
    load_titles(build_title("parasite", originalName="기생충"), build_title("alien"))

    assert search("기생충") == ["parasite"]


@pytest.mark.parametrize("text", ["al pacino", "michael mann", "mann"])
def test_finds_titles_by_a_person(load_titles, search, text):
    heat = build_title("heat", cast=["Al Pacino"], directors=["Michael Mann"])
    load_titles(heat, build_title("alien"))

    assert search(text) == ["heat"]


def test_does_not_match_plot_or_keywords(load_titles, search):
    load_titles(build_title("psycho", plot="The taxidermist did it.", keywords=["taxidermist"]))

    assert search("taxidermist") == []


def test_pages_through_every_match_once(load_titles, get_json):
    load_titles(*(build_title(f"saga-{index}") for index in range(40)))

    pages = [get_json("/search", text="saga", page=page) for page in (1, 2, 3)]

    assert [page["hasMore"] for page in pages] == [True, False, False]
    assert len({title["id"] for page in pages for title in page["items"]}) == 40


@pytest.mark.parametrize("text", ["tt0078748", "https://m.imdb.com/title/tt0078748/?ref_=nv"])
def test_finds_a_title_by_its_imdb_id(load_titles, list_ids, text):
    load_titles(build_title("alien", imdbId="tt0078748"), build_title("heat", imdbId="tt0113277"))

    assert list_ids("/search", text=text) == ["alien"]
