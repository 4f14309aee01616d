"""Schemathesis sends valid and invalid requests, generated from openapi.json, past the guards."""

import asyncio
from collections import Counter

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.operations.matrix import MATRIX, OK, OPENAPI_PATH

SCHEMA = schemathesis.openapi.from_path(OPENAPI_PATH)
# Otherwise most invalid requests would differ from a valid one only in their token.
SCHEMA.config.generation.update(with_security_parameters=False)
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
GUARD_CODES = {"invalid_token", "not_a_member", "secretary_required"}
QUICK_SETTINGS = settings(
    max_examples=12, derandomize=True, deadline=None, suppress_health_check=list(HealthCheck)
)
SOAK_SETTINGS = settings(QUICK_SETTINGS, max_examples=700, derandomize=False)


def send_generated_requests(operation_id, target_id, base_url, token, run_settings):
    """Return the error code of each response, or OK for a success."""
    operation = SCHEMA.find_operation_by_id(operation_id)
    cases = [operation.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode]
    headers = {"Authorization": f"Bearer {token}"}
    answers = []

    @run_settings
    @given(strategies.one_of(cases))
    def send_request(case):
        # A generated id would match no row.
        if target_id and case.meta.generation.mode.is_positive:
            case.path_parameters["id"] = str(target_id)
        response = case.call_and_validate(base_url=base_url, headers=headers, checks=CHECKS)
        answers.append(OK if response.status_code < 400 else response.json()["code"])

    send_request()
    return answers


@pytest.mark.parametrize("operation_id", MATRIX)
@pytest.mark.parametrize(
    "run_settings",
    [
        pytest.param(QUICK_SETTINGS, id="quick"),
        pytest.param(SOAK_SETTINGS, id="soak", marks=pytest.mark.soak),
    ],
)
async def test_every_answer_is_documented_and_no_server_error(
    operation_id, run_settings, scenario, factory, server_port, record_property
):
    row = MATRIX[operation_id]
    member = scenario.secretary if row.expected_answers["secretary"] == OK else scenario.publisher
    target_id = scenario.ids.get(row.target)
    base_url = f"http://127.0.0.1:{server_port}"
    token = await factory.create_token(member)

    answers = await asyncio.to_thread(
        send_generated_requests, operation_id, target_id, base_url, token, run_settings
    )

    record_property("request_count", len(answers))
    record_property("answers", dict(Counter(answers)))
    assert set(answers) - GUARD_CODES
