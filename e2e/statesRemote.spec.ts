import type { TestMember } from '@testing/testMember';

import { openShortcut } from './support/body';
import { savePost } from './support/community';
import { test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { expectRemoteRecovery, type RemoteScreen } from './support/remoteStates';
import { createTeam } from './support/teams';

const REMOTE_SCREENS: Record<string, RemoteScreen> = {
  feed: {
    pathPattern: /\/community\/posts$/,
    openScreen: (phone) => phone.openTab('Community'),
    loadedText: /^(Comment|\d+ comments?)$/,
  },
  comments: {
    pathPattern: /\/comments$/,
    openScreen: openOwnPost,
    loadedText: 'No comments yet',
  },
  teams: {
    pathPattern: /\/teams$/,
    openScreen: (phone, member) => openTeams(phone, member, 0),
    loadedText: 'Practise together',
  },
  'team-challenge': {
    pathPattern: /\/leaderboard$/,
    openScreen: (phone, member) => openTeams(phone, member, 1),
    loadedText: 'Full leaderboard',
  },
  leaderboard: {
    pathPattern: /\/leaderboard$/,
    async openScreen(phone, member) {
      await openTeams(phone, member, 2);
      await phone.pressButton(/^Office reset/);
    },
    loadedText: /^Workouts · 2 people/,
  },
  badges: {
    pathPattern: /\/badges$/,
    openScreen: (phone) => openSetting(phone, /^Badges/),
    loadedText: 'Next up',
  },
  inbox: {
    pathPattern: /\/notifications$/,
    openScreen: (phone) => phone.pressButton('Inbox'),
    loadedText: 'Nothing new',
  },
  blocked: {
    pathPattern: /\/community\/blocks$/,
    openScreen: (phone) => openSetting(phone, /^Blocked members/),
    loadedText: 'Nobody is blocked',
  },
  photos: {
    pathPattern: /\/photos$/,
    openScreen: (phone) => openShortcut(phone, 'Photos'),
    loadedText: 'No photos yet',
  },
  imports: {
    pathPattern: /\/imports$/,
    openScreen: (phone) => openSetting(phone, /^Import workouts/),
  },
};

/** The feed holds only this post, so that the posts of other flows cannot push it out of view. */
async function openOwnPost(phone: Phone, member: TestMember) {
  const items = [await savePost(member, 'An easy week.')];
  await phone.page.route(/\/community\/posts\??$/, (route) => route.fulfill({ json: { items } }));
  await phone.openTab('Community');
  await phone.pressButton('Comment, 0 comments');
}

async function openTeams(phone: Phone, member: TestMember, teamCount: number) {
  for (let index = 0; index < teamCount; index++) {
    await member.sendRequest('POST', '/teams/join', { code: (await createTeam()).code });
  }
  await phone.openTab('Community');
  await phone.getByRole('radio', 'Teams').click();
}

async function openSetting(phone: Phone, name: RegExp) {
  await phone.pressButton('Settings');
  await phone.pressButton(name);
}

for (const [name, screen] of Object.entries(REMOTE_SCREENS)) {
  test(`${name}: a screen whose request fails recovers on Retry`, ({ phone }) =>
    expectRemoteRecovery(phone, name, screen));
}
