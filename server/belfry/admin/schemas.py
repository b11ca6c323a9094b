from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field
from pydantic_core import PydanticCustomError

from belfry.core.schemas import EmailAddress, RequestModel

# The sign-in page links to this scheme with a token, so it must not be one that a browser runs
# or that another app owns.
RESERVED_LINK_SCHEMES = frozenset(
    {"about", "belfry", "blob", "content", "data", "file", "ftp", "geo", "http", "https", "intent"}
    | {"javascript", "mailto", "maps", "market", "sms", "tel", "vbscript", "webcal", "wss"}
)


def check_link_scheme(value: str) -> str:
    if value in RESERVED_LINK_SCHEMES:
        raise PydanticCustomError("reserved_link_scheme", "The scheme is reserved")
    return value


LinkScheme = Annotated[
    str, Field(pattern=r"^[a-z][a-z0-9]{2,39}$"), AfterValidator(check_link_scheme)
]


class Rejection(RequestModel):
    reason: Annotated[str, Field(max_length=2000)]


class AdditionOptions(RequestModel):
    invites_requester: bool = False


class OwnerInvitation(RequestModel):
    owner_email: EmailAddress
    replaced_owner_id: UUID | None = None


class LinkSchemeChange(RequestModel):
    link_scheme: LinkScheme | None = None


class CustomAppApproval(RequestModel):
    link_scheme: LinkScheme
