"""Drops the database whose URL is the only argument."""

import asyncio

import typer

from dev.databases import drop_database


def run_command(database_url: str) -> None:
    asyncio.run(drop_database(database_url))


if __name__ == "__main__":
    typer.run(run_command)
