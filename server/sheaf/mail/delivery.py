"""Sends mail concurrently, so that a slow mail server cannot make a request time out."""

import asyncio
import logging
from collections.abc import Awaitable, Callable, Iterable
from uuid import UUID

from fastapi import BackgroundTasks

from sheaf.mailer import MailDeliveryError, Mailer, MailMessage

MAX_CONCURRENT_DELIVERIES = 5
# Half of the app's request timeout.
RESPONSE_TIMEOUT_SECONDS = 5

# Each task's result says whether the mail server accepted the message.
Deliveries = dict[UUID, asyncio.Task[bool]]

logger = logging.getLogger(__name__)


async def deliver_message(mailer: Mailer, message: MailMessage) -> bool:
    """Return whether the mail server accepted `message`."""
    try:
        await mailer.send_message(message)
    except MailDeliveryError as error:
        logger.warning("Mail delivery failed: %s", error)
        return False
    return True


def start_deliveries(
    send_mail: Callable[[UUID], Awaitable[bool]], ids: Iterable[UUID]
) -> Deliveries:
    """Call `send_mail` for each of `ids`, at most MAX_CONCURRENT_DELIVERIES at a time."""
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_DELIVERIES)

    async def run_delivery(row_id: UUID) -> bool:
        async with semaphore:
            return await send_mail(row_id)

    return {row_id: asyncio.create_task(run_delivery(row_id)) for row_id in ids}


async def finish_deliveries(deliveries: Deliveries) -> None:
    await asyncio.gather(*deliveries.values())


async def wait_for_failures(deliveries: Deliveries, background_tasks: BackgroundTasks) -> set[UUID]:
    """Return the ids that fail within RESPONSE_TIMEOUT_SECONDS. The rest outlive the response."""
    if not deliveries:
        return set()
    await asyncio.wait(deliveries.values(), timeout=RESPONSE_TIMEOUT_SECONDS)
    background_tasks.add_task(finish_deliveries, deliveries)
    return {row_id for row_id, task in deliveries.items() if task.done() and not task.result()}
