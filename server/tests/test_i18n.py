import re
from fnmatch import fnmatchcase

import pytest

from sheaf.domain.enums import Language
from sheaf.i18n import LOCALES_DIRECTORY, format_month_name, load_catalog, translate_text

PACKAGE_DIRECTORY = LOCALES_DIRECTORY.parent.parent
TRANSLATED_LANGUAGES = [language for language in Language if language != Language.EN]
PLACEHOLDER = re.compile(r"\{[^}]*\}")


def find_key_patterns():
    """Return the quoted keys in the source. An f-string's placeholder becomes a `*` wildcard."""
    namespaces = "|".join(path.stem for path in (LOCALES_DIRECTORY / "en").glob("*.json"))
    quoted_key = re.compile(rf"""["']((?:{namespaces}):[^"'\s]+)["']""")
    paths = [*PACKAGE_DIRECTORY.rglob("*.py"), *PACKAGE_DIRECTORY.glob("templates/*")]
    return {
        PLACEHOLDER.sub("*", key)
        for path in paths
        for key in quoted_key.findall(path.read_text(encoding="utf-8"))
    }


def get_placeholders(language):
    return {key: set(PLACEHOLDER.findall(text)) for key, text in load_catalog(language).items()}


def test_every_key_in_the_source_is_in_the_english_catalog():
    missing_keys = [
        pattern
        for pattern in find_key_patterns()
        if not any(fnmatchcase(key, pattern) for key in load_catalog("en"))
    ]

    assert missing_keys == []


def test_every_key_in_the_english_catalog_is_used():
    patterns = find_key_patterns()

    unused_keys = [
        key
        for key in load_catalog("en")
        if not any(fnmatchcase(key, pattern) for pattern in patterns)
    ]

    assert unused_keys == []


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_translation_has_the_english_keys_and_placeholders(language):
    assert get_placeholders(language) == get_placeholders("en")


def test_braces_in_a_value_stay_text():
    assert translate_text("en", "mail:greeting", name="{name} {0}") == "Hello {name} {0},"


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        ("en", "March 2026"),
        ("es", "marzo de 2026"),
        ("pt", "março de 2026"),
        ("fr", "mars 2026"),
        ("de", "März 2026"),
    ],
)
def test_month_name_follows_the_language(language, expected):
    assert format_month_name(language, "2026-03") == expected
