import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import BleManager, { BleState, type Peripheral } from 'react-native-ble-manager';

import { parseHeartRateMeasurement } from '@/rules/wearables/heartRateMeasurement';

import { waitForAbort } from './abortSignal';
import type { BluetoothAccess, HeartRateSensors } from './heartRateSensors';

const HEART_RATE_SERVICE = '180D';
const MEASUREMENT_CHARACTERISTIC = '2A37';
const ANDROID_12_API_LEVEL = 31;

const ACCESS_BY_STATE: Partial<Record<BleState, BluetoothAccess>> = {
  [BleState.On]: 'granted',
  [BleState.Unauthorized]: 'denied',
  [BleState.Unsupported]: 'unavailable',
};

/** Before Android 12, scanning needs the location permission. */
function listAndroidPermissions(apiLevel: number): Permission[] {
  return apiLevel >= ANDROID_12_API_LEVEL
    ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
    : ['android.permission.ACCESS_FINE_LOCATION'];
}

async function requestAndroidPermissions(apiLevel: number): Promise<boolean> {
  const results = await PermissionsAndroid.requestMultiple(listAndroidPermissions(apiLevel));
  return Object.values(results).every((result) => result === 'granted');
}

/** iOS reports `unknown` until its manager has started and the member has answered the prompt. */
function waitForKnownState(): Promise<BleState> {
  return new Promise((resolve, reject) => {
    const subscription = BleManager.onDidUpdateState(({ state }) => handleState(state));
    function handleState(state: BleState) {
      if (state !== BleState.Unknown) {
        subscription.remove();
        resolve(state);
      }
    }
    BleManager.checkState().then(handleState, reject);
  });
}

async function subscribeToMeasurements(sensorId: string) {
  await BleManager.connect(sensorId);
  await BleManager.retrieveServices(sensorId, [HEART_RATE_SERVICE]);
  await BleManager.startNotification(sensorId, HEART_RATE_SERVICE, MEASUREMENT_CHARACTERISTIC);
}

export const bluetoothSensors: HeartRateSensors = {
  async requestAccess() {
    if (Platform.OS === 'android' && !(await requestAndroidPermissions(Platform.Version))) {
      return 'denied';
    }
    if (!(await BleManager.isStarted())) {
      await BleManager.start({ showAlert: false });
    }
    return ACCESS_BY_STATE[await waitForKnownState()] ?? 'off';
  },

  async hasPermission() {
    if (Platform.OS === 'android') {
      const checks = listAndroidPermissions(Platform.Version).map((name) =>
        PermissionsAndroid.check(name),
      );
      return (await Promise.all(checks)).every(Boolean);
    }
    return (await BleManager.checkState()) !== BleState.Unauthorized;
  },

  async scanForSensors(onFound, signal) {
    const reportPeripheral = ({ id, name, advertising }: Peripheral) =>
      onFound({ id, name: name || advertising.localName || 'Heart-rate sensor' });
    const subscription = BleManager.onDiscoverPeripheral(reportPeripheral);
    try {
      await BleManager.scan({ serviceUUIDs: [HEART_RATE_SERVICE] });
      await waitForAbort(signal);
      await BleManager.stopScan();
    } finally {
      subscription.remove();
    }
  },

  async streamReadings(sensorId, onReading, signal) {
    const connection = new AbortController();
    const subscriptions = [
      BleManager.onDidUpdateValueForCharacteristic(({ peripheral, value }) => {
        const bpm = peripheral === sensorId ? parseHeartRateMeasurement(value) : undefined;
        if (bpm !== undefined) {
          onReading(bpm);
        }
      }),
      BleManager.onDisconnectPeripheral(({ peripheral }) => {
        if (peripheral === sensorId) {
          connection.abort();
        }
      }),
    ];
    const streamEnd = Promise.race([waitForAbort(signal), waitForAbort(connection.signal)]);
    try {
      // On iOS, connecting has no timeout: it waits until the sensor is in range.
      await Promise.race([subscribeToMeasurements(sensorId), streamEnd]);
      await streamEnd;
    } finally {
      subscriptions.forEach((subscription) => subscription.remove());
      await BleManager.disconnect(sensorId);
    }
  },
};
