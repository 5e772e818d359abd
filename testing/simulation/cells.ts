import type { Workout, WorkoutSet } from '@/store/api/generated';

import { OPEN_SET_VALUE, type Cell } from './Model';
import type { Snapshot } from './snapshots';

export function toSetCell(workout: Workout, set: WorkoutSet): Cell {
  return {
    key: `workout/${workout.id}/set/${set.id}`,
    value: set.done ? String(set.weightKg) : OPEN_SET_VALUE,
  };
}

/** Projects `snapshot` onto the keys and values that the actions write. */
export function listCells(snapshot: Snapshot): Cell[] {
  return [
    ...snapshot.users.map(({ displayName }) => ({ key: 'profile', value: displayName })),
    ...snapshot.checkIns.map(({ note }) => ({ key: 'checkIn', value: String(note) })),
    ...snapshot.journalEntries.map(({ id, body }) => ({ key: `journal/${id}`, value: body })),
    ...snapshot.bodyMetrics.map(({ id, weightKg }) => ({
      key: `metric/${id}`,
      value: String(weightKg),
    })),
    ...snapshot.spiritPractices.map(({ id, playedSec }) => ({
      key: `practice/${id}`,
      value: String(playedSec),
    })),
    ...snapshot.workouts.flatMap((workout) => [
      { key: `workout/${workout.id}`, value: workout.status },
      ...workout.sets.map((set) => toSetCell(workout, set)),
    ]),
  ];
}
