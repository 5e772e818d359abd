import { TABLES, type CollectionName, type RecordOf } from '@/database/records';
import { queryRecords } from '@/database/table';
import type { AuthSession } from '@/store/api/generated';
import { SessionManager } from '@/store/session/sessionManager';
import type { MemberStore } from '@/store/store';
import { requestSync } from '@/store/sync/synchronize';

import { createFakeServices } from './fakeServices';

/** The app without its screens: the real store, database and queue on a fake phone. */
export class TestDevice {
  private static readonly openDevices: TestDevice[] = [];

  readonly services = createFakeServices();
  sessionManager = new SessionManager(this.services);

  constructor() {
    TestDevice.openDevices.push(this);
  }

  /** Returns a new device in the member's time zone, signed in and synced. */
  static async createSignedIn(member: AuthSession): Promise<TestDevice> {
    const device = new TestDevice();
    device.services.localization.timeZone = member.user.timeZone;
    await device.signIn(member);
    return device;
  }

  static async closeAll(): Promise<void> {
    for (const device of TestDevice.openDevices.splice(0)) {
      await device.sessionManager.closeSession();
    }
  }

  get store(): MemberStore {
    const session = this.sessionManager.getState();
    if (session.status !== 'signedIn') {
      throw new Error(`session status must be signedIn, got ${session.status}`);
    }
    return session.store;
  }

  async signIn(member: AuthSession): Promise<void> {
    await this.sessionManager.signIn(member);
    await this.runSync();
  }

  runSync(): Promise<void> {
    return this.store.dispatch(requestSync());
  }

  /** Ends the session as termination would, and opens it again from storage. */
  async restartApp(): Promise<void> {
    await this.sessionManager.closeSession();
    await this.sessionManager.restoreSession();
  }

  /** Ends the process at once: no pending statement returns, and an open transaction rolls back. */
  terminateApp(): void {
    this.services.sqlite.abandonConnections();
    // This stops the session's timers. It never resolves if a statement was pending.
    void this.sessionManager.closeSession();
    this.sessionManager = new SessionManager(this.services);
  }

  listRecords<Name extends CollectionName>(collection: Name): Promise<RecordOf<Name>[]> {
    const query = `SELECT data FROM ${TABLES[collection].name} ORDER BY id`;
    return this.store.dispatch((_dispatch, _getState, { database }) =>
      database.runQuery((sql) => queryRecords<RecordOf<Name>>(sql, query)),
    );
  }
}
