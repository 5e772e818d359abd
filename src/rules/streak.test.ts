import { resetLapsedStreak } from './streak';

const STREAK = { pillar: 'physical', current: 12, best: 12, lastDate: '2026-10-26' };

test('a streak holds through the day after its last one', () => {
  expect(resetLapsedStreak(STREAK, '2026-10-27').current).toBe(12);
});

test('a streak lapses two days after its last one', () => {
  expect(resetLapsedStreak(STREAK, '2026-10-28').current).toBe(0);
});
