"""Maps a header row to the fields that an import stores."""

from collections.abc import Sequence

from sheaf.member_import.schemas import ImportColumn, ImportField
from sheaf.member_import.vocabulary import (
    AMBIGUOUS_NAME_HEADERS,
    HEADERS_BY_FIELD,
    NAME_FIELDS,
    ROLE_BY_FLAG_HEADER,
    normalize_term,
)


def find_columns(cells: Sequence[str]) -> list[ImportColumn]:
    """Return the recognized columns of `cells` in file order, or none if no name is among them."""
    terms = [normalize_term(cell) for cell in cells]

    def find_matches(field: ImportField, known_headers: Sequence[str]) -> list[ImportColumn]:
        indexes = [terms.index(header) for header in known_headers if header in terms]
        return [ImportColumn(index=index, header=cells[index], field=field) for index in indexes]

    matches = {field: find_matches(field, headers) for field, headers in HEADERS_BY_FIELD.items()}
    if not any(matches[field] for field in NAME_FIELDS):
        return []

    absent_name_parts = [
        field for field in (ImportField.FIRST_NAME, ImportField.LAST_NAME) if not matches[field]
    ]
    if len(absent_name_parts) == 1:
        matches[absent_name_parts[0]] = find_matches(absent_name_parts[0], AMBIGUOUS_NAME_HEADERS)

    name_parts = matches[ImportField.FIRST_NAME][:1] + matches[ImportField.LAST_NAME][:1]
    has_both_name_parts = matches[ImportField.FIRST_NAME] and matches[ImportField.LAST_NAME]
    columns = [
        *(name_parts if has_both_name_parts else matches[ImportField.FULL_NAME][:1] or name_parts),
        *matches[ImportField.EMAIL][:1],
        *matches[ImportField.GROUP][:1],
        *matches[ImportField.ROLE],
        *find_matches(ImportField.ROLE, list(ROLE_BY_FLAG_HEADER)),
    ]
    return sorted(columns, key=lambda column: column.index)
