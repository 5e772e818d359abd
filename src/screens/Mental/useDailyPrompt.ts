import { useNavigation } from '@react-navigation/native';

import { useAppSelector } from '@/hooks/useStore';
import { getDailyItem } from '@/rules/localDate';
import { selectCatalog, selectLocalDate } from '@/store/member/selectors';

export function useDailyPrompt() {
  const navigation = useNavigation();
  const { journalPrompts } = useAppSelector(selectCatalog);
  const prompt = getDailyItem(journalPrompts, useAppSelector(selectLocalDate));
  return {
    text: prompt?.text ?? 'What is on your mind?',
    openEditor: () =>
      navigation.navigate('JournalEditor', { topic: { kind: 'journal', promptId: prompt?.id } }),
  };
}
