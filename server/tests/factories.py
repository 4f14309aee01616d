"""Inserts committed rows with valid defaults. Keyword arguments override columns."""

from itertools import count

from dev.congregations import hash_test_password
from sheaf import models
from sheaf.auth.sessions import create_session
from sheaf.domain.enums import ContactStatus, ReportStatus, Role, SignInMethod
from sheaf.domain.roles import (
    DEFAULT_GOAL_HOURS,
    RolePeriod,
    get_role_period,
    resolve_reporting_role,
)
from sheaf.sync.timestamps import allocate_sync_timestamps

PASSWORD = "correct horse battery"
PASSWORD_HASH = hash_test_password(PASSWORD)
FIRST_REPORT_MONTH = "2025-01"


class Factory:
    def __init__(self, context):
        self.context = context
        self.sequence = count(1)

    async def insert_row(self, row):
        async with self.context.session_factory.begin() as database:
            database.add(row)
        return row

    async def insert_synced_row(self, congregation_id, row):
        now = self.context.clock.get_now()
        async with self.context.session_factory.begin() as database:
            [row.sync_timestamp] = await allocate_sync_timestamps(database, congregation_id, 1, now)
            row.updated_at = row.updated_at or now
            database.add(row)
        return row

    async def insert_owned_row(self, model, member, columns):
        row = model(**{"member_id": member.id, "deleted": False} | columns)
        return await self.insert_synced_row(member.congregation_id, row)

    async def create_congregation(self, **columns):
        defaults = {
            "name": "Riverside",
            "code": f"C{next(self.sequence):05}",
            "deadline_day": 20,
            "timezone": "America/New_York",
        }
        return await self.insert_row(models.Congregation(**defaults | columns))

    async def create_account(self, email=None, password_hash=PASSWORD_HASH):
        email = email or f"member{next(self.sequence)}@example.org"
        return await self.insert_row(models.Account(email=email, password_hash=password_hash))

    async def create_member(self, congregation, role=Role.PUBLISHER, email=None, **columns):
        """The member has signed in before. Pass `account=None` for one who reports on paper."""
        if "account" not in columns:
            columns["account"] = await self.create_account(email)
        reporting_role = resolve_reporting_role(Role(role))
        period = RolePeriod(
            from_month=FIRST_REPORT_MONTH,
            reporting_role=reporting_role,
            monthly_goal_hours=DEFAULT_GOAL_HOURS[reporting_role],
        )
        now = self.context.clock.get_now()
        defaults = {
            "congregation": congregation,
            "display_name": f"Member {next(self.sequence)}",
            "role": Role(role),
            "role_history": [period],
            "first_report_month": FIRST_REPORT_MONTH,
            "created_at": now,
            "first_signed_in_at": now if columns["account"] else None,
        }
        return await self.insert_row(models.Member(**defaults | columns))

    async def create_token(self, member, method=SignInMethod.PASSWORD):
        secret = self.context.settings.token_secret
        async with self.context.session_factory.begin() as database:
            return create_session(database, member, method, secret, self.context.clock.get_now())

    async def create_report(self, member, month="2026-03", **columns):
        is_draft = columns.get("status") == ReportStatus.DRAFT
        submitted_at = None if is_draft else self.context.clock.get_now()
        defaults = {
            "congregation_id": member.congregation_id,
            "member_id": member.id,
            "month": month,
            "status": ReportStatus.RECEIVED,
            "participated": True,
            "hours": 0,
            "prefilled_hours": 0,
            "credit_hours": 0,
            "return_visits": 0,
            "studies": 0,
            "reporting_role": get_role_period(member.role_history, month).reporting_role,
            "submitted_at": submitted_at,
            "received_at": submitted_at,
        }
        report = models.Report(**defaults | columns)
        return await self.insert_synced_row(member.congregation_id, report)

    async def create_log_entry(self, member, **columns):
        today = self.context.clock.get_now().date()
        defaults = {"date": today, "minutes": 60, "return_visits": 0, "is_credit": False}
        return await self.insert_owned_row(models.LogEntry, member, defaults | columns)

    async def create_contact(self, member, **columns):
        defaults = {
            "label": "Maria Santos",
            "address": "14 Elm Road",
            "topics": [],
            "status": ContactStatus.ACTIVE,
        }
        return await self.insert_owned_row(models.Contact, member, defaults | columns)

    async def create_visit(self, member, contact, **columns):
        today = self.context.clock.get_now().date()
        defaults = {"contact_id": contact.id, "date": today, "topic": "Hope"}
        return await self.insert_owned_row(models.Visit, member, defaults | columns)

    async def create_month_setting(self, member, month="2026-03", **columns):
        return await self.insert_owned_row(models.MonthSetting, member, {"month": month} | columns)

    async def create_photo(self, member, **columns):
        defaults = {"member_id": member.id, "content": b"photo bytes"}
        return await self.insert_row(models.Photo(**defaults | columns))

    async def create_talk(self, secretary, **columns):
        defaults = {
            "congregation_id": secretary.congregation_id,
            "date": self.context.clock.get_now(),
            "title": "Lessons from the harvest",
            "speaker": "Marco Bellini",
            "updated_by": secretary.id,
            "deleted": False,
        }
        talk = models.Talk(**defaults | columns)
        return await self.insert_synced_row(secretary.congregation_id, talk)
