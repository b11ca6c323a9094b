from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from belfry.core.database import Base
from belfry.mail.jobs import send_queued_emails

EMAIL = "office@example.org"
UNKNOWN_EMAIL = "stranger@example.org"


def redeem_link(client, **credentials):
    return client.post("/auth/magic-links/redeem", json=credentials)


def test_link_survives_mail_scanner_and_then_works_once(client, request_link):
    link = request_link()
    assert client.head(link.url).status_code == 200
    assert client.get(link.url).status_code == 200

    first_use = redeem_link(client, token=link.token)
    second_use = redeem_link(client, token=link.token)

    assert first_use.json()["staffUser"]["email"] == EMAIL
    assert (second_use.status_code, second_use.json()["code"]) == (401, "link_expired")


def test_parallel_requests_redeem_link_once(client, request_link):
    link = request_link()

    with ThreadPoolExecutor(6) as pool:
        responses = list(pool.map(lambda _: redeem_link(client, token=link.token), range(6)))

    assert sorted(response.status_code for response in responses) == [200] + [401] * 5


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
def test_link_lasts_15_minutes(client, clock, request_link, age_seconds, expected_status):
    link = request_link()

    clock.shift(timedelta(seconds=age_seconds))

    assert redeem_link(client, token=link.token).status_code == expected_status


def test_only_newest_link_and_code_are_valid(client, request_link):
    old_link = request_link()

    new_link = request_link()

    assert redeem_link(client, token=old_link.token).status_code == 401
    assert redeem_link(client, email=EMAIL, code=old_link.code).status_code == 401
    assert redeem_link(client, token=new_link.token).status_code == 200


def test_code_ignores_case_spaces_and_hyphens(client, request_link):
    code = request_link().code.lower()

    response = redeem_link(client, email=EMAIL, code=f" {code[:4]} - {code[4:]} ")

    assert response.status_code == 200


def test_redeeming_code_consumes_token(client, request_link):
    link = request_link()

    redeem_link(client, email=EMAIL, code=link.code)

    assert redeem_link(client, token=link.token).status_code == 401


@pytest.mark.parametrize(("wrong_count", "expected_status"), [(4, 200), (5, 401)])
def test_five_wrong_codes_lock_code(client, request_link, wrong_count, expected_status):
    link = request_link()

    for _ in range(wrong_count):
        redeem_link(client, email=EMAIL, code="00000000")

    assert redeem_link(client, email=EMAIL, code=link.code).status_code == expected_status


def test_wrong_codes_leave_token_valid(client, request_link):
    link = request_link()

    for _ in range(5):
        redeem_link(client, email=EMAIL, code="00000000")

    assert redeem_link(client, token=link.token).status_code == 200


def test_responses_do_not_reveal_whether_address_has_account(client, clock, staff_user):
    def list_responses(email):
        responses = [client.post("/auth/magic-links", json={"email": email}) for _ in range(6)]
        responses += [redeem_link(client, email=email, code="00000000") for _ in range(6)]
        return [(response.status_code, response.text) for response in responses]

    known_responses = list_responses(EMAIL)

    assert known_responses == list_responses(UNKNOWN_EMAIL)
    assert [status for status, _ in known_responses[:6]] == [202] * 5 + [429]


@pytest.mark.parametrize(
    ("link_count", "wait_minutes", "expected_status"), [(4, 0, 202), (5, 59, 429), (5, 60, 202)]
)
def test_email_gets_five_links_in_an_hour(client, clock, link_count, wait_minutes, expected_status):
    for _ in range(link_count):
        client.post("/auth/magic-links", json={"email": EMAIL})

    clock.shift(timedelta(minutes=wait_minutes))

    assert client.post("/auth/magic-links", json={"email": EMAIL}).status_code == expected_status


def test_client_address_gets_100_links_in_an_hour(client):
    responses = [
        client.post("/auth/magic-links", json={"email": f"editor{index}@example.org"})
        for index in range(101)
    ]

    assert [response.status_code for response in responses] == [202] * 100 + [429]


def test_unknown_address_gets_no_email(client, run_job, email_sender):
    client.post("/auth/magic-links", json={"email": UNKNOWN_EMAIL})

    run_job(send_queued_emails)

    assert email_sender.sent_emails == []


def test_unsent_link_is_replaced_by_newer_one(client, request_link, email_sender):
    client.post("/auth/magic-links", json={"email": EMAIL})

    link = request_link()

    assert len(email_sender.sent_emails) == 1
    assert redeem_link(client, token=link.token).status_code == 200


def test_expired_link_is_not_mailed(client, clock, run_job, email_sender, staff_user):
    client.post("/auth/magic-links", json={"email": EMAIL})

    clock.shift(timedelta(minutes=15))
    run_job(send_queued_emails)

    assert email_sender.sent_emails == []


def test_database_keeps_no_plaintext_secret_after_sending(session, request_link):
    link = request_link()

    rows = str([session.execute(select(table)).all() for table in Base.metadata.sorted_tables])

    assert link.token not in rows
    assert link.code not in rows


def test_page_opens_belfry_with_token_and_purpose(client, request_link):
    link = request_link(purpose="reset_password")

    page = client.get(link.url)

    assert f'href="belfry://sign-in?token={link.token}&amp;purpose=reset_password"' in page.text
    assert page.headers["Cache-Control"] == "no-store"
    assert page.headers["Referrer-Policy"] == "no-referrer"


def test_page_opens_custom_named_app_that_requested_link(client, factory, request_link):
    church = factory.create_church(name="<b>Grace</b>", link_scheme="grace")

    page = client.get(request_link(churchId=str(church.id)).url)

    assert 'href="grace://sign-in?token=' in page.text
    assert "Open &lt;b&gt;Grace&lt;/b&gt;" in page.text


def test_page_opens_belfry_for_unknown_church(client, request_link):
    page = client.get(request_link(churchId=str(uuid4())).url)

    assert 'href="belfry://sign-in?token=' in page.text


@pytest.mark.parametrize("token", ["unknown", '"><script>', "\x00"])
def test_page_does_not_repeat_invalid_token(client, token):
    page = client.get("/sign-in", params={"token": token})

    assert "This link has expired" in page.text
    assert token not in page.text


@pytest.mark.parametrize(
    "body",
    [
        "{}",
        '{"email": "office@example.org"}',
        '{"token": "\\u0000"}',
        '{"token": "\\ud800"}',
        '{"email": "office@example.org", "code": "\\ud800"}',
    ],
)
def test_malformed_credentials_are_refused(client, body):
    headers = {"Content-Type": "application/json"}

    response = client.post("/auth/magic-links/redeem", content=body, headers=headers)

    assert response.status_code == 422
