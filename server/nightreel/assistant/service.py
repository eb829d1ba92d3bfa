"""The interface through which the route reaches the assistant."""

from typing import Protocol

from nightreel.assistant.schemas import AssistantReply, AssistantRequest


class AssistantService(Protocol):
    def get_reply(self, request: AssistantRequest) -> AssistantReply:
        """Answer the last of `request.messages`."""
