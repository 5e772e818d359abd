import type { LocalDate, Pillar, PillarDay } from '@/store/api/generated';

export const PILLARS: readonly Pillar[] = ['physical', 'mental', 'spirit'];

const POINTS_PER_PILLAR = 30;
const BALANCE_PENALTY = 10;
const MAX_SCORE = 100;

export function createEmptyPillarDay(localDate: LocalDate): PillarDay {
  return {
    localDate,
    physicalDone: false,
    mentalDone: false,
    spiritDone: false,
    celebrated: false,
    score: 0,
    revision: 0,
  };
}

export function isPillarDone(day: PillarDay, pillar: Pillar): boolean {
  return day[`${pillar}Done`];
}

export function listDonePillars(day: PillarDay): Pillar[] {
  return PILLARS.filter((pillar) => isPillarDone(day, pillar));
}

export function isCelebrationDue(day: PillarDay): boolean {
  return listDonePillars(day).length === PILLARS.length && !day.celebrated;
}

/** The provisional alignment score, shown until the server's arrives. */
export function computeScore(doneCount: number, recoveryPct = 0): number {
  const penalty = doneCount === 1 ? BALANCE_PENALTY : 0;
  return Math.min(
    doneCount * POINTS_PER_PILLAR - penalty + Math.round(recoveryPct / 10),
    MAX_SCORE,
  );
}
