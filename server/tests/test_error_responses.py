import pytest
from httpx import ASGITransport, AsyncClient

from sheaf.limits import MAX_BATCH_BODY_BYTES
from tests.payloads import build_contact, build_entries

JSON_HEADERS = {"Content-Type": "application/json"}


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.fixture
async def deferred_constraint(context):
    """Two entries for one date fail at commit, and not before."""
    async with context.engine.begin() as connection:
        await connection.exec_driver_sql(
            "ALTER TABLE log_entries ADD CONSTRAINT unique_date UNIQUE (date) INITIALLY DEFERRED"
        )
    yield
    async with context.engine.begin() as connection:
        await connection.exec_driver_sql("ALTER TABLE log_entries DROP CONSTRAINT unique_date")


async def test_unknown_path_is_not_found(anonymous_client):
    assert get_error(await anonymous_client.get("/unknown")) == (404, "not_found")


async def test_unsupported_method_names_the_allowed_one(anonymous_client):
    response = await anonymous_client.delete("/sync/push")

    assert get_error(response) == (405, "method_not_allowed")
    assert response.headers["Allow"] == "POST"


@pytest.mark.parametrize(
    ("content", "expected_error"),
    [(b"{", (422, "validation_failed")), (b'"\xff"', (400, "bad_request"))],
)
async def test_malformed_body_is_refused(member_client, content, expected_error):
    response = await member_client.post("/sync/push", content=content, headers=JSON_HEADERS)

    assert get_error(response) == expected_error


async def test_body_over_the_limit_is_refused(anonymous_client):
    response = await anonymous_client.post("/sync/push", content=bytes(MAX_BATCH_BODY_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")


async def test_chunked_body_over_the_limit_is_refused(anonymous_client):
    async def generate_chunks():
        for _ in range(3):
            yield bytes(MAX_BATCH_BODY_BYTES // 2)

    response = await anonymous_client.post("/sync/push", content=generate_chunks())

    assert get_error(response) == (413, "payload_too_large")


async def test_validation_error_does_not_echo_the_input(member_client):
    contact = dict.fromkeys(build_contact(), "§" * 600)

    response = await member_client.post("/sync/push", json={"contacts": [contact]})

    assert len(response.json()["fieldErrors"]) == len(contact)
    assert "§" not in response.text


async def test_at_most_1000_field_errors_are_listed(member_client):
    response = await member_client.post("/sync/push", json={"contacts": [{}] * 500})

    assert len(response.json()["fieldErrors"]) == 1000


async def test_failed_commit_is_not_acknowledged(app, member_client, deferred_constraint):
    request = member_client.build_request(
        "POST", "/sync/push", json={"logEntries": build_entries(2)}
    )

    async with AsyncClient(transport=ASGITransport(app, raise_app_exceptions=False)) as client:
        response = await client.send(request)

    assert get_error(response) == (500, "internal_error")
