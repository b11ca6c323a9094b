from datetime import timedelta
from uuid import uuid4

from belfry.core.clock import get_now
from belfry.push.models import PushKind, PushMessage
from tests.factory import build_device_headers, build_staff_url


class Publisher:
    """An editor of `church` who publishes over HTTP."""

    def __init__(self, client, factory, church):
        self.client = client
        self.posts_url = build_staff_url(church, "/posts")
        self.headers = factory.create_editor_headers(church)

    def publish_post(self, *church_lists, **fields):
        body = {
            "title": "Harvest supper",
            "listIds": [str(church_list.id) for church_list in church_lists],
            "status": "published",
            "sendPush": True,
        }
        response = self.client.post(self.posts_url, json=body | fields, headers=self.headers)
        return response.raise_for_status().json()

    def edit_post(self, post, **fields):
        url = f"{self.posts_url}/{post['id']}"
        self.client.put(url, json=post | fields, headers=self.headers).raise_for_status()

    def get_post(self, post):
        return self.client.get(f"{self.posts_url}/{post['id']}", headers=self.headers).json()

    def retry_push(self, post):
        return self.client.post(f"{self.posts_url}/{post['id']}/push/retry", headers=self.headers)


def create_reminder_message(factory, church_list, **values):
    defaults = {
        "key": f"reminder:{uuid4()}",
        "kind": PushKind.REMINDER,
        "church_id": church_list.church_id,
        "list_ids": [church_list.id],
        "text": "Evensong starts at 18:00",
        "expires_at": get_now() + timedelta(hours=1),
    }
    return factory.save(PushMessage(**defaults | values))


def list_pushes(client, device):
    response = client.get("/pushes", headers=build_device_headers(device))
    return response.raise_for_status().json()["items"]


def acknowledge_pushes(client, device, pushes):
    body = {"ids": [push["id"] for push in pushes]}
    client.post("/pushes/ack", json=body, headers=build_device_headers(device)).raise_for_status()
