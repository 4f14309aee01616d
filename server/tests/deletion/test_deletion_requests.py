import pytest

from tests.mailbox import verify_mailed_link


async def test_request_is_stored_open(member_client):
    request = (await member_client.post("/deletion-requests")).json()

    assert (request["status"], request["requestedAt"]) == ("open", "2026-04-10T12:00:00.000Z")


async def test_request_ends_the_members_other_sessions(member_client, create_client, member):
    other_client = await create_client(member)

    await member_client.post("/deletion-requests")

    response = await other_client.get("/sync/pull?since=0")
    assert (response.status_code, response.json()["code"]) == (401, "member_deleted")


async def test_request_revokes_mailed_links(member_client, member, congregation, mailer):
    body = {"congregationCode": congregation.code, "email": member.email}
    await member_client.post("/auth/magic", json=body)

    await member_client.post("/deletion-requests")

    assert (await verify_mailed_link(member_client, mailer.messages[0])).status_code == 401


async def test_removed_member_can_request_deletion(member_client, member, secretary_client):
    await secretary_client.delete(f"/admin/members/{member.id}")

    assert (await member_client.post("/deletion-requests")).status_code == 201


async def test_secretary_without_other_members_can_request_deletion(secretary_client):
    assert (await secretary_client.post("/deletion-requests")).status_code == 201


async def test_secretary_cannot_restore_the_member(member_client, member, secretary_client):
    await member_client.post("/deletion-requests")

    response = await secretary_client.patch(f"/admin/members/{member.id}", json={"active": True})

    assert response.status_code == 404


async def test_address_cannot_be_invited_before_the_purge(member_client, member, secretary_client):
    await member_client.post("/deletion-requests")

    body = {"displayName": "Ruth", "email": member.email}
    response = await secretary_client.post("/admin/members", json=body)

    assert response.json()["code"] == "deletion_pending"


@pytest.mark.parametrize(
    ("columns", "expected_status"), [({"active": False}, 201), ({"account": None}, 201), ({}, 409)]
)
async def test_secretary_files_a_request_only_for_a_removed_or_paper_member(
    factory, congregation, secretary_client, columns, expected_status
):
    member = await factory.create_member(congregation, **columns)

    response = await secretary_client.post(f"/admin/members/{member.id}/deletion-request")

    assert response.status_code == expected_status
