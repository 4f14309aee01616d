"""How a member's submission combines with a report that the secretary entered."""

import pytest

from tests.admin_reports.requests import enter_report
from tests.payloads import EARLIER, build_report, send_report

AFTER_ENTRY = "2026-04-11T12:00:00.000Z"


@pytest.fixture(autouse=True)
async def entered_report(secretary_client, member):
    response = await enter_report(secretary_client, member, hours=7, handedInOn="2026-04-05")
    response.raise_for_status()


async def test_earlier_submission_is_superseded(member_client):
    response = await send_report(member_client, build_report(EARLIER))

    assert (response["outcome"], response["report"]["hours"]) == ("superseded", 7)


async def test_later_submission_replaces_the_entered_figures(member_client):
    report = (await send_report(member_client, build_report(AFTER_ENTRY)))["report"]

    assert (report["hours"], report["enteredByName"]) == (10, None)


async def test_later_submission_keeps_the_date_handed_in(member_client):
    report = (await send_report(member_client, build_report(AFTER_ENTRY)))["report"]

    assert report["submittedAt"].startswith("2026-04-05")
