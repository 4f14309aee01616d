"""Fakes that the dev server and the tests pass to `create_app`."""

from datetime import UTC, datetime, timedelta

from sheaf.mailer import MailDeliveryError, MailMessage


class FakeClock:
    """Stays at the instant that was set, and follows the system time while none is set."""

    def __init__(self) -> None:
        self._instant: datetime | None = None

    def get_now(self) -> datetime:
        return self._instant or datetime.now(UTC)

    def set_time(self, instant: datetime | None) -> None:
        self._instant = instant

    def advance_time(self, duration: timedelta) -> None:
        self._instant = self.get_now() + duration


class FakeMailer:
    """Collects messages. Set `is_available` to False to simulate an outage."""

    def __init__(self) -> None:
        self.messages: list[MailMessage] = []
        self.is_available = True

    async def send_message(self, message: MailMessage) -> None:
        if not self.is_available:
            raise MailDeliveryError("FakeMailer.is_available is False")
        self.messages.append(message)
