import { useEffect, useState } from 'react';

import { useFeatureGate } from '@/components/domain/membership/useFeatureGate';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { HeartRateSensor } from '@/services/heartRateSensors';
import { saveStoredValue } from '@/store/storedValues';
import { PAIRED_SENSOR_KEY, scanForSensors } from '@/store/wearables/heartRate';
import { selectBluetoothAccess } from '@/store/wearables/heartRateSlice';

import { RowAction } from '../RowAction';
import { BluetoothNotice } from './BluetoothNotice';
import { SensorCard } from './SensorCard';

export function SensorSearch() {
  const { hasFeature, runWithFeature, upgradeSheet } = useFeatureGate('wearables');
  const [isScanning, setIsScanning] = useState(false);
  const access = useAppSelector(selectBluetoothAccess);
  const isBlocked = access !== null && access !== 'granted';
  return isScanning ? (
    <>
      <SensorCard
        title={isBlocked ? 'Waiting for Bluetooth' : 'Looking for sensors'}
        message="Put your sensor on, and close other apps that use it."
      >
        <BluetoothNotice />
        <Button
          variant="outlined"
          isCompact
          label="Stop looking"
          onPress={() => setIsScanning(false)}
        />
      </SensorCard>
      <NearbySensors />
    </>
  ) : (
    <>
      <SensorCard title="No sensor yet" message="Bluetooth chest straps and armbands work.">
        <Button
          label="Find a sensor"
          icon={hasFeature ? 'bluetooth' : 'lock-closed-outline'}
          onPress={() => runWithFeature(() => setIsScanning(true))}
        />
      </SensorCard>
      {upgradeSheet}
    </>
  );
}

/** Scans for as long as it is rendered. */
function NearbySensors() {
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectBluetoothAccess);
  const { runSave } = useSave();
  const [sensorsById, setSensorsById] = useState<Record<string, HeartRateSensor>>({});

  useEffect(() => {
    const controller = new AbortController();
    const addSensor = (sensor: HeartRateSensor) =>
      setSensorsById((found) => ({ ...found, [sensor.id]: sensor }));
    void dispatch(scanForSensors(addSensor, controller.signal));
    return () => controller.abort();
  }, [dispatch]);

  const sensors = Object.values(sensorsById);
  if (access !== 'granted') {
    return null;
  }
  return sensors.length === 0 ? (
    <SkeletonRows rowCount={1} />
  ) : (
    <RowGroup label="Nearby">
      {sensors.map((sensor) => (
        <ListRow
          key={sensor.id}
          leading={<IconTile icon="bluetooth" />}
          title={sensor.name}
          trailing={<RowAction label="Pair" />}
          onPress={() => runSave(saveStoredValue(PAIRED_SENSOR_KEY, sensor))}
        />
      ))}
    </RowGroup>
  );
}
