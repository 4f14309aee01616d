import pytest
from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient

from dev.router import create_dev_router

LOGIN = {"email": "ruth@example.org", "password": "a test password"}


@pytest.fixture
async def dev_client(context):
    app = FastAPI()
    app.state.context = context
    app.include_router(create_dev_router(context.clock, context.mailer))
    async with AsyncClient(transport=ASGITransport(app), base_url="http://localhost") as client:
        yield client


async def create_congregation(client, **member_fields):
    member = {"displayName": "Ruth", "role": "regular"} | LOGIN | member_fields
    return (await client.post("/dev/congregations", json={"members": [member]})).json()


async def test_clock_can_be_set(dev_client, clock):
    await dev_client.put("/dev/clock", json={"now": "2026-05-21T08:00:00Z"})

    assert clock.now().isoformat() == "2026-05-21T08:00:00+00:00"


@pytest.mark.parametrize(("role", "expected_status"), [("regular", 200), (None, 403)])
async def test_created_account_signs_in_if_it_has_a_role(
    dev_client, anonymous_client, role, expected_status
):
    code = (await create_congregation(dev_client, role=role))["code"]

    response = await anonymous_client.post("/auth/login", json=LOGIN | {"congregationCode": code})

    assert response.status_code == expected_status


@pytest.mark.parametrize(("fields", "expected"), [({}, 50), ({"monthlyGoalHours": None}, None)])
async def test_only_an_omitted_goal_takes_the_default(dev_client, fields, expected):
    [member] = (await create_congregation(dev_client, **fields))["members"]

    assert member["monthlyGoalHours"] == expected


async def test_address_can_be_reused_in_another_congregation(dev_client):
    await create_congregation(dev_client)

    [member] = (await create_congregation(dev_client))["members"]

    assert member["email"] == LOGIN["email"]


async def test_production_app_has_no_dev_routes(anonymous_client):
    assert (await anonymous_client.get("/dev/mail")).status_code == 404
