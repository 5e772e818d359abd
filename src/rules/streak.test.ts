import { projectStreak } from './streak';

const SERVER_STREAK = { pillar: 'physical', current: 12, best: 12, lastDate: '2026-10-26' };

test('a pending day extends the server’s streak', () => {
  const actual = projectStreak(SERVER_STREAK, ['2026-10-26', '2026-10-27'], '2026-10-27');

  expect(actual).toMatchObject({ current: 13, best: 13 });
});

test('the server’s streak lapses while the phone is offline', () => {
  expect(projectStreak(SERVER_STREAK, ['2026-10-26'], '2026-10-28').current).toBe(0);
});
