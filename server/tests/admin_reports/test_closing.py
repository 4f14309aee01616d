import asyncio
import random

import pytest

from sheaf.domain.months import list_months
from tests.admin_reports.requests import (
    close_month,
    enter_report,
    get_overview,
    get_publisher_studies,
    pull_changes,
    reopen_month,
    send_own_report,
)


async def test_closing_sends_the_counted_month_to_the_phone(
    secretary_client, member_client, member, factory
):
    await factory.create_report(member)
    first_pull = await pull_changes(member_client)

    await close_month(secretary_client)

    second_pull = await pull_changes(member_client, first_pull["nextSince"])
    assert second_pull["reports"] == [first_pull["reports"][0] | {"countedMonth": "2026-03"}]


async def test_month_that_has_not_opened_cannot_close(secretary_client):
    assert (await close_month(secretary_client, "2026-04")).json()["code"] == "report_not_open"


async def test_closing_is_refused_if_the_totals_changed_unseen(secretary_client, member, factory):
    seen_totals = (await get_overview(secretary_client))["totals"]
    await factory.create_report(member)

    response = await close_month(secretary_client, expectedTotals=seen_totals)

    assert response.json()["code"] == "totals_changed"
    assert (await get_overview(secretary_client))["closure"] is None


async def test_report_for_a_closed_month_counts_in_the_next_open_one(secretary_client, member):
    await close_month(secretary_client, "2026-02")
    await close_month(secretary_client, "2026-03")

    await enter_report(secretary_client, member, "2026-02")

    assert await get_publisher_studies(secretary_client, "2026-02", "2026-03", "2026-04") == [
        0,
        0,
        1,
    ]


async def test_carried_report_is_listed_in_both_months(secretary_client, member):
    await close_month(secretary_client, "2026-02")
    await enter_report(secretary_client, member, "2026-02")
    await close_month(secretary_client, "2026-03")

    [report] = (await get_overview(secretary_client, "2026-02"))["receivedReports"]

    assert (await get_overview(secretary_client, "2026-03"))["carriedReports"] == [report]


async def test_carried_report_stops_at_an_open_month_between_closed_ones(secretary_client, member):
    await close_month(secretary_client, "2026-03")
    await close_month(secretary_client, "2026-01")

    await enter_report(secretary_client, member, "2026-01")

    assert await get_publisher_studies(secretary_client, "2026-02", "2026-04") == [1, 0]


async def test_closing_again_changes_nothing(secretary_client, member):
    await close_month(secretary_client)
    await enter_report(secretary_client, member)

    (await close_month(secretary_client)).raise_for_status()

    assert await get_publisher_studies(secretary_client, "2026-03", "2026-04") == [0, 1]


async def test_correction_after_closing_changes_no_totals(secretary_client, member):
    await enter_report(secretary_client, member, studies=1)
    await close_month(secretary_client)

    await enter_report(secretary_client, member, studies=4)

    assert await get_publisher_studies(secretary_client, "2026-03", "2026-04") == [1, 0]


async def test_correction_after_closing_is_flagged(secretary_client, member):
    await enter_report(secretary_client, member, studies=1)
    await close_month(secretary_client)

    await enter_report(secretary_client, member, studies=4)

    assert (await get_overview(secretary_client))["closure"]["hasLaterChanges"]


async def test_resubmitted_report_is_not_counted_again(secretary_client, member_client):
    await send_own_report(member_client, "submitted", "2026-04-10T10:00:00.000Z")
    await close_month(secretary_client)

    await send_own_report(member_client, "draft", "2026-04-10T10:01:00.000Z")
    await send_own_report(member_client, "submitted", "2026-04-10T10:02:00.000Z")

    assert await get_publisher_studies(secretary_client, "2026-03", "2026-04") == [1, 0]


async def test_report_unsubmitted_while_closed_counts_after_reopening(
    secretary_client, member_client
):
    await send_own_report(member_client, "submitted", "2026-04-10T10:00:00.000Z")
    await close_month(secretary_client)
    await send_own_report(member_client, "draft", "2026-04-10T10:01:00.000Z")
    await reopen_month(secretary_client)
    await close_month(secretary_client)

    await send_own_report(member_client, "submitted", "2026-04-10T10:02:00.000Z")

    assert await get_publisher_studies(secretary_client, "2026-03", "2026-04") == [0, 1]


async def test_reopening_returns_a_carried_report_to_its_month(secretary_client, member):
    await close_month(secretary_client)
    await enter_report(secretary_client, member)

    await reopen_month(secretary_client)

    assert await get_publisher_studies(secretary_client, "2026-03", "2026-04") == [1, 0]


async def test_only_the_latest_closed_month_reopens(secretary_client):
    await close_month(secretary_client, "2026-03")
    await close_month(secretary_client, "2026-02")

    assert (await reopen_month(secretary_client, "2026-02")).json()["code"] == "later_month_closed"


async def test_reports_that_race_with_two_closings_count_once(
    secretary_client, congregation, factory
):
    members = [await factory.create_member(congregation) for _ in range(6)]

    responses = await asyncio.gather(
        *(enter_report(secretary_client, member) for member in members[:3]),
        close_month(secretary_client),
        close_month(secretary_client),
        *(enter_report(secretary_client, member) for member in members[3:]),
    )

    assert {response.status_code for response in responses} == {204}
    assert sum(await get_publisher_studies(secretary_client, "2026-03", "2026-04")) == 6


@pytest.mark.parametrize("seed", range(5))
async def test_each_report_counts_once_in_any_history(secretary_client, secretary, member, seed):
    months = list_months("2025-12", 4)
    steps = [(enter_report, owner, month) for owner in (secretary, member) for month in months]
    steps += [
        (send_request, month) for send_request in (close_month, reopen_month) for month in months
    ] * 2
    random.Random(seed).shuffle(steps)

    for send_request, *arguments in steps:
        await send_request(secretary_client, *arguments)

    trend = (await secretary_client.get("/admin/reports/trend?month=2026-04")).json()
    assert sum(row["totals"]["publisher"]["studies"] for row in trend) == 8
