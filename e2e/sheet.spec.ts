import { expect, test } from './support/fixtures';

test('a sheet that is closed before its first layout does not stay on screen', async ({
  phone,
}) => {
  await phone.launchAsNewMember();
  await phone.openTab('Physical');
  await phone.pressButton('Empty workout');
  await phone.getByRole('button', 'Finish').waitFor();
  const cancellation = phone.page.evaluate(
    () =>
      new Promise<void>((resolve) => {
        const observer = new MutationObserver(() => {
          const cancelButton = document.querySelector<HTMLElement>('[aria-label="Cancel"]');
          if (cancelButton) {
            observer.disconnect();
            cancelButton.click();
            resolve();
          }
        });
        observer.observe(document.body, { childList: true, subtree: true });
      }),
  );

  await phone.pressButton('Finish');
  await cancellation;

  await expect(phone.page.locator('[role="dialog"]')).toHaveCount(0);
});
