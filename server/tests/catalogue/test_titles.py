import pytest

from tests.builders import build_offer, build_title


def test_returns_the_offers_of_the_requested_region_only(load_titles, get_json):
    offers = [build_offer("hulu"), build_offer("mubi", region="GB"), build_offer("netflix")]
    load_titles(build_title("alien", availability=offers))

    platform_ids = {
        region: [o["platformId"] for o in get_json("/titles/alien", region=region)["availability"]]
        for region in ("US", "GB", "FR")
    }

    assert platform_ids == {"US": ["hulu", "netflix"], "GB": ["mubi"], "FR": []}


def test_returns_a_rental_as_such(load_titles, get_json):
    load_titles(build_title("heat", availability=[build_offer("prime-video", offerType="rent")]))

    assert get_json("/titles/heat")["availability"][0]["offerType"] == "rent"


def test_keeps_an_offers_own_links(load_titles, get_json):
    links = {"url": "https://www.netflix.com/title/1", "deepLinkUrl": "nflx://title/1"}
    load_titles(build_title("roma", availability=[build_offer(**links)]))

    assert get_json("/titles/roma")["availability"][0].items() >= links.items()


def test_links_an_offer_without_a_url_to_the_search_page(load_titles, get_json):
    load_titles(build_title("fast", name="Fast & Furious #4/5"))

    offer = get_json("/titles/fast")["availability"][0]

    assert offer["url"] == "https://www.netflix.com/search?q=Fast%20%26%20Furious%20%234%2F5"


def test_marks_the_subscription_offers_that_the_bundle_includes(load_titles, get_json):
    offers = [
        build_offer("mubi", region="GB"),
        build_offer("netflix", region="GB", offerType="rent"),
        build_offer("netflix", region="GB"),
    ]
    load_titles(build_title("roma", availability=offers))

    availability = get_json("/titles/roma", region="GB")["availability"]

    assert [offer["viaBundleId"] for offer in availability] == [None, None, "sky"]


def test_lists_the_first_six_of_the_cast(load_titles, get_json):
    load_titles(build_title("heat", cast=list("ABCDEFGH")))

    assert get_json("/titles/heat")["cast"] == list("ABCDEF")


@pytest.mark.parametrize(
    ("path", "query"),
    [
        ("/titles", {}),
        ("/titles/psycho", {}),
        ("/titles/batch", {"ids": "psycho"}),
        ("/search", {"text": "psycho"}),
    ],
)
def test_never_returns_plot_or_keywords(load_titles, get_json, path, query):
    load_titles(build_title("psycho", plot="sentinel", keywords=["sentinel"]))

    response = str(get_json(path, **query))

    assert "Psycho" in response
    assert "sentinel" not in response


def test_batch_keeps_the_order_and_drops_unknown_and_repeated_ids(load_titles, list_ids):
    load_titles(build_title("alien"), build_title("heat"))

    assert list_ids("/titles/batch", ids="heat,missing,alien,heat") == ["heat", "alien"]


def test_accepts_a_list_as_a_repeated_parameter(load_titles, list_ids):
    load_titles(build_title("alien"), build_title("heat"))

    assert list_ids("/titles/batch", ids=["heat", "alien"]) == ["heat", "alien"]


def test_answers_404_for_an_unknown_title(client):
    response = client.get("/api/v1/titles/missing?region=US")

    assert (response.status_code, response.json["error"]["code"]) == (404, "title_not_found")


@pytest.mark.parametrize(("typo_limit", "expected_ids"), [(0, ["heat"]), (1, ["heat", "beat"])])
def test_finds_titles_by_name_key(load_titles, services, typo_limit, expected_ids):
    load_titles(build_title("beat"), build_title("heat", voteCount=9), build_title("heatwave"))

    catalogue = services.catalogue.get_index()

    titles = catalogue.get_titles(catalogue.search.find_by_key("heat", typo_limit), "US")

    assert [title.id for title in titles] == expected_ids
