import pytest

from sheaf.domain.months import list_months
from tests.payloads import (
    LATER,
    build_contact,
    build_entries,
    build_month_setting,
    build_visit,
    pull_records,
    push_records,
)


@pytest.fixture
def count_statements(sql_statements):
    async def count_statements(request):
        sql_statements.clear()
        await request
        return len(sql_statements)

    return count_statements


def build_push(row_count, first_month):
    contacts = [build_contact() for _ in range(row_count)]
    months = list_months(first_month, row_count)
    return {
        "logEntries": build_entries(row_count),
        "contacts": contacts,
        "visits": [build_visit(contact) for contact in contacts],
        "monthSettings": [build_month_setting(month=month) for month in months],
    }


@pytest.fixture
def pushes():
    return [build_push(1, "2001-01"), build_push(100, "2002-01")]


async def test_push_statement_count_is_constant(member_client, count_statements, pushes):
    counts = [await count_statements(push_records(member_client, **push)) for push in pushes]

    assert counts[0] == counts[1]


async def test_deletion_statement_count_is_constant(member_client, count_statements, pushes):
    counts = []
    for push in pushes:
        await push_records(member_client, **push)
        contacts = [contact | {"deleted": True, "updatedAt": LATER} for contact in push["contacts"]]
        counts.append(await count_statements(push_records(member_client, contacts=contacts)))

    assert counts[0] == counts[1]


async def test_pull_statement_count_is_constant(
    member_client, count_statements, pushes, factory, member, secretary
):
    counts = []
    for push in pushes:
        await push_records(member_client, **push)
        for setting in push["monthSettings"][:5]:
            await factory.create_report(member, setting["month"], entered_by_id=secretary.id)
            await factory.create_talk(secretary)
        counts.append(await count_statements(pull_records(member_client)))

    assert counts[0] == counts[1]


async def test_idle_pull_only_authenticates(member_client, count_statements, pushes):
    await push_records(member_client, **pushes[0])
    since = (await pull_records(member_client))["nextSince"]

    assert await count_statements(pull_records(member_client, since)) == 1
