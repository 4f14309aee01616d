"""Settings, read from environment variables of the same names in upper case."""

import base64
from typing import Annotated, Literal, TypeVar

from pydantic import (
    AfterValidator,
    Field,
    HttpUrl,
    SecretBytes,
    SecretStr,
    ValidationError,
    field_validator,
)
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

ENCRYPTION_KEY_BYTES = 32
MIN_SECRET_LENGTH = 32
MIN_DISTINCT_SYMBOLS = 10
LOOPBACK_HOSTS = ("localhost", "127.0.0.1", "[::1]")


def validate_token_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_SYMBOLS:
        raise ValueError(f"must be at least {MIN_SECRET_LENGTH} random characters")
    return secret


def validate_encryption_key(key: SecretBytes) -> SecretBytes:
    value = key.get_secret_value()
    if len(value) != ENCRYPTION_KEY_BYTES or len(set(value)) < MIN_DISTINCT_SYMBOLS:
        raise ValueError(f"each key must be {ENCRYPTION_KEY_BYTES} random bytes in base64")
    return key


class DatabaseSettings(BaseSettings):
    """The subset that migrations need."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?://", repr=False)


class Settings(DatabaseSettings):
    # The origin of the links in mail, without a trailing slash.
    public_url: str
    token_secret: Annotated[SecretStr, AfterValidator(validate_token_secret)]
    # Comma-separated base64 keys. The first encrypts, and every key decrypts.
    encryption_keys: Annotated[
        list[Annotated[SecretBytes, AfterValidator(validate_encryption_key)]],
        NoDecode,
        Field(min_length=1),
    ]

    @field_validator("public_url")
    @classmethod
    def validate_public_url(cls, value: str) -> str:
        url = HttpUrl(value)
        if url.scheme != "https" and url.host not in LOOPBACK_HOSTS:
            raise ValueError("must be an https URL")
        return value.rstrip("/")

    @field_validator("encryption_keys", mode="before")
    @classmethod
    def decode_encryption_keys(cls, value: object) -> object:
        if isinstance(value, str):
            return [base64.b64decode(key.strip(), validate=True) for key in value.split(",")]
        return value


class SmtpSettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    smtp_host: str = Field(min_length=1)
    smtp_port: int = Field(ge=1, le=65535)
    smtp_security: Literal["starttls", "tls"]
    smtp_username: str = Field(min_length=1)
    smtp_password: SecretStr = Field(min_length=1)
    smtp_sender: str = Field(pattern="@")


class ProductionSettings(Settings, SmtpSettings):
    """Everything that the production server and the operator's commands need."""


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with the name of each invalid variable but not its value."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"  {str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid environment variables:", *lines])) from None
