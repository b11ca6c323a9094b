from datetime import datetime
from uuid import UUID

from pydantic import Field

from belfry.churches.schemas import ChurchSummary
from belfry.core.limits import MAX_LISTS_PER_CHURCH
from belfry.core.schemas import ApiModel, RequestModel


class ListChoice(RequestModel):
    list_id: UUID
    subscribed: bool
    push_enabled: bool


class SubscriptionsInput(RequestModel):
    church_id: UUID
    notify_enabled: bool
    lists: list[ListChoice] = Field(max_length=MAX_LISTS_PER_CHURCH)


class ListSubscription(ApiModel):
    list_id: UUID
    push_enabled: bool


class ChurchFollow(ApiModel):
    church: ChurchSummary
    notify_enabled: bool
    followed_at: datetime
    subscriptions: list[ListSubscription]
