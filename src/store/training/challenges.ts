import { findChallengeCompletion } from '@/database/training/challengeCompletions';

import type { ChallengeCompletion } from '../api/generated';
import { markPillarDone } from '../days/pillarDays';
import { writeLocally } from '../sync/localWrite';

/** Completes today's challenge, and with it the physical pillar. A second call changes nothing. */
export const completeChallenge = (choice: Pick<ChallengeCompletion, 'challengeId' | 'isGentle'>) =>
  writeLocally(async (write) => {
    const { instant: completedAt, timeZone, localDate } = write.timestamp;
    if (await findChallengeCompletion(write.sql, localDate)) {
      return;
    }
    const id = write.createUuid();
    const body = { ...choice, id, completedAt, timeZone, localDate, revision: 0 };
    await write.saveRecord('challengeCompletions', body, {
      method: 'POST',
      url: '/challenge-completions',
      body,
    });
    await markPillarDone(write, 'physical', localDate);
  });
