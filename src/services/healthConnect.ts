import {
  aggregateRecord,
  ExerciseType,
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  SleepStageType,
  type HealthConnectRecordResult,
  type RecordResult,
  type RecordType,
} from 'react-native-health-connect';

import type { HealthSample, WatchWorkout } from '@/store/api/generated';

import { ACTIVITIES, type Activity, type Wearables } from './wearables';

/** A changes token covers only the record types for which it was issued. */
interface Cursor {
  changesToken: string;
  recordTypes: RecordType[];
}

interface RecordChanges {
  records: HealthConnectRecordResult[];
  deletedIds: string[];
  changesToken: string;
}

const SYNCED_TYPES: RecordType[] = [
  'HeartRateVariabilityRmssd',
  'RestingHeartRate',
  'SleepSession',
  'ExerciseSession',
];
const READ_TYPES: RecordType[] = [...SYNCED_TYPES, 'HeartRate'];

const ASLEEP_STAGES: number[] = [
  SleepStageType.SLEEPING,
  SleepStageType.LIGHT,
  SleepStageType.DEEP,
  SleepStageType.REM,
];

const ACTIVITIES_BY_TYPE: Partial<Record<number, Activity>> = {
  [ExerciseType.RUNNING]: ACTIVITIES.run,
  [ExerciseType.RUNNING_TREADMILL]: ACTIVITIES.run,
  [ExerciseType.WALKING]: ACTIVITIES.walk,
  [ExerciseType.HIKING]: ACTIVITIES.hike,
  [ExerciseType.BIKING]: ACTIVITIES.ride,
  [ExerciseType.BIKING_STATIONARY]: ACTIVITIES.ride,
  [ExerciseType.SWIMMING_OPEN_WATER]: ACTIVITIES.swim,
  [ExerciseType.SWIMMING_POOL]: ACTIVITIES.swim,
  [ExerciseType.ROWING]: ACTIVITIES.row,
  [ExerciseType.ROWING_MACHINE]: ACTIVITIES.row,
  [ExerciseType.HIGH_INTENSITY_INTERVAL_TRAINING]: ACTIVITIES.intervals,
  [ExerciseType.STRENGTH_TRAINING]: ACTIVITIES.strength,
  [ExerciseType.WEIGHTLIFTING]: ACTIVITIES.strength,
  [ExerciseType.YOGA]: ACTIVITIES.yoga,
  [ExerciseType.STRETCHING]: ACTIVITIES.stretching,
  [ExerciseType.PILATES]: ACTIVITIES.pilates,
};

async function listReadableTypes(recordTypes: RecordType[]): Promise<RecordType[]> {
  const permissions = await getGrantedPermissions();
  return recordTypes.filter((type) => permissions.some(({ recordType }) => recordType === type));
}

async function backfillRecords(recordTypes: RecordType[], start: Date): Promise<RecordChanges> {
  // The token comes first, so that a record written during the backfill is a later change.
  const { nextChangesToken } = await getChanges({ recordTypes });
  const timeRangeFilter = { operator: 'after', startTime: start.toISOString() } as const;
  const records: HealthConnectRecordResult[] = [];
  for (const recordType of recordTypes) {
    let pageToken: string | undefined;
    do {
      const page = await readRecords(recordType, { timeRangeFilter, pageToken });
      records.push(
        ...page.records.map((record) => ({ ...record, recordType }) as HealthConnectRecordResult),
      );
      pageToken = page.pageToken;
    } while (pageToken);
  }
  return { records, deletedIds: [], changesToken: nextChangesToken };
}

