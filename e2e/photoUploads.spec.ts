import type { PhotoPage } from '@/store/api/generated';

import { choosePhoto, downloadSeededImage, holdRequest, openShortcut } from './support/body';
import { configureFake } from './support/fakes';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

test('a photo added offline survives a restart and is uploaded once', async ({ phone }) => {
  const member = await phone.launchAsNewMember({ tier: 'aligned' });
  await openShortcut(phone, 'Photos');
  await expect(phone.getByText('No photos yet')).toBeVisible();
  await captureScreen(phone, 'body/photos-empty');

  await phone.setOffline(true);
  await choosePhoto(phone, await downloadSeededImage());
  await captureScreen(phone, 'body/new-photo');
  await phone.getByRole('radio', 'Side').click();
  await phone.pressButton(/^Taken on: /);
  await phone.getByLabel('Date picker').fill('2024-03-01');
  await phone.pressButton('Save photo');
  await expect(phone.getByText('Side · 1 Mar')).toBeVisible();
  await phone.restartApp();
  await openShortcut(phone, 'Photos');
  await expect(phone.getByText(/^You’re offline. This uploads/)).toBeVisible();
  await captureScreen(phone, 'body/upload-offline');
  await phone.setOffline(false);

  await expect(phone.getByRole('button', 'Side photo, 1 Mar 2024')).toBeVisible();
  expect((await member.sendRequest<PhotoPage>('GET', '/photos')).items).toHaveLength(1);
});

test('a large PNG is downsized before it is sent', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await openShortcut(phone, 'Photos');
  const dataUrl = await phone.page.evaluate(() =>
    Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 }).toDataURL(),
  );

  await choosePhoto(phone, Buffer.from(await (await fetch(dataUrl)).arrayBuffer()), 'image/png');

  await expect(phone.page.getByAltText('Your new photo')).toHaveJSProperty('naturalHeight', 2048);
});

test('an upload that the server rejects shows the cause until it is discarded', async ({
  phone,
}) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await openShortcut(phone, 'Photos');
  const heldRoute = holdRequest(phone, /\/media$/);
  await choosePhoto(phone, await downloadSeededImage());
  await phone.pressButton('Save photo');
  await expect(phone.getByRole('progressbar', 'Upload')).toBeVisible();
  await captureScreen(phone, 'body/upload-progress');

  await (await heldRoute).fulfill({ status: 422, json: { status: 422, code: 'mediaCorrupt' } });

  await expect(phone.getByText(/^This file is damaged/)).toBeVisible();
  await captureScreen(phone, 'body/upload-rejected');
  await phone.pressButton('Discard');
  await phone.pressButton('Discard upload');
  await expect(phone.getByText('No photos yet')).toBeVisible();
});

test('a free member upgrades and then adds a photo', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openShortcut(phone, 'Photos');
  await expect(phone.getByText('No photos yet')).toBeVisible();

  await phone.pressButton('Add photo');
  await captureScreen(phone, 'body/photos-locked');
  await phone.pressButton('Upgrade to Aligned');

  await expect(phone.getByRole('dialog', 'Add a photo')).toBeVisible();
  await captureScreen(phone, 'body/photo-source');
});

test('a denied camera links to the system settings', async ({ phone }) => {
  await phone.launchAsNewMember({ tier: 'aligned' });
  await configureFake(phone, 'mediaPicker', { isCameraAllowed: false });
  await openShortcut(phone, 'Photos');
  await phone.getByText('No photos yet').waitFor();

  await phone.pressButton('Add photo');
  await phone.pressButton('Use the camera');

  await expect(phone.getByRole('button', 'Open system settings')).toBeVisible();
  await captureScreen(phone, 'body/camera-denied');
});
