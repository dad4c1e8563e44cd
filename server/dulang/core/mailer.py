"""Renders emails and delivers them by SMTP."""

import asyncio
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid, parseaddr
from typing import Protocol
from urllib.parse import unquote

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape
from pydantic import AnyUrl, BaseModel

# Below the app's 10 s request timeout, so that the app shows the server's message.
SMTP_TIMEOUT_SECONDS = 8
LOOPBACK_HOSTS = {"localhost", "127.0.0.1", "[::1]"}
# The email package decodes what follows this in a header value (RFC 2047).
ENCODED_WORD_PREFIX = "=?"

templates = Environment(
    loader=PackageLoader("dulang.core"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)


class Email(BaseModel):
    """An email's content as plain text. `code` is shown large, and `rows` as a table."""

    recipient: str
    subject: str
    heading: str
    paragraphs: list[str]
    code: str | None = None
    rows: list[tuple[str, str]] = []


class MailDeliveryError(Exception):
    """The SMTP server did not accept a message."""


class Mailer(Protocol):
    async def send_email(self, email: Email) -> None:
        """Deliver `email`, or raise MailDeliveryError."""


class SmtpMailer:
    def __init__(self, *, smtp_url: AnyUrl, sender: str) -> None:
        self._url = smtp_url
        self._sender = sender

    async def send_email(self, email: Email) -> None:
        try:
            await asyncio.to_thread(self._send_message, build_message(email, sender=self._sender))
        except OSError as error:
            # The cause is dropped because an SMTP reply can quote the recipient's address.
            raise MailDeliveryError(f"SMTP delivery failed with {type(error).__name__}") from None

    def _send_message(self, message: EmailMessage) -> None:
        url = self._url
        host = (url.host or "").strip("[]")
        if url.scheme == "smtps":
            client: smtplib.SMTP = smtplib.SMTP_SSL(
                host,
                url.port or 465,
                timeout=SMTP_TIMEOUT_SECONDS,
                context=ssl.create_default_context(),
            )
        else:
            client = smtplib.SMTP(host, url.port or 587, timeout=SMTP_TIMEOUT_SECONDS)
        with client:
            if url.scheme == "smtp" and url.host not in LOOPBACK_HOSTS:
                client.starttls(context=ssl.create_default_context())
            if url.username:
                client.login(unquote(url.username), unquote(url.password or ""))
            client.send_message(message)


def build_message(email: Email, *, sender: str) -> EmailMessage:
    message = EmailMessage()
    message["From"] = sender
    message["To"] = email.recipient
    # A subject can quote users' text, and a header cannot hold line breaks, even encoded ones.
    message["Subject"] = " ".join(email.subject.split()).replace(ENCODED_WORD_PREFIX, "= ?")
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=parseaddr(sender)[1].rpartition("@")[2])
    message.set_content(templates.get_template("email.txt").render(email=email))
    message.add_alternative(templates.get_template("email.html").render(email=email), "html")
    return message
