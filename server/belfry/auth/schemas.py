from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator
from pydantic_core import PydanticCustomError

from belfry.auth.models import MagicLinkPurpose
from belfry.core.schemas import ApiModel, EmailAddress, RequestModel
from belfry.staff.schemas import StaffAccount

Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=200)]
NewPassword = Annotated[
    str, StringConstraints(strip_whitespace=False, min_length=10, max_length=200)
]


class PasswordCredentials(RequestModel):
    email: EmailAddress
    password: Password


class PasswordUpdate(RequestModel):
    new_password: NewPassword
    current_password: Password | None = Field(
        default=None,
        description="Not needed just after a magic-link sign-in.",
    )


class MagicLinkRequest(RequestModel):
    email: EmailAddress
    church_id: UUID | None = Field(default=None, description="Sent by a custom-named app.")
    purpose: MagicLinkPurpose = MagicLinkPurpose.SIGN_IN


class MagicLinkCredentials(RequestModel):
    """Either `token`, or `email` and `code`."""

    token: str | None = Field(default=None, max_length=200)
    email: EmailAddress | None = None
    code: str | None = Field(default=None, max_length=32)

    @model_validator(mode="after")
    def check_completeness(self) -> Self:
        if not self.token and not (self.email and self.code):
            raise PydanticCustomError("missing_credentials", "Send token, or email and code")
        return self


class SignInResult(ApiModel):
    token: str
    staff_user: StaffAccount
