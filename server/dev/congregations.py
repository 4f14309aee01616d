"""Inserts a congregation with ready-made logins, for the sample data and end-to-end tests."""

from datetime import datetime

from passlib.context import CryptContext
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.domain.deadlines import get_next_due_month
from sheaf.domain.enums import Role
from sheaf.domain.roles import DEFAULT_GOAL_HOURS, RolePeriod, resolve_reporting_role
from sheaf.schemas import (
    DeadlineDay,
    EmailAddress,
    Hours,
    Month,
    Name,
    Password,
    Schema,
    TimezoneName,
)


class MemberSeed(Schema):
    """A member has joined if `password` is set, is invited if only `email` is, else is on paper."""

    display_name: Name
    email: EmailAddress | None = None
    password: Password | None = None
    # None creates an account that is no member.
    role: Role | None
    # Omit it for the role's default; null is no goal.
    monthly_goal_hours: Hours | None = None
    first_report_month: Month | None = None
    group_name: Name | None = None


class CongregationSeed(Schema):
    name: Name = "Riverside"
    deadline_day: DeadlineDay = 20
    timezone: TimezoneName = "America/New_York"
    members: list[MemberSeed]


def hash_test_password(password: str) -> str:
    """Use minimal cost parameters, so that hashing and verifying take no measurable time."""
    crypt_context = CryptContext(
        ["argon2"], argon2__memory_cost=8, argon2__rounds=1, argon2__parallelism=1
    )
    return crypt_context.hash(password)


async def upsert_account(
    database: AsyncSession, email: str, password: str | None
) -> models.Account:
    columns = {"password_hash": hash_test_password(password) if password else None}
    accounts = await database.scalars(
        insert(models.Account)
        .values(email=email, **columns)
        .on_conflict_do_update(index_elements=["email"], set_=columns)
        .returning(models.Account)
    )
    return accounts.one()


def build_member(
    congregation: models.Congregation, seed: MemberSeed, role: Role, now: datetime
) -> models.Member:
    first_report_month = seed.first_report_month or get_next_due_month(
        now, congregation.deadline_day, congregation.timezone
    )
    reporting_role = resolve_reporting_role(role)
    has_goal = "monthly_goal_hours" in seed.model_fields_set
    goal_hours = seed.monthly_goal_hours if has_goal else DEFAULT_GOAL_HOURS[reporting_role]
    period = RolePeriod(
        from_month=first_report_month, reporting_role=reporting_role, monthly_goal_hours=goal_hours
    )
    return models.Member(
        congregation=congregation,
        display_name=seed.display_name,
        role=role,
        role_history=[period],
        first_report_month=first_report_month,
        group_name=seed.group_name,
        created_at=now,
        invited_at=now if seed.email else None,
        first_signed_in_at=now if seed.email and seed.password else None,
    )


async def insert_congregation(
    database: AsyncSession, code: str, seed: CongregationSeed, now: datetime
) -> tuple[models.Congregation, list[models.Member]]:
    congregation = models.Congregation(
        name=seed.name, code=code, deadline_day=seed.deadline_day, timezone=seed.timezone
    )
    members = []
    for member_seed in seed.members:
        account = None
        if member_seed.email is not None:
            account = await upsert_account(database, member_seed.email, member_seed.password)
        if member_seed.role is not None:
            member = build_member(congregation, member_seed, member_seed.role, now)
            member.account = account
            members.append(member)
    database.add_all([congregation, *members])
    await database.flush()
    return congregation, members
