from tests.admin_reports.requests import close_month, enter_report


async def get_record(client, member):
    return await client.get(f"/admin/members/{member.id}/record?serviceYear=2025")


async def test_record_runs_from_september_to_august(secretary_client, member):
    months = [row["month"] for row in (await get_record(secretary_client, member)).json()["months"]]

    assert (months[0], months[-1], len(months)) == ("2025-09", "2026-08", 12)


async def test_totals_cover_the_received_reports_of_the_year(secretary_client, member, factory):
    await factory.create_report(member, "2025-08", hours=99)
    await factory.create_report(member, "2025-09", hours=3, studies=1)
    await factory.create_report(member, "2025-10", participated=False)
    await factory.create_report(member, "2026-02", reporting_role="assistant", hours=30, studies=2)
    await factory.create_report(member, "2026-03", status="draft", hours=99)

    assert (await get_record(secretary_client, member)).json()["totals"] == {
        "participatedMonthCount": 2,
        "assistantMonthCount": 1,
        "hours": 33,
        "creditHours": 0,
        "studies": 3,
    }


async def test_carried_report_stays_in_its_own_month(secretary_client, member):
    await close_month(secretary_client, "2026-02")
    await enter_report(secretary_client, member, "2026-02")
    await close_month(secretary_client, "2026-03")

    rows = (await get_record(secretary_client, member)).json()["months"]

    assert [row["month"] for row in rows if row["report"]] == ["2026-02"]


async def test_record_of_another_congregation_is_not_found(secretary_client, factory):
    other_member = await factory.create_member(await factory.create_congregation())

    assert (await get_record(secretary_client, other_member)).status_code == 404
