from datetime import timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import delete, update

from sheaf import models
from sheaf.auth.sessions import create_session
from sheaf.domain.enums import SignInMethod


async def get_pull_result(client):
    response = await client.get("/sync/pull")
    return response.status_code, response.json().get("code")


async def commit_statement(database, statement):
    await database.execute(statement)
    await database.commit()


@pytest.mark.parametrize("header", ["", "Bearer", "Bearer not.a.token", "Basic dXNlcg=="])
async def test_malformed_authorization_is_refused(anonymous_client, header):
    anonymous_client.headers["Authorization"] = header

    assert await get_pull_result(anonymous_client) == (401, "invalid_token")


async def test_token_signed_with_another_secret_is_refused(
    anonymous_client, member, database, clock
):
    token = create_session(
        database, member, SignInMethod.PASSWORD, SecretStr("x" * 32), clock.get_now()
    )
    await database.commit()
    anonymous_client.headers["Authorization"] = f"Bearer {token}"

    assert await get_pull_result(anonymous_client) == (401, "invalid_token")


@pytest.mark.parametrize(
    ("day_count", "expected"), [(179, (200, None)), (180, (401, "invalid_token"))]
)
async def test_session_lasts_180_days(member_client, clock, day_count, expected):
    clock.advance_time(timedelta(days=day_count))

    assert await get_pull_result(member_client) == expected


async def test_logout_revokes_only_the_callers_session(member_client, member, create_client):
    other_client = await create_client(member)

    await member_client.post("/auth/logout")

    assert await get_pull_result(member_client) == (401, "invalid_token")
    assert await get_pull_result(other_client) == (200, None)


async def test_removal_holds_from_the_next_request(member_client, database):
    await commit_statement(database, update(models.Member).values(active=False))

    assert await get_pull_result(member_client) == (403, "not_a_member")


async def test_removed_member_can_log_out(member_client, database):
    await commit_statement(database, update(models.Member).values(active=False))

    assert (await member_client.post("/auth/logout")).status_code == 204


@pytest.mark.parametrize("day_count", [1, 365])
async def test_token_gets_member_deleted_after_the_purge(
    member_client, member, database, clock, day_count
):
    database.add(models.DeletionRequest(member_id=member.id, requested_at=clock.get_now()))
    await commit_statement(database, delete(models.Member))
    clock.advance_time(timedelta(days=day_count))

    assert await get_pull_result(member_client) == (401, "member_deleted")


async def test_member_missing_from_a_restored_backup_is_not_reported_deleted(
    member_client, database
):
    await commit_statement(database, delete(models.Member))

    assert await get_pull_result(member_client) == (401, "invalid_token")
