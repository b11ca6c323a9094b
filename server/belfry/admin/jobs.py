from datetime import timedelta

from sqlalchemy import delete

from belfry.admin.models import OperatorSession
from belfry.context import Job, Services
from belfry.core.clock import get_now
from belfry.core.settings import Settings


async def delete_expired_operator_sessions(_: Settings, services: Services) -> None:
    async with services.database.open_transaction() as session:
        await session.execute(delete(OperatorSession).where(OperatorSession.expires_at < get_now()))


JOBS = [
    Job("delete_expired_operator_sessions", timedelta(days=1), delete_expired_operator_sessions)
]
