"""Input past a limit, and the costliest input within them, sent to a server with a memory cap."""

import asyncio
import re
import resource
import sys
from pathlib import Path
from uuid import uuid4

import pytest

from tests.payloads import (
    LATER,
    build_contact,
    build_entries,
    build_entry,
    build_image,
    build_report,
    build_talk,
    build_visit,
    pull_records,
    push_records,
    upload_photo,
)

pytestmark = pytest.mark.skipif(sys.platform != "linux", reason="prlimit exists only on Linux")

MEGABYTE = 1024 * 1024
MEMORY_CAP_BYTES = 512 * MEGABYTE
PHOTO_ID = str(uuid4())
# Unicode normalization sorts these two accents, in quadratic time.
UNSORTED_ACCENTS = "\u0301\u0316"


def build_push(**records):
    return {"method": "POST", "url": "/sync/push", "json": records}


def build_upload(content):
    return {
        "method": "POST",
        "url": "/photos",
        "data": {"id": PHOTO_ID},
        "files": {"file": content},
    }


def build_import(rows):
    content = f"\ufeffName\n{rows}".encode()
    return {"method": "POST", "url": "/admin/member-imports", "files": {"file": content}}


def list_names(name_count):
    return "".join(f"Person {index}\n" for index in range(name_count))


# Maps a case to its expected error code and a function that builds its request.
REFUSALS = {
    "body over 2 MB": ("payload_too_large", lambda: build_push(padding="x" * 2 * MEGABYTE)),
    "sign-in body over 64 KB": (
        "payload_too_large",
        lambda: {"method": "POST", "url": "/auth/login", "json": {"padding": [{}] * 30_000}},
    ),
    "photo over 10 MB": ("payload_too_large", lambda: build_upload(bytes(10 * MEGABYTE))),
    "photo over 40 megapixels": (
        "invalid_photo",
        lambda: build_upload(build_image((8000, 5001), "PNG", "1")),
    ),
    "progressive photo over 20 megapixels": (
        "invalid_photo",
        lambda: build_upload(build_image((5000, 4001), "JPEG", "L", progressive=True)),
    ),
    "photo over 65,535 pixels high": (
        "invalid_photo",
        lambda: build_upload(build_image((1, 65_536), "PNG", "1")),
    ),
    "501 records": ("validation_failed", lambda: build_push(logEntries=build_entries(501))),
    "600,000 empty records": ("validation_failed", lambda: build_push(logEntries=[{}] * 600_000)),
    "25,000 invalid topics": (
        "validation_failed",
        lambda: build_push(contacts=[build_contact(topics=[0] * 50)] * 500),
    ),
    "51 topics": (
        "validation_failed",
        lambda: build_push(contacts=[build_contact(topics=["Hope"] * 51)]),
    ),
    "label": ("validation_failed", lambda: build_push(contacts=[build_contact(label="x" * 201)])),
    "address": (
        "validation_failed",
        lambda: build_push(contacts=[build_contact(address="x" * 501)]),
    ),
    "topic": (
        "validation_failed",
        lambda: build_push(visits=[build_visit(build_contact(), topic="x" * 201)]),
    ),
    "note": ("validation_failed", lambda: build_push(logEntries=[build_entry(note="x" * 2001)])),
    "date before 2000": (
        "validation_failed",
        lambda: build_push(logEntries=[build_entry(date="1999-12-31")]),
    ),
    "date after 2100": (
        "validation_failed",
        lambda: build_push(logEntries=[build_entry(date="2101-01-01")]),
    ),
    "title": (
        "validation_failed",
        lambda: {"method": "PUT", "url": f"/talks/{uuid4()}", "json": build_talk(title="x" * 201)},
    ),
    "comments": (
        "validation_failed",
        lambda: {"method": "POST", "url": "/reports", "json": build_report(comments="x" * 2001)},
    ),
    "member 2,001": ("member_limit_exceeded", lambda: build_import(list_names(2000))),
    "file of 100,000 names": ("import_too_many_rows", lambda: build_import(list_names(100_000))),
    "file of empty rows": ("import_too_many_rows", lambda: build_import("\n" * 2_000_000)),
    "file of accents": (
        "import_too_many_rows",
        lambda: build_import(f"A{UNSORTED_ACCENTS * 30_000}\n" * 15 + list_names(2000)),
    ),
}
LARGEST_PHOTOS = {
    "PNG": lambda: build_image((8000, 5000), "PNG", "RGBA"),
    "narrow PNG": lambda: build_image((610, 65_535), "PNG", "RGBA"),
    "JPEG": lambda: build_image((8000, 5000)),
    "progressive JPEG": lambda: build_image((5000, 4000), mode="CMYK", progressive=True),
}


