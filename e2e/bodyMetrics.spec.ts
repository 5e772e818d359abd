import type { TestMember } from '@testing/testMember';

import { createDailyWeights } from '@/rules/body/testing/fixtures';
import { getLocalDate } from '@/rules/localDate';
import type { ChangePage } from '@/store/api/generated';

import { openShortcut } from './support/body';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { rejectRequests } from './support/rejectRequests';
import { captureScreen } from './support/screenshots';

async function listServerMetrics(member: TestMember) {
  return (await member.sendRequest<ChangePage>('GET', '/sync')).records.bodyMetrics;
}

async function launchOnBodyMetrics(phone: Phone): Promise<TestMember> {
  const member = await phone.launchAsNewMember();
  await openShortcut(phone, 'Body');
  await phone.getByText('No measurements yet').waitFor();
  return member;
}

async function addWeight(phone: Phone) {
  await phone.pressButton('Add measurement');
  await phone.fillField('Weight (kg)', '82,4');
  await phone.pressButton('Save measurement');
  await expect(phone.getByRole('img', /^Weight: .* · 82.4 kg$/)).toBeVisible();
}

test('a measurement added and edited offline syncs once', async ({ phone }) => {
  const member = await launchOnBodyMetrics(phone);
  await captureScreen(phone, 'body/metrics-empty');
  await phone.setOffline(true);

  await addWeight(phone);
  await captureScreen(phone, 'body/metrics-one-offline');
  await phone.pressButton(/Waiting to sync/);
  await phone.fillField('Waist (cm)', '84');
  await phone.pressButton('Save measurement');
  await phone.getByRole('button', /84 cm waist/).waitFor();
  await phone.setOffline(false);

  await expect
    .poll(() => listServerMetrics(member))
    .toMatchObject([{ weightKg: 82.4, waistCm: 84 }]);
});

test('an impossible value is rejected beside its field', async ({ phone }) => {
  await launchOnBodyMetrics(phone);
  await phone.pressButton('Add measurement');

  await phone.fillField('Waist (cm)', '840');
  await phone.pressButton('Save measurement');

  await expect(phone.getByText('Enter a number from 20 to 300 cm')).toBeVisible();
  await captureScreen(phone, 'body/metric-editor');
});

test('a measurement is deleted after a confirmation', async ({ phone }) => {
  const member = await launchOnBodyMetrics(phone);
  await addWeight(phone);
  await expect.poll(() => listServerMetrics(member)).toHaveLength(1);

  await phone.pressButton(/82.4 kg/);
  await phone.pressButton('Delete measurement');
  await expect(phone.getByRole('dialog', 'Delete this measurement?')).toBeVisible();
  await captureScreen(phone, 'body/metric-delete');
  await phone.pressButton('Delete measurement');

  await expect(phone.getByText('No measurements yet')).toBeVisible();
  await expect.poll(() => listServerMetrics(member)).toEqual([]);
});

test('a rejected measurement keeps its value and says why', async ({ phone }) => {
  await launchOnBodyMetrics(phone);
  await rejectRequests(phone, '/body-metrics');

  await addWeight(phone);
  await phone.pressButton(/Needs your attention/);

  await expect(phone.getByText(/^Saved on this phone only/)).toBeVisible();
  await expect(phone.getByRole('textbox', 'Weight (kg)')).toHaveValue('82.4');
  await captureScreen(phone, 'body/metric-rejected');
});

test('a chart of 2,000 points shows the value under a finger', async ({ phone }) => {
  const metrics = createDailyWeights(2_000, getLocalDate(new Date(), 'UTC'));
  await phone.page.route(/\/sync\?cursor=0$/, async (route) => {
    const page = (await (await route.fetch()).json()) as ChangePage;
    page.records.bodyMetrics = metrics;
    await route.fulfill({ json: page });
  });
  await phone.launchAsNewMember();
  await openShortcut(phone, 'Body');
  const chart = phone.getByRole('img', /^Weight: /);
  await expect(chart).toBeVisible();
  await captureScreen(phone, 'body/metrics');
  await phone.getByRole('radio', 'All').click();
  await captureScreen(phone, 'body/metrics-all');

  await chart.hover({ position: { x: 10, y: 80 } });
  await phone.page.mouse.down();

  await expect(chart).toHaveAccessibleName(
    new RegExp(`^Weight: [^·]+ · ${metrics.at(-1)?.weightKg}\\skg$`),
  );
});
