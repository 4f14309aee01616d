"""Inserts a congregation of a given size, with dates relative to today.

The seed determines every name, text and figure. Ids and the code are random, so that one database
can hold the same dataset twice.
"""

import secrets
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from faker import Faker
from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from dev.congregations import CongregationSeed, MemberSeed, insert_congregation
from dev.datasets.history import (
    build_report_rows,
    build_talk_rows,
    insert_closed_months,
    insert_rows,
)
from dev.datasets.records import RecordGenerator
from dev.datasets.sizes import DatasetCounts
from dev.sample_data.activity import derive_figures, generate_figures
from sheaf import models
from sheaf.congregations.service import generate_code
from sheaf.domain.enums import Role
from sheaf.domain.months import (
    add_months,
    get_first_day,
    get_local_date,
    get_local_month,
    list_months,
)
from sheaf.reports.schemas import ReportFigures
from sheaf.schemas import Schema, normalize_instant
from sheaf.sync.tables import CONTACTS, LOG_ENTRIES, VISITS
from sheaf.sync.timestamps import allocate_sync_timestamps

TIMEZONE = "Europe/London"
DEADLINE_DAY = 20
GROUP_SIZE = 20
ROLE_WEIGHTS = {Role.PUBLISHER: 80, Role.ASSISTANT: 7, Role.REGULAR: 13}
# The share of members whose report for the previous month is missing.
MISSING_SHARE = 0.2


class DatasetLogin(Schema):
    member_id: UUID
    congregation_code: str
    email: str
    password: str


class Dataset(Schema):
    """`member` owns the records. Neither login has reported for `open_month`, the previous one."""

    congregation_id: UUID
    open_month: str
    secretary: DatasetLogin
    member: DatasetLogin


def create_faker(seed: int) -> Faker:
    faker = Faker("en_GB", use_weighting=False)
    faker.seed_instance(seed)
    return faker


def choose_deadline_day(now: datetime) -> int:
    """Avoid today, or the scheduled job mails every missing member during a measurement."""
    is_today = get_local_date(now, TIMEZONE).day == DEADLINE_DAY
    return DEADLINE_DAY + 1 if is_today else DEADLINE_DAY


def generate_member_seeds(
    faker: Faker, count: int, code: str, first_month: str
) -> list[MemberSeed]:
    """The first two are the secretary and the owner of the records."""
    roles = faker.random.choices(list(ROLE_WEIGHTS), list(ROLE_WEIGHTS.values()), k=count - 2)
    return [
        MemberSeed(
            display_name=f"{faker.first_name()} {faker.last_name()}",
            email=f"member{index}.{code}@example.org",
            role=role,
            first_report_month=first_month,
            group_name=f"Group {index // GROUP_SIZE + 1}",
        )
        for index, role in enumerate([Role.SECRETARY, Role.REGULAR, *roles])
    ]


async def insert_records(
    database: AsyncSession,
    faker: Faker,
    member: models.Member,
    counts: DatasetCounts,
    months: Sequence[str],
    now: datetime,
) -> dict[str, ReportFigures]:
    """Return the report figures that agree with the inserted records, by month."""
    generator = RecordGenerator(faker, get_first_day(months[0]), now)
    entries = generator.generate_entries(counts.entries)
    contacts = generator.generate_contacts(counts.contacts)
    visits = generator.generate_visits(counts.visits, contacts)
    record_count = len(entries) + len(contacts) + len(visits)
    timestamps = iter(
        await allocate_sync_timestamps(database, member.congregation_id, record_count, now)
    )
    await LOG_ENTRIES.save_records(database, member.id, entries, timestamps)
    await CONTACTS.save_records(database, member.id, contacts, timestamps)
    await VISITS.save_records(database, member.id, visits, timestamps)
    return derive_figures(entries, contacts, visits, months)


async def insert_dataset(
    database: AsyncSession, counts: DatasetCounts, seed: int, now: datetime
) -> Dataset:
    faker, now = create_faker(seed), normalize_instant(now)
    code, password = generate_code(), secrets.token_urlsafe()
    months = list_months(add_months(get_local_month(now, TIMEZONE), -counts.months), counts.months)
    *closed_months, open_month = months

    member_seeds = generate_member_seeds(faker, counts.members, code, months[0])
    for member_seed in member_seeds[:2]:
        member_seed.password = password
    congregation_seed = CongregationSeed(
        name=faker.city(),
        deadline_day=choose_deadline_day(now),
        timezone=TIMEZONE,
        members=member_seeds,
    )
    congregation, members = await insert_congregation(database, code, congregation_seed, now)
    for member in members:
        member.first_signed_in_at = now
    secretary, owner = members[:2]

    owner_figures = await insert_records(database, faker, owner, counts, months, now)
    for month in months:
        is_closed = month != open_month
        reporters = members if is_closed else members[round(len(members) * MISSING_SHARE) :]
        figures = {
            member: generate_figures(faker.random, member.reporting_role) for member in reporters
        }
        if is_closed:
            figures[owner] = owner_figures[month]
        rows = build_report_rows(faker.random, month, figures, is_closed, now)
        await insert_rows(database, models.Report, congregation, rows, now)
    talk_rows = build_talk_rows(faker, secretary, now)
    await insert_rows(database, models.Talk, congregation, talk_rows, now)
    # Autovacuum would take up to a minute to give the query planner these statistics.
    await database.execute(text("ANALYZE"))
    await insert_closed_months(database, congregation, closed_months, now)

    secretary_login, owner_login = (
        DatasetLogin(
            member_id=member.id, congregation_code=code, email=member.email, password=password
        )
        for member in (secretary, owner)
    )
    return Dataset(
        congregation_id=congregation.id,
        open_month=open_month,
        secretary=secretary_login,
        member=owner_login,
    )