@pytest.fixture(autouse=True)
def cap_memory(server):
    resource.prlimit(server.process.pid, resource.RLIMIT_DATA, (MEMORY_CAP_BYTES, MEMORY_CAP_BYTES))


def read_peak_megabytes(server):
    status = Path(f"/proc/{server.process.pid}/status").read_text()
    return int(re.search(r"VmHWM:\s*(\d+) kB", status)[1]) // 1024


async def push_entries_past_the_daily_limit(client):
    """Each of the 500 edits is rejected, and each rejection changes the date's total."""
    entries = build_entries(500)
    await push_records(client, logEntries=entries)
    await push_records(client, logEntries=[build_entry(minutes=1440)])
    edits = [entry | {"minutes": 15, "updatedAt": LATER} for entry in entries]
    return await client.request(**build_push(logEntries=edits))


@pytest.mark.parametrize("case", REFUSALS)
async def test_input_past_a_limit_is_refused(secretary_client, case):
    expected_code, build_request = REFUSALS[case]

    response = await secretary_client.request(**build_request())

    assert response.json()["code"] == expected_code


@pytest.mark.soak
@pytest.mark.parametrize("case", REFUSALS)
async def test_refusal_takes_less_than_a_second(secretary_client, case, record_property):
    _, build_request = REFUSALS[case]

    response = await secretary_client.request(**build_request())

    record_property("seconds", response.elapsed.total_seconds())
    assert response.elapsed.total_seconds() < 1


async def test_500_entries_past_the_daily_limit_are_rejected(member_client):
    response = await push_entries_past_the_daily_limit(member_client)

    codes = [result["code"] for result in response.json()["results"]]
    assert codes == ["daily_limit_exceeded"] * 500


@pytest.mark.soak
async def test_rejecting_500_entries_takes_less_than_a_second(member_client, record_property):
    response = await push_entries_past_the_daily_limit(member_client)

    record_property("seconds", response.elapsed.total_seconds())
    assert response.elapsed.total_seconds() < 1


async def test_deeply_nested_json_is_refused(member_client):
    response = await member_client.post(
        "/sync/push", content="[" * MEGABYTE, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "bad_request"


@pytest.mark.parametrize(
    ("photo", "upload_count"),
    [("PNG", 2), *(pytest.param(photo, 8, marks=pytest.mark.soak) for photo in LARGEST_PHOTOS)],
)
async def test_simultaneous_largest_photos_and_sign_ins_fit_in_memory(
    server, member_client, photo, upload_count, record_property
):
    await push_records(member_client, contacts=[build_contact(photoId=PHOTO_ID)])
    content = LARGEST_PHOTOS[photo]()
    credentials = [
        {"congregationCode": "K7M3QD", "email": f"{index}@example.org", "password": "wrong"}
        for index in range(upload_count * 2)
    ]

    responses = await asyncio.gather(
        *(upload_photo(member_client, PHOTO_ID, content) for _ in range(upload_count)),
        *(member_client.post("/auth/login", json=body) for body in credentials),
    )

    record_property("peak_megabytes", read_peak_megabytes(server))
    statuses = [response.status_code for response in responses]
    assert statuses == [204] * upload_count + [401] * len(credentials)


@pytest.mark.soak
async def test_page_of_the_largest_contacts_fits_in_memory(server, member_client, record_property):
    fields = {"label": "🌾" * 200, "address": "🌾" * 500, "topics": ["🌾" * 200] * 50}
    for _ in range(25):
        await push_records(member_client, contacts=[build_contact(**fields) for _ in range(40)])

    page = await pull_records(member_client)

    record_property("peak_megabytes", read_peak_megabytes(server))
    assert len(page["contacts"]) == 250
