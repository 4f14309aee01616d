"""Nobody but its owner reads or overwrites an entry, a contact, a visit or a photo."""

from uuid import uuid4

import pytest

from tests.payloads import (
    EARLIER,
    LATER,
    build_contact,
    build_entry,
    build_image,
    build_month_setting,
    build_visit,
    get_outcome,
    pull_records,
    push_records,
    upload_photo,
)

PHOTO_ID = str(uuid4())
FIELD_NAMES = ["logEntries", "contacts", "visits"]


@pytest.fixture(autouse=True)
async def records(member_client):
    contact = build_contact(photoId=PHOTO_ID)
    records = {
        "logEntries": [build_entry()],
        "contacts": [contact],
        "visits": [build_visit(contact)],
        "monthSettings": [build_month_setting()],
    }
    await push_records(member_client, **records)
    (await upload_photo(member_client, PHOTO_ID, build_image())).raise_for_status()
    return records


@pytest.fixture(params=["publisher", "secretary"])
async def other_client(request, factory, congregation, create_client):
    return await create_client(await factory.create_member(congregation, request.param))


async def test_pull_holds_no_records_of_others(other_client, records):
    page = await pull_records(other_client)

    assert [page[name] for name in records] == [[], [], [], []]


@pytest.mark.parametrize("field_name", FIELD_NAMES)
async def test_record_cannot_be_overwritten(other_client, member_client, records, field_name):
    deletion = records[field_name][0] | {"deleted": True, "updatedAt": LATER}

    response = await push_records(other_client, **{field_name: [deletion]})

    assert get_outcome(response, deletion) == "not_owner"
    assert (await pull_records(member_client)).items() >= records.items()


@pytest.mark.parametrize("field_name", FIELD_NAMES)
async def test_stale_edit_does_not_return_the_stored_copy(other_client, records, field_name):
    edit = records[field_name][0] | {"updatedAt": EARLIER}

    assert (await push_records(other_client, **{field_name: [edit]}))[field_name] == []


async def test_visit_cannot_be_added_to_the_contact(other_client, records):
    visit = build_visit(records["contacts"][0])

    response = await push_records(other_client, visits=[visit])

    assert get_outcome(response, visit) == "contact_not_found"


async def test_each_member_has_their_own_month_setting(other_client, member_client, records):
    setting = build_month_setting(assistantGoalHours=30, updatedAt=LATER)

    await push_records(other_client, monthSettings=[setting])

    assert (await pull_records(other_client))["monthSettings"] == [setting]
    assert (await pull_records(member_client))["monthSettings"] == records["monthSettings"]


async def test_photo_cannot_be_read_by_referencing_its_id(other_client):
    await push_records(other_client, contacts=[build_contact(photoId=PHOTO_ID)])

    assert (await other_client.get(f"/photos/{PHOTO_ID}")).status_code == 404


async def test_photo_cannot_be_overwritten_by_referencing_its_id(other_client, member_client):
    original = (await member_client.get(f"/photos/{PHOTO_ID}")).content
    await push_records(other_client, contacts=[build_contact(photoId=PHOTO_ID)])

    await upload_photo(other_client, PHOTO_ID, build_image((8, 8)))

    assert (await member_client.get(f"/photos/{PHOTO_ID}")).content == original
