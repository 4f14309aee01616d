from sqlalchemy import update

from sheaf import models
from tests.payloads import pull_records


async def test_connection_that_served_a_get_still_rolls_back(context, member_client):
    # An empty pool makes every step below use the same connection.
    await context.engine.dispose()
    expected_name = (await pull_records(member_client))["congregation"]["name"]

    async with context.session_factory() as database:
        await database.execute(update(models.Congregation).values(name="Uncommitted"))
        await database.rollback()

    assert (await pull_records(member_client))["congregation"]["name"] == expected_name
