"""The production entry, which hands the system clock and the SMTP mailer to the app."""

from typing import Annotated

import typer
import uvicorn
from fastapi import FastAPI

from sheaf.app import create_app
from sheaf.clock import SystemClock
from sheaf.config import ProductionSettings, load_settings
from sheaf.logs import LOG_CONFIG
from sheaf.mail.smtp import SmtpMailer

MAX_SOCKET_MESSAGE_BYTES = 4096

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


def create_production_app() -> FastAPI:
    settings = load_settings(ProductionSettings)
    return create_app(settings, SystemClock(), SmtpMailer(settings))


@cli.command()
def run_server(
    host: Annotated[str, typer.Option(envvar="HOST")] = "127.0.0.1",
    port: Annotated[int, typer.Option(envvar="PORT")] = 8000,
    workers: Annotated[int, typer.Option(envvar="WORKERS", min=1)] = 1,
) -> None:
    """Serve the Sheaf API. Its settings come from environment variables."""
    # Checked before the workers start, so that a bad setting ends the process with one message.
    load_settings(ProductionSettings)
    typer.echo(f"Starting Sheaf on http://{host}:{port}")
    uvicorn.run(
        "sheaf.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_config=LOG_CONFIG,
        access_log=False,
        ws_max_size=MAX_SOCKET_MESSAGE_BYTES,
        # The messages are a few dozen bytes, and a compressor for each socket costs memory.
        ws_per_message_deflate=False,
    )
