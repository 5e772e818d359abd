import { randomUUID } from 'node:crypto';

import { createTestMember, signInSeededMember, type TestMember } from '@testing/testMember';
import { subHours } from 'date-fns';

import { ENTRY_PAGE_SIZE } from '@/database/journal/journalEntries';
import type { JournalEntry, JournalEntryPage } from '@/store/api/generated';

import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

async function listEntries(member: TestMember) {
  return (await member.sendRequest<JournalEntryPage>('GET', '/journal')).items;
}

function createEntry(member: TestMember, title: string, body: string) {
  const input = {
    id: randomUUID(),
    kind: 'journal',
    createdAt: subHours(new Date(), 72),
    title,
    body,
  };
  return member.sendRequest<JournalEntry>('POST', '/journal', input);
}

async function openJournalWithEntry(phone: Phone) {
  const member = await createTestMember({ ageDays: 30 });
  await createEntry(member, 'Before the review', 'I keep rehearsing the worst version.');
  const entry = await createEntry(member, 'Slow morning', 'Coffee at the Café Noir.');
  await phone.launchAs(member);
  await phone.openTab('Mental');
  return { member, entry };
}

async function enableJournalLock(phone: Phone) {
  await phone.pressButton('Settings');
  await phone.getByRole('switch', /^Lock journal/).click();
  await expect(phone.getByRole('switch', /^Lock journal/)).toBeChecked();
}

test('answering the prompt from Today completes the pillar', async ({ phone }) => {
  const body = 'The long meeting, mostly. It asked me to listen. 🌿\n\nשלום עולם';
  const member = await phone.launchAsNewMember();

  await phone.pressButton(/^Mental, not done/);
  await phone.fillField('Entry', body);
  await captureScreen(phone, 'mental/editor');
  await phone.pressButton('Save');
  await expect(phone.getByRole('heading', 'Written down')).toBeVisible();
  await captureScreen(phone, 'mental/complete');
  await phone.pressButton('Done');

  await expect(phone.getByRole('button', /^Mental, done/)).toBeVisible();
  await expect.poll(() => listEntries(member)).toMatchObject([{ kind: 'journal', body }]);
});

test('a draft of 200 words survives termination', async ({ phone }) => {
  const body = Array.from({ length: 200 }, (_, index) => `word${index}`).join(' ');
  await phone.launchAsNewMember();
  await phone.openTab('Mental');
  await captureScreen(phone, 'mental/empty');
  await phone.pressButton('New entry');
  await phone.fillField('Entry', body);
  await expect(phone.getByText('Draft saved')).toBeVisible();

  await phone.restartApp();
  await phone.openTab('Mental');
  await expect(phone.getByRole('heading', 'Unfinished draft')).toBeVisible();
  await captureScreen(phone, 'mental/draft');
  await phone.pressButton(/^Untitled/);

  await expect(phone.getByRole('textbox', 'Entry')).toHaveValue(body);
});

test('a discarded draft is gone when the editor opens again', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.openTab('Mental');
  await phone.pressButton('New entry');
  await phone.fillField('Entry', 'A false start');

  await phone.pressButton('Discard draft');
  await expect(phone.getByRole('dialog', 'Discard this draft?')).toBeVisible();
  await captureScreen(phone, 'mental/discard-draft');
  await phone.pressButton('Discard');
  await phone.pressButton('New entry');

  await expect(phone.getByRole('textbox', 'Entry')).toHaveValue('');
});

test('gratitude written offline syncs as three lines', async ({ phone }) => {
  const lines = ['Frost on the walk in', 'A call home', 'Finishing the last set'];
  const member = await phone.launchAsNewMember();
  await phone.setOffline(true);
  await phone.openTab('Mental');

  await phone.pressButton(/^Gratitude/);
  for (const [index, line] of lines.entries()) {
    await phone.fillField(`Good thing ${index + 1}`, line);
  }
  await captureScreen(phone, 'mental/gratitude');
  await phone.pressButton('Save');
  await phone.pressButton('Done');
  await expect(phone.getByText('Waiting to sync')).toBeVisible();
  await captureScreen(phone, 'mental/offline');
  await phone.setOffline(false);

  await expect
    .poll(() => listEntries(member))
    .toMatchObject([{ kind: 'gratitude', body: lines.join('\n') }]);
});

test('a mindset response can be reread from its exercise', async ({ phone }) => {
  await phone.launchAsNewMember();
  await phone.openTab('Mental');
  await phone.pressButton(/^Mindset/);

  await phone.pressButton('Begin');
  await phone.fillField('Response', 'I asked for help sooner than usual.');
  await captureScreen(phone, 'mental/mindset-editor');
  await phone.pressButton('Save');
  await phone.pressButton('Done');
  await expect(phone.getByText(/^1 of \d+ answered$/)).toBeVisible();
  await captureScreen(phone, 'mental/mindset');
  await phone.pressButton(/Answered/);

  await expect(phone.getByText('I asked for help sooner than usual.')).toBeVisible();
  await captureScreen(phone, 'mental/mindset-response');
});

test('search works offline and ignores case, accents and word order', async ({ phone }) => {
  await openJournalWithEntry(phone);
  await phone.setOffline(true);
  await phone.pressButton('Search journal');
  await phone.fillField('Search your journal', 'tea');
  await expect(phone.getByText('No entries match')).toBeVisible();
  await captureScreen(phone, 'mental/search-empty');

  await phone.fillField('Search your journal', 'CAFE slow');

  await expect(phone.getByText('Slow morning')).toBeVisible();
  await expect(phone.getByText('Before the review')).toBeHidden();
  await captureScreen(phone, 'mental/search');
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

test('an edit that conflicts with another device is kept as a labelled copy', async ({ phone }) => {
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

test('the lock hides entries after a restart until it is unlocked', async ({ phone }) => {
  await openJournalWithEntry(phone);
  await enableJournalLock(phone);
  await phone.getByText(/^Tercet \d/).scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings/privacy');

  await phone.restartApp();
  await phone.openTab('Mental');
  await expect(phone.getByRole('button', 'Unlock')).toBeVisible();
  await expect(phone.page.getByText('Slow morning')).toHaveCount(0);
  await captureScreen(phone, 'mental/locked');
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

test('a weekly check-in resumed from its draft puts its intention on Today', async ({ phone }) => {
  const member = await createTestMember({ ageDays: 30 });
  const loggedAt = subHours(new Date(), 7 * 24);
  const answers = { mood: 3, energy: 3, soreness: 3, intention: 'Walk at lunch' };
  await member.sendRequest('POST', '/checkins', {
    id: randomUUID(),
    kind: 'weekly',
    loggedAt,
    ...answers,
  });
  await phone.launchAs(member);
  await phone.openTab('Mental');
  await phone.pressButton(/^Weekly check-in/);
  await expect(phone.getByText('Walk at lunch')).toBeVisible();
  await captureScreen(phone, 'mental/weekly-review');

  for (const rating of ['Mood 4: Good', 'Energy 3: Steady', 'Soreness 2: Slight']) {
    await phone.getByRole('radio', rating).click();
  }
  await phone.fillField('Intention', 'Lights out by eleven');
  await captureScreen(phone, 'mental/weekly-answers');
  await phone.pressButton('Close');
  await phone.pressButton(/Continue your draft/);
  await phone.pressButton('Save check-in');
  await phone.openTab('Today');

  await expect(phone.getByText('Lights out by eleven')).toBeVisible();
  await captureScreen(phone, 'today/intention');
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
