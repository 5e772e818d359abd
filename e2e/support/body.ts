import type { Route } from '@playwright/test';
import { getApiUrl, signInSeededMember } from '@testing/testMember';

import type { Photo, PhotoPage } from '@/store/api/generated';

import type { Phone } from './Phone';

export const PHOTO_LIST_URL = /\/photos\?/;

export async function openShortcut(phone: Phone, name: 'Photos' | 'Body'): Promise<void> {
  await phone.openTab('Physical');
  await phone.pressButton(name);
}

async function listSeededPhotos(): Promise<Photo[]> {
  const { accessToken } = await signInSeededMember('aligned');
  const response = await fetch(`${getApiUrl()}/photos`, {
    headers: { Authorization: `Bearer ${accessToken}` },
  });
  return ((await response.json()) as PhotoPage).items;
}

export async function downloadSeededImage(): Promise<Buffer> {
  const photo = (await listSeededPhotos()).find(({ pose }) => pose === 'front');
  const response = await fetch(`${getApiUrl()}${photo?.image.url}`);
  return Buffer.from(await response.arrayBuffer());
}

/** Goes from the timeline to the form for a new photo. */
export async function choosePhoto(
  phone: Phone,
  buffer: Buffer,
  mimeType = 'image/jpeg',
): Promise<void> {
  await phone.pressButton('Add photo');
  await phone.chooseFile('Choose from library', { name: 'photo', mimeType, buffer });
  await phone.getByRole('heading', 'New photo').waitFor();
}

/** Resolves to the next request for `url`, which waits until the flow answers it. */
export function holdRequest(phone: Phone, url: RegExp): Promise<Route> {
  return new Promise((resolve) => void phone.page.route(url, resolve, { times: 1 }));
}
