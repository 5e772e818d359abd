import { EventEmitter, once } from 'node:events';

import type { MemberOptions, TestMember } from '@testing/testMember';

import { openShortcut } from './support/body';
import { openCoaching, openConcierge, openDashboard } from './support/coaching';
import { createNamedMember, savePost } from './support/community';
import { expect, test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';

interface RemoteScreen {
  /** The paths of the requests that fill the screen. */
  paths: string[];
  memberOptions?: MemberOptions;
  openScreen: (phone: Phone, member: TestMember) => Promise<void>;
  /** Appears only once the requests have succeeded. */
  loadedText?: string | RegExp;
}

const REMOTE_SCREENS: Record<string, RemoteScreen> = {
  feed: {
    paths: ['/community/posts'],
    openScreen: (phone) => phone.openTab('Community'),
    loadedText: /^(Comment|\d+ comments?)$/,
  },
  comments: {
    paths: ['/comments'],
    openScreen: openOwnPost,
    loadedText: 'No comments yet',
  },
  teams: {
    paths: ['/teams'],
    async openScreen(phone) {
      await phone.openTab('Community');
      await phone.getByRole('radio', 'Teams').click();
    },
    loadedText: 'Practise together',
  },
  badges: {
    paths: ['/badges'],
    openScreen: (phone) => openSetting(phone, /^Badges/),
    loadedText: 'Next up',
  },
  inbox: {
    paths: ['/notifications'],
    openScreen: (phone) => phone.pressButton('Inbox'),
    loadedText: 'Nothing new',
  },
  blocked: {
    paths: ['/community/blocks'],
    openScreen: (phone) => openSetting(phone, /^Blocked members/),
    loadedText: 'Nobody is blocked',
  },
  photos: {
    paths: ['/photos'],
    openScreen: (phone) => openShortcut(phone, 'Photos'),
    loadedText: 'No photos yet',
  },
  imports: { paths: ['/imports'], openScreen: (phone) => openSetting(phone, /^Import workouts/) },
  coaching: {
    paths: ['/coaching', '/form-videos'],
    memberOptions: { tier: 'elite' },
    openScreen: openCoaching,
    loadedText: 'No videos yet',
  },
  concierge: {
    paths: ['/concierge/messages'],
    memberOptions: { tier: 'elite' },
    openScreen: openConcierge,
    loadedText: 'Ask at any hour',
  },
  dashboard: {
    paths: ['/coach/members'],
    memberOptions: { role: 'coach' },
    openScreen: openDashboard,
    loadedText: 'Escalations',
  },
  escalations: defineQueue('/coach/escalations', / Escalations$/),
  videos: defineQueue('/coach/form-videos', / Videos$/),
  reports: defineQueue('/coach/reports', / Reports$/),
};

function defineQueue(path: string, tileName: RegExp): RemoteScreen {
  return {
    paths: [path],
    memberOptions: { role: 'coach' },
    async openScreen(phone) {
      await openDashboard(phone);
      await phone.pressButton(tileName);
    },
    loadedText: /^(All caught up|\d+ open)$/,
  };
}

/** The feed holds only this post, so that the posts of other flows cannot push it out of view. */
async function openOwnPost(phone: Phone, member: TestMember) {
  const items = [await savePost(member, 'An easy week.')];
  await phone.page.route(/\/community\/posts\??$/, (route) => route.fulfill({ json: { items } }));
  await phone.openTab('Community');
  await phone.pressButton('Comment, 0 comments');
}

async function openSetting(phone: Phone, name: RegExp) {
  await phone.pressButton('Settings');
  await phone.pressButton(name);
}

/** Holds each request whose path ends in one of `paths`, until `failRequests` answers it with 503. */
async function holdRequests({ page }: Phone, paths: string[]) {
  const gate = new EventEmitter();
  const failure = once(gate, 'fail');
  const matchesUrl = ({ pathname }: URL) => paths.some((path) => pathname.endsWith(path));
  await page.route(matchesUrl, async (route) => {
    await failure;
    await route.fulfill({ status: 503, json: { status: 503, code: 'unavailable' } });
  });
  return { failRequests: () => gate.emit('fail'), restoreRequests: () => page.unroute(matchesUrl) };
}

for (const [name, screen] of Object.entries(REMOTE_SCREENS)) {
  test(`${name}: a skeleton gives way to the error, and Retry recovers`, async ({ phone }) => {
    const skeleton = phone.getByRole('progressbar', 'Loading');
    const errorMessage = phone.getByText(/Tercet is unavailable just now/);
    // A live event from another flow would refetch the screen before Retry does.
    await phone.page.routeWebSocket(/\/live/, () => undefined);
    const { failRequests, restoreRequests } = await holdRequests(phone, screen.paths);
    const member = await createNamedMember('Robin Vale', screen.memberOptions);
    await phone.launchAs(member);

    await screen.openScreen(phone, member);
    await expect(skeleton).toBeVisible();
    await captureScreen(phone, `states/${name}-loading`);

    failRequests();
    await expect(errorMessage).toBeVisible();
    await captureScreen(phone, `states/${name}-error`);

    await restoreRequests();
    await phone.pressButton('Retry');
    await expect(skeleton.or(errorMessage)).toHaveCount(0);
    if (screen.loadedText) {
      await expect(phone.getByText(screen.loadedText).first()).toBeVisible();
    }
  });
}
