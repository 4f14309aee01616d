"""Argon2 hashing. A hash takes about 100 ms, so it runs outside the event loop."""

import asyncio
from concurrent.futures import ThreadPoolExecutor

from passlib.context import CryptContext

_crypt_context = CryptContext(schemes=["argon2"])
# Each hash allocates 64 MB, so the thread count bounds a worker's memory.
_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="argon2")


async def hash_password(password: str) -> str:
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _crypt_context.hash, password)


async def verify_password(password: str, password_hash: str | None) -> bool:
    """With no `password_hash`, passlib verifies a dummy, so timing reveals no missing account."""
    loop = asyncio.get_running_loop()
    return await loop.run_in_executor(_executor, _crypt_context.verify, password, password_hash)
