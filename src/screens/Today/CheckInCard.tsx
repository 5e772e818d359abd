import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { RATING_SCALES } from '@/components/domain/checkIn/RatingField';
import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/store/api/generated';
import { useFindCheckInQuery } from '@/store/days/checkIns';

export function CheckInCard({ localDate }: { localDate: LocalDate }) {
  const navigation = useNavigation();
  const { currentData: checkIn } = useFindCheckInQuery({ kind: 'daily', localDate });
  return (
    <Card onPress={() => navigation.navigate('DailyCheckIn')} style={styles.card}>
      <Icon name={checkIn ? 'happy' : 'happy-outline'} color="brand" />
      <Text variant="row">{checkIn ? 'Checked in' : 'Check in'}</Text>
      <Text variant="caption">
        {checkIn ? `Mood: ${RATING_SCALES.mood.words[checkIn.mood - 1]}` : '1 minute'}
      </Text>
      {checkIn && <SyncMarker collection="checkIns" recordId={checkIn.id} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 2, flexBasis: 125, gap: 2, paddingVertical: 12, justifyContent: 'center' },
});
