"""Pages through a member's changes in `sync_timestamp` order across all synced tables."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import (
    ColumnElement,
    DateTime,
    Executable,
    Table,
    Text,
    Uuid,
    and_,
    bindparam,
    func,
    literal,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.members.schemas import Congregation, Member
from sheaf.photos.service import list_missing_photo_ids
from sheaf.reports.schemas import Report
from sheaf.schemas import Schema
from sheaf.sync.records import Contact, LogEntry, MonthSetting, Visit
from sheaf.sync.tables import fetch_rows
from sheaf.talks.schemas import Talk

PAGE_SIZE = 1000
# With its 50 topics, a contact can be five times as large as any other record.
MAX_CONTACTS_PER_PAGE = 250

# Each table has the name of its field in PullResponse.
SYNCED_TABLES: dict[Table, type[Schema]] = {
    models.LogEntry.__table__: LogEntry,
    models.Contact.__table__: Contact,
    models.Visit.__table__: Visit,
    models.MonthSetting.__table__: MonthSetting,
    models.Report.__table__: Report,
    models.Talk.__table__: Talk,
}


def get_row_limit(table_name: str) -> int:
    return MAX_CONTACTS_PER_PAGE if table_name == models.Contact.__tablename__ else PAGE_SIZE


def build_change_filter(table: Table) -> ColumnElement[bool]:
    scope_name = "congregation_id" if table is models.Talk.__table__ else "member_id"
    return and_(
        table.c[scope_name] == bindparam(scope_name),
        table.c.sync_timestamp > bindparam("since"),
        table.c.sync_timestamp <= bindparam("until"),
    )


def build_json_column(name: str, column: ColumnElement[Any]) -> ColumnElement[Any]:
    """Give `column` its JSON name and text, which PostgreSQL writes faster than Python does."""
    if isinstance(column.type, DateTime):
        # This must equal the output of `format_instant`.
        column = func.to_char(func.timezone("UTC", column), 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    elif isinstance(column.type, Uuid):
        column = column.cast(Text)
    return column.label(to_camel(name))


def build_row_query(table: Table) -> Executable:
    """Select exactly the fields of the table's schema."""
    columns = {**table.c, "entered_by_name": models.Member.display_name.expression}
    field_names = SYNCED_TABLES[table].model_fields
    query = (
        select(*(build_json_column(name, columns[name]) for name in field_names))
        .select_from(table)
        .where(build_change_filter(table))
        .order_by(table.c.sync_timestamp)
    )
    if table is models.Report.__table__:
        return query.outerjoin(models.Member, models.Member.id == table.c.entered_by_id)
    return query


def build_summary_query() -> Executable:
    """Select each table that has rows on the page, with its row count and last timestamp."""
    timestamp_queries = [
        select(literal(table.name).label("table_name"), table.c.sync_timestamp)
        .where(build_change_filter(table))
        .order_by(table.c.sync_timestamp)
        .limit(get_row_limit(table.name))
        for table in SYNCED_TABLES
    ]
    page = union_all(*timestamp_queries).order_by("sync_timestamp").limit(PAGE_SIZE).subquery()
    return select(
        page.c.table_name,
        func.count().label("row_count"),
        func.max(page.c.sync_timestamp).label("last_timestamp"),
    ).group_by(page.c.table_name)


_ROW_QUERIES = {table.name: build_row_query(table) for table in SYNCED_TABLES}
_SUMMARY_QUERY = build_summary_query()


async def load_page(
    database: AsyncSession, member: models.Member, since: int, *, check_photos: bool
) -> dict[str, object]:
    """Return the JSON fields of a PullResponse.

    The rows stay dictionaries. They were validated when written, and building a model for each
    would nearly double the request's time.
    """
    # Authentication read this value, so every write up to it was committed before the queries.
    last_timestamp = member.congregation.last_sync_timestamp
    parameters = {"member_id": member.id, "congregation_id": member.congregation_id, "since": since}

    summaries = []
    if since < last_timestamp:
        summaries = await fetch_rows(
            database, _SUMMARY_QUERY, {**parameters, "until": last_timestamp}
        )

    next_since = last_timestamp
    if sum(summary["row_count"] for summary in summaries) == PAGE_SIZE:
        next_since = max(summary["last_timestamp"] for summary in summaries)
    for summary in summaries:
        if summary["row_count"] == get_row_limit(summary["table_name"]):
            next_since = min(next_since, summary["last_timestamp"])

    records: dict[str, object] = {table.name: [] for table in SYNCED_TABLES}
    for summary in summaries:
        name = summary["table_name"]
        records[name] = await fetch_rows(
            database, _ROW_QUERIES[name], {**parameters, "until": next_since}
        )

    missing_photo_ids = []
    if check_photos or records["contacts"]:
        missing_photo_ids = await list_missing_photo_ids(database, member.id)

    return {
        **{to_camel(name): rows for name, rows in records.items()},
        "missingPhotoIds": missing_photo_ids,
        "member": Member.model_validate(member),
        "congregation": Congregation.model_validate(member.congregation),
        "nextSince": next_since,
        "hasMore": next_since < last_timestamp,
    }
