from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest

from belfry.core.passwords import password_context
from belfry.mail.jobs import send_queued_emails

EMAIL = "office@example.org"
OLD_PASSWORD = "old password"
NEW_PASSWORD = " new pässword "


def sign_in(client, password, email=EMAIL):
    return client.post("/auth/sessions", json={"email": email, "password": password})


def change_password(client, headers, **fields):
    body = {"newPassword": NEW_PASSWORD} | fields
    return client.put("/staff/account/password", json=body, headers=headers)


def test_password_signs_in(client, church, staff_user):
    result = sign_in(client, OLD_PASSWORD).json()

    account = client.get("/staff/account", headers={"Authorization": f"Bearer {result['token']}"})

    assert account.json() == result["staffUser"]
    assert [item["id"] for item in account.json()["churches"]] == [str(church.id)]


def test_refusal_does_not_reveal_whether_account_or_password_exists(
    client, factory, church, staff_user
):
    emails = [EMAIL, factory.create_staff_user(church).email, "stranger@example.org"]

    responses = [sign_in(client, "wrong password", email) for email in emails]

    assert {response.status_code for response in responses} == {401}
    assert len({response.text for response in responses}) == 1


@pytest.mark.parametrize(
    ("wrong_count", "wait_minutes", "expected_status"), [(9, 0, 200), (10, 9, 429), (10, 10, 200)]
)
def test_ten_wrong_passwords_lock_account_for_ten_minutes(
    client, clock, staff_user, wrong_count, wait_minutes, expected_status
):
    for _ in range(wrong_count):
        sign_in(client, "wrong password")

    clock.shift(timedelta(minutes=wait_minutes))

    assert sign_in(client, OLD_PASSWORD).status_code == expected_status


def test_parallel_guesses_cannot_exceed_the_limit(client, staff_user):
    with ThreadPoolExecutor(15) as executor:
        responses = executor.map(lambda _: sign_in(client, "wrong password"), range(15))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 5}


def test_correct_passwords_do_not_lock_account(client, staff_user):
    assert {sign_in(client, OLD_PASSWORD).status_code for _ in range(11)} == {200}


def test_hashing_holds_no_connection(
    client, factory, staff_user, monkeypatch, count_used_connections
):
    headers, connection_counts = factory.create_session_headers(staff_user), []

    def record_connection_count(*_):
        connection_counts.append(count_used_connections())
        return "hash"

    monkeypatch.setattr(password_context, "verify", record_connection_count)
    monkeypatch.setattr(password_context, "hash", record_connection_count)

    sign_in(client, OLD_PASSWORD)
    change_password(client, headers, currentPassword=OLD_PASSWORD)

    assert connection_counts == [0, 0, 0]


def test_password_replaced_during_verification_does_not_sign_in(
    client, factory, staff_user, monkeypatch
):
    def replace_password_and_accept(*_):
        staff_user.password_hash = password_context.hash(NEW_PASSWORD)
        factory.save(staff_user)
        return True

    monkeypatch.setattr(password_context, "verify", replace_password_and_accept)

    assert sign_in(client, OLD_PASSWORD).status_code == 401


def test_change_replaces_password_without_trimming_it(client, factory, staff_user):
    headers = factory.create_session_headers(staff_user)

    change_password(client, headers, currentPassword=OLD_PASSWORD)

    assert sign_in(client, OLD_PASSWORD).status_code == 401
    assert sign_in(client, NEW_PASSWORD.strip()).status_code == 401
    assert sign_in(client, NEW_PASSWORD).status_code == 200


def test_change_ends_only_other_sessions_of_that_user(client, factory, church, staff_user):
    current_headers = factory.create_session_headers(staff_user)
    other_headers = factory.create_session_headers(staff_user)
    colleague_headers = factory.create_editor_headers(church)

    change_password(client, current_headers, currentPassword=OLD_PASSWORD)

    assert client.get("/staff/account", headers=other_headers).status_code == 401
    assert client.get("/staff/account", headers=current_headers).status_code == 200
    assert client.get("/staff/account", headers=colleague_headers).status_code == 200


def test_change_is_confirmed_by_email(client, factory, staff_user, run_job, email_sender):
    headers = factory.create_session_headers(staff_user)

    change_password(client, headers, currentPassword=OLD_PASSWORD)
    run_job(send_queued_emails)

    assert [email.recipient for email in email_sender.sent_emails] == [EMAIL]


@pytest.mark.parametrize(
    "fields",
    [
        {},
        {"currentPassword": "wrong password"},
        {"currentPassword": OLD_PASSWORD, "newPassword": "too short"},
    ],
)
def test_invalid_change_keeps_password(client, factory, staff_user, fields):
    response = change_password(client, factory.create_session_headers(staff_user), **fields)

    assert response.status_code == 422
    assert sign_in(client, OLD_PASSWORD).status_code == 200


def test_wrong_current_passwords_are_rate_limited(client, factory, staff_user):
    headers = factory.create_session_headers(staff_user)

    for _ in range(10):
        change_password(client, headers, currentPassword="wrong password")

    assert change_password(client, headers, currentPassword=OLD_PASSWORD).status_code == 429


def test_first_password_needs_fresh_magic_link_session(client, factory, church, request_link):
    staff_user = factory.create_staff_user(church)
    link = request_link(email=staff_user.email)
    result = client.post("/auth/magic-links/redeem", json={"token": link.token}).json()

    refusal = change_password(client, factory.create_session_headers(staff_user))
    change_password(client, {"Authorization": f"Bearer {result['token']}"})

    assert refusal.json()["code"] == "fresh_sign_in_required"
    assert sign_in(client, NEW_PASSWORD, staff_user.email).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(29, 204), (30, 422)])
def test_only_fresh_magic_link_session_resets_password(
    client, clock, request_link, age_minutes, expected_status
):
    result = client.post("/auth/magic-links/redeem", json={"token": request_link().token}).json()

    clock.shift(timedelta(minutes=age_minutes))
    response = change_password(client, {"Authorization": f"Bearer {result['token']}"})

    assert response.status_code == expected_status
