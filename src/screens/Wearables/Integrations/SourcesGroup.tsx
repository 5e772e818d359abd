import { useState } from 'react';

import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useRecoveryDays } from '@/hooks/useRecoveryDays';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import { useStoredValueQuery } from '@/hooks/useStoredValue';
import type { HealthAccess } from '@/services/wearables';
import type { WearableLink } from '@/store/api/generated';
import {
  connectHealthStore,
  disconnectHealthStore,
  HEALTH_CONNECTION_KEY,
} from '@/store/wearables/healthStore';
import {
  connectProvider,
  PROVIDER_LINKS_KEY,
  revokeProvider,
} from '@/store/wearables/providerLinks';

import { HEALTH_STORE_NAMES } from './healthStoreNames';
import { SourceRow } from './SourceRow';

/** The phone's health store, and each provider that the server offers. */
export function SourcesGroup() {
  const { wearables } = useServices();
  const connectionQuery = useStoredValueQuery(HEALTH_CONNECTION_KEY);
  const linksQuery = useStoredValueQuery(PROVIDER_LINKS_KEY);
  const connection = connectionQuery.value;
  const links = linksQuery.value;
  const { days } = useRecoveryDays();
  const request = useRequest();
  const [access, setAccess] = useState<HealthAccess>();
  if (connection === undefined || links === undefined) {
    const query = connection === undefined ? connectionQuery : linksQuery;
    return (
      <QueryStatus query={query} hasContent={false} skeleton={<SkeletonRows rowCount={2} />} />
    );
  }
  const name = HEALTH_STORE_NAMES[wearables.healthStore];
  const openPermissions = () => wearables.openPermissionSettings();
  const permissionsButton = (
    <Button variant="text" label={`Open ${name}`} onPress={openPermissions} />
  );
  // This is also all that HealthKit reports when access is denied.
  const isEmpty =
    connection?.status === 'connected' && connection.lastSyncAt !== undefined && days?.length === 0;

  return (
    <Column gap={12}>
      <RowGroup label="Recovery and workouts">
        <SourceRow
          source={{ ...connection, name }}
          icon="heart-outline"
          benefit="Sleep, HRV and workouts"
          request={request}
          onConnect={() => request.runThunk(connectHealthStore(), setAccess)}
          onDisconnect={() => request.runThunk(disconnectHealthStore())}
          onOpenPermissions={openPermissions}
        />
        {links?.map((link) => (
          <ProviderRow key={link.provider} link={link} />
        ))}
      </RowGroup>
      {access === 'denied' && (
        <Notice
          icon="lock-closed-outline"
          message={`Tercet isn’t allowed to read from ${name}. Allow it there, then connect again.`}
          actions={permissionsButton}
        />
      )}
      {isEmpty && !request.isPending && (
        <Notice
          message={`No sleep or heart readings have arrived. Check that ${name} shares them with Tercet.`}
          actions={permissionsButton}
        />
      )}
      {access === 'unavailable' && (
        <Notice message={`${name} is missing or out of date on this phone.`} />
      )}
    </Column>
  );
}

function ProviderRow({ link }: { link: WearableLink }) {
  const request = useRequest();
  return (
    <SourceRow
      source={link}
      icon="watch-outline"
      benefit="Adds a recovery score"
      request={request}
      onConnect={() => request.runThunk(connectProvider(link.provider))}
      onDisconnect={() => request.runThunk(revokeProvider(link.provider))}
    />
  );
}
