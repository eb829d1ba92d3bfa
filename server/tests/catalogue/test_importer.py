import datetime
import json
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest
from sqlalchemy import update

from nightreel.catalogue.feed_problems import FeedError
from nightreel.catalogue.importer import ImportOptions, import_feed
from nightreel.catalogue.models import IndexChunkRow
from tests.builders import TODAY, build_offer, build_title, format_day
from tests.support import EMPTY_GUIDE_DIRECTORY, import_titles

HULU = {"provider_id": "hulu-feed", "platform_ids": ["hulu"]}


def build_hulu_title(title_id, **fields):
    return build_title(title_id, availability=[build_offer("hulu")], **fields)


def test_importing_a_feed_again_changes_no_title(engine, get_json):
    titles = [build_title("alien", cast=['A "B", {C}\\']), build_title("heat", rating=8.3)]
    import_titles(engine, titles)
    first_page = get_json("/titles")

    report = import_titles(engine, titles)

    assert get_json("/titles") == first_page
    assert (report.added_title_count, report.added_offer_count) == (0, 0)


def test_keeps_special_characters_as_they_are(engine, get_json):
    text = 'Tab\t"quote", {brace} \\N\nNULL'
    import_titles(engine, [build_title("alien", overview=text, cast=[text, "NULL"])])

    title = get_json("/titles/alien")

    assert (title["overview"], title["cast"]) == (text, [text, "NULL"])


def test_a_refused_feed_leaves_the_catalogue_as_it_was(engine, list_ids):
    import_titles(engine, [build_title("alien")])
    titles = [*(build_title(f"new-{index}") for index in range(1_500)), *[{}] * 16]

    with pytest.raises(FeedError):
        import_titles(engine, titles)

    assert list_ids("/titles") == ["alien"]


def test_readers_see_an_import_only_once_it_commits(engine, list_ids):
    import_titles(engine, [build_title("alien")])

    with engine.begin() as connection:
        lines = [json.dumps(build_title(title_id)) for title_id in ("alien", "heat")]
        import_feed(connection, lines, ImportOptions(), EMPTY_GUIDE_DIRECTORY)
        assert list_ids("/titles") == ["alien"]

    assert list_ids("/titles") == ["alien", "heat"]


def test_concurrent_imports_both_apply(engine, list_ids):
    with ThreadPoolExecutor() as executor:
        imports = [
            executor.submit(import_titles, engine, [build_title("alien")]),
            executor.submit(import_titles, engine, [build_hulu_title("heat")], **HULU),
        ]

    assert len({future.result().catalogue_version for future in imports}) == 2
    assert list_ids("/titles", platformIds="netflix,hulu") == ["alien", "heat"]


def test_a_missing_title_stays_and_loses_its_offers(engine, list_offers):
    import_titles(engine, [build_title("alien"), build_title("heat")])

    report = import_titles(engine, [build_title("heat")])

    assert (list_offers("alien"), report.ended_offer_count) == ([], 1)


def test_dates_new_offers_except_on_a_first_load(engine, list_offers):
    import_titles(engine, [build_title("alien")])

    import_titles(engine, [build_title("alien"), build_title("heat"), build_hulu_title("jaws")])

    added_dates = [list_offers(title_id, "addedOn") for title_id in ("alien", "heat", "jaws")]
    assert added_dates == [[None], [format_day()], [None]]


def test_an_offer_keeps_its_arrival_date(engine, list_offers):
    import_titles(engine, [build_title("alien")])
    import_titles(engine, [build_title("alien"), build_title("heat")])

    import_titles(engine, [build_title("heat", rating=8)], today=TODAY + datetime.timedelta(9))

    assert list_offers("heat", "addedOn") == [format_day()]


def test_a_withdrawn_added_date_is_gone(engine, list_offers):
    import_titles(engine, [build_title("alien", availability=[build_offer(addedOn="2020-01-01")])])

    import_titles(engine, [build_title("alien")])

    assert list_offers("alien", "addedOn") == [None]


