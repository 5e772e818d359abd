import type { SqlConnection } from '@/services/sqlite';
import type { ChallengeCompletion, LocalDate } from '@/store/api/generated';

import { queryRecord } from '../table';

export function findChallengeCompletion(
  sql: SqlConnection,
  localDate: LocalDate,
): Promise<ChallengeCompletion | null> {
  return queryRecord(sql, 'SELECT data FROM challenge_completions WHERE local_date = ?', [
    localDate,
  ]);
}
