from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from belfry.auth.models import StaffSession
from belfry.auth.service import authenticate_token
from belfry.core.errors import ForbiddenError, UnauthorizedError
from belfry.staff.models import StaffRole, StaffUser
from belfry.staff.service import StaffAccess, get_staff_access
from belfry.web.dependencies import ChurchId, Transaction

OptionalBearerToken = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def require_staff_session(bearer: OptionalBearerToken, session: Transaction) -> StaffSession:
    if bearer is None:
        raise UnauthorizedError("The Authorization header has no Bearer token")
    return await authenticate_token(session, bearer.credentials)


CurrentStaffSession = Annotated[StaffSession, Depends(require_staff_session)]


async def require_staff_user(staff_session: CurrentStaffSession, session: Transaction) -> StaffUser:
    return await session.get_one(StaffUser, staff_session.staff_user_id)


CurrentStaffUser = Annotated[StaffUser, Depends(require_staff_user)]


async def require_editor(
    church_id: ChurchId, staff_user: CurrentStaffUser, session: Transaction
) -> StaffAccess:
    return await get_staff_access(session, staff_user, church_id)


Editor = Annotated[StaffAccess, Depends(require_editor)]


async def require_owner(editor: Editor) -> StaffAccess:
    if editor.role != StaffRole.OWNER:
        raise ForbiddenError(f"role={editor.role} is not owner", code="owner_required")
    return editor


Owner = Annotated[StaffAccess, Depends(require_owner)]
