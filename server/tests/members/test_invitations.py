import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from sheaf import models
from tests.factories import PASSWORD
from tests.mailbox import verify_mailed_link

INVITATION = {"displayName": "Ben Castillo", "email": "ben@example.org"}


@pytest.fixture
async def member_url(secretary_client):
    """The URL of a member who is invited and has not signed in."""
    response = await secretary_client.post("/admin/members", json=INVITATION)
    return f"/admin/members/{response.json()['id']}"


@pytest.fixture
async def other_congregation_member(factory):
    return await factory.create_member(await factory.create_congregation(), language="fr")


async def test_accepted_invitation_marks_the_member_joined(
    anonymous_client, secretary_client, mailer
):
    created = await secretary_client.post("/admin/members", json=INVITATION)

    await verify_mailed_link(anonymous_client, mailer.messages[0])

    listed = (await secretary_client.get("/admin/members")).json()[0]
    assert (created.json()["accessStatus"], listed["accessStatus"]) == ("invited", "joined")


async def test_invitation_is_in_the_inviters_language(secretary_client, mailer):
    await secretary_client.patch("/me", json={"language": "es"})

    await secretary_client.post("/admin/members", json=INVITATION)

    assert mailer.messages[0].subject == "Únete a Riverside en Sheaf"


@pytest.mark.parametrize(("age_hours", "expected_status"), [(167, 200), (168, 401)])
async def test_invitation_expires_after_7_days(
    anonymous_client, member_url, mailer, clock, age_hours, expected_status
):
    clock.advance_time(timedelta(hours=age_hours))

    response = await verify_mailed_link(anonymous_client, mailer.messages[0])

    assert response.status_code == expected_status


async def test_mail_outage_keeps_the_member_for_a_resend(secretary_client, mailer):
    mailer.is_available = False
    created = (await secretary_client.post("/admin/members", json=INVITATION)).json()
    mailer.is_available = True

    resent = (await secretary_client.post(f"/admin/members/{created['id']}/invitation")).json()

    assert (created["accessStatus"], resent["accessStatus"]) == ("invitation_unsent", "invited")


async def test_failed_resend_is_visible(secretary_client, member_url, mailer):
    mailer.is_available = False

    response = await secretary_client.post(f"{member_url}/invitation")

    assert response.json()["accessStatus"] == "invitation_unsent"


async def test_sixth_invitation_in_an_hour_is_refused(secretary_client, member_url):
    responses = [await secretary_client.post(f"{member_url}/invitation") for _ in range(5)]

    assert [response.status_code for response in responses] == [200] * 4 + [429]


async def test_joined_member_cannot_be_invited(secretary_client, member):
    response = await secretary_client.post(f"/admin/members/{member.id}/invitation")

    assert response.json()["code"] == "member_not_invitable"


async def test_address_of_an_existing_member_is_refused(secretary_client, member):
    body = INVITATION | {"email": member.email.upper()}

    response = await secretary_client.post("/admin/members", json=body)

    assert (response.status_code, response.json()["code"]) == (409, "email_in_use")


async def test_corrected_address_replaces_the_invitation(
    anonymous_client, secretary_client, member_url, mailer
):
    await secretary_client.patch(member_url, json={"email": "benito@example.org"})

    statuses = {
        message.to: (await verify_mailed_link(anonymous_client, message)).status_code
        for message in mailer.messages
    }
    assert statuses == {"ben@example.org": 401, "benito@example.org": 200}


async def test_cleared_address_is_not_kept(secretary_client, secretary, member_url, database):
    await secretary_client.patch(member_url, json={"email": None})

    assert list(await database.scalars(select(models.Account.email))) == [secretary.email]


@pytest.mark.parametrize("email", ["other@example.org", None])
async def test_address_is_locked_after_the_first_sign_in(secretary_client, member, email):
    response = await secretary_client.patch(f"/admin/members/{member.id}", json={"email": email})

    assert (response.status_code, response.json()["code"]) == (409, "member_already_joined")


async def test_answer_does_not_reveal_another_membership(
    secretary_client, other_congregation_member
):
    new = await secretary_client.post("/admin/members", json=INVITATION)
    shared = await secretary_client.post(
        "/admin/members", json=INVITATION | {"email": other_congregation_member.email}
    )

    identity = {"id": None, "email": None}
    assert shared.json() | identity == new.json() | identity


async def test_address_change_leaves_a_shared_account_intact(
    anonymous_client, secretary_client, member_url, other_congregation_member
):
    await secretary_client.patch(member_url, json={"email": other_congregation_member.email})
    await secretary_client.patch(member_url, json={"email": "other@example.org"})

    body = {
        "congregationCode": other_congregation_member.congregation.code,
        "email": other_congregation_member.email,
        "password": PASSWORD,
    }
    assert (await anonymous_client.post("/auth/login", json=body)).status_code == 200


async def test_sign_in_and_address_change_cannot_both_succeed(
    anonymous_client, secretary_client, member_url, mailer, other_congregation_member
):
    change, sign_in = await asyncio.gather(
        secretary_client.patch(member_url, json={"email": other_congregation_member.email}),
        verify_mailed_link(anonymous_client, mailer.messages[0]),
    )

    assert (change.status_code, sign_in.status_code) in [(200, 401), (409, 200)]
