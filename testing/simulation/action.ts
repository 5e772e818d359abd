import type { CollectionName, RecordOf } from '@/database/records';
import type { AppDispatch } from '@/store/store';

import type { Write } from './Model';
import type { SeededRandom } from './SeededRandom';

export interface ActionContext {
  dispatch: AppDispatch;
  random: SeededRandom;
  /** Returns the id that the app will create after `offset` others. */
  predictId(offset: number): string;
  uniqueText: string;
  uniqueWeightKg: number;
  /** Draws from the newest few, so that the two devices often change the same record. */
  drawRecord<Name extends CollectionName>(collection: Name): Promise<RecordOf<Name> | undefined>;
  /** Tells the model about a write. Call it before the write can commit. */
  declareWrite(write: Write): void;
}

/** One action of a member. It resolves when the screen would call it saved. */
export type Action = (context: ActionContext) => Promise<unknown>;
