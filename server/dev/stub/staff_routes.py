from collections import Counter
from typing import Annotated, Literal
from uuid import UUID, uuid4

from fastapi import APIRouter, Depends, Form, UploadFile

from belfry.attachments.inspection import inspect_file
from belfry.attachments.schemas import PostAttachment
from belfry.auth.dependencies import OptionalBearerToken
from belfry.auth.schemas import PasswordCredentials, SignInResult
from belfry.churches.fields import ChurchFields
from belfry.churches.schemas import ChurchProfile, ReaderLink
from belfry.core.clock import get_now
from belfry.core.errors import UnauthorizedError
from belfry.core.schemas import Page
from belfry.dashboard.schemas import Dashboard
from belfry.events.queries import build_staff_event_detail
from belfry.events.schemas import EventCreation, EventUpdate, StaffEvent, StaffEventDetail
from belfry.links.schemas import LinkCreation, LinkUpdate
from belfry.lists.schemas import ListCreation, ListUpdate, StaffList
from belfry.posts.models import PostStatus
from belfry.posts.schemas import (
    PostCreation,
    PostInput,
    PostStatusCounts,
    PostUpdate,
    PushAudience,
    StaffPost,
)
from belfry.posts.service import RELEASED_STATUSES, get_scheduled_time
from belfry.staff.models import StaffRole
from belfry.staff.schemas import StaffAccount, StaffChurch
from dev.seed.content import JOIN_CODE, SHOWCASE_CHURCH_ID
from dev.seed.logins import OWNER_EMAIL, PASSWORD
from dev.stub.tables import ChurchTables, StubTables, get_row

SESSION_TOKEN = "stub-session"
CHURCH_PATH = f"/staff/churches/{SHOWCASE_CHURCH_ID}"

router = APIRouter()


async def require_owner(bearer: OptionalBearerToken, tables: StubTables) -> ChurchTables:
    """The stub has one account: the owner of the showcase church."""
    if bearer is None or bearer.credentials != SESSION_TOKEN:
        raise UnauthorizedError("The Bearer token is unknown")
    return tables.churches[SHOWCASE_CHURCH_ID]


Church = Annotated[ChurchTables, Depends(require_owner)]


@router.get("/staff/account")
async def get_account(church: Church) -> StaffAccount:
    return StaffAccount(
        id=SHOWCASE_CHURCH_ID,
        email=OWNER_EMAIL,
        display_name="Parish office",
        has_password=True,
        churches=[StaffChurch(**dict(church.profile), role=StaffRole.OWNER)],
    )


@router.post("/auth/sessions")
async def create_session(credentials: PasswordCredentials, tables: StubTables) -> SignInResult:
    if (credentials.email, credentials.password) != (OWNER_EMAIL, PASSWORD):
        raise UnauthorizedError("email or password is wrong", code="wrong_credentials")
    account = await get_account(tables.churches[SHOWCASE_CHURCH_ID])
    return SignInResult(token=SESSION_TOKEN, staff_user=account)


@router.get(CHURCH_PATH + "/post-counts")
async def count_posts(church: Church) -> PostStatusCounts:
    counts = Counter(post.status for post in church.posts.values())
    return PostStatusCounts.model_validate({status.value: counts[status] for status in PostStatus})


@router.get(CHURCH_PATH + "/dashboard")
async def get_dashboard(church: Church, tables: StubTables) -> Dashboard:
    counts = await count_posts(church)
    return Dashboard(
        follower_count=sum(
            church.profile.id in row for row in tables.follows_by_device_id.values()
        ),
        published_post_count=counts.published,
        scheduled_post_count=counts.scheduled,
        draft_post_count=counts.draft,
        upcoming_event_count=len(church.events),
    )


@router.get(CHURCH_PATH + "/push-audience")
async def get_push_audience(_: Church) -> PushAudience:
    """The stub sends no pushes."""
    return PushAudience(recipient_count=0)


@router.get(CHURCH_PATH + "/profile")
async def get_profile(church: Church) -> ChurchProfile:
    return church.profile


@router.put(CHURCH_PATH + "/profile")
async def update_profile(fields: ChurchFields, church: Church) -> ChurchProfile:
    church.profile = church.profile.model_copy(update=dict(fields))
    return church.profile


def save_post(church: ChurchTables, post_id: UUID, edit: PostInput) -> StaffPost:
    publish_at = get_scheduled_time(edit, church.profile.time_zone)
    if edit.status in RELEASED_STATUSES:
        previous = church.posts.get(post_id)
        is_released = previous and previous.status in RELEASED_STATUSES
        publish_at = previous.publish_at if previous and is_released else get_now()
    return church.save_post(post_id, edit, publish_at)


