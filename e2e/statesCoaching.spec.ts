import { sendConciergeMessage } from '@testing/coaching';
import type { TestMember } from '@testing/testMember';

import { openCoaching, openConcierge, openDashboard, prepareVideo } from './support/coaching';
import { createNamedMember } from './support/community';
import { test } from './support/fixtures';
import type { Phone } from './support/Phone';
import { expectRemoteRecovery, type RemoteScreen } from './support/remoteStates';
import { saveBenchWorkout } from './support/training';

const COACHING_SCREENS: Record<string, RemoteScreen> = {
  coaching: {
    pathPattern: /(\/coaching|\/form-videos)$/,
    memberOptions: { tier: 'elite' },
    openScreen: openCoaching,
    loadedText: 'No videos yet',
  },
  concierge: {
    pathPattern: /\/concierge\/messages$/,
    memberOptions: { tier: 'elite' },
    openScreen: openConcierge,
    loadedText: 'Ask at any hour',
  },
  dashboard: {
    pathPattern: /\/coach\/members$/,
    memberOptions: { role: 'coach' },
    openScreen: openDashboard,
    loadedText: 'Escalations',
  },
  escalations: defineQueue(/\/coach\/escalations$/, / Escalations?$/),
  videos: defineQueue(/\/coach\/form-videos$/, / Videos?$/),
  reports: defineQueue(/\/coach\/reports$/, / Reports?$/),
  'coached-member': {
    pathPattern: /\/coach\/members\/[^/]+$/,
    memberOptions: { role: 'coach' },
    async openScreen(phone, coach) {
      await assignMember(coach);
      await openCoachedMember(phone);
    },
    loadedText: 'Injuries',
  },
  'coached-workout': {
    pathPattern: /\/coach\/members\/[^/]+\/workouts\/[^/]+$/,
    memberOptions: { role: 'coach' },
    async openScreen(phone, coach) {
      await saveBenchWorkout(await assignMember(coach), { ageDays: 1, weightKg: 60 });
      await openCoachedMember(phone);
      await phone.getByRole('radio', 'Workouts').click();
      await phone.pressButton(/ · Strength/);
    },
    loadedText: 'Bench press',
  },
  escalation: {
    pathPattern: /\/coach\/escalations\/[^/]+$/,
    memberOptions: { role: 'coach' },
    async openScreen(phone, coach) {
      await sendConciergeMessage(await assignMember(coach), 'I have chest pain');
      await openDashboard(phone);
      await phone.pressButton(/ Escalations?$/);
      await phone.pressButton(/^Inés Duarte.*chest pain/);
    },
    loadedText: 'Resolve',
  },
  'form-video': {
    pathPattern: /^\/form-videos\/[^/]+$/,
    memberOptions: { tier: 'elite' },
    async openScreen(phone) {
      await sendVideo(phone);
      await phone.getByText('Pending').click();
    },
    loadedText: /^No feedback yet/,
  },
};

function assignMember(coach: TestMember) {
  return createNamedMember('Inés Duarte', { tier: 'elite', coachId: coach.user.id });
}

async function sendVideo(phone: Phone) {
  await openCoaching(phone);
  await prepareVideo(phone);
  await phone.pressButton('Send to coach');
  await phone.getByText('Pending').waitFor();
}

async function openCoachedMember(phone: Phone) {
  await openDashboard(phone);
  await phone.pressButton(/^Inés Duarte/);
}

function defineQueue(pathPattern: RegExp, tileName: RegExp): RemoteScreen {
  return {
    pathPattern,
    memberOptions: { role: 'coach' },
    async openScreen(phone) {
      await openDashboard(phone);
      await phone.pressButton(tileName);
    },
    loadedText: /^(All caught up|\d+ open)$/,
  };
}

for (const [name, screen] of Object.entries(COACHING_SCREENS)) {
  test(`${name}: a screen whose request fails recovers on Retry`, ({ phone }) =>
    expectRemoteRecovery(phone, name, screen));
}

test('video-review: a screen whose request fails recovers on Retry', ({
  phone,
  otherPhone: memberPhone,
}) =>
  expectRemoteRecovery(phone, 'video-review', {
    pathPattern: /\/coach\/form-videos\/[^/]+$/,
    memberOptions: { role: 'coach' },
    async openScreen(coachPhone, coach) {
      await memberPhone.launchAs(await assignMember(coach));
      await sendVideo(memberPhone);
      await openDashboard(coachPhone);
      await coachPhone.pressButton(/ Videos?$/);
      await coachPhone.pressButton(/Back squat Inés Duarte/i);
    },
    loadedText: 'Send feedback',
  }));
