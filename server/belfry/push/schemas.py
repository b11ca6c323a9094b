from datetime import datetime
from uuid import UUID

from pydantic import Field

from belfry.core.schemas import ApiModel, RequestModel
from belfry.push.models import PushKind

MAX_PUSHES_PER_REQUEST = 200


class Push(ApiModel):
    id: UUID
    key: str
    kind: PushKind
    church_id: UUID
    church_name: str
    text: str
    post_id: UUID | None
    event_id: UUID | None
    occurrence_start: str | None
    created_at: datetime


class PushAcknowledgement(RequestModel):
    ids: list[UUID] = Field(max_length=MAX_PUSHES_PER_REQUEST)
