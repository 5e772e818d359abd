import { StackActions, useNavigation } from '@react-navigation/native';

import { useShowToast } from '@/components/ui/ToastHost';
import type { JournalDraft } from '@/database/journal/journalDrafts';
import { useCurrentWeek } from '@/hooks/useCurrentWeek';
import { countWords } from '@/rules/journal';

/** Returns the function that leaves the editor after a save. The day's first entry gets a result. */
export function useFinishEntry() {
  const navigation = useNavigation();
  const showToast = useShowToast();
  const wasPillarDone = useCurrentWeek().today.mentalDone;
  return ({ original, text }: JournalDraft) => {
    if (original || wasPillarDone) {
      navigation.goBack();
      showToast({ message: 'Saved to your journal' });
    } else {
      navigation.dispatch(
        StackActions.replace('MentalComplete', { wordCount: countWords(text.body) }),
      );
    }
  };
}
