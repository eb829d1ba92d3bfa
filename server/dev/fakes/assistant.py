"""An `AssistantService` with canned replies."""

from collections.abc import Sequence
from dataclasses import dataclass

from nightreel.assistant.schemas import AssistantCard, AssistantReply, AssistantRequest
from nightreel.catalogue.source import CatalogueSource

SAMPLE_TITLE_IDS = ("paddington-2-2017", "groundhog-day-1993", "stop-making-sense-1984")


@dataclass(frozen=True)
class FakeAssistantService:
    """Suggests `title_ids` whatever is asked. It verifies none of them, so they may be unknown."""

    catalogue: CatalogueSource
    title_ids: Sequence[str] = SAMPLE_TITLE_IDS

    def get_reply(self, request: AssistantRequest) -> AssistantReply:
        title_ids = [item for item in self.title_ids if item not in request.excluded_title_ids]
        index = self.catalogue.get_index()
        return AssistantReply(
            intent="recommend",
            text="Here’s what I’d put on.",
            cards=[AssistantCard(title_id=item, reason="A safe bet.") for item in title_ids],
            subject_title_ids=[],
            follow_up_prompts=["More like these"],
            titles=index.get_titles(index.titles.find_indices(title_ids), request.context.region),
        )
