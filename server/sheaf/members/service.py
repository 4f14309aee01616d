from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import joinedload

from sheaf import models
from sheaf.auth.links import revoke_links
from sheaf.domain.deadlines import get_next_due_month
from sheaf.domain.enums import Language, Role
from sheaf.domain.months import get_local_month
from sheaf.domain.names import get_sort_key
from sheaf.domain.roles import (
    DEFAULT_GOAL_HOURS,
    RolePeriod,
    apply_role_change,
    resolve_reporting_role,
)
from sheaf.errors import ConflictError, ErrorCode, NotFoundError
from sheaf.members import guards
from sheaf.members.accounts import release_account, upsert_accounts
from sheaf.members.locks import lock_congregation, lock_member
from sheaf.members.schemas import MemberCreateRequest, MemberUpdateRequest
from sheaf.notifications.changes import (
    Audience,
    ChangeScope,
    MemberChannel,
    notify_members,
    publish_change,
)


async def list_members(database: AsyncSession, congregation_id: UUID) -> list[models.Member]:
    """Return active and removed members in name order, without those who asked for deletion."""
    members = await database.scalars(
        select(models.Member)
        .where(models.Member.congregation_id == congregation_id, ~guards.HAS_DELETION_REQUEST)
        .options(joinedload(models.Member.account))
    )
    return sorted(members, key=lambda member: get_sort_key(member.display_name))


async def get_member_for_update(
    database: AsyncSession, congregation_id: UUID, member_id: UUID
) -> models.Member:
    """Lock the congregation, and return one of the members that `list_members` returns."""
    await lock_congregation(database, congregation_id)
    member = await lock_member(
        database,
        models.Member.id == member_id,
        models.Member.congregation_id == congregation_id,
        ~guards.HAS_DELETION_REQUEST,
    )
    if member is None:
        raise NotFoundError(ErrorCode.NOT_FOUND, "The congregation has no member with this id.")
    return member


def build_first_period(request: MemberCreateRequest, from_month: str) -> RolePeriod:
    reporting_role = resolve_reporting_role(request.role, request.reporting_role)
    has_goal = "monthly_goal_hours" in request.model_fields_set
    goal_hours = request.monthly_goal_hours if has_goal else DEFAULT_GOAL_HOURS[reporting_role]
    return RolePeriod(
        from_month=from_month, reporting_role=reporting_role, monthly_goal_hours=goal_hours
    )


async def create_members(
    database: AsyncSession,
    congregation: models.Congregation,
    requests: Sequence[MemberCreateRequest],
    language: Language,
    now: datetime,
) -> list[models.Member]:
    """Add members without mailing them. The addresses in `requests` must be distinct."""
    emails = {request.email for request in requests if request.email}
    await lock_congregation(database, congregation.id)
    await guards.check_member_limit(database, congregation.id, len(requests))
    await guards.check_emails_unused(database, congregation.id, emails)

    accounts = await upsert_accounts(database, emails)
    due_month = get_next_due_month(now, congregation.deadline_day, congregation.timezone)
    members = [
        models.Member(
            congregation=congregation,
            account=accounts[request.email] if request.email else None,
            display_name=request.display_name,
            role=request.role,
            role_history=[build_first_period(request, request.first_report_month or due_month)],
            first_report_month=request.first_report_month or due_month,
            group_name=request.group_name,
            language=language,
            created_at=now,
        )
        for request in requests
    ]
    database.add_all(members)
    await database.flush()
    await publish_change(database, congregation.id, Audience.SECRETARIES, ChangeScope.ADMIN)
    return members


async def update_member(
    database: AsyncSession, member: models.Member, request: MemberUpdateRequest, now: datetime
) -> None:
    """`member` must come from `get_member_for_update`."""
    if request.active is False or request.role not in (None, Role.SECRETARY):
        await guards.check_not_last_secretary(database, member)
    if "email" in request.model_fields_set and request.email != member.email:
        await change_email(database, member, request.email)
    if "group_name" in request.model_fields_set:
        member.group_name = request.group_name
    if request.active is not None:
        member.active = request.active
    member.display_name = request.display_name or member.display_name
    member.first_report_month = request.first_report_month or member.first_report_month
    change_role(member, request, now)

    await notify_members(database, MemberChannel.ACCESS, [member.id])
    await publish_change(database, member.congregation_id, member.id, ChangeScope.RECORDS)
    await publish_change(database, member.congregation_id, Audience.SECRETARIES, ChangeScope.ADMIN)


def change_role(member: models.Member, request: MemberUpdateRequest, now: datetime) -> None:
    member.role = request.role or member.role
    reporting_role = resolve_reporting_role(
        member.role, request.reporting_role or member.reporting_role
    )
    is_same_role = reporting_role is member.reporting_role
    if "monthly_goal_hours" in request.model_fields_set:
        goal_hours = request.monthly_goal_hours
    else:
        goal_hours = (
            member.monthly_goal_hours if is_same_role else DEFAULT_GOAL_HOURS[reporting_role]
        )

    # Without this check, a rename would pull a change planned for a later month forward.
    if is_same_role and goal_hours == member.monthly_goal_hours and request.from_month is None:
        return
    period = RolePeriod(
        from_month=request.from_month or get_local_month(now, member.congregation.timezone),
        reporting_role=reporting_role,
        monthly_goal_hours=goal_hours,
    )
    member.role_history = apply_role_change(member.role_history, period)


async def change_email(database: AsyncSession, member: models.Member, email: str | None) -> None:
    """Attach `member` to the account of `email`, and revoke the links sent to the old address."""
    if member.first_signed_in_at is not None:
        raise ConflictError(
            ErrorCode.MEMBER_ALREADY_JOINED, "email cannot change after the first sign-in."
        )
    emails = {email} if email else set()
    await guards.check_emails_unused(database, member.congregation_id, emails)
    await revoke_links(database, member.id)

    previous_account_id = member.account_id
    accounts = await upsert_accounts(database, emails)
    member.account = accounts[email] if email else None
    member.invited_at = None
    await database.flush()
    if previous_account_id is not None:
        await release_account(database, previous_account_id)
