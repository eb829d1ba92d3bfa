import pytest

from nightreel.catalogue.collections import COLLECTIONS_BY_ID
from nightreel.guide.reader import read_notes
from tests.builders import build_note, build_offer, build_title

TITLE_IDS = ["heat", "thief", "ronin", "widows"]


@pytest.fixture
def fetch_groups(load_guided_titles):
    """Four tense titles that are heists and tearjerkers. Widows alone is on Hulu."""
    titles = [build_title(title_id) for title_id in TITLE_IDS[:3]]
    titles.append(build_title("widows", availability=[build_offer("hulu")]))
    notes = [build_note(title_id, ["heist", "tearjerker"]) for title_id in TITLE_IDS]
    client = load_guided_titles(titles, notes)
    return lambda path, query="": client.get(f"/api/v1{path}?region=US&{query}").json["items"]


@pytest.mark.parametrize(
    ("path", "query", "expected_counts"),
    [
        ("/collections", "", {"heists": 4, "good-cry": 4}),
        ("/collections", "platformIds=netflix", {"heists": 3, "good-cry": 3}),
        ("/collections", "platformIds=hulu", {}),
        ("/moods", "platformIds=netflix", {"tense": 3}),
    ],
)
def test_counts_the_titles_on_the_viewers_platforms(fetch_groups, path, query, expected_counts):
    groups = fetch_groups(path, query)

    assert {group["id"]: group["titleCount"] for group in groups} == expected_counts


def test_collections_have_different_covers(fetch_groups):
    assert len({group["coverTitle"]["id"] for group in fetch_groups("/collections")}) == 2


def test_the_shipped_guide_fills_every_collection():
    descriptor_sets = [set(note.descriptors) for note in read_notes()]

    note_counts = {
        collection_id: sum(not item.isdisjoint(collection.labels) for item in descriptor_sets)
        for collection_id, collection in COLLECTIONS_BY_ID.items()
    }

    assert min(note_counts.values()) >= 10, note_counts
