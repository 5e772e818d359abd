import { RecoveryMetricCard } from '@/components/domain/charts/RecoveryMetricCard';
import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { ConnectionBanner } from '@/components/domain/status/ConnectionBanner';
import { ENERGY_ACCENTS } from '@/components/domain/wearables/energyAccents';
import { Button } from '@/components/ui/Button';
import { Entrance } from '@/components/ui/Entrance';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { TopBar } from '@/components/ui/TopBar';
import { useRecoveryDays } from '@/hooks/useRecoveryDays';
import { useSourceStatus } from '@/hooks/useSourceStatus';
import { useAppDispatch } from '@/hooks/useStore';
import { useSuggestedFocus } from '@/hooks/useSuggestedFocus';
import type { ScreenProps } from '@/navigation/routes';
import { ENERGY_LABELS } from '@/rules/recovery/energy';
import { listMetricSeries } from '@/rules/recovery/metricSeries';
import { syncWearables } from '@/store/wearables/watchWearables';
import { ThemeScope } from '@/theme/ThemeScope';

import { EnergySummaryCard } from './EnergySummaryCard';

export function EnergyScreen({ navigation }: ScreenProps<'Energy'>) {
  const dispatch = useAppDispatch();
  const { query, localDate, days, today } = useRecoveryDays();
  const { failedLink } = useSourceStatus();
  const focus = useSuggestedFocus()?.focus;
  if (!days) {
    return <PendingScreen query={query} />;
  }
  const state = today?.energy?.state;
  const openIntegrations = () => navigation.navigate('Integrations', undefined, { pop: true });
  const header = (
    <>
      <TopBar actions={<Button variant="text" label="Sources" onPress={openIntegrations} />} />
      <ConnectionBanner />
    </>
  );
  const footer = state && focus && (
    <Button
      label="See today’s workout"
      onPress={() => navigation.navigate('WorkoutPreview', { source: focus })}
    />
  );

  return (
    <ThemeScope accent={state ? ENERGY_ACCENTS[state] : 'brand'}>
      <Screen header={header} footer={footer} onRefresh={() => dispatch(syncWearables())}>
        <ScreenTitle
          overline="Today’s energy"
          title={state ? ENERGY_LABELS[state] : 'No readings yet'}
        />
        {failedLink && (
          <Notice
            color="danger"
            icon="alert-circle-outline"
            message={`${failedLink.name} stopped syncing.`}
            actions={
              <Button variant="text" color="danger" label="Reconnect" onPress={openIntegrations} />
            }
          />
        )}
        <EnergySummaryCard today={today} />
        {listMetricSeries(days, localDate).map((series, index) => (
          <Entrance key={series.metric} index={index}>
            <RecoveryMetricCard series={series} />
          </Entrance>
        ))}
        <Text variant="caption">
          A baseline is your own average over the 14 days before. This is training guidance, not
          medical advice.
        </Text>
      </Screen>
    </ThemeScope>
  );
}
