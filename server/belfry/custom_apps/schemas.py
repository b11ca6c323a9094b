from datetime import datetime
from typing import Annotated

from pydantic import Field

from belfry.core.schemas import ApiModel, BlankAsNone, RequestModel
from belfry.custom_apps.models import CustomAppRequestStatus

# The limit of both the App Store and Google Play.
MAX_APP_NAME_LENGTH = 30


class CustomAppRequestInput(RequestModel):
    app_name: Annotated[str, Field(min_length=1, max_length=MAX_APP_NAME_LENGTH)]
    message: Annotated[str | None, Field(max_length=2000), BlankAsNone] = None


class StaffCustomAppRequest(ApiModel):
    app_name: str
    message: str | None
    email: str
    status: CustomAppRequestStatus
    rejection_reason: str | None
    created_at: datetime


class CustomApp(ApiModel):
    request: StaffCustomAppRequest | None
