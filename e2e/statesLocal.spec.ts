import { createNamedMember } from './support/community';
import { failReads, holdReads, restoreReadsOnNextPress } from './support/fakes';
import { expect, test } from './support/fixtures';
import { expectLocalRecovery, expectRetryToLoad } from './support/localStates';
import { createEntry } from './support/mental';
import type { Phone } from './support/Phone';
import { captureScreen } from './support/screenshots';
import { saveBenchWorkout } from './support/training';

type Name = string | RegExp;

type LocalScreen = [
  screenshotName: string,
  /** Matches the statement or the parameters of the read that fills the screen. */
  readPattern: string,
  /** The buttons that lead from the tab to the screen. */
  buttonNames: Name[],
  /** Appears only once the read has succeeded. */
  loadedText: Name,
];

/** Screens that read when they open. A launch is slow, so those of one tab share it. */
const SCREENS_BY_TAB: Record<string, LocalScreen[]> = {
  Today: [
    ['insights', 'pillar_days', [/Insights/], 'Best streaks'],
    ['day', 'spirit_practices', [/Insights/, /^Today: /], 'Nothing here yet'],
  ],
  Physical: [
    ['workout-history', 'FROM workouts', ['All workouts'], 'History'],
    ['workout', 'FROM workouts', [/^Chest .* kg/], 'Bench press'],
    ['records', 'performances', ['Records'], 'Bench press'],
    ['exercise', 'performances', ['Exercises', /^Arnold press/], 'Not logged yet'],
    ['body-metrics', 'body_metrics', ['Body'], 'No measurements yet'],
    ['stored-photos', 'cache photos', ['Photos'], 'No photos yet'],
  ],
  Mental: [
    ['editor', 'stored_values', ['New entry'], 'Save'],
    ['entry', 'journal_entries', [/Slow morning/], 'Edit'],
  ],
  Spirit: [['practice-history', 'spirit_practices', [/^History/], 'No sessions yet']],
  Community: [['new-post', 'draft post/text', ['Share how today went'], 'Post']],
};

/** Screens whose read the tabs make first, so that it has to be held from a launch. */
const LAUNCH_SCREENS_BY_TAB: Record<string, LocalScreen[]> = {
  Today: [
    ['today', 'pillar_days', [], 'A fresh day'],
    ['check-in', 'check_ins', [/Check in/], 'How are you today?'],
    ['energy', 'recovery_days', [/^Today’s energy/], 'No readings yet'],
    ['integrations', 'healthConnection', ['Settings', /^Integrations/], 'Recovery and workouts'],
    ['heart-rate', 'pairedSensor', ['Settings', /^Integrations/, /Live heart/], 'Find a sensor'],
  ],
  Physical: [
    ['physical', 'FROM workouts', [], 'All workouts'],
    ['routines', 'routines', ['Routines'], 'No routines yet'],
  ],
  Mental: [
    ['journal', 'journal_entries', [], 'Slow morning'],
    ['journal-search', 'journal_entries', ['Search journal'], 'Slow morning'],
    ['journal-lock', 'isJournalLockEnabled', ['New entry'], 'Save'],
    ['mindset', 'prompt_id', [/^Mindset/], 'Next in Resilience'],
    ['weekly-check-in', 'weeklyCheckIn', [/^Weekly check-in/], 'Save check-in'],
  ],
  Spirit: [['downloads', 'audio_downloads', [/^Downloads/], 'Nothing downloaded']],
};

async function launchWithHistory(phone: Phone) {
  const member = await createNamedMember('Robin Vale');
  await saveBenchWorkout(member, { ageDays: 2, weightKg: 60 });
  await createEntry(member, 'Slow morning', 'Coffee on the steps.');
  await phone.launchAs(member);
  await phone.getByRole('button', /^Physical, not done/).waitFor();
}

for (const [tabName, screens] of Object.entries(SCREENS_BY_TAB)) {
  test(`${tabName}: a screen whose read fails recovers on Retry`, async ({ phone }) => {
    await launchWithHistory(phone);
    await phone.openTab(tabName);

    for (const [screenshotName, readPattern, buttonNames, loadedText] of screens) {
      await test.step(screenshotName, async () => {
        for (const [index, name] of buttonNames.entries()) {
          const button = phone.getByRole('button', name).first();
          if (index === buttonNames.length - 1) {
            await button.waitFor();
            await holdReads(phone, readPattern);
          }
          await button.click();
        }
        await expectLocalRecovery(phone, screenshotName, loadedText);
        for (let depth = buttonNames.length; depth > 0; depth--) {
          await phone.pressButton(/^(Back|Close)$/);
        }
      });
    }
  });
}

for (const [tabName, screens] of Object.entries(LAUNCH_SCREENS_BY_TAB)) {
  test(`${tabName}: a read that fails at launch recovers on Retry`, async ({ phone }) => {
    await launchWithHistory(phone);

    for (const [screenshotName, readPattern, buttonNames, loadedText] of screens) {
      await test.step(screenshotName, async () => {
        await phone.launchApp({ holdReads: readPattern });
        await phone.openTab(tabName);
        for (const name of buttonNames) {
          await phone.pressButton(name);
        }
        await expectLocalRecovery(phone, screenshotName, loadedText);
      });
    }
  });
}

for (const [screenshotName, buttonName, loadedText] of [
  ['preview', 'Generate', /^Warm-up/],
  ['challenge', /^Daily challenge/, 'Mark as done'],
] as const) {
  test(`the ${screenshotName} proposes nothing until today’s injuries are read`, async ({
    phone,
  }) => {
    await launchWithHistory(phone);
    await phone.launchApp({ holdReads: 'temporaryInjuries' });
    await phone.openTab('Physical');
    await failReads(phone);

    await phone.pressButton(buttonName);

    await expectRetryToLoad(phone, screenshotName, loadedText);
  });
}

test('a failed read of one part shows a banner until Retry succeeds', async ({ phone }) => {
  const banner = phone.getByText('Some records didn’t load.');
  await launchWithHistory(phone);
  await holdReads(phone, 'challenge_completions');
  await failReads(phone);

  await phone.openTab('Physical');
  await expect(banner).toBeVisible();
  await captureScreen(phone, 'states/partial-error');
  await restoreReadsOnNextPress(phone);
  await phone.pressButton('Retry loading records');

  await expect(banner).toBeHidden();
});
