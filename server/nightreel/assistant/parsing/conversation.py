"""Replays a conversation to find what its last message asks for. The server keeps no state."""

import re
from collections.abc import Sequence
from dataclasses import dataclass, replace

from nightreel.assistant.parsing.message import ParsedMessage, parse_message
from nightreel.assistant.parsing.questions import parse_question
from nightreel.assistant.parsing.refinement import (
    LASTING_GROUPS,
    changes_subject,
    find_dropped_criteria,
    merge_criteria,
    resolve_comparative,
    starts_new_request,
)
from nightreel.assistant.parsing.titles import find_dated_titles
from nightreel.assistant.request import Request, TitleMention
from nightreel.assistant.schemas import AssistantRequest, ChatMessage
from nightreel.recommendations.snapshot import CatalogueSnapshot

OFFER_PATTERN = re.compile(r"Shall I (.+)\?$")
MAX_DESCRIPTION_LENGTH = 10_000
SEARCH_INTENTS = ("recommend", "similar")


@dataclass
class Conversation:
    snapshot: CatalogueSnapshot
    current_year: int
    request: Request = Request("chat")
    """What the latest message asked for."""
    search: Request | None = None
    """The latest request for suggestions. It outlasts questions about its cards."""
    listed_indices: Sequence[int] = ()
    """The latest cards or guesses, to which "the second one" refers."""
    focus_indices: Sequence[int] = ()
    """The titles to which "it" or "which one" refers."""
    offer: str = ""
    """What the latest reply offered to do, to which "yes" agrees."""

    def add_reply(self, reply: ChatMessage) -> None:
        offer = OFFER_PATTERN.search(reply.text)
        self.offer = offer[1] if offer else ""
        shown = self.snapshot.find_indices(reply.card_title_ids)
        if self.request.intent == "identify":
            shown = find_dated_titles(reply.text, self.snapshot) or shown
        elif self.request.intent not in SEARCH_INTENTS and self.request.subjects:
            return
        if shown:
            self.listed_indices = self.focus_indices = shown
            if self.search and self.request.intent in SEARCH_INTENTS:
                self.search = replace(
                    self.search, rejected_indices=self.search.rejected_indices.union(shown)
                )

    def add_message(self, text: str) -> None:
        message = parse_message(text, self.snapshot, self.current_year)
        if self.offer and message.has_cue("agree"):
            message = parse_message(self.offer, self.snapshot, self.current_year)
        self.request = (
            self._parse_relaxation(message)
            or self._parse_identification(message)
            or self._parse_namesake_choice(message)
            or parse_question(message, self._find_subjects(message), self.request)
            or self._parse_search(message)
            or Request("chat", topic=_choose_chat_topic(message))
        )
        if self.request.intent in SEARCH_INTENTS and (
            self.request.criteria or not self.request.unknown_name
        ):
            self.search = self.request
        elif self.request.subjects:
            self.focus_indices = self.request.subject_indices
            if not set(self.focus_indices) <= set(self.listed_indices):
                self.search = None

    def _find_subjects(self, message: ParsedMessage) -> tuple[TitleMention, ...]:
        """Return the titles that `message` names or points at."""
        count = len(self.listed_indices)
        indices = [
            self.listed_indices[position]
            for position in message.card_positions
            if -count <= position < count
        ]
        subjects = (*message.mentions, *map(TitleMention, indices))
        if subjects or message.unknown_title or message.card_positions:
            return subjects
        is_question = bool(message.fact_topic) or message.has_cue("opinion", "compare")
        is_elliptical = is_question and not (
            message.criteria or message.unparsed_word_count or message.has_cue("recommend")
        )
        is_pointing = message.has_cue("pronoun") and (
            is_question or message.has_cue("similar", "yes_no_question")
        )
        if not (is_elliptical or is_pointing):
            return ()
        return tuple(
            map(
                TitleMention,
                self.focus_indices if message.has_cue("compare") else self.focus_indices[:1],
            )
        )

    def _parse_relaxation(self, message: ParsedMessage) -> Request | None:
        if self.search is None or not (dropped := find_dropped_criteria(message.text, self.search)):
            return None
        criteria = tuple(item for item in self.search.criteria if item not in dropped)
        return replace(self.search, criteria=criteria, unknown_name="", is_follow_up=True)

    def _parse_identification(self, message: ParsedMessage) -> Request | None:
        previous = self.request
        if (
            message.has_cue("identify")
            and not (
                message.is_description and message.unparsed_word_count + len(message.criteria) > 1
            )
            and not message.mentions
        ):
            return Request("identify")
        if previous.intent == "identify" and _adds_detail(message, previous):
            is_rejection = message.has_cue("rejection")
            rejected = previous.rejected_indices.union(
                self.listed_indices if is_rejection and previous.description else ()
            )
            detail = (
                message.text
                if message.unparsed_word_count
                or message.criteria
                or message.mentions
                or not is_rejection
                else ""
            )
            return Request(
                "identify",
                criteria=previous.criteria + message.criteria,
                description=f"{previous.description} {detail}".strip()[-MAX_DESCRIPTION_LENGTH:],
                rejected_indices=rejected,
                is_follow_up=bool(previous.description),
            )
        if message.is_description:
            return Request("identify", criteria=message.criteria, description=message.text)
        return None

    def _parse_namesake_choice(self, message: ParsedMessage) -> Request | None:
        """Resolve "the 1984 one" or "the other one" after a name that several titles share."""
        if not (self.request.subjects and message.has_cue("namesake")):
            return None
        subject = self.request.subjects[0]
        bounds = [item.any_of[0] for item in message.criteria if item.group == "era"]
        for index in subject.namesake_indices:
            year = self.snapshot.years[index]
            if all(
                bound.at_least.get("years", year) <= year <= bound.at_most.get("years", year)
                for bound in bounds
            ):
                return replace(self.request, subjects=(TitleMention(index),))
        return None

    def _parse_search(self, message: ParsedMessage) -> Request | None:
        subjects = self._find_subjects(message)
        unknown_name = message.unknown_person or ("" if subjects else message.unknown_title)
        if not (subjects or unknown_name or _asks_for_suggestions(message)):
            return None
        is_seen_only = message.has_cue("seen") and not message.has_cue("liking", "similar")
        seeds = tuple(item for item in subjects if not (item.is_negated or is_seen_only))
        base = self._choose_base(message, has_new_seed=bool(seeds or unknown_name))
        reference_indices = [seed.title_index for seed in seeds] or self.focus_indices
        bounds = [
            resolve_comparative(name, self.snapshot, reference_indices)
            for name in message.comparatives
        ]
        seeds = seeds or base.subjects
        return Request(
            "similar" if seeds or (message.unknown_title and not message.criteria) else "recommend",
            criteria=()
            if message.unknown_person
            else merge_criteria(base.criteria, [*message.criteria, *bounds], message),
            subjects=seeds,
            unknown_name=unknown_name,
            rejected_indices=base.rejected_indices.union(item.title_index for item in subjects),
            is_follow_up=base.is_follow_up,
        )

    def _choose_base(self, message: ParsedMessage, *, has_new_seed: bool) -> Request:
        """Return the part of the earlier request that still holds."""
        search = self.search
        if search is None:
            is_relative = (message.comparatives or message.has_cue("more")) and not has_new_seed
            seeds = self.request.subjects[:1] if is_relative else ()
            return Request("recommend", subjects=seeds)
        is_reaction = bool(message.mentions or message.card_positions) and not message.has_cue(
            "restart"
        )
        if not (has_new_seed or is_reaction) and starts_new_request(search, message):
            return Request("recommend")
        if has_new_seed or changes_subject(search, message):
            is_about_cards = has_new_seed and not message.mentions
            keeps_audience = is_about_cards or not message.has_cue("restart")
            lasting = tuple(
                item
                for item in search.criteria
                if (
                    (item.group in LASTING_GROUPS and not item.list_labels("kinds"))
                    or item.is_negated
                    or item.group == "audience"
                )
                and keeps_audience
            )
            return Request(
                "recommend",
                criteria=lasting,
                rejected_indices=search.rejected_indices if is_about_cards else frozenset(),
            )
        return replace(search, is_follow_up=True)


