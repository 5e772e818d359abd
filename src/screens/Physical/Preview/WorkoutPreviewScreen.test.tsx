import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { screen } from '@testing-library/react-native';

import { BENCH_PLAN, startBenchWorkout } from '@/store/training/testing/benchWorkout';

import { WorkoutPreviewScreen } from './WorkoutPreviewScreen';

const ROUTINE = { ...BENCH_PLAN, prescriptions: BENCH_PLAN.main };

const createDevice = async (profile) =>
  TestDevice.createSignedIn(await createTestMember({ profile }));
const renderPreview = (source, device) =>
  renderScreen('WorkoutPreview', WorkoutPreviewScreen, { params: { source }, device });

test('a routine names the exercise that missing equipment replaced', async () => {
  await renderPreview(ROUTINE, await createDevice({ equipment: [] }));

  expect(await screen.findByText(/Push-up replaces Bench press/)).toBeOnTheScreen();
});

test('a workout shortened by injuries says why', async () => {
  const focus = { muscles: ['chest'], modes: ['strength'], targetMinutes: 50 };

  await renderPreview(focus, await createDevice({ injuries: ['shoulder'] }));

  expect(await screen.findByText(/avoid your injuries/)).toBeOnTheScreen();
});

test('an active workout is offered in place of Start', async () => {
  await renderPreview(ROUTINE, (await startBenchWorkout()).device);

  expect(await screen.findByRole('button', { name: 'Resume current workout' })).toBeOnTheScreen();
});
