export const SET_FIELDS = {
  weightKg: { label: 'Weight', inputMode: 'decimal' },
  reps: { label: 'Reps', inputMode: 'numeric' },
  durationSec: { label: 'Seconds', inputMode: 'numeric' },
} as const;

/** `workingIndex` is the result of `getWorkingIndex`. */
export function getSetName(workingIndex: number): string {
  return workingIndex < 0 ? 'Warm-up set' : `Set ${workingIndex + 1}`;
}
