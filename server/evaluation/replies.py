"""Asks a running server's assistant one question at a time."""

import datetime
from collections.abc import Callable

from evaluation.client import create_client
from nightreel.assistant.schemas import AssistantReply
from nightreel.catalogue.platforms import list_platforms

REGION = "US"
DATE = datetime.date(2022, 5, 20)

ReplyFetcher = Callable[[str], AssistantReply]


def create_reply_fetcher(server_url: str) -> ReplyFetcher:
    """The viewer has every platform of `REGION` and no history."""
    client = create_client(server_url)
    context = {
        "likedTitleIds": [],
        "watchedTitleIds": [],
        "platformIds": [platform.id for platform in list_platforms(REGION)],
        "region": REGION,
        "bundleRoute": False,
        "date": DATE.isoformat(),
        "weekday": "friday",
        "season": "spring",
    }

    def fetch_reply(text: str) -> AssistantReply:
        body = {
            "context": context,
            "excludedTitleIds": [],
            "originalRequest": text,
            "messages": [{"role": "user", "text": text}],
        }
        response = client.post("/api/v1/assistant/replies", json=body)
        return AssistantReply.model_validate_json(response.raise_for_status().content)

    return fetch_reply
