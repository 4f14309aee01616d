"""Argon2 hashing. A hash takes about 100 ms, so it runs outside the event loop."""

from passlib.context import CryptContext

from sheaf.executor import run_serially

_crypt_context = CryptContext(schemes=["argon2"])


async def hash_password(password: str) -> str:
    return await run_serially(lambda: _crypt_context.hash(password))


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib verifies a dummy, so timing reveals no missing account."""
    return await run_serially(lambda: _crypt_context.verify(password, password_hash))
