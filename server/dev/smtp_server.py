"""A real SMTP server on loopback, with a certificate from a throwaway authority."""

import socket
import ssl
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from pathlib import Path
from types import SimpleNamespace

import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, AuthResult, Envelope, LoginPassword, Session

SMTP_PASSWORD = "smtp password"
REFUSED_ADDRESS = "refused@example.org"


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return int(server_socket.getsockname()[1])


class SmtpInbox:
    """`environment` holds the variables that point a mailer at this inbox."""

    def __init__(self, environment: dict[str, str]) -> None:
        self.environment = environment
        self.messages: list[EmailMessage] = []
        self.login_count = 0

    def check_login(
        self,
        server: SMTP,
        session: Session,
        envelope: Envelope,
        mechanism: str,
        credentials: LoginPassword,
    ) -> AuthResult:
        self.login_count += 1
        return AuthResult(success=credentials.password == SMTP_PASSWORD.encode(), handled=False)

    async def store_message(self, server: SMTP, session: Session, envelope: Envelope) -> str:
        if REFUSED_ADDRESS in envelope.rcpt_tos:
            return f"550 No mailbox {REFUSED_ADDRESS}"
        content = (envelope.original_content or b"").replace(b"\r\n", b"\n")
        self.messages.append(message_from_bytes(content, policy=policy.default))
        return "250 OK"

    def get_last_text(self) -> str:
        body = self.messages[-1].get_body(["plain"])
        return str(body.get_content()) if body else ""


@contextmanager
def run_smtp_server(
    certificate_directory: Path, security: str | None = "starttls"
) -> Iterator[SmtpInbox]:
    """`security` is what the server offers: starttls, tls, or None for plain text only."""
    authority = trustme.CA()
    authority_path = certificate_directory / "authority.pem"
    authority.cert_pem.write_to_path(authority_path)
    tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(tls_context)

    port = find_free_port()
    inbox = SmtpInbox(
        {
            "SMTP_HOST": "127.0.0.1",
            "SMTP_PORT": str(port),
            "SMTP_SECURITY": security or "starttls",
            "SMTP_USERNAME": "sheaf",
            "SMTP_PASSWORD": SMTP_PASSWORD,
            "SMTP_SENDER": "Sheaf <sheaf@example.org>",
            "SSL_CERT_FILE": str(authority_path),
        }
    )
    controller = Controller(
        SimpleNamespace(handle_DATA=inbox.store_message),
        hostname="127.0.0.1",
        port=port,
        ready_timeout=30,
        ssl_context=tls_context if security == "tls" else None,
        tls_context=tls_context if security == "starttls" else None,
        authenticator=inbox.check_login,
        auth_require_tls=security == "starttls",
    )
    controller.start()
    try:
        yield inbox
    finally:
        controller.stop()
