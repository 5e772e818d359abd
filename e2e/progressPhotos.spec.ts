import { signInSeededMember } from '@testing/testMember';

import { addLocalDays } from '@/rules/localDate';
import type { PhotoPage } from '@/store/api/generated';

import {
  choosePhoto,
  downloadSeededImage,
  holdRequest,
  openShortcut,
  PHOTO_LIST_URL,
} from './support/body';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

const ANY_PHOTO = /^\w+ photo, /;

test('the viewer pages through the filtered timeline', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await openShortcut(phone, 'Photos');
  await expect(phone.getByRole('button', /^Front photo, /).first()).toBeVisible();
  await captureScreen(phone, 'body/photos');
  await phone.getByRole('radio', 'Side').click();
  await expect(phone.getByRole('button', /^Front photo, /)).toHaveCount(0);

  await phone.getByRole('button', ANY_PHOTO).nth(1).click();
  await expect(phone.getByText(/^2 of \d+$/)).toBeVisible();
  await captureScreen(phone, 'body/viewer');
  await phone.pressButton('Newer photo');
  await expect(phone.getByRole('img', ANY_PHOTO).first()).toBeInViewport({ ratio: 0.99 });
  await phone.getByRole('img', ANY_PHOTO).first().hover();
  await phone.page.mouse.wheel(390, 0);

  await expect(phone.getByText(/^2 of \d+$/)).toBeVisible();
});

test('the comparison shows the weight on each date', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  await openShortcut(phone, 'Photos');

  await phone.pressButton(/^Before and after/);
  const before = phone.getByRole('radio', /^Before: .*, [\d.]+ kg/);
  await expect(before).toBeVisible();
  await expect(phone.getByRole('radio', /^After: .*, [\d.]+ kg/)).toBeVisible();
  await captureScreen(phone, 'body/comparison');
  const alternative = phone.getByRole('radio', ANY_PHOTO).nth(1);
  await alternative.click();

  await expect(before).toContainText(await alternative.innerText());
});

async function launchOnOwnPhoto(phone: Phone) {
  const member = await phone.launchAsNewMember({ tier: 'aligned' });
  await openShortcut(phone, 'Photos');
  await choosePhoto(phone, await downloadSeededImage());
  await phone.pressButton('Save photo');
  await phone.pressButton(ANY_PHOTO);
  return member;
}

test('a photo’s pose can be corrected', async ({ phone }) => {
  await launchOnOwnPhoto(phone);

  await phone.pressButton('Edit');
  await phone.getByRole('radio', 'Back').click();
  await captureScreen(phone, 'body/edit-photo');
  await phone.pressButton('Save changes');

  await expect(phone.getByRole('img', /^Back photo, /)).toBeVisible();
});

test('a deleted photo leaves the timeline and the server', async ({ phone }) => {
  const member = await launchOnOwnPhoto(phone);

  await phone.pressButton('Delete');
  await captureScreen(phone, 'body/delete-photo');
  await phone.pressButton('Delete photo');

  await expect(phone.getByText('No photos yet')).toBeVisible();
  expect((await member.sendRequest<PhotoPage>('GET', '/photos')).items).toEqual([]);
});

test('expired URLs are replaced without any action', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));
  const heldRoute = holdRequest(phone, PHOTO_LIST_URL);
  await openShortcut(phone, 'Photos');
  const route = await heldRoute;
  const page = (await (await route.fetch()).json()) as PhotoPage;
  for (const { id, image } of page.items) {
    image.thumbnailUrl = `/objects/expired/${id}.jpg`;
    image.expiresAt = '2020-01-01T00:00:00Z';
  }

  await route.fulfill({ json: page });

  const thumbnail = phone.getByRole('button', ANY_PHOTO).first().locator('img');
  await expect(thumbnail).toHaveJSProperty('naturalHeight', 480);
});

test('a timeline of 1,000 photos requests only the thumbnails in view', async ({ phone }) => {
  const items = Array.from({ length: 1_000 }, (_, index) => ({
    id: `photo-${index}`,
    pose: 'front',
    takenOn: addLocalDays('2024-12-31', -index),
    image: { url: `/objects/full/${index}`, thumbnailUrl: `/objects/thumbnail/${index}` },
  }));
  const body = await downloadSeededImage();
  const requestedPaths = new Set<string>();
  await phone.page.route(PHOTO_LIST_URL, (route) => {
    const end = Number(new URL(route.request().url()).searchParams.get('cursor')) + 100;
    const nextCursor = end < items.length ? String(end) : undefined;
    return route.fulfill({ json: { items: items.slice(end - 100, end), nextCursor } });
  });
  await phone.page.route('**/objects/**', (route) => {
    requestedPaths.add(new URL(route.request().url()).pathname);
    return route.fulfill({ body, contentType: 'image/jpeg' });
  });
  await phone.launchAsNewMember({ tier: 'aligned' });

  await openShortcut(phone, 'Photos');
  await expect(phone.getByText('Front · 999 days')).toBeVisible();
  await phone.page.waitForFunction(() => [...document.images].every(({ complete }) => complete));

  expect(requestedPaths).toContain('/objects/thumbnail/0');
  expect([...requestedPaths].filter((path) => path.includes('/full/'))).toEqual([]);
  // Nine are on screen, and the list renders a few rows ahead.
  expect(requestedPaths.size).toBeLessThanOrEqual(30);
});
