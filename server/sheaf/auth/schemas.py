from typing import Annotated

from pydantic import StringConstraints

from sheaf.members.schemas import Congregation, Member
from sheaf.schemas import CongregationCode, EmailAddress, Password, Schema


class LoginRequest(Schema):
    congregation_code: CongregationCode
    email: EmailAddress
    password: Password


class MagicLinkRequest(Schema):
    congregation_code: CongregationCode
    email: EmailAddress


class VerifyRequest(Schema):
    """`token` ignores case, hyphens and spaces."""

    token: Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=64)]


class SignInResponse(Schema):
    token: str
    member: Member
    congregation: Congregation
