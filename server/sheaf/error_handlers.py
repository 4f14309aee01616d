"""Gives every failure, including the framework's own, the `{code, message}` body."""

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from sheaf.errors import (
    ApiError,
    BadRequestError,
    ErrorCode,
    FieldError,
    InternalError,
    InvalidFieldsError,
    MethodNotAllowedError,
    NotFoundError,
    PayloadTooLargeError,
    describe_errors,
)

# The app sends the records that no error names again, so it learns of any further ones.
MAX_FIELD_ERROR_COUNT = 1000
COMMON_ERROR_RESPONSES = describe_errors(
    BadRequestError,
    NotFoundError,
    MethodNotAllowedError,
    PayloadTooLargeError,
    InvalidFieldsError,
    InternalError,
)


def build_error_response(error: ApiError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(by_alias=True), error.status_code, error.headers)


def build_framework_error(status_code: int) -> ApiError:
    match status_code:
        case NotFoundError.status_code:
            return NotFoundError(ErrorCode.NOT_FOUND, "No route matches the path.")
        case MethodNotAllowedError.status_code:
            return MethodNotAllowedError(ErrorCode.METHOD_NOT_ALLOWED, "Unsupported HTTP method.")
        case PayloadTooLargeError.status_code:
            return PayloadTooLargeError(ErrorCode.PAYLOAD_TOO_LARGE, "The body is too large.")
        case _:
            return BadRequestError(ErrorCode.BAD_REQUEST, "The body cannot be parsed.")


def build_field_error(details: ErrorDetails) -> FieldError:
    # The first segment is the location: body, query or path.
    path = ".".join(str(segment) for segment in details["loc"][1:])
    # Pydantic's message for a malformed UUID quotes the input.
    message = "Input should be a UUID" if details["type"] == "uuid_parsing" else details["msg"]
    return FieldError(path=path, message=message)


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 of Starlette's body limit, which skips exception handlers."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if message.get("status") == PayloadTooLargeError.status_code:
                is_replaced = True
                response = build_error_response(build_framework_error(message["status"]))
                await response(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)


def register_error_handlers(app: FastAPI) -> None:
    app.add_middleware(BodyLimitResponseMiddleware)

    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = [
            build_field_error(details) for details in error.errors()[:MAX_FIELD_ERROR_COUNT]
        ]
        return build_error_response(InvalidFieldsError(field_errors))

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_: Request, error: HTTPException) -> JSONResponse:
        response = build_error_response(build_framework_error(error.status_code))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_: Request, error: Exception) -> JSONResponse:
        return build_error_response(InternalError(ErrorCode.INTERNAL_ERROR, "Internal error."))