/** Resolves to undefined when `changesToken` has expired. */
async function readChangedRecords(changesToken: string): Promise<RecordChanges | undefined> {
  const recordsById = new Map<string | undefined, HealthConnectRecordResult>();
  const deletedIds: string[] = [];
  let page = { nextChangesToken: changesToken, hasMore: true };
  while (page.hasMore) {
    const changes = await getChanges({ changesToken: page.nextChangesToken });
    if (changes.changesTokenExpired) {
      return undefined;
    }
    for (const { record } of changes.upsertionChanges) {
      recordsById.set(record.metadata?.id, record);
    }
    for (const { recordId } of changes.deletionChanges) {
      recordsById.delete(recordId);
      deletedIds.push(recordId);
    }
    page = changes;
  }
  return { records: [...recordsById.values()], deletedIds, changesToken: page.nextChangesToken };
}

function convertToSamples(id: string, record: HealthConnectRecordResult): HealthSample[] {
  switch (record.recordType) {
    case 'HeartRateVariabilityRmssd':
      return [
        { id, kind: 'hrv', startedAt: record.time, value: record.heartRateVariabilityMillis },
      ];
    case 'RestingHeartRate':
      return [{ id, kind: 'restingHr', startedAt: record.time, value: record.beatsPerMinute }];
    case 'SleepSession': {
      const intervals = record.stages?.length
        ? record.stages.filter(({ stage }) => ASLEEP_STAGES.includes(stage))
        : [record];
      return intervals.map(({ startTime, endTime }) => ({
        id,
        kind: 'sleep',
        startedAt: startTime,
        endedAt: endTime,
      }));
    }
    default:
      return [];
  }
}

async function convertWorkout(
  id: string,
  { startTime, endTime, exerciseType, title }: RecordResult<'ExerciseSession'>,
  canReadHeartRate: boolean,
): Promise<WatchWorkout> {
  const timeRangeFilter = { operator: 'between', startTime, endTime } as const;
  const heartRate = canReadHeartRate
    ? await aggregateRecord({ recordType: 'HeartRate', timeRangeFilter })
    : undefined;
  return {
    id,
    startedAt: startTime,
    endedAt: endTime,
    ...ACTIVITIES_BY_TYPE[exerciseType],
    ...(title && { title }),
    // The aggregate of no measurements is 0.
    averageBpm: heartRate?.BPM_AVG || undefined,
    maxBpm: heartRate?.BPM_MAX || undefined,
  };
}

export const healthConnectWearables: Wearables = {
  healthStore: 'healthConnect',

  async requestAccess() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE) {
      return 'unavailable';
    }
    await initialize();
    await requestPermission(READ_TYPES.map((recordType) => ({ accessType: 'read', recordType })));
    return (await listReadableTypes(SYNCED_TYPES)).length > 0 ? 'granted' : 'denied';
  },

  async readChanges(serializedCursor, backfillStart) {
    await initialize();
    const readableTypes = await listReadableTypes(READ_TYPES);
    const recordTypes = readableTypes.filter((type) => SYNCED_TYPES.includes(type));
    if (recordTypes.length === 0) {
      throw new Error(`Health Connect grants no read permission for ${SYNCED_TYPES.join(', ')}`);
    }
    const cursor = JSON.parse(serializedCursor ?? 'null') as Cursor | null;
    const changedRecords =
      cursor?.recordTypes.join() === recordTypes.join()
        ? await readChangedRecords(cursor.changesToken)
        : undefined;
    const { records, deletedIds, changesToken } =
      changedRecords ?? (await backfillRecords(recordTypes, backfillStart));

    const samples: HealthSample[] = [];
    const workouts: WatchWorkout[] = [];
    for (const record of records) {
      const id = record.metadata?.id;
      if (id && record.recordType === 'ExerciseSession') {
        workouts.push(await convertWorkout(id, record, readableTypes.includes('HeartRate')));
      } else if (id) {
        samples.push(...convertToSamples(id, record));
      }
    }
    const nextCursor = JSON.stringify({ changesToken, recordTypes } satisfies Cursor);
    return { samples, deletedSampleIds: deletedIds, workouts, nextCursor };
  },

  openPermissionSettings: async () => openHealthConnectSettings(),
};
