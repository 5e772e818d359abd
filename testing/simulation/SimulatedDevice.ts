import { setImmediate as waitForEventLoop } from 'node:timers/promises';

import { TABLES, type CollectionName, type RecordOf } from '@/database/records';
import { queryRecords } from '@/database/table';
import { discardRejectedRecord } from '@/store/sync/localWrite';

import type { TestDevice } from '../TestDevice';
import type { Action } from './action';
import { FaultyNetwork } from './FaultyNetwork';
import type { Model, Write } from './Model';
import { SeededRandom } from './SeededRandom';

const RECENT_RECORD_COUNT = 5;
/** Enough to reach past a save, into the transactions of its sync. */
const MAX_STATEMENTS_BEFORE_TERMINATION = 50;

/** A device whose network and process fail. */
export class SimulatedDevice {
  readonly network: FaultyNetwork;
  private readonly random: SeededRandom;
  private createdIdCount = 0;
  private isTerminated = false;
  private handleTermination: () => void = () => undefined;

  constructor(
    readonly device: TestDevice,
    private readonly deviceIndex: number,
    seed: string,
    private readonly countFault: (name: string) => void,
  ) {
    this.random = new SeededRandom(`${seed}/device/${deviceIndex}`);
    this.network = new FaultyNetwork(new SeededRandom(`${seed}/network/${deviceIndex}`), {
      countFault,
      terminateApp: () => this.terminateApp(),
    });
    device.services.connectivity.interceptor = this.network.intercept;
    device.services.createUuid = () => this.formatId(this.createdIdCount++);
  }

  /** Runs `action`, and tells `model` its writes and whether the app reported them as saved. */
  async runAction(action: Action, operationIndex: number, model: Model): Promise<void> {
    const writes: Write[] = [];
    const isSaved = await this.runUntilTerminated(() =>
      action({
        dispatch: this.device.store.dispatch,
        random: this.random,
        uniqueText: `Text ${operationIndex}`,
        uniqueWeightKg: 20 + operationIndex / 1_000,
        predictId: (offset) => this.formatId(this.createdIdCount + offset),
        drawRecord: (collection) => this.drawRecord(collection),
        declareWrite: (write) => writes.push(write),
      }),
    );
    writes.forEach((write) =>
      model.recordWrite({ ...write, deviceIndex: this.deviceIndex, isSaved }),
    );
  }

  runSync(): Promise<boolean> {
    return this.runUntilTerminated(() => this.device.runSync());
  }

  /** Terminates the app before one of its next SQL statements, within a transaction or between two. */
  scheduleTermination(): void {
    let remainingCount = this.random.drawInteger(MAX_STATEMENTS_BEFORE_TERMINATION);
    this.device.services.sqlite.onStatement = () => {
      if (remainingCount-- === 0) {
        this.countFault('terminationAtStatement');
        this.terminateApp();
      }
    };
  }

  /** Ends the faults and syncs. It discards the changes to records that the other device deleted. */
  async drainQueue(): Promise<void> {
    this.network.isEnabled = false;
    this.device.services.sqlite.onStatement = null;
    this.device.services.connectivity.setOffline(false);
    await this.network.deliverDelayedRequests();
    // A fault that is already in flight can still end the first sync.
    await this.runSync();
    await this.runSync();
    for (const record of this.device.store.getState().sync.unsyncedRecords) {
      if (record.rejection?.code !== 'recordDeleted') {
        throw new Error(`device ${this.deviceIndex} did not sync ${JSON.stringify(record)}`);
      }
      await this.device.store.dispatch(discardRejectedRecord(record));
    }
  }

  /** Launches the app if necessary, and resolves to false when it is terminated before `task` ends. */
  private async runUntilTerminated(task: () => Promise<unknown>): Promise<boolean> {
    // From a new turn of the event loop, no response arrives between an action's read and its write.
    await waitForEventLoop();
    if (this.isTerminated) {
      this.device.services.sqlite.onStatement = null;
      await this.device.sessionManager.restoreSession();
      this.isTerminated = false;
    }
    return new Promise((resolve, reject) => {
      this.handleTermination = () => resolve(false);
      task().then(() => resolve(true), reject);
    });
  }

  private terminateApp(): void {
    this.isTerminated = true;
    this.device.terminateApp();
    this.handleTermination();
  }

  private async drawRecord<Name extends CollectionName>(collection: Name) {
    const query = `SELECT data FROM ${TABLES[collection].name} ORDER BY rowid DESC LIMIT ?`;
    const records = await this.device.store.dispatch((_dispatch, _getState, { database }) =>
      database.runQuery((sql) => queryRecords<RecordOf<Name>>(sql, query, [RECENT_RECORD_COUNT])),
    );
    return records.length > 0 ? this.random.drawItem(records) : undefined;
  }

  private formatId(idIndex: number) {
    return `0000000${this.deviceIndex}-0000-4000-8000-${String(idIndex).padStart(12, '0')}` as const;
  }
}
