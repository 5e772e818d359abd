import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

import { useMindsetProgress } from '../useMindsetProgress';
import { useTodayEntries } from '../useTodayEntries';

const MIN_CARD_WIDTH = 125;

export function PracticeCards() {
  const navigation = useNavigation();
  const gratitudeEntry = useTodayEntries().find(({ kind }) => kind === 'gratitude');
  const { summary } = useMindsetProgress();
  const cardStyle = [styles.card, { flexBasis: MIN_CARD_WIDTH * useWindowDimensions().fontScale }];
  const openGratitude = () =>
    gratitudeEntry
      ? navigation.navigate('EntryDetail', { entryId: gratitudeEntry.id })
      : navigation.navigate('JournalEditor', { topic: { kind: 'gratitude' } });

  return (
    <View style={styles.cards}>
      <Card onPress={openGratitude} style={cardStyle}>
        <Icon name="heart" color="accent" />
        <Text variant="row">Gratitude</Text>
        <Text variant="caption">{gratitudeEntry ? 'Done today' : 'Three lines'}</Text>
      </Card>
      <Card onPress={() => navigation.navigate('Mindset')} style={cardStyle}>
        <Icon name="bulb" color="accent" />
        <Text variant="row">Mindset</Text>
        <Text variant="caption">{summary}</Text>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, gap: 2 },
});
