from typing import Annotated

from pydantic import StringConstraints

from belfry.core.schemas import ApiModel, EmailAddress, RequestModel
from belfry.staff.schemas import StaffAccount

Password = Annotated[str, StringConstraints(strip_whitespace=False, min_length=1, max_length=200)]


class PasswordCredentials(RequestModel):
    email: EmailAddress
    password: Password


class SignInResult(ApiModel):
    token: str
    staff_user: StaffAccount
