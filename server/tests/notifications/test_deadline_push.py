import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from sheaf.jobs import send_due_pushes
from sheaf.notifications.pushes import list_waiting_pushes

# 09:00 on 20 April in America/New_York.
PUSH_TIME = datetime(2026, 4, 20, 13, tzinfo=UTC)


@pytest.fixture(autouse=True)
def set_push_time(clock):
    clock.set_time(PUSH_TIME)


async def test_missing_member_gets_a_push_and_a_mail(context, member, mailer):
    await send_due_pushes(context)

    [push] = await list_waiting_pushes(context, member.id)
    [message] = mailer.messages
    assert (push.kind, push.month) == ("deadline", "2026-03")
    assert (message.to, message.subject) == (
        member.email,
        "Your report for March 2026 is due today",
    )


@pytest.mark.parametrize(
    ("offset", "expected_count"),
    [(timedelta(minutes=-1), 0), (timedelta(hours=14, minutes=59), 1), (timedelta(hours=15), 0)],
)
async def test_push_is_due_from_nine_until_midnight(
    context, member, clock, mailer, offset, expected_count
):
    clock.advance_time(offset)

    await send_due_pushes(context)

    assert len(mailer.messages) == expected_count


async def test_push_follows_each_congregations_time_zone(context, factory, member, clock, mailer):
    auckland = await factory.create_congregation(timezone="Pacific/Auckland")
    auckland_member = await factory.create_member(auckland)
    clock.set_time(datetime(2026, 4, 19, 21, tzinfo=UTC))

    await send_due_pushes(context)

    assert [message.to for message in mailer.messages] == [auckland_member.email]


async def test_concurrent_and_repeated_runs_notify_once(context, member, secretary, mailer):
    await asyncio.gather(*(send_due_pushes(context) for _ in range(4)))
    await send_due_pushes(context)

    recipients = sorted(message.to for message in mailer.messages)
    assert recipients == sorted([member.email, secretary.email])


async def test_only_missing_members_with_an_address_are_notified(
    context, factory, congregation, member, mailer
):
    await factory.create_report(member)
    await factory.create_member(congregation, active=False)
    await factory.create_member(congregation, first_report_month="2026-04")
    await factory.create_member(congregation, account=None)

    await send_due_pushes(context)

    assert mailer.messages == []


@pytest.mark.parametrize(("outage_hours", "expected_count"), [(1, 1), (24, 0)])
async def test_failed_mail_is_retried_on_the_same_day(
    context, member, clock, mailer, outage_hours, expected_count
):
    mailer.is_available = False
    await send_due_pushes(context)
    clock.advance_time(timedelta(hours=outage_hours))
    mailer.is_available = True

    await send_due_pushes(context)

    assert len(mailer.messages) == expected_count


async def test_push_stops_waiting_once_the_report_arrives(context, factory, member):
    await send_due_pushes(context)

    await factory.create_report(member)

    assert await list_waiting_pushes(context, member.id) == []


async def test_push_stops_waiting_after_the_deadline(context, member, clock):
    await send_due_pushes(context)

    clock.advance_time(timedelta(days=1))

    assert await list_waiting_pushes(context, member.id) == []
