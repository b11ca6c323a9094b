from types import SimpleNamespace

import pytest

from tests.factory import build_staff_url


@pytest.fixture
def custom_app(factory, client):
    church = factory.create_church()
    url, headers = build_staff_url(church, "/custom-app"), factory.create_owner_headers(church)
    client.put(url, headers=headers, json={"appName": "St Anne’s Ripon"})
    return SimpleNamespace(
        church=church,
        admin_path=f"/admin/custom-apps/{church.id}",
        get_request=lambda: client.get(url, headers=headers).json()["request"],
    )


def test_request_appears_in_the_queue(operator, custom_app):
    text = operator.read_page("/admin/custom-apps")

    assert "St Anne’s Ripon" in text
    assert "Custom apps 1 waiting" in text


def test_approval_records_the_scheme_and_emails_the_owner(
    operator, custom_app, session, list_emails
):
    operator.submit_form(f"{custom_app.admin_path}/approve", link_scheme="stannes")

    session.refresh(custom_app.church)
    request = custom_app.get_request()
    assert (request["status"], custom_app.church.link_scheme) == ("approved", "stannes")
    assert [email.recipient for email in list_emails()] == [request["email"]]


def test_approval_needs_a_scheme(operator, custom_app):
    response = operator.submit_form(f"{custom_app.admin_path}/approve", link_scheme="")

    assert (response.status_code, custom_app.get_request()["status"]) == (422, "new")


def test_rejection_reaches_the_owner(operator, custom_app, list_emails):
    operator.submit_form(f"{custom_app.admin_path}/reject", reason="The name is taken.")

    assert custom_app.get_request()["rejectionReason"] == "The name is taken."
    assert "The name is taken." in list_emails()[0].text


def test_decided_request_cannot_be_decided_again(operator, custom_app):
    operator.submit_form(f"{custom_app.admin_path}/approve", link_scheme="stannes")

    assert operator.submit_form(f"{custom_app.admin_path}/reject", reason="No.").status_code == 409
