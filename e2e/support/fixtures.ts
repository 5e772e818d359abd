import { test as baseTest, expect } from '@playwright/test';

import { Phone } from './Phone';

interface Fixtures {
  phone: Phone;
  /** A second phone with its own storage, for another member or another device. */
  otherPhone: Phone;
}

export const test = baseTest.extend<Fixtures>({
  async phone({ page }, runTest) {
    await runOnPhone(new Phone(page), runTest);
  },
  async otherPhone({ browser }, runTest) {
    const context = await browser.newContext();
    await runOnPhone(new Phone(await context.newPage()), runTest);
    await context.close();
  },
});

async function runOnPhone(phone: Phone, runTest: (phone: Phone) => Promise<void>): Promise<void> {
  const uncaughtErrors: Error[] = [];
  phone.page.on('pageerror', (error) => uncaughtErrors.push(error));
  await phone.installApp();
  await runTest(phone);
  expect(uncaughtErrors).toEqual([]);
}

export { expect };
