"""Rules that hold for any conversation, on the sample with a sentinel in every hidden field."""

import json

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.sample import build_sample_feed
from nightreel.assistant.resources import read_toml, split_list
from tests.assistant.chat import US_PLATFORM_IDS, Chat, open_catalogue_client
from tests.builders import TODAY

SENTINEL = "xylosentinel"
FEED = [
    title | {"plot": f"{title['plot']} {SENTINEL}", "keywords": [*title["keywords"], SENTINEL]}
    for title in build_sample_feed(TODAY)
]
TITLE_IDS = [title["id"] for title in FEED]

PREDICATES_BY_GROUP = {
    "genre": {
        "a comedy": lambda title: "comedy" in title["genres"],
        "a thriller": lambda title: "thriller" in title["genres"],
        "drama": lambda title: "drama" in title["genres"],
    },
    "negation": {
        "no romance": lambda title: "romance" not in title["genres"],
        "without crime or war": lambda title: not {"crime", "war"} & set(title["genres"]),
        "nothing violent": lambda title: "violent" not in title["moods"],
    },
    "runtime": {
        "under 2h": lambda title: title["runtimeMin"] < 120,
        "100 minutes max": lambda title: title["runtimeMin"] <= 100,
        "no longer than two and a half hours": lambda title: title["runtimeMin"] <= 150,
    },
    "era": {
        "from the 90s": lambda title: 1990 <= title["year"] < 2000,
        "made before 2005": lambda title: title["year"] < 2005,
        "since 2010": lambda title: title["year"] >= 2010,
    },
    "language": {"in English": lambda title: title["language"] == "en"},
}
CONSTRAINT_LISTS = st.lists(
    st.sampled_from(list(PREDICATES_BY_GROUP)), min_size=1, unique=True
).flatmap(
    lambda groups: st.tuples(
        *(st.sampled_from(list(PREDICATES_BY_GROUP[group].items())) for group in groups)
    )
)

VOCABULARY = [
    phrase
    for entries in read_toml("criteria.toml").values()
    if isinstance(entries, list)
    for entry in entries
    for phrase in split_list(entry["phrases"])
]
CUES = split_list(
    """
    is, who directed, like, not, or, and, about, the one where, tell me about, the second one, it,
    shorter, older, more, yes, drop, how does, end, (1979), 90 minutes, 0 hours, 3 seasons, 70s,
    where can I watch, which is better, starring, the, a, ?, ", more from him, PG-13, 5 year old
    """
)
FRAGMENTS = st.one_of(
    st.sampled_from(CUES),
    st.sampled_from(VOCABULARY),
    st.sampled_from([title["name"] for title in FEED]),
    st.text(st.characters(codec="utf-8"), max_size=8),
)
CONVERSATIONS = st.lists(st.lists(FRAGMENTS, max_size=6).map(" ".join), min_size=1, max_size=3)
VIEWERS = st.fixed_dictionaries(
    {
        "platformIds": st.lists(st.sampled_from(US_PLATFORM_IDS), min_size=1, unique=True),
        "watchedTitleIds": st.lists(st.sampled_from(TITLE_IDS), min_size=20, max_size=80),
        "excluded_title_ids": st.lists(st.sampled_from(TITLE_IDS), min_size=20, max_size=80),
    }
)


@pytest.fixture(scope="module")
def sentinel_client():
    with open_catalogue_client(FEED) as client:
        yield client


def is_available(title, platform_ids):
    today = TODAY.isoformat()
    return any(
        offer["platformId"] in platform_ids
        and offer["offerType"] in ("subscription", "free")
        and (offer["addedOn"] or today) <= today <= (offer["leavingOn"] or today)
        for offer in title["availability"]
    )


@given(CONSTRAINT_LISTS, st.sampled_from([", ", " "]))
def test_no_card_breaks_a_stated_constraint(sentinel_client, constraints, separator):
    chat = Chat(sentinel_client)

    for text in (separator.join(phrase for phrase, _ in constraints), "more"):
        reply = chat.send_message(text)

        assert reply.card_ids or "nothing fits" in reply.text.lower()
        assert all(holds(title) for title in reply.card_titles for _, holds in constraints)


@settings(max_examples=150)
@given(VIEWERS, CONVERSATIONS)
def test_no_card_is_watched_excluded_or_unavailable(sentinel_client, viewer, texts):
    chat = Chat(sentinel_client, **viewer)

    for text in texts:
        for title in chat.send_message(text).card_titles:
            assert title["id"] not in viewer["watchedTitleIds"] + viewer["excluded_title_ids"]
            assert is_available(title, viewer["platformIds"])


@given(CONVERSATIONS)
def test_plots_and_keywords_appear_in_no_response(sentinel_client, texts):
    chat = Chat(sentinel_client)

    for text in texts:
        assert SENTINEL not in json.dumps(chat.send_message(text).body)


@pytest.mark.parametrize(
    "text",
    [f"a film about {SENTINEL}", f"the one where a {SENTINEL} sinks", f"is Heat about {SENTINEL}?"],
)
def test_a_word_that_matches_a_plot_is_not_repeated(sentinel_client, text):
    reply = Chat(sentinel_client).send_message(text)

    assert reply.body["titles"]
    assert SENTINEL not in json.dumps(reply.body)
