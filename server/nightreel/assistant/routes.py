"""Assistant routes."""

from flask import Blueprint

from nightreel.api.operations import api_operation
from nightreel.assistant.schemas import AssistantReply, AssistantRequest
from nightreel.services import get_services

blueprint = Blueprint("assistant", __name__)


@blueprint.post("/assistant/replies")
@api_operation(AssistantReply)
def create_reply(body: AssistantRequest) -> AssistantReply:
    """Answer the last message of a conversation."""
    return get_services().assistant.get_reply(body)
