import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import select

from sheaf import models
from tests.mailbox import find_token, verify_mailed_link


@pytest.fixture
def request_link(anonymous_client, congregation):
    async def request_link(email, code=congregation.code):
        body = {"congregationCode": code, "email": email}
        return await anonymous_client.post("/auth/magic", json=body)

    return request_link


@pytest.fixture
async def message(request_link, member, mailer):
    await request_link(member.email)
    return mailer.messages[0]


async def test_link_signs_its_member_in(anonymous_client, member, message):
    response = await verify_mailed_link(anonymous_client, message)

    assert message.to == member.email
    assert response.json()["member"]["id"] == str(member.id)


async def test_link_carries_the_token_in_the_fragment(message):
    assert f"https://sheaf.example.org/link?language=en#{find_token(message.text)}" in message.text


async def test_token_is_stored_hashed(database, message):
    token_hash = await database.scalar(select(models.SignInToken.token_hash))

    assert len(token_hash) == 32
    assert find_token(message.text)[:4].encode() not in token_hash


async def test_typed_token_ignores_case_spacing_and_look_alike_digits(anonymous_client, message):
    typed_token = find_token(message.text).translate(str.maketrans("OIB-", "018 ")).lower()

    response = await anonymous_client.post("/auth/verify", json={"token": typed_token})

    assert response.status_code == 200


async def test_token_works_once_under_simultaneous_requests(anonymous_client, message):
    requests = [verify_mailed_link(anonymous_client, message) for _ in range(4)]

    responses = await asyncio.gather(*requests)

    assert sorted(response.status_code for response in responses) == [200, 401, 401, 401]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(899, 200), (900, 401)])
async def test_token_expires_after_15_minutes(
    anonymous_client, clock, message, age_seconds, expected_status
):
    clock.advance_time(timedelta(seconds=age_seconds))

    response = await verify_mailed_link(anonymous_client, message)

    assert response.status_code == expected_status


async def test_member_removed_after_the_mail_is_refused(
    anonymous_client, secretary_client, member, message
):
    await secretary_client.delete(f"/admin/members/{member.id}")

    response = await verify_mailed_link(anonymous_client, message)

    assert (response.status_code, response.json()["code"]) == (403, "not_a_member")


async def test_unknown_address_gets_the_same_answer_and_no_mail(request_link, member, mailer):
    known = await request_link(member.email)
    unknown = await request_link("nobody@example.org")

    assert (unknown.status_code, unknown.headers, unknown.text) == (202, known.headers, known.text)
    assert [message.to for message in mailer.messages] == [member.email]


async def test_another_congregations_code_sends_no_mail(request_link, factory, member, mailer):
    other_congregation = await factory.create_congregation()

    await request_link(member.email, other_congregation.code)

    assert mailer.messages == []


async def test_mail_outage_does_not_change_the_answer(request_link, member, mailer):
    mailer.is_available = False

    assert (await request_link(member.email)).status_code == 202


async def test_link_page_is_in_the_requested_language(anonymous_client):
    response = await anonymous_client.get("/link?language=es")

    assert "Abrir Sheaf" in response.text


async def test_fetching_the_link_does_not_consume_it(anonymous_client, message):
    [url] = [line for line in message.text.splitlines() if line.startswith("https://")]
    page = await anonymous_client.get(url)

    response = await verify_mailed_link(anonymous_client, message)

    assert (page.status_code, response.status_code) == (200, 200)
