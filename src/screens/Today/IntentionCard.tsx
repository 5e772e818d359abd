import { useNavigation } from '@react-navigation/native';

import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useWeeklyCheckIn } from '@/hooks/useWeeklyCheckIn';

export function IntentionCard() {
  const navigation = useNavigation();
  const checkIn = useWeeklyCheckIn().query.currentData;
  if (!checkIn?.intention) {
    return null;
  }
  return (
    <Card onPress={() => navigation.navigate('WeeklyCheckIn')} style={{ paddingVertical: 10 }}>
      <Row>
        <Icon size={26} name="compass-outline" color="mental" />
        <Column isFlexible>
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
