import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { openTitle, waitUntilPlayedPast } from './support/spirit';

async function openDownloads(phone: Phone) {
  await phone.launchAsNewMember();
  await phone.openTab('Spirit');
  await phone.pressButton(/^Downloads/);
}

test('acceptance 12: a locked session shows the upgrade sheet to a free member', async ({
  phone,
}) => {
  await phone.launchAsNewMember();
  await phone.openTab('Spirit');
  await captureScreen(phone, 'spirit/library-locked');

  await openTitle(phone, 'Meditation', 'Toward sleep');

  await expect(phone.getByRole('dialog', 'Open the whole library')).toBeVisible();
  await captureScreen(phone, 'spirit/upgrade');
});

test('a locked session plays after an upgrade', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openTitle(phone, 'Meditation', 'Toward sleep');

  await phone.pressButton('Upgrade to Aligned');
  await phone.pressButton('Begin');

  await waitUntilPlayedPast(phone, 3);
  await captureScreen(phone, 'spirit/player');
});

test('a download plays after a cold start in airplane mode', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openTitle(phone, 'Meditation', 'Evening stillness');
  await captureScreen(phone, 'spirit/session');
  await phone.pressButton('Download');
  await expect(phone.getByText('Downloaded in both voices')).toBeVisible();

  await phone.setOffline(true);
  await phone.restartApp();
  await phone.openTab('Spirit');
  await phone.pressButton(/^Downloads/);
  await captureScreen(phone, 'spirit/downloads-offline');
  await phone.pressButton(/^Evening stillness/);

  await waitUntilPlayedPast(phone, 1);
});

test('a suggested title is downloaded from Downloads', async ({ phone }) => {
  await openDownloads(phone);

  await phone.pressButton('Download Evening stillness');

  await expect(phone.getByText('5 min ready offline')).toBeVisible();
  await captureScreen(phone, 'spirit/downloads');
});

test('removing the last download empties Downloads', async ({ phone }) => {
  await openDownloads(phone);
  await phone.pressButton('Download Evening stillness');

  await phone.pressButton('Remove Evening stillness');
  await captureScreen(phone, 'spirit/download-removal');
  await phone.pressButton('Remove download');

  await expect(phone.getByRole('heading', 'Nothing downloaded')).toBeVisible();
});

for (const [screenName, emptyTitle] of Object.entries({
  History: 'No sessions yet',
  Downloads: 'Nothing downloaded',
})) {
  test(`${screenName} leads a new member to the library`, async ({ phone }) => {
    await phone.launchAsNewMember();
    await phone.openTab('Spirit');
    await phone.pressButton(new RegExp(`^${screenName}`));
    await expect(phone.getByRole('heading', emptyTitle)).toBeVisible();
    await captureScreen(phone, `spirit/${screenName.toLowerCase()}-empty`);

    await phone.pressButton('Browse sessions');

    await expect(phone.getByRole('radio', 'Meditation')).toBeVisible();
  });
}

test('offline without a download, Today suggests the timer', async ({ phone }) => {
  await phone.launchAsNewMember();

  await phone.setOffline(true);

  await expect(phone.getByRole('button', /^Spirit, not done: Quiet sitting/)).toBeVisible();
});
