import asyncio

import pytest

MEMBER_FILE = "Name,Email,Role,Group\nAnna Berg,anna@example.org,Regular,North\nAgnes Holt,,,\n"


async def preview_file(client, text):
    return (
        await client.post("/admin/member-imports/preview", files={"file": text.encode()})
    ).json()


async def import_file(client, text):
    return (await client.post("/admin/member-imports", files={"file": text.encode()})).json()


async def get_members(client):
    return {row["displayName"]: row for row in (await client.get("/admin/members")).json()}


def get_row_numbers(rows):
    return [row["rowNumber"] for row in rows]


async def test_preview_sorts_rows_into_new_existing_and_faulty(secretary_client, member):
    preview = await preview_file(
        secretary_client, f"Name,Email\nAnna,\nBen,{member.email}\nEva,eva"
    )

    assert get_row_numbers(preview["newRows"]) == [2]
    assert get_row_numbers(preview["existingRows"]) == [3]
    assert get_row_numbers(preview["faultyRows"]) == [4]


async def test_preview_saves_and_mails_nothing(secretary_client, secretary, mailer):
    await preview_file(secretary_client, MEMBER_FILE)

    assert list(await get_members(secretary_client)) == [secretary.display_name]
    assert mailer.messages == []


async def test_imported_member_has_role_goal_and_group(secretary_client):
    await import_file(secretary_client, MEMBER_FILE)

    anna = (await get_members(secretary_client))["Anna Berg"]
    assert (anna["role"], anna["monthlyGoalHours"], anna["groupName"]) == ("regular", 50, "North")


async def test_importing_twice_at_once_adds_and_invites_nobody_twice(secretary_client, mailer):
    results = await asyncio.gather(*(import_file(secretary_client, MEMBER_FILE) for _ in range(2)))

    assert sorted(result["memberCount"] for result in results) == [0, 2]
    assert len(mailer.messages) == 1


async def test_mail_outage_loses_no_member(secretary_client, mailer):
    mailer.is_available = False

    await import_file(secretary_client, MEMBER_FILE)

    assert (await get_members(secretary_client))["Anna Berg"]["accessStatus"] == "invitation_unsent"


async def test_name_matches_in_another_spelling(secretary_client, congregation, factory):
    await factory.create_member(congregation, display_name="Zoë O'Brien")

    preview = await preview_file(secretary_client, "Name\nZOE O\u2019BRIEN")

    assert [row["memberName"] for row in preview["existingRows"]] == ["Zoë O'Brien"]


async def test_removed_member_is_not_added_again(secretary_client, congregation, factory):
    await factory.create_member(congregation, display_name="Ben", active=False)

    assert (await import_file(secretary_client, "Name\nBen"))["memberCount"] == 0


async def test_same_name_with_another_address_is_a_second_member(secretary_client, member):
    text = (
        f"Name,Email\n{member.display_name},son@example.org\n{member.display_name},{member.email}"
    )

    assert get_row_numbers((await preview_file(secretary_client, text))["newRows"]) == [2]


@pytest.mark.parametrize(
    ("line", "expected"),
    [("Ben Berg,anna@example.org", "duplicate_email"), ("agnes holt", "duplicate_name")],
)
async def test_duplicate_within_the_file_is_faulty(secretary_client, line, expected):
    [row] = (await preview_file(secretary_client, MEMBER_FILE + line))["faultyRows"]

    assert (row["rowNumber"], row["fault"]) == (4, expected)


async def test_spellings_of_a_group_become_one(secretary_client, congregation, factory):
    await factory.create_member(congregation, group_name="North")

    preview = await preview_file(secretary_client, "Name,Group\nAnna,NORTH.\nBen,South\nEva,south")

    assert [row["groupName"] for row in preview["newRows"]] == ["North", "South", "South"]


async def test_import_past_the_member_limit_adds_nobody(secretary_client):
    text = "Name\n" + "".join(f"Person {index}\n" for index in range(2000))

    result = await import_file(secretary_client, text)

    assert result["code"] == "member_limit_exceeded"
    assert len(await get_members(secretary_client)) == 1
