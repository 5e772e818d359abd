import { failReads, restoreReadsOnNextPress } from './fakes';
import { expect } from './fixtures';
import type { Phone } from './Phone';
import { captureScreen } from './screenshots';

/** Starts on a screen whose read is held: a skeleton, then the error, then the content on Retry. */
export async function expectLocalRecovery(
  phone: Phone,
  screenshotName: string,
  loadedText: string | RegExp,
) {
  await expect(phone.getByRole('progressbar', 'Loading').first()).toBeVisible();
  await captureScreen(phone, `states/${screenshotName}-loading`);

  await failReads(phone);
  await expectRetryToLoad(phone, screenshotName, loadedText);
}

export async function expectRetryToLoad(
  phone: Phone,
  screenshotName: string,
  loadedText: string | RegExp,
) {
  const errorMessage = phone.getByText(/couldn’t read this from your phone/);
  await expect(errorMessage).toBeVisible();
  await captureScreen(phone, `states/${screenshotName}-error`, errorMessage);

  await restoreReadsOnNextPress(phone);
  await phone.pressButton('Retry');
  await expect(phone.getByText(loadedText).first()).toBeVisible();
  await expect(errorMessage.or(phone.getByText('Some records didn’t load.'))).toHaveCount(0);
}
