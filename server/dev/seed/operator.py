from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from belfry.admin.models import Operator
from belfry.church_requests.models import ChurchRequest
from belfry.churches.models import Church
from belfry.core.clock import get_now
from belfry.custom_apps.models import CustomAppRequest, CustomAppRequestStatus
from belfry.staff.models import StaffMembership, StaffUser
from dev.seed.logins import OPERATOR_EMAIL, get_password_hash

CUSTOM_APP_CHURCH_NAME = "Cedar Hill Baptist Church"


def build_new_church_requests() -> list[ChurchRequest]:
    return [
        ChurchRequest(
            church_name="Saint Mary’s Church",
            town="Leeds",
            country="GB",
            contact_name="Joan Whitaker",
            email="joan.whitaker@example.org",
            message="I couldn’t find our church. It is the one on Church Walk, by the school.",
            created_at=get_now() - timedelta(days=3),
        ),
        ChurchRequest(
            church_name="Bethel Chapel",
            town="Aberdare",
            country="GB",
            contact_name="Revd Gareth Rees",
            email="gareth.rees@example.org",
            message="I am the minister here. We would like to send our weekly notices this way.",
            created_at=get_now() - timedelta(days=1),
        ),
    ]


async def build_ownership_request(session: AsyncSession) -> ChurchRequest:
    unclaimed_churches = select(Church).where(Church.id.not_in(select(StaffMembership.church_id)))
    church = (await session.scalars(unclaimed_churches.order_by(Church.name).limit(1))).one()
    return ChurchRequest(
        church_id=church.id,
        church_name=church.name,
        town=church.town,
        country=church.country,
        contact_name="Ruth Okafor",
        email="ruth.okafor@example.org",
        message="I am the church secretary, and would like to look after our page.",
        created_at=get_now() - timedelta(hours=5),
    )


async def build_custom_app_request(session: AsyncSession) -> CustomAppRequest:
    owners = await session.execute(
        select(Church.id, StaffUser.email)
        .join_from(Church, StaffMembership)
        .join(StaffUser)
        .where(Church.name == CUSTOM_APP_CHURCH_NAME)
    )
    owner = owners.one()
    return CustomAppRequest(
        church_id=owner.id,
        email=owner.email,
        app_name="Cedar Hill",
        message="We would like it ready for Easter. Please use our cedar tree as the icon.",
        status=CustomAppRequestStatus.NEW,
        created_at=get_now() - timedelta(days=2),
    )


async def seed_back_office(session: AsyncSession) -> None:
    session.add(Operator(email=OPERATOR_EMAIL, password_hash=get_password_hash()))
    session.add_all(build_new_church_requests())
    session.add(await build_ownership_request(session))
    session.add(await build_custom_app_request(session))
