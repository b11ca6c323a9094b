import math
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter, Query, Response

from belfry.church_requests.models import ChurchRequestStatus
from belfry.church_requests.schemas import ChurchRequestInput, ChurchRequestReceipt
from belfry.churches.schemas import ChurchDetail, ChurchSummary, ReaderList
from belfry.core.clock import get_now
from belfry.core.errors import ForbiddenError, NotFoundError, RateLimitedError
from belfry.core.schemas import Page
from belfry.core.tokens import hash_secret
from belfry.devices.schemas import DeviceDetail, DeviceInput
from belfry.events.changes import build_reader_event
from belfry.feed.schemas import ReaderPost
from belfry.join_codes.schemas import JoinInput
from belfry.join_codes.service import DEVICE_LIMIT, WrongJoinCodeError, is_matching_code
from belfry.posts.models import PostStatus
from belfry.search.terms import build_search_terms, list_church_words, split_stems
from belfry.subscriptions.schemas import ChurchFollow, ListSubscription, SubscriptionsInput
from belfry.sync.schemas import SyncDelta
from belfry.web.dependencies import DeviceId
from dev.stub.tables import ChurchTables, StubTables, Tables, get_row

router = APIRouter()


def describe_church(church: ChurchTables, visible_list_ids: set[UUID]) -> ChurchDetail:
    lists = [ReaderList.model_validate(dict(row)) for row in church.lists.values()]
    for row in lists:
        if row.visibility == "private" and row.id not in visible_list_ids:
            row.description = None
    return ChurchDetail(**dict(church.profile), lists=lists, links=list(church.links.values()))


def follow_church(tables: Tables, device_id: UUID, church: ChurchTables) -> ChurchFollow:
    if device_id not in tables.follows_by_device_id:
        raise NotFoundError("The device is not registered", code="device_not_registered")
    new_follow = ChurchFollow(
        church=church.profile, notify_enabled=True, followed_at=get_now(), subscriptions=[]
    )
    return tables.follows_by_device_id[device_id].setdefault(church.profile.id, new_follow)


@router.get("/churches")
async def search_churches(
    q: Annotated[str, Query(min_length=2, max_length=100)], tables: StubTables
) -> Page[ChurchSummary]:
    def is_match(church: ChurchSummary) -> bool:
        words = list_church_words(church.name, church.town, church.suburb, church.postcode)
        return split_stems(q) <= set(build_search_terms(words))

    profiles = (church.profile for church in tables.churches.values())
    return Page(items=list(filter(is_match, profiles)), next_cursor=None)


@router.get("/churches/{church_id}")
async def get_church(church_id: UUID, tables: StubTables) -> ChurchDetail:
    return describe_church(get_row(tables.churches, church_id), set())


@router.post("/church-requests", status_code=201)
async def create_church_request(_: ChurchRequestInput) -> ChurchRequestReceipt:
    return ChurchRequestReceipt(id=uuid4(), status=ChurchRequestStatus.NEW)


@router.put("/devices/{device_id}")
async def save_device(device_id: UUID, device: DeviceInput, tables: StubTables) -> DeviceDetail:
    follows = tables.follows_by_device_id.setdefault(device_id, {})
    return DeviceDetail(**dict(device), follows=list(follows.values()))


@router.put("/subscriptions")
async def save_subscriptions(
    choices: SubscriptionsInput, device_id: DeviceId, tables: StubTables
) -> ChurchFollow:
    church = get_row(tables.churches, choices.church_id)
    follow = follow_church(tables, device_id, church)
    subscriptions = {row.list_id: row for row in follow.subscriptions}
    for choice in choices.lists:
        is_member = subscriptions.pop(choice.list_id, None) is not None
        is_private = get_row(church.lists, choice.list_id).visibility == "private"
        if choice.subscribed and is_private and not is_member:
            raise ForbiddenError("The list is private", code="join_code_required")
        if choice.subscribed:
            subscriptions[choice.list_id] = ListSubscription.model_validate(choice)
    follow.notify_enabled = choices.notify_enabled
    follow.subscriptions = list(subscriptions.values())
    return follow


@router.delete("/follows/{church_id}", status_code=204)
async def unfollow_church(church_id: UUID, device_id: DeviceId, tables: StubTables) -> None:
    get_row(tables.follows_by_device_id, device_id).pop(church_id, None)


@router.post("/lists/{list_id}/join")
async def join_list(
    list_id: UUID, join: JoinInput, device_id: DeviceId, tables: StubTables
) -> ChurchFollow:
    churches_by_list_id = {key: row for row in tables.churches.values() for key in row.lists}
    church = get_row(churches_by_list_id, list_id)
    attempt_times = tables.wrong_code_times[device_id, list_id]
    if len(attempt_times) >= DEVICE_LIMIT.max_attempts:
        lock_seconds = (attempt_times[-1] + DEVICE_LIMIT.window - get_now()).total_seconds()
        if lock_seconds > 0:
            raise RateLimitedError(
                "The list is locked", retry_after_seconds=math.ceil(lock_seconds)
            )
        attempt_times.clear()
    if not is_matching_code(join.code, church.lists[list_id].join_code):
        attempt_times.append(get_now())
        raise WrongJoinCodeError("Wrong join code")
    follow = follow_church(tables, device_id, church)
    follow.subscriptions.append(ListSubscription(list_id=list_id, push_enabled=True))
    return follow


@router.get("/sync", response_model=SyncDelta)
async def sync_church(
    church_id: Annotated[UUID, Query(alias="churchId")],
    device_id: DeviceId,
    tables: StubTables,
    since: str | None = None,
) -> SyncDelta | Response:
    """Every change is a reset, and the cursor is a hash of the content."""
    church = get_row(tables.churches, church_id)
    follow = tables.follows_by_device_id.get(device_id, {}).get(church_id)
    list_ids = {row.list_id for row in follow.subscriptions} if follow else set()
    list_ids = list_ids or {row.id for row in church.lists.values() if row.visibility == "public"}
    detail = describe_church(church, list_ids)
    events = (
        build_reader_event(event, church.profile.time_zone)
        for event in church.events.values()
        if list_ids & set(event.list_ids)
    )
    delta = SyncDelta(
        cursor="",
        reset=True,
        church=church.profile,
        lists=detail.lists,
        links=detail.links,
        posts=[
            ReaderPost.model_validate(post)
            for post in church.posts.values()
            if post.status != PostStatus.WITHDRAWN and list_ids & set(post.list_ids)
            if post.publish_at and post.publish_at <= get_now()
        ],
        events=[event for event in events if event],
        removed_post_ids=[],
        removed_event_ids=[],
        has_older_posts=False,
    )
    delta.cursor = hash_secret(delta.model_dump_json())
    return Response(status_code=204) if delta.cursor == since else delta


@router.get("/attachments/{attachment_id}")
@router.get("/attachments/{attachment_id}/preview")
async def download_attachment(attachment_id: UUID, tables: StubTables) -> Response:
    data, mime_type = get_row(tables.files, attachment_id)
    return Response(data, media_type=mime_type)
