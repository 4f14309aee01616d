"""Reads a member list from a CSV file, as spreadsheets and other congregation apps save it."""

import csv
import io
import re
import unicodedata
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from functools import partial
from itertools import islice

from charset_normalizer import from_bytes

from sheaf.domain.enums import ReportingRole
from sheaf.errors import BadRequestError, ErrorCode
from sheaf.member_import.columns import find_columns
from sheaf.member_import.schemas import FaultyRow, ImportColumn, ImportFault, ImportField, MemberRow
from sheaf.member_import.vocabulary import (
    EMPTY_VALUES,
    FALSE_VALUES,
    HEADERS_BY_FIELD,
    NAME_FIELDS,
    ROLE_BY_FLAG_HEADER,
    ROLE_BY_NAME,
    TOTAL_LABELS,
    TRUE_VALUES,
    normalize_term,
)
from sheaf.members.guards import MAX_MEMBERS
from sheaf.schemas import MAX_NAME_LENGTH, normalize_email

# On a tie the first wins, which keeps "Berg, Anna" whole in a file of one column.
DELIMITERS = ("\t", ";", ",")
MAX_HEADER_ROW_NUMBER = 50
MAX_COLUMN_COUNT = 500
# Counts empty rows too, of which a file within the body limit can hold two million.
MAX_ROW_NUMBER = 10 * MAX_MEMBERS
# Unicode normalization takes quadratic time. A cell that is cut to this length is still too long.
MAX_CELL_LENGTH = 3 * MAX_NAME_LENGTH
INVISIBLE_CHARACTERS = re.compile(r"[\x00-\x08\x0e-\x1b\x7f\u200b\u2060\ufeff]")
FORMATTED_NUMBER = re.compile(r"\d{1,3}([.,]\d+)?([eE]\+?0?\d)?")
NAME_HEADERS = {header for field in NAME_FIELDS for header in HEADERS_BY_FIELD[field]}
ROLES_BY_PRECEDENCE = (ReportingRole.REGULAR, ReportingRole.ASSISTANT)


@dataclass(frozen=True)
class MemberFile:
    columns: list[ImportColumn]
    rows: list[MemberRow | FaultyRow]


@dataclass(frozen=True)
class Header:
    delimiter: str
    row_number: int
    cell_count: int
    columns: list[ImportColumn]


def parse_member_file(content: bytes) -> MemberFile:
    text = decode_text(content)
    header = find_header(text)
    rows: list[MemberRow | FaultyRow] = []
    for row_number, cells in read_rows(text, header.delimiter):
        if row_number <= header.row_number:
            continue
        if cells is None:
            rows.append(reject_row(row_number, "", ImportFault.UNBALANCED_QUOTE))
        elif not is_label_row(cells, header):
            rows.append(parse_row(row_number, cells, header))
        if len(rows) > MAX_MEMBERS:
            raise build_row_count_error()
    return MemberFile(header.columns, rows)


def build_row_count_error() -> BadRequestError:
    return BadRequestError(
        ErrorCode.IMPORT_TOO_MANY_ROWS, f"The file has more than {MAX_MEMBERS} rows."
    )


def decode_text(content: bytes) -> str:
    matches = from_bytes(content, cp_isolation=["utf_8", "utf_16", "cp1252"])
    # Names in several scripts can rank below their own misreading as Windows-1252.
    match = min(matches, key=lambda candidate: candidate.encoding != "utf_8", default=None)
    if match is None:
        raise BadRequestError(
            ErrorCode.IMPORT_FILE_UNREADABLE, "The file is not UTF-8, UTF-16 or Windows-1252 text."
        )
    return str(match)


def read_rows(text: str, delimiter: str) -> Iterator[tuple[int, list[str] | None]]:
    """Yield each non-empty row's number and cells, or None for the cells of a malformed row."""
    reader = csv.reader(
        io.StringIO(text, newline=""), delimiter=delimiter, skipinitialspace=True, strict=True
    )
    row_number = 0
    while True:
        row_number += 1
        if row_number > MAX_ROW_NUMBER:
            raise build_row_count_error()
        try:
            cells = next(reader)
        except StopIteration:
            return
        except csv.Error:
            yield row_number, None
            continue
        if clean_cell("".join(cells)):
            yield row_number, [clean_cell(cell) for cell in cells[:MAX_COLUMN_COUNT]]


