import { useCallback, useEffect, useState } from 'react';

import { ConnectionBanner } from '@/components/domain/status/ConnectionBanner';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useRecoveryDays } from '@/hooks/useRecoveryDays';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { refreshProviderLinks } from '@/store/wearables/providerLinks';
import { syncWearables } from '@/store/wearables/watchWearables';

import { SensorGroup } from './SensorGroup';
import { SharingGroup } from './SharingGroup';
import { SourcesGroup } from './SourcesGroup';

export function IntegrationsScreen({ navigation }: ScreenProps<'Integrations'>) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const { days = [] } = useRecoveryDays();
  const [hasFailed, setHasFailed] = useState(false);
  const loadLinks = useCallback(() => {
    dispatch(refreshProviderLinks()).then(
      () => setHasFailed(false),
      () => setHasFailed(true),
    );
  }, [dispatch]);

  useEffect(() => {
    if (!isOffline) {
      loadLinks();
    }
  }, [isOffline, loadLinks]);

  const readingsButton = days.length > 0 && (
    <Button
      variant="text"
      label="Your readings"
      onPress={() => navigation.navigate('Energy', undefined, { pop: true })}
    />
  );
  const header = (
    <>
      <TopBar actions={readingsButton} />
      <ConnectionBanner />
    </>
  );
  return (
    <Screen header={header} onRefresh={() => dispatch(syncWearables())}>
      <ScreenTitle
        title="Integrations"
        description="Let your watch, ring or strap guide the day."
      />
      <SourcesGroup />
      {hasFailed && !isOffline && (
        <Notice
          color="danger"
          icon="alert-circle-outline"
          message="Your connections couldn’t be checked just now."
          actions={<Button variant="text" label="Retry" onPress={loadLinks} />}
        />
      )}
      <SensorGroup />
      <SharingGroup />
    </Screen>
  );
}
