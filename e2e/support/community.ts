import { randomUUID } from 'node:crypto';
import path from 'node:path';

import type { Locator } from '@playwright/test';
import { createTestMember, type MemberOptions, type TestMember } from '@testing/testMember';

import type { Post, PostPage } from '@/store/api/generated';

import type { Phone } from './Phone';

export const FEED_URL = /\/community\/posts\??$/;

/** Creates a member who has accepted the guidelines. */
export function createNamedMember(displayName: string, options?: MemberOptions) {
  return createTestMember({
    ageDays: 20,
    ...options,
    profile: { displayName, hasAcceptedGuidelines: true },
  });
}

export async function launchOnFeed(phone: Phone, member: TestMember): Promise<void> {
  await phone.launchAs(member);
  await phone.openTab('Community');
}

export function savePost(author: TestMember, body: string): Promise<Post> {
  return author.sendRequest('POST', '/community/posts', { id: randomUUID(), body });
}

export async function listOwnPosts(author: TestMember): Promise<Post[]> {
  const { items } = await author.sendRequest<PostPage>('GET', '/community/posts?limit=100');
  return items.filter((post) => post.author.id === author.user.id);
}

export function getPost(phone: Phone, body: string): Locator {
  return phone.getByRole('article').filter({ hasText: body });
}

export async function writePost(phone: Phone, body: string): Promise<void> {
  await phone.pressButton('Share how today went');
  await phone.fillField('Your post', body);
}

export async function addPhoto(phone: Phone): Promise<void> {
  await phone.pressButton('Add photo');
  await phone.chooseFile('Choose from library', path.resolve(__dirname, '../../assets/icon.png'));
  await phone.getByRole('img', 'Your photo').waitFor();
}

/** Starts from the tabs. SQLite runs writes in order, so a saved draft follows every cached response. */
export async function waitForCacheWrites(phone: Phone): Promise<void> {
  await phone.openTab('Community');
  await phone.getByRole('radio', 'Feed').click();
  await writePost(phone, 'A draft.');
  await phone.getByText('Draft saved').waitFor();
}
