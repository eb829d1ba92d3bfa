from tests.builders import build_note, build_offer, build_title, format_day
from tests.recommendations.api import list_ids


def get_similar(client, title_id, **query):
    return client.get(f"/api/v1/titles/{title_id}/similar", query_string={"region": "US", **query})


def fetch_similar_ids(client, title_id, **query):
    return list_ids(get_similar(client, title_id, **query).json["items"])


def test_lists_related_titles_closest_first_without_the_title_itself(client, load_titles):
    load_titles(
        build_title("alien", genres=["horror", "sci-fi"], directors=["Ridley Scott"]),
        build_title("gravity", genres=["drama", "sci-fi"]),
        build_title("notting-hill", genres=["romance"]),
        build_title("prometheus", genres=["horror", "sci-fi"], directors=["Ridley Scott"]),
    )

    assert fetch_similar_ids(client, "alien") == ["prometheus", "gravity"]


def test_a_shared_story_breaks_a_tie(client, load_titles):
    load_titles(
        build_title("jaws", genres=["thriller"], plot="A shark stalks the beaches."),
        build_title("duel", genres=["thriller"], plot="A lorry chases a salesman."),
        build_title("the-shallows", genres=["thriller"], plot="Sharks circle off a beach."),
    )

    assert fetch_similar_ids(client, "jaws") == ["the-shallows", "duel"]


def test_shared_descriptors_outweigh_votes(load_guided_titles):
    famous = {"voteCount": 2_000_000, "rating": 9}
    client = load_guided_titles(
        [
            build_title("parasite", genres=["drama"], **famous),
            build_title("gran-torino", genres=["drama"], **famous),
            build_title("the-servant", genres=["drama"], voteCount=150),
        ],
        [
            build_note("parasite", ["class satire", "servants"]),
            build_note("gran-torino", ["redemption"]),
            build_note("the-servant", ["class satire", "servants"]),
        ],
    )

    assert fetch_similar_ids(client, "parasite") == ["the-servant", "gran-torino"]


def test_follows_links_in_both_directions_and_through_a_title_in_no_feed(load_guided_titles):
    title_ids = ["seed", "linked", "linking", "two-steps", "isolated"]
    client = load_guided_titles(
        [build_title(title_id, genres=["drama"]) for title_id in title_ids],
        [
            build_note("seed", similar=["linked", "absent"]),
            build_note("linking", similar=["seed"]),
            build_note("absent", similar=["two-steps"]),
            *map(build_note, ["linked", "two-steps", "isolated"]),
        ],
    )

    assert fetch_similar_ids(client, "seed")[-1] == "isolated"


def test_quality_orders_equally_similar_titles(client, load_titles):
    load_titles(
        build_title("alien", genres=["horror"]),
        build_title("poor", genres=["horror"], voteCount=500_000, rating=4),
        build_title("the-thing", genres=["horror"], voteCount=400_000, rating=8),
    )

    assert fetch_similar_ids(client, "alien") == ["the-thing", "poor"]


def test_includes_unavailable_titles_without_a_platform_filter(client, load_titles):
    load_titles(
        build_title("alien", genres=["horror"]),
        build_title("the-thing", genres=["horror"], availability=[]),
    )

    assert fetch_similar_ids(client, "alien") == ["the-thing"]


def test_a_platform_filter_keeps_current_offers_only(client, load_titles):
    horror = {"genres": ["horror"]}
    load_titles(
        build_title("alien", **horror),
        build_title("current", **horror),
        build_title("elsewhere", availability=[build_offer("hulu")], **horror),
        build_title("gone", availability=[build_offer(leavingOn=format_day(-1))], **horror),
    )

    similar_ids = fetch_similar_ids(client, "alien", platformIds="netflix", date=format_day())

    assert similar_ids == ["current"]


def test_a_title_with_no_details_has_no_similar_titles(client, load_titles):
    load_titles(build_title("bare"), build_title("alien", genres=["horror"]))

    assert fetch_similar_ids(client, "bare") == []


def test_an_unknown_title_is_not_found(client):
    response = get_similar(client, "zorblax")

    assert (response.status_code, response.json["error"]["code"]) == (404, "title_not_found")
