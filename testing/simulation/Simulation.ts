import { setTimeout as sleep } from 'node:timers/promises';

import type { ApiServer } from '../apiServer';
import { TestDevice } from '../TestDevice';
import { createSession, createTestMember } from '../testMember';
import { listCells } from './cells';
import { Model } from './Model';
import { RECORD_ACTIONS } from './recordActions';
import { SeededRandom } from './SeededRandom';
import { SimulatedDevice } from './SimulatedDevice';
import {
  fetchServerSnapshot,
  listUnmatchedRecords,
  readDeviceSnapshot,
  type Snapshot,
} from './snapshots';
import { WORKOUT_ACTIONS } from './workoutActions';

const ACTIONS = [...RECORD_ACTIONS, ...WORKOUT_ACTIONS];
/** A round ends with a check, before later edits can hide a loss. */
const ROUND_OPERATION_COUNT = 50;
const OUTAGE_OPERATION_COUNT = 3;

/** Returns a zone in which it is noon, so that a run stays within one check-in's date. */
function getNoonTimeZone(): string {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

/**
 * Drives one member's two devices against `server` under faults. `seed` fixes the sequences of
 * actions and faults; how they interleave depends on real response times.
 */
export class Simulation {
  readonly faultCounts: Record<string, number> = {};
  private readonly devices: SimulatedDevice[] = [];
  private readonly random: SeededRandom;
  private operationIndex = 0;

  constructor(
    private readonly server: ApiServer,
    private readonly seed: string,
  ) {
    this.random = new SeededRandom(seed);
  }

  /** Resolves to the violations of the first round that has any. */
  async runOperations(operationCount: number): Promise<string[]> {
    const member = await createTestMember({ profile: { timeZone: getNoonTimeZone() } });
    for (const deviceIndex of [0, 1]) {
      const device = await TestDevice.createSignedIn(await createSession(member));
      this.devices.push(new SimulatedDevice(device, deviceIndex, this.seed, this.countFault));
    }
    let snapshot = await fetchServerSnapshot(member.accessToken);
    let violations: string[] = [];
    while (this.operationIndex < operationCount && violations.length === 0) {
      const model = new Model(listCells(snapshot));
      await this.runRound(model);
      snapshot = await fetchServerSnapshot((await createSession(member)).accessToken);
      violations = [
        ...model.listViolations(listCells(snapshot)),
        ...(await this.listDisagreements(snapshot)),
      ];
    }
    return violations;
  }

  private readonly countFault = (name: string) => {
    this.faultCounts[name] = (this.faultCounts[name] ?? 0) + 1;
  };

  private async runRound(model: Model): Promise<void> {
    const countBeforeOutage =
      1 + this.random.drawInteger(ROUND_OPERATION_COUNT - OUTAGE_OPERATION_COUNT);
    this.devices.forEach(({ network }) => (network.isEnabled = true));
    await this.runActions(countBeforeOutage, model);
    // The delay moves the kill among the requests of the last save.
    await sleep(this.random.drawInteger(20));
    await this.server.killProcess();
    this.countFault('serverKill');
    await this.runActions(OUTAGE_OPERATION_COUNT, model);
    await this.server.startProcess();
    await this.runActions(
      ROUND_OPERATION_COUNT - OUTAGE_OPERATION_COUNT - countBeforeOutage,
      model,
    );
    await Promise.all(this.devices.map((device) => device.drainQueue()));
    await Promise.all(this.devices.map((device) => device.runSync()));
  }

  private async runActions(actionCount: number, model: Model): Promise<void> {
    const { random, devices } = this;
    for (let index = 0; index < actionCount; index++) {
      if (random.drawBoolean(50)) {
        await random.drawItem(devices).runSync();
      }
      const simulated = random.drawItem(devices);
      if (random.drawBoolean(15)) {
        simulated.device.services.connectivity.setOffline(random.drawBoolean(30));
        await simulated.network.deliverDelayedRequests();
      }
      if (random.drawBoolean(10)) {
        simulated.scheduleTermination();
      }
      await simulated.runAction(random.drawItem(ACTIONS), this.operationIndex++, model);
    }
  }

  private async listDisagreements(serverSnapshot: Snapshot): Promise<string[]> {
    const snapshots = await Promise.all(
      this.devices.map(({ device }) => readDeviceSnapshot(device)),
    );
    return snapshots.flatMap((snapshot, index) => [
      ...listUnmatchedRecords(snapshot, serverSnapshot).map(
        (record) => `only on device ${index}: ${record}`,
      ),
      ...listUnmatchedRecords(serverSnapshot, snapshot).map(
        (record) => `missing on device ${index}: ${record}`,
      ),
    ]);
  }
}
