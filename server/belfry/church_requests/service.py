from datetime import timedelta

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.church_requests.models import ChurchRequest
from belfry.church_requests.schemas import ChurchRequestInput
from belfry.churches.service import get_active_church
from belfry.core.rate_limits import RateLimit, count_attempt

EMAIL_LIMIT = RateLimit("church_requests_by_email", max_attempts=5, window=timedelta(hours=1))
ADDRESS_LIMIT = RateLimit("church_requests_by_address", max_attempts=10, window=timedelta(hours=1))


async def create_church_request(
    session: AsyncSession, request: ChurchRequestInput, client_address: str
) -> ChurchRequest:
    if request.church_id is not None:
        await get_active_church(session, request.church_id)
    await count_attempt(session, ADDRESS_LIMIT, client_address)
    await count_attempt(session, EMAIL_LIMIT, request.email)

    church_request = ChurchRequest(**request.model_dump(by_alias=False))
    session.add(church_request)
    await session.flush()
    return church_request
