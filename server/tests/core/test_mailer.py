import socket
from email import message_from_bytes

import pytest
from pydantic import AnyUrl

from dulang.core.mailer import Email, MailDeliveryError, SmtpMailer, build_message

SENDER = "Dulang <hello@example.com>"


def build_email(**overrides):
    values = {"recipient": "a@example.com", "subject": "Hi", "heading": "Hi", "paragraphs": []}
    return Email(**values | overrides)


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_both_parts_hold_the_code(subtype):
    message = build_message(build_email(code="048213"), sender=SENDER)

    assert "048213" in message.get_body([subtype]).get_content()


def test_markup_in_text_is_escaped():
    message = build_message(build_email(rows=[("Note", "<b>hot</b>")]), sender=SENDER)

    assert "&lt;b&gt;hot&lt;/b&gt;" in message.get_body(["html"]).get_content()


def test_line_break_in_a_subject_adds_no_header():
    message = build_message(build_email(subject="Hi\r\nBcc: b@example.com"), sender=SENDER)

    assert (message["Subject"], message["Bcc"]) == ("Hi Bcc: b@example.com", None)


def test_encoded_line_break_in_a_subject_adds_no_header():
    email = build_email(subject="Hi =?utf-8?q?=0D=0ABcc:_b@example.com?=")

    message = message_from_bytes(build_message(email, sender=SENDER).as_bytes())

    assert message["Bcc"] is None


async def test_refused_connection_raises_a_delivery_error():
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        smtp_url = AnyUrl(f"smtp://127.0.0.1:{closed_socket.getsockname()[1]}")

        with pytest.raises(MailDeliveryError, match="ConnectionRefusedError"):
            await SmtpMailer(smtp_url=smtp_url, sender=SENDER).send_email(build_email())
