import pytest

from sheaf import models
from tests.factories import PASSWORD


async def log_in(client, member, **fields):
    body = {
        "congregationCode": member.congregation.code,
        "email": member.email,
        "password": PASSWORD,
    }
    return await client.post("/auth/login", json=body | fields)


async def test_login_returns_the_member_and_the_congregation(anonymous_client, member):
    body = (await log_in(anonymous_client, member)).json()

    assert body["congregation"]["code"] == member.congregation.code
    assert body["member"] == {
        "id": str(member.id),
        "congregationId": str(member.congregation_id),
        "displayName": member.display_name,
        "email": member.email,
        "role": "publisher",
        "reportingRole": "publisher",
        "monthlyGoalHours": None,
        "roleHistory": [
            {"fromMonth": "2025-01", "reportingRole": "publisher", "monthlyGoalHours": None}
        ],
        "firstReportMonth": "2025-01",
        "groupName": None,
        "active": True,
        "createdAt": "2026-04-10T12:00:00.000Z",
        "language": "en",
        "hasPassword": True,
    }


async def test_code_and_email_ignore_case_and_surrounding_spaces(anonymous_client, member):
    response = await log_in(
        anonymous_client,
        member,
        congregationCode=f" {member.congregation.code.lower()} ",
        email=f" {member.email.upper()} ",
    )

    assert response.status_code == 200


@pytest.mark.parametrize(
    "fields",
    [{"password": "wrong"}, {"email": "unknown@example.org"}, {"congregationCode": "ZZZZZZ"}],
)
async def test_wrong_credentials_get_one_answer(anonymous_client, member, fields):
    response = await log_in(anonymous_client, member, **fields)

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "congregationCode, email or password is wrong.",
    }


async def test_account_without_a_password_cannot_log_in(anonymous_client, factory, congregation):
    account = await factory.create_account(password_hash=None)
    member = await factory.create_member(congregation, account=account)

    assert (await log_in(anonymous_client, member)).status_code == 401


async def test_account_of_another_congregation_is_not_a_member(anonymous_client, factory, member):
    other_congregation = await factory.create_congregation()

    response = await log_in(anonymous_client, member, congregationCode=other_congregation.code)

    assert (response.status_code, response.json()["code"]) == (403, "not_a_member")


async def test_removed_member_is_not_a_member(anonymous_client, factory, congregation):
    member = await factory.create_member(congregation, active=False)

    response = await log_in(anonymous_client, member)

    assert (response.status_code, response.json()["code"]) == (403, "not_a_member")


async def test_first_login_is_recorded(anonymous_client, factory, congregation, database, clock):
    member = await factory.create_member(congregation, first_signed_in_at=None)

    await log_in(anonymous_client, member)

    assert (await database.get(models.Member, member.id)).first_signed_in_at == clock.get_now()
