from datetime import timedelta
from secrets import compare_digest
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.service import get_active_church
from belfry.core.errors import ForbiddenError, NotFoundError, RateLimitedError
from belfry.core.rate_limits import RateLimit, acquire_allowance
from belfry.lists.models import ChurchList, ListVisibility
from belfry.subscriptions.schemas import ChurchFollow
from belfry.subscriptions.service import (
    follow_church,
    get_follow,
    lock_device,
    upsert_subscriptions,
)

LOCK_DURATION = timedelta(minutes=10)
DEVICE_LIMIT = RateLimit("join_codes_by_device", max_attempts=5, window=LOCK_DURATION)
# Higher, since a congregation shares one wi-fi address; needed, since a device ID is replaceable.
ADDRESS_LIMIT = RateLimit("join_codes_by_address", max_attempts=50, window=LOCK_DURATION)


class WrongJoinCodeError(ForbiddenError):
    default_code = "wrong_join_code"


class LastWrongJoinCodeError(RateLimitedError):
    """The wrong code that starts a lock. Its Retry-After lets the app show the lock at once."""

    status_code = WrongJoinCodeError.status_code
    default_code = WrongJoinCodeError.default_code


def is_matching_code(typed_code: str, join_code: str | None) -> bool:
    return join_code is not None and compare_digest(
        typed_code.casefold().encode(), join_code.casefold().encode()
    )


async def lock_private_list(session: AsyncSession, list_id: UUID) -> ChurchList:
    """FOR SHARE: the code cannot change, nor the list be deleted, until the join commits."""
    church_list = await session.get(ChurchList, list_id, with_for_update={"read": True})
    if (
        church_list is None
        or church_list.deleted_at
        or church_list.visibility != ListVisibility.PRIVATE
    ):
        raise NotFoundError(f"No private list with list_id={list_id}")
    await get_active_church(session, church_list.church_id)
    return church_list


async def check_join_code(
    session: AsyncSession, church_list: ChurchList, code: str, device_id: UUID, client_address: str
) -> None:
    by_device = await acquire_allowance(session, DEVICE_LIMIT, f"{church_list.id}:{device_id}")
    by_address = await acquire_allowance(
        session, ADDRESS_LIMIT, f"{church_list.id}:{client_address}"
    )
    if is_matching_code(code, church_list.join_code):
        by_device.reset()
        return

    by_device.record_attempt()
    by_address.record_attempt()
    await session.commit()
    message = f"Wrong join code for list_id={church_list.id}"
    if min(by_device.remaining_attempts, by_address.remaining_attempts) == 0:
        raise LastWrongJoinCodeError(message, retry_after_seconds=LOCK_DURATION.seconds)
    raise WrongJoinCodeError(message)


async def join_list(
    session: AsyncSession, list_id: UUID, code: str, device_id: UUID, client_address: str
) -> ChurchFollow:
    """Subscribe the device to a private list, and follow its church, if `code` is correct."""
    # Device first, then list: the lock order of `save_subscriptions`.
    await lock_device(session, device_id)
    church_list = await lock_private_list(session, list_id)
    await check_join_code(session, church_list, code, device_id, client_address)

    await follow_church(session, device_id, church_list.church_id)
    await upsert_subscriptions(session, device_id, {list_id: True})
    return await get_follow(session, device_id, church_list.church_id)
