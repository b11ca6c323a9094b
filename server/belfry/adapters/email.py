from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote, urlsplit

import aiosmtplib

LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "::1"}
SMTP_TIMEOUT_SECONDS = 20


@dataclass(frozen=True)
class Email:
    recipient: str
    subject: str
    text: str


class EmailSender(Protocol):
    async def send(self, email: Email) -> None: ...


class SmtpEmailSender:
    """Sends through `smtp_url`. TLS is required unless its host is loopback."""

    def __init__(self, smtp_url: str, mail_from: str) -> None:
        self._url = urlsplit(smtp_url)
        self._mail_from = mail_from

    async def send(self, email: Email) -> None:
        uses_implicit_tls = self._url.scheme == "smtps"
        try:
            await aiosmtplib.send(
                self._build_message(email),
                hostname=self._url.hostname,
                port=self._url.port,
                username=unquote(self._url.username) if self._url.username else None,
                password=unquote(self._url.password) if self._url.password else None,
                use_tls=uses_implicit_tls,
                start_tls=not uses_implicit_tls and self._url.hostname not in LOOPBACK_HOSTS,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except aiosmtplib.SMTPDataError as error:
            # A spam filter's reply can quote the sign-in link, and callers log this error.
            raise aiosmtplib.SMTPDataError(error.code, "The server refused the content") from None

    def _build_message(self, email: Email) -> EmailMessage:
        _, sender_address = parseaddr(self._mail_from)
        message = EmailMessage()
        message["From"] = self._mail_from
        message["To"] = email.recipient
        message["Subject"] = " ".join(email.subject.split())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender_address.rpartition("@")[2])
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(email.text)
        return message
