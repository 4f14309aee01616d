import asyncio
from datetime import datetime, timedelta
from itertools import permutations

import pytest
from sqlalchemy import update

from sheaf import models
from tests.payloads import (
    EARLIER,
    LATER,
    LATEST,
    UPDATED_AT,
    build_report,
    build_unsubmit,
    pull_records,
    send_report,
)

AFTER_DEADLINE = datetime.fromisoformat("2026-04-23T12:00:00Z")


async def send_reports(client, *requests):
    """Return the last response."""
    return [await send_report(client, request) for request in requests][-1]


async def set_deadline_day(database, deadline_day):
    await database.execute(update(models.Congregation).values(deadline_day=deadline_day))
    await database.commit()


@pytest.mark.parametrize("order", list(permutations(range(2))))
async def test_latest_figures_and_earliest_submission_stay(member_client, clock, order):
    clock.set_time(AFTER_DEADLINE)
    requests = [
        build_report("2026-04-19T12:00:00.000Z", hours=10),
        build_report("2026-04-22T12:00:00.000Z", hours=12),
    ]

    report = (await send_reports(member_client, *(requests[index] for index in order)))["report"]

    assert (report["hours"], report["status"]) == (12, "received")
    assert report["submittedAt"] == "2026-04-19T12:00:00.000Z"


@pytest.mark.parametrize("updated_at", [EARLIER, UPDATED_AT])
async def test_other_figures_that_are_not_later_are_superseded(member_client, updated_at):
    response = await send_reports(member_client, build_report(), build_report(updated_at, hours=3))

    assert (response["outcome"], response["report"]["hours"]) == ("superseded", 10)


@pytest.mark.parametrize(
    "body", [build_report(), build_report("2026-04-11T12:00:00.000Z"), build_unsubmit(LATER)]
)
async def test_retry_after_the_deadline_gets_the_same_answer(member_client, clock, body):
    first_response = await send_report(member_client, body)
    clock.set_time(AFTER_DEADLINE)

    assert await send_report(member_client, body) == first_response


@pytest.mark.parametrize("order", list(permutations(range(2))))
async def test_unsubmit_leaves_a_draft_in_any_order(member_client, order):
    requests = [build_report(), build_unsubmit(LATER)]

    report = (await send_reports(member_client, *(requests[index] for index in order)))["report"]

    assert (report["status"], report["submittedAt"], report["receivedAt"]) == ("draft", None, None)


@pytest.mark.parametrize("order", list(permutations(range(3))))
async def test_submission_after_an_unsubmit_wins_in_any_order(member_client, order):
    requests = [build_report(), build_unsubmit(LATER), build_report(LATEST, hours=12)]

    report = (await send_reports(member_client, *(requests[index] for index in order)))["report"]

    assert (report["status"], report["hours"]) == ("received", 12)


async def test_retry_of_a_cancelled_submission_does_not_restore_its_time(member_client):
    requests = [build_report(), build_unsubmit(LATER), build_report(LATEST), build_report()]

    assert (await send_reports(member_client, *requests))["report"]["submittedAt"] == LATEST


async def test_unsubmit_that_arrives_after_the_deadline_is_superseded(member_client, clock):
    submitted = await send_report(member_client, build_report())
    clock.set_time(AFTER_DEADLINE)

    response = await send_report(member_client, build_unsubmit(LATER))

    assert response == {"outcome": "superseded", "report": submitted["report"]}


async def test_unsubmit_after_the_deadline_does_not_cancel_a_delayed_submission(
    member_client, clock
):
    clock.set_time(AFTER_DEADLINE)

    response = await send_reports(member_client, build_unsubmit(LATER), build_report())

    assert response["report"]["status"] == "received"


@pytest.mark.parametrize("confirmed_at", [EARLIER, LATER])
async def test_earlier_deadline_does_not_make_a_stored_report_late(
    member_client, database, confirmed_at
):
    await send_report(member_client, build_report())
    await set_deadline_day(database, 5)

    response = await send_report(member_client, build_report(confirmed_at))

    assert response["report"]["status"] == "received"


async def test_later_deadline_leaves_a_stored_report_late(member_client, database):
    await set_deadline_day(database, 5)
    await send_report(member_client, build_report())
    await set_deadline_day(database, 20)

    assert (await send_report(member_client, build_report(LATER)))["report"]["status"] == "late"


async def test_counted_month_survives_unsubmit_and_resubmission(
    member_client, member, factory, clock
):
    updated_at = clock.get_now() - timedelta(days=1)
    await factory.create_report(member, counted_month="2026-03", updated_at=updated_at)

    response = await send_reports(member_client, build_unsubmit(LATER), build_report(LATEST))

    assert (response["outcome"], response["report"]["countedMonth"]) == ("applied", "2026-03")


async def test_simultaneous_submissions_merge_into_one_report(member_client):
    requests = [build_report(instant) for instant in (LATER, EARLIER, LATEST, UPDATED_AT)]

    await asyncio.gather(*(send_report(member_client, request) for request in requests))

    [report] = (await pull_records(member_client))["reports"]
    assert (report["submittedAt"], report["updatedAt"]) == (EARLIER, LATEST)
