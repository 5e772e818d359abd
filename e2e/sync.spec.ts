import { choosePhoto, downloadSeededImage, openShortcut } from './support/body';
import { writePost } from './support/community';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

/** Saves an entry that the server rejects, and returns to the Mental tab. */
async function saveRejectedEntry(phone: Phone) {
  await phone.launchAsNewMember();
  await phone.page.route(/\/journal$/, (route) =>
    route.fulfill({ status: 422, json: { status: 422, code: 'dateOutOfRange' } }),
  );
  await phone.openTab('Mental');
  await phone.pressButton('New entry');
  await phone.fillField('Title', 'Slow morning');
  await phone.fillField('Entry', 'Coffee on the steps before anyone was up.');
  await phone.pressButton('Save');
  await phone.pressButton('Done');
}

test('a rejected entry keeps its text beside the reason', async ({ phone }) => {
  await saveRejectedEntry(phone);

  await phone.pressButton(/Slow morning/);

  await expect(phone.getByText(/Check your phone’s clock/)).toBeVisible();
  await expect(phone.getByText('Coffee on the steps before anyone was up.')).toBeVisible();
  await captureScreen(phone, 'mental/entry-rejected');
});

test('Settings leads to a rejected entry', async ({ phone }) => {
  await saveRejectedEntry(phone);

  await phone.pressButton('Settings');
  await phone.pressButton(/^Sync.*1 change not accepted/);

  await expect(phone.getByText(/Check your phone’s clock/)).toBeVisible();
  await captureScreen(phone, 'settings/sync-rejected');
});

test('a photo taken offline waits on the Sync screen until it has uploaded', async ({ phone }) => {
  const image = await downloadSeededImage();
  await phone.launchAsNewMember({ tier: 'aligned' });
  await openShortcut(phone, 'Photos');
  await choosePhoto(phone, image);
  await phone.setOffline(true);
  await phone.pressButton('Save photo');
  await phone.getByRole('heading', 'Progress photos').waitFor();
  await phone.pressButton('Back');

  await phone.pressButton('Settings');
  await phone.pressButton(/^Sync.*1 change waiting/);
  await expect(phone.getByText('Progress photo')).toBeVisible();
  await captureScreen(phone, 'settings/sync-uploads');
  await phone.setOffline(false);

  await expect(phone.getByText('Nothing waiting')).toBeVisible();
});

test('the Sync screen leads to a post that was written offline', async ({ phone }) => {
  await phone.launchAsNewMember({ profile: { hasAcceptedGuidelines: true } });
  await phone.openTab('Community');
  await phone.setOffline(true);
  await writePost(phone, 'From the tunnel.');
  await phone.pressButton('Post');
  await phone.openTab('Today');

  await phone.pressButton('Settings');
  await phone.pressButton(/^Sync.*1 change waiting/);
  await phone.getByRole('button', /^1 post/).waitFor();
  await captureScreen(phone, 'settings/sync-unsent');
  await phone.pressButton(/^1 post/);

  await expect(phone.getByRole('group', 'Your unsent post')).toContainText('From the tunnel.');
});
