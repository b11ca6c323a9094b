"""The stub server's in-memory tables. Rows are the real server's response schemas."""

from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime
from typing import Annotated, Any, TypeVar, cast
from uuid import UUID, uuid4

from fastapi import Depends, Request

from belfry.churches.fields import ChurchFields
from belfry.churches.models import ChurchStatus
from belfry.churches.schemas import ReaderChurch, ReaderLink
from belfry.core.clock import get_now
from belfry.core.errors import NotFoundError
from belfry.events.models import Event
from belfry.events.occurrences import get_local_today
from belfry.events.schemas import EventInput
from belfry.events.service import CONTENT_FIELDS
from belfry.events.validation import parse_event_times
from belfry.lists.schemas import StaffList
from belfry.posts.models import PostStatus
from belfry.posts.schemas import PostInput, StaffPost
from belfry.subscriptions.schemas import ChurchFollow
from dev.seed import content
from dev.seed.events import build_events

Row = TypeVar("Row")

NEW_POST_VALUES = {
    "author_id": None,
    "edited_at": None,
    "push_status": "none",
    "push_recipient_count": 0,
    "push_displayed_count": 0,
}


def get_row(table: dict[UUID, Row], row_id: UUID) -> Row:
    if row_id not in table:
        raise NotFoundError(f"No row with id={row_id}")
    return table[row_id]


@dataclass
class ChurchTables:
    profile: ReaderChurch
    lists: dict[UUID, StaffList] = field(default_factory=dict)
    links: dict[UUID, ReaderLink] = field(default_factory=dict)
    posts: dict[UUID, StaffPost] = field(default_factory=dict)
    events: dict[UUID, Event] = field(default_factory=dict)

    def add_list(self, list_id: UUID, **values: Any) -> StaffList:
        values |= {"id": list_id, "sort_order": len(self.lists), "subscriber_count": 0}
        self.lists[list_id] = StaffList(**values)
        return self.lists[list_id]

    def save_post(self, post_id: UUID, edit: PostInput, publish_at: datetime | None) -> StaffPost:
        previous = self.posts.get(post_id)
        values = NEW_POST_VALUES | dict(edit) | {"id": post_id, "publish_at": publish_at}
        self.posts[post_id] = StaffPost.model_validate(
            values
            | {
                "church_id": self.profile.id,
                "attachments": previous.attachments if previous else [],
                "version": previous.version + 1 if previous else 1,
                "updated_at": get_now(),
            }
        )
        return self.posts[post_id]

    def save_event(self, event_id: UUID, edit: EventInput) -> Event:
        self.events[event_id] = Event(
            id=event_id,
            **{name: getattr(edit, name) for name in CONTENT_FIELDS},
            **vars(parse_event_times(edit, self.profile.time_zone)),
            cancelled_dates=[],
            restored_dates=[],
            reminder_version=0,
            version=1,
            updated_at=get_now(),
        )
        return self.events[event_id]


@dataclass
class Tables:
    churches: dict[UUID, ChurchTables] = field(default_factory=dict)
    follows_by_device_id: dict[UUID, dict[UUID, ChurchFollow]] = field(default_factory=dict)
    wrong_code_times: dict[tuple[UUID, UUID], list[datetime]] = field(
        default_factory=lambda: defaultdict(list)
    )
    files: dict[UUID, tuple[bytes, str]] = field(default_factory=dict)

    def add_church(self, church_id: UUID, fields: ChurchFields) -> ChurchTables:
        profile = ReaderChurch(
            id=church_id, status=ChurchStatus.ACTIVE, logo_url=None, has_staff=True, **dict(fields)
        )
        self.churches[church_id] = ChurchTables(profile)
        return self.churches[church_id]


def build_seed_tables() -> Tables:
    tables = Tables()
    church = tables.add_church(content.SHOWCASE_CHURCH_ID, content.SHOWCASE_FIELDS)
    list_ids = {name: uuid4() for name in content.LIST_DESCRIPTIONS}
    for name, description in content.LIST_DESCRIPTIONS.items():
        is_private = name == content.PRIVATE_LIST_NAME
        church.add_list(
            list_ids[name],
            name=name,
            description=description,
            visibility="private" if is_private else "public",
            join_code=content.JOIN_CODE if is_private else None,
        )
    for sort_order, (title, url) in enumerate(content.LINKS.items()):
        link = ReaderLink(id=uuid4(), title=title, url=url, sort_order=sort_order)
        church.links[link.id] = link
    for post in content.SHOWCASE_POSTS:
        edit = PostInput(
            title=post.title,
            body=post.body,
            pinned=post.pinned,
            list_ids=[list_ids[post.list_name]],
            status=PostStatus.PUBLISHED,
        )
        church.save_post(uuid4(), edit, get_now() - post.age)
    for event in build_events(get_local_today(church.profile.time_zone), list_ids):
        church.save_event(event.id, event)

    for fields in content.OTHER_CHURCHES:
        tables.add_church(uuid4(), fields).add_list(
            uuid4(), name="General", description=None, visibility="public", join_code=None
        )
    return tables


async def get_tables(request: Request) -> Tables:
    return cast(Tables, request.app.state.tables)


StubTables = Annotated[Tables, Depends(get_tables)]
