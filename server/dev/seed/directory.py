from sqlalchemy import select

from belfry.churches.models import Church
from belfry.churches.service import create_church
from belfry.context import Services
from belfry.staff.models import StaffRole
from dev.seed import content
from dev.seed.logins import EDITOR_EMAIL, OWNER_EMAIL
from dev.seed.logos import seed_logo
from dev.seed.operator import seed_back_office
from dev.seed.showcase import build_post, create_showcase_church, get_default_list, seed_staff_user

# The last churches stay as an import leaves them: no staff, logo or post.
UNCLAIMED_CHURCH_COUNT = 2


async def seed_directory(services: Services) -> None:
    """Fill an empty database. A database that has a church is left as it is."""
    async with services.database.open_transaction() as session:
        if await session.scalar(select(Church.id).limit(1)) is None:
            await create_showcase_church(
                session,
                services.file_storage,
                content.SHOWCASE_FIELDS,
                owner_email=OWNER_EMAIL,
                editor_email=EDITOR_EMAIL,
                has_content=True,
                church_id=content.SHOWCASE_CHURCH_ID,
            )
            churches = [await create_church(session, fields) for fields in content.OTHER_CHURCHES]
            for index, church in enumerate(churches[:-UNCLAIMED_CHURCH_COUNT]):
                default_list = await get_default_list(session, church)
                session.add(build_post(church, default_list.id, content.WELCOME_POST))
                email = f"office{index + 1}@example.org"
                await seed_staff_user(session, church, email, "Church office", StaffRole.OWNER)
                await seed_logo(session, services.file_storage, church)
            await seed_back_office(session)
    await services.database.close()
