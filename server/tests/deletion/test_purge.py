import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from sheaf import models
from sheaf.deletion.purge import purge_due_members

# Every personal value of the deleted member contains this word.
MARKER = "okafor"

# Member references that deleting the member's row does not cascade to. To add one, make
# sheaf/deletion/purge.py erase the personal data in its table, and test that here.
RETAINED_REFERENCES = {
    "deletion_requests.member_id": None,
    "reports.member_id": "SET NULL",
    "reports.entered_by_id": "SET NULL",
    "talks.updated_by": "SET NULL",
}


@pytest.fixture
async def member(factory, congregation):
    member = await factory.create_member(
        congregation, "regular", f"{MARKER}@example.org", display_name=f"Ruth {MARKER}"
    )
    contact = await factory.create_contact(member, label=MARKER, address=MARKER, topics=[MARKER])
    await factory.create_visit(member, contact, topic=MARKER, note=MARKER)
    await factory.create_photo(member, content=MARKER.encode())
    await factory.create_log_entry(member, note=MARKER)
    await factory.create_month_setting(member)
    await factory.create_report(member, hours=52, return_visits=9, studies=2, comments=MARKER)
    await factory.create_report(member, "2026-02", status="draft", comments=MARKER)
    await factory.create_report(member, "2026-01", hours=48)
    await factory.create_talk(member)
    return member


@pytest.fixture
def delete_member(context, clock, member_client):
    async def delete_member(delay=timedelta(hours=24)):
        (await member_client.post("/deletion-requests")).raise_for_status()
        clock.advance_time(delay)
        await purge_due_members(context)

    return delete_member


async def find_tables_holding(database, text):
    """Search the decrypted rows of every table."""
    return {
        table.name
        for table in models.Base.metadata.sorted_tables
        if any(text in repr(tuple(row)) for row in await database.execute(select(table)))
    }


def test_purge_covers_every_column_that_references_a_member():
    delete_rules = {}
    for table in models.Base.metadata.sorted_tables:
        delete_rules |= {str(column): None for column in table.c if "member_id" in column.name}
        delete_rules |= {
            str(key.parent): key.ondelete
            for key in table.foreign_keys
            if key.references(models.Member.__table__)
        }

    retained = {column: rule for column, rule in delete_rules.items() if rule != "CASCADE"}

    assert retained == RETAINED_REFERENCES


async def test_no_table_keeps_the_members_name_address_or_notes(delete_member, database):
    tables_before = await find_tables_holding(database, MARKER)

    await delete_member()

    assert len(tables_before) == 7
    assert await find_tables_holding(database, MARKER) == set()


async def test_only_the_request_keeps_the_members_id(delete_member, database, member):
    await delete_member()

    assert await find_tables_holding(database, str(member.id)) == {"deletion_requests"}


async def test_month_totals_are_unchanged(delete_member, secretary_client):
    before = await secretary_client.get("/admin/reports?month=2026-03")

    await delete_member()

    after = await secretary_client.get("/admin/reports?month=2026-03")
    assert after.json()["totals"] == before.json()["totals"]
    assert [report["hours"] for report in after.json()["receivedReports"]] == [52]


@pytest.mark.parametrize(("delay_minutes", "expected"), [(1439, "open"), (1440, "done")])
async def test_request_is_completed_after_24_hours(
    delete_member, database, delay_minutes, expected
):
    await delete_member(timedelta(minutes=delay_minutes))

    assert await database.scalar(select(models.DeletionRequest.status)) == expected


async def test_concurrent_workers_complete_a_request(context, member_client, clock, database):
    await member_client.post("/deletion-requests")
    clock.advance_time(timedelta(days=1))

    await asyncio.gather(*(purge_due_members(context) for _ in range(4)))

    assert await database.scalar(select(models.DeletionRequest.status)) == "done"


async def test_token_still_tells_the_phone_to_wipe_itself(delete_member, member_client):
    await delete_member()

    assert (await member_client.get("/sync/pull?since=0")).json()["code"] == "member_deleted"


async def test_membership_in_another_congregation_is_kept(
    delete_member, factory, create_client, member
):
    other_congregation = await factory.create_congregation()
    other_membership = await factory.create_member(other_congregation, account=member.account)
    await factory.create_log_entry(other_membership)
    client = await create_client(other_membership)

    await delete_member()

    page = (await client.get("/sync/pull?since=0")).json()
    assert (page["member"]["email"], len(page["logEntries"])) == (member.email, 1)


async def test_name_leaves_the_phones_of_members_whose_report_they_entered(
    delete_member, factory, member, secretary, secretary_client
):
    await factory.create_report(secretary, entered_by_id=member.id)
    cursor = (await secretary_client.get("/sync/pull?since=0")).json()["nextSince"]

    await delete_member()

    [report] = (await secretary_client.get(f"/sync/pull?since={cursor}")).json()["reports"]
    assert report["enteredByName"] is None
