from sheaf.members.schemas import Congregation, Member
from sheaf.schemas import CongregationCode, EmailAddress, Password, Schema


class LoginRequest(Schema):
    congregation_code: CongregationCode
    email: EmailAddress
    password: Password


class SignInResponse(Schema):
    token: str
    member: Member
    congregation: Congregation
