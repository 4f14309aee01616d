from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from sheaf.errors import ErrorCode
from sheaf.members.schemas import Congregation, Member
from sheaf.reports.schemas import Report
from sheaf.schemas import Schema
from sheaf.sync.conflicts import Outcome
from sheaf.sync.records import Contact, LogEntry, MonthSetting, Visit
from sheaf.talks.schemas import Talk

MAX_PUSH_RECORD_COUNT = 500


class PushRequest(Schema):
    """At most 500 records in total."""

    log_entries: list[LogEntry] = Field(default=[], max_length=MAX_PUSH_RECORD_COUNT)
    contacts: list[Contact] = Field(default=[], max_length=MAX_PUSH_RECORD_COUNT)
    visits: list[Visit] = Field(default=[], max_length=MAX_PUSH_RECORD_COUNT)
    month_settings: list[MonthSetting] = Field(default=[], max_length=MAX_PUSH_RECORD_COUNT)

    @property
    def record_count(self) -> int:
        return len(self.log_entries + self.contacts + self.visits + self.month_settings)

    @model_validator(mode="after")
    def validate_record_count(self) -> Self:
        if self.record_count > MAX_PUSH_RECORD_COUNT:
            raise ValueError(f"a push holds at most {MAX_PUSH_RECORD_COUNT} records")
        return self


class PushResult(Schema):
    """A month setting's `id` is its month. `code` is the reason for a rejection."""

    id: str
    outcome: Outcome
    code: ErrorCode | None


class PushResponse(Schema):
    """One result for each distinct id, and the stored copy of each superseded record."""

    results: list[PushResult]
    log_entries: list[LogEntry]
    contacts: list[Contact]
    visits: list[Visit]
    month_settings: list[MonthSetting]


class PullResponse(Schema):
    log_entries: list[LogEntry]
    contacts: list[Contact]
    visits: list[Visit]
    month_settings: list[MonthSetting]
    reports: list[Report]
    talks: list[Talk]
    missing_photo_ids: list[UUID]
    member: Member
    congregation: Congregation
    next_since: int
    has_more: bool
