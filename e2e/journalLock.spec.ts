import { expect, test } from './support/fixtures';
import { openJournalWithEntry } from './support/mental';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

async function enableJournalLock(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.getByRole('switch', /^Lock journal/).click();
  await expect(phone.getByRole('switch', /^Lock journal/)).toBeChecked();
}

test('the lock hides entries after a restart until it is unlocked', async ({ phone }) => {
  await openJournalWithEntry(phone);
  await enableJournalLock(phone);
  await captureScreen(phone, 'settings/privacy', phone.getByText('Lock journal'));

  await phone.restartApp();
  await phone.openTab('Mental');
  await expect(phone.getByRole('button', 'Unlock')).toBeVisible();
  await expect(phone.page.getByText('Slow morning')).toHaveCount(0);
  await captureScreen(phone, 'mental/locked', phone.getByRole('button', 'Unlock'));
  await phone.pressButton('Unlock');

  await expect(phone.getByText('Slow morning')).toBeVisible();
});

test('leaving the app locks an open entry again', async ({ phone }) => {
  await openJournalWithEntry(phone);
  await enableJournalLock(phone);
  await phone.pressButton('Back');
  await phone.pressButton('Unlock');
  await phone.pressButton(/Slow morning/);
  await expect(phone.getByRole('heading', 'Slow morning')).toBeVisible();

  await phone.page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

  await expect(phone.getByRole('heading', 'Your journal is locked')).toBeVisible();
  await expect(phone.getByText('Slow morning')).toBeHidden();
  await captureScreen(phone, 'mental/entry-locked');
});
