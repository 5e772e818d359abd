import path from 'node:path';

import type { Locator, Page } from '@playwright/test';

import type { Phone } from './Phone';

const FONT_SCALE = String(process.env.FONT_SCALE ?? '');
const OUTPUT_DIRECTORY = path.resolve(
  __dirname,
  '../../screenshots',
  FONT_SCALE ? `font-scale-${FONT_SCALE}` : '',
);
const LAYOUT_DELAY_MS = 250;

/** The last size is the flows' own, so a capture leaves the page as it was. */
const PHONE_SIZES = [
  { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 24 } },
];

/** A tall sheet can keep its position when the window shrinks to the small size at once. */
async function shrinkOpenSheet(page: Page): Promise<void> {
  if ((await page.getByRole('dialog').count()) > 0) {
    for (const height of [750, 660, 600]) {
      await page.setViewportSize({ width: 390, height });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
    }
  }
}

/**
 * Saves the current screen in both sizes and color schemes as `screenshots/<name>.<width>.<scheme>.png`.
 * `subject` is scrolled into view at each size. It does nothing unless `npm run screenshots` started the run.
 */
export async function captureScreen(
  { page }: Phone,
  name: string,
  subject?: Locator,
): Promise<void> {
  if (!process.env.CAPTURE_SCREENSHOTS) {
    return;
  }
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await shrinkOpenSheet(page);
  const devTools = await page.context().newCDPSession(page);
  for (const { viewport, insets } of PHONE_SIZES) {
    // An open sheet reads the insets on resize, and a scheme change during a resize is missed.
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    await subject?.evaluate((element) => {
      // In a row that scrolls sideways, the subject stops at the gutter instead of the edge.
      element.style.scrollMarginInline = '24px';
      element.scrollIntoView({ block: 'center' });
    });
    for (const colorScheme of ['dark', 'light'] as const) {
      await page.emulateMedia({ colorScheme });
      // The page receives the change with its next frame, which a busy machine delays.
      await page.screenshot({ clip: { x: 0, y: 0, width: 1, height: 1 } });
      await page.waitForTimeout(LAYOUT_DELAY_MS);
      const fileName = `${name}.${viewport.width}.${colorScheme}.png`;
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        animations: 'disabled',
      });
    }
  }
}
