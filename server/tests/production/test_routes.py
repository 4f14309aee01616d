from dev.router import create_dev_router
from tests.operations.matrix import OPENAPI_DOCUMENT


async def test_no_dev_route_exists(anonymous_client, clock, mailer):
    statuses = {
        (await anonymous_client.request(method, route.path)).status_code
        for route in create_dev_router(clock, mailer).routes
        for method in route.methods
    }

    assert statuses == {404}


async def test_operations_are_those_of_the_authorization_matrix(anonymous_client):
    assert (await anonymous_client.get("/openapi.json")).json() == OPENAPI_DOCUMENT
