import pytest


@pytest.fixture
def operations(app):
    return [operation for path in app.openapi()["paths"].values() for operation in path.values()]


def test_every_error_has_the_shared_body(operations):
    references = {
        response["content"]["application/json"]["schema"]["$ref"]
        for operation in operations
        for status, response in operation["responses"].items()
        if int(status) >= 400
    }

    assert references == {
        "#/components/schemas/ErrorResponse",
        "#/components/schemas/ValidationErrorResponse",
    }


def test_every_authenticated_operation_describes_401(operations):
    undescribed_ids = [
        operation["operationId"]
        for operation in operations
        if "security" in operation and "401" not in operation["responses"]
    ]

    assert undescribed_ids == []


def test_component_names_are_plain_class_names(app):
    names = app.openapi()["components"]["schemas"]

    assert [name for name in names if "__" in name or "-" in name] == []
