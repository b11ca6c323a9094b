from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.adapters.storage import FileStorage
from belfry.churches.fields import ChurchFields
from belfry.churches.models import Church
from belfry.churches.service import create_church
from belfry.core.clock import get_now
from belfry.links.models import Link
from belfry.lists.models import ChurchList, ListVisibility
from belfry.posts.models import Post, PostStatus
from belfry.staff.models import StaffMembership, StaffRole, StaffUser
from dev.seed import content
from dev.seed.events import seed_events
from dev.seed.files import seed_attachments
from dev.seed.logins import get_password_hash
from dev.seed.logos import seed_logo


def build_post(church: Church, list_id: UUID, seed_post: content.SeedPost) -> Post:
    return Post(
        id=uuid4(),
        church_id=church.id,
        list_ids=[list_id],
        title=seed_post.title,
        body=seed_post.body,
        pinned=seed_post.pinned,
        status=PostStatus.PUBLISHED,
        publish_at=get_now() - seed_post.age,
        revision=church.revision,
    )


async def get_default_list(session: AsyncSession, church: Church) -> ChurchList:
    return (await session.scalars(select(ChurchList).filter_by(church_id=church.id))).one()


async def seed_staff_user(
    session: AsyncSession, church: Church, email: str, display_name: str, role: StaffRole
) -> None:
    staff_user = StaffUser(
        email=email, display_name=display_name, password_hash=get_password_hash()
    )
    session.add(staff_user)
    await session.flush()
    session.add(StaffMembership(staff_user_id=staff_user.id, church_id=church.id, role=role))


async def seed_lists(session: AsyncSession, church: Church) -> dict[str, UUID]:
    await session.delete(await get_default_list(session, church))
    list_ids = {name: uuid4() for name in content.LIST_DESCRIPTIONS}
    for sort_order, (name, description) in enumerate(content.LIST_DESCRIPTIONS.items()):
        is_private = name == content.PRIVATE_LIST_NAME
        session.add(
            ChurchList(
                id=list_ids[name],
                church_id=church.id,
                name=name,
                description=description,
                visibility=ListVisibility.PRIVATE if is_private else ListVisibility.PUBLIC,
                join_code=content.JOIN_CODE if is_private else None,
                sort_order=sort_order,
            )
        )
    return list_ids


async def create_showcase_church(
    session: AsyncSession,
    storage: FileStorage,
    fields: ChurchFields,
    *,
    owner_email: str,
    editor_email: str,
    has_content: bool,
    church_id: UUID | None = None,
) -> Church:
    """Create a church with staff and lists and, if `has_content`, everything else."""
    church = await create_church(session, fields, church_id)
    list_ids = await seed_lists(session, church)
    await seed_staff_user(session, church, owner_email, "Parish office", StaffRole.OWNER)
    await seed_staff_user(session, church, editor_email, "Youth leader", StaffRole.EDITOR)
    if not has_content:
        return church

    posts = [build_post(church, list_ids[post.list_name], post) for post in content.SHOWCASE_POSTS]
    session.add_all(posts)
    session.add_all(
        Link(church_id=church.id, title=title, url=url, sort_order=sort_order)
        for sort_order, (title, url) in enumerate(content.LINKS.items())
    )
    await session.flush()
    await seed_logo(session, storage, church)
    await seed_attachments(session, storage, {post.title: post for post in posts})
    await seed_events(session, church, list_ids)
    return church
