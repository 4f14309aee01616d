"""Compares pushed records of one type with the stored ones. The latest `updated_at` wins."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import Generic
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from sheaf.errors import ErrorCode
from sheaf.sync.conflicts import Outcome
from sheaf.sync.schemas import PushResult
from sheaf.sync.tables import RecordKey, RecordT, RecordTable


@dataclass
class Batch(Generic[RecordT]):
    keys: list[RecordKey]
    # The pushed records that are to be written.
    changes: dict[RecordKey, RecordT]
    # The stored records that `changes` replace.
    replaced: dict[RecordKey, RecordT] = field(default_factory=dict)
    # The stored records that won over a pushed one.
    superseding: dict[RecordKey, RecordT] = field(default_factory=dict)
    rejections: dict[RecordKey, ErrorCode] = field(default_factory=dict)

    def reject_change(self, key: RecordKey, code: ErrorCode) -> None:
        del self.changes[key]
        self.replaced.pop(key, None)
        self.rejections[key] = code

    def get_result(self, key: RecordKey) -> PushResult:
        if key in self.rejections:
            return PushResult(id=str(key), outcome=Outcome.REJECTED, code=self.rejections[key])
        outcome = Outcome.SUPERSEDED if key in self.superseding else Outcome.APPLIED
        return PushResult(id=str(key), outcome=outcome, code=None)

    def list_results(self) -> list[PushResult]:
        return [self.get_result(key) for key in self.keys]


async def build_batch(
    database: AsyncSession, table: RecordTable[RecordT], member_id: UUID, records: Sequence[RecordT]
) -> Batch[RecordT]:
    # An upsert cannot write one row twice, so a repeated key keeps only its latest edit.
    ordered_records = sorted(records, key=lambda record: record.updated_at)
    changes = {table.get_key(record): record for record in ordered_records}
    batch = Batch(keys=list(changes), changes=changes)

    for row in await table.load_rows(database, member_id, batch.keys):
        key = row[table.key_name]
        if row["member_id"] != member_id:
            batch.reject_change(key, ErrorCode.NOT_OWNER)
            continue
        stored = table.schema.model_validate(row)
        if changes[key].updated_at > stored.updated_at:
            batch.replaced[key] = stored
            continue
        is_retry = changes.pop(key) == stored
        if not is_retry:
            batch.superseding[key] = stored
    return batch
