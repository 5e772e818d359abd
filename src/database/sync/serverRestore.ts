import type { SqlConnection } from '@/services/sqlite';
import type { ChangePage, User, UserPatch, Workout } from '@/store/api/generated';

import {
  COLLECTION_NAMES,
  getRecordKey,
  TABLES,
  type CollectionName,
  type RecordOf,
} from '../records';
import { queryRecords } from '../table';
import { applyChangePage, listPageChanges, type Change } from './changePages';
import type { QueuedRequest } from './operations';
import { queueAllSets } from './queuedSets';
import { applyLocalChange, listUnsyncedRecords } from './unsyncedRecords';

/** The time zone is not listed, because the phone checks it on every return to the foreground. */
const PROFILE_FIELDS: (keyof User & keyof UserPatch)[] = [
  'displayName',
  'goals',
  'experience',
  'injuries',
  'equipment',
  'weightUnit',
  'voice',
  'isOnboarded',
  'maxHeartRate',
  'isWearableDataShared',
  'hasAcceptedGuidelines',
  'mutedNotificationKinds',
];

const createPostBuilder =
  (url: string) =>
  (body: object): QueuedRequest => ({ method: 'POST', url, body });

/** Builds the request that stores a record again, or null when the phone cannot write it. */
const REQUEST_BUILDERS: {
  [Name in CollectionName]: (record: RecordOf<Name>) => QueuedRequest | null;
} = {
  users(user) {
    const body = Object.fromEntries(PROFILE_FIELDS.map((field) => [field, user[field]]));
    return user.isOnboarded ? { method: 'PATCH', url: '/me', body } : null;
  },
  pillarDays: (day) => ({ method: 'PUT', url: `/pillar-days/${day.localDate}`, body: day }),
  checkIns: createPostBuilder('/checkins'),
  // Without a baseRevision, a text that differs from the server's is stored as a copy.
  journalEntries: createPostBuilder('/journal'),
  spiritPractices: createPostBuilder('/spirit-practices'),
  bodyMetrics: createPostBuilder('/body-metrics'),
  workouts: createPostBuilder('/workouts'),
  routines: createPostBuilder('/routines'),
  customExercises: createPostBuilder('/custom-exercises'),
  challengeCompletions: createPostBuilder('/challenge-completions'),
  recoveryDays: () => null,
};

/**
 * Adopts `pages`, the whole history of a server that was restored from a backup, after queuing each
 * record that the server has lost. A record that was deleted after the backup comes back.
 */
export async function applyRestoredHistory(sql: SqlConnection, pages: ChangePage[]): Promise<void> {
  const changes = pages.flatMap(listPageChanges);
  for (const collection of COLLECTION_NAMES) {
    await queueLostRecords(
      sql,
      collection,
      changes.filter((change) => change.collection === collection),
    );
  }
  for (const key of await listUnsyncedRecords(sql)) {
    await queueAllSets(sql, key);
  }
  // Revisions from before the restore would outrank the server's new ones.
  await sql.execAsync('UPDATE unsynced_records SET server_data = NULL, server_revision = 0');
  for (const page of pages) {
    await applyChangePage(sql, page);
  }
}

async function queueLostRecords<Name extends CollectionName>(
  sql: SqlConnection,
  collection: Name,
  changes: Change[],
): Promise<void> {
  const changesById = new Map(changes.map((change) => [change.recordId, change]));
  const syncedRecords = await queryRecords<RecordOf<Name>>(
    sql,
    `SELECT data FROM ${TABLES[collection].name}
     WHERE id NOT IN (SELECT record_id FROM unsynced_records WHERE collection = ?)`,
    [collection],
  );
  for (const record of syncedRecords) {
    const key = getRecordKey(collection, record);
    const request = REQUEST_BUILDERS[collection](record);
    if (request && isLost(record, changesById.get(key.recordId))) {
      await applyLocalChange(sql, key, record, request);
    }
  }
}

function isLost(record: RecordOf<CollectionName>, serverChange: Change | undefined): boolean {
  if (!serverChange?.record) {
    // A record with a tombstone stays deleted.
    return serverChange === undefined;
  }
  const serverRecord = serverChange.record;
  // A higher revision can be another device's edit of an older version, so content is compared too.
  if ('body' in record && 'body' in serverRecord) {
    return record.body !== serverRecord.body || record.title !== serverRecord.title;
  }
  return (
    record.revision > serverRecord.revision ||
    ('email' in record && 'email' in serverRecord && hasLostOptOut(record, serverRecord)) ||
    ('sets' in record && 'sets' in serverRecord && hasLostSets(record, serverRecord))
  );
}

function hasLostOptOut(user: User, serverUser: User): boolean {
  return user.isWearableDataShared === false && serverUser.isWearableDataShared === true;
}

function hasLostSets(workout: Workout, serverWorkout: Workout): boolean {
  const doneIds = serverWorkout.sets.filter(({ done }) => done).map(({ id }) => id);
  const knownIds = new Set([...doneIds, ...serverWorkout.removedSetIds]);
  return workout.sets.some(({ id, done }) => done && !knownIds.has(id));
}
