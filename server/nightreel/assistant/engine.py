"""The assistant: parse the conversation, retrieve, rank, and compose the reply."""

from collections.abc import Sequence
from dataclasses import dataclass

from nightreel.assistant.composition.chat import (
    compose_chat,
    compose_unknown_person,
    compose_unknown_title,
)
from nightreel.assistant.composition.draft import Draft, ReplyContext, TitleDetails
from nightreel.assistant.composition.facts import compose_fact
from nightreel.assistant.composition.guesses import compose_guesses
from nightreel.assistant.composition.opinions import compose_opinion
from nightreel.assistant.composition.phrasebook import Phrasebook
from nightreel.assistant.composition.suggestions import compose_shortfall, compose_suggestions
from nightreel.assistant.parsing.conversation import parse_conversation
from nightreel.assistant.ranking.guesses import rank_guesses
from nightreel.assistant.ranking.suggestions import rank_suggestions
from nightreel.assistant.retrieval.candidates import explain_shortfall, retrieve_candidates
from nightreel.assistant.schemas import AssistantCard, AssistantReply, AssistantRequest
from nightreel.catalogue.source import CatalogueSource
from nightreel.recommendations.viewer import Viewer

MAX_PROMPT_COUNT = 4


@dataclass(frozen=True)
class Answer:
    draft: Draft
    subjects: Sequence[TitleDetails] = ()
    suggestions: Sequence[TitleDetails] = ()


@dataclass(frozen=True)
class AssistantEngine:
    catalogue: CatalogueSource

    def get_reply(self, request: AssistantRequest) -> AssistantReply:
        snapshot = self.catalogue.get_index()
        seed = f"{request.context.date} {len(request.messages)} {request.messages[-1].text}"
        replies = [message.text for message in request.messages if message.role == "assistant"]
        context = ReplyContext(
            viewer=Viewer(snapshot, request),
            request=parse_conversation(request, snapshot),
            phrases=Phrasebook(request.context, seed, replies[-1] if replies else ""),
        )
        answer = self._answer_request(context)
        reason_by_index = answer.draft.reason_by_index
        card_details = [
            details for details in answer.suggestions if details.index in reason_by_index
        ]
        return AssistantReply(
            intent=context.request.intent,
            text=answer.draft.join_sentences(),
            cards=[
                AssistantCard(title_id=snapshot.titles.ids[index], reason=reason)
                for index, reason in reason_by_index.items()
            ],
            subject_title_ids=[details.title.id for details in answer.subjects],
            follow_up_prompts=answer.draft.prompts[:MAX_PROMPT_COUNT],
            titles=[details.title for details in (*answer.subjects, *card_details)],
        )

    def _load_details(
        self, context: ReplyContext, title_indices: Sequence[int]
    ) -> list[TitleDetails]:
        viewer = context.viewer
        return [
            TitleDetails(index, viewer.get_title(index), note.review, note.trivia)
            for index in dict.fromkeys(title_indices)
            for note in [viewer.catalogue.subjects.get_note(index)]
        ]

    def _answer_request(self, context: ReplyContext) -> Answer:
        request, snapshot = context.request, context.viewer.catalogue
        if request.intent == "chat":
            return Answer(compose_chat(context))
        if request.intent == "identify":
            guesses = rank_guesses(snapshot, request)
            subjects = self._load_details(context, guesses.title_indices)
            return Answer(compose_guesses(context, subjects, guesses.confidence), subjects)
        if request.unknown_person:
            return Answer(compose_unknown_person(context))

        subjects = self._load_details(context, request.subject_indices)
        if request.intent != "recommend" and not subjects:
            return Answer(compose_unknown_title(context, request.unknown_title or ""))
        if request.intent == "opinion":
            return Answer(compose_opinion(context, subjects), subjects)
        if request.intent == "fact":
            return Answer(compose_fact(context, subjects), subjects)
        return self._suggest_titles(context, subjects)

    def _suggest_titles(self, context: ReplyContext, seeds: list[TitleDetails]) -> Answer:
        viewer, request = context.viewer, context.request
        candidates = retrieve_candidates(viewer, request)
        if not candidates.mask.any():
            return Answer(
                compose_shortfall(context, seeds, explain_shortfall(viewer, request, candidates)),
                seeds,
            )
        ranking = rank_suggestions(viewer, request, candidates)
        suggestions = self._load_details(context, ranking.title_indices)
        return Answer(
            compose_suggestions(context, seeds, suggestions, ranking.moment), seeds, suggestions
        )
