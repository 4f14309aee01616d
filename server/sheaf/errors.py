"""The exceptions that services raise, and their descriptions in OpenAPI."""

from enum import StrEnum, auto
from typing import Any, ClassVar

from sheaf.schemas import Schema


class ErrorCode(StrEnum):
    """The reason for an error response or a rejected record. The app translates it."""

    BAD_REQUEST = auto()
    CONTACT_NOT_FOUND = auto()
    CURRENT_PASSWORD_REQUIRED = auto()
    DAILY_LIMIT_EXCEEDED = auto()
    DELETION_PENDING = auto()
    EMAIL_IN_USE = auto()
    IMPORT_FILE_UNREADABLE = auto()
    IMPORT_HEADER_MISSING = auto()
    IMPORT_TOO_MANY_ROWS = auto()
    INTERNAL_ERROR = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_LINK = auto()
    INVALID_PHOTO = auto()
    INVALID_TOKEN = auto()
    LAST_SECRETARY = auto()
    LATER_MONTH_CLOSED = auto()
    MEMBER_ALREADY_JOINED = auto()
    MEMBER_DELETED = auto()
    MEMBER_LIMIT_EXCEEDED = auto()
    MEMBER_NOT_INVITABLE = auto()
    MEMBER_NOT_REMOVED = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_A_MEMBER = auto()
    NOT_FOUND = auto()
    NOT_OWNER = auto()
    PAYLOAD_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    REPORT_ALREADY_COUNTED = auto()
    REPORT_NOT_OPEN = auto()
    SECRETARY_REQUIRED = auto()
    TOTALS_CHANGED = auto()
    VALIDATION_FAILED = auto()
    WRONG_PASSWORD = auto()


class ErrorResponse(Schema):
    code: ErrorCode
    message: str


class FieldError(Schema):
    """`path` joins keys and indexes with dots, as in `logEntries.3.minutes`."""

    path: str
    message: str


class ValidationErrorResponse(ErrorResponse):
    field_errors: list[FieldError]


class ApiError(Exception):
    """Base class with one subclass per HTTP status. `message` never quotes the request."""

    status_code: ClassVar[int]
    response_schema: ClassVar[type[ErrorResponse]] = ErrorResponse

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.body = ErrorResponse(code=code, message=message)
        self.headers: dict[str, str] = {}


class BadRequestError(ApiError):
    """The request cannot be parsed."""

    status_code = 400


class UnauthorizedError(ApiError):
    """The credentials are wrong, or the token is missing, invalid, expired or revoked."""

    status_code = 401

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(code, message)
        self.headers["WWW-Authenticate"] = "Bearer"


class ForbiddenError(ApiError):
    """The caller is not permitted to do this."""

    status_code = 403


class NotFoundError(ApiError):
    """The resource does not exist, or is not visible to the caller."""

    status_code = 404


class MethodNotAllowedError(ApiError):
    """The path does not support this HTTP method."""

    status_code = 405


class ConflictError(ApiError):
    """The request conflicts with the stored state."""

    status_code = 409


class PayloadTooLargeError(ApiError):
    """The request body exceeds the size limit."""

    status_code = 413


class InvalidFieldsError(ApiError):
    """One or more fields are invalid."""

    status_code = 422
    response_schema = ValidationErrorResponse

    def __init__(
        self, field_errors: list[FieldError], code: ErrorCode = ErrorCode.VALIDATION_FAILED
    ) -> None:
        message = "The request has invalid fields; see fieldErrors."
        super().__init__(code, message)
        self.body = ValidationErrorResponse(code=code, message=message, field_errors=field_errors)


class RateLimitedError(ApiError):
    """Too many attempts. The Retry-After header gives the delay in seconds."""

    status_code = 429

    def __init__(self, retry_after_seconds: int) -> None:
        super().__init__(ErrorCode.RATE_LIMITED, "Too many attempts; see the Retry-After header.")
        self.headers["Retry-After"] = str(retry_after_seconds)


class InternalError(ApiError):
    """The server failed, and the request can be retried."""

    status_code = 500


def describe_errors(*error_classes: type[ApiError]) -> dict[int | str, dict[str, Any]]:
    """Build the `responses` argument of a route or router that raises `error_classes`."""
    return {
        error_class.status_code: {
            "model": error_class.response_schema,
            "description": error_class.__doc__,
        }
        for error_class in error_classes
    }
