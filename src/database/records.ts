import type { SqlConnection } from '@/services/sqlite';
import type { ChangedRecords, User } from '@/store/api/generated';

import { bodyMetricsTable } from './body/bodyMetrics';
import { checkInsTable } from './days/checkIns';
import { pillarDaysTable } from './days/pillarDays';
import { journalEntriesTable } from './journal/journalEntries';
import { recoveryDaysTable } from './recovery/recoveryDays';
import { spiritPracticesTable } from './spirit/spiritPractices';
import { queryRecord, type Table } from './table';
import { trainingTables } from './training/tables';

type RecordLists = ChangedRecords & { users: User[] };

export type CollectionName = keyof RecordLists;
export type RecordOf<Name extends CollectionName> = RecordLists[Name][number];

/** Identifies one synced record. */
export interface RecordKey<Name extends CollectionName = CollectionName> {
  collection: Name;
  recordId: string;
}

export const TABLES: { [Name in CollectionName]: Table<RecordOf<Name>> } = {
  users: { name: 'users', getId: (user) => user.id },
  pillarDays: pillarDaysTable,
  checkIns: checkInsTable,
  journalEntries: journalEntriesTable,
  spiritPractices: spiritPracticesTable,
  bodyMetrics: bodyMetricsTable,
  recoveryDays: recoveryDaysTable,
  ...trainingTables,
};

export const COLLECTION_NAMES = Object.keys(TABLES) as CollectionName[];

export function getRecordKey<Name extends CollectionName>(
  collection: Name,
  record: RecordOf<Name>,
): RecordKey<Name> {
  return { collection, recordId: TABLES[collection].getId(record) };
}

export function readRecord<Name extends CollectionName>(
  sql: SqlConnection,
  collection: Name,
  recordId: string,
): Promise<RecordOf<Name> | null> {
  return queryRecord(sql, `SELECT data FROM ${TABLES[collection].name} WHERE id = ?`, [recordId]);
}

/** Replaces the stored record, or deletes it when `record` is null. It queues no operation. */
export async function writeRecord<Name extends CollectionName>(
  sql: SqlConnection,
  { collection, recordId }: RecordKey<Name>,
  record: RecordOf<Name> | null,
): Promise<void> {
  const table = TABLES[collection];
  if (record === null) {
    await sql.runAsync(`DELETE FROM ${table.name} WHERE id = ?`, [recordId]);
    return;
  }
  const columns = { id: recordId, data: JSON.stringify(record), ...table.toColumns?.(record) };
  const columnNames = Object.keys(columns);
  await sql.runAsync(
    `INSERT OR REPLACE INTO ${table.name} (${columnNames.join()})
     VALUES (${columnNames.map(() => '?').join()})`,
    Object.values(columns),
  );
  await table.insertDerivedRows?.(sql, record);
}
