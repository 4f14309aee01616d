"""Sliding-window rate limits, held in PostgreSQL so that they cover all workers.

A limit counts by e-mail address, whether or not it has an account, so a 429 reveals none.
"""

import hmac
import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import BigInteger, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.auth.passwords import verify_password
from sheaf.context import AppContext
from sheaf.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    async def lock_key(self, database: AsyncSession, context: AppContext, key: str) -> None:
        """Make every other attempt with `key` wait until this transaction ends."""
        lock_id = int.from_bytes(self._hash_key(context, key)[:8], signed=True)
        await database.execute(select(func.pg_advisory_xact_lock(literal(lock_id, BigInteger))))

    async def check_attempts(self, database: AsyncSession, context: AppContext, key: str) -> None:
        """Raise RateLimitedError if `key`, which must be locked, has no attempt left."""
        key_hash = self._hash_key(context, key)
        now = context.clock.get_now()
        attempt = models.RateLimitAttempt
        result = await database.scalars(
            select(attempt.expires_at).where(attempt.key_hash == key_hash, attempt.expires_at > now)
        )
        expiry_times = result.all()
        if len(expiry_times) >= self.max_attempts:
            raise RateLimitedError(math.ceil((min(expiry_times) - now).total_seconds()))

    def record_attempt(self, database: AsyncSession, context: AppContext, key: str) -> None:
        database.add(
            models.RateLimitAttempt(
                key_hash=self._hash_key(context, key),
                expires_at=context.clock.get_now() + self.window,
            )
        )

    async def consume_attempt(self, database: AsyncSession, context: AppContext, key: str) -> None:
        await self.lock_key(database, context, key)
        await self.check_attempts(database, context, key)
        self.record_attempt(database, context, key)

    def _hash_key(self, context: AppContext, key: str) -> bytes:
        """The hash is keyed, so a database dump cannot be searched for a known address."""
        secret = context.settings.token_secret.get_secret_value()
        return hmac.digest(secret.encode(), f"{self.name}:{key}".encode(), "sha256")


PASSWORD_LIMIT = RateLimit("password", max_attempts=10, window=timedelta(minutes=15))
MAGIC_LINK_LIMIT = RateLimit("magic_link", max_attempts=5, window=timedelta(hours=1))
INVITATION_LIMIT = RateLimit("invitation", max_attempts=5, window=timedelta(hours=1))


async def verify_password_attempt(
    database: AsyncSession,
    context: AppContext,
    email: str,
    password: str,
    password_hash: str | None,
) -> bool:
    """Verify `password`, and count a failure toward the PASSWORD_LIMIT of `email`.

    Call `PASSWORD_LIMIT.lock_key` before reading `password_hash`. A password change holds the same
    lock, so a sign-in with the old password cannot create a session that outlives the change.
    """
    await PASSWORD_LIMIT.check_attempts(database, context, email)
    if await verify_password(password, password_hash):
        return True
    PASSWORD_LIMIT.record_attempt(database, context, email)
    # The caller's error rolls the request back, and the failure must still count.
    await database.commit()
    return False
