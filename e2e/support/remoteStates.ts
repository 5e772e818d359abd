import { EventEmitter, once } from 'node:events';

import type { MemberOptions, TestMember } from '@testing/testMember';

import { createNamedMember } from './community';
import { expect } from './fixtures';
import type { Phone } from './Phone';
import { captureScreen } from './screenshots';

export interface RemoteScreen {
  /** Matches the paths of the requests that fill the screen. */
  pathPattern: RegExp;
  memberOptions?: MemberOptions;
  openScreen: (phone: Phone, member: TestMember) => Promise<void>;
  /** Appears only once the requests have succeeded. */
  loadedText?: string | RegExp;
}

/** Holds each request whose path matches `pathPattern`, until `failRequests` answers it with 503. */
async function holdRequests({ page }: Phone, pathPattern: RegExp) {
  const failureEmitter = new EventEmitter();
  const failure = once(failureEmitter, 'fail');
  const matchesUrl = ({ pathname }: URL) => pathPattern.test(pathname);
  await page.route(matchesUrl, async (route) => {
    await failure;
    await route.fulfill({ status: 503, json: { status: 503, code: 'unavailable' } });
  });
  return {
    failRequests: () => failureEmitter.emit('fail'),
    restoreRequests: () => page.unroute(matchesUrl),
  };
}

/** Opens `screen` as a new member: a skeleton, then the error, then the content on Retry. */
export async function expectRemoteRecovery(phone: Phone, name: string, screen: RemoteScreen) {
  const skeleton = phone.getByRole('progressbar', 'Loading');
  const errorMessage = phone.getByText(/Tercet is unavailable just now/);
  // A live event from another flow would refetch the screen before Retry does.
  await phone.page.routeWebSocket(/\/live/, () => undefined);
  const { failRequests, restoreRequests } = await holdRequests(phone, screen.pathPattern);
  const member = await createNamedMember('Robin Vale', screen.memberOptions);
  await phone.launchAs(member);

  await screen.openScreen(phone, member);
  await expect(skeleton).toBeVisible();
  await captureScreen(phone, `states/${name}-loading`, skeleton.first());

  failRequests();
  await expect(errorMessage).toBeVisible();
  await captureScreen(phone, `states/${name}-error`, errorMessage);

  await restoreRequests();
  await phone.pressButton('Retry');
  await expect(skeleton.or(errorMessage)).toHaveCount(0);
  if (screen.loadedText) {
    await expect(phone.getByText(screen.loadedText).first()).toBeVisible();
  }
}
