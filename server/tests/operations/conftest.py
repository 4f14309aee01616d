import pytest

from tests.operations.scenario import create_scenario


@pytest.fixture
async def scenario(factory):
    return await create_scenario(factory)
