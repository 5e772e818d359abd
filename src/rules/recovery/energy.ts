import type { Energy, EnergyState, RecoveryDay, StrainSign } from '@/store/api/generated';

import { formatList, formatMinutes, formatQuantity } from '../format';

export const ENERGY_LABELS: Record<EnergyState, string> = {
  push: 'Push',
  steady: 'Train steady',
  // The no-break space makes a narrow heading wrap after the colon.
  recover: 'Recover: mobility\u00A0day',
};

const ADVICE: Record<EnergyState, string> = {
  push: 'It’s a good day to add weight or a rep.',
  steady: 'Train as planned, and leave a rep or two in reserve.',
  recover: 'Gentle movement will do more for you than load today.',
};

const STRAIN_CLAUSES: Record<StrainSign, string> = {
  lowHrv: 'HRV is well below your baseline',
  shortSleep: 'sleep was under 6 hours',
  highRestingHr: 'resting heart rate is raised',
};

/** Formats the readings behind the day's energy, two to a line: `HRV 68 · Slept 7 h 40`. */
export function describeReadings({
  recoveryPct,
  hrvMs,
  sleepMin,
  restingHr,
  energy,
}: RecoveryDay): string {
  const readings = [
    recoveryPct !== undefined && `Recovery ${recoveryPct}%`,
    hrvMs !== undefined && `HRV ${Math.round(hrvMs)}`,
    sleepMin !== undefined && `Slept ${formatMinutes(sleepMin)}`,
  ].filter((reading) => reading !== false);
  if (
    restingHr !== undefined &&
    (readings.length === 0 || energy?.strainSigns.includes('highRestingHr'))
  ) {
    readings.push(`Resting ${formatQuantity(restingHr, 'bpm')}`);
  }
  return `${readings.slice(0, 2).join(' · ')}\n${readings.slice(2).join(' · ')}`.trim();
}

function describeReason({ reason, strainSigns, baselineHrvMs }: Energy, day: RecoveryDay): string {
  const strainText = formatList(strainSigns.map((sign) => STRAIN_CLAUSES[sign]));
  switch (reason) {
    case 'highRecovery':
      return `Your recovery is high, at ${day.recoveryPct}%.`;
    case 'moderateRecovery':
      return `Your recovery is moderate, at ${day.recoveryPct}%.`;
    case 'lowRecovery':
      return `Your recovery is low, at ${day.recoveryPct}%.`;
    case 'hrvAtBaseline':
      return 'Your HRV is at or above your 14-day baseline.';
    case 'severalStrainSigns':
      return `Your ${strainText}.`;
    case 'fewStrainSigns':
      if (strainSigns.length > 0) {
        return `Your ${strainText}, but nothing else shows strain.`;
      }
      return day.hrvMs !== undefined && baselineHrvMs !== undefined
        ? 'Your HRV is a little below your baseline, and nothing shows strain.'
        : 'Nothing in today’s readings shows strain.';
  }
}

/** Says why the day has its energy, and what to do with it. */
export function explainEnergy(energy: Energy, day: RecoveryDay): string {
  return `${describeReason(energy, day)} ${ADVICE[energy.state]}`;
}
