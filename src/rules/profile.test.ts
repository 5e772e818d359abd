import { EQUIPMENT_LABELS } from '@/components/domain/training/trainingLabels';

import {
  describeTimeZone,
  EQUIPMENT_PRESETS,
  findEquipmentPreset,
  formatTimeZone,
  profileSchema,
} from './profile';

test.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(51), 'Keep it to 50 characters'],
])('rejects the display name "%s"', (displayName, expected) => {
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

test.each([
  ['2027-01-08T23:59:00Z', 'London until midnight there, then Tokyo'],
  ['2027-01-09T00:00:00Z', 'Tokyo · follows your phone'],
])('describes a scheduled zone change at %s as "%s"', (now, expected) => {
  const timeZoneChange = { timeZone: 'Asia/Tokyo', effectiveAt: '2027-01-09T00:00:00Z' };

  const actual = describeTimeZone({ timeZone: 'Europe/London', timeZoneChange }, new Date(now));

  expect(actual).toBe(expected);
});
