"""Routes the notifications that a worker receives to its open sockets."""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sheaf.notifications.changes import Audience, ChangeEvent, ChangeScope, MemberChannel

Signal = ChangeScope | MemberChannel


class Subscription:
    """One socket's pending signals. They form a set, so a slow client uses no more memory."""

    def __init__(self, session_id: UUID, member_id: UUID, congregation_id: UUID) -> None:
        self.session_id = session_id
        self.member_id = member_id
        self.congregation_id = congregation_id
        self.is_secretary = False
        self._signals: set[Signal] = set()
        self._has_signals = asyncio.Event()

    def add_signals(self, *signals: Signal) -> None:
        self._signals.update(signals)
        self._has_signals.set()

    async def take_signals(self) -> set[Signal]:
        await self._has_signals.wait()
        self._has_signals.clear()
        signals, self._signals = self._signals, set()
        return signals


class Hub:
    def __init__(self) -> None:
        # Set while the worker's LISTEN connection is up.
        self.is_listening = asyncio.Event()
        # Each subscription is indexed twice: by its member's id and by its congregation's.
        self._subscriptions: dict[UUID, set[Subscription]] = {}

    @contextmanager
    def add_subscription(self, subscription: Subscription) -> Iterator[None]:
        keys = (subscription.member_id, subscription.congregation_id)
        for key in keys:
            self._subscriptions.setdefault(key, set()).add(subscription)
        try:
            yield
        finally:
            for key in keys:
                self._subscriptions[key].remove(subscription)
                if not self._subscriptions[key]:
                    del self._subscriptions[key]

    def dispatch_change(self, event: ChangeEvent) -> None:
        key = event.audience if isinstance(event.audience, UUID) else event.congregation_id
        for subscription in self._subscriptions.get(key, ()):
            is_in_audience = subscription.is_secretary or event.audience is not Audience.SECRETARIES
            if is_in_audience and subscription.session_id != event.origin_session_id:
                subscription.add_signals(event.scope)

    def signal_member(self, member_id: UUID, channel: MemberChannel) -> None:
        for subscription in self._subscriptions.get(member_id, ()):
            subscription.add_signals(channel)

    def signal_all_subscriptions(self) -> None:
        """Raise every signal on every socket, to replace notifications that may have been lost."""
        for subscriptions in self._subscriptions.values():
            for subscription in subscriptions:
                subscription.add_signals(*MemberChannel, *ChangeScope)
