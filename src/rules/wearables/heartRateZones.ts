import { z } from 'zod';

import type { HeartRateSummary, User } from '@/store/api/generated';

import { parseInteger } from '../decimal';

export const ZONES = [1, 2, 3, 4, 5] as const;
export type Zone = (typeof ZONES)[number];

/** The milliseconds spent at each rate. Zones follow from it under any maximum heart rate. */
export type HeartRateHistogram = Record<number, number>;

const DEFAULT_MAX_HEART_RATE_BPM = 190;
const MAX_HEART_RATE_RANGE = { min: 100, max: 230 };
const ZONE_START_PERCENTS: Record<Zone, number> = { 1: 0, 2: 60, 3: 70, 4: 80, 5: 90 };

export function getMaxHeartRate(user: Pick<User, 'maxHeartRate'>): number {
  return user.maxHeartRate ?? DEFAULT_MAX_HEART_RATE_BPM;
}

function getZoneStartBpm(zone: Zone, maxHeartRate: number): number {
  return Math.ceil((maxHeartRate * ZONE_START_PERCENTS[zone]) / 100);
}

export function getZone(bpm: number, maxHeartRate: number): Zone {
  return ZONES.filter((zone) => bpm >= getZoneStartBpm(zone, maxHeartRate)).at(-1) ?? 1;
}

/** Formats the rates of `zone`: `Under 114`, `114–132` or `171+`. */
export function formatZoneRange(zone: Zone, maxHeartRate: number): string {
  const startBpm = getZoneStartBpm(zone, maxHeartRate);
  const nextZone = ZONES.find((candidate) => candidate > zone);
  if (nextZone === undefined) {
    return `${startBpm}+`;
  }
  const nextStartBpm = getZoneStartBpm(nextZone, maxHeartRate);
  return zone === 1 ? `Under ${nextStartBpm}` : `${startBpm}–${nextStartBpm - 1}`;
}

export function summarizeHeartRate(
  histogram: HeartRateHistogram,
  maxHeartRate: number,
): HeartRateSummary {
  const bins = Object.entries(histogram).map(([bpm, durationMs]) => ({
    bpm: Number(bpm),
    durationMs,
  }));
  const sumDurationsMs = (selectedBins: typeof bins) =>
    selectedBins.reduce((sum, { durationMs }) => sum + durationMs, 0);
  const weightedSum = bins.reduce((sum, { bpm, durationMs }) => sum + bpm * durationMs, 0);
  return {
    averageBpm: Math.round(weightedSum / sumDurationsMs(bins)),
    maxBpm: Math.max(...bins.map(({ bpm }) => bpm)),
    zoneDurationsSec: ZONES.map((zone) => {
      const zoneBins = bins.filter(({ bpm }) => getZone(bpm, maxHeartRate) === zone);
      return Math.round(sumDurationsMs(zoneBins) / 1000);
    }),
  };
}

export const maxHeartRateSchema = z.object({
  maxHeartRate: z.string().transform((text, context) => {
    const { min, max } = MAX_HEART_RATE_RANGE;
    const bpm = parseInteger(text, min, max);
    if (bpm !== undefined) {
      return bpm;
    }
    context.addIssue(`Enter a whole number from ${min} to ${max}`);
    return z.NEVER;
  }),
});
