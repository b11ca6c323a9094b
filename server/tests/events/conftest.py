import pytest

from belfry.events.jobs import queue_due_reminders
from belfry.push.jobs import send_due_pushes
from tests.factory import build_device_headers, build_staff_url


class ChurchCalendar:
    """One church with one list, an editor and a subscriber, driven over HTTP."""

    def __init__(self, client, factory, time_zone):
        self.client = client
        self.factory = factory
        self.church = factory.create_church(time_zone=time_zone)
        self.church_list = factory.create_list(self.church)
        self.editor = factory.create_staff_user(self.church)
        self.device = factory.create_subscriber(self.church_list)

    def request(self, method, path="", **options):
        # A new session for each request, since tests move the clock past a session's lifetime.
        headers = self.factory.create_session_headers(self.editor)
        url = build_staff_url(self.church, f"/events{path}")
        return self.client.request(method, url, headers=headers, **options)

    def post_event(self, **values):
        defaults = {
            "title": "Morning Worship",
            "listIds": [str(self.church_list.id)],
            "start": "2027-01-17T10:00",
            "end": "2027-01-17T11:00",
        }
        return self.request("POST", json=defaults | values)

    def create_event(self, **values):
        return self.post_event(**values).raise_for_status().json()

    def put_event(self, event, **values):
        return self.request("PUT", f"/{event['id']}", json=event | values)

    def update_event(self, event, **values):
        return self.put_event(event, **values).raise_for_status().json()

    def delete_event(self, event):
        self.request("DELETE", f"/{event['id']}").raise_for_status()

    def cancel_date(self, event, day, send_push=False):
        path = f"/{event['id']}/cancellations/{day}"
        return self.request("PUT", path, json={"sendPush": send_push})

    def restore_date(self, event, day):
        self.request("DELETE", f"/{event['id']}/cancellations/{day}").raise_for_status()

    def sync(self, since=None):
        query = {"churchId": str(self.church.id)} | ({"since": since} if since else {})
        response = self.client.get("/sync", params=query, headers=build_device_headers(self.device))
        return response.raise_for_status().json()

    def list_occurrences(self):
        (event,) = self.sync()["events"]
        return event["occurrences"]

    def list_starts(self):
        return [occurrence["start"] for occurrence in self.list_occurrences()]

    def get_feed(self):
        return self.client.get(f"/churches/{self.church.id}/calendar.ics")


@pytest.fixture
def create_calendar(client, factory, clock):
    return lambda time_zone: ChurchCalendar(client, factory, time_zone)


@pytest.fixture
def calendar(create_calendar):
    """A church in London, at noon on Monday 2027-01-11."""
    return create_calendar("Europe/London")


@pytest.fixture
def fetch_pushes(client, run_job):
    """Run the scheduler's jobs, then return the pushes that are pending for a device."""

    def fetch(device):
        run_job(queue_due_reminders)
        run_job(send_due_pushes)
        response = client.get("/pushes", headers=build_device_headers(device))
        return response.raise_for_status().json()["items"]

    return fetch
