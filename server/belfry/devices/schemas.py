from typing import Annotated

from pydantic import Field

from belfry.core.schemas import ApiModel, BlankAsNone, RequestModel
from belfry.devices.models import Platform, TextSize
from belfry.subscriptions.schemas import ChurchFollow


class DeviceInput(RequestModel):
    platform: Platform
    text_size: TextSize = TextSize.MEDIUM
    push_token: Annotated[str | None, Field(max_length=255), BlankAsNone] = None


class DeviceDetail(ApiModel):
    platform: Platform
    text_size: TextSize
    follows: list[ChurchFollow]
