import asyncio
from datetime import timedelta

import pytest

from sheaf.auth import rate_limits
from sheaf.auth.passwords import verify_password
from sheaf.domain.enums import SignInMethod
from tests.factories import PASSWORD
from tests.payloads import build_headers

NEW_PASSWORD = "a brand new password"
CHANGE_REQUEST = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}


async def test_language_applies_to_later_mail(member_client, member, congregation, mailer):
    await member_client.patch("/me", json={"language": "de"})

    body = {"congregationCode": congregation.code, "email": member.email}
    await member_client.post("/auth/magic", json=body)

    assert mailer.messages[0].subject == "Dein Anmeldelink für Sheaf"


async def test_changed_password_signs_in(member_client, member, congregation):
    await member_client.put("/me/password", json=CHANGE_REQUEST)

    body = {"congregationCode": congregation.code, "email": member.email, "password": NEW_PASSWORD}
    assert (await member_client.post("/auth/login", json=body)).status_code == 200


async def test_first_password_needs_no_current_one(factory, congregation, create_client):
    account = await factory.create_account(password_hash=None)
    client = await create_client(await factory.create_member(congregation, account=account))

    response = await client.put("/me/password", json={"newPassword": NEW_PASSWORD})

    assert response.json()["hasPassword"] is True


@pytest.mark.parametrize(
    ("current_password", "expected_code"),
    [(None, "current_password_required"), ("wrong", "wrong_password")],
)
async def test_change_requires_the_current_password(member_client, current_password, expected_code):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}

    response = await member_client.put("/me/password", json=body)

    assert (response.status_code, response.json()["code"]) == (403, expected_code)


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(59, 200), (60, 403)])
async def test_link_session_can_replace_a_forgotten_password_for_an_hour(
    anonymous_client, factory, member, clock, age_minutes, expected_status
):
    headers = build_headers(await factory.create_token(member, SignInMethod.LINK))
    clock.advance_time(timedelta(minutes=age_minutes))

    response = await anonymous_client.put(
        "/me/password", json={"newPassword": NEW_PASSWORD}, headers=headers
    )

    assert response.status_code == expected_status


async def test_short_password_is_refused(member_client):
    response = await member_client.put(
        "/me/password", json=CHANGE_REQUEST | {"newPassword": "seven77"}
    )

    assert response.json()["fieldErrors"][0]["path"] == "newPassword"


async def test_change_revokes_the_accounts_other_sessions(
    factory, create_client, member, member_client, secretary_client
):
    other_congregation = await factory.create_congregation()
    other_membership = await factory.create_member(other_congregation, account=member.account)
    revoked_clients = [await create_client(member), await create_client(other_membership)]

    await member_client.put("/me/password", json=CHANGE_REQUEST)

    clients = [*revoked_clients, member_client, secretary_client]
    statuses = [(await client.get("/sync/pull?since=0")).status_code for client in clients]
    assert statuses == [401, 401, 200, 200]


async def test_sign_in_that_overlaps_a_reset_does_not_outlive_it(
    anonymous_client, factory, member, congregation, monkeypatch
):
    link_headers = build_headers(await factory.create_token(member, SignInMethod.LINK))
    reset = anonymous_client.put(
        "/me/password", json={"newPassword": NEW_PASSWORD}, headers=link_headers
    )
    reset_tasks = []

    async def verify_during_reset(password, password_hash):
        reset_tasks.append(asyncio.create_task(reset))
        await asyncio.wait(reset_tasks, timeout=2)
        return await verify_password(password, password_hash)

    monkeypatch.setattr(rate_limits, "verify_password", verify_during_reset)
    body = {"congregationCode": congregation.code, "email": member.email, "password": PASSWORD}

    token = (await anonymous_client.post("/auth/login", json=body)).json()["token"]
    await asyncio.gather(*reset_tasks)

    response = await anonymous_client.get("/sync/pull?since=0", headers=build_headers(token))
    assert response.status_code == 401
