import { execFileSync } from 'node:child_process';

import { ApiServer, RESTART_PORTS } from '@testing/apiServer';
import { createJournalEntry, editJournalEntry } from '@testing/journalEntries';
import { TestDevice } from '@testing/TestDevice';
import { createSession, createTestMember } from '@testing/testMember';

import { createContext } from '@/rules/training/testing/fixtures';
import { updateSet } from '@/rules/training/workoutEdits';

import { sendRequest } from '../api/sendRequest';
import { saveBodyMetric } from '../body/metrics';
import { saveCheckIn } from '../days/checkIns';
import { updateProfile } from '../member/profile';
import { BENCH_PLAN } from '../training/testing/benchWorkout';
import { startWorkout } from '../training/workouts';
import { editWorkout } from '../training/writeSession';

/** The set-up compiles the release binary. */
const SETUP_TIMEOUT_MS = 300_000;

describe('after the server is restored from a backup', () => {
  let server, serverPage, phoneEntries, unsyncedRecords;

  /** Syncs a change to each of several collections, and leaves one logged set in the queue. */
  async function writeAfterBackup(phone, entry) {
    const { dispatch } = phone.store;
    await dispatch(editJournalEntry(entry, { body: 'edited' }));
    await dispatch(createJournalEntry({ kind: 'journal', body: 'created' }));
    await dispatch(saveCheckIn({ kind: 'daily', mood: 4, energy: 3, soreness: 1 }));
    await dispatch(saveBodyMetric({ date: entry.localDate, weightKg: 70 }));
    await dispatch(updateProfile({ isWearableDataShared: false }));
    await dispatch(startWorkout(BENCH_PLAN, createContext()));
    await phone.runSync();
    phone.services.connectivity.setOffline(true);
    const [{ id, sets }] = await phone.listRecords('workouts');
    await dispatch(editWorkout(id, updateSet(sets[0].id, { done: true })));
  }

  /** Raises the restored server's revision past the phone's cursor. */
  async function writeOnAnotherDevice(member) {
    const tablet = await TestDevice.createSignedIn(await createSession(member));
    await tablet.store.dispatch(createJournalEntry({ kind: 'journal', body: 'other device' }));
    await tablet.runSync();
    for (let index = 0; index < 20; index++) {
      await tablet.store.dispatch(sendRequest({ method: 'PATCH', url: '/me', body: {} }));
    }
  }

  beforeAll(async () => {
    server = await ApiServer.create(RESTART_PORTS.restore);
    const member = await createTestMember();
    const phone = await TestDevice.createSignedIn(member);
    const createEntry = (body) =>
      phone.store.dispatch(createJournalEntry({ kind: 'journal', body }));
    await createEntry('unchanged');
    const entry = await createEntry('backed up');
    await phone.runSync();
    const backup = execFileSync('pg_dump', ['--format=custom', server.databaseUrl], {
      maxBuffer: Infinity,
    });
    await writeAfterBackup(phone, entry);

    await server.killProcess();
    execFileSync(
      'pg_restore',
      ['--clean', '--single-transaction', `--dbname=${server.databaseUrl}`],
      { input: backup },
    );
    execFileSync('go', ['-C', 'server', 'run', './cmd/tercet', 'finish-restore'], {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
    });
    await server.startProcess();
    await writeOnAnotherDevice(member);
    phone.services.connectivity.setOffline(false);
    await phone.runSync();
    await phone.signIn(await createSession(member));

    serverPage = (await phone.store.dispatch(sendRequest({ url: '/sync' }))).body;
    phoneEntries = await phone.listRecords('journalEntries');
    ({ unsyncedRecords } = phone.store.getState().sync);
  }, SETUP_TIMEOUT_MS);
  afterAll(() => server.close());

  test('the server gets back every journal text once', () => {
    const bodies = serverPage.records.journalEntries.map(({ body }) => body).sort();
    expect(bodies).toEqual(['backed up', 'created', 'edited', 'other device', 'unchanged']);
  });

  test('the server gets back the other synced records', () => {
    expect(serverPage.records).toMatchObject({
      checkIns: [{ mood: 4 }],
      bodyMetrics: [{ weightKg: 70 }],
    });
  });

  test('the server gets back the profile', () => {
    expect(serverPage.user.isWearableDataShared).toBe(false);
  });

  test('a pending workout keeps the sets that had already synced', () => {
    expect(serverPage.records.workouts[0].sets.map(({ done }) => done)).toEqual([
      true,
      false,
      false,
    ]);
  });

  test('the phone receives a write whose revision is below its old cursor', () => {
    expect(phoneEntries.map(({ body }) => body)).toContain('other device');
  });

  test('nothing stays pending or rejected', () => {
    expect(unsyncedRecords).toEqual([]);
  });
});
