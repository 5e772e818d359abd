import { randomUUID } from 'node:crypto';

import { renderScreen } from '@testing/renderScreen';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { VideoReviewScreen } from './VideoReviewScreen';

const PENDING_VIDEO = {
  id: randomUUID(),
  member: { id: randomUUID(), displayName: 'Inés Duarte' },
  exerciseId: 'bench-press',
  exerciseName: 'Bench press',
  status: 'pending',
  url: '/objects/token/clip.mp4',
  expiresAt: '2100-01-01T00:00:00Z',
  durationSec: 20,
  createdAt: '2026-01-01T00:00:00Z',
};

let device;
let serverVideo;

/** A return to the foreground refetches the video while the form shows the cached one. */
async function refetchWithFeedback(feedback) {
  serverVideo = { ...PENDING_VIDEO, status: 'reviewed', feedback };
  await act(async () => device.services.operatingSystem.setAppState('background'));
  await act(async () => device.services.operatingSystem.setAppState('active'));
  await screen.findByRole('button', { name: 'Update feedback' });
}

beforeEach(async () => {
  serverVideo = PENDING_VIDEO;
  device = await TestDevice.createSignedIn(await createTestMember({ role: 'coach' }));
  device.services.connectivity.interceptor = async ({ url }, forwardRequest) =>
    url.endsWith(PENDING_VIDEO.id) ? new Response(JSON.stringify(serverVideo)) : forwardRequest();
  const params = { videoId: PENDING_VIDEO.id };
  await renderScreen('VideoReview', VideoReviewScreen, { device, params });
  await screen.findByLabelText('Feedback');
});

test('feedback that arrives after the cached video fills the field', async () => {
  await refetchWithFeedback('Lower the bar slowly.');

  expect(screen.getByLabelText('Feedback')).toHaveDisplayValue('Lower the bar slowly.');
});

test('feedback that arrives does not replace what the coach has typed', async () => {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Feedback'), 'Good depth.'));

  await refetchWithFeedback('Lower the bar slowly.');

  expect(screen.getByLabelText('Feedback')).toHaveDisplayValue('Good depth.');
});
