import { downgradeMember } from '@testing/coaching';
import { signInSeededMember } from '@testing/testMember';

import { holdRequest } from './support/body';
import {
  chooseClip,
  launchMemberAndCoach,
  LONG_CLIP_PATH,
  openCoaching,
  openDashboard,
  prepareVideo,
} from './support/coaching';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

test('a clip over 60 seconds is rejected before the upload', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('elite'));
  await openCoaching(phone);
  await expect(phone.getByRole('heading', 'Daniel Moss')).toBeVisible();
  await captureScreen(phone, 'coaching/home');

  await phone.pressButton('New video');
  await captureScreen(phone, 'coaching/video-source');
  await chooseClip(phone, LONG_CLIP_PATH);

  await expect(phone.getByText(/^That clip runs for 1:01/)).toBeVisible();
  await captureScreen(phone, 'coaching/clip-refused');
});

test('a video’s exercise is chosen from the library', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'elite' });
  await openCoaching(phone);
  await phone.pressButton('New video');
  await chooseClip(phone);
  await phone.pressButton('Choose exercise');
  await phone.getByRole('textbox', 'Search exercises').waitFor();
  await captureScreen(phone, 'coaching/video-exercise');

  await phone.pressButton(/^Arnold press/);

  await expect(phone.getByRole('button', 'Send to coach')).toBeVisible();
  await expect(phone.getByText('Arnold press')).toBeVisible();
});

test('a video sent offline survives a restart and uploads with progress', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'elite' });
  await openCoaching(phone);
  await expect(phone.getByText('No videos yet')).toBeVisible();
  await captureScreen(phone, 'coaching/empty');
  await phone.setOffline(true);
  await prepareVideo(phone);
  await phone.pressButton('Send to coach');
  await expect(phone.getByText(/^You’re offline. This uploads/)).toBeVisible();

  await phone.restartApp();
  await openCoaching(phone);
  await captureScreen(phone, 'coaching/offline');
  const heldRoute = holdRequest(phone, /\/form-videos$/);
  await phone.setOffline(false);
  await expect(phone.getByRole('progressbar', 'Upload')).toBeVisible();
  await (await heldRoute).continue();

  await expect(phone.getByText('Pending')).toHaveCount(1);
});

test('after a downgrade a video can still be deleted', async ({ phone }) => {
  const member = await phone.launchAsNewMember({ tier: 'elite' });
  await openCoaching(phone);
  await prepareVideo(phone);
  await phone.pressButton('Send to coach');
  await phone.getByText('Pending').waitFor();
  await downgradeMember(member);
  await expect(phone.getByText('Part of Elite')).toBeVisible();
  await captureScreen(phone, 'coaching/locked');

  await phone.pressButton(/Back squat/i);
  await captureScreen(phone, 'coaching/video-pending');
  await phone.pressButton('Delete');
  await captureScreen(phone, 'coaching/video-delete');
  await phone.pressButton('Delete video');

  await expect(phone.getByText('No videos yet')).toBeVisible();
});

test('after a downgrade a new video opens the upgrade sheet', async ({ phone }) => {
  const member = await phone.launchAsNewMember({ tier: 'elite' });
  await openCoaching(phone);
  await phone.getByText('No videos yet').waitFor();
  await downgradeMember(member);
  await phone.getByText('Part of Elite').waitFor();

  await phone.pressButton('New video');

  await expect(phone.getByRole('dialog', 'Have your form checked')).toBeVisible();
});

test('a coach opens the member during a review, and keeps the typed feedback', async ({
  phone,
  otherPhone: coachPhone,
}) => {
  await launchMemberAndCoach(phone, coachPhone);
  await openCoaching(phone);
  await prepareVideo(phone);
  await phone.pressButton('Send to coach');
  await openDashboard(coachPhone);
  await coachPhone.pressButton('1 Video');
  await coachPhone.pressButton(/Back squat Inés Duarte/i);
  await coachPhone.fillField('Feedback', 'Good depth.');

  await coachPhone.pressButton('View member');

  await expect(coachPhone.getByText('Injuries')).toBeVisible();
  await coachPhone.pressButton(/Back squat/i);
  await expect(coachPhone.getByRole('textbox', 'Feedback')).toHaveValue('Good depth.');
});
