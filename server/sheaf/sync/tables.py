"""Reads and writes batches of pushed records, with one statement for each operation."""

from collections.abc import Collection, Iterator, Sequence
from typing import Any, Generic, TypeVar
from uuid import UUID

from sqlalchemy import ARRAY, Executable, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from sheaf import models
from sheaf.sync.records import Contact, LogEntry, MonthSetting, SyncRecord, Visit

RecordT = TypeVar("RecordT", bound=SyncRecord)
RecordKey = UUID | str


async def fetch_rows(
    database: AsyncSession, statement: Executable, parameters: dict[str, object]
) -> list[dict[str, Any]]:
    """Return plain dictionaries, which Pydantic validates much faster than Row objects."""
    result = await database.execute(statement, parameters)
    names = list(result.keys())
    return [dict(zip(names, row, strict=True)) for row in result.all()]


class RecordTable(Generic[RecordT]):
    """Pairs a record schema with its table, which has a column for each field."""

    def __init__(self, schema: type[RecordT], model: type[models.Base], key_name: str) -> None:
        self.schema = schema
        self.key_name = key_name
        table = model.__table__

        self._select = select(table).where(table.c[key_name] == any_(bindparam("keys")))
        if table.c.member_id.primary_key:
            self._select = self._select.where(table.c.member_id == bindparam("member_id"))

        # Each column is bound as one array, so the statement is the same for any row count.
        arrays = [
            bindparam(f"{column.name}_list", type_=ARRAY(column.type, dimensions=1))
            for column in table.c
        ]
        statement = insert(table).from_select(list(table.c), select(*map(func.unnest, arrays)))
        self._upsert = statement.on_conflict_do_update(
            constraint=table.primary_key,
            set_={
                column: statement.excluded[column.name]
                for column in table.c
                if not column.primary_key
            },
            # The congregation lock does not exclude a writer in another congregation.
            where=table.c.member_id == statement.excluded.member_id,
        )

    def get_key(self, record: RecordT) -> RecordKey:
        key: RecordKey = getattr(record, self.key_name)
        return key

    async def load_rows(
        self, database: AsyncSession, member_id: UUID, keys: Sequence[RecordKey]
    ) -> list[dict[str, Any]]:
        """Return the rows that a write of `keys` would replace, other members' rows included."""
        if not keys:
            return []
        return await fetch_rows(database, self._select, {"keys": keys, "member_id": member_id})

    async def save_records(
        self,
        database: AsyncSession,
        member_id: UUID,
        records: Collection[RecordT],
        sync_timestamps: Iterator[int],
    ) -> None:
        if not records:
            return
        parameters = {
            f"{name}_list": [getattr(record, name) for record in records]
            for name in self.schema.model_fields
        }
        parameters["member_id_list"] = [member_id] * len(records)
        parameters["sync_timestamp_list"] = [next(sync_timestamps) for _ in records]
        await database.execute(self._upsert, parameters)


LOG_ENTRIES = RecordTable(LogEntry, models.LogEntry, "id")
CONTACTS = RecordTable(Contact, models.Contact, "id")
VISITS = RecordTable(Visit, models.Visit, "id")
MONTH_SETTINGS = RecordTable(MonthSetting, models.MonthSetting, "month")
