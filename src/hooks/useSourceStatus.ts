import { selectHasFeature } from '@/store/member/selectors';
import { HEALTH_CONNECTION_KEY } from '@/store/wearables/healthStore';
import { PROVIDER_LINKS_KEY } from '@/store/wearables/providerLinks';

import { useAppSelector } from './useStore';
import { useStoredValue } from './useStoredValue';

/** Whether any source is syncing, and the provider link that needs reconnecting, if any. */
export function useSourceStatus() {
  const hasFeature = useAppSelector((state) => selectHasFeature(state, 'wearables'));
  const healthConnection = useStoredValue(HEALTH_CONNECTION_KEY);
  const links = useStoredValue(PROVIDER_LINKS_KEY) ?? [];
  return {
    isConnected:
      hasFeature && [healthConnection, ...links].some((source) => source?.status === 'connected'),
    failedLink: hasFeature ? links.find(({ status }) => status === 'error') : undefined,
  };
}
