import hashlib

from pydantic import SecretBytes, SecretStr

from sheaf.config import Settings

DEFAULT_DATABASE_URL = "postgresql://postgres@localhost:5432/sheaf_dev"


def create_dev_settings(database_url: str, public_url: str) -> Settings:
    """The secrets are constant, so sessions and encrypted rows survive a restart."""
    return Settings(
        database_url=database_url,
        public_url=public_url,
        token_secret=SecretStr(hashlib.sha256(b"sheaf dev token secret").hexdigest()),
        encryption_keys=[SecretBytes(hashlib.sha256(b"sheaf dev encryption key").digest())],
    )
