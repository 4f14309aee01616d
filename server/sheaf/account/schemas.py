from typing import Annotated

from pydantic import StringConstraints

from sheaf.domain.enums import Language
from sheaf.schemas import Password, Schema

MIN_PASSWORD_LENGTH = 8


class ProfileUpdateRequest(Schema):
    language: Language


class PasswordRequest(Schema):
    current_password: Password | None = None
    new_password: Annotated[Password, StringConstraints(min_length=MIN_PASSWORD_LENGTH)]
