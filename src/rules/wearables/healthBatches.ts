import type { HealthBatch, HealthSample } from '@/store/api/generated';

type Readings = Omit<HealthBatch, 'source'>;

/** Far enough below the server's limit to leave room for the rest of a sleep session. */
const SAMPLES_PER_BATCH = 1000;
const WORKOUTS_PER_BATCH = 200;

function splitList<Item>(items: readonly Item[], size: number): Item[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Adjacent samples with one `id` stay together, because a batch replaces what that `id` holds. */
function splitSamples(samples: readonly HealthSample[]): HealthSample[][] {
  const lists: HealthSample[][] = [];
  for (const sample of samples) {
    const list = lists.at(-1);
    if (list && (list.length < SAMPLES_PER_BATCH || list.at(-1)?.id === sample.id)) {
      list.push(sample);
    } else {
      lists.push([sample]);
    }
  }
  return lists;
}

/** Splits `changes` into requests that the server accepts. No changes give no request. */
export function splitIntoBatches(changes: Required<Readings>): Readings[] {
  return [
    ...splitSamples(changes.samples).map((samples) => ({ samples })),
    ...splitList(changes.deletedSampleIds, SAMPLES_PER_BATCH).map((deletedSampleIds) => ({
      deletedSampleIds,
    })),
    ...splitList(changes.workouts, WORKOUTS_PER_BATCH).map((workouts) => ({ workouts })),
  ];
}
