import pytest

from tests.builders import build_title
from tests.recommendations.api import fetch_json, list_suggested_ids, post_request


def fetch_tonight(client, **context):
    return fetch_json(client, "/recommendations/tonight", **context)["items"]


def fetch_movie_night_ids(client, seed):
    batch = fetch_json(client, "/recommendations/movie-night", body={"seed": seed})
    return list_suggested_ids(batch["items"])


def build_rated_title(title_id, rating=7.5, **fields):
    return build_title(title_id, rating=rating, **{"voteCount": 100_000, **fields})


def build_films(count):
    return [build_rated_title(f"film-{number}", 6 + number % 20 / 10) for number in range(count)]


def test_tonight_ranks_by_rating_without_likes(client, load_titles):
    load_titles(build_rated_title("fair", 6), build_rated_title("great", 9))

    assert list_suggested_ids(fetch_tonight(client)) == ["great", "fair"]


def test_tonight_prefers_a_liked_genre_to_a_slightly_higher_rating(client, load_titles):
    load_titles(
        build_rated_title("alien", genres=["horror"]),
        build_rated_title("the-thing", 7.5, genres=["horror"]),
        build_rated_title("notting-hill", 8, genres=["romance"]),
    )

    suggestions = fetch_tonight(client, likedTitleIds=["alien"])

    assert list_suggested_ids(suggestions) == ["the-thing", "notting-hill"]


def test_tonight_names_the_liked_title_behind_a_suggestion(client, load_titles):
    traits = {"genres": ["crime", "thriller"], "directors": ["Michael Mann"]}
    load_titles(build_title("heat", **traits), build_title("thief", **traits))

    [suggestion] = fetch_tonight(client, likedTitleIds=["heat"])

    expected_reason = "You liked Heat, and this is also from Michael Mann."
    assert suggestion["reason"] == expected_reason
    assert suggestion["likedTitleId"] == "heat"


def test_tonight_gives_60_titles_with_descending_scores(client, load_titles):
    load_titles(*build_films(70))

    scores = [suggestion["score"] for suggestion in fetch_tonight(client)]

    assert len(scores) == 60
    assert scores == sorted(scores, reverse=True)


def test_tonight_breaks_up_a_run_of_near_identical_titles(client, load_titles):
    franchise = {"genres": ["action"], "directors": ["A Director"], "cast": ["A Star"]}
    load_titles(
        *(build_rated_title(f"sequel-{number}", 8, **franchise) for number in range(4)),
        build_rated_title("romance", 7.8, genres=["romance"]),
    )

    assert "romance" in list_suggested_ids(fetch_tonight(client))[:2]


def test_movie_night_repeats_its_order_for_one_seed(client, load_titles):
    load_titles(*build_films(30))

    assert fetch_movie_night_ids(client, -(10**30)) == fetch_movie_night_ids(client, -(10**30))


def test_movie_night_differs_by_seed(client, load_titles):
    load_titles(*build_films(30))

    assert fetch_movie_night_ids(client, 1)[:5] != fetch_movie_night_ids(client, 2)[:5]


def test_movie_night_leads_with_a_well_known_film(client, load_titles):
    load_titles(
        build_rated_title("a-series", 8.5, kind="series", voteCount=1_000_000),
        build_rated_title("an-obscure-film", 8.5, voteCount=200),
        build_rated_title("the-hit", 8.5, voteCount=1_000_000),
    )

    assert {fetch_movie_night_ids(client, seed)[0] for seed in range(10)} == {"the-hit"}


@pytest.mark.parametrize("body", [{"viewerAge": 6}, {"filters": {"youngestAge": 6}}])
def test_refuses_a_misplaced_or_unknown_filter(client, body):
    assert post_request(client, "/recommendations/tonight", body=body).status_code == 422


def test_a_young_child_gets_a_family_film_before_a_suitable_drama(client, load_titles):
    load_titles(
        build_rated_title("a-drama", 8, ageRating="G", genres=["drama"]),
        build_rated_title("a-cartoon", 7.5, ageRating="G", genres=["animation"]),
    )

    suggestions = fetch_tonight(client, body={"filters": {"viewerAge": 5}})

    assert list_suggested_ids(suggestions) == ["a-cartoon", "a-drama"]
