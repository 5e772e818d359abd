import { useNavigation } from '@react-navigation/native';

import { PillarTaskRow, type PillarTaskProps } from '@/components/domain/pillars/PillarTaskRow';
import { formatCount } from '@/rules/format';
import { countWords } from '@/rules/journal';
import type { JournalKind } from '@/store/api/generated';

import { useDailyPrompt } from './useDailyPrompt';
import { useTodayEntries } from './useTodayEntries';

const KIND_LABELS: Record<JournalKind, string> = {
  journal: 'Journal',
  gratitude: 'Gratitude',
  mindset: 'Mindset',
};

/** Shows nothing that the member wrote, so Today needs no lock. */
export function MentalTask(props: PillarTaskProps) {
  const navigation = useNavigation();
  const prompt = useDailyPrompt();
  const [latestEntry] = useTodayEntries();
  const openTab = () => navigation.navigate('Tabs', { screen: 'Mental' });
  const doneSubtitle = latestEntry
    ? `${formatCount(countWords(latestEntry.body), 'word')} written`
    : 'Written today';
  return (
    <PillarTaskRow
      {...props}
      pillar="mental"
      title={KIND_LABELS[latestEntry?.kind ?? 'journal']}
      subtitle={props.isDone ? doneSubtitle : 'Today’s prompt'}
      actionLabel="Write"
      onPress={props.isDone ? openTab : prompt.openEditor}
    />
  );
}
