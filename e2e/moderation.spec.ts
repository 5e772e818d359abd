import type { TestMember } from '@testing/testMember';

import type { PostPage } from '@/store/api/generated';

import { launchMemberAndCoach, openConcierge, openDashboard } from './support/coaching';
import {
  createNamedMember,
  FEED_URL,
  getPost,
  launchOnFeed,
  listOwnPosts,
  savePost,
} from './support/community';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

/** Narrows the server's feed to `authors`, whose posts those of parallel flows would push out of view. */
async function launchOnPostsBy(phone: Phone, viewer: TestMember, authors: TestMember[]) {
  await phone.page.route(FEED_URL, async (route) => {
    const page = await viewer.sendRequest<PostPage>('GET', '/community/posts?limit=100');
    const items = page.items.filter(({ author }) =>
      authors.some(({ user }) => user.id === author.id),
    );
    await route.fulfill({ json: { items } });
  });
  await launchOnFeed(phone, viewer);
}

async function launchOnOwnPost(phone: Phone, body: string) {
  const member = await createNamedMember('Kai Moana');
  await savePost(member, body);
  await launchOnPostsBy(phone, member, [member]);
  await phone.pressButton(/^Comment, /);
  return member;
}

test('a reported post is hidden from its reporter only', async ({ phone }) => {
  const author = await createNamedMember('Gus Berg');
  const { body } = await savePost(author, 'Buy my supplements.');
  await launchOnPostsBy(phone, await createNamedMember('Hana Sato'), [author]);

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
  await launchOnPostsBy(phone, blocker, [blocker, blocked]);

  await phone.pressButton('Options for Jo Kerr’s post');
  await phone.pressButton('Block Jo Kerr');
  await captureScreen(phone, 'community/block');
  await phone.pressButton('Block');
  await expect(getPost(phone, blockedPost.body)).toBeHidden();
  await launchOnPostsBy(otherPhone, blocked, [blocker, blocked]);
  await expect(getPost(otherPhone, blockedPost.body)).toBeVisible();
  await expect(getPost(otherPhone, blockerPost.body)).toBeHidden();

  await phone.pressButton('Settings');
  await phone.pressButton('Blocked members');
  await phone.getByText('1 member blocked').waitFor();
  await captureScreen(phone, 'community/blocked');
  await phone.pressButton('Unblock Jo Kerr');
  await expect(phone.getByText('Nobody is blocked')).toBeVisible();
  await captureScreen(phone, 'community/blocked-empty');
  await phone.pressButton('Back');
  await phone.pressButton('Back');
  await expect(getPost(phone, blockedPost.body)).toBeVisible();
});

test('a member deletes their own comment', async ({ phone }) => {
  await launchOnOwnPost(phone, 'An easy week.');
  await phone.fillField('Your comment', 'Sent too soon.');
  await phone.pressButton('Send comment');

  await phone.pressButton('Options for Kai Moana’s comment');
  await phone.pressButton('Delete comment');

  await expect(phone.getByText('No comments yet')).toBeVisible();
});

test('a member deletes their own post', async ({ phone }) => {
  const body = 'Posted too soon.';
  const member = await launchOnOwnPost(phone, body);

  await phone.pressButton('Options for Kai Moana’s post');
  await captureScreen(phone, 'community/delete');
  await phone.pressButton('Delete post');
  await phone.getByText('This post is gone').waitFor();
  await captureScreen(phone, 'community/post-gone');
  await phone.pressButton('Back to the feed');

  await expect(getPost(phone, body)).toBeHidden();
  expect(await listOwnPosts(member)).toEqual([]);
});

for (const { decision, buttons, expectedReplyCount } of [
  { decision: 'restores', buttons: ['Restore'], expectedReplyCount: 1 },
  { decision: 'removes', buttons: ['Remove', 'Remove for good'], expectedReplyCount: 0 },
]) {
  test(`the coach ${decision} a reported reply`, async ({ phone, otherPhone: coachPhone }) => {
    await launchMemberAndCoach(phone, coachPhone);
    await openConcierge(phone);
    await phone.pressButton('How are my streaks?');
    await phone.pressButton('Report this reply');
    await captureScreen(phone, 'concierge/report');
    await phone.pressButton('Harmful advice');
    await expect(phone.getByText('Reported')).toBeVisible();

    await openDashboard(coachPhone);
    await coachPhone.pressButton(/ Reports?$/);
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
