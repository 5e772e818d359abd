import type { HeartRateSensors } from '@/services/heartRateSensors';

const loadSensors = async () => (await import('@/services/bluetoothSensors')).bluetoothSensors;

/** The phone's real sensors, loaded on first use: their library throws on import in a browser. */
export const lazyBluetoothSensors: HeartRateSensors = {
  requestAccess: async () => (await loadSensors()).requestAccess(),
  hasPermission: async () => (await loadSensors()).hasPermission(),
  scanForSensors: async (...args) => (await loadSensors()).scanForSensors(...args),
  streamReadings: async (...args) => (await loadSensors()).streamReadings(...args),
};
