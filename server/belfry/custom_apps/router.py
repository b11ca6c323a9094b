from fastapi import APIRouter

from belfry.auth.dependencies import Owner
from belfry.custom_apps import service
from belfry.custom_apps.schemas import CustomApp, CustomAppRequestInput
from belfry.web.dependencies import Transaction

router = APIRouter(prefix="/staff/churches/{churchId}/custom-app", tags=["custom_apps"])


@router.get("")
async def get_custom_app(owner: Owner, session: Transaction) -> CustomApp:
    request = await service.find_custom_app_request(session, owner.church.id)
    return CustomApp.model_validate({"request": request})


@router.put("")
async def request_custom_app(
    request_input: CustomAppRequestInput, owner: Owner, session: Transaction
) -> CustomApp:
    request = await service.save_custom_app_request(session, owner, request_input)
    return CustomApp.model_validate({"request": request})
