import { createTestMember, signInSeededMember } from '@testing/testMember';

import {
  addPhoto,
  createNamedMember,
  FEED_URL,
  getPost,
  launchOnFeed,
  savePost,
  waitForCacheWrites,
  writePost,
} from './support/community';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

// All members share one feed, so a parallel test's posts would push this test's out of view.
test.describe.configure({ mode: 'default' });

test('the feed shows other members’ posts and their comments', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));

  await phone.openTab('Community');

  await expect(phone.getByRole('article').first()).toBeVisible();
  await captureScreen(phone, 'community/feed');
  await phone
    .getByRole('button', /^Comment, [1-9]/)
    .first()
    .click();
  await expect(phone.getByRole('heading', 'Comments')).toBeVisible();
  await expect(phone.getByRole('progressbar', 'Loading')).toBeHidden();
  await captureScreen(phone, 'community/comments');
});

test('a first post asks the member to accept the guidelines', async ({ phone }) => {
  const body = 'First week done. The evening sessions help me sleep.';
  await launchOnFeed(phone, await createTestMember({ profile: { displayName: 'Ada Osei' } }));
  await writePost(phone, body);
  await phone.pressButton('Post');
  await expect(phone.getByRole('dialog', 'Community guidelines')).toBeVisible();
  await captureScreen(phone, 'community/guidelines');

  await phone.pressButton('Agree and post');

  await expect(getPost(phone, body)).toContainText('Ada Osei');
});

test('a like is counted for the post’s author', async ({ phone, otherPhone }) => {
  const body = 'Ten minutes of breathwork before work.';
  const author = await createNamedMember('Ada Osei');
  await savePost(author, body);
  await launchOnFeed(otherPhone, await createNamedMember('Ben Carter'));
  const likeResponse = otherPhone.page.waitForResponse('**/like');

  await getPost(otherPhone, body).getByLabel('Like, 0 likes').click();

  await expect(getPost(otherPhone, body).getByLabel('Unlike, 1 like')).toBeVisible();
  await likeResponse;
  await launchOnFeed(phone, author);
  await expect(getPost(phone, body).getByLabel('Like, 1 like')).toBeVisible();
});

test('a comment reaches the post’s author', async ({ phone, otherPhone }) => {
  const body = 'Slept eight hours for the first time this year.';
  const author = await createNamedMember('Ada Osei');
  await savePost(author, body);
  await launchOnFeed(phone, author);
  await launchOnFeed(otherPhone, await createNamedMember('Ben Carter'));
  await getPost(otherPhone, body).getByLabel('Comment, 0 comments').click();
  await otherPhone.fillField('Your comment', 'Same here.');
  await captureScreen(otherPhone, 'community/comments-empty');

  await otherPhone.pressButton('Send comment');

  await expect(getPost(otherPhone, body)).toContainText('1 comment');
  await otherPhone.pressButton('Back');
  await expect(getPost(otherPhone, body)).toContainText('1 comment');
  await getPost(phone, body)
    .getByLabel(/^Comment, /)
    .click();
  await expect(phone.getByText('Same here.')).toBeVisible();
});

test('another member sees a post’s photo', async ({ phone, otherPhone }) => {
  const body = 'The view from this morning’s walk.';
  await launchOnFeed(phone, await createNamedMember('Cleo Marsh'));
  await writePost(phone, body);
  await addPhoto(phone);
  await phone.pressButton('Post');
  await getPost(phone, body).waitFor();

  await launchOnFeed(otherPhone, await createNamedMember('Dev Rao'));

  await expect(getPost(otherPhone, body).locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await captureScreen(otherPhone, 'community/feed-photo');
});

test('an offline start shows the cached feed', async ({ phone }) => {
  const { body } = await savePost(await createNamedMember('Fay Lund'), 'Rest day, and glad of it.');
  await launchOnFeed(phone, await createNamedMember('Eli Novak'));
  await getPost(phone, body).waitFor();
  await waitForCacheWrites(phone);

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Community');

  await expect(getPost(phone, body)).toBeVisible();
  await expect(phone.getByText(/^You’re offline/)).toBeVisible();
  await captureScreen(phone, 'community/feed-offline');
});

test('a comment sent offline is posted on reconnecting', async ({ phone }) => {
  const { body } = await savePost(await createNamedMember('Hana Sato'), 'Back after a week off.');
  await launchOnFeed(phone, await createNamedMember('Ivo Marin'));
  await getPost(phone, body)
    .getByLabel(/^Comment, /)
    .click();
  await phone.getByText('No comments yet').waitFor();
  await phone.setOffline(true);
  await phone.fillField('Your comment', 'Welcome back.');
  await phone.pressButton('Send comment');
  await phone.getByText(/posts when you reconnect/).waitFor();
  await captureScreen(phone, 'community/comments-offline');

  await phone.setOffline(false);

  await expect(getPost(phone, body)).toContainText('1 comment');
});

async function sendRejectedComment(phone: Phone, postBody: string): Promise<void> {
  await savePost(await createNamedMember('Jon Aker'), postBody);
  await launchOnFeed(phone, await createNamedMember('Kaya Demir'));
  await getPost(phone, postBody)
    .getByLabel(/^Comment, /)
    .click();
  await phone.getByText('No comments yet').waitFor();
  await phone.page.route(
    '**/comments',
    (route) => route.fulfill({ status: 429, json: { status: 429, code: 'rateLimited' } }),
    { times: 1 },
  );
  await phone.fillField('Your comment', 'That sounds peaceful.');
  await phone.pressButton('Send comment');
  await phone.getByText('Not posted').waitFor();
}

test('a rejected comment can be retried', async ({ phone }) => {
  const body = 'A slow run by the river.';
  await sendRejectedComment(phone, body);
  await captureScreen(phone, 'community/comment-rejected');

  await phone.pressButton('Retry');

  await expect(getPost(phone, body)).toContainText('1 comment');
});

test('a rejected comment can be discarded on the Sync screen', async ({ phone }) => {
  await sendRejectedComment(phone, 'A long walk in the hills.');
  await phone.pressButton('Back');
  await phone.openTab('Today');
  await phone.pressButton('Settings');
  await phone.pressButton(/^Sync/);
  await phone.getByRole('heading', 'Not sent yet').waitFor();
  await captureScreen(phone, 'settings/sync-comment');

  await phone.pressButton('Discard');
  await captureScreen(phone, 'community/comment-discard');
  await phone.pressButton('Discard comment');

  await expect(phone.getByText('That sounds peaceful.')).toBeHidden();
});

test('an empty feed offers the first post', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.page.route(FEED_URL, (route) => route.fulfill({ json: { items: [] } }));

  await phone.openTab('Community');

  await expect(phone.getByRole('button', 'Write a post')).toBeVisible();
  await captureScreen(phone, 'community/feed-empty');
});

test('scrolling loads the next page', async ({ phone }) => {
  const member = await createNamedMember('Lou Adler');
  for (let index = 0; index < 22; index++) {
    await savePost(member, `Lap ${index}.`);
  }
  await launchOnFeed(phone, member);
  await getPost(phone, 'Lap 21.').hover();

  await expect
    .poll(
      async () => {
        await phone.page.mouse.wheel(0, 400);
        return getPost(phone, 'Lap 0.').count();
      },
      { intervals: [100] },
    )
    .toBe(1);
});
