import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { TabHeader } from '@/components/domain/layout/TabHeader';
import { EmptyView } from '@/components/ui/EmptyView';
import { Entrance } from '@/components/ui/Entrance';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Layout';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';

import { EntryListScreen } from './Entries/EntryListScreen';
import { DraftGroup } from './Home/DraftGroup';
import { PracticeCards } from './Home/PracticeCards';
import { WeeklyCheckInCard } from './Home/WeeklyCheckInCard';
import { PromptCard } from './PromptCard';
import { useDailyPrompt } from './useDailyPrompt';

export function MentalScreen() {
  const navigation = useNavigation();
  const prompt = useDailyPrompt();
  const openBlankEntry = () => navigation.navigate('JournalEditor', { topic: { kind: 'journal' } });
  return (
    <EntryListScreen
      header={<TabHeader />}
      emptyView={
        <EmptyView
          title="A blank page"
          message="Begin with today’s prompt. Your entries gather here, for you alone."
        />
      }
    >
      <ScreenTitle title="Mental" />
      <Entrance>
        <PromptCard
          overline="Today’s prompt"
          text={prompt.text}
          actionLabel="Write"
          onPress={prompt.openEditor}
        />
      </Entrance>
      <Entrance index={1}>
        <PracticeCards />
      </Entrance>
      <WeeklyCheckInCard />
      <DraftGroup />
      <Row gap={0} style={styles.journalHeader}>
        <Text variant="cardTitle" role="heading" style={styles.journalTitle}>
          Journal
        </Text>
        <IconButton
          icon="search"
          label="Search journal"
          color="accent"
          onPress={() => navigation.navigate('JournalSearch')}
        />
        <IconButton icon="add" label="New entry" color="accent" onPress={openBlankEntry} />
      </Row>
    </EntryListScreen>
  );
}

const styles = StyleSheet.create({
  journalHeader: { marginRight: -8, marginTop: -4, marginBottom: -8 },
  journalTitle: { flex: 1 },
});
