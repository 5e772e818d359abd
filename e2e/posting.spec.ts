import {
  addPhoto,
  createNamedMember,
  FEED_URL,
  launchOnFeed,
  listOwnPosts,
  writePost,
} from './support/community';
import { expect, test } from './support/fixtures';
import { createMemberWithWorkouts } from './support/notifications';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { finishWorkout, logSet, startChestWorkout } from './support/training';

const getUnsentPost = (phone: Phone) => phone.getByRole('group', 'Your unsent post');

test('a draft with a photo survives a restart, and is not sent', async ({ phone }) => {
  const member = await createNamedMember('Cleo Marsh');
  await launchOnFeed(phone, member);
  await writePost(phone, 'Not ready to share.');
  await addPhoto(phone);

  await phone.restartApp();
  await phone.openTab('Community');
  await phone.getByRole('button', /^Your draft/).waitFor();
  await captureScreen(phone, 'community/feed-draft');
  await phone.pressButton(/^Your draft/);

  await expect(phone.getByRole('img', 'Your photo')).toBeVisible();
  await captureScreen(phone, 'community/composer');
  expect(await listOwnPosts(member)).toEqual([]);
});

test('a post made offline survives a restart, and sends itself once with its photo', async ({
  phone,
}) => {
  const body = 'Written on the train.';
  const member = await createNamedMember('Eli Novak');
  await launchOnFeed(phone, member);
  await phone.setOffline(true);
  await writePost(phone, body);
  await addPhoto(phone);
  await phone.pressButton('Post');
  await getUnsentPost(phone).waitFor();

  await phone.restartApp();
  await phone.openTab('Community');
  await expect(getUnsentPost(phone)).toContainText('Posts when you reconnect');
  await captureScreen(phone, 'community/post-waiting');
  await phone.setOffline(false);

  await expect(getUnsentPost(phone)).toBeHidden();
  expect(await listOwnPosts(member)).toMatchObject([{ body, photo: { width: 1024 } }]);
});

test('a post that waits for the connection can be discarded', async ({ phone }) => {
  await launchOnFeed(phone, await createNamedMember('Fay Lund'));
  await phone.setOffline(true);
  await writePost(phone, 'On second thoughts.');
  await phone.pressButton('Post');

  await phone.pressButton('Edit or discard');
  await expect(phone.getByRole('textbox', 'Your post')).toHaveValue('On second thoughts.');
  await phone.pressButton('Discard draft');
  await phone.getByRole('dialog', 'Discard this draft?').waitFor();
  await captureScreen(phone, 'community/discard');
  await phone.pressButton('Discard draft');

  await expect(phone.getByRole('button', 'Share how today went')).toBeVisible();
  await expect(phone.getByText('On second thoughts.')).toBeHidden();
});

test('a rejected post shows the reason, and Retry posts it', async ({ phone }) => {
  const member = await createNamedMember('Gus Berg');
  await launchOnFeed(phone, member);
  await phone.page.route(FEED_URL, (route) =>
    route.request().method() === 'POST'
      ? route.fulfill({ status: 429, json: { status: 429, code: 'rateLimited' } })
      : route.fallback(),
  );
  await writePost(phone, 'One more lap.');
  await phone.pressButton('Post');
  await expect(getUnsentPost(phone)).toContainText('That was a lot of attempts');
  await captureScreen(phone, 'community/post-refused');

  await phone.page.unroute(FEED_URL);
  await phone.pressButton('Retry');

  await expect.poll(() => listOwnPosts(member)).toMatchObject([{ body: 'One more lap.' }]);
});

test('a workout is shared from its summary only on request', async ({ phone }) => {
  const member = await createMemberWithWorkouts(1);
  await phone.launchAs(member);
  await startChestWorkout(phone);
  await logSet(phone, 1);
  await finishWorkout(phone);

  await phone.pressButton(/^Share with the community/);
  await expect(phone.getByLabel('Lifted: 500 kg')).toBeVisible();
  await captureScreen(phone, 'community/share-workout');
  expect(await listOwnPosts(member)).toEqual([]);
  await phone.pressButton('Post');

  await expect.poll(() => listOwnPosts(member)).toMatchObject([{ workout: { volumeKg: 500 } }]);
});
