"""Builds valid request bodies, and calls the sync routes. Keyword arguments override fields."""

from io import BytesIO
from uuid import uuid4

from PIL import Image

EARLIER = "2026-04-10T09:00:00.000Z"
UPDATED_AT = "2026-04-10T10:00:00.000Z"
LATER = "2026-04-10T11:00:00.000Z"
LATEST = "2026-04-10T11:30:00.000Z"


def build_headers(token):
    return {"Authorization": f"Bearer {token}"}


def build_record(defaults, fields):
    return {"id": str(uuid4()), "updatedAt": UPDATED_AT, "deleted": False} | defaults | fields


def build_entry(**fields):
    defaults = {
        "date": "2026-04-09",
        "minutes": 150,
        "returnVisits": 1,
        "note": "Market square",
        "isCredit": False,
    }
    return build_record(defaults, fields)


def build_entries(entry_count):
    """These entries have no minutes, so any number of them fits one date."""
    return [build_entry(minutes=0) for _ in range(entry_count)]


def build_contact(**fields):
    defaults = {
        "label": "Tom Adeyemi",
        "address": "42 Hill Road",
        "photoId": None,
        "topics": ["Family life", "Prayer"],
        "nextVisitAt": "2026-04-16",
        "status": "active",
    }
    return build_record(defaults, fields)


def build_visit(contact, **fields):
    defaults = {
        "contactId": contact["id"],
        "date": "2026-04-09",
        "topic": "Why we suffer",
        "note": "Best on Saturdays",
    }
    return build_record(defaults, fields)


def build_month_setting(**fields):
    defaults = {
        "month": "2026-03",
        "assistantGoalHours": 15,
        "priorHours": None,
        "updatedAt": UPDATED_AT,
        "deleted": False,
    }
    return defaults | fields


def build_report(confirmed_at=UPDATED_AT, **fields):
    defaults = {
        "month": "2026-03",
        "status": "submitted",
        "participated": True,
        "hours": 10,
        "prefilledHours": 10,
        "creditHours": 0,
        "returnVisits": 4,
        "studies": 1,
        "comments": None,
        "reportingRole": "publisher",
        "submittedAt": confirmed_at,
        "updatedAt": confirmed_at,
    }
    return defaults | fields


def build_unsubmit(updated_at):
    return build_report(updated_at, status="draft", submittedAt=None)


def build_talk(**fields):
    defaults = {
        "date": "2026-04-12T14:00:00.000Z",
        "title": "Finding calm in anxious times",
        "speaker": "Daniel Brandt",
        "originCongregation": "Northgate",
        "updatedAt": UPDATED_AT,
    }
    return defaults | fields


async def push_records(client, **records):
    response = await client.post("/sync/push", json=records)
    return response.raise_for_status().json()


async def pull_records(client, since=0):
    response = await client.get("/sync/pull", params={"since": since})
    return response.raise_for_status().json()


async def send_report(client, report):
    response = await client.post("/reports", json=report)
    return response.raise_for_status().json()


def get_outcome(push_response, record):
    """Return the record's outcome, or its code if it was rejected."""
    key = record.get("id") or record["month"]
    [result] = [result for result in push_response["results"] if result["id"] == key]
    return result["code"] if result["outcome"] == "rejected" else result["outcome"]


def build_image(size=(40, 30), image_format="JPEG", mode="RGB", **save_options):
    output = BytesIO()
    Image.new(mode, size).save(output, image_format, **save_options)
    return output.getvalue()


async def upload_photo(client, photo_id, content):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return await client.post("/photos", data={"id": photo_id}, files=files)
