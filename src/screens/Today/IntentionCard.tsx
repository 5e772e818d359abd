import { useNavigation } from '@react-navigation/native';

import { SyncMarker } from '@/components/domain/SyncMarker';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWeeklyCheckIn } from '@/screens/Mental/useWeeklyCheckIn';

export function IntentionCard() {
  const navigation = useNavigation();
  const checkIn = useWeeklyCheckIn().query.currentData;
  if (!checkIn?.intention) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('WeeklyCheckIn')}>
      <Row>
        <IconTile icon="compass-outline" color="mental" />
        <Column isFlexible gap={2}>
          <Text variant="overline">This week’s intention</Text>
          <Text variant="quote" color="foreground">
            {checkIn.intention}
          </Text>
          <SyncMarker collection="checkIns" recordId={checkIn.id} />
        </Column>
      </Row>
    </Card>
  );
}
