import datetime
import gzip
import io
import json

import pytest
from sqlalchemy import func, select

from nightreel.feeds.models import ImportRow, UploadChunkRow
from nightreel.feeds.routes import MAX_UNFINISHED_IMPORT_COUNT
from tests.builders import build_offer, build_title, encode_feed
from tests.feeds.support import add_provider

ALIEN, HEAT, JAWS = (build_title(title_id) for title_id in ("alien", "heat", "jaws"))
FEED = encode_feed(ALIEN, HEAT, JAWS)


def count_rows(engine, model):
    with engine.connect() as connection:
        return connection.scalar(select(func.count()).select_from(model))


def test_accepts_a_feed_and_reports_its_counts(client, headers, upload_feed):
    response = upload_feed(FEED)

    status = client.get(f"/api/v1/feeds/{response.json['id']}", headers=headers).json
    assert response.status_code == 202
    assert status["status"] == "succeeded"
    assert status["summary"]["addedTitleCount"] == status["summary"]["addedOfferCount"] == 3


@pytest.mark.parametrize("compress", [bytes, gzip.compress], ids=["plain", "gzip"])
def test_imports_a_file_with_a_bom_crlf_and_blank_lines(upload_feed, compress):
    content = f"\ufeff{json.dumps(ALIEN)}\r\n\r\n  \r\n{json.dumps(HEAT)}\r\n\r\n".encode()

    assert upload_feed(compress(content)).json["summary"]["titleCount"] == 2


def test_imports_the_file_of_a_multipart_form(upload_feed):
    response = upload_feed({"feed": (io.BytesIO(gzip.compress(FEED)), "feed.jsonl.gz")})

    assert response.json["summary"]["titleCount"] == 3


def test_names_the_field_that_a_multipart_form_lacks(upload_feed):
    response = upload_feed({"file": (io.BytesIO(FEED), "feed.jsonl")})

    assert response.status_code == 400
    assert "'feed'" in response.json["error"]["message"]


def test_imports_a_file_of_several_chunks_and_then_deletes_it(engine, upload_feed):
    titles = [build_title(f"title-{index}", plot="word " * 20_000) for index in range(25)]

    assert upload_feed(encode_feed(*titles)).json["summary"]["titleCount"] == 25
    assert count_rows(engine, UploadChunkRow) == 0


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_message"),
    [
        (gzip.compress(FEED)[:-12], 422, "truncated or corrupt"),
        (b"\n" * 3_000_001, 413, "limit of 3000000 bytes"),
        (gzip.compress((b" " * 999 + b"\n") * 4_001), 422, "limit of 4,000,000 characters"),
        (FEED.decode().encode("utf-16"), 422, "not UTF-8"),
    ],
    ids=["truncated gzip", "too large", "too large when expanded", "UTF-16"],
)
def test_refuses_an_unreadable_file_without_queueing_it(
    engine, upload_feed, content, expected_status, expected_message
):
    response = upload_feed(content)

    assert response.status_code == expected_status
    assert expected_message in response.json["error"]["message"]
    assert count_rows(engine, ImportRow) == 0


def test_refuses_an_empty_feed(upload_feed):
    assert upload_feed(b"").json["problems"][0]["message"] == "The feed has no titles."


def test_ignores_offers_on_another_providers_platform(client, upload_feed):
    response = upload_feed(
        encode_feed(ALIEN, build_title("heat", availability=[build_offer("hulu")]))
    )

    assert response.json["summary"]["warnings"][0]["examples"][0]["lineNumber"] == 2
    assert client.get("/api/v1/health").json["titleCount"] == 1


def test_a_dry_run_reports_and_changes_nothing(client, services, upload_feed):
    result = upload_feed(FEED, dryRun="true").json

    assert (result["isDryRun"], result["summary"]["addedTitleCount"]) == (True, 3)
    assert "The catalogue is unchanged." in services.mailer.messages[0].body
    assert client.get("/api/v1/health").json["titleCount"] == 0


def test_refuses_a_misspelt_option(upload_feed):
    assert upload_feed(FEED, dryrun="true").status_code == 422


def test_leaves_other_platforms_offers_alone(load_titles, upload_feed, get_offers):
    load_titles(build_title("rocky", availability=[build_offer("hulu")]))

    upload_feed(FEED)

    assert [offer["platformId"] for offer in get_offers("rocky")] == ["hulu"]


def test_dates_only_the_offers_that_arrive_after_the_first_load(upload_feed, get_offers):
    upload_feed(encode_feed(ALIEN))

    upload_feed(encode_feed(ALIEN, HEAT))

    assert get_offers("alien")[0]["addedOn"] is None
    assert get_offers("heat")[0]["addedOn"] == datetime.date.today().isoformat()


def test_refuses_a_feed_that_would_end_most_offers(upload_feed, get_offers):
    upload_feed(FEED)

    response = upload_feed(encode_feed(ALIEN))

    assert "allowMassRemoval" in response.json["problems"][0]["message"]
    assert len(get_offers("heat")) == 1


def test_ends_most_offers_on_request_and_keeps_their_titles(upload_feed, get_offers):
    upload_feed(FEED)

    upload_feed(encode_feed(ALIEN), allowMassRemoval="true")

    assert get_offers("heat") == []


def test_hides_an_import_from_other_providers(engine, client, upload_feed):
    import_id = upload_feed(FEED).json["id"]

    other_headers = add_provider(engine, "other", "hulu")

    assert client.get(f"/api/v1/feeds/{import_id}", headers=other_headers).status_code == 404


def test_limits_the_uploads_that_wait(services, upload_feed):
    services.import_queue.is_paused = True
    for _ in range(MAX_UNFINISHED_IMPORT_COUNT):
        upload_feed(FEED)

    assert upload_feed(FEED).json["error"]["code"] == "too_many_imports"
