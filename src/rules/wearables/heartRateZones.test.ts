import {
  formatZoneRange,
  getZone,
  maxHeartRateSchema,
  summarizeHeartRate,
  ZONES,
} from './heartRateZones';

test.each([
  [113, 1],
  [114, 2],
  [138, 3],
  [170, 4],
  [171, 5],
  [210, 5],
])('puts %i bpm in zone %i under a maximum of 190', (bpm, expected) => {
  expect(getZone(bpm, 190)).toBe(expected);
});

test('formats ranges without gaps or overlaps', () => {
  expect(ZONES.map((zone) => formatZoneRange(zone, 183))).toEqual([
    'Under 110',
    '110–128',
    '129–146',
    '147–164',
    '165+',
  ]);
});

test('weights the average by time and sums each zone', () => {
  expect(summarizeHeartRate({ 100: 60_000, 110: 30_000, 160: 10_000 }, 190)).toEqual({
    averageBpm: 109,
    maxBpm: 160,
    zoneDurationsSec: [90, 0, 0, 10, 0],
  });
});

test.each([' 185 ', '185,0', '١٨٥'])('parses the maximum "%s"', (text) => {
  expect(maxHeartRateSchema.parse({ maxHeartRate: text })).toEqual({ maxHeartRate: 185 });
});

test.each(['', '99', '231', '185.5', 'fast'])('rejects the maximum "%s"', (text) => {
  const { error } = maxHeartRateSchema.safeParse({ maxHeartRate: text });

  expect(error.issues).toMatchObject([{ message: 'Enter a whole number from 100 to 230' }]);
});
