from sheaf.domain.enums import Language
from sheaf.schemas import DeadlineDay, EmailAddress, Name, Schema, TimezoneName


class CongregationUpdateRequest(Schema):
    """An omitted field is unchanged."""

    name: Name | None = None
    deadline_day: DeadlineDay | None = None
    timezone: TimezoneName | None = None


class NewCongregation(Schema):
    name: Name
    deadline_day: DeadlineDay
    timezone: TimezoneName


class NewSecretary(Schema):
    """`secretary_name` and `language` apply only if `secretary_email` is not yet a member's."""

    secretary_name: Name
    secretary_email: EmailAddress
    language: Language
