import { createTestMember, signInSeededMember } from '@testing/testMember';

import { ENTRY_PAGE_SIZE } from '@/database/journal/journalEntries';

import { expect, test } from './support/fixtures';
import { createEntry, listEntries, openJournalWithEntry } from './support/mental';
import { captureScreen } from './support/screenshots';

test('search works offline and ignores case, accents and word order', async ({ phone }) => {
  await openJournalWithEntry(phone);
  await phone.setOffline(true);
  await phone.pressButton('Search journal');

  await phone.fillField('Search your journal', 'CAFE slow');

  await expect(phone.getByText('Slow morning')).toBeVisible();
  await expect(phone.getByText('Before the review')).toBeHidden();
  await captureScreen(phone, 'mental/search');
});

test('a search without a match says so', async ({ phone }) => {
  await openJournalWithEntry(phone);
  await phone.pressButton('Search journal');

  await phone.fillField('Search your journal', 'tea');

  await expect(phone.getByText('No entries match')).toBeVisible();
  await captureScreen(phone, 'mental/search-empty');
});

test('Undo brings a deleted entry back on its date', async ({ phone }) => {
  const { member, entry } = await openJournalWithEntry(phone);
  await phone.pressButton(/Slow morning/);

  await phone.pressButton('Delete entry');
  await phone.pressButton('Undo');

  await expect(phone.getByRole('button', /Slow morning/)).toBeVisible();
  const { id, body, localDate } = entry;
  await expect
    .poll(() => listEntries(member))
    .toContainEqual(
      expect.objectContaining({ id: expect.not.stringMatching(id), body, localDate }),
    );
});

test('an edit that conflicts with another device is kept as a labeled copy', async ({ phone }) => {
  const { member, entry } = await openJournalWithEntry(phone);
  await phone.pressButton(/Slow morning/);
  await phone.pressButton('Edit');
  await phone.fillField('Entry', 'From the phone');

  await member.sendRequest('POST', '/journal', {
    ...entry,
    body: 'From the tablet',
    baseRevision: entry.revision,
  });
  await phone.pressButton('Save');
  await expect(phone.getByRole('button', 'Open the copy')).toBeVisible();
  await phone.pressButton('Back');

  await expect(phone.getByRole('button', /From the tablet$/)).toBeVisible();
  await phone.pressButton(/From the phone Copy/);
  await expect(phone.getByText(/kept as a copy/)).toBeVisible();
  await captureScreen(phone, 'mental/entry-copy');
});

test('months of entries are listed under month headings', async ({ phone }) => {
  await phone.launchAs(await signInSeededMember('aligned'));

  await phone.openTab('Mental');

  await expect(phone.getByRole('heading', /^\w+ \d{4}$/).first()).toBeVisible();
  await captureScreen(phone, 'mental/filled');
});

test('scrolling loads the entries after the first page', async ({ phone }) => {
  const member = await createTestMember({ ageDays: 30 });
  for (let index = 0; index <= ENTRY_PAGE_SIZE; index++) {
    await createEntry(member, `Entry ${index}`, 'A few lines.');
  }
  await phone.launchAs(member);
  await phone.openTab('Mental');
  await phone.getByRole('heading', 'Journal').hover();

  await expect
    .poll(async () => {
      await phone.page.mouse.wheel(0, 5_000);
      return phone.getByText('Entry 0').isVisible();
    })
    .toBe(true);
});
