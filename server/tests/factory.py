from uuid import uuid4

from belfry.auth.models import StaffSession
from belfry.churches.models import Church
from belfry.core.clock import get_now
from belfry.core.passwords import password_context
from belfry.core.tokens import create_token, hash_secret
from belfry.devices.models import Device, Platform, TextSize
from belfry.lists.models import ChurchList, ListVisibility
from belfry.posts.models import Post, PostStatus
from belfry.search.indexing import INSERT_STEMS
from belfry.search.terms import build_search_terms, get_stem, list_church_words
from belfry.staff.models import StaffMembership, StaffRole, StaffUser
from belfry.subscriptions.models import Follow, Subscription


def build_device_headers(device):
    return {"X-Device-Id": str(device.id)}


def build_staff_url(church, path=""):
    return f"/staff/churches/{church.id}{path}"


class Factory:
    """Inserts committed rows. Keyword arguments override column values."""

    def __init__(self, session):
        self.session = session

    def save(self, row):
        self.session.add(row)
        self.session.commit()
        return row

    def create_church(self, **values):
        defaults = {
            "name": "St Anne’s",
            "town": "Ripon",
            "country": "GB",
            "time_zone": "Europe/London",
        }
        church = Church(**defaults | values)
        words = list_church_words(church.name, church.town, church.suburb, church.postcode)
        church.search_terms = build_search_terms(words)
        self.session.execute(INSERT_STEMS, {"stems": [get_stem(word) for word in words]})
        return self.save(church)

    def create_list(self, church, **values):
        return self.save(ChurchList(**{"church_id": church.id, "name": "General"} | values))

    def create_private_list(self, church, **values):
        defaults = {
            "name": "Council",
            "visibility": ListVisibility.PRIVATE,
            "join_code": "CANDLE27",
        }
        return self.create_list(church, **defaults | values)

    def create_post(self, church_list, **values):
        """Create a published post. It does not increment the church's revision."""
        defaults = {
            "church_id": church_list.church_id,
            "list_ids": [church_list.id],
            "title": "Harvest supper",
            "body": "All are welcome.",
            "status": PostStatus.PUBLISHED,
            "publish_at": get_now(),
            "revision": 0,
        }
        return self.save(Post(**defaults | values))

    def create_draft(self, church_list, **values):
        defaults = {"status": PostStatus.DRAFT, "publish_at": None, "revision": None}
        return self.create_post(church_list, **defaults | values)

    def create_device(self, **values):
        defaults = {
            "id": uuid4(),
            "platform": Platform.ANDROID,
            "text_size": TextSize.MEDIUM,
            "push_token": create_token(),
            "last_seen_at": get_now().date(),
        }
        return self.save(Device(**defaults | values))

    def create_subscriber(self, *church_lists, notify_enabled=True, push_enabled=True):
        """Create a device that subscribes to `church_lists` and follows their churches."""
        device = self.create_device()
        for church_id in {church_list.church_id for church_list in church_lists}:
            self.save(
                Follow(device_id=device.id, church_id=church_id, notify_enabled=notify_enabled)
            )
        for church_list in church_lists:
            self.save(
                Subscription(device_id=device.id, list_id=church_list.id, push_enabled=push_enabled)
            )
        return device

    def create_staff_user(self, church, role=StaffRole.EDITOR, password=None, **values):
        defaults = {
            "email": f"{uuid4().hex[:8]}@example.org",
            "display_name": "Parish office",
            "password_hash": password and password_context.hash(password),
        }
        staff_user = self.save(StaffUser(**defaults | values))
        self.save(StaffMembership(staff_user_id=staff_user.id, church_id=church.id, role=role))
        return staff_user

    def create_session_headers(self, staff_user):
        token = create_token()
        self.save(StaffSession(token_hash=hash_secret(token), staff_user_id=staff_user.id))
        return {"Authorization": f"Bearer {token}"}

    def create_editor_headers(self, church):
        return self.create_session_headers(self.create_staff_user(church))

    def create_owner_headers(self, church):
        return self.create_session_headers(self.create_staff_user(church, StaffRole.OWNER))
