import { addMinutes, eachDayOfInterval, format, getDate, isToday, setHours } from 'date-fns';

import { ACTIVITIES, type HealthAccess, type Wearables } from '@/services/wearables';
import type { HealthSample, HealthStore, WatchWorkout } from '@/store/api/generated';

interface Readings {
  samples?: HealthSample[];
  deletedSampleIds?: string[];
  workouts?: WatchWorkout[];
}

/** One night's readings, which vary with the date, and a run on every fifth past day. */
function createSampleDay(day: Date): Readings {
  const date = format(day, 'yyyy-MM-dd');
  const variation = isToday(day) ? 4 : ((getDate(day) * 7) % 9) - 4;
  const wakeTime = new Date(Math.min(setHours(day, 7).getTime(), Date.now()));
  const formatOffset = (offsetMin: number) => addMinutes(wakeTime, offsetMin).toISOString();
  const run: WatchWorkout = {
    ...ACTIVITIES.run,
    id: `run-${date}`,
    startedAt: formatOffset(300),
    endedAt: formatOffset(334),
    averageBpm: 148,
    maxBpm: 171,
  };
  return {
    samples: [
      { id: `hrv-${date}`, kind: 'hrv', startedAt: formatOffset(-120), value: 60 + 2 * variation },
      {
        id: `resting-${date}`,
        kind: 'restingHr',
        startedAt: formatOffset(0),
        value: 56 - variation / 2,
      },
      {
        id: `sleep-${date}`,
        kind: 'sleep',
        startedAt: formatOffset(-428 - 8 * variation),
        endedAt: formatOffset(0),
      },
    ],
    workouts: getDate(day) % 5 === 0 && !isToday(day) ? [run] : [],
  };
}

/** A health store in memory. Its cursor is the number of writes that were read. */
export class FakeWearables implements Wearables {
  access: HealthAccess = 'granted';
  /** Sample days are part of every read, so that each new date has readings. */
  hasSampleData = true;
  private readonly writes: Readings[] = [];

  constructor(readonly healthStore: HealthStore = 'healthKit') {}

  /** Stores readings as a watch would. */
  writeReadings(readings: Readings) {
    this.writes.push(readings);
  }

  async requestAccess() {
    return this.access;
  }

  async readChanges(cursor: string | undefined, backfillStart: Date) {
    if (this.access !== 'granted') {
      throw new Error(`access to ${this.healthStore} is ${this.access}`);
    }
    const sampleDays = this.hasSampleData
      ? eachDayOfInterval({ start: backfillStart, end: new Date() }).map(createSampleDay)
      : [];
    const changes = [...sampleDays, ...this.writes.slice(Number(cursor ?? 0))];
    return {
      samples: changes.flatMap(({ samples = [] }) => samples),
      deletedSampleIds: changes.flatMap(({ deletedSampleIds = [] }) => deletedSampleIds),
      workouts: changes.flatMap(({ workouts = [] }) => workouts),
      nextCursor: String(this.writes.length),
    };
  }

  /** Simulates the member granting access in the system's settings. */
  async openPermissionSettings() {
    this.access = 'granted';
  }
}
