import { createProblemResponse } from '@testing/responses';

import { updateSet } from '@/rules/training/workoutEdits';

import { sendRequest } from '../api/sendRequest';
import { startBenchWorkout } from '../training/testing/benchWorkout';
import { editWorkout } from '../training/writeSession';

let device, workout, getServerWorkout, network;

beforeEach(async () => {
  ({ device, workout, getServerWorkout } = await startBenchWorkout());
  network = device.services.connectivity;
});

const logSet = (index) =>
  device.store.dispatch(editWorkout(workout.id, updateSet(workout.sets[index].id, { done: true })));

async function syncAndListDoneFlags() {
  network.setOffline(false);
  await device.runSync();
  return (await getServerWorkout()).sets.map(({ done }) => done);
}

/** Rejects the next write, after running `onRequest`. */
function rejectNextWrite(onRequest) {
  network.interceptor = async (request, forward) => {
    if (request.method === 'GET') {
      return forward();
    }
    network.interceptor = null;
    await onRequest?.();
    return createProblemResponse(400, 'invalidRequest');
  };
}

test('logging a set keeps one that this phone has not pulled yet', async () => {
  const body = { sets: [{ ...workout.sets[0], done: true }] };
  await device.store.dispatch(
    sendRequest({ method: 'POST', url: `/workouts/${workout.id}/sets`, body }),
  );

  await logSet(1);

  expect(await syncAndListDoneFlags()).toEqual([true, true, false]);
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
