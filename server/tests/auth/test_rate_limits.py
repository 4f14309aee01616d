import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.factories import PASSWORD

KNOWN_EMAIL = "ruth@example.org"
BOTH_EMAILS = [KNOWN_EMAIL, "nobody@example.org"]


@pytest.fixture(autouse=True)
async def member(factory, congregation):
    return await factory.create_member(congregation, email=KNOWN_EMAIL)


@pytest.fixture
def log_in(anonymous_client, congregation):
    async def log_in(password, email=KNOWN_EMAIL, code=congregation.code):
        body = {"congregationCode": code, "email": email, "password": password}
        return await anonymous_client.post("/auth/login", json=body)

    return log_in


@pytest.mark.parametrize("email", BOTH_EMAILS)
async def test_ten_failed_passwords_block_the_address(log_in, clock, email):
    failures = [await log_in("wrong", email) for _ in range(10)]
    clock.advance_time(timedelta(minutes=5))

    response = await log_in(PASSWORD, email)

    assert {failure.status_code for failure in failures} == {401}
    assert (response.status_code, response.headers["Retry-After"]) == (429, "600")


async def test_password_limit_ends_after_15_minutes(log_in, clock):
    for _ in range(10):
        await log_in("wrong")
    clock.advance_time(timedelta(minutes=15))

    assert (await log_in(PASSWORD)).status_code == 200


async def test_simultaneous_guesses_cannot_pass_the_limit(log_in):
    responses = await asyncio.gather(*(log_in("wrong") for _ in range(15)))

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 5}


async def test_successful_sign_ins_do_not_count(log_in):
    responses = [await log_in(PASSWORD) for _ in range(11)]

    assert {response.status_code for response in responses} == {200}


async def test_right_password_with_an_unknown_code_counts_as_a_failure(log_in):
    for _ in range(9):
        await log_in("wrong")
    await log_in(PASSWORD, code="NOCODE")

    assert (await log_in(PASSWORD)).status_code == 429


async def test_wrong_current_passwords_count_as_failures(member_client, log_in):
    body = {"currentPassword": "wrong", "newPassword": "a new password"}
    for _ in range(10):
        await member_client.put("/me/password", json=body)

    assert (await log_in(PASSWORD)).status_code == 429


@pytest.mark.parametrize("email", BOTH_EMAILS)
async def test_sixth_link_in_an_hour_is_refused(anonymous_client, congregation, email):
    body = {"congregationCode": congregation.code, "email": email}

    responses = [await anonymous_client.post("/auth/magic", json=body) for _ in range(6)]

    assert [response.status_code for response in responses] == [202] * 5 + [429]
    assert responses[-1].headers["Retry-After"] == "3600"
