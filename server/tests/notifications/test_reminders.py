import asyncio
from datetime import timedelta

import pytest

from sheaf.notifications.pushes import acknowledge_push, list_waiting_pushes

GROUP_REQUEST = {"month": "2026-03", "groupName": "Group 1"}


@pytest.fixture
async def member(factory, congregation):
    return await factory.create_member(congregation, display_name="Ruth", group_name="Group 1")


@pytest.fixture
def remind_group(secretary_client):
    async def remind_group():
        return (await secretary_client.post("/admin/reminders", json=GROUP_REQUEST)).json()

    return remind_group


async def test_only_the_congregations_missing_members_are_reminded(
    factory, secretary, secretary_client, member, mailer
):
    await factory.create_report(secretary)
    await factory.create_member(await factory.create_congregation())

    response = await secretary_client.post("/admin/reminders", json={"month": "2026-03"})

    assert response.json()["remindedMembers"] == [{"id": str(member.id), "displayName": "Ruth"}]
    assert [message.to for message in mailer.messages] == [member.email]


async def test_group_name_limits_the_reminders(remind_group, member, mailer):
    await remind_group()

    assert [message.to for message in mailer.messages] == [member.email]


@pytest.mark.parametrize(
    ("delay", "expected_list", "expected_count"),
    [
        (timedelta(hours=15, minutes=59), "alreadyRemindedMembers", 1),
        (timedelta(hours=16), "remindedMembers", 2),
    ],
)
async def test_member_is_reminded_once_a_local_day(
    remind_group, member, clock, mailer, delay, expected_list, expected_count
):
    await remind_group()
    clock.advance_time(delay)

    result = await remind_group()

    assert len(result[expected_list]) == 1
    assert len(mailer.messages) == expected_count


async def test_simultaneous_requests_send_one_mail(remind_group, member, mailer):
    await asyncio.gather(remind_group(), remind_group())

    assert len(mailer.messages) == 1


async def test_member_on_paper_is_unreachable(remind_group, factory, congregation):
    await factory.create_member(congregation, account=None, group_name="Group 1")

    [unreachable] = (await remind_group())["unreachableMembers"]

    assert unreachable["reason"] == "no_email"


async def test_failed_mail_is_reported_and_does_not_use_up_the_day(remind_group, member, mailer):
    mailer.is_available = False
    [unreachable] = (await remind_group())["unreachableMembers"]
    mailer.is_available = True

    await remind_group()

    assert unreachable["reason"] == "mail_failed"
    assert len(mailer.messages) == 1


async def test_month_that_has_not_opened_is_refused(secretary_client):
    response = await secretary_client.post("/admin/reminders", json={"month": "2026-04"})

    assert (response.status_code, response.json()["code"]) == (409, "report_not_open")


async def test_reminders_of_several_days_wait_as_one_push(remind_group, context, member, clock):
    await remind_group()
    clock.advance_time(timedelta(days=1))
    await remind_group()

    assert len(await list_waiting_pushes(context, member.id)) == 1


async def test_another_member_cannot_acknowledge_a_push(remind_group, context, member, secretary):
    await remind_group()
    [push] = await list_waiting_pushes(context, member.id)

    await acknowledge_push(context, secretary.id, push.id)

    assert len(await list_waiting_pushes(context, member.id)) == 1
