"""A `rowNumber` starts at 1 and counts empty rows, as a spreadsheet does."""

from enum import StrEnum, auto

from sheaf.domain.enums import ReportingRole
from sheaf.schemas import Schema


class ImportField(StrEnum):
    FULL_NAME = auto()
    FIRST_NAME = auto()
    LAST_NAME = auto()
    EMAIL = auto()
    ROLE = auto()
    GROUP = auto()


class ImportFault(StrEnum):
    UNBALANCED_QUOTE = auto()
    TOO_MANY_CELLS = auto()
    MISSING_NAME = auto()
    TEXT_TOO_LONG = auto()
    INVALID_EMAIL = auto()
    UNKNOWN_ROLE = auto()
    DUPLICATE_EMAIL = auto()
    DUPLICATE_NAME = auto()


class ImportColumn(Schema):
    index: int
    header: str
    field: ImportField


class MemberRow(Schema):
    row_number: int
    display_name: str
    email: str | None
    role: ReportingRole
    group_name: str | None


class ExistingRow(Schema):
    """`memberName` and `isActive` describe the member whom the row matches."""

    row_number: int
    display_name: str
    member_name: str
    is_active: bool


class FaultyRow(Schema):
    """`value` is the cell that caused an e-mail or role fault."""

    row_number: int
    display_name: str
    fault: ImportFault
    value: str | None


class ImportPreview(Schema):
    columns: list[ImportColumn]
    new_rows: list[MemberRow]
    existing_rows: list[ExistingRow]
    faulty_rows: list[FaultyRow]


class ImportResponse(Schema):
    """Invitations are mailed after the response. Each member's `accessStatus` gives the outcome."""

    member_count: int
    invitation_count: int
