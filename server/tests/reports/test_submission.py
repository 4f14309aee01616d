from datetime import datetime

import pytest

from sheaf.domain.roles import RolePeriod
from tests.payloads import (
    build_entry,
    build_month_setting,
    build_report,
    pull_records,
    push_records,
    send_report,
)


async def test_report_in_time_is_stored_as_received(member_client):
    request = build_report(creditHours=30, comments="Away for a week")

    response = await send_report(member_client, request)

    assert response["outcome"] == "applied"
    assert response["report"] == request | {
        "id": response["report"]["id"],
        "status": "received",
        "receivedAt": "2026-04-10T12:00:00.000Z",
        "enteredByName": None,
        "countedMonth": None,
    }


async def test_report_is_pulled_by_its_owner_only(member_client, secretary_client):
    response = await send_report(member_client, build_report())

    assert (await pull_records(member_client))["reports"] == [response["report"]]
    assert (await pull_records(secretary_client))["reports"] == []


@pytest.mark.parametrize(
    ("submitted_at", "expected_status"),
    [("2026-04-21T03:59:30.000Z", "received"), ("2026-04-21T04:00:00.000Z", "late")],
)
async def test_status_depends_on_confirmation_and_not_on_arrival(
    member_client, clock, submitted_at, expected_status
):
    clock.set_time(datetime.fromisoformat("2026-04-25T12:00:00Z"))

    response = await send_report(member_client, build_report(submitted_at))

    assert response["report"]["status"] == expected_status


async def test_submitted_at_is_capped_at_the_server_time(member_client):
    response = await send_report(member_client, build_report("2026-04-22T12:00:00.000Z"))

    assert response["report"]["submittedAt"] == "2026-04-10T12:00:00.000Z"


async def test_report_before_the_last_local_day_is_refused(member_client, clock):
    clock.set_time(datetime.fromisoformat("2026-04-30T03:59:59Z"))

    response = await member_client.post("/reports", json=build_report(month="2026-04"))

    assert (response.status_code, response.json()["code"]) == (409, "report_not_open")


async def test_report_opens_on_the_last_local_day(member_client, clock):
    clock.set_time(datetime.fromisoformat("2026-04-30T04:00:00Z"))

    assert (await send_report(member_client, build_report(month="2026-04")))["outcome"] == "applied"


@pytest.mark.parametrize("field_name", ["hours", "creditHours", "returnVisits", "studies"])
async def test_no_participation_with_a_figure_is_invalid(member_client, field_name):
    request = build_report(participated=False, hours=0, returnVisits=0, studies=0)

    response = await member_client.post("/reports", json=request | {field_name: 1})

    assert response.status_code == 422


async def test_report_takes_the_role_of_its_own_month(factory, congregation, create_client):
    role_history = [
        RolePeriod(from_month="2026-03", reporting_role="assistant", monthly_goal_hours=30),
        RolePeriod(from_month="2026-04", reporting_role="publisher", monthly_goal_hours=None),
    ]
    member = await factory.create_member(congregation, role_history=role_history)

    response = await send_report(await create_client(member), build_report(reportingRole="regular"))

    assert response["report"]["reportingRole"] == "assistant"


@pytest.mark.parametrize(
    ("fields", "expected_role"),
    [
        ({}, "assistant"),
        ({"month": "2026-02"}, "publisher"),
        ({"deleted": True}, "publisher"),
        ({"assistantGoalHours": None}, "publisher"),
    ],
)
async def test_month_setting_decides_a_publishers_role(member_client, fields, expected_role):
    await push_records(member_client, monthSettings=[build_month_setting(**fields)])

    response = await send_report(member_client, build_report())

    assert response["report"]["reportingRole"] == expected_role


async def test_entry_for_a_submitted_month_leaves_the_report_unchanged(member_client):
    response = await send_report(member_client, build_report())
    entry = build_entry(date="2026-03-15")

    await push_records(member_client, logEntries=[entry])

    page = await pull_records(member_client)
    assert (page["logEntries"], page["reports"]) == ([entry], [response["report"]])