def clean_cell(cell: str) -> str:
    visible_text = " ".join(INVISIBLE_CHARACTERS.sub("", cell).split())
    return unicodedata.normalize("NFC", visible_text[:MAX_CELL_LENGTH])


def find_header(text: str) -> Header:
    """Return the delimiter and row that give the most known columns, which skips any title."""
    candidates = [
        Header(delimiter, row_number, len(cells), columns)
        for delimiter in DELIMITERS
        for row_number, cells in islice(read_rows(text, delimiter), MAX_HEADER_ROW_NUMBER)
        if cells and (columns := find_columns(cells))
    ]
    if not candidates:
        raise BadRequestError(
            ErrorCode.IMPORT_HEADER_MISSING,
            f"None of the first {MAX_HEADER_ROW_NUMBER} rows has a name column.",
        )
    return max(candidates, key=lambda header: len(header.columns))


def get_cell(cells: Sequence[str], column: ImportColumn) -> str:
    return cells[column.index] if column.index < len(cells) else ""


def is_label_row(cells: Sequence[str], header: Header) -> bool:
    """Detect a total, a repeated header, or the labels that Organized writes in its second row."""
    terms = [
        normalize_term(get_cell(cells, column))
        for column in header.columns
        if column.field in NAME_FIELDS
    ]
    return terms[0] in TOTAL_LABELS or NAME_HEADERS.issuperset(terms)


def parse_row(row_number: int, cells: Sequence[str], header: Header) -> MemberRow | FaultyRow:
    values = {column.field: get_cell(cells, column) for column in header.columns}
    display_name = " ".join(values[field] for field in NAME_FIELDS if values.get(field))
    email = parse_optional_text(values.get(ImportField.EMAIL, ""))
    group_name = parse_group_name(values.get(ImportField.GROUP, ""))

    reject_with = partial(reject_row, row_number, display_name)
    if any(cells[header.cell_count :]):
        return reject_with(ImportFault.TOO_MANY_CELLS)
    if not any(character.isalpha() for character in parse_optional_text(display_name) or ""):
        return reject_with(ImportFault.MISSING_NAME)
    if max(len(display_name), len(group_name or ""), len(email or "")) > MAX_NAME_LENGTH:
        return reject_with(ImportFault.TEXT_TOO_LONG)
    try:
        email = email and normalize_email(email)
    except ValueError:
        return reject_with(ImportFault.INVALID_EMAIL, email)

    roles = set()
    for column in header.columns:
        if column.field is ImportField.ROLE:
            role = parse_role(get_cell(cells, column), column)
            if role is None:
                return reject_with(ImportFault.UNKNOWN_ROLE, get_cell(cells, column))
            roles.add(role)
    role = next((role for role in ROLES_BY_PRECEDENCE if role in roles), ReportingRole.PUBLISHER)
    return MemberRow(
        row_number=row_number,
        display_name=display_name,
        email=email,
        role=role,
        group_name=group_name,
    )


def reject_row(
    row_number: int, display_name: str, fault: ImportFault, value: str | None = None
) -> FaultyRow:
    return FaultyRow(
        row_number=row_number,
        display_name=display_name[:MAX_NAME_LENGTH],
        fault=fault,
        value=value and value[:MAX_NAME_LENGTH],
    )


def parse_optional_text(cell: str) -> str | None:
    return None if cell.casefold() in EMPTY_VALUES else cell


def parse_group_name(cell: str) -> str | None:
    """Undo a spreadsheet's number format, so that "2.0" is group "2"."""
    if FORMATTED_NUMBER.fullmatch(cell) and (number := float(cell.replace(",", "."))).is_integer():
        return str(int(number))
    return parse_optional_text(cell)


def parse_role(cell: str, column: ImportColumn) -> ReportingRole | None:
    term = normalize_term(cell)
    if parse_optional_text(cell) is None or term in FALSE_VALUES:
        return ReportingRole.PUBLISHER
    if term in TRUE_VALUES:
        return ROLE_BY_FLAG_HEADER.get(normalize_term(column.header))
    return ROLE_BY_NAME.get(term)
