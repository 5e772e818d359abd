import { randomUUID } from 'node:crypto';

import { downgradeMember, sendConciergeMessage } from '@testing/coaching';
import { signInSeededMember } from '@testing/testMember';

import { holdRequest } from './support/body';
import {
  chooseClip,
  launchSideBySide,
  LONG_CLIP_PATH,
  openCoaching,
  openConcierge,
  openDashboard,
  prepareVideo,
  sendMessage,
} from './support/coaching';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

test.describe('member and coach side by side', () => {
  test('acceptance 10: feedback notifies the member and marks the video as reviewed', async ({
    phone,
    otherPhone: coachPhone,
  }) => {
    const feedback = 'Good depth. Keep your chest up out of the hole.';
    await launchSideBySide(phone, coachPhone);
    await openCoaching(phone);
    await prepareVideo(phone);
    await captureScreen(phone, 'coaching/new-video');
    await phone.pressButton('Send to coach');
    await expect(phone.getByText('Pending')).toBeVisible();
    await phone.pressButton('Back');

    await openDashboard(coachPhone);
    await coachPhone.pressButton('1 Videos');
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
    const { member } = await launchSideBySide(phone, coachPhone);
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
    await coachPhone.pressButton('1 Escalations');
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
    await coachPhone.pressButton('Mark as resolved');
    await expect(coachPhone.getByText('All caught up')).toBeVisible();
    await expect(phone.getByText('Flagged for Noor Haddad')).toBeHidden();
  });

  test('chest pain gets safety guidance and alerts the coach on Today', async ({
    phone,
    otherPhone: coachPhone,
  }) => {
    await launchSideBySide(phone, coachPhone);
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
    const { coach } = await launchSideBySide(phone, coachPhone);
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
    await coachPhone.pressButton('Assign');

    await expect(phone.getByRole('heading', 'From Noor Haddad')).toBeVisible();
    await captureScreen(phone, 'coaching/assigned-routine');
    await phone.pressButton(/^Squat technique/);
    await expect(phone.getByRole('heading', 'Squat technique')).toBeVisible();
  });

  for (const { decision, buttons, expectedReplyCount } of [
    { decision: 'restores', buttons: ['Restore'], expectedReplyCount: 1 },
    { decision: 'removes', buttons: ['Remove', 'Remove for good'], expectedReplyCount: 0 },
  ]) {
    test(`the coach ${decision} a reported reply`, async ({ phone, otherPhone: coachPhone }) => {
      await launchSideBySide(phone, coachPhone);
      await openConcierge(phone);
      await phone.pressButton('How are my streaks?');
      await phone.pressButton('Report this reply');
      await captureScreen(phone, 'concierge/report');
      await phone.pressButton('Harmful advice');
      await expect(phone.getByText('Reported')).toBeVisible();

      await openDashboard(coachPhone);
      await coachPhone.pressButton(/ Reports$/);
      // Every coach's queue also holds the reported posts of parallel tests.
      const report = coachPhone.getByRole('group', 'Concierge reply to Inés Duarte');
      await expect(async () => {
        await coachPhone.page.mouse.wheel(0, 400);
        await expect(report).toBeVisible({ timeout: 500 });
      }).toPass();
      await captureScreen(coachPhone, 'coach/reports');
      for (const name of buttons) {
        await report
          .or(coachPhone.getByRole('dialog'))
          .getByRole('button', { name, exact: true })
          .click();
      }

      await expect(report).toBeHidden();
      await expect(phone.getByText('Built-in reply')).toHaveCount(expectedReplyCount);
    });
  }

  test('after a downgrade the coach loses access, and the member can still delete a video', async ({
    phone,
    otherPhone: coachPhone,
  }) => {
    const { member } = await launchSideBySide(phone, coachPhone);
    await openCoaching(phone);
    await prepareVideo(phone);
    await phone.pressButton('Send to coach');
    await openDashboard(coachPhone);
    await coachPhone.pressButton(/^Inés Duarte 1 video waiting/);
    await expect(coachPhone.getByText('Injuries')).toBeVisible();

    await downgradeMember(member);

    await expect(coachPhone.getByText('No longer your member')).toBeVisible();
    await expect(phone.getByText('Part of Elite')).toBeVisible();
    await captureScreen(phone, 'coaching/locked');
    await phone.pressButton(/Back squat/i);
    await captureScreen(phone, 'coaching/video-pending');
    await phone.pressButton('Delete');
    await phone.pressButton('Delete video');
    await expect(phone.getByText('No videos yet')).toBeVisible();
    await phone.pressButton('New video');
    await expect(phone.getByRole('dialog', 'Have your form checked')).toBeVisible();
  });
});

test('a clip over 60 seconds is refused before the upload', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('elite'));
  await openCoaching(phone);
  await expect(phone.getByRole('heading', 'Daniel Moss')).toBeVisible();
  await captureScreen(phone, 'coaching/home');

  await phone.pressButton('New video');
  await chooseClip(phone, LONG_CLIP_PATH);

  await expect(phone.getByText(/^That clip runs for 1:01/)).toBeVisible();
  await captureScreen(phone, 'coaching/clip-refused');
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

test('the dashboard orders members by need and opens a member down to the set', async ({
  phone,
}) => {
  await phone.launchAs(await signInSeededMember('coach'));
  await openDashboard(phone);
  await expect(phone.getByRole('button', /Alignment \d+ of 100$/)).toContainText([
    /Asked for you/,
    /video waiting/,
    /High soreness.*below baseline/,
    /Inactive for/,
  ]);
  await captureScreen(phone, 'coach/dashboard');

  await phone.fillField('Search members', 'priya');
  await expect(phone.getByRole('button', /Alignment \d+ of 100$/)).toHaveCount(1);
  await phone.pressButton(/^Priya Nair/);
  const expectedTexts = {
    Overview: 'Injuries',
    Recovery: 'Heart-rate variability',
    Records: /estimated max/,
    Body: /^since /,
    Workouts: / · Strength/,
  };
  for (const [section, text] of Object.entries(expectedTexts)) {
    await phone.getByRole('radio', section).click();
    await expect(phone.getByText(text).first()).toBeVisible();
    await captureScreen(phone, `coach/member-${section.toLowerCase()}`);
  }
  await phone
    .getByRole('button', / · Strength/)
    .first()
    .click();

  await expect(phone.getByLabel(/^Set 1: .* × \d+$/).first()).toBeVisible();
  await captureScreen(phone, 'coach/member-workout');
});

test('a dashboard that failed to load recovers with Retry', async ({ phone }) => {
  await phone.page.route(/\/coach\/members$/, (route) => route.abort());
  await phone.launchAsNewMember({ role: 'coach' });
  await openDashboard(phone);
  await expect(phone.getByText('That didn’t load')).toBeVisible();
  await captureScreen(phone, 'coach/dashboard-error');

  const heldRoute = holdRequest(phone, /\/coach\/members$/);
  await phone.pressButton('Retry');
  await captureScreen(phone, 'coach/dashboard-loading');
  await (await heldRoute).continue();

  await expect(phone.getByText('No members yet')).toBeVisible();
  await captureScreen(phone, 'coach/dashboard-empty');
});
