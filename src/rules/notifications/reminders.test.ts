import { PILLARS } from '../pillarDay';
import { planReminders, SCHEDULED_DAY_COUNT } from './reminders';

const IOS_PENDING_LIMIT = 64;
const REMINDER = { isEnabled: true, hours: 19, minutes: 15 };
const MORNING = new Date('2027-03-10T08:00');

const listTimes = (...parameters) => planReminders(...parameters).filter(Boolean);

test('starts today when the time is still ahead', () => {
  expect(listTimes(REMINDER, null, MORNING)[0]).toEqual(new Date('2027-03-10T19:15'));
});

test('starts tomorrow when the time has passed', () => {
  expect(listTimes(REMINDER, null, new Date('2027-03-10T19:15'))[0]).toEqual(
    new Date('2027-03-11T19:15'),
  );
});

test('starts tomorrow when the pillar is done today', () => {
  expect(listTimes(REMINDER, '2027-03-10', MORNING)[0]).toEqual(new Date('2027-03-11T19:15'));
});

test('continues for 20 days without the app being opened', () => {
  expect(listTimes(REMINDER, null, MORNING).at(-1)).toEqual(new Date('2027-03-29T19:15'));
});

test('plans nothing while the reminder is off', () => {
  expect(listTimes({ ...REMINDER, isEnabled: false }, null, MORNING)).toEqual([]);
});

test('leaves room for the rest timer within the iOS limit', () => {
  expect(PILLARS.length * SCHEDULED_DAY_COUNT).toBeLessThan(IOS_PENDING_LIMIT);
});
