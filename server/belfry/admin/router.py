from fastapi import APIRouter, Depends

from belfry.admin.forms import check_csrf_token
from belfry.admin.pages import require_operator
from belfry.admin.routes import church_requests, churches, custom_apps, sessions, staff

router = APIRouter(include_in_schema=False)
router.include_router(sessions.router)
for module in (church_requests, churches, staff, custom_apps):
    router.include_router(
        module.router, dependencies=[Depends(require_operator), Depends(check_csrf_token)]
    )
