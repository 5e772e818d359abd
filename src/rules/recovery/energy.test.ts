import { describeReadings, explainEnergy } from './energy';

test.each([
  [{ hrvMs: 67.6, sleepMin: 460, restingHr: 54 }, 'HRV 68 · Slept 7\u00a0h\u00a040'],
  [{ recoveryPct: 0, hrvMs: 20, sleepMin: 300 }, 'Recovery 0% · HRV 20\nSlept 5\u00a0h'],
  [{ restingHr: 54 }, 'Resting 54\u00a0bpm'],
  [
    { sleepMin: 300, restingHr: 64, energy: { strainSigns: ['shortSleep', 'highRestingHr'] } },
    'Slept 5\u00a0h · Resting 64\u00a0bpm',
  ],
])('describes the readings %j', (day, expected) => {
  expect(describeReadings(day)).toBe(expected);
});

test.each([
  [{ reason: 'moderateRecovery' }, { recoveryPct: 50 }, 'Your recovery is moderate, at 50%.'],
  [
    { reason: 'severalStrainSigns', strainSigns: ['lowHrv', 'shortSleep'] },
    {},
    'Your HRV is well below your baseline and sleep was under 6 hours.',
  ],
  [
    { reason: 'fewStrainSigns', strainSigns: ['shortSleep'] },
    {},
    'Your sleep was under 6 hours, but nothing else shows strain.',
  ],
  [{ reason: 'fewStrainSigns', baselineHrvMs: 60 }, { hrvMs: 55 }, 'a little below your baseline'],
  [{ reason: 'fewStrainSigns' }, { hrvMs: 55 }, 'Nothing in today’s readings shows strain.'],
])('explains the energy %j', (energy, day, expected) => {
  expect(explainEnergy({ state: 'steady', strainSigns: [], ...energy }, day)).toContain(expected);
});
