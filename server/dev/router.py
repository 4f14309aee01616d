"""Routes that control the fakes and create test data. Production has none of them."""

from random import Random
from uuid import UUID

from fastapi import APIRouter, status

from dev.congregations import CongregationSeed, insert_congregation
from dev.datasets.generator import Dataset, insert_dataset
from dev.datasets.sizes import DATASET_COUNTS, DatasetSize
from dev.fakes import FakeClock, FakeMailer
from dev.sample_data.seed import RANDOM_SEED, seed_riverside
from sheaf import models
from sheaf.auth.schemas import SignInResponse
from sheaf.auth.sessions import SESSION_LIFETIME, create_session
from sheaf.congregations.service import generate_code
from sheaf.dependencies import Context, Database, Now
from sheaf.domain.enums import SignInMethod
from sheaf.errors import ErrorCode, NotFoundError
from sheaf.jobs import run_all_jobs
from sheaf.mailer import MailMessage
from sheaf.members.locks import lock_member
from sheaf.members.schemas import Congregation, Member
from sheaf.schemas import Instant, Schema


class ClockState(Schema):
    now: Instant | None


class CreatedCongregation(Congregation):
    members: list[Member]


class DatasetRequest(Schema):
    size: DatasetSize
    seed: int = 1


class SessionSeed(Schema):
    member_id: UUID
    is_expired: bool = False


def create_dev_router(clock: FakeClock, mailer: FakeMailer) -> APIRouter:
    router = APIRouter(prefix="/dev", include_in_schema=False)

    @router.put("/clock")
    async def set_clock(request: ClockState) -> ClockState:
        """Stop the clock at `now`, or return it to the system time if that is null."""
        clock.set_time(request.now)
        return ClockState(now=clock.get_now())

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
        congregation, members = await insert_congregation(database, generate_code(), seed, now)
        return CreatedCongregation(
            **Congregation.model_validate(congregation).model_dump(),
            members=[Member.model_validate(member) for member in members],
        )

    @router.post("/sample-congregations")
    async def create_sample_congregation(database: Database, now: Now) -> str:
        """Create a copy of the sample congregation as of the clock's time, and return its code."""
        code = generate_code()
        await seed_riverside(database, Random(RANDOM_SEED), code, now)
        return code

    @router.post("/datasets")
    async def create_dataset(request: DatasetRequest, database: Database, now: Now) -> Dataset:
        """Create a congregation of generated data, and return its two logins."""
        return await insert_dataset(database, DATASET_COUNTS[request.size], request.seed, now)

    @router.post("/sessions")
    async def sign_in_without_password(
        seed: SessionSeed, database: Database, context: Context, now: Now
    ) -> SignInResponse:
        """Create a session without the cost of verifying a password hash."""
        member = await lock_member(database, models.Member.id == seed.member_id)
        if member is None:
            raise NotFoundError(ErrorCode.NOT_FOUND, "No member has this memberId.")
        created_at = now - SESSION_LIFETIME if seed.is_expired else now
        secret = context.settings.token_secret
        return SignInResponse(
            token=create_session(database, member, SignInMethod.PASSWORD, secret, created_at),
            member=Member.model_validate(member),
            congregation=Congregation.model_validate(member.congregation),
        )

    return router
