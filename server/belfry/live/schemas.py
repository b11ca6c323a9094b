from typing import Literal
from uuid import UUID

from pydantic import ConfigDict, Field

from belfry.core.schemas import ApiModel, RequestModel
from belfry.push.schemas import Push


class LiveGreeting(RequestModel):
    """The client's first message."""

    device_id: UUID


class LiveMessage(ApiModel):
    model_config = ConfigDict(json_schema_serialization_defaults_required=True)


class ReadyMessage(LiveMessage):
    """The socket receives every later event; the client fetches the earlier ones over HTTP."""

    type: Literal["ready"] = "ready"


class BroadcastMessage(LiveMessage):
    max_jitter_ms: int = Field(
        description="The client waits a random time up to this before its follow-up request."
    )


class ChurchChangedMessage(BroadcastMessage):
    type: Literal["churchChanged"] = "churchChanged"
    church_id: UUID


class PushReceivedMessage(BroadcastMessage):
    type: Literal["push"] = "push"
    push: Push
