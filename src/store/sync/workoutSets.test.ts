import { createProblemResponse } from '@testing/responses';

import { createContext } from '@/rules/training/testing/fixtures';
import { beginSetEntry, removeSet, updateSet } from '@/rules/training/workoutEdits';

import { sendRequest } from '../api/sendRequest';
import { startBenchWorkout } from '../training/testing/benchWorkout';
import { finishWorkout } from '../training/workouts';
import { editWorkout } from '../training/writeSession';

let device, workout, getServerWorkout, network;

beforeEach(async () => {
  ({ device, workout, getServerWorkout } = await startBenchWorkout());
  network = device.services.connectivity;
});

const applyEdit = (edit) => device.store.dispatch(editWorkout(workout.id, edit));
const logSet = (index) => applyEdit(updateSet(workout.sets[index].id, { done: true }));

async function logSetOnAnotherDevice(index) {
  const body = { sets: [{ ...workout.sets[index], weightKg: 80, done: true }] };
  await device.store.dispatch(
    sendRequest({ method: 'POST', url: `/workouts/${workout.id}/sets`, body }),
  );
}

async function syncAndListDoneFlags() {
  network.setOffline(false);
  await device.runSync();
  return (await getServerWorkout()).sets.map(({ done }) => done);
}

/** Rejects the next write, after running `onRequest`. */
function rejectNextWrite(onRequest) {
  network.interceptor = async (request, forwardRequest) => {
    if (request.method === 'GET') {
      return forwardRequest();
    }
    network.interceptor = null;
    await onRequest?.();
    return createProblemResponse(400, 'invalidRequest');
  };
}

test('logging a set keeps one that this phone has not pulled yet', async () => {
  await logSetOnAnotherDevice(0);

  await logSet(1);

  expect(await syncAndListDoneFlags()).toEqual([true, true, false]);
});

test('finishing keeps a set that this phone has not pulled yet', async () => {
  await logSetOnAnotherDevice(0);

  await device.store.dispatch(finishWorkout(workout.id, createContext()));

  expect(await syncAndListDoneFlags()).toEqual([true]);
});

test('renumbering keeps a set that this phone has not pulled yet', async () => {
  await logSetOnAnotherDevice(2);

  await applyEdit(removeSet(workout.sets[0].id));

  expect(await syncAndListDoneFlags()).toEqual([false, true]);
});

test('a carried weight does not replace one that another device logged', async () => {
  await logSetOnAnotherDevice(1);

  await applyEdit(beginSetEntry(workout.sets[0].id, 'weightKg')(50));
  await device.runSync();

  expect((await getServerWorkout()).sets.map(({ weightKg }) => weightKg)).toEqual([50, 80, 50]);
});

test.each([
  ['reopened', (setId) => updateSet(setId, { done: false }), [false, false, false]],
  ['removed', removeSet, [false, false]],
])('a synced set can be %s', async (_name, createEdit, expected) => {
  await logSet(0);
  await device.runSync();

  await applyEdit(createEdit(workout.sets[0].id));

  expect(await syncAndListDoneFlags()).toEqual(expected);
});

test('a request that replaces an unsent one carries its sets', async () => {
  network.setOffline(true);
  await logSet(0);

  await logSet(1);

  expect(await syncAndListDoneFlags()).toEqual([true, true, false]);
});

test('an edit of a rejected workout sends the rejected sets again', async () => {
  rejectNextWrite();
  await logSet(0);
  await device.runSync();

  await logSet(1);

  expect(await syncAndListDoneFlags()).toEqual([true, true, false]);
});

test('a request that waits behind a rejected one carries its sets', async () => {
  rejectNextWrite(() => logSet(1));

  await logSet(0);

  expect(await syncAndListDoneFlags()).toEqual([true, true, false]);
});

test('a logged set is pushed without a pull before it', async () => {
  const paths = [];
  network.interceptor = (request, forward) => {
    paths.push(new URL(request.url).pathname);
    return forward();
  };

  await logSet(0);
  await device.runSync();

  expect(paths.find((path) => ['/sync', '/workouts'].includes(path))).toBe('/workouts');
});
