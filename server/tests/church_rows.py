from datetime import datetime, timedelta

from belfry.attachments.models import Attachment
from belfry.core.clock import get_now
from belfry.events.models import Event
from belfry.links.models import Link
from belfry.push.models import PushKind, PushMessage, PushStatus
from belfry.staff.models import StaffRole
from tests.factory import build_device_headers

FIRST_SERVICE = datetime.fromisoformat("2027-02-07T10:00")


def create_church_rows(factory, church, row_count=1):
    """Create `row_count` rows of each kind in `church`.

    Return valid values keyed by parameter name, and the headers of its owner's subscribed phone.
    """
    church_lists = [factory.create_private_list(church) for _ in range(row_count)]
    device = factory.create_subscriber(*church_lists)
    for church_list in church_lists:
        post = factory.create_post(church_list)
        factory.save(
            PushMessage(
                key=f"post:{post.id}",
                kind=PushKind.POST,
                church_id=church.id,
                list_ids=post.list_ids,
                post_id=post.id,
                text=post.title,
                status=PushStatus.FAILED,
                expires_at=get_now() + timedelta(days=1),
            )
        )
        file_values = {"file_name": "notice.pdf", "mime_type": "application/pdf", "size_bytes": 1}
        times = {"local_start": FIRST_SERVICE, "local_end": FIRST_SERVICE}
        rows = {
            "churchId": church,
            "deviceId": device,
            "listId": church_list,
            "postId": post,
            "staffUserId": factory.create_staff_user(church),
            "linkId": Link(church_id=church.id, title="Give", url="https://example.org"),
            "attachmentId": Attachment(post_id=post.id, storage_key=str(post.id), **file_values),
            "eventId": Event(
                church_id=church.id,
                list_ids=[church_list.id],
                title="Evensong",
                recurrence="FREQ=WEEKLY",
                **times,
            ),
        }
        ids = {name: str(factory.save(row).id) for name, row in rows.items()}

    owner = factory.create_staff_user(church, StaffRole.OWNER)
    values = ids | {
        "listIds": [ids["listId"]],
        "q": church.town,
        "country": "GB",
        "timeZone": "Europe/London",
    }
    return values, build_device_headers(device) | factory.create_session_headers(owner)
