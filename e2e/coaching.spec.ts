import { randomUUID } from 'node:crypto';

import { sendConciergeMessage } from '@testing/coaching';

import {
  launchMemberAndCoach,
  openCoaching,
  openConcierge,
  openDashboard,
  prepareVideo,
  sendMessage,
} from './support/coaching';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

test('acceptance 10: feedback notifies the member and marks the video as reviewed', async ({
  phone,
  otherPhone: coachPhone,
}) => {
  const feedback = 'Good depth. Keep your chest up out of the hole.';
  await launchMemberAndCoach(phone, coachPhone);
  await openCoaching(phone);
  await prepareVideo(phone);
  await captureScreen(phone, 'coaching/new-video');
  await phone.pressButton('Send to coach');
  await expect(phone.getByText('Pending')).toBeVisible();
  await phone.pressButton('Back');

  await openDashboard(coachPhone);
  await expect(coachPhone.getByRole('button', /^Inés Duarte 1 video waiting/)).toBeVisible();
  await coachPhone.pressButton('1 Video');
  await captureScreen(coachPhone, 'coach/video-queue');
  await coachPhone.pressButton(/Back squat Inés Duarte/i);
  await coachPhone.getByRole('radio', '0.25×').click();
  await expect(coachPhone.page.locator('video')).toHaveJSProperty('playbackRate', 0.25);
  await coachPhone.fillField('Feedback', feedback);
  await captureScreen(coachPhone, 'coach/video-review');
  await coachPhone.pressButton('Send feedback');
  await expect(coachPhone.getByText('All caught up')).toBeVisible();
  await captureScreen(coachPhone, 'coach/queue-empty');

  await phone.pressButton('Inbox, 1 unread');
  await phone.pressButton(/^Feedback on your form video/);
  await expect(phone.getByText('Reviewed')).toBeVisible();
  await expect(phone.getByText(feedback)).toBeVisible();
  await phone.page.locator('video').evaluate((video: HTMLVideoElement) => video.play());
  await expect(phone.page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await captureScreen(phone, 'coaching/video-reviewed');
});

test('Ask coach shares one message, and the reply arrives under the coach’s name', async ({
  phone,
  otherPhone: coachPhone,
}) => {
  const { member } = await launchMemberAndCoach(phone, coachPhone);
  await sendConciergeMessage(member, 'My half marathon is on 3 May');
  await sendConciergeMessage(member, 'Should I buy lifting shoes?');
  await openConcierge(phone);
  await expect(phone.getByText('Should I buy lifting shoes?')).toBeVisible();
  await phone.getByRole('button', 'Ask coach').first().click();
  await phone.fillField('Note', 'My heels lift when I squat.');
  await captureScreen(phone, 'concierge/ask-coach');
  await phone.pressButton('Send to coach');
  await expect(phone.getByText('Flagged for Noor Haddad')).toBeVisible();

  await openDashboard(coachPhone);
  await coachPhone.pressButton('1 Escalation');
  await captureScreen(coachPhone, 'coach/escalations');
  await coachPhone.pressButton(/^Inés Duarte My heels/);
  await expect(coachPhone.getByText('Should I buy lifting shoes?')).toBeVisible();
  await expect(coachPhone.getByText(/half marathon/)).toHaveCount(0);
  await sendMessage(coachPhone, 'Try small plates under your heels first.');
  await expect(phone.getByText('Try small plates under your heels first.')).toBeVisible();
  await expect(phone.getByText('Noor Haddad · Coach')).toBeVisible();
  await captureScreen(phone, 'concierge/coach-reply');
  await captureScreen(coachPhone, 'coach/escalation');

  await coachPhone.pressButton('Resolve');
  await captureScreen(coachPhone, 'coach/resolve');
  await coachPhone.pressButton('Mark as resolved');
  await expect(coachPhone.getByText('All caught up')).toBeVisible();
  await expect(phone.getByText('Flagged for Noor Haddad')).toBeHidden();
});

test('chest pain gets safety guidance and alerts the coach on Today', async ({
  phone,
  otherPhone: coachPhone,
}) => {
  await launchMemberAndCoach(phone, coachPhone);
  await openConcierge(phone);

  await sendMessage(phone, 'I have chest pain after that set');

  await expect(phone.getByRole('alert')).toContainText(/Safety guidance.*emergency number/);
  await expect(coachPhone.getByText('Safety alert')).toBeVisible();
  await expect(phone.getByRole('progressbar', 'Waiting for the reply')).toBeHidden();
  await captureScreen(phone, 'concierge/safety');
  await captureScreen(coachPhone, 'coach/today');
});

test('an assigned routine appears on Physical under the coach’s name', async ({
  phone,
  otherPhone: coachPhone,
}) => {
  const { coach } = await launchMemberAndCoach(phone, coachPhone);
  await coach.sendRequest('POST', '/routines', {
    id: randomUUID(),
    name: 'Squat technique',
    muscles: ['legs'],
    modes: ['strength'],
    prescriptions: [
      { exerciseId: 'back-squat', mode: 'strength', setCount: 5, targetReps: 3, restSec: 120 },
    ],
  });
  await coachPhone.restartApp();
  await phone.openTab('Physical');

  await openDashboard(coachPhone);
  await coachPhone.pressButton(/^Inés Duarte/);
  await coachPhone.pressButton('Assign routine');
  await captureScreen(coachPhone, 'coach/assign-routine');
  await coachPhone.pressButton(/^Squat technique/);
  await captureScreen(coachPhone, 'coach/assign-routine-confirm');
  await coachPhone.pressButton('Assign');

  await expect(phone.getByRole('heading', 'From Noor Haddad')).toBeVisible();
  await captureScreen(phone, 'coaching/assigned-routine');
  await phone.pressButton(/^Squat technique/);
  await expect(phone.getByRole('heading', 'Squat technique')).toBeVisible();
});

test('a member without a coach is told that they are waiting for one', async ({ phone }) => {
  // The shared server always has a coach.
  await phone.page.route(/\/coaching$/, (route) => route.fulfill({ json: { status: 'waiting' } }));
  await phone.launchAsNewMember({ tier: 'elite' });

  await openCoaching(phone);

  await expect(phone.getByText('Waiting for a coach')).toBeVisible();
  await captureScreen(phone, 'coaching/waiting');
});
