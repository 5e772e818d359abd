import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useStoredValue } from '@/hooks/useStoredValue';
import { PAIRED_SENSOR_KEY } from '@/store/wearables/heartRate';

export function SensorGroup() {
  const navigation = useNavigation();
  const sensor = useStoredValue(PAIRED_SENSOR_KEY);
  return (
    <RowGroup label="During workouts">
      <ListRow
        leading={<IconTile icon="pulse" />}
        title="Live heart rate"
        subtitle={sensor?.name ?? 'Pair a strap or armband'}
        onPress={() => navigation.navigate('HeartRate')}
      />
    </RowGroup>
  );
}
