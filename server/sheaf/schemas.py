"""The base class and bounded field types of every request and response schema.

Unbounded values (NUL, lone surrogates, 2**31, year 1) would reach PostgreSQL and answer 500.
"""

from datetime import UTC, date, datetime, timedelta
from functools import cache
from typing import Annotated
from zoneinfo import available_timezones

from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_HOURS_PER_MONTH = 31 * 24
MAX_NAME_LENGTH = 200
NO_NUL_PATTERN = r"^[^\x00]*$"


class Schema(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(alias_generator=to_camel, validate_by_name=True, from_attributes=True)


def normalize_instant(instant: datetime) -> datetime:
    """Convert to UTC and truncate to milliseconds, the precision of the app's timestamps."""
    if excess_microseconds := instant.microsecond % 1000:
        instant -= timedelta(microseconds=excess_microseconds)
    return instant.astimezone(UTC)


def format_instant(instant: datetime) -> str:
    """Format a UTC instant like JavaScript's toISOString(); the app compares instants as text."""
    return instant.isoformat(timespec="milliseconds").replace("+00:00", "Z")


def normalize_email(address: str) -> str:
    try:
        return validate_email(address.lower(), check_deliverability=False).normalized
    except EmailNotValidError:
        # The library's message quotes parts of the input.
        raise ValueError("must be an e-mail address") from None


@cache
def get_timezone_names() -> set[str]:
    # These two files of a system's zone directory are not IANA zones that the app knows.
    return available_timezones() - {"localtime", "Factory"}


def validate_timezone(name: str) -> str:
    if name not in get_timezone_names():
        raise ValueError("must be an IANA time zone name")
    return name


Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2101, 1, 1, tzinfo=UTC)),
    AfterValidator(normalize_instant),
    PlainSerializer(format_instant, when_used="json"),
]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2100, 12, 31))]
Month = Annotated[str, StringConstraints(pattern=r"^(20[0-9]{2}|2100)-(0[1-9]|1[0-2])$")]
TimezoneName = Annotated[str, StringConstraints(max_length=64), AfterValidator(validate_timezone)]
DeadlineDay = Annotated[int, Field(ge=1, le=28)]

Hours = Annotated[int, Field(ge=0, le=MAX_HOURS_PER_MONTH)]
Count = Annotated[int, Field(ge=0, le=99_999)]

Name = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, min_length=1, max_length=MAX_NAME_LENGTH, pattern=NO_NUL_PATTERN
    ),
]
ShortText = Annotated[str, StringConstraints(max_length=200, pattern=NO_NUL_PATTERN)]
AddressText = Annotated[str, StringConstraints(max_length=500, pattern=NO_NUL_PATTERN)]
LongText = Annotated[str, StringConstraints(max_length=2000, pattern=NO_NUL_PATTERN)]

EmailAddress = Annotated[
    str,
    StringConstraints(strip_whitespace=True, max_length=254),
    AfterValidator(normalize_email),
    Field(json_schema_extra={"format": "email"}),
]
Password = Annotated[str, StringConstraints(min_length=1, max_length=256, pattern=NO_NUL_PATTERN)]
CongregationCode = Annotated[
    str,
    StringConstraints(
        strip_whitespace=True, to_upper=True, min_length=1, max_length=32, pattern=NO_NUL_PATTERN
    ),
]
