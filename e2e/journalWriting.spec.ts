import { expect, test } from './support/fixtures';
import { listEntries } from './support/mental';
import { captureScreen } from './support/screenshots';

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
  await captureScreen(phone, 'mental/empty', phone.getByText('A blank page'));
  await phone.pressButton('New entry');
  await phone.fillField('Entry', body);
  await expect(phone.getByText('Draft saved')).toBeVisible();

  await phone.restartApp();
  await phone.openTab('Mental');
  await expect(phone.getByRole('heading', 'Unfinished draft')).toBeVisible();
  await captureScreen(phone, 'mental/draft', phone.getByText('Untitled'));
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
  await captureScreen(phone, 'mental/offline', phone.getByText('Waiting to sync'));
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
