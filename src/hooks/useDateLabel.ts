import { formatDate } from '@/rules/format';
import type { LocalDate } from '@/store/api/generated';
import { selectLocalDate } from '@/store/member/selectors';

import { useAppSelector } from './useStore';

/** Formats `localDate` as 8 Jan, with its year unless that is the current one. */
export function useDateLabel(localDate: LocalDate): string {
  const today = useAppSelector(selectLocalDate);
  return formatDate(localDate, localDate.startsWith(today.slice(0, 4)) ? 'short' : 'medium');
}
