import pytest

from sheaf import models
from tests.payloads import (
    LATER,
    LATEST,
    build_contact,
    build_visit,
    get_outcome,
    pull_records,
    push_records,
)


@pytest.fixture
def contact():
    return build_contact()


@pytest.fixture
async def visit(member_client, contact):
    """The first of two stored visits."""
    visits = [build_visit(contact), build_visit(contact)]
    await push_records(member_client, contacts=[contact], visits=visits)
    return visits[0]


def build_deletion(record):
    return record | {"deleted": True, "updatedAt": LATER}


async def test_visit_without_a_stored_contact_is_rejected(member_client, contact):
    visit = build_visit(contact)

    response = await push_records(member_client, visits=[visit])

    assert get_outcome(response, visit) == "contact_not_found"


async def test_deleting_a_contact_sends_visit_tombstones_to_other_phones(
    member_client, contact, visit
):
    since = (await pull_records(member_client))["nextSince"]

    await push_records(member_client, contacts=[build_deletion(contact)])

    page = await pull_records(member_client, since)
    assert [record["deleted"] for record in page["contacts"] + page["visits"]] == [True] * 3


async def test_stored_contact_tombstone_has_no_personal_data(member_client, contact, database):
    await push_records(member_client, contacts=[build_deletion(contact)])

    row = await database.get(models.Contact, contact["id"])
    assert (row.label, row.address, row.topics, row.next_visit_at) == ("", "", [], None)


async def test_stored_visit_tombstone_has_no_personal_data(member_client, contact, visit, database):
    await push_records(member_client, contacts=[build_deletion(contact)])

    row = await database.get(models.Visit, visit["id"])
    assert (row.topic, row.note) == ("", None)


async def test_visit_deleted_along_with_its_contact_is_applied(member_client, contact, visit):
    response = await push_records(
        member_client,
        contacts=[build_deletion(contact) | {"updatedAt": LATEST}],
        visits=[build_deletion(visit)],
    )

    assert get_outcome(response, visit) == "applied"


async def test_visit_for_a_deleted_contact_is_stored_deleted(member_client, contact):
    await push_records(member_client, contacts=[build_deletion(contact)])
    visit = build_visit(contact, updatedAt=LATEST)

    await push_records(member_client, visits=[visit])

    expected = visit | {"deleted": True, "topic": "", "note": None}
    assert (await pull_records(member_client))["visits"] == [expected]


async def test_later_edit_restores_a_contact_without_its_visits(member_client, contact, visit):
    await push_records(member_client, contacts=[build_deletion(contact)])
    contact_edit = contact | {"updatedAt": LATEST}
    visit_edit_before_deletion = visit | {"updatedAt": "2026-04-10T10:30:00.000Z"}

    await push_records(member_client, contacts=[contact_edit], visits=[visit_edit_before_deletion])

    page = await pull_records(member_client)
    assert page["contacts"] == [contact_edit]
    assert [record["deleted"] for record in page["visits"]] == [True, True]
