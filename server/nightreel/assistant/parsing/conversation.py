"""Replays a conversation to find what its last message asks for. The server keeps no state."""

import re
from collections.abc import Sequence
from dataclasses import replace

from nightreel.assistant.parsing.descriptions import parse_identification
from nightreel.assistant.parsing.message import parse_message
from nightreel.assistant.parsing.parsed_message import ParsedMessage
from nightreel.assistant.parsing.questions import parse_question
from nightreel.assistant.parsing.references import find_subjects, parse_namesake_choice
from nightreel.assistant.parsing.refinement import parse_relaxation
from nightreel.assistant.parsing.searches import parse_search
from nightreel.assistant.parsing.titles import find_dated_titles
from nightreel.assistant.request import Request
from nightreel.assistant.schemas import AssistantRequest, ChatMessage
from nightreel.index.catalogue_index import CatalogueIndex

OFFER_PATTERN = re.compile(r"Shall I ([^?]{1,200})\?$")
CREDIT_TOPICS = ("director", "cast", "overview", "age_rating")
SEARCH_INTENTS = ("recommend", "similar")


def _choose_chat_topic(message: ParsedMessage) -> str:
    if message.chat_topic:
        return message.chat_topic
    if message.fact_topic == "spoiler":
        return "spoiler"
    if (message.asks_question or message.card_positions) and not message.unparsed_words:
        return "which_title"
    if message.fact_topic in CREDIT_TOPICS or message.has_cue("worth"):
        return "unknown_title"
    return "off_topic" if message.has_cue("question") else "not_understood"


class Conversation:
    def __init__(self, snapshot: CatalogueIndex, current_year: int) -> None:
        self._snapshot = snapshot
        self._current_year = current_year
        # What the latest message asked for.
        self.request = Request("chat")
        # The latest request for suggestions. It outlasts questions about its cards.
        self._search: Request | None = None
        # The latest cards or guesses, to which "the second one" refers.
        self._listed_indices: Sequence[int] = ()
        # The titles to which "it" and "which one" refer.
        self._focus_indices: Sequence[int] = ()
        # Titles that the viewer said they had seen, which the journal may lack.
        self._seen_indices: set[int] = set()
        # What the latest reply offered to do, to which "yes" agrees.
        self._offer = ""

    def add_message(self, text: str) -> None:
        snapshot, previous = self._snapshot, self.request
        message = parse_message(text, snapshot, self._current_year, self._listed_indices)
        if self._offer and message.has_cue("agree"):
            message = parse_message(self._offer, snapshot, self._current_year)
        subjects = find_subjects(message, self._listed_indices, self._focus_indices)
        self.request = (
            parse_relaxation(message, self._search)
            or parse_identification(message, self.request, self._listed_indices)
            or parse_namesake_choice(message, self.request, snapshot)
            or parse_question(message, subjects, self.request)
            or parse_search(message, subjects, self._search, snapshot, self._focus_indices)
            or Request("chat", topic=_choose_chat_topic(message))
        )
        if message.has_cue("liking", "seen"):
            self._seen_indices.update(subject.title_index for subject in message.mentions)
        if self.request.intent in SEARCH_INTENTS:
            rejected_indices = self.request.rejected_indices | self._seen_indices
            self.request = replace(self.request, rejected_indices=rejected_indices)
            is_answerable = self.request.intent == "recommend" or self.request.subjects
            self._search = self.request if is_answerable else None
        elif self.request.subjects:
            self._focus_on_subjects(previous)
        elif self.request.unknown_title:
            self._focus_indices = ()

    def _focus_on_subjects(self, previous: Request) -> None:
        self._focus_indices = self.request.subject_indices
        if set(self._focus_indices) <= set(self._listed_indices):
            return
        # "Something shorter" now starts from this title.
        self._search = Request("similar", subjects=self.request.subjects[:1])
        # "Which is better?" compares it with the title that was asked about just before.
        is_second_question = previous.intent not in SEARCH_INTENTS and len(self._focus_indices) == 1
        earlier_indices = previous.subject_indices[:1] if is_second_question else []
        self._listed_indices = [*earlier_indices, *self._focus_indices]

    def add_reply(self, reply: ChatMessage) -> None:
        offer = OFFER_PATTERN.search(reply.text)
        self._offer = offer[1] if offer else ""
        shown = self._snapshot.titles.find_indices(reply.card_title_ids)
        if self.request.intent == "identify":
            # A guess that is watched or unavailable has no card, so the text is the full list.
            self._listed_indices = find_dated_titles(reply.text, self._snapshot) or shown
            self._focus_indices = self._listed_indices
        elif self.request.intent in SEARCH_INTENTS and self._search and shown:
            self._listed_indices = self._focus_indices = shown
            rejected_indices = self._search.rejected_indices.union(shown)
            self._search = replace(self._search, rejected_indices=rejected_indices)


def parse_conversation(body: AssistantRequest, snapshot: CatalogueIndex) -> Request:
    conversation = Conversation(snapshot, body.context.date.year)
    first_text = next(message.text for message in body.messages if message.role == "user")
    # The phone sends only the latest messages, so the original request may have left the window.
    if body.original_request and body.original_request != first_text:
        conversation.add_message(body.original_request)
    for message in body.messages:
        if message.role == "user":
            conversation.add_message(message.text)
        else:
            conversation.add_reply(message)
    return conversation.request
