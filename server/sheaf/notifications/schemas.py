from enum import StrEnum, auto
from uuid import UUID

from sheaf.schemas import Month, Name, Schema


class UnreachableReason(StrEnum):
    NO_EMAIL = auto()
    MAIL_FAILED = auto()


class ReminderRequest(Schema):
    month: Month
    group_name: Name | None = None


class RemindedMember(Schema):
    id: UUID
    display_name: str


class UnreachableMember(RemindedMember):
    reason: UnreachableReason


class ReminderResponse(Schema):
    reminded_members: list[RemindedMember]
    already_reminded_members: list[RemindedMember]
    unreachable_members: list[UnreachableMember]
