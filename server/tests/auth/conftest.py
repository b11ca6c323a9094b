import re
from dataclasses import dataclass

import pytest

from belfry.mail.jobs import send_queued_emails


@dataclass(frozen=True)
class EmailedLink:
    url: str
    token: str
    code: str


@pytest.fixture
def staff_user(factory, church):
    return factory.create_staff_user(church, email="office@example.org", password="old password")


@pytest.fixture
def request_link(client, run_job, email_sender, staff_user):
    """Request a magic link, and return what its email contains."""

    def request_and_read_link(**fields):
        response = client.post("/auth/magic-links", json={"email": staff_user.email} | fields)
        assert response.status_code == 202
        run_job(send_queued_emails)
        text = email_sender.sent_emails[-1].text
        url, token = re.search(r"(https://\S+\?token=(\w+))", text).groups()
        return EmailedLink(url, token, code=re.search(r"^\w{8}$", text, re.MULTILINE)[0])

    return request_and_read_link
