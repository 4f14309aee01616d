"""Routes that control the fakes and create test data. Production has none of them."""

import secrets

from fastapi import APIRouter, status

from dev.congregations import CongregationSeed, insert_congregation
from dev.fakes import FakeClock, FakeMailer
from sheaf.dependencies import Context, Database, Now
from sheaf.jobs import run_all_jobs
from sheaf.mailer import MailMessage
from sheaf.members.schemas import Congregation, Member
from sheaf.schemas import Instant, Schema


class ClockState(Schema):
    now: Instant | None


class CreatedCongregation(Congregation):
    members: list[Member]


def create_dev_router(clock: FakeClock, mailer: FakeMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.put("/clock")
    async def set_clock(request: ClockState) -> ClockState:
        """Stop the clock at `now`, or return it to the system time if that is null."""
        clock.set_time(request.now)
        return ClockState(now=clock.now())

    @router.get("/mail")
    async def list_mail() -> list[MailMessage]:
        """Return every message since start-up, oldest first."""
        return mailer.messages

    @router.post("/jobs/run", status_code=status.HTTP_204_NO_CONTENT)
    async def run_jobs(context: Context) -> None:
        """Run every scheduled job once, at the clock's time."""
        await run_all_jobs(context)

    @router.post("/congregations")
    async def create_congregation(
        seed: CongregationSeed, database: Database, now: Now
    ) -> CreatedCongregation:
        """Create a congregation with a random code."""
        code = secrets.token_hex(3).upper()
        congregation, members = await insert_congregation(database, code, seed, now)
        return CreatedCongregation(
            **Congregation.model_validate(congregation).model_dump(),
            members=[Member.model_validate(member) for member in members],
        )

    return router
