"""The model reads, proposes and words. The engine still resolves, filters and fills up."""

import time
from dataclasses import dataclass, replace

from nightreel.assistant.engine import AssistantEngine, build_reply, compose_draft
from nightreel.assistant.language_model import prompts
from nightreel.assistant.language_model.client import ModelClient
from nightreel.assistant.replies.draft import Card, Draft
from nightreel.assistant.replies.wording import describe_premise
from nightreel.assistant.schemas import AssistantReply, AssistantRequest
from nightreel.assistant.subjects import Subject
from nightreel.assistant.understanding.reading import Reading, Span

SENT_MESSAGE_COUNT = 8
MAX_SENT_LENGTH = 1_500
SENT_DESCRIPTOR_COUNT = 10


def combine_readings(classified: Reading, model: prompts.ModelReading) -> Reading:
    """The model may add to what the engine read, but can lift no limit and invent no words."""
    if classified.intent == "distress":
        return classified
    text = classified.text.lower()
    known_texts = [span.text.lower() for span in classified.spans]
    added_spans = [
        Span(span.label, span.text)
        for span in model.spans
        if span.label != "drop"
        and span.text.strip()
        and span.text.lower() in text
        and not any(
            span.text.lower() in known or known in span.text.lower() for known in known_texts
        )
    ]
    is_follow_up = classified.intent in ("restart", "refine", "more")
    lifts_limits = is_follow_up or model.intent in ("restart", "yes")
    intent = classified.intent if lifts_limits else model.intent
    return Reading(classified.text, intent, (*classified.spans, *added_spans))


def describe_subject(subject: Subject) -> dict[str, object]:
    return {
        "name": subject.name,
        "year": subject.year,
        "premise": describe_premise(subject),
        "descriptors": subject.note.descriptors[:SENT_DESCRIPTOR_COUNT],
        "review": subject.note.review.summary if subject.note.review else None,
    }


def apply_wording(draft: Draft, wording: prompts.ModelWording) -> None:
    # The phone may drop a card, which must leave no trace in the text.
    if not any(card.subject.name.lower() in wording.text.lower() for card in draft.cards):
        draft.sentences = [wording.text]
    for index, (card, reason) in enumerate(zip(draft.cards, wording.reasons, strict=False)):
        draft.cards[index] = Card(card.subject, reason)


@dataclass(frozen=True)
class LanguageModelAssistant:
    engine: AssistantEngine
    client: ModelClient
    timeout_seconds: float
    """For both calls together."""

    def get_reply(self, request: AssistantRequest) -> AssistantReply:
        deadline = time.monotonic() + self.timeout_seconds
        messages = [
            {"role": message.role, "text": message.text[:MAX_SENT_LENGTH]}
            for message in request.messages[-SENT_MESSAGE_COUNT:]
        ]
        criteria = (
            [criterion.label for criterion in request.state.criteria] if request.state else []
        )
        model_reading = self.client.request_output(
            prompts.READING_INSTRUCTIONS,
            {"messages": messages, "activeCriteria": criteria},
            prompts.ModelReading,
            deadline,
        )
        if model_reading is None:
            return self.engine.get_reply(request)

        classified = self.engine.reader.read_message(request.messages[-1].text)
        context, turn = self.engine.read_turn(request, combine_readings(classified, model_reading))
        proposals = (
            context.finder.find_by_name(f"{proposal.name} ({proposal.year})")
            for proposal in model_reading.proposals
        )
        proposed_indices = [subject.index for subject in proposals if subject and subject.title]
        draft = compose_draft(replace(context, proposed_indices=proposed_indices), turn)

        if draft.intent in ("recommend", "similar") and draft.cards:
            data = {
                "request": messages[-1]["text"],
                "criteria": [criterion.label for criterion in draft.chips],
                "titles": [
                    describe_subject(card.subject)
                    for card in draft.cards[: prompts.WORDED_CARD_COUNT]
                ],
            }
            if wording := self.client.request_output(
                prompts.WORDING_INSTRUCTIONS, data, prompts.ModelWording, deadline
            ):
                apply_wording(draft, wording)
        return build_reply(draft, context.state)
