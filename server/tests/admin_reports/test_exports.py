import pytest

from tests.admin_reports.requests import close_month

MONTH_PATH = "/admin/reports.csv?month=2026-03"


@pytest.fixture
async def regular(factory, congregation):
    return await factory.create_member(
        congregation, "regular", display_name="José", group_name="North"
    )


async def get_lines(client, path):
    return (await client.get(path)).raise_for_status().content.decode("utf-8-sig").splitlines()


async def test_month_lists_received_then_missing(secretary_client, secretary, regular, factory):
    await factory.create_report(regular, hours=52, return_visits=9, studies=3, comments="=1+1")

    assert await get_lines(secretary_client, MONTH_PATH) == [
        "Name,Group,Month,Role,Status,Took part,Hours,Credit hours,Return visits,Bible studies,"
        "Comments,Handed in on,Entered by,Counted in",
        "José,North,2026-03,Regular,Received,Yes,52,0,9,3,'=1+1,2026-04-10,,2026-03",
        f"{secretary.display_name},,2026-03,Publisher,Missing,,,,,,,,,",
    ]


async def test_month_includes_carried_reports(secretary_client, regular, factory):
    await close_month(secretary_client, "2026-02")
    await factory.create_report(regular, "2026-02", status="late", hours=50)

    lines = await get_lines(secretary_client, MONTH_PATH)

    assert lines[1] == "José,North,2026-02,Regular,Late,Yes,50,0,0,0,,2026-04-10,,2026-03"


async def test_file_is_in_the_language_of_the_secretary(create_client, congregation, factory):
    client = await create_client(
        await factory.create_member(congregation, "secretary", language="es")
    )

    assert (await get_lines(client, MONTH_PATH))[0].startswith("Nombre;Grupo;Mes;Función;")


async def test_record_has_twelve_months_and_a_total(secretary_client, regular, factory):
    await factory.create_report(regular, "2025-09", hours=52, studies=3, comments="Ill")

    lines = await get_lines(
        secretary_client, f"/admin/members/{regular.id}/record.csv?serviceYear=2025"
    )

    assert lines[1] == "José,North,2025-09,Yes,3,No,52,0,Ill"
    assert lines[12:] == ["José,North,2026-08,,,,,,", "José,North,Total,1,3,0,52,0,"]


async def test_all_records_include_removed_members_who_reported(
    secretary_client, secretary, factory
):
    await factory.create_member(secretary.congregation, display_name="Anna", active=False)
    ben = await factory.create_member(secretary.congregation, display_name="Ben", active=False)
    await factory.create_report(ben)

    lines = await get_lines(secretary_client, "/admin/records.csv?serviceYear=2025")

    assert {line.split(",")[0] for line in lines[1:]} == {"Ben", secretary.display_name}


async def test_all_records_are_the_same_in_batches(secretary_client, regular, factory, monkeypatch):
    path = "/admin/records.csv?serviceYear=2025"
    await factory.create_report(regular)
    expected = await get_lines(secretary_client, path)

    monkeypatch.setattr("sheaf.admin_reports.records.MEMBER_BATCH_SIZE", 1)

    assert await get_lines(secretary_client, path) == expected
