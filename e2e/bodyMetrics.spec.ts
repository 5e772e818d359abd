import { createDailyWeights } from '@/rules/body/testing/fixtures';
import { getLocalDate } from '@/rules/localDate';
import type { ChangePage } from '@/store/api/generated';

import { openShortcut } from './support/body';
import { expect, test } from './support/fixtures';
import { captureScreen } from './support/screenshots';

test('a measurement is added and edited offline, synced and deleted', async ({ phone }) => {
  const member = await phone.launchAsNewMember();
  const listServerMetrics = async () =>
    (await member.sendRequest<ChangePage>('GET', '/sync')).records.bodyMetrics;
  await openShortcut(phone, 'Body');
  await captureScreen(phone, 'body/metrics-empty');

  await phone.setOffline(true);
  await phone.pressButton('Add measurement');
  await phone.fillField('Weight (kg)', '82,4');
  await phone.pressButton('Save measurement');
  await expect(phone.getByRole('img', /^Weight: .* · 82.4 kg$/)).toBeVisible();
  await captureScreen(phone, 'body/metrics-one-offline');
  await phone.pressButton(/Waiting to sync/);
  await phone.fillField('Waist (cm)', '840');
  await phone.pressButton('Save measurement');
  await expect(phone.getByText('Enter a number from 20 to 300 cm')).toBeVisible();
  await captureScreen(phone, 'body/metric-editor');
  await phone.fillField('Waist (cm)', '84');
  await phone.pressButton('Save measurement');
  await phone.setOffline(false);
  await expect.poll(listServerMetrics).toMatchObject([{ weightKg: 82.4, waistCm: 84 }]);

  await phone.pressButton(/84 cm waist/);
  await phone.pressButton('Delete measurement');
  await expect(phone.getByRole('dialog', 'Delete this measurement?')).toBeVisible();
  await phone.pressButton('Delete measurement');

  await expect(phone.getByText('No measurements yet')).toBeVisible();
  await expect.poll(listServerMetrics).toEqual([]);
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
    new RegExp(`^Weight: [^·]+ · ${metrics.at(-1)?.weightKg} kg$`),
  );
});
