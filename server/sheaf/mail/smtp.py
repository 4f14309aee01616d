import ssl
from email.header import Header
from email.mime.multipart import MIMEMultipart
from email.mime.text import MIMEText
from email.utils import formataddr, formatdate, make_msgid, parseaddr

import aiosmtplib

from sheaf.config import SmtpSettings
from sheaf.mailer import MailDeliveryError, MailMessage

SMTP_TIMEOUT_SECONDS = 30


class SmtpMailer:
    """Sends each message over its own connection, and only over verified TLS."""

    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings
        self._sender_name, self._sender_address = parseaddr(settings.smtp_sender)
        self._tls_context = ssl.create_default_context()

    async def send_message(self, message: MailMessage) -> None:
        settings = self._settings
        try:
            await aiosmtplib.send(
                self._build_mime_message(message),
                sender=self._sender_address,
                recipients=[message.to],
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=settings.smtp_password.get_secret_value(),
                use_tls=settings.smtp_security == "tls",
                start_tls=settings.smtp_security == "starttls",
                tls_context=self._tls_context,
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError) as error:
            # The server's reply may quote the recipient's address, which must not be logged.
            raise MailDeliveryError(type(error).__name__) from None

    def _build_mime_message(self, message: MailMessage) -> MIMEMultipart:
        mime_message = MIMEMultipart("alternative")
        # EmailMessage would decode an encoded word (=?utf-8?...?=) in a name, line breaks included.
        mime_message["Subject"] = Header(message.subject, "utf-8", header_name="Subject").encode()
        mime_message["From"] = formataddr((self._sender_name, self._sender_address))
        mime_message["To"] = message.to
        mime_message["Date"] = formatdate(usegmt=True)
        mime_message["Message-ID"] = make_msgid(domain=self._sender_address.rpartition("@")[2])
        mime_message["Auto-Submitted"] = "auto-generated"
        mime_message.attach(MIMEText(message.text, "plain", "utf-8"))
        mime_message.attach(MIMEText(message.html, "html", "utf-8"))
        return mime_message
