import { PermissionsAndroid } from 'react-native';
import BleManager from 'react-native-ble-manager';

import { bluetoothSensors } from './bluetoothSensors';

jest.mock('react-native-ble-manager', () => {
  const createListenerMock = () => jest.fn(() => ({ remove: jest.fn() }));
  return {
    __esModule: true,
    BleState: { On: 'on', Unauthorized: 'unauthorized', Unknown: 'unknown' },
    default: {
      isStarted: async () => true,
      checkState: async () => 'unknown',
      connect: jest.fn(),
      disconnect: jest.fn(),
      retrieveServices: jest.fn(),
      startNotification: jest.fn(),
      onDidUpdateState: createListenerMock(),
      onDidUpdateValueForCharacteristic: createListenerMock(),
      onDisconnectPeripheral: createListenerMock(),
    },
  };
});

const emitEvent = (subscribe, event) => subscribe.mock.lastCall[0](event);

beforeEach(jest.clearAllMocks);

test.each([
  ['on', 'granted'],
  ['off', 'off'],
  ['unauthorized', 'denied'],
])('waits for the state %s and reports %s', async (state, expected) => {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({ scan: 'granted' });
  const access = bluetoothSensors.requestAccess();
  await new Promise((resolve) => setTimeout(resolve));

  emitEvent(BleManager.onDidUpdateState, { state });

  expect(await access).toBe(expected);
});

test('reports the readings of its own sensor until that disconnects', async () => {
  const onReading = jest.fn();
  const stream = bluetoothSensors.streamReadings('strap', onReading, new AbortController().signal);

  emitEvent(BleManager.onDidUpdateValueForCharacteristic, { peripheral: 'other', value: [0, 90] });
  emitEvent(BleManager.onDidUpdateValueForCharacteristic, { peripheral: 'strap', value: [0, 72] });
  emitEvent(BleManager.onDisconnectPeripheral, { peripheral: 'strap' });
  await stream;

  expect(onReading.mock.calls).toEqual([[72]]);
});

test('cancels a pending connection on abort', async () => {
  BleManager.connect.mockReturnValueOnce(new Promise(() => undefined));
  const controller = new AbortController();
  const stream = bluetoothSensors.streamReadings('strap', jest.fn(), controller.signal);

  controller.abort();
  await stream;

  expect(BleManager.disconnect).toHaveBeenCalledWith('strap');
});
