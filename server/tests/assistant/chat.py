"""Talks to the assistant over HTTP as the phone does."""

from contextlib import contextmanager
from dataclasses import dataclass

from nightreel.assistant.state import PREFERENCE_TYPES
from nightreel.bootstrap import build_services
from nightreel.catalogue.platforms import list_platforms
from nightreel.database import create_unpooled_engine
from nightreel.guide.reader import NOTES_DIRECTORY
from tests.builders import build_context
from tests.support import create_migrated_database, import_titles, open_app

REPLIES_PATH = "/api/v1/assistant/replies"
US_PLATFORM_IDS = [platform.id for platform in list_platforms("US")]
SHOWN_CARD_COUNT = 3
MESSAGE_WINDOW = 20


@contextmanager
def create_catalogue(titles):
    """Yield the settings of a new database that holds `titles`, joined to the shipped guide."""
    with create_migrated_database(NOTES_DIRECTORY) as settings:
        engine = create_unpooled_engine(settings.database_url)
        import_titles(engine, titles, guide_directory=NOTES_DIRECTORY)
        yield settings


@contextmanager
def open_client(settings):
    with open_app(settings, build_services(settings)) as app:
        yield app.test_client()


def build_body(text, **fields):
    return {
        "context": build_context(),
        "excludedTitleIds": [],
        "originalRequest": text,
        "messages": [{"role": "user", "text": text, "cardTitleIds": []}],
        **fields,
    }


@dataclass(frozen=True)
class Reply:
    body: dict

    @property
    def intent(self):
        return self.body["intent"]

    @property
    def text(self):
        return self.body["text"]

    @property
    def subject_ids(self):
        return self.body["subjectTitleIds"]

    @property
    def prompts(self):
        return self.body["followUpPrompts"]

    @property
    def chips(self):
        return self.body["chips"]

    @property
    def limit_chips(self):
        return [chip for chip in self.chips if chip["type"] not in PREFERENCE_TYPES]

    @property
    def card_ids(self):
        return [card["titleId"] for card in self.body["cards"]]

    @property
    def reasons(self):
        return [card["reason"] for card in self.body["cards"]]

    @property
    def card_titles(self):
        title_by_id = {title["id"]: title for title in self.body["titles"]}
        return [title_by_id[title_id] for title_id in self.card_ids]

    def all_cards_satisfy(self, predicate):
        """Return False when there is no card, so that an empty reply proves nothing."""
        return bool(self.card_ids) and all(map(predicate, self.card_titles))


class Chat:
    def __init__(self, client, excluded_title_ids=(), **context_fields):
        self._client = client
        self._excluded_title_ids = list(excluded_title_ids)
        self._context = build_context(**{"platformIds": US_PLATFORM_IDS, **context_fields})
        self._messages = []
        self.state = None

    def send_message(self, text, **fields):
        self._messages.append({"role": "user", "text": text, "cardTitleIds": []})
        body = build_body(
            self._messages[0]["text"],
            context=self._context,
            excludedTitleIds=self._excluded_title_ids,
            messages=self._messages[-MESSAGE_WINDOW:],
            state=self.state,
            **fields,
        )
        response = self._client.post(REPLIES_PATH, json=body)
        assert response.status_code == 200, response.text
        reply = Reply(response.json)
        self.state = reply.body["state"]
        shown_ids = reply.card_ids[:SHOWN_CARD_COUNT]
        self._messages.append({"role": "assistant", "text": reply.text, "cardTitleIds": shown_ids})
        return reply

    def remove_chip(self, label):
        criteria = [item for item in self.state["criteria"] if item["label"] != label]
        self.state = self.state | {"criteria": criteria}
        return self.send_message(f"Drop “{label}”", isStateEdited=True)

    def send_messages(self, *texts):
        """Return the reply to the last of `texts`."""
        return [self.send_message(text) for text in texts][-1]
