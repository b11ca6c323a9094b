"""Sends through a real SMTP server on the loopback interface."""

import asyncio
import traceback
from email import message_from_bytes, policy
from types import SimpleNamespace

import aiosmtplib
import pytest
from aiosmtpd.smtp import SMTP, AuthResult

from belfry.adapters import email as email_adapter
from belfry.adapters.email import Email, SmtpEmailSender

LINK = f"https://belfry.example/sign-in?token={'a' * 48}"
EMAIL = Email("office@example.org", "Sign in to St Mary’s", f"St Mary’s 주보\n{LINK}\n")


class Inbox:
    def __init__(self, reply="250 OK"):
        self.reply = reply
        self.envelopes = []
        self.handler = SimpleNamespace(handle_DATA=self.receive_envelope)

    async def receive_envelope(self, server, session, envelope):
        self.envelopes.append(envelope)
        return self.reply

    def parse_message(self):
        [envelope] = self.envelopes
        return message_from_bytes(envelope.content, policy=policy.default)


def send_email(inbox, email=EMAIL, url_prefix="smtp://", **server_options):
    async def serve_and_send():
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(inbox.handler, hostname="localhost", **server_options), "127.0.0.1", 0
        )
        async with server:
            smtp_url = f"{url_prefix}127.0.0.1:{server.sockets[0].getsockname()[1]}"
            await SmtpEmailSender(smtp_url, "Belfry <belfry@example.org>").send(email)

    asyncio.run(serve_and_send())


def test_message_arrives_intact():
    inbox = Inbox()

    send_email(inbox)

    message = inbox.parse_message()
    assert inbox.envelopes[0].rcpt_tos == [EMAIL.recipient]
    assert (message["From"], message["Subject"]) == ("Belfry <belfry@example.org>", EMAIL.subject)
    assert message.get_content().splitlines() == EMAIL.text.splitlines()
    assert message["Date"]
    assert message["Message-ID"].endswith("@example.org>")


def test_line_break_in_subject_adds_no_header():
    inbox = Inbox()

    send_email(inbox, Email(EMAIL.recipient, "Grace\r\nBcc: other@example.org", "Hello"))

    assert inbox.envelopes[0].rcpt_tos == [EMAIL.recipient]
    assert inbox.parse_message()["Subject"] == "Grace Bcc: other@example.org"


def test_url_credentials_are_decoded():
    logins = []

    def record_login(server, session, envelope, mechanism, credentials):
        logins.append((credentials.login, credentials.password))
        return AuthResult(success=True)

    send_email(
        Inbox(),
        url_prefix="smtp://me%40example.org:p%2Fw@",
        authenticator=record_login,
        auth_require_tls=False,
    )

    assert logins == [(b"me@example.org", b"p/w")]


def test_host_that_is_not_loopback_must_offer_tls(monkeypatch):
    monkeypatch.setattr(email_adapter, "LOOPBACK_HOSTS", set())
    inbox = Inbox()

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        send_email(inbox)

    assert inbox.envelopes == []


def test_refusal_does_not_quote_link():
    with pytest.raises(aiosmtplib.SMTPDataError, match="550") as refusal:
        send_email(Inbox(reply=f"550 Blocked URL {LINK}"))

    assert LINK not in "".join(traceback.format_exception(refusal.value))
