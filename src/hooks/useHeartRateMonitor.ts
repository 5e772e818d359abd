import { useEffect } from 'react';

import { selectHasFeature } from '@/store/member/selectors';
import { monitorHeartRate, PAIRED_SENSOR_KEY } from '@/store/wearables/heartRate';

import { useAppDispatch, useAppSelector } from './useStore';
import { useStoredValue } from './useStoredValue';

/** Keeps the paired sensor connected while `isEnabled`. Only one caller may enable it at a time. */
export function useHeartRateMonitor(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const hasFeature = useAppSelector((state) => selectHasFeature(state, 'wearables'));
  const sensorId = useStoredValue(PAIRED_SENSOR_KEY)?.id;

  useEffect(() => {
    const controller = new AbortController();
    if (isEnabled && hasFeature && sensorId !== undefined) {
      void dispatch(monitorHeartRate(sensorId, controller.signal));
    }
    return () => controller.abort();
  }, [dispatch, isEnabled, hasFeature, sensorId]);
}
