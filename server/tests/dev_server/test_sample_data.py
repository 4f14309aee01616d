import json

import pytest
from sqlalchemy import func, select

from dev.sample_data.seed import ACCOUNTS_PATH, seed_database
from sheaf import models
from tests.payloads import pull_records

LOGINS = json.loads(ACCOUNTS_PATH.read_text())


@pytest.fixture(autouse=True)
async def sample_data(database, clock):
    await seed_database(database, clock.get_now())
    await database.commit()


async def test_each_login_signs_in_with_its_role(anonymous_client):
    bodies = [(await anonymous_client.post("/auth/login", json=login)).json() for login in LOGINS]

    results = [body.get("code") or body["member"]["role"] for body in bodies]
    assert results == [login["role"] or "not_a_member" for login in LOGINS]


async def test_regular_has_reports_for_all_but_the_previous_month(anonymous_client):
    token = (await anonymous_client.post("/auth/login", json=LOGINS[0])).json()["token"]
    anonymous_client.headers["Authorization"] = f"Bearer {token}"

    months = [report["month"] for report in (await pull_records(anonymous_client))["reports"]]

    assert (len(months), months[0], months[-1]) == (13, "2025-02", "2026-02")


async def test_seeding_again_adds_nothing(database, clock):
    await seed_database(database, clock.get_now())

    assert await database.scalar(select(func.count(models.Member.id))) == 64 + 3
