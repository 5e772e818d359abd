import { useCallback, useEffect, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { selectIsOffline } from '@/store/sync/syncSlice';
import { refreshProviderLinks } from '@/store/wearables/providerLinks';
import { syncWearables } from '@/store/wearables/watchWearables';

import { SharingGroup } from './SharingGroup';
import { SourcesGroup } from './SourcesGroup';

export function IntegrationsScreen() {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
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

  return (
    <Screen header={<TopBar />} onRefresh={() => dispatch(syncWearables())}>
      <ScreenTitle
        title="Integrations"
        description="Let your watch, ring or strap shape each day’s training."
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
      <SharingGroup />
    </Screen>
  );
}
