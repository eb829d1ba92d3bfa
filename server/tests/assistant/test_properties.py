"""Rules that hold for any conversation, on the sample with a sentinel in every hidden field."""

import json
import re
from functools import cache

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from dev.sample import build_sample_feed
from nightreel.assistant.lexicon import CONTENT_TOPICS, GENRES, KINDS, ORIGINS
from nightreel.guide.reader import read_notes
from tests.assistant.chat import US_PLATFORM_IDS, Chat, create_catalogue, open_client
from tests.builders import TODAY
from training.meaning_samples import read_paraphrases

SENTINEL = "xylosentinel"
FEED = [
    title | {"plot": f"{title['plot']} {SENTINEL}", "keywords": [*title["keywords"], SENTINEL]}
    for title in build_sample_feed(TODAY)
]
VIOLENCE_BY_NAME = {(note.name, note.year): note.advisories.violence for note in read_notes()}
TITLE_IDS = [title["id"] for title in FEED]

PREDICATES_BY_GROUP = {
    "genre": {
        "a comedy": lambda title: "comedy" in title["genres"],
        "a thriller": lambda title: "thriller" in title["genres"],
        "a drama": lambda title: "drama" in title["genres"],
    },
    "negation": {
        "no romance": lambda title: "romance" not in title["genres"],
        "without crime or war": lambda title: not {"crime", "war"} & set(title["genres"]),
        "nothing violent": lambda title: VIOLENCE_BY_NAME[title["name"], title["year"]] <= 1,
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
    phrase for section in (GENRES, KINDS, ORIGINS, CONTENT_TOPICS) for phrase in section.entry_by_id
] + [phrase for phrase, _ in read_paraphrases()[::100]]
# None of these lifts or replaces a limit.
FOLLOW_UPS = st.sampled_from(
    [
        "more",
        "seen those",
        "something funnier",
        "shorter",
        "thanks",
        "is the first one any good?",
        "who directed it?",
        "less bleak",
        "no subtitles",
        "a bit more uplifting please",
    ]
)
CUES = re.split(
    r",\s+",
    """
    is, who directed, like, not, or, and, about, the one where, tell me about, the second one, it,
    shorter, older, more, yes, drop, how does, end, (1979), 90 minutes, 0 hours, 3 seasons, 70s,
    where can I watch, which is better, starring, the, a, ?, ", more from him, PG-13, 5 year old
    """,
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
    with create_catalogue(FEED) as settings, open_client(settings) as client:
        yield client


def is_available(title, platform_ids):
    today = TODAY.isoformat()
    return any(
        offer["platformId"] in platform_ids
        and offer["offerType"] in ("subscription", "free")
        and (offer["addedOn"] or today) <= today <= (offer["leavingOn"] or today)
        for offer in title["availability"]
    )


@cache
def list_available_films(client):
    query = {"region": "US", "ids": ",".join(TITLE_IDS[:200])}
    titles = client.get("/api/v1/titles/batch", query_string=query).json["items"]
    return [
        title
        for title in titles
        if title["kind"] == "movie" and is_available(title, US_PLATFORM_IDS)
    ]


@given(CONSTRAINT_LISTS, st.lists(FOLLOW_UPS, max_size=4))
def test_a_limit_holds_through_follow_ups(sentinel_client, constraints, follow_ups):
    chat = Chat(sentinel_client)

    for text in (", ".join(phrase for phrase, _ in constraints), *follow_ups):
        reply = chat.send_message(text)

        assert all(holds(title) for title in reply.card_titles for _, holds in constraints)


@given(CONSTRAINT_LISTS, st.sampled_from(["", ", about lighthouses", ", dreamy and sad"]))
def test_a_satisfiable_request_gets_cards(sentinel_client, constraints, preferences):
    text = ", ".join(phrase for phrase, _ in constraints) + preferences
    titles = list_available_films(sentinel_client)
    is_satisfiable = any(all(holds(title) for _, holds in constraints) for title in titles)

    assert Chat(sentinel_client).send_message(text).card_ids or not is_satisfiable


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
def test_a_word_that_matches_a_plot_is_not_confirmed(sentinel_client, text):
    reply = Chat(sentinel_client).send_message(text)

    assert reply.body["titles"]
    assert SENTINEL not in json.dumps([reply.body["cards"], reply.body["titles"]])
