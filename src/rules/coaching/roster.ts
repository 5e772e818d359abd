import type {
  CoachedMember,
  EscalationReason,
  HrvReading,
  LocalDate,
  MemberNeed,
} from '@/store/api/generated';

import { formatCount, formatDate, formatQuantity } from '../format';
import { countDaysBetween } from '../localDate';
import { normalizeSearchText, parseSearchTerms } from '../searchText';

const MIN_INACTIVE_DAY_COUNT = 3;
/** The share of its baseline under which the energy reading also counts HRV as low. */
const LOW_HRV_RATIO = 0.8;

const ESCALATION_LABELS: Record<EscalationReason, string> = {
  safety: 'Safety alert',
  modelAlert: 'Flagged by the concierge',
  memberRequest: 'Asked for you',
};

export interface NeedDescription {
  need: Exclude<MemberNeed, 'none'> | 'safety';
  label: string;
}

export function describeEscalation(reason: EscalationReason): NeedDescription {
  return { need: reason === 'safety' ? 'safety' : 'escalation', label: ESCALATION_LABELS[reason] };
}

/** Lists every reason that `member` needs their coach, the most urgent first. */
export function listNeeds(member: CoachedMember): NeedDescription[] {
  const { escalationReason, pendingVideoCount, hasRecentPain, inactiveDayCount } = member;
  const needs = escalationReason ? [describeEscalation(escalationReason)] : [];
  if (pendingVideoCount > 0) {
    needs.push({ need: 'video', label: `${formatCount(pendingVideoCount, 'video')} waiting` });
  }
  if (hasRecentPain) {
    needs.push({ need: 'pain', label: 'High soreness' });
  }
  if (inactiveDayCount >= MIN_INACTIVE_DAY_COUNT) {
    needs.push({ need: 'inactive', label: `Inactive for ${formatCount(inactiveDayCount, 'day')}` });
  }
  return needs;
}

/** Dates a reading relative to the member's `today`, and compares it with their baseline. */
export function describeHrv({ hrvMs, baselineHrvMs, localDate }: HrvReading, today: LocalDate) {
  const date =
    ['today', 'yesterday'][countDaysBetween(localDate, today)] ??
    `on ${formatDate(localDate, 'short')}`;
  const reading = `HRV ${formatQuantity(Math.round(hrvMs), 'ms')} ${date}`;
  if (!baselineHrvMs) {
    return { reading, comparison: 'No baseline yet', changePct: null, isLow: false };
  }
  const changePct = Math.round((hrvMs / baselineHrvMs - 1) * 100);
  const direction = changePct < 0 ? 'below' : 'above';
  return {
    reading,
    comparison: changePct === 0 ? 'At baseline' : `${Math.abs(changePct)}% ${direction} baseline`,
    changePct,
    isLow: hrvMs < baselineHrvMs * LOW_HRV_RATIO,
  };
}

/** Keeps the order of `members`, and ignores case, accents and word order. */
export function searchMembers(members: readonly CoachedMember[], query: string): CoachedMember[] {
  const terms = parseSearchTerms(query);
  return members.filter(({ displayName }) =>
    terms.every((term) => normalizeSearchText(displayName).includes(term)),
  );
}

export function summarizeRoster(members: readonly CoachedMember[]): string {
  const needCount = members.filter(({ need }) => need !== 'none').length;
  const total = formatCount(members.length, 'member');
  if (needCount > 0) {
    return `${needCount} of ${total} ${needCount === 1 ? 'needs' : 'need'} you`;
  }
  return members.length > 0 ? `${total} on track` : 'No members yet';
}
