import { TestDevice } from '@testing/TestDevice';
import { createTestMember, type MemberOptions } from '@testing/testMember';

import { createContext } from '@/rules/training/testing/fixtures';
import type { WorkoutPlan } from '@/rules/training/workoutPlan';

import type { Workout } from '../../api/generated';
import { startWorkout } from '../workouts';

export const BENCH_PLAN: WorkoutPlan = {
  muscles: ['chest'],
  modes: ['strength'],
  warmUp: [],
  main: [{ exerciseId: 'bench-press', mode: 'strength', setCount: 3, targetReps: 8, restSec: 90 }],
};

/** Signs a new member in on a new device, starts `BENCH_PLAN` there and syncs. */
export async function startBenchWorkout(options?: MemberOptions) {
  const member = await createTestMember(options);
  const device = await TestDevice.createSignedIn(member);
  await device.store.dispatch(startWorkout(BENCH_PLAN, createContext()));
  await device.runSync();
  const [workout] = await device.listRecords('workouts');
  const getServerWorkout = () => member.sendRequest<Workout>('GET', `/workouts/${workout?.id}`);
  return { device, workout, getServerWorkout };
}
