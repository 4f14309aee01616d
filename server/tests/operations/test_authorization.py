import pytest

from tests.operations.matrix import CALLERS, EVERYONE, MATRIX, OK, ROUTES, call_operation
from tests.operations.scenario import CONGREGATION_TEXT, OWNER_TEXT, SECRETARY_TEXT
from tests.snapshots import load_all_rows
from tests.sockets import connect_socket

AUTHENTICATED_OPERATION_IDS = [
    operation_id for operation_id, row in MATRIX.items() if row.expected_answers is not EVERYONE
]
READ_OPERATION_IDS = [
    operation_id for operation_id, (method, _) in ROUTES.items() if method == "get"
]


@pytest.fixture
async def token(caller, scenario, factory, anonymous_client):
    """The revoked token and the removed member are a secretary's, which would open the most."""
    congregation = scenario.secretary.congregation
    match caller:
        case "no token":
            return None
        case "publisher":
            member = scenario.publisher
        case "other publisher":
            member = await factory.create_member(congregation)
        case "secretary" | "revoked token":
            member = scenario.secretary
        case "removed member":
            member = await factory.create_member(congregation, "secretary", active=False)
        case "foreign secretary":
            member = await factory.create_member(await factory.create_congregation(), "secretary")
    token = await factory.create_token(member)
    if caller == "revoked token":
        await anonymous_client.post("/auth/logout", headers={"Authorization": f"Bearer {token}"})
    return token


@pytest.fixture
async def client(create_client, token):
    client = await create_client()
    if token is not None:
        client.headers["Authorization"] = f"Bearer {token}"
    return client


def test_every_operation_has_a_row():
    assert MATRIX.keys() == ROUTES.keys()


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("operation_id", MATRIX)
async def test_caller_gets_the_answer_in_the_matrix(client, caller, operation_id, scenario):
    response = await call_operation(client, operation_id, scenario)

    answer = OK if response.is_success else response.json()["code"]
    assert answer == MATRIX[operation_id].expected_answers[caller]


@pytest.mark.parametrize(
    ("caller", "expected_texts"),
    [
        ("publisher", [OWNER_TEXT, SECRETARY_TEXT, CONGREGATION_TEXT]),
        ("secretary", [SECRETARY_TEXT, CONGREGATION_TEXT]),
        ("other publisher", [CONGREGATION_TEXT]),
        ("removed member", []),
        ("foreign secretary", []),
    ],
)
async def test_caller_reads_only_what_is_meant_for_them(client, scenario, expected_texts):
    bodies = [
        (await call_operation(client, operation_id, scenario)).text
        for operation_id in READ_OPERATION_IDS
    ]

    stored_texts = (OWNER_TEXT, SECRETARY_TEXT, CONGREGATION_TEXT)
    assert [text for text in stored_texts if text in "".join(bodies)] == expected_texts


@pytest.mark.parametrize("operation_id", AUTHENTICATED_OPERATION_IDS)
async def test_foreign_secretary_changes_no_row(scenario, factory, create_client, operation_id):
    rows = await load_all_rows(factory.context.engine)
    secretary = await factory.create_member(await factory.create_congregation(), "secretary")

    await call_operation(await create_client(secretary), operation_id, scenario)

    assert rows <= await load_all_rows(factory.context.engine)


@pytest.mark.parametrize("caller", ["publisher", "secretary"])
async def test_no_response_is_cacheable(client, scenario):
    responses = [
        await call_operation(client, operation_id, scenario) for operation_id in READ_OPERATION_IDS
    ]

    assert {response.headers.get("Cache-Control") for response in responses} == {"no-store"}


@pytest.mark.parametrize("caller", ["revoked token", "removed member"])
async def test_socket_refuses_the_caller(server_port, token):
    async with connect_socket(server_port) as socket:
        await socket.send_message(type="authenticate", token=token)

        assert await socket.receive_close_code() == 4401


@pytest.mark.parametrize("caller", ["secretary", "foreign secretary"])
async def test_socket_reveals_no_write_of_the_publisher(
    server_port, token, client, scenario, create_client
):
    async with connect_socket(server_port) as socket:
        await socket.authenticate_session(token)
        await socket.send_message(type="register", token="phone")

        await call_operation(await create_client(scenario.publisher), "pushRecords", scenario)

        # Messages arrive in commit order, so a change notification would precede this reminder.
        await call_operation(client, "sendReminders", scenario)
        assert (await socket.receive_message())["type"] == "push"
