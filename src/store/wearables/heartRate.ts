import type { StoredValueKey } from '@/database/storedValues';
import { addHeartRateTime } from '@/database/wearables/heartRateHistograms';
import { waitForAbort } from '@/services/abortSignal';
import type { HeartRateSensor, HeartRateSensors } from '@/services/heartRateSensors';

import type { AppThunk } from '../store';
import { bluetoothAccessChanged, liveBpmChanged } from './heartRateSlice';

export const PAIRED_SENSOR_KEY: StoredValueKey<HeartRateSensor> = {
  scope: 'preference',
  name: 'pairedSensor',
};

/** Sensors report about once a second. A longer gap than this is missing data. */
const READING_TIMEOUT_MS = 5_000;
const RETRY_DELAY_MS = 3_000;

/** Polls, because requesting access again would repeat the system prompt. */
async function waitForPermission(sensors: HeartRateSensors, signal: AbortSignal): Promise<void> {
  while (!signal.aborted && !(await sensors.hasPermission())) {
    await waitForAbort(signal, RETRY_DELAY_MS);
  }
}

/** Runs `operation` whenever Bluetooth is on, again after it ends or fails, until `signal` aborts. */
const repeatWithBluetooth =
  (operation: () => Promise<void>, signal: AbortSignal): AppThunk =>
  async (dispatch, _getState, { services }) => {
    while (!signal.aborted) {
      const access = await services.heartRateSensors
        .requestAccess()
        .catch(() => 'unavailable' as const);
      dispatch(bluetoothAccessChanged(access));
      if (access === 'unavailable' || signal.aborted) {
        return;
      }
      if (access === 'granted') {
        // A sensor that is out of range or switched off rejects every attempt.
        await operation().catch(() => undefined);
      } else if (access === 'denied') {
        await waitForPermission(services.heartRateSensors, signal);
      }
      await waitForAbort(signal, RETRY_DELAY_MS);
    }
  };

export const scanForSensors =
  (onFound: (sensor: HeartRateSensor) => void, signal: AbortSignal): AppThunk =>
  (dispatch, _getState, { services: { heartRateSensors } }) =>
    dispatch(repeatWithBluetooth(() => heartRateSensors.scanForSensors(onFound, signal), signal));

/** Publishes each reading until `signal` aborts, and stores it with the active workout. */
export const monitorHeartRate =
  (sensorId: string, signal: AbortSignal): AppThunk =>
  (dispatch, _getState, { database, services: { heartRateSensors } }) => {
    let lastReadingAtMs = -Infinity;
    let expiryTimer: ReturnType<typeof setTimeout> | undefined;

    function expireReading() {
      clearTimeout(expiryTimer);
      dispatch(liveBpmChanged(null));
    }

    function handleReading(bpm: number) {
      clearTimeout(expiryTimer);
      expiryTimer = setTimeout(expireReading, READING_TIMEOUT_MS);
      dispatch(liveBpmChanged(bpm));
      const durationMs = Date.now() - lastReadingAtMs;
      lastReadingAtMs = Date.now();
      if (durationMs > 0 && durationMs < READING_TIMEOUT_MS) {
        database
          .runTransaction((sql) => addHeartRateTime(sql, bpm, durationMs))
          .catch((error: unknown) => console.error('addHeartRateTime failed', error));
      }
    }

    signal.addEventListener('abort', expireReading);
    const streamReadings = () => heartRateSensors.streamReadings(sensorId, handleReading, signal);
    return dispatch(repeatWithBluetooth(streamReadings, signal));
  };
