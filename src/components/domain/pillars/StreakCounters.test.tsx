import { renderNavigator } from '@testing/renderScreen';
import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen } from '@testing-library/react-native';

import { CHALLENGES } from '@/rules/training/testing/fixtures';
import { completeChallenge } from '@/store/training/challenges';

import { StreakCounters } from './StreakCounters';

const DAY_MS = 86_400_000;

let device;

beforeEach(async () => {
  device = await TestDevice.createSignedIn(await createTestMember({ ageDays: 10 }));
});

/** Completes the daily challenge on each of the days that lie `ageDaysList` before today. */
async function completeChallengesOnDays(ageDaysList) {
  for (const ageDays of ageDaysList) {
    jest.useFakeTimers({ now: Date.now() - ageDays * DAY_MS, advanceTimers: true });
    await device.store.dispatch(
      completeChallenge({ challengeId: CHALLENGES[0].id, isGentle: true }),
    );
    await device.runSync();
    jest.useRealTimers();
  }
}

test('a week of daily practice shows 7', async () => {
  await completeChallengesOnDays([6, 5, 4, 3, 2, 1, 0]);

  await renderNavigator(<StreakCounters />, device);

  expect(await screen.findByLabelText('Physical streak: 7 days')).toBeOnTheScreen();
});

test('the week shows 7 while the server lacks its last two days', async () => {
  await completeChallengesOnDays([6, 5, 4, 3, 2]);
  device.services.connectivity.interceptor = (request, forwardRequest) =>
    request.method === 'GET' ? forwardRequest() : createProblemResponse(503, 'unavailable');
  await completeChallengesOnDays([1, 0]);

  await renderNavigator(<StreakCounters />, device);

  expect(await screen.findByLabelText('Physical streak: 7 days')).toBeOnTheScreen();
});
