"""Lays out reports and member records as CSV files in the secretary's language."""

from collections.abc import AsyncIterable, Iterable, Iterator, Sequence

from sheaf.admin_reports.schemas import AdminReportsResponse, MemberRecord, ReceivedReport
from sheaf.csv_export import CsvCell, write_csv
from sheaf.domain.enums import Language, ReportingRole
from sheaf.domain.months import get_local_date
from sheaf.i18n import translate_text

# Each column name is also its header's key in the `csv` catalog.
REPORT_COLUMNS = (
    "name",
    "group",
    "month",
    "role",
    "status",
    "participated",
    "hours",
    "creditHours",
    "returnVisits",
    "studies",
    "comments",
    "handedInOn",
    "enteredBy",
    "countedIn",
)
RECORD_COLUMNS = (
    "name",
    "group",
    "month",
    "participated",
    "studies",
    "role.assistant",
    "hours",
    "creditHours",
    "comments",
)

# Maps a column name to its cell. An absent column stays empty.
Row = dict[str, CsvCell]


def export_month(overview: AdminReportsResponse, language: Language, timezone: str) -> bytes:
    return write_table(REPORT_COLUMNS, build_month_rows(overview, language, timezone), language)


def export_record(record: MemberRecord, language: Language) -> bytes:
    return write_table(RECORD_COLUMNS, build_record_rows(record, language), language)


async def export_records(records: AsyncIterable[MemberRecord], language: Language) -> bytes:
    rows = [row async for record in records for row in build_record_rows(record, language)]
    return write_table(RECORD_COLUMNS, rows, language)


def write_table(columns: Sequence[str], rows: Iterable[Row], language: Language) -> bytes:
    header = [translate_text(language, f"csv:{column}") for column in columns]
    body = ([row.get(column) for column in columns] for row in rows)
    # Where the decimal separator is a comma, Excel splits columns on semicolons.
    return write_csv([header, *body], translate_text(language, "csv:delimiter"))


def build_month_rows(
    overview: AdminReportsResponse, language: Language, timezone: str
) -> Iterator[Row]:
    for report in [*overview.received_reports, *overview.carried_reports]:
        yield build_figure_cells(report, language) | {
            "name": report.display_name or translate_text(language, "csv:formerMember"),
            "group": report.group_name,
            "month": report.month,
            "role": translate_text(language, f"csv:role.{report.reporting_role}"),
            "status": translate_text(language, f"csv:status.{report.status}"),
            "handedInOn": get_local_date(report.submitted_at, timezone).isoformat(),
            "enteredBy": report.entered_by_name,
            "countedIn": report.counted_month or overview.next_open_month,
        }
    for member in overview.missing_members:
        yield {
            "name": member.display_name,
            "group": member.group_name,
            "month": overview.month,
            "role": translate_text(language, f"csv:role.{member.reporting_role}"),
            "status": translate_text(language, "csv:status.missing"),
        }


def build_record_rows(record: MemberRecord, language: Language) -> Iterator[Row]:
    member_cells: Row = {"name": record.display_name, "group": record.group_name}
    for row in record.months:
        figure_cells = build_figure_cells(row.report, language) if row.report else {}
        yield member_cells | figure_cells | {"month": row.month}
    yield member_cells | {
        "month": translate_text(language, "csv:total"),
        "participated": record.totals.participated_month_count,
        "studies": record.totals.studies,
        "role.assistant": record.totals.assistant_month_count,
        "hours": record.totals.hours,
        "creditHours": record.totals.credit_hours,
    }


def build_figure_cells(report: ReceivedReport, language: Language) -> Row:
    is_assistant = report.reporting_role is ReportingRole.ASSISTANT
    return {
        "participated": format_boolean(report.participated, language),
        "role.assistant": format_boolean(is_assistant, language),
        "hours": report.hours,
        "creditHours": report.credit_hours,
        "returnVisits": report.return_visits,
        "studies": report.studies,
        "comments": report.comments,
    }


def format_boolean(value: bool, language: Language) -> str:
    return translate_text(language, "csv:yes" if value else "csv:no")
