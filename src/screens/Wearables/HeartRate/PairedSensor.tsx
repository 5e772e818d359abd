import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { useShowToast } from '@/components/ui/ToastHost';
import { useHeartRateMonitor } from '@/hooks/useHeartRateMonitor';
import { useAppSelector } from '@/hooks/useStore';
import type { HeartRateSensor } from '@/services/heartRateSensors';
import { selectHasFeature } from '@/store/member/selectors';
import { saveStoredValue } from '@/store/storedValues';
import { useFindActiveSessionQuery } from '@/store/training/queries';
import { PAIRED_SENSOR_KEY } from '@/store/wearables/heartRate';
import { selectLiveBpm } from '@/store/wearables/heartRateSlice';

import { BluetoothNotice } from './BluetoothNotice';
import { SensorCard } from './SensorCard';

export function PairedSensor({ sensor }: { sensor: HeartRateSensor }) {
  const { runSave } = useSave();
  const showToast = useShowToast();
  const bpm = useAppSelector(selectLiveBpm);
  const hasFeature = useAppSelector((state) => selectHasFeature(state, 'wearables'));
  const { data: session } = useFindActiveSessionQuery();
  // An active workout already holds the connection.
  useHeartRateMonitor(session === null);

  const unpairSensor = () =>
    runSave(saveStoredValue(PAIRED_SENSOR_KEY, null), () =>
      showToast({
        message: 'Sensor forgotten.',
        action: {
          label: 'Undo',
          onPress: () => runSave(saveStoredValue(PAIRED_SENSOR_KEY, sensor)),
        },
      }),
    );
  const status =
    bpm === null
      ? 'Not in reach. It connects when you put it on.'
      : 'Connected. It joins every workout by itself.';

  return (
    <SensorCard
      title={sensor.name}
      message={hasFeature ? status : 'Paused on your plan.'}
      bpm={bpm}
    >
      <BluetoothNotice />
      <Button variant="outlined" isCompact label="Forget sensor" onPress={unpairSensor} />
    </SensorCard>
  );
}