def _adds_detail(message: ParsedMessage, previous: Request) -> bool:
    if message.is_description:
        return not message.has_cue("new_description", "reset") or not previous.description
    if (
        message.chat_topic
        or message.card_positions
        or message.has_cue("recommend", "reset", "similar", "opinion")
    ):
        return False
    if message.fact_topic and (message.mentions or not message.unparsed_word_count):
        return False
    if not previous.description or message.has_cue("rejection"):
        return True
    if message.has_cue("request", "yes_no_question", "restart"):
        return False
    groups = {item.group for item in message.criteria}
    return (
        message.has_cue("recollection")
        or message.unparsed_word_count > 0
        or groups <= {"era", "person", "topic", "origin"}
    )


def _asks_for_suggestions(message: ParsedMessage) -> bool:
    if message.chat_topic in ("distress", "identity", "app", "favourite", "complaint"):
        return False
    is_request = message.has_cue("recommend", "request", "more", "reset")
    is_off_topic = (
        message.has_cue("question")
        and not message.has_cue("media", "recommend", "request")
        and message.unparsed_word_count > 0
    )
    if is_off_topic:
        return False
    if message.criteria or message.comparatives or message.lifted_groups:
        return True
    if message.unparsed_word_count and not message.has_cue("recommend", "media"):
        return False
    return (is_request or message.has_cue("media")) and (
        message.chat_topic in ("", "greeting", "wellbeing") or message.has_cue("recommend", "more")
    )


def _choose_chat_topic(message: ParsedMessage) -> str:
    if message.chat_topic:
        return message.chat_topic
    if not message.unparsed_word_count and (
        message.fact_topic or message.card_positions or message.has_cue("opinion")
    ):
        return "which_title"
    return "off_topic" if message.has_cue("question") else "not_understood"


def parse_conversation(body: AssistantRequest, snapshot: CatalogueSnapshot) -> Request:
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
