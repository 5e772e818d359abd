import { SYNC_MIGRATION } from './001-sync';
import { DAYS_MIGRATION } from './002-days';
import { TRAINING_MIGRATION } from './003-training';
import { JOURNAL_MIGRATION } from './004-journal';
import { SPIRIT_MIGRATION } from './005-spirit';
import { BODY_MIGRATION } from './006-body';
import { RECOVERY_MIGRATION } from './007-recovery';
import { STREAKS_MIGRATION } from './008-streaks';

/** Append only: a file's `user_version` is the number of these that it has had. */
export const MIGRATIONS = [
  SYNC_MIGRATION,
  DAYS_MIGRATION,
  TRAINING_MIGRATION,
  JOURNAL_MIGRATION,
  SPIRIT_MIGRATION,
  BODY_MIGRATION,
  RECOVERY_MIGRATION,
  STREAKS_MIGRATION,
];
