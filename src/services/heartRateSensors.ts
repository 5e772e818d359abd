export type BluetoothAccess = 'granted' | 'denied' | 'off' | 'unavailable';

export interface HeartRateSensor {
  id: string;
  name: string;
}

/** Chest straps and armbands that broadcast a live heart rate. */
export interface HeartRateSensors {
  /** Shows the system prompt on first use. The other methods need `granted`. */
  requestAccess(): Promise<BluetoothAccess>;
  /** Checks, without a prompt, whether a denied permission has been granted since. */
  hasPermission(): Promise<boolean>;
  /** Reports nearby sensors, possibly more than once, until `signal` aborts. */
  scanForSensors(onFound: (sensor: HeartRateSensor) => void, signal: AbortSignal): Promise<void>;
  /**
   * Connects and reports readings until the sensor disconnects or `signal` aborts. Rejects when it
   * cannot connect.
   */
  streamReadings(
    sensorId: string,
    onReading: (bpm: number) => void,
    signal: AbortSignal,
  ): Promise<void>;
}
