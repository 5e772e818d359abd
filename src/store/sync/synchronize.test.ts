import { createJournalEntry, editJournalEntry } from '@testing/journalEntries';
import { createProblemResponse } from '@testing/responses';
import { TestDevice } from '@testing/TestDevice';
import { createTestMember } from '@testing/testMember';

import { saveCheckIn } from '../days/checkIns';
import { deleteJournalEntry } from '../journal/entries';
import { discardRejectedRecord } from './localWrite';

let member;
let phone;

beforeEach(async () => {
  member = await createTestMember();
  phone = await TestDevice.createSignedIn(member);
});

const createEntry = (device, body) =>
  device.store.dispatch(createJournalEntry({ kind: 'journal', body }));

const editEntry = (device, entry, body) => device.store.dispatch(editJournalEntry(entry, { body }));

async function createSyncedEntry(body) {
  await createEntry(phone, body);
  await phone.runSync();
  return (await phone.listRecords('journalEntries'))[0];
}

const getBodies = (entries) => entries.map((entry) => entry.body).sort();
const listLocalBodies = async (device) => getBodies(await device.listRecords('journalEntries'));
const listServerBodies = async () => getBodies((await member.sendRequest('GET', '/journal')).items);

/** Hands the requests whose body contains `text` to `respond`. */
function interceptRequests(text, respond) {
  phone.services.connectivity.interceptor = async (request, forwardRequest) =>
    (await request.clone().text()).includes(text) ? respond(forwardRequest) : forwardRequest();
}

async function syncWithoutFaults() {
  phone.services.connectivity.interceptor = null;
  phone.services.connectivity.setOffline(false);
  await phone.runSync();
}

async function dropResponse(forwardRequest) {
  await forwardRequest();
  throw new TypeError('Network request failed');
}

describe('the queue', () => {
  test('keeps an offline write across a restart', async () => {
    phone.services.connectivity.setOffline(true);
    await createEntry(phone, 'offline');

    await phone.restartApp();
    await syncWithoutFaults();

    expect(await listServerBodies()).toEqual(['offline']);
  });

  test('makes no copy when an entry is edited after its response was lost', async () => {
    interceptRequests('first', dropResponse);
    const entry = await createSyncedEntry('first');

    await editEntry(phone, entry, 'second');
    await syncWithoutFaults();

    expect(await listServerBodies()).toEqual(['second']);
  });

  test.each([
    [500, 'internal'],
    [429, 'rateLimited'],
  ])('retries after any number of %d responses', async (status, code) => {
    interceptRequests('retried', () => createProblemResponse(status, code));
    await createEntry(phone, 'retried');
    for (let attempt = 0; attempt < 8; attempt++) {
      await phone.runSync();
    }

    await syncWithoutFaults();

    expect(await listServerBodies()).toEqual(['retried']);
  });

  test.each([200, 403])('retries when a captive portal answers %d', async (status) => {
    interceptRequests('retried', async () => new Response('{}', { status }));
    await createSyncedEntry('retried');

    await syncWithoutFaults();

    expect(await listServerBodies()).toEqual(['retried']);
  });

  test('retries a deletion when a captive portal answers an empty 200', async () => {
    const entry = await createSyncedEntry('first');
    phone.services.connectivity.interceptor = async (request, forwardRequest) =>
      request.method === 'DELETE' ? new Response() : forwardRequest();
    await phone.store.dispatch(deleteJournalEntry(entry.id));
    await phone.runSync();

    await syncWithoutFaults();

    expect(await listServerBodies()).toEqual([]);
  });

  test('sends other records while one keeps failing', async () => {
    interceptRequests('failing', () => createProblemResponse(500, 'internal'));
    await createEntry(phone, 'failing');

    await createSyncedEntry('independent');

    expect(await listServerBodies()).toEqual(['independent']);
  });

  test('empties when a record is deleted before its first sync', async () => {
    phone.services.connectivity.setOffline(true);
    const entry = await createEntry(phone, 'deleted');
    await phone.store.dispatch(deleteJournalEntry(entry.id));

    await syncWithoutFaults();

    expect(phone.store.getState().sync.unsyncedRecords).toEqual([]);
  });
});

describe('a rejected edit', () => {
  let entry;

  beforeEach(async () => {
    entry = await createSyncedEntry('accepted');
    interceptRequests('rejected', () => createProblemResponse(400, 'invalidRequest'));
    await editEntry(phone, entry, 'rejected');
    await phone.runSync();
  });

  test('keeps its content and carries the reason', async () => {
    expect(await listLocalBodies(phone)).toEqual(['rejected']);
    expect(phone.store.getState().sync.unsyncedRecords).toMatchObject([
      { recordId: entry.id, rejection: { code: 'invalidRequest' } },
    ]);
  });

  test('is not sent again', async () => {
    await syncWithoutFaults();

    expect(await listServerBodies()).toEqual(['accepted']);
  });

  test('syncs once it is corrected', async () => {
    await editEntry(phone, { ...entry, body: 'rejected' }, 'corrected');
    await phone.runSync();

    expect(await listServerBodies()).toEqual(['corrected']);
  });

  test('gives way to the server’s version when it is discarded', async () => {
    await phone.store.dispatch(
      discardRejectedRecord({ collection: 'journalEntries', recordId: entry.id }),
    );

    expect(await listLocalBodies(phone)).toEqual(['accepted']);
  });
});

describe('with a second device', () => {
  let entry;
  let tablet;

  beforeEach(async () => {
    entry = await createSyncedEntry('original');
    tablet = await TestDevice.createSignedIn(member);
  });

  async function editOnBothDevices() {
    interceptRequests('phone', () => createProblemResponse(503, 'unavailable'));
    await editEntry(phone, entry, 'phone');
    await editEntry(tablet, entry, 'tablet');
    await tablet.runSync();
  }

  test('a pull does not overwrite a pending edit', async () => {
    await editOnBothDevices();

    await phone.runSync();

    expect(await listLocalBodies(phone)).toEqual(['phone']);
  });

  test('conflicting edits both survive', async () => {
    await editOnBothDevices();
    await phone.runSync();

    await syncWithoutFaults();

    expect(await listLocalBodies(phone)).toEqual(['phone', 'tablet']);
  });

  test('an edit that arrives while the editor is open survives', async () => {
    await editEntry(tablet, entry, 'tablet');
    await tablet.runSync();
    await phone.runSync();

    await editEntry(phone, entry, 'phone');
    await phone.runSync();

    expect(await listLocalBodies(phone)).toEqual(['phone', 'tablet']);
  });

  test('a deletion arrives', async () => {
    await tablet.store.dispatch(deleteJournalEntry(entry.id));
    await tablet.runSync();

    await phone.runSync();

    expect(await listLocalBodies(phone)).toEqual([]);
  });

  test('two check-ins on one date become one', async () => {
    const answers = { kind: 'daily', energy: 3, soreness: 1 };
    phone.services.connectivity.setOffline(true);
    await phone.store.dispatch(saveCheckIn({ ...answers, mood: 5 }));
    await tablet.store.dispatch(saveCheckIn({ ...answers, mood: 2 }));
    await tablet.runSync();

    await syncWithoutFaults();

    expect(await phone.listRecords('checkIns')).toMatchObject([{ mood: 5 }]);
  });
});
