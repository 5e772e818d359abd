import type { HealthSample, HealthStore, WatchWorkout } from '@/store/api/generated';

export type HealthAccess = 'granted' | 'denied' | 'unavailable';

export interface HealthChanges {
  samples: HealthSample[];
  deletedSampleIds: string[];
  workouts: WatchWorkout[];
  /** Opaque. A later `readChanges` with it returns only what changed since. */
  nextCursor: string;
}

/** The phone's health store, to which watches, rings and straps write. */
export interface Wearables {
  readonly healthStore: HealthStore;
  /** Shows the system prompt. HealthKit hides a denial: it reports `granted` and reads nothing. */
  requestAccess(): Promise<HealthAccess>;
  /** Without a usable `cursor`, reads everything since `backfillStart`. */
  readChanges(cursor: string | undefined, backfillStart: Date): Promise<HealthChanges>;
  openPermissionSettings(): Promise<void>;
}

/** The activities that both health stores report, as the history names them. */
export const ACTIVITIES = {
  run: { title: 'Run', mode: 'cardio' },
  walk: { title: 'Walk', mode: 'cardio' },
  hike: { title: 'Hike', mode: 'endurance' },
  ride: { title: 'Ride', mode: 'cardio' },
  swim: { title: 'Swim', mode: 'cardio' },
  row: { title: 'Row', mode: 'cardio' },
  intervals: { title: 'Intervals', mode: 'cardio' },
  strength: { title: 'Strength training', mode: 'strength' },
  yoga: { title: 'Yoga', mode: 'flex' },
  stretching: { title: 'Stretching', mode: 'flex' },
  pilates: { title: 'Pilates', mode: 'mobility' },
} satisfies Record<string, Activity>;

export type Activity = Pick<WatchWorkout, 'title' | 'mode'>;