def test_a_real_catalogue_replaces_the_sample(engine, get_json, list_ids):
    import_titles(engine, [build_title("sample")], is_sample=True)
    assert get_json("/health")["isSample"]

    import_titles(engine, [build_title("real")])

    assert (list_ids("/titles"), get_json("/health")["isSample"]) == (["real"], False)


def test_matches_a_title_by_imdb_id_and_keeps_its_id(engine, list_ids, list_offers):
    import_titles(engine, [build_title("alien", imdbId="tt0078748")])

    import_titles(engine, [build_hulu_title("hulu-17", imdbId="tt0078748")], **HULU)

    assert (list_ids("/titles"), list_offers("alien")) == (["alien"], ["hulu", "netflix"])


def test_the_owner_updates_a_titles_fields(engine, get_json):
    import_titles(engine, [build_title("alien", rating=8.0)])

    import_titles(engine, [build_title("alien", rating=8.5)])

    assert get_json("/titles/alien")["rating"] == 8.5


def test_another_provider_only_fills_blanks(engine, get_json):
    import_titles(engine, [build_title("alien", rating=8.5)])

    import_titles(engine, [build_hulu_title("alien", rating=1, genres=["horror"])], **HULU)

    title = get_json("/titles/alien")
    assert (title["rating"], title["genres"]) == (8.5, ["horror"])


def test_the_operators_import_leaves_a_providers_offers_alone(engine, list_offers):
    import_titles(engine, [build_hulu_title("alien")], **HULU)

    import_titles(engine, [build_title("heat")])

    assert list_offers("alien") == ["hulu"]


def test_a_title_whose_line_is_invalid_keeps_its_offers(engine, list_offers):
    titles = [build_title(f"title-{index}") for index in range(100)]
    import_titles(engine, titles)

    report = import_titles(engine, [titles[0] | {"year": None}, *titles[2:], build_title("new")])

    assert [len(list_offers(name)) for name in ("title-0", "title-1", "new")] == [1, 0, 1]
    assert (report.skipped_line_count, report.warnings[0].examples[0].line_number) == (1, 1)


@pytest.mark.parametrize("source", [{}, HULU], ids=["operator", "provider"])
def test_a_feed_of_expired_offers_is_a_mass_removal(engine, source):
    import_titles(engine, [build_hulu_title("alien")], **source)
    title = build_title("alien", availability=[build_offer("hulu", leavingOn=format_day(-1))])

    with pytest.raises(FeedError, match="would end 1 of"):
        import_titles(engine, [title], allow_mass_removal=False, **source)


def test_refuses_to_withdraw_most_of_the_operators_titles(engine):
    titles = [build_title(title_id, availability=[]) for title_id in ("alien", "heat", "jaws")]
    import_titles(engine, titles)

    with pytest.raises(FeedError, match="2 of the operator's 3 titles"):
        import_titles(engine, titles[:1], allow_mass_removal=False)


def test_a_dry_run_reports_what_the_import_then_does(engine, get_json):
    version = import_titles(engine, [build_title("alien")]).catalogue_version
    titles = [build_title("heat", genres=["heist"])]

    report = import_titles(engine, titles, is_dry_run=True)

    assert get_json("/health") == {"catalogueVersion": version, "titleCount": 1, "isSample": False}
    assert import_titles(engine, titles) == replace(report, catalogue_version=version + 1)


def test_refuses_to_end_most_of_a_providers_offers_unless_allowed(engine):
    titles = [build_hulu_title(title_id) for title_id in ("alien", "heat", "jaws")]
    import_titles(engine, titles, **HULU)

    with pytest.raises(FeedError, match="2 of the provider's 3 offers"):
        import_titles(engine, titles[:1], allow_mass_removal=False, **HULU)
    assert import_titles(engine, titles[:1], allow_mass_removal=True, **HULU).ended_offer_count == 2


def test_rebuilds_an_index_that_another_release_stored(engine, list_ids):
    import_titles(engine, [build_title("alien")])
    with engine.begin() as connection:
        connection.execute(update(IndexChunkRow).values(index_format="previous", content=b""))

    assert list_ids("/search", text="alien") == ["alien"]
