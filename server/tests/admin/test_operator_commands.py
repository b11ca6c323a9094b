from uuid import uuid4

import pytest
from sqlalchemy import select

from belfry.staff.models import StaffMembership, StaffRole
from tests.admin.browser import OPERATOR_EMAIL, OPERATOR_PASSWORD, Browser
from tests.commands import run_command


def test_created_operator_can_sign_in(settings, client):
    typed_passwords = f"{OPERATOR_PASSWORD}\n" * 2

    run_command(settings, "create-operator", "--email=Operator@Example.org", stdin=typed_passwords)

    assert Browser(client).sign_in().url.path == "/admin/requests"


@pytest.mark.parametrize(("length", "expected_exit_code"), [(11, 1), (12, 0)])
def test_password_needs_twelve_characters(settings, session, length, expected_exit_code):
    result = run_command(
        settings, "create-operator", "--email", OPERATOR_EMAIL, OPERATOR_PASSWORD="x" * length
    )

    assert result.exit_code == expected_exit_code


def test_existing_operator_is_not_overwritten(settings, visitor):
    result = run_command(
        settings, "create-operator", "--email", OPERATOR_EMAIL, OPERATOR_PASSWORD="x" * 12
    )

    assert "exists" in result.stderr
    assert visitor.sign_in().url.path == "/admin/requests"


def test_deleting_an_operator_ends_their_session(settings, operator, client):
    run_command(settings, "delete-operator", "--email", OPERATOR_EMAIL)

    assert client.get("/admin").url.path == "/admin/sign-in"


def test_invite_owner_queues_the_invitation(settings, factory, session, list_emails):
    church = factory.create_church()

    run_command(settings, "invite-owner", "--church-id", church.id, "--email=Vicar@example.org")

    assert session.scalars(select(StaffMembership.role)).all() == [StaffRole.OWNER]
    assert [email.recipient for email in list_emails()] == ["vicar@example.org"]


def test_invite_owner_names_an_unknown_church(settings, session):
    church_id = uuid4()

    result = run_command(
        settings, "invite-owner", "--church-id", church_id, "--email=a@example.org"
    )

    assert result.stderr == f"Error: No church with church_id={church_id}\n"
