from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.churches.revisions import increment_revision
from belfry.core.errors import ConflictError, NotFoundError
from belfry.core.limits import MAX_LINKS_PER_CHURCH
from belfry.core.ordering import move_row
from belfry.links.models import Link
from belfry.links.schemas import LinkCreation, LinkUpdate


async def list_links(session: AsyncSession, church_id: UUID) -> Sequence[Link]:
    statement = select(Link).where(Link.church_id == church_id).order_by(Link.sort_order)
    return (await session.scalars(statement)).all()


async def get_link(session: AsyncSession, church_id: UUID, link_id: UUID) -> Link:
    link = await session.get(Link, link_id)
    if link is None or link.church_id != church_id:
        raise NotFoundError(f"No link with link_id={link_id}")
    return link


async def create_link(session: AsyncSession, church_id: UUID, creation: LinkCreation) -> Link:
    """A known `creation.id` is a retry after a lost response, and may carry corrections."""
    await increment_revision(session, church_id)
    links = await list_links(session, church_id)
    link = await session.get(Link, creation.id)
    if link is None:
        if len(links) >= MAX_LINKS_PER_CHURCH:
            raise ConflictError(
                f"The church has reached MAX_LINKS_PER_CHURCH={MAX_LINKS_PER_CHURCH}",
                code="too_many_links",
            )
        link = Link(id=creation.id, church_id=church_id)
        session.add(link)
        move_row(links, link, len(links))
    elif link.church_id != church_id:
        raise ConflictError(f"link_id={creation.id} is in use")
    apply_update(links, link, creation)
    return link


async def update_link(
    session: AsyncSession, church_id: UUID, link_id: UUID, update: LinkUpdate
) -> Link:
    await increment_revision(session, church_id)
    link = await get_link(session, church_id, link_id)
    apply_update(await list_links(session, church_id), link, update)
    return link


def apply_update(links: Sequence[Link], link: Link, update: LinkUpdate) -> None:
    link.title = update.title or link.title
    link.url = update.url or link.url
    if update.sort_order is not None:
        move_row(links, link, update.sort_order)


async def delete_link(session: AsyncSession, church_id: UUID, link_id: UUID) -> None:
    await increment_revision(session, church_id)
    await session.delete(await get_link(session, church_id, link_id))
