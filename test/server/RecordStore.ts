import type { Schemas } from '../../src/api/schemas';
import { getRecordKey, RECORD_TYPES, type RecordType } from '../../src/domain/syncedRecords';

export type RecordLists = Pick<Schemas['PullResponse'], RecordType>;
type ServerRecord<Type extends RecordType> = RecordLists[Type][number];

interface Change {
  type: RecordType;
  record: ServerRecord<RecordType>;
  syncTimestamp: number;
}

/** The in-memory server's records, in the order of their latest write. */
export class RecordStore {
  private readonly changes = new Map<string, Change>();
  private lastSyncTimestamp = 0;

  findRecord<Type extends RecordType>(type: Type, key: string): ServerRecord<Type> | undefined {
    return this.changes.get(`${type}/${key}`)?.record;
  }

  listRecords<Type extends RecordType>(type: Type): RecordLists[Type] {
    return groupByType([...this.changes.values()])[type];
  }

  saveRecord<Type extends RecordType>(type: Type, record: ServerRecord<Type>): void {
    const changeKey = `${type}/${getRecordKey(record)}`;
    this.lastSyncTimestamp += 1;
    this.changes.delete(changeKey);
    this.changes.set(changeKey, { type, record, syncTimestamp: this.lastSyncTimestamp });
  }

  deleteAllRecords(): void {
    this.changes.clear();
    this.lastSyncTimestamp = 0;
  }

  /** The latest `updatedAt` wins, and repeating the stored record is harmless. */
  mergeRecord<Type extends RecordType>(type: Type, record: ServerRecord<Type>): Schemas['Outcome'] {
    const stored = this.findRecord(type, getRecordKey(record));
    if (!stored || stored.updatedAt < record.updatedAt) {
      this.saveRecord(type, record);
      return 'applied';
    }
    return JSON.stringify(stored) === JSON.stringify({ ...stored, ...record })
      ? 'applied'
      : 'superseded';
  }

  readPage(since: number, pageSize: number): RecordLists & { nextSince: number; hasMore: boolean } {
    const changes = [...this.changes.values()].filter(change => change.syncTimestamp > since);
    const page = changes.slice(0, pageSize);
    return {
      ...groupByType(page),
      nextSince: page.at(-1)?.syncTimestamp ?? since,
      hasMore: changes.length > pageSize,
    };
  }
}

export function groupByType(changes: Omit<Change, 'syncTimestamp'>[]): RecordLists {
  const entries = RECORD_TYPES.map(type => [
    type,
    changes.filter(change => change.type === type).map(change => change.record),
  ]);
  return Object.fromEntries(entries);
}
