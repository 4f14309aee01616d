from uuid import uuid4

import pytest

from tests.admin_reports.requests import get_overview


def get_names(rows):
    return [row["displayName"] for row in rows]


async def test_members_are_either_received_or_missing(secretary_client, secretary, member, factory):
    await factory.create_report(member, status="late")

    overview = await get_overview(secretary_client)

    assert get_names(overview["receivedReports"]) == [member.display_name]
    assert get_names(overview["missingMembers"]) == [secretary.display_name]


async def test_member_with_a_draft_is_missing(secretary_client, member, factory):
    await factory.create_report(member, status="draft")

    overview = await get_overview(secretary_client)

    assert overview["receivedReports"] == []
    assert member.display_name in get_names(overview["missingMembers"])


@pytest.mark.parametrize("columns", [{"active": False}, {"first_report_month": "2026-04"}])
async def test_member_who_owes_no_report_is_not_missing(
    secretary_client, congregation, factory, columns
):
    await factory.create_member(congregation, display_name="Agnes", **columns)

    assert "Agnes" not in get_names((await get_overview(secretary_client))["missingMembers"])


async def test_missing_member_has_the_role_of_that_month(secretary_client, member, factory):
    await factory.create_month_setting(member, assistant_goal_hours=15)

    missing_members = (await get_overview(secretary_client))["missingMembers"]

    assert {row["id"]: row["reportingRole"] for row in missing_members}[
        str(member.id)
    ] == "assistant"


async def test_names_sort_without_regard_to_accents(secretary_client, congregation, factory):
    for name in ("Zoë", "Émile", "de Vries"):
        await factory.create_report(await factory.create_member(congregation, display_name=name))

    reports = (await get_overview(secretary_client))["receivedReports"]

    assert get_names(reports) == ["de Vries", "Émile", "Zoë"]


async def test_totals_follow_the_role_of_each_report(secretary_client, congregation, factory):
    for columns in (
        {"hours": 4, "return_visits": 2, "studies": 1},
        {"participated": False},
        {"reporting_role": "assistant", "hours": 30, "return_visits": 5},
        {"reporting_role": "regular", "hours": 40, "credit_hours": 30, "studies": 2},
        {"reporting_role": "regular", "hours": 52, "return_visits": 9, "studies": 3},
    ):
        await factory.create_report(await factory.create_member(congregation), **columns)

    assert (await get_overview(secretary_client))["totals"] == {
        "publisher": {"participantCount": 1, "hours": 0, "returnVisits": 2, "studies": 1},
        "assistant": {"participantCount": 1, "hours": 30, "returnVisits": 5, "studies": 0},
        "regular": {"participantCount": 2, "hours": 92, "returnVisits": 9, "studies": 5},
        "activeMemberCount": 4,
    }


@pytest.mark.parametrize(("last_month", "expected"), [("2025-09", 0), ("2025-10", 1)])
async def test_member_stays_active_for_six_months(
    secretary_client, member, factory, last_month, expected
):
    await factory.create_report(member, last_month)

    assert (await get_overview(secretary_client))["totals"]["activeMemberCount"] == expected


async def test_anonymized_reports_count_as_one_member(secretary_client, member, factory):
    anonymous_id = uuid4()
    for month in ("2026-02", "2026-03"):
        await factory.create_report(member, month, member_id=None, anonymous_id=anonymous_id)

    totals = (await get_overview(secretary_client))["totals"]

    assert (totals["publisher"]["participantCount"], totals["activeMemberCount"]) == (1, 1)


async def test_group_filters_reports_members_and_totals(secretary_client, member, factory):
    congregation = member.congregation
    await factory.create_member(congregation, display_name="Ben", group_name="North")
    anna = await factory.create_member(congregation, display_name="Anna", group_name="North")
    await factory.create_report(anna, studies=2)
    await factory.create_report(member, studies=5)

    overview = await get_overview(secretary_client, groupName="North")

    assert get_names(overview["receivedReports"]) == ["Anna"]
    assert get_names(overview["missingMembers"]) == ["Ben"]
    assert overview["totals"]["publisher"]["studies"] == 2


async def test_group_names_sort_by_number(secretary_client, congregation, factory):
    for group_name in ("Group 10", "Group 2", "Group 2"):
        await factory.create_member(congregation, group_name=group_name)

    assert (await get_overview(secretary_client))["groupNames"] == ["Group 2", "Group 10"]


async def test_another_congregation_has_no_effect(secretary_client, factory):
    expected = await get_overview(secretary_client)
    other_congregation = await factory.create_congregation()
    await factory.create_member(other_congregation, group_name="North")
    await factory.create_report(await factory.create_member(other_congregation))

    assert await get_overview(secretary_client) == expected


async def test_trend_has_the_totals_of_twelve_months(secretary_client, member, factory):
    for month, studies in (("2025-03", 9), ("2025-04", 2), ("2026-03", 3)):
        await factory.create_report(member, month, studies=studies)

    trend = (await secretary_client.get("/admin/reports/trend?month=2026-03")).json()

    assert [row["totals"]["publisher"]["studies"] for row in trend] == [2, *[0] * 10, 3]


@pytest.mark.parametrize(
    "path",
    [
        "/admin/reports?month=2026-03",
        "/admin/reports.csv?month=2026-03",
        "/admin/reports/trend?month=2026-03",
        "/admin/records.csv?serviceYear=2025",
    ],
)
async def test_statement_count_is_constant(
    secretary_client, secretary, factory, sql_statements, path
):
    async def count_statements():
        sql_statements.clear()
        (await secretary_client.get(path)).raise_for_status()
        return len(sql_statements)

    expected = await count_statements()
    for _ in range(10):
        await factory.create_member(secretary.congregation)
        member = await factory.create_member(secretary.congregation)
        await factory.create_report(member, entered_by_id=secretary.id)

    assert await count_statements() == expected
