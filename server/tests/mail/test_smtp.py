from contextlib import ExitStack
from dataclasses import replace

import pytest

from dev.smtp_server import REFUSED_ADDRESS, run_smtp_server
from sheaf.config import SmtpSettings
from sheaf.mail.delivery import deliver_message
from sheaf.mail.smtp import SmtpMailer
from sheaf.mailer import MailDeliveryError, MailMessage

MESSAGE = MailMessage(to="ruth@example.org", subject="Únete", text="Hola", html="<p>Hola</p>")


@pytest.fixture
def create_mailer(tmp_path, monkeypatch):
    """Returns a function that starts an SMTP server and returns a mailer and the inbox."""
    with ExitStack() as stack:

        def create_mailer(security="starttls", **overrides):
            inbox = stack.enter_context(run_smtp_server(tmp_path, security))
            for name, value in (inbox.environment | overrides).items():
                monkeypatch.setenv(name, value)
            return SmtpMailer(SmtpSettings()), inbox

        yield create_mailer


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_message_arrives_as_text_and_html(create_mailer, security):
    mailer, inbox = create_mailer(security)

    await mailer.send_message(MESSAGE)

    [received] = inbox.messages
    parts = [(part.get_content_type(), part.get_content()) for part in received.iter_parts()]
    assert parts == [("text/plain", "Hola"), ("text/html", "<p>Hola</p>")]


async def test_message_has_the_headers_that_mail_servers_require(create_mailer):
    mailer, inbox = create_mailer()

    await mailer.send_message(MESSAGE)

    assert {"From", "To", "Date", "Message-ID"} <= set(inbox.messages[0].keys())


async def test_address_with_accents_is_delivered(create_mailer):
    mailer, inbox = create_mailer()

    await mailer.send_message(replace(MESSAGE, to="josé@münchen.example.org"))

    assert "josé@münchen.example.org" in inbox.messages[0]["To"]


@pytest.mark.parametrize(
    "subject", ["Join =?utf-8?q?A=0D=0ABcc:_b@example.org?=", "Join קהילה 🌾 " + "x" * 200]
)
async def test_subject_stays_text(create_mailer, subject):
    mailer, inbox = create_mailer()

    await mailer.send_message(replace(MESSAGE, subject=subject))

    assert (inbox.messages[0]["Subject"], inbox.messages[0]["Bcc"]) == (subject, None)


async def test_server_without_tls_gets_no_credentials(create_mailer):
    mailer, inbox = create_mailer(security=None)

    with pytest.raises(MailDeliveryError):
        await mailer.send_message(MESSAGE)

    assert inbox.login_count == 0


async def test_untrusted_certificate_gets_no_credentials(create_mailer, tmp_path):
    mailer, inbox = create_mailer(SSL_CERT_FILE=str(tmp_path / "missing.pem"))

    with pytest.raises(MailDeliveryError):
        await mailer.send_message(MESSAGE)

    assert inbox.login_count == 0


async def test_refusal_is_logged_without_the_address(create_mailer, caplog):
    mailer, _ = create_mailer()

    await deliver_message(mailer, replace(MESSAGE, to=REFUSED_ADDRESS))

    assert "Mail delivery failed" in caplog.text
    assert REFUSED_ADDRESS not in caplog.text
