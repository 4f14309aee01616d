from tests.payloads import LATER, LATEST, build_entry, get_outcome, pull_records, push_records

OTHER_DATE = "2026-04-08"


async def push_entries(client, *entries):
    response = await push_records(client, logEntries=entries)
    return [get_outcome(response, entry) for entry in entries]


async def test_date_holds_exactly_24_hours(member_client):
    outcomes = await push_entries(member_client, build_entry(minutes=1425), build_entry(minutes=15))

    assert outcomes == ["applied", "applied"]


async def test_entry_past_the_limit_is_not_stored(member_client):
    stored = build_entry(minutes=1440)
    await push_entries(member_client, stored)

    assert await push_entries(member_client, build_entry(minutes=15)) == ["daily_limit_exceeded"]
    assert (await pull_records(member_client))["logEntries"] == [stored]


async def test_rejected_entry_does_not_block_one_that_fits(member_client):
    entries = [build_entry(minutes=minutes) for minutes in (1200, 300, 60)]

    outcomes = await push_entries(member_client, *entries)

    assert outcomes == ["applied", "daily_limit_exceeded", "applied"]


async def test_edit_does_not_count_its_previous_minutes(member_client):
    entry = build_entry(minutes=1200)
    await push_entries(member_client, entry)

    outcomes = await push_entries(member_client, entry | {"minutes": 1440, "updatedAt": LATER})

    assert outcomes == ["applied"]


async def test_deletion_frees_minutes_within_the_same_push(member_client):
    entry = build_entry(minutes=1440)
    await push_entries(member_client, entry)
    deletion = entry | {"deleted": True, "updatedAt": LATER}

    assert await push_entries(member_client, build_entry(), deletion) == ["applied", "applied"]


async def test_edit_that_adds_no_minutes_is_never_rejected(member_client):
    entry = build_entry(minutes=1440)
    await push_entries(member_client, entry)
    edit = entry | {"note": "Corrected", "updatedAt": LATER}

    outcomes = await push_entries(member_client, build_entry(), edit)

    assert outcomes == ["daily_limit_exceeded", "applied"]


async def test_rejected_move_keeps_its_minutes_on_the_stored_date(member_client):
    entry = build_entry(minutes=1440)
    await push_entries(member_client, entry, build_entry(date=OTHER_DATE))
    move = entry | {"date": OTHER_DATE, "updatedAt": LATEST}

    outcomes = await push_entries(member_client, build_entry(), move)

    assert outcomes == ["daily_limit_exceeded", "daily_limit_exceeded"]


async def test_entries_of_other_members_do_not_count(member_client, secretary_client):
    await push_entries(secretary_client, build_entry(minutes=1440))

    assert await push_entries(member_client, build_entry()) == ["applied"]
