"""The schemas of the records that a phone both pushes and pulls."""

from typing import Annotated, Any, Literal, Self
from uuid import UUID

from pydantic import ConfigDict, Field, model_validator

from sheaf.domain.enums import ContactStatus
from sheaf.schemas import (
    AddressText,
    CalendarDate,
    Count,
    Hours,
    Instant,
    LongText,
    Month,
    Schema,
    ShortText,
)

MINUTES_PER_DAY = 24 * 60
MINUTE_STEP = 15
MAX_TOPIC_COUNT = 50


def require_all_properties(json_schema: dict[str, Any]) -> None:
    json_schema["required"] = list(json_schema["properties"])


class SyncRecord(Schema):
    # A request may omit a field that has a default, but a response has every field.
    model_config = ConfigDict(json_schema_extra=require_all_properties)

    updated_at: Instant
    deleted: bool = False


class LogEntry(SyncRecord):
    id: UUID
    date: CalendarDate
    minutes: Annotated[int, Field(ge=0, le=MINUTES_PER_DAY, multiple_of=MINUTE_STEP)]
    return_visits: Count
    note: LongText | None = None
    is_credit: bool = False

    @model_validator(mode="after")
    def validate_content(self) -> Self:
        if self.deleted:
            self.note = None
        elif self.minutes == 0 and self.return_visits == 0:
            raise ValueError("minutes or returnVisits must be greater than 0")
        return self


class Contact(SyncRecord):
    id: UUID
    label: ShortText
    address: AddressText
    photo_id: UUID | None = None
    topics: Annotated[list[ShortText], Field(max_length=MAX_TOPIC_COUNT, fail_fast=True)]
    next_visit_at: CalendarDate | None = None
    status: ContactStatus

    @model_validator(mode="after")
    def clear_deleted_content(self) -> Self:
        if self.deleted:
            self.label = self.address = ""
            self.photo_id = self.next_visit_at = None
            self.topics = []
        return self


class Visit(SyncRecord):
    id: UUID
    contact_id: UUID
    date: CalendarDate
    topic: ShortText
    note: LongText | None = None

    @model_validator(mode="after")
    def clear_deleted_content(self) -> Self:
        if self.deleted:
            self.mark_deleted()
        return self

    def mark_deleted(self) -> None:
        self.deleted = True
        self.topic = ""
        self.note = None


class MonthSetting(SyncRecord):
    """A publisher's month as assistant, or the hours of a month before the member joined."""

    month: Month
    assistant_goal_hours: Literal[15, 30] | None = None
    prior_hours: Hours | None = None
