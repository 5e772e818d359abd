import { COLLECTION_NAMES, type CollectionName, type RecordOf } from '@/database/records';
import { listPageChanges, type Change } from '@/database/sync/changePages';
import type { ChangePage } from '@/store/api/generated';

import type { TestDevice } from '../TestDevice';
import { getApiUrl, nodeFetch } from '../testMember';

/** Every record of the server or of a device. */
export type Snapshot = { [Name in CollectionName]: RecordOf<Name>[] };

async function buildSnapshot(
  listRecords: (collection: CollectionName) => Promise<object[]> | object[],
) {
  const entries = COLLECTION_NAMES.map(async (name) => [name, await listRecords(name)] as const);
  return Object.fromEntries(await Promise.all(entries)) as Snapshot;
}

export function readDeviceSnapshot(device: TestDevice): Promise<Snapshot> {
  return buildSnapshot((collection) => device.listRecords(collection));
}

export async function fetchServerSnapshot(accessToken: string): Promise<Snapshot> {
  const changes: Change[] = [];
  let page: ChangePage | undefined;
  do {
    const response = await nodeFetch(`${getApiUrl()}/sync?cursor=${page?.cursor ?? 0}`, {
      headers: { Authorization: `Bearer ${accessToken}` },
    });
    page = (await response.json()) as ChangePage;
    changes.push(...listPageChanges(page));
  } while (page.hasMore);
  const snapshot = await buildSnapshot((name) =>
    changes.flatMap(({ collection, record }) => (collection === name && record ? [record] : [])),
  );
  // Every page repeats the user.
  return { ...snapshot, users: [page.user] };
}

/** Lists the records of `snapshot` that `other` lacks or holds in another version. */
export function listUnmatchedRecords(snapshot: Snapshot, other: Snapshot): string[] {
  const serializeRecords = (source: Snapshot) =>
    Object.values(source).flatMap((records) => records.map((record) => JSON.stringify(record)));
  const otherRecords = new Set(serializeRecords(other));
  return serializeRecords(snapshot).filter((record) => !otherRecords.has(record));
}
