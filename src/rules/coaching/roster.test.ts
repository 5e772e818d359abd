import { formatDate } from '../format';
import { describeHrv, listNeeds, searchMembers, summarizeRoster } from './roster';

const TODAY = '2026-03-10';
const MEMBER = { need: 'none', pendingVideoCount: 0, hasRecentPain: false, inactiveDayCount: 0 };

test('lists every need, the most urgent first', () => {
  const member = {
    escalationReason: 'safety',
    pendingVideoCount: 2,
    hasRecentPain: true,
    inactiveDayCount: 3,
  };

  expect(listNeeds(member).map(({ label }) => label)).toEqual([
    'Safety alert',
    '2 videos waiting',
    'High soreness',
    'Inactive for 3 days',
  ]);
});

test('lists no need after two inactive days', () => {
  expect(listNeeds({ ...MEMBER, inactiveDayCount: 2 })).toEqual([]);
});

test.each([
  [39, 60, '35% below baseline', true],
  [48, 60, '20% below baseline', false],
  [60.1, 60, 'At baseline', false],
  [66, 60, '10% above baseline', false],
  [66, undefined, 'No baseline yet', false],
])('compares an HRV of %s with a baseline of %s', (hrvMs, baselineHrvMs, comparison, isLow) => {
  expect(describeHrv({ hrvMs, baselineHrvMs, localDate: TODAY }, TODAY)).toMatchObject({
    comparison,
    isLow,
  });
});

test.each([
  [TODAY, 'HRV 52\u00a0ms today'],
  ['2026-03-09', 'HRV 52\u00a0ms yesterday'],
  ['2026-03-08', `HRV 52\u00a0ms on ${formatDate('2026-03-08', 'short')}`],
])('dates the reading of %s', (localDate, expected) => {
  expect(describeHrv({ hrvMs: 51.6, localDate }, TODAY).reading).toBe(expected);
});

test('search ignores case, accents and word order', () => {
  const members = [{ displayName: 'Noor Haddad' }, { displayName: 'Inés Duarte' }];

  expect(searchMembers(members, ' duarte INES')).toEqual([{ displayName: 'Inés Duarte' }]);
});

test.each([
  [[], 'No members yet'],
  [['none'], '1 member on track'],
  [['pain', 'none'], '1 of 2 members needs you'],
  [['video', 'pain', 'none'], '2 of 3 members need you'],
])('summarizes the needs %j', (needs, expected) => {
  expect(summarizeRoster(needs.map((need) => ({ need })))).toBe(expected);
});
