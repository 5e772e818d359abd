import { createLocalTimestamp, scheduleTimeZoneChange } from './timeZone';

const HOME = { timeZone: 'America/New_York' };
const TRAVELING = scheduleTimeZoneChange(HOME, 'Asia/Tokyo', new Date('2026-10-26T20:00:00Z'));

test('the old zone applies until its next midnight', () => {
  const actual = createLocalTimestamp(TRAVELING, new Date('2026-10-27T03:59:00Z'));

  expect(actual).toMatchObject({ timeZone: 'America/New_York', localDate: '2026-10-26' });
});

test('the new zone applies from that midnight', () => {
  const actual = createLocalTimestamp(TRAVELING, new Date('2026-10-27T04:00:00Z'));

  expect(actual).toMatchObject({ timeZone: 'Asia/Tokyo', localDate: '2026-10-27' });
});

test('returning before midnight cancels the change', () => {
  const actual = scheduleTimeZoneChange(TRAVELING, HOME.timeZone, new Date('2026-10-26T23:00:00Z'));

  expect(actual).toEqual(HOME);
});
