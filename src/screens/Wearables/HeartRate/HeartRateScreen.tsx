import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useAppSelector } from '@/hooks/useStore';
import { useStoredValueQuery } from '@/hooks/useStoredValue';
import type { ScreenProps } from '@/navigation/routes';
import { formatQuantity } from '@/rules/format';
import { getMaxHeartRate } from '@/rules/wearables/heartRateZones';
import { selectUser } from '@/store/member/selectors';
import { PAIRED_SENSOR_KEY } from '@/store/wearables/heartRate';

import { PairedSensor } from './PairedSensor';
import { SensorSearch } from './SensorSearch';
import { ZoneList } from './ZoneList';

export function HeartRateScreen({ navigation }: ScreenProps<'HeartRate'>) {
  const user = useAppSelector(selectUser);
  const query = useStoredValueQuery(PAIRED_SENSOR_KEY);
  const sensor = query.value;
  const maxHeartRate = getMaxHeartRate(user);
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Heart rate" description="See your zone while you train." />
      {sensor === undefined && <QueryStatus query={query} hasContent={false} />}
      {sensor === null && <SensorSearch />}
      {sensor && <PairedSensor sensor={sensor} />}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="speedometer-outline" />}
          title="Maximum heart rate"
          subtitle={`${formatQuantity(maxHeartRate, 'bpm')}${user.maxHeartRate ? '' : ' until you set yours'}`}
          onPress={() => navigation.navigate('MaxHeartRate')}
        />
      </RowGroup>
      <ZoneList maxHeartRate={maxHeartRate} />
    </Screen>
  );
}
