import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { TopBar } from '@/components/ui/TopBar';
import { useAppSelector } from '@/hooks/useStore';
import { useStoredValue } from '@/hooks/useStoredValue';
import type { ScreenProps } from '@/navigation/routes';
import { getMaxHeartRate } from '@/rules/wearables/heartRateZones';
import { selectUser } from '@/store/member/selectors';
import { PAIRED_SENSOR_KEY } from '@/store/wearables/heartRate';
import { CARD_RADIUS } from '@/theme/metrics';

import { PairedSensor } from './PairedSensor';
import { SensorSearch } from './SensorSearch';
import { ZoneList } from './ZoneList';

export function HeartRateScreen({ navigation }: ScreenProps<'HeartRate'>) {
  const user = useAppSelector(selectUser);
  const sensor = useStoredValue(PAIRED_SENSOR_KEY);
  const maxHeartRate = getMaxHeartRate(user);
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Heart rate" description="See your zone while you train." />
      {sensor === undefined && <SkeletonBlock height={178} borderRadius={CARD_RADIUS} />}
      {sensor === null && <SensorSearch />}
      {sensor && <PairedSensor sensor={sensor} />}
      <RowGroup>
        <ListRow
          leading={<IconTile icon="speedometer-outline" />}
          title="Maximum heart rate"
          subtitle={`${maxHeartRate} bpm${user.maxHeartRate ? '' : ' until you set yours'}`}
          onPress={() => navigation.navigate('MaxHeartRate')}
        />
      </RowGroup>
      <ZoneList maxHeartRate={maxHeartRate} />
    </Screen>
  );
}
