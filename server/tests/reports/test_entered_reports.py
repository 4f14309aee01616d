"""How a report that the secretary entered combines with the member's own."""

from datetime import datetime

import pytest

from sheaf.auth.sessions import load_session
from sheaf.reports import service
from sheaf.reports.schemas import ReportFigures
from tests.payloads import UPDATED_AT, build_report, pull_records, send_report

AHEAD_OF_SERVER = "2026-04-11T12:00:00.000Z"


@pytest.fixture
def enter_report(context, factory, member, secretary, member_client):
    """Returns a function that enters 7 hours for `member`, and returns the report as pulled."""

    async def enter_report(submitted_at=None):
        token, now = await factory.create_token(secretary), context.clock.now()
        figures = ReportFigures(participated=True, hours=7, return_visits=0, studies=0)
        async with context.session_factory.begin() as database:
            session = await load_session(database, token, context.settings.token_secret, now)
            await service.enter_report(
                database, session.member, member, "2026-03", figures, submitted_at, now
            )
        [report] = (await pull_records(member_client))["reports"]
        return report

    return enter_report


async def test_member_sees_who_entered_the_report(enter_report, secretary):
    assert (await enter_report())["enteredByName"] == secretary.display_name


async def test_correction_keeps_the_submission_time(enter_report, member_client):
    await send_report(member_client, build_report())

    assert (await enter_report())["submittedAt"] == UPDATED_AT


async def test_correction_clears_the_prefilled_hours(enter_report, member_client):
    await send_report(member_client, build_report())

    assert (await enter_report())["prefilledHours"] is None


async def test_correcting_the_date_can_make_a_report_late(enter_report, clock):
    await enter_report()
    clock.set_time(datetime.fromisoformat("2026-04-25T12:00:00Z"))

    assert (await enter_report(submitted_at=clock.now()))["status"] == "late"


async def test_retry_from_a_fast_clock_does_not_undo_a_correction(enter_report, member_client):
    await send_report(member_client, build_report(AHEAD_OF_SERVER))
    await enter_report()

    response = await send_report(member_client, build_report(AHEAD_OF_SERVER))

    assert (response["outcome"], response["report"]["hours"]) == ("superseded", 7)


async def test_later_submission_replaces_the_entered_report(enter_report, member_client):
    await enter_report()

    report = (await send_report(member_client, build_report(AHEAD_OF_SERVER)))["report"]

    assert (report["hours"], report["enteredByName"]) == (10, None)
