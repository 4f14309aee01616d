"""Text that users read, from the JSON catalogs at locales/<language>/<namespace>.json."""

import json
from datetime import date
from functools import cache
from pathlib import Path

from babel.dates import format_skeleton

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


@cache
def load_catalog(language: str) -> dict[str, str]:
    """Return every message of `language`, keyed by `<namespace>:<key>`."""
    return {
        f"{path.stem}:{key}": message
        for path in (LOCALES_DIRECTORY / language).glob("*.json")
        for key, message in json.loads(path.read_text(encoding="utf-8")).items()
    }


def translate_text(language: str, key: str, **values: object) -> str:
    """Return the message at `key` (`<namespace>:<key>`) with its `{placeholders}` filled in."""
    return load_catalog(language)[key].format(**values)


def format_month_name(language: str, month: str) -> str:
    """Return `month` (YYYY-MM) as `language` writes it, such as "marzo de 2026"."""
    return format_skeleton("yMMMM", date.fromisoformat(f"{month}-01"), locale=language)
