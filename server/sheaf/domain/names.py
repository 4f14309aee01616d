"""Comparison of names, independent of the database's collation."""

import re
import unicodedata

COMBINING_ACCENTS = re.compile(r"[\u0300-\u036f]")
DIGITS = re.compile(r"[0-9]+")


def fold_text(text: str) -> str:
    """Drop case, accents and repeated spaces."""
    decomposed_text = unicodedata.normalize("NFKD", text.casefold())
    return " ".join(COMBINING_ACCENTS.sub("", decomposed_text).split())


def get_sort_key(name: str) -> str:
    """Sort "Émile" among the names with E, and "Group 2" before "Group 10"."""
    return DIGITS.sub(lambda match: match[0].zfill(10), fold_text(name))