@router.get(CHURCH_PATH + "/posts")
async def list_posts(church: Church, status: PostStatus | None = None) -> Page[StaffPost]:
    posts = [post for post in church.posts.values() if status in (None, post.status)]
    posts.sort(key=lambda post: post.publish_at or post.updated_at, reverse=True)
    return Page(items=posts, next_cursor=None)


@router.post(CHURCH_PATH + "/posts", status_code=201)
async def create_post(creation: PostCreation, church: Church) -> StaffPost:
    return save_post(church, creation.id, creation)


@router.get(CHURCH_PATH + "/posts/{post_id}")
async def get_post(post_id: UUID, church: Church) -> StaffPost:
    return get_row(church.posts, post_id)


@router.put(CHURCH_PATH + "/posts/{post_id}")
async def update_post(post_id: UUID, update: PostUpdate, church: Church) -> StaffPost:
    return save_post(church, get_row(church.posts, post_id).id, update)


@router.post("/attachments", status_code=201)
async def create_attachment(
    post_id: Annotated[UUID, Form(alias="postId")],
    file: UploadFile,
    church: Church,
    tables: StubTables,
) -> PostAttachment:
    inspected = await inspect_file(file.file)
    attachment = PostAttachment(id=uuid4(), file_name=file.filename or "", **vars(inspected))
    get_row(church.posts, post_id).attachments.append(attachment)
    inspected.content.seek(0)
    tables.files[attachment.id] = (inspected.content.read(), inspected.mime_type)
    return attachment


@router.get(CHURCH_PATH + "/events/{event_id}")
async def get_event(event_id: UUID, church: Church) -> StaffEventDetail:
    return build_staff_event_detail(get_row(church.events, event_id), church.profile.time_zone)


@router.get(CHURCH_PATH + "/events")
async def list_events(church: Church, period: str = "upcoming") -> Page[StaffEvent]:
    events = [await get_event(event_id, church) for event_id in church.events]
    matches = (event for event in events if bool(event.occurrences) == (period == "upcoming"))
    return Page(items=list(matches), next_cursor=None)


@router.post(CHURCH_PATH + "/events", status_code=201)
async def create_event(creation: EventCreation, church: Church) -> StaffEventDetail:
    return await get_event(church.save_event(creation.id, creation).id, church)


@router.put(CHURCH_PATH + "/events/{event_id}")
async def update_event(event_id: UUID, update: EventUpdate, church: Church) -> StaffEventDetail:
    church.save_event(get_row(church.events, event_id).id, update)
    return await get_event(event_id, church)


@router.get(CHURCH_PATH + "/lists")
async def list_lists(church: Church) -> Page[StaffList]:
    return Page(items=list(church.lists.values()), next_cursor=None)


@router.post(CHURCH_PATH + "/lists", status_code=201)
async def create_list(creation: ListCreation, church: Church) -> StaffList:
    if creation.visibility == "private":
        creation.join_code = creation.join_code or JOIN_CODE
    return church.add_list(creation.id, **dict(creation))


@router.put(CHURCH_PATH + "/lists/{list_id}")
async def update_list(list_id: UUID, update: ListUpdate, church: Church) -> StaffList:
    values = update.model_dump(by_alias=False, exclude_none=True)
    church.lists[list_id] = get_row(church.lists, list_id).model_copy(update=values)
    return church.lists[list_id]


@router.get(CHURCH_PATH + "/links")
async def list_links(church: Church) -> Page[ReaderLink]:
    return Page(items=list(church.links.values()), next_cursor=None)


@router.post(CHURCH_PATH + "/links", status_code=201)
async def create_link(creation: LinkCreation, church: Church) -> ReaderLink:
    creation.sort_order = len(church.links)
    church.links[creation.id] = ReaderLink.model_validate(creation)
    return church.links[creation.id]


@router.put(CHURCH_PATH + "/links/{link_id}")
async def update_link(link_id: UUID, update: LinkUpdate, church: Church) -> ReaderLink:
    values = update.model_dump(by_alias=False, exclude_none=True)
    church.links[link_id] = get_row(church.links, link_id).model_copy(update=values)
    return church.links[link_id]


@router.delete(CHURCH_PATH + "/{table_name}/{row_id}", status_code=204)
async def delete_row(
    table_name: Literal["posts", "events", "lists", "links"], row_id: UUID, church: Church
) -> None:
    table = getattr(church, table_name)
    del table[get_row(table, row_id).id]
