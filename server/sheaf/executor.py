"""Runs memory-intensive calls outside the event loop, one at a time.

A password hash allocates 64 MB and a decoded photo up to 180 MB. Sharing one thread keeps their
peaks from adding up, so a worker stays within 512 MB.
"""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar

ResultT = TypeVar("ResultT")

_executor = ThreadPoolExecutor(max_workers=1)


async def run_serially(function: Callable[[], ResultT]) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(_executor, function)
