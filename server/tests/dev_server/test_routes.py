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

    assert clock.get_now().isoformat() == "2026-05-21T08:00:00+00:00"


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


async def pull_small_dataset(dev_client, client, seed):
    dataset = (await dev_client.post("/dev/datasets", json={"size": "small", "seed": seed})).json()
    token = (await client.post("/auth/login", json=dataset["member"])).json()["token"]
    return (await client.get("/sync/pull", headers={"Authorization": f"Bearer {token}"})).json()


async def test_dataset_login_owns_the_records(dev_client, anonymous_client):
    page = await pull_small_dataset(dev_client, anonymous_client, seed=1)

    assert [len(page[name]) for name in ("logEntries", "contacts", "visits")] == [42, 10, 42]


@pytest.mark.parametrize(("second_seed", "is_equal"), [(1, True), (2, False)])
async def test_seed_determines_the_dataset(dev_client, anonymous_client, second_seed, is_equal):
    pages = [
        await pull_small_dataset(dev_client, anonymous_client, seed) for seed in (1, second_seed)
    ]

    first_notes, second_notes = ([visit["note"] for visit in page["visits"]] for page in pages)
    assert (first_notes == second_notes) is is_equal
