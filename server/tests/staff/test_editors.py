import re
from concurrent.futures import ThreadPoolExecutor

import pytest

from belfry.mail.jobs import send_queued_emails
from belfry.staff.models import StaffRole
from belfry.staff.service import invite_staff_user, remove_staff_member
from tests.factory import build_staff_url


@pytest.fixture
def owner(factory, church):
    return factory.create_staff_user(church, StaffRole.OWNER, password="owner password")


@pytest.fixture
def headers(factory, owner):
    return factory.create_session_headers(owner)


def build_editor_url(church, staff_user):
    return build_staff_url(church, f"/editors/{staff_user.id}")


def invite_editor(client, church, headers, email):
    return client.post(build_staff_url(church, "/editors"), json={"email": email}, headers=headers)


def test_invited_address_is_one_account_in_any_case_and_spacing(
    client, church, headers, run_job, email_sender
):
    invited = invite_editor(client, church, headers, "Office@Example.org").json()

    client.post("/auth/magic-links", json={"email": " office@example.org "})
    run_job(send_queued_emails)
    token = re.search(r"token=(\w+)", "".join(email.text for email in email_sender.sent_emails))[1]
    account = client.post("/auth/magic-links/redeem", json={"token": token}).json()["staffUser"]

    assert account["id"] == invited["id"]
    assert [(item["id"], item["role"]) for item in account["churches"]] == [
        (str(church.id), "editor")
    ]


def test_invitation_names_church_and_links_to_sign_in_page(
    client, church, headers, run_job, email_sender
):
    invite_editor(client, church, headers, "new@example.org")

    run_job(send_queued_emails)

    [email] = email_sender.sent_emails
    assert email.recipient == "new@example.org"
    assert church.name in email.subject
    assert 'href="belfry://sign-in"' in client.get(re.search(r"https://\S+", email.text)[0]).text


def test_list_marks_members_who_have_not_signed_in(client, church, owner, headers):
    invite_editor(client, church, headers, "new@example.org")

    items = client.get(build_staff_url(church, "/editors"), headers=headers).json()["items"]

    assert [(item["email"], item["role"], item["hasSignedIn"]) for item in items] == [
        (owner.email, "owner", True),
        ("new@example.org", "editor", False),
    ]


def test_role_belongs_to_one_church(client, factory, church, headers):
    other_owner = factory.create_staff_user(factory.create_church(name="Zion"), StaffRole.OWNER)

    invite_editor(client, church, headers, other_owner.email)

    account = client.get("/staff/account", headers=factory.create_session_headers(other_owner))
    assert [item["role"] for item in account.json()["churches"]] == ["editor", "owner"]


def test_current_member_cannot_be_invited(client, church, owner, headers):
    response = invite_editor(client, church, headers, owner.email.upper())

    assert (response.status_code, response.json()["fields"]) == (409, {"email": "already_staff"})


@pytest.mark.parametrize("email", ["office", "a@example.org\r\nBcc: b@example.org", "a\x00@b.org"])
def test_malformed_address_is_refused(client, church, headers, email):
    assert invite_editor(client, church, headers, email).status_code == 422


def test_church_sends_at_most_30_invitations_in_an_hour(client, church, headers):
    responses = [
        invite_editor(client, church, headers, f"editor{index}@example.org") for index in range(31)
    ]

    assert [response.status_code for response in responses] == [201] * 30 + [429]


def test_removal_takes_effect_on_next_request(client, factory, church, headers):
    editor = factory.create_staff_user(church)
    editor_headers = factory.create_session_headers(editor)
    dashboard_url = build_staff_url(church, "/dashboard")
    assert client.get(dashboard_url, headers=editor_headers).status_code == 200

    client.delete(build_editor_url(church, editor), headers=headers)

    assert client.get(dashboard_url, headers=editor_headers).status_code == 404
    assert client.get("/staff/account", headers=editor_headers).json()["churches"] == []


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
def test_member_of_another_church_is_not_found(client, factory, church, headers, method):
    url = build_editor_url(church, factory.create_staff_user(factory.create_church()))

    assert client.request(method, url, json={"role": "owner"}, headers=headers).status_code == 404


@pytest.mark.parametrize(("method", "success_status"), [("DELETE", 204), ("PUT", 200)])
def test_last_owner_keeps_role_until_another_owner_exists(
    client, factory, church, owner, headers, method, success_status
):
    editor = factory.create_staff_user(church)
    owner_url = build_editor_url(church, owner)

    refusal = client.request(method, owner_url, json={"role": "editor"}, headers=headers)
    client.put(build_editor_url(church, editor), json={"role": "owner"}, headers=headers)
    retry = client.request(method, owner_url, json={"role": "editor"}, headers=headers)

    assert (refusal.status_code, refusal.json()["code"]) == (409, "last_owner")
    assert retry.status_code == success_status


def test_owners_who_leave_in_parallel_leave_one_behind(client, factory, church):
    owners = [factory.create_staff_user(church, StaffRole.OWNER) for _ in range(4)]
    requests = [
        (build_editor_url(church, owner), factory.create_session_headers(owner)) for owner in owners
    ]

    with ThreadPoolExecutor(4) as pool:
        futures = [pool.submit(client.delete, url, headers=headers) for url, headers in requests]

    assert sorted(future.result().status_code for future in futures) == [204, 204, 204, 409]


def test_revision_changes_only_with_has_staff(session, settings, church, call_service):
    def get_revision():
        session.refresh(church)
        return church.revision

    revisions, staff_users = [], []
    for email in ("first@example.org", "second@example.org"):
        staff_users.append(
            call_service(invite_staff_user, settings, church.id, email, StaffRole.OWNER)
        )
        revisions.append(get_revision())
    for staff_user in staff_users:
        call_service(remove_staff_member, church.id, staff_user.id, allow_last_owner=True)
        revisions.append(get_revision())

    assert revisions == [1, 1, 1, 2]
