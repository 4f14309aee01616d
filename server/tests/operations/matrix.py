"""For each operation in openapi.json: a valid request, and the answer that each caller gets."""

import json
from pathlib import Path

from tests.factories import PASSWORD
from tests.operations.scenario import CONGREGATION_CODE, EMAIL, LINK_TOKEN, PHOTO_ID
from tests.payloads import build_entry, build_image, build_report, build_talk

OPENAPI_PATH = Path(__file__).parents[2] / "openapi.json"
OPENAPI_DOCUMENT = json.loads(OPENAPI_PATH.read_text())
ROUTES = {
    operation["operationId"]: (method, path)
    for path, operations in OPENAPI_DOCUMENT["paths"].items()
    for method, operation in operations.items()
}

OK = "ok"
SECRETARIES = ("secretary", "foreign secretary")
CALLERS = ("no token", "revoked token", "removed member", "publisher", *SECRETARIES)
EVERYONE = dict.fromkeys(CALLERS, OK)
ANY_SESSION = EVERYONE | {"no token": "invalid_token", "revoked token": "invalid_token"}
ANY_MEMBER = ANY_SESSION | {"removed member": "not_a_member"}
PHOTO_OWNER = ANY_MEMBER | dict.fromkeys(SECRETARIES, "not_found")
CONTACT_OWNER = ANY_MEMBER | dict.fromkeys(SECRETARIES, "contact_not_found")
# The foreign secretary's request acts on their own congregation.
ANY_SECRETARY = ANY_MEMBER | {"publisher": "secretary_required"}
SECRETARY_OF_MEMBER = ANY_SECRETARY | {"foreign secretary": "not_found"}
SECRETARY_OF_TALK = ANY_SECRETARY | {"foreign secretary": "not_owner"}

MONTH = {"month": "2026-03"}
YEAR = {"serviceYear": 2025}
ACCOUNT = {"congregationCode": CONGREGATION_CODE, "email": EMAIL}
MEMBER_FILE = {"file": b"Name\nAnna Berg\n"}
LATER_EDIT = {"updatedAt": "2026-04-11T00:00:00.000Z"}


class Row:
    """`target` is the key in `Scenario.ids` of the path's id. `options` go to httpx."""

    def __init__(self, expected_answers, target=None, **options):
        self.expected_answers = expected_answers
        self.target = target
        self.options = options


MATRIX = {
    "getHealth": Row(EVERYONE),
    "logIn": Row(EVERYONE, json=ACCOUNT | {"password": PASSWORD}),
    "requestMagicLink": Row(EVERYONE, json=ACCOUNT),
    "verifyLink": Row(EVERYONE, json={"token": LINK_TOKEN}),
    "logOut": Row(ANY_SESSION),
    "requestOwnDeletion": Row(ANY_SESSION),
    "updateProfile": Row(ANY_MEMBER, json={"language": "es"}),
    "setPassword": Row(ANY_MEMBER, json={"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    "pushRecords": Row(ANY_MEMBER, json={"logEntries": [build_entry()]}),
    "pullRecords": Row(ANY_MEMBER),
    "submitReport": Row(ANY_MEMBER, json=build_report() | LATER_EDIT),
    "uploadPhoto": Row(CONTACT_OWNER, data={"id": str(PHOTO_ID)}, files={"file": build_image()}),
    "downloadPhoto": Row(PHOTO_OWNER, "photo"),
    "saveTalk": Row(SECRETARY_OF_TALK, "talk", json=build_talk() | LATER_EDIT),
    "deleteTalk": Row(SECRETARY_OF_TALK, "talk", params=LATER_EDIT),
    "updateCongregation": Row(ANY_SECRETARY, json={"deadlineDay": 6}),
    "getAdminReports": Row(ANY_SECRETARY, params=MONTH),
    "getReportTrend": Row(ANY_SECRETARY, params=MONTH),
    "exportReports": Row(ANY_SECRETARY, params=MONTH),
    "exportMemberRecords": Row(ANY_SECRETARY, params=YEAR),
    "closeMonth": Row(ANY_SECRETARY, json={}),
    "reopenMonth": Row(ANY_SECRETARY),
    "sendReminders": Row(ANY_SECRETARY, json=MONTH),
    "listMembers": Row(ANY_SECRETARY),
    "createMember": Row(ANY_SECRETARY, json={"displayName": "Anna Berg"}),
    "previewMemberImport": Row(ANY_SECRETARY, files=MEMBER_FILE),
    "importMembers": Row(ANY_SECRETARY, files=MEMBER_FILE),
    "updateMember": Row(SECRETARY_OF_MEMBER, "publisher", json={"role": "secretary"}),
    "removeMember": Row(SECRETARY_OF_MEMBER, "publisher"),
    "resendInvitation": Row(SECRETARY_OF_MEMBER, "invited member"),
    "requestMemberDeletion": Row(SECRETARY_OF_MEMBER, "paper member"),
    "getMemberRecord": Row(SECRETARY_OF_MEMBER, "publisher", params=YEAR),
    "exportMemberRecord": Row(SECRETARY_OF_MEMBER, "publisher", params=YEAR),
    "enterReport": Row(
        SECRETARY_OF_MEMBER, "publisher", json=build_report(handedInOn="2026-04-05")
    ),
    "withdrawReport": Row(SECRETARY_OF_MEMBER, "publisher"),
}


async def call_operation(client, operation_id, scenario):
    method, path = ROUTES[operation_id]
    row = MATRIX[operation_id]
    url = path.format(id=scenario.ids.get(row.target), **MONTH)
    return await client.request(method, url, **row.options)
