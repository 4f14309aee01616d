import asyncio
import base64
import subprocess
import sys
from contextlib import suppress
from pathlib import Path

from httpx import AsyncClient, TransportError

from dev.smtp_server import find_free_port

SCRIPTS_DIRECTORY = Path(sys.executable).parent
PROCESS_TIMEOUT_SECONDS = 90


def build_environment(settings, inbox):
    """The variables with which a process shares the tests' database, token secret and key."""
    [key] = settings.encryption_keys
    return inbox.environment | {
        "DATABASE_URL": settings.database_url,
        "PUBLIC_URL": settings.public_url,
        "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        "ENCRYPTION_KEYS": base64.b64encode(key.get_secret_value()).decode(),
    }


class ServerProcess:
    """`sheaf-server` on a loopback port, which stays the same across restarts."""

    def __init__(self, environment, log_path):
        self.port = find_free_port()
        self.environment = environment | {"PORT": str(self.port)}
        self.log_path = log_path
        self.process = None

    async def __aenter__(self):
        await self.start_process()
        return self

    async def __aexit__(self, *_):
        await self.stop_process()

    def create_client(self, token=None):
        return AsyncClient(
            base_url=f"http://127.0.0.1:{self.port}",
            headers={"Authorization": f"Bearer {token}"} if token else {},
            trust_env=False,
            timeout=PROCESS_TIMEOUT_SECONDS,
        )

    async def start_process(self):
        with self.log_path.open("a") as log_file:
            self.process = await asyncio.create_subprocess_exec(
                SCRIPTS_DIRECTORY / "sheaf-server",
                env=self.environment,
                stdout=log_file,
                stderr=subprocess.STDOUT,
            )
        async with asyncio.timeout(PROCESS_TIMEOUT_SECONDS), self.create_client() as client:
            while self.process.returncode is None:
                with suppress(TransportError):
                    (await client.get("/health")).raise_for_status()
                    return
                await asyncio.sleep(0.1)
        raise RuntimeError(f"sheaf-server exited at start-up:\n{self.log_path.read_text()}")

    async def stop_process(self):
        if self.process.returncode is None:
            self.process.terminate()
        await self.process.wait()

    async def kill_process(self):
        self.process.kill()
        await self.process.wait()
