import { createContext, getExercise } from '@/rules/training/testing/fixtures';
import { beginSetEntry, removeSet } from '@/rules/training/workoutEdits';
import { completeSet, expireTimer, startTimer, stopTimer } from '@/rules/training/workoutSession';

import { BENCH_PLAN, startBenchWorkout } from './testing/benchWorkout';
import { deleteWorkout, finishWorkout, startWorkout, swapExercise } from './workouts';
import { editSession, editWorkout } from './writeSession';

const context = createContext();
let device, workout, getServerWorkout;

beforeEach(async () => {
  ({ device, workout, getServerWorkout } = await startBenchWorkout());
  await dispatchThunk(editWorkout(workout.id, beginSetEntry(workout.sets[0].id, 'weightKg')(60)));
});
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const dispatchThunk = (thunk) => device.store.dispatch(thunk);
const logSet = (index) =>
  dispatchThunk(editSession(workout.id, completeSet(workout.sets[index].id)));
const logAllSets = () => Promise.all([0, 1, 2].map(logSet));
const listNotifications = () => [...device.services.localNotifications.scheduledById.values()];

test('three sets logged at once survive termination in the same active workout', async () => {
  device.services.connectivity.setOffline(true);
  await logAllSets();

  await device.restartApp();

  const sets = Array(3).fill({ done: true, weightKg: 60 });
  expect(await device.listRecords('workouts')).toMatchObject([
    { id: workout.id, status: 'active', sets },
  ]);
});

test('a second start leaves one active workout', async () => {
  await dispatchThunk(startWorkout(BENCH_PLAN, context));
  expect(await device.listRecords('workouts')).toHaveLength(1);
});

test('a set removed after it synced is removed from the server', async () => {
  await dispatchThunk(editWorkout(workout.id, removeSet(workout.sets[1].id)));
  await device.runSync();
  expect((await getServerWorkout()).sets).toHaveLength(2);
});

test('a swap replaces the open sets only', async () => {
  await logSet(0);

  await dispatchThunk(
    swapExercise(
      workout.id,
      { originalId: 'bench-press', replacement: getExercise('push-up') },
      context,
    ),
  );

  await device.runSync();
  expect((await getServerWorkout()).sets.map(({ exerciseId }) => exerciseId)).toEqual([
    'bench-press',
    'push-up',
    'push-up',
  ]);
});

test('finishing after midnight completes the physical pillar on the start date', async () => {
  device.services.connectivity.setOffline(true);
  await logSet(0);
  await device.runSync();
  jest.useFakeTimers({ now: Date.now() + 86_400_000, advanceTimers: true });

  await dispatchThunk(finishWorkout(workout.id, context));

  expect(await device.listRecords('pillarDays')).toMatchObject([
    { localDate: workout.localDate, physicalDone: true },
  ]);
});

test('the next workout is prefilled from the finished one', async () => {
  await logAllSets();
  await dispatchThunk(finishWorkout(workout.id, context));

  await dispatchThunk(startWorkout(BENCH_PLAN, context));

  const next = (await device.listRecords('workouts')).find(({ status }) => status === 'active');
  expect(next.sets[0]).toMatchObject({ weightKg: 62.5, reps: 8, targetReps: 8 });
});

describe('rest notification', () => {
  test('is scheduled once, 90 s after the latest set', async () => {
    await logSet(0);
    const nowMs = Date.now() + 5_000;
    jest.spyOn(Date, 'now').mockReturnValue(nowMs);

    await logSet(1);

    expect(listNotifications()).toMatchObject([{ deliveryTimeMs: nowMs + 90_000 }]);
  });

  test.each([
    ['Skip', () => editSession(workout.id, stopTimer)],
    ['finishing', () => finishWorkout(workout.id, context)],
    ['discarding', () => deleteWorkout(workout.id)],
  ])('is canceled by %s', async (_, createThunk) => {
    await logSet(0);
    await dispatchThunk(createThunk());
    expect(listNotifications()).toEqual([]);
  });
});

describe('a set timed for 30 s', () => {
  let startMs;

  beforeEach(async () => {
    startMs = Date.now();
    jest.spyOn(Date, 'now').mockReturnValue(startMs);
    await dispatchThunk(editSession(workout.id, startTimer('work', workout.sets[0].id, 30)));
  });

  test('schedules the end of its rest too, since a locked phone cannot do so later', () => {
    expect(listNotifications()).toMatchObject([
      { title: 'Time is up', deliveryTimeMs: startMs + 30_000 },
      { title: 'Rest is over', deliveryTimeMs: startMs + 120_000 },
    ]);
  });

  test('keeps one notification for its rest when the phone is unlocked during it', async () => {
    Date.now.mockReturnValue(startMs + 50_000);

    await dispatchThunk(editSession(workout.id, expireTimer));

    expect(listNotifications()).toMatchObject([{ deliveryTimeMs: startMs + 120_000 }]);
  });

  test('cancels both notifications when it is stopped', async () => {
    await dispatchThunk(editSession(workout.id, stopTimer));

    expect(listNotifications()).toEqual([]);
  });
});

test('a rest does not show the notification prompt again', async () => {
  const requestPermission = jest.spyOn(device.services.localNotifications, 'requestPermission');

  await logSet(0);

  expect(requestPermission).not.toHaveBeenCalled();
});
