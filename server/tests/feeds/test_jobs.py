from sqlalchemy import update

from nightreel.feeds.jobs import MAX_ATTEMPT_COUNT
from nightreel.feeds.models import ImportRow
from nightreel.feeds.reports import send_due_reports
from tests.builders import build_offer, build_title, encode_feed
from tests.feeds.support import add_provider
from tests.support import import_titles

FEED = encode_feed(build_title("alien"))


def encode_snapshot(url):
    return encode_feed(build_title("alien", availability=[build_offer(url=url)]))


def test_applies_waiting_snapshots_in_upload_order(services, upload_feed, get_offers):
    services.import_queue.is_paused = True
    upload_feed(encode_snapshot("https://watch.example/1"))
    upload_feed(encode_snapshot("https://watch.example/2"))
    services.import_queue.is_paused = False

    upload_feed(encode_snapshot("https://watch.example/3"))

    assert get_offers("alien")[0]["url"] == "https://watch.example/3"
    assert len(services.mailer.messages) == 3


def test_fails_an_import_that_keeps_being_interrupted_and_runs_the_next(
    engine, services, upload_feed
):
    services.import_queue.is_paused = True
    upload_feed(FEED)
    with engine.begin() as connection:
        connection.execute(update(ImportRow).values(attempt_count=MAX_ATTEMPT_COUNT))
    services.import_queue.is_paused = False

    upload_feed(FEED)

    outcomes = [message.subject.split()[-1] for message in services.mailer.messages]
    assert outcomes == ["failed", "succeeded"]


def test_mails_the_line_numbers_of_errors(services, upload_feed):
    upload_feed(FEED + b"\n" + encode_feed(build_title("heat", year="soon")) + b"{")

    (message,) = services.mailer.messages
    assert message.recipients == ["acme@provider.example"]
    assert "line 3, year: " in message.body
    assert "line 4: Invalid JSON" in message.body


def test_mails_the_warnings(services, upload_feed):
    upload_feed(encode_feed(build_title("alien", runtimeMin=0)))

    assert "1 × dropped value (runtimeMin)\n  line 1, " in services.mailer.messages[0].body


def test_queued_feeds_share_one_index_build(engine, client, services, upload_feed, record_queries):
    services.import_queue.is_paused = True
    upload_feed(FEED)
    upload_feed(b"{}")
    services.import_queue.is_paused = False
    feed = encode_feed(build_title("heat", availability=[build_offer("hulu")]))

    with record_queries() as statements:
        client.post("/api/v1/feeds", data=feed, headers=add_provider(engine, "other", "hulu"))

    assert sum("SELECT titles.id, titles.kind" in text for text in statements) == 1
    assert client.get("/api/v1/health").json["titleCount"] == 2


def test_the_operators_offers_return_when_a_provider_loses_its_platform(
    engine, upload_feed, get_offers
):
    upload_feed(encode_snapshot("https://provider.example/1"))
    add_provider(engine, "acme")

    url = "https://operator.example/1"
    import_titles(engine, [build_title("alien", availability=[build_offer(url=url)])])

    assert [offer["url"] for offer in get_offers("alien")] == [url]


def test_sends_a_report_once_after_a_mail_outage(app, services, upload_feed):
    services.mailer.refused_recipients.add("acme@provider.example")
    upload_feed(FEED)
    services.mailer.refused_recipients.clear()

    with app.app_context():
        send_due_reports(services.mailer)
        send_due_reports(services.mailer)

    assert len(services.mailer.messages) == 1


def test_an_undeliverable_report_does_not_hold_back_others(engine, client, services, upload_feed):
    services.mailer.refused_recipients.add("acme@provider.example")
    upload_feed(FEED)

    other_feed = encode_feed(build_title("heat", availability=[]))
    client.post("/api/v1/feeds", data=other_feed, headers=add_provider(engine, "other", "hulu"))

    assert [message.recipients for message in services.mailer.messages] == [
        ["other@provider.example"]
    ]
