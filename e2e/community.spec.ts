import path from 'node:path';

import { createTestMember, signInSeededMember } from '@testing/testMember';

import {
  createNamedMember,
  getPost,
  launchOnFeed,
  listOwnPosts,
  savePost,
  writePost,
} from './support/community';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

const FEED_URL = /\/community\/posts\??$/;

// All members share one feed, so a parallel test's posts would push this test's out of view.
test.describe.configure({ mode: 'default' });

test('the feed shows other members’ posts and their comments', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));

  await phone.openTab('Community');

  await expect(phone.getByRole('article').first()).toBeVisible();
  await captureScreen(phone, 'community/feed');
  await phone
    .getByRole('button', /^Comment, /)
    .first()
    .click();
  await expect(phone.getByRole('heading', 'Comments')).toBeVisible();
  await captureScreen(phone, 'community/comments');
});

test('a first post follows the guidelines, and gets a like and a comment', async ({
  phone,
  otherPhone,
}) => {
  const body = 'First week done. The evening sessions help me sleep.';
  await launchOnFeed(phone, await createTestMember({ profile: { displayName: 'Ada Osei' } }));
  await writePost(phone, body);
  await phone.pressButton('Post');
  await expect(phone.getByRole('dialog', 'Community guidelines')).toBeVisible();
  await captureScreen(phone, 'community/guidelines');
  await phone.pressButton('Agree and post');
  await expect(getPost(phone, body)).toContainText('Ada Osei');

  await launchOnFeed(otherPhone, await createNamedMember('Ben Carter'));
  await getPost(otherPhone, body).getByLabel('Like, 0 likes').click();
  await getPost(otherPhone, body).getByLabel('Comment, 0 comments').click();
  await otherPhone.fillField('Your comment', 'Same here.');
  await captureScreen(otherPhone, 'community/comments-empty');
  await otherPhone.pressButton('Send comment');
  await expect(getPost(otherPhone, body)).toContainText('1 comment');
  await otherPhone.pressButton('Back');
  await expect(getPost(otherPhone, body)).toContainText('1 comment');
  await expect(getPost(otherPhone, body).getByLabel('Unlike, 1 like')).toBeVisible();

  await getPost(phone, body)
    .getByLabel(/^Comment, /)
    .click();
  await expect(phone.getByText('Same here.')).toBeVisible();
  await expect(phone.getByRole('button', 'Like, 1 like')).toBeVisible();
});

test('a draft with a photo survives a restart, and another member sees the photo', async ({
  phone,
  otherPhone,
}) => {
  const body = 'The view from this morning’s walk.';
  await launchOnFeed(phone, await createNamedMember('Cleo Marsh'));
  await writePost(phone, body);
  await phone.pressButton('Add photo');
  await phone.chooseFile('Choose from library', path.resolve(__dirname, '../assets/icon.png'));
  await phone.getByRole('img', 'Your photo').waitFor();

  await phone.restartApp();
  await phone.openTab('Community');
  await phone.pressButton(/^Your draft/);
  await expect(phone.getByRole('img', 'Your photo')).toBeVisible();
  await captureScreen(phone, 'community/composer');
  await phone.pressButton('Post');
  await getPost(phone, body).waitFor();

  await launchOnFeed(otherPhone, await createNamedMember('Dev Rao'));
  await expect(getPost(otherPhone, body).locator('img').last()).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
  await captureScreen(otherPhone, 'community/feed-photo');
});

test('an offline start shows the cached feed, and a post waits for the connection', async ({
  phone,
}) => {
  const member = await createNamedMember('Eli Novak');
  await savePost(await createNamedMember('Fay Lund'), 'Rest day, and glad of it.');
  await launchOnFeed(phone, member);
  await getPost(phone, 'Rest day, and glad of it.').waitFor();
  await writePost(phone, 'Written on the train.');
  await phone.getByText('Draft saved').waitFor();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Community');
  await expect(getPost(phone, 'Rest day, and glad of it.')).toBeVisible();
  await expect(phone.getByText(/^You’re offline/)).toBeVisible();
  await captureScreen(phone, 'community/feed-offline');
  await phone.pressButton(/^Your draft/);
  await phone.pressButton('Post');
  await expect(phone.getByText(/posts when you reconnect/)).toBeVisible();
  await captureScreen(phone, 'community/composer-offline');
  await phone.setOffline(false);

  await expect(getPost(phone, 'Written on the train.')).toBeVisible();
  expect(await listOwnPosts(member)).toHaveLength(1);
});

test('a reported post is hidden from its reporter only', async ({ phone }) => {
  const author = await createNamedMember('Gus Berg');
  const { body } = await savePost(author, 'Buy my supplements.');
  await launchOnFeed(phone, await createNamedMember('Hana Sato'));

  await phone.pressButton('Options for Gus Berg’s post');
  await captureScreen(phone, 'community/menu');
  await phone.pressButton('Report post');
  await captureScreen(phone, 'community/report');
  await phone.pressButton('Spam or advertising');

  await expect(phone.getByRole('status')).toHaveText(/^Reported/);
  await expect(getPost(phone, body)).toBeHidden();
  expect(await listOwnPosts(author)).toHaveLength(1);
});

test('a block hides two members from each other until it is lifted', async ({
  phone,
  otherPhone,
}) => {
  const [blocker, blocked] = [
    await createNamedMember('Ines Paz'),
    await createNamedMember('Jo Kerr'),
  ];
  const blockerPost = await savePost(blocker, 'Ten minutes of stretching.');
  const blockedPost = await savePost(blocked, 'Stretching is pointless.');
  await launchOnFeed(phone, blocker);

  await phone.pressButton('Options for Jo Kerr’s post');
  await phone.pressButton('Block Jo Kerr');
  await phone.pressButton('Block');
  await expect(getPost(phone, blockedPost.body)).toBeHidden();
  await launchOnFeed(otherPhone, blocked);
  await expect(getPost(otherPhone, blockedPost.body)).toBeVisible();
  await expect(getPost(otherPhone, blockerPost.body)).toBeHidden();

  await phone.pressButton('Settings');
  await phone.pressButton('Blocked members');
  await captureScreen(phone, 'community/blocked');
  await phone.pressButton('Unblock Jo Kerr');
  await expect(phone.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen(phone, 'community/blocked-empty');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await expect(getPost(phone, blockedPost.body)).toBeVisible();
});

test('a member deletes their own comment and post', async ({ phone }) => {
  const member = await createNamedMember('Kai Moana');
  const { body } = await savePost(member, 'Posted too soon.');
  await launchOnFeed(phone, member);
  await getPost(phone, body)
    .getByLabel(/^Comment, /)
    .click();
  await phone.fillField('Your comment', 'This too.');
  await phone.pressButton('Send comment');

  await phone.pressButton('Options for Kai Moana’s comment');
  await phone.pressButton('Delete comment');
  await expect(phone.getByText('No comments yet')).toBeVisible();
  await phone.pressButton('Options for Kai Moana’s post');
  await phone.pressButton('Delete post');
  await phone.pressButton('Back to the feed');

  await expect(getPost(phone, body)).toBeHidden();
  expect(await listOwnPosts(member)).toEqual([]);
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
