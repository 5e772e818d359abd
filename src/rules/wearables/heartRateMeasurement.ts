const IS_16_BIT_FLAG = 0x01;
const HAS_CONTACT_FLAG = 0x02;
const SUPPORTS_CONTACT_FLAG = 0x04;

const MIN_BPM = 25;
const MAX_BPM = 250;

/**
 * Reads the Bluetooth Heart Rate Measurement characteristic (0x2A37). Returns undefined without
 * skin contact, and for a truncated packet or an impossible rate.
 */
export function parseHeartRateMeasurement(bytes: readonly number[]): number | undefined {
  const [flags = 0, lowByte] = bytes;
  const highByte = flags & IS_16_BIT_FLAG ? bytes[2] : 0;
  const hasLostContact = flags & SUPPORTS_CONTACT_FLAG && !(flags & HAS_CONTACT_FLAG);
  if (hasLostContact || lowByte === undefined || highByte === undefined) {
    return undefined;
  }
  const bpm = lowByte + (highByte << 8);
  return bpm >= MIN_BPM && bpm <= MAX_BPM ? bpm : undefined;
}
