import { useAppSelector } from '@/hooks/useStore';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import { getDayNumber } from '@/rules/localDate';
import { selectDailyChallenge, type ChallengeSelection } from '@/rules/training/dailyChallenge';
import type { ChallengeCompletion } from '@/store/api/generated';
import { selectCatalog, selectLocalDate } from '@/store/member/selectors';
import { useFindChallengeCompletionQuery } from '@/store/training/queries';

/** Today's challenge. Once completed it stays the same, even if the member's injuries change. */
export function useDailyChallenge():
  (ChallengeSelection & { completion?: ChallengeCompletion }) | undefined {
  const localDate = useAppSelector(selectLocalDate);
  const { challenges } = useAppSelector(selectCatalog);
  const context = useTrainingContext();
  const { currentData: completion } = useFindChallengeCompletionQuery(localDate);
  const challenge = challenges.find(({ id }) => id === completion?.challengeId);
  return completion && challenge
    ? { challenge, completion, eligibleVariants: [completion.isGentle ? 'gentle' : 'standard'] }
    : selectDailyChallenge(challenges, getDayNumber(localDate), context);
}
