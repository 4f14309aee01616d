import json

import pytest

from tests.payloads import (
    build_contact,
    build_entries,
    build_entry,
    build_month_setting,
    pull_records,
    push_records,
)

BUILDERS = {
    "logEntries": build_entry,
    "contacts": build_contact,
    "monthSettings": build_month_setting,
}


@pytest.mark.parametrize(
    ("record_type", "field_name", "value"),
    [
        ("logEntries", "id", "not a UUID"),
        ("logEntries", "note", "NUL \x00"),
        ("logEntries", "note", "lone surrogate \ud800"),
        pytest.param("logEntries", "note", "x" * 2001, id="long note"),
        ("logEntries", "minutes", -15),
        ("logEntries", "minutes", 20),
        ("logEntries", "minutes", 1455),
        ("logEntries", "returnVisits", 2**31),
        ("logEntries", "date", "0001-01-01"),
        ("logEntries", "date", "2101-01-01"),
        ("logEntries", "updatedAt", "0001-01-01T00:00:00+14:00"),
        ("logEntries", "updatedAt", "2026-04-10T10:00:00"),
        pytest.param("contacts", "label", "x" * 201, id="long label"),
        pytest.param("contacts", "address", "x" * 501, id="long address"),
        ("contacts", "topics", ["topic"] * 51),
        ("contacts", "status", "unknown"),
        ("monthSettings", "month", "2026-13"),
        ("monthSettings", "month", "2026-03\n"),
        ("monthSettings", "assistantGoalHours", 20),
    ],
)
async def test_invalid_field_is_named_with_its_index(member_client, record_type, field_name, value):
    build_record = BUILDERS[record_type]
    body = {record_type: [build_record(), build_record(**{field_name: value})]}

    # httpx's own JSON encoder cannot write a lone surrogate.
    response = await member_client.post(
        "/sync/push", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422
    [field_error] = response.json()["fieldErrors"]
    assert field_error["path"] == f"{record_type}.1.{field_name}"


async def test_entry_needs_minutes_or_a_return_visit(member_client):
    body = {"logEntries": [build_entry(minutes=0, returnVisits=0)]}

    response = await member_client.post("/sync/push", json=body)

    assert [error["path"] for error in response.json()["fieldErrors"]] == ["logEntries.0"]


async def test_push_of_more_than_500_records_is_refused(member_client):
    body = {"logEntries": build_entries(500), "contacts": [build_contact()]}

    assert (await member_client.post("/sync/push", json=body)).status_code == 422


async def test_empty_push_has_no_results(member_client):
    assert (await push_records(member_client))["results"] == []


@pytest.mark.parametrize("since", [-1, 2**63, "text"])
async def test_invalid_cursor_is_refused(member_client, since):
    assert (await member_client.get("/sync/pull", params={"since": since})).status_code == 422


async def test_text_is_stored_unchanged(member_client):
    text = " <b>'Zoë'</b>\r\n=1+1 {\"a\", NULL} \\ 🌾 שלום "
    contact = build_contact(label=text, address=text, topics=[text, ""])

    await push_records(member_client, contacts=[contact])

    assert (await pull_records(member_client))["contacts"] == [contact]
