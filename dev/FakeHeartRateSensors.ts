import { waitForAbort } from '@/services/abortSignal';
import type {
  BluetoothAccess,
  HeartRateSensor,
  HeartRateSensors,
} from '@/services/heartRateSensors';

const READING_INTERVAL_MS = 1000;

/** Sensors that report `bpm` every second while they are among `nearbySensors`. */
export class FakeHeartRateSensors implements HeartRateSensors {
  access: BluetoothAccess = 'granted';
  nearbySensors: HeartRateSensor[] = [
    { id: 'strap', name: 'Chest strap 4F2A' },
    { id: 'armband', name: 'Armband 91C7' },
  ];
  bpm = 142;

  async requestAccess() {
    return this.access;
  }

  async hasPermission() {
    return this.access !== 'denied';
  }

  async scanForSensors(onFound: (sensor: HeartRateSensor) => void, signal: AbortSignal) {
    this.nearbySensors.forEach((sensor) => onFound(sensor));
    await waitForAbort(signal);
  }

  async streamReadings(sensorId: string, onReading: (bpm: number) => void, signal: AbortSignal) {
    const isInRange = () => this.nearbySensors.some(({ id }) => id === sensorId);
    if (!isInRange()) {
      throw new Error(`sensor ${sensorId} is out of range`);
    }
    while (isInRange() && !signal.aborted) {
      onReading(this.bpm);
      await waitForAbort(signal, READING_INTERVAL_MS);
    }
  }
}
