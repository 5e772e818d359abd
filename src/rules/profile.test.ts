import { EQUIPMENT_LABELS } from '@/components/domain/trainingLabels';

import { EQUIPMENT_PRESETS, findEquipmentPreset, formatTimeZone, profileSchema } from './profile';

test.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(51), 'Keep it to 50 characters'],
])('refuses the display name "%s"', (displayName, expected) => {
  const actual = profileSchema.shape.displayName.safeParse(displayName);

  expect(actual.error.issues[0].message).toBe(expected);
});

test('the full gym preset holds every kind of equipment', () => {
  expect(findEquipmentPreset(Object.keys(EQUIPMENT_LABELS))).toBe('fullGym');
});

test('a preset with one more item matches no preset', () => {
  expect(findEquipmentPreset([...EQUIPMENT_PRESETS.home, 'rower'])).toBeUndefined();
});

test.each([
  ['America/Argentina/Buenos_Aires', 'Buenos Aires'],
  ['UTC', 'UTC'],
])('formats the zone %s as %s', (timeZone, expected) => {
  expect(formatTimeZone(timeZone)).toBe(expected);
});
