from contextlib import ExitStack
from uuid import uuid4

import pytest

from sheaf.live.hub import Hub, Subscription
from sheaf.notifications.changes import Audience, ChangeEvent, ChangeScope, MemberChannel

CONGREGATION_ID = uuid4()
WRITER_ID = uuid4()
WRITER_SESSION_ID = uuid4()


async def list_notified_sockets(audience):
    subscriptions = {
        "writing phone": Subscription(WRITER_SESSION_ID, WRITER_ID, CONGREGATION_ID),
        "second phone": Subscription(uuid4(), WRITER_ID, CONGREGATION_ID),
        "publisher": Subscription(uuid4(), uuid4(), CONGREGATION_ID),
        "secretary": Subscription(uuid4(), uuid4(), CONGREGATION_ID),
        "foreign secretary": Subscription(uuid4(), uuid4(), uuid4()),
    }
    hub = Hub()
    with ExitStack() as stack:
        for name, subscription in subscriptions.items():
            subscription.is_secretary = name.endswith("secretary")
            # An unrelated signal, so that take_signals returns for every subscription.
            subscription.add_signals(MemberChannel.PUSH)
            stack.enter_context(hub.add_subscription(subscription))
        hub.dispatch_change(
            ChangeEvent(
                congregation_id=CONGREGATION_ID,
                audience=audience,
                scope=ChangeScope.RECORDS,
                origin_session_id=WRITER_SESSION_ID,
            )
        )
    return [
        name
        for name, subscription in subscriptions.items()
        if ChangeScope.RECORDS in await subscription.take_signals()
    ]


@pytest.mark.parametrize(
    ("audience", "expected"),
    [
        (WRITER_ID, ["second phone"]),
        (Audience.SECRETARIES, ["secretary"]),
        (Audience.CONGREGATION, ["second phone", "publisher", "secretary"]),
    ],
)
async def test_change_reaches_its_audience_except_the_writing_session(audience, expected):
    assert await list_notified_sockets(audience) == expected
