import { expect } from '@playwright/test';

import type { Phone } from './Phone';

/** The highest rate that Chromium accepts. */
const MAX_PLAYBACK_RATE = 16;
const COMPLETION_TIMEOUT_MS = 90_000;

/** Speeds up every track that starts or resumes before the next restart of the app. */
export function raisePlaybackRate({ page }: Phone): Promise<void> {
  return page.evaluate((playbackRate) => {
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function (this: HTMLMediaElement) {
      this.playbackRate = playbackRate;
      return play.call(this);
    };
  }, MAX_PLAYBACK_RATE);
}

export async function openTitle(phone: Phone, kind: string, title: string): Promise<void> {
  await phone.openTab('Spirit');
  await phone.getByRole('radio', kind).click();
  await phone.pressButton(new RegExp(`^${title}`));
}

export async function playTitle(phone: Phone, kind: string, title: string): Promise<void> {
  await openTitle(phone, kind, title);
  await phone.pressButton('Begin');
}

export function waitForCompletion(phone: Phone): Promise<void> {
  return expect(phone.getByRole('heading', 'Practice complete')).toBeVisible({
    timeout: COMPLETION_TIMEOUT_MS,
  });
}

/** From any tab, plays a free title to its end and closes the result. */
export async function completeSpiritPillar(phone: Phone): Promise<void> {
  await raisePlaybackRate(phone);
  await playTitle(phone, 'Breathwork', 'Steady breath');
  await waitForCompletion(phone);
  await phone.pressButton('Done');
}

const getScrubber = (phone: Phone) => phone.getByRole('slider', 'Position');

async function getPositionSec(phone: Phone): Promise<number> {
  return Number(await getScrubber(phone).getAttribute('aria-valuenow'));
}

export function waitUntilPlayedPast(phone: Phone, positionSec: number): Promise<void> {
  return expect.poll(() => getPositionSec(phone)).toBeGreaterThan(positionSec);
}

export async function dragScrubberTo(phone: Phone, positionSec: number): Promise<void> {
  const scrubber = getScrubber(phone);
  const durationSec = Number(await scrubber.getAttribute('aria-valuemax'));
  const width = await scrubber.evaluate((element) => element.clientWidth);
  await scrubber.dragTo(scrubber, {
    sourcePosition: { x: 1, y: 20 },
    targetPosition: { x: (positionSec / durationSec) * width, y: 20 },
    steps: 5,
  });
}
