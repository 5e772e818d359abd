import { createContext } from '@/rules/training/testing/fixtures';

import { startBenchWorkout } from '../training/testing/benchWorkout';
import { finishWorkout } from '../training/workouts';
import { monitorHeartRate } from './heartRate';
import { selectLiveBpm } from './heartRateSlice';

let device;
let workout;
let sensors;
let controller;

const startMonitor = () => void device.store.dispatch(monitorHeartRate('strap', controller.signal));
const getLiveBpm = () => selectLiveBpm(device.store.getState());

async function finishAndReadHeartRate() {
  await device.store.dispatch(finishWorkout(workout.id, createContext()));
  return (await device.listRecords('workouts'))[0].heartRate;
}

beforeEach(async () => {
  ({ device, workout } = await startBenchWorkout({ tier: 'aligned' }));
  device.services.connectivity.setOffline(true);
  sensors = device.services.heartRateSensors;
  controller = new AbortController();
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
});

afterEach(() => {
  controller.abort();
  jest.useRealTimers();
});

test('a workout without readings has no heart rate', async () => {
  expect(await finishAndReadHeartRate()).toBeUndefined();
});

test('readings survive a restart', async () => {
  startMonitor();
  await jest.advanceTimersByTimeAsync(10_000);
  controller.abort();

  await device.restartApp();

  expect(await finishAndReadHeartRate()).toEqual({
    averageBpm: 142,
    maxBpm: 142,
    zoneDurationsSec: [0, 0, 10, 0, 0],
  });
});

test('the live rate expires 5 seconds after the last reading', async () => {
  startMonitor();
  await jest.advanceTimersByTimeAsync(0);
  sensors.nearbySensors = [];

  await jest.advanceTimersByTimeAsync(4_999);
  expect(getLiveBpm()).toBe(142);
  await jest.advanceTimersByTimeAsync(1);
  expect(getLiveBpm()).toBeNull();
});

test('time out of range counts toward no zone', async () => {
  const { nearbySensors } = sensors;
  startMonitor();
  await jest.advanceTimersByTimeAsync(10_000);
  sensors.nearbySensors = [];
  await jest.advanceTimersByTimeAsync(60_000);

  Object.assign(sensors, { nearbySensors, bpm: 175 });
  await jest.advanceTimersByTimeAsync(6_000);

  expect(await finishAndReadHeartRate()).toMatchObject({ zoneDurationsSec: [0, 0, 10, 0, 5] });
});

test('a denied permission is not requested again', async () => {
  sensors.access = 'denied';
  const requestAccess = jest.spyOn(sensors, 'requestAccess');

  startMonitor();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(requestAccess).toHaveBeenCalledTimes(1);
});

test('readings start once a denied permission is granted in the system settings', async () => {
  sensors.access = 'denied';
  startMonitor();
  await jest.advanceTimersByTimeAsync(60_000);

  sensors.access = 'granted';
  await jest.advanceTimersByTimeAsync(10_000);

  expect(getLiveBpm()).toBe(142);
});
