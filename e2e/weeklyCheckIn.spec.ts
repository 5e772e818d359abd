import { randomUUID } from 'node:crypto';

import { createTestMember } from '@testing/testMember';
import { subHours } from 'date-fns';

import { holdReads, restoreReads } from './support/fakes';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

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
  await captureScreen(phone, 'today/intention', phone.getByText('Lights out by eleven'));
});

test('a draft reopened while the phone is still storing it has the latest text', async ({
  phone,
}) => {
  await phone.launchAsNewMember({ ageDays: 30 });
  await phone.openTab('Mental');
  await phone.pressButton(/^Weekly check-in/);
  await phone.fillField('Intention', 'Lights out');
  await phone.pressButton('Close');
  await phone.pressButton(/Continue your draft/);
  await phone.getByRole('textbox', 'Intention').waitFor();
  await holdReads(phone, 'weeklyCheckIn');
  await phone.fillField('Intention', 'Lights out by eleven');
  await phone.pressButton('Close');

  await phone.pressButton(/Continue your draft/);
  await restoreReads(phone);

  await expect(phone.getByRole('textbox', 'Intention')).toHaveValue('Lights out by eleven');
});
