"""Fills an empty database with two congregations, with dates relative to today."""

from collections.abc import Sequence
from datetime import datetime
from pathlib import Path
from random import Random

from pydantic import TypeAdapter
from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.congregations import CongregationSeed, MemberSeed, insert_congregation
from dev.sample_data.activity import build_entries, derive_figures, generate_figures
from dev.sample_data.contacts import SAMPLE_CONTACTS, build_contacts
from dev.sample_data.reports import build_report
from dev.sample_data.roster import INVITED_NAMES, PAPER_NAMES, build_roster
from dev.sample_data.talks import build_talks
from sheaf import models
from sheaf.admin_reports.closing import close_month
from sheaf.domain.enums import Role
from sheaf.domain.months import (
    add_months,
    get_first_day,
    get_local_date,
    get_local_month,
    list_months,
)
from sheaf.reports.schemas import ReportFigures
from sheaf.schemas import normalize_instant
from sheaf.sync.push import apply_push
from sheaf.sync.schemas import PushRequest
from sheaf.sync.timestamps import allocate_sync_timestamps

ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"
RIVERSIDE_CODE = "K7M2QD"
HILLTOP_CODE = "H4T9XB"
TIMEZONE = "Europe/London"
HISTORY_MONTH_COUNT = 14
GROUP_COUNT = 4
RANDOM_SEED = 1
# The login that has no records.
NEW_MEMBER_NAME = "Nina Petrova"


class Login(MemberSeed):
    congregation_code: str


def load_logins(congregation_code: str) -> list[MemberSeed]:
    logins = TypeAdapter(list[Login]).validate_json(ACCOUNTS_PATH.read_bytes())
    return [login for login in logins if login.congregation_code == congregation_code]


def list_past_months(now: datetime) -> list[str]:
    first_month = add_months(get_local_month(now, TIMEZONE), -HISTORY_MONTH_COUNT)
    return list_months(first_month, HISTORY_MONTH_COUNT)


def find_member(members: Sequence[models.Member], role: Role) -> models.Member:
    return next(member for member in members if member.role is role)


async def insert_synced_rows(
    database: AsyncSession, rows: Sequence[models.Report | models.Talk], now: datetime
) -> None:
    timestamps = await allocate_sync_timestamps(database, rows[0].congregation_id, len(rows), now)
    for row, timestamp in zip(rows, timestamps, strict=True):
        row.sync_timestamp = timestamp
    database.add_all(rows)


async def seed_records(
    database: AsyncSession,
    random: Random,
    member: models.Member,
    months: Sequence[str],
    now: datetime,
) -> dict[str, ReportFigures]:
    """Return the report figures that agree with the inserted records, by month."""
    today = get_local_date(now, TIMEZONE)
    first_date = get_first_day(member.first_report_month)
    entries = build_entries(random, member.reporting_role, first_date, today, now)
    contact_count = len(SAMPLE_CONTACTS) if member.role is Role.REGULAR else 2
    contacts, visits = build_contacts(contact_count, today, now)
    records = PushRequest(log_entries=entries, contacts=contacts, visits=visits)
    await apply_push(database, member, records, now)
    return derive_figures(entries, contacts, visits, months)


async def insert_riverside_members(
    database: AsyncSession, code: str, now: datetime
) -> list[models.Member]:
    member_seeds = load_logins(RIVERSIDE_CODE) + build_roster()
    for index, member_seed in enumerate(member_seeds):
        member_seed.group_name = f"Group {index % GROUP_COUNT + 1}"
        if member_seed.display_name != NEW_MEMBER_NAME:
            member_seed.first_report_month = list_past_months(now)[0]
    seed = CongregationSeed(name="Riverside", timezone=TIMEZONE, members=member_seeds)
    _, members = await insert_congregation(database, code, seed, now)
    for member in members:
        if member.display_name not in (*PAPER_NAMES, *INVITED_NAMES):
            member.first_signed_in_at = now
    return members


async def seed_riverside(database: AsyncSession, random: Random, code: str, now: datetime) -> None:
    """The previous month's report is missing for the logins and for one member on paper."""
    members = await insert_riverside_members(database, code, now)
    secretary = find_member(members, Role.SECRETARY)
    months = list_past_months(now)
    reports = []
    for member in members:
        if member.display_name == NEW_MEMBER_NAME:
            continue
        if member.has_password:
            figures = await seed_records(database, random, member, months, now)
        else:
            figures = {month: generate_figures(random, member.reporting_role) for month in months}
        if member.has_password or member.display_name == PAPER_NAMES[0]:
            del figures[months[-1]]
        reports += [
            build_report(random, member, secretary, month, figures[month], now) for month in figures
        ]
    await insert_synced_rows(database, [*reports, *build_talks(secretary, now)], now)
    for month in months[:-1]:
        await close_month(database, secretary.congregation, month, expected_totals=None, now=now)


async def seed_hilltop(database: AsyncSession, random: Random, now: datetime) -> None:
    """Three members, of whom one has submitted the previous month's report."""
    month = list_past_months(now)[-1]
    seed = CongregationSeed(name="Hilltop", timezone=TIMEZONE, members=load_logins(HILLTOP_CODE))
    for member_seed in seed.members:
        member_seed.first_report_month = month
    _, members = await insert_congregation(database, HILLTOP_CODE, seed, now)
    regular, secretary = find_member(members, Role.REGULAR), find_member(members, Role.SECRETARY)
    figures = await seed_records(database, random, regular, [month], now)
    report = build_report(random, regular, secretary, month, figures[month], now)
    await insert_synced_rows(database, [report], now)


async def seed_database(database: AsyncSession, now: datetime) -> None:
    """Do nothing if the database already has a congregation."""
    if await database.scalar(select(exists().select_from(models.Congregation))):
        return
    random = Random(RANDOM_SEED)
    await seed_riverside(database, random, RIVERSIDE_CODE, normalize_instant(now))
    await seed_hilltop(database, random, normalize_instant(now))
