from datetime import UTC, datetime

import pytest

from tests.admin_reports.requests import (
    close_month,
    enter_report,
    get_overview,
    pull_changes,
    send_own_report,
)


async def get_received_report(client):
    [report] = (await get_overview(client))["receivedReports"]
    return report


async def withdraw_report(client, member):
    return await client.delete(f"/admin/members/{member.id}/reports/2026-03")


async def test_phone_pulls_the_report_and_who_entered_it(
    secretary_client, secretary, member_client, member
):
    since = (await pull_changes(member_client))["nextSince"]

    await enter_report(secretary_client, member, studies=2)

    [report] = (await pull_changes(member_client, since))["reports"]
    assert (report["studies"], report["enteredByName"]) == (2, secretary.display_name)


@pytest.mark.parametrize(
    ("handed_in_on", "expected"), [("2026-04-20", "received"), ("2026-04-21", "late")]
)
async def test_status_follows_the_date_handed_in(
    secretary_client, member, clock, handed_in_on, expected
):
    clock.set_time(datetime(2026, 4, 25, tzinfo=UTC))

    await enter_report(secretary_client, member, handedInOn=handed_in_on)

    assert (await get_received_report(secretary_client))["status"] == expected


@pytest.mark.parametrize("handed_in_on", ["2026-03-30", "2026-04-11"])
async def test_impossible_date_is_refused(secretary_client, member, handed_in_on):
    response = await enter_report(secretary_client, member, handedInOn=handed_in_on)

    assert [error["path"] for error in response.json()["fieldErrors"]] == ["handedInOn"]


async def test_month_that_has_not_opened_is_refused(secretary_client, member):
    response = await enter_report(secretary_client, member, "2026-04")

    assert response.json()["code"] == "report_not_open"


async def test_member_of_another_congregation_is_not_found(secretary_client, factory):
    other_member = await factory.create_member(await factory.create_congregation())

    assert (await enter_report(secretary_client, other_member)).status_code == 404


async def test_publisher_can_be_entered_as_an_assistant(secretary_client, member):
    await enter_report(secretary_client, member, reportingRole="assistant", hours=15)

    assert (await get_overview(secretary_client))["totals"]["assistant"]["hours"] == 15


async def test_correction_keeps_the_submission_time(secretary_client, member, factory):
    await factory.create_report(member, submitted_at=datetime(2026, 4, 6, 1, 30, tzinfo=UTC))

    await enter_report(secretary_client, member, handedInOn="2026-04-05")

    report = await get_received_report(secretary_client)
    assert report["submittedAt"] == "2026-04-06T01:30:00.000Z"


async def test_correction_outlasts_a_retry_from_a_fast_clock(
    secretary_client, member_client, member
):
    await send_own_report(member_client, "submitted", "2026-04-11T12:00:00.000Z")
    await enter_report(secretary_client, member, studies=7)

    await send_own_report(member_client, "submitted", "2026-04-11T12:00:00.000Z")

    assert (await get_received_report(secretary_client))["studies"] == 7


async def test_withdrawn_report_is_no_longer_received(secretary_client, member):
    await enter_report(secretary_client, member)

    await withdraw_report(secretary_client, member)

    assert (await get_overview(secretary_client))["receivedReports"] == []


async def test_withdrawal_keeps_a_report_submitted_offline(secretary_client, member_client, member):
    await enter_report(secretary_client, member, studies=7)
    await withdraw_report(secretary_client, member)

    await send_own_report(member_client, "submitted", "2026-04-02T12:00:00.000Z")

    assert (await get_received_report(secretary_client))["studies"] == 1


async def test_counted_report_cannot_be_withdrawn(secretary_client, member):
    await enter_report(secretary_client, member)
    await close_month(secretary_client)

    response = await withdraw_report(secretary_client, member)

    assert response.json()["code"] == "report_already_counted"
