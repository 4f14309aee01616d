"""Writes openapi.json, from which the app's API types are generated."""

import json
from pathlib import Path
from typing import Annotated

import typer

from dev.fakes import FakeClock, FakeMailer
from dev.settings import DEFAULT_DATABASE_URL, create_dev_settings
from sheaf.app import create_app

OPENAPI_PATH = Path(__file__).parents[1] / "openapi.json"


def write_openapi(
    check: Annotated[bool, typer.Option("--check", help="Fail if the file is outdated.")] = False,
) -> None:
    settings = create_dev_settings(DEFAULT_DATABASE_URL, "http://localhost")
    app = create_app(settings, FakeClock(), FakeMailer())
    document = json.dumps(app.openapi(), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(document)
    elif OPENAPI_PATH.read_text() != document:
        raise SystemExit("server/openapi.json is outdated: run `npm run generate:api`.")


if __name__ == "__main__":
    typer.run(write_openapi)
