import type { IconName } from '@/components/ui/Icon';
import { formatCount, formatList, formatMinutes } from '@/rules/format';
import {
  countMissingDays,
  type Comparison,
  type ComparisonKind,
} from '@/rules/insights/comparisons';
import { formatRoundedWeight } from '@/rules/units';
import type { WeightUnit } from '@/store/api/generated';
import type { ColorName } from '@/theme/colors';

interface ComparisonLabels {
  title: string;
  icon: IconName;
  color: ColorName;
  /** The days of each sample. */
  matching: string;
  other: string;
  /** What the matching days showed against the others. None of them names a cause. */
  findings: { higher: string; lower: string; similar: string };
  /** What a day needs to be counted. */
  requirement: string;
  /** The value of a full bar. The default is the higher mean. */
  maxValue?: number;
  formatMean: (mean: number, unit: WeightUnit) => string;
}

const RATING_LABELS = {
  requirement: 'Counts days with a check-in.',
  maxValue: 5,
  formatMean: (rating: number) => `${rating.toFixed(1)} of 5`,
};

export const COMPARISON_LABELS: Record<ComparisonKind, ComparisonLabels> = {
  moodBySpirit: {
    title: 'Stillness and mood',
    icon: 'leaf',
    color: 'spirit',
    matching: 'With a session',
    other: 'Without a session',
    findings: {
      higher: 'Your mood was higher on days when you sat still.',
      lower: 'Your mood was lower on days when you sat still.',
      similar: 'Your mood was about the same with and without a session.',
    },
    ...RATING_LABELS,
  },
  energyByPhysical: {
    title: 'Movement and energy',
    icon: 'barbell',
    color: 'physical',
    matching: 'With movement',
    other: 'Without movement',
    findings: {
      higher: 'You rated your energy higher on days when you moved.',
      lower: 'You rated your energy lower on days when you moved.',
      similar: 'You rated your energy about the same with and without movement.',
    },
    ...RATING_LABELS,
  },
  sleepByMental: {
    title: 'Writing and sleep',
    icon: 'book',
    color: 'mental',
    matching: 'With writing',
    other: 'Without writing',
    findings: {
      higher: 'You slept longer after days when you wrote.',
      lower: 'You slept less after days when you wrote.',
      similar: 'You slept about as long whether or not you wrote.',
    },
    requirement: 'Counts days with sleep from a wearable.',
    formatMean: formatMinutes,
  },
  volumeBySleep: {
    title: 'Sleep and lifting',
    icon: 'moon',
    color: 'brand',
    matching: 'After 7 h or more',
    other: 'After less sleep',
    findings: {
      higher: 'You lifted more after longer nights.',
      lower: 'You lifted less after longer nights.',
      similar: 'You lifted about the same after long and short nights.',
    },
    requirement: 'Counts lifting days with sleep from a wearable.',
    formatMean: formatRoundedWeight,
  },
};

export const SAMPLE_NAMES = ['matching', 'other'] as const;

export function describeMissingDays(comparison: Comparison): string {
  const labels = COMPARISON_LABELS[comparison.kind];
  const needs = SAMPLE_NAMES.flatMap((name) => {
    const dayCount = countMissingDays(comparison[name]);
    return dayCount > 0 ? `${formatCount(dayCount, 'more day')} ${labels[name].toLowerCase()}` : [];
  });
  return `Needs ${formatList(needs)}. ${labels.requirement}`;
}
