from fastapi import APIRouter

from belfry.church_requests import service
from belfry.church_requests.schemas import ChurchRequestInput, ChurchRequestReceipt
from belfry.web.dependencies import ClientAddress, Transaction

router = APIRouter(tags=["church_requests"])


@router.post("/church-requests", status_code=201)
async def create_church_request(
    request: ChurchRequestInput, client_address: ClientAddress, session: Transaction
) -> ChurchRequestReceipt:
    church_request = await service.create_church_request(session, request, client_address)
    return ChurchRequestReceipt.model_validate(church_request)
