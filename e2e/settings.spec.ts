import type { Catalog } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

const DARK_FOREGROUND = 'rgb(247, 237, 227)';

async function openSetting(phone: Phone, name: string | RegExp) {
  await phone.pressButton('Settings');
  await phone.pressButton(name);
}

test('the plan row upgrades the member', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.pressButton('Settings');
  await captureScreen(phone, 'settings/hub');

  await phone.pressButton(/^Free plan/);
  await phone.pressButton('Upgrade to Aligned');

  await expect(phone.getByText('Aligned plan')).toBeVisible();
  await phone.getByText(/^Tercet \d/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings/hub-end');
});

test('the dark theme lasts across a restart on a light phone', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openSetting(phone, /^Theme/);
  await captureScreen(phone, 'settings/theme');

  await phone.getByRole('radio', 'Dark').click();
  await phone.restartApp();

  await expect(phone.getByText('A fresh day')).toHaveCSS('color', DARK_FOREGROUND);
});

test('the privacy page says what a coach sees', async ({ phone }) => {
  await phone.launchAsNewMember();

  await openSetting(phone, 'Who sees what');

  await expect(phone.getByText('Your coach, while you’re on Elite')).toBeVisible();
  await captureScreen(phone, 'settings/data-use');
});

test('a help question opens its answer', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openSetting(phone, 'Help and contact');

  await phone.pressButton('How is alignment scored?');

  await expect(phone.getByText(/^One pillar scores 20/)).toBeVisible();
  await captureScreen(phone, 'settings/help');
});

test('help says that Tercet gives no medical advice', async ({ phone }) => {
  await phone.launchAsNewMember();

  await openSetting(phone, 'Help and contact');

  await expect(phone.getByText(/^Tercet gives no medical advice/)).toBeVisible();
});

test('help offers the operator’s contact address', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  const { contactEmail } = await member.sendRequest<Catalog>('GET', '/catalog');

  await openSetting(phone, 'Help and contact');

  await expect(phone.getByRole('button', `Write to us ${contactEmail}`)).toBeVisible();
});

test('the licenses name fonts and voices', async ({ phone }) => {
  await phone.launchAsNewMember();

  await openSetting(phone, 'Licences');

  await expect(phone.getByText(/^(Lora|Coach voice.*)$/)).toHaveCount(2);
  await captureScreen(phone, 'settings/licenses');
});

test('a package opens its license text', async ({ phone }) => {
  await phone.launchAsNewMember();
  await openSetting(phone, 'Licences');

  await phone.pressButton(/^@babel\/runtime/);

  await expect(phone.getByText(/^Permission is hereby granted/)).toBeVisible();
  await captureScreen(phone, 'settings/license-text');
});
