import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { ENERGY_ACCENTS } from '@/components/domain/wearables/energyAccents';
import { Card } from '@/components/ui/Card';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Text } from '@/components/ui/Text';
import { useRecoveryDays } from '@/hooks/useRecoveryDays';
import { useSourceStatus } from '@/hooks/useSourceStatus';
import { describeReadings, ENERGY_LABELS } from '@/rules/recovery/energy';
import type { ColorName } from '@/theme/colors';

/** A longer line would wrap in the large type. */
const MAX_LARGE_LINE_LENGTH = 12;

interface CardContent {
  title: string;
  color: ColorName;
  caption: string;
  route: 'Energy' | 'Integrations';
}

export function EnergyCard() {
  const navigation = useNavigation();
  const { query, days = [], today } = useRecoveryDays();
  const { isConnected, failedLink } = useSourceStatus();

  function describeCard(): CardContent {
    if (!query.data) {
      return {
        title: 'Not loaded',
        color: 'foreground',
        caption: 'Open to try again',
        route: 'Energy',
      };
    }
    if (today?.energy) {
      const { state } = today.energy;
      const caption = describeReadings(today);
      return {
        title: ENERGY_LABELS[state].replace(': ', ':\n'),
        color: ENERGY_ACCENTS[state],
        caption,
        route: 'Energy',
      };
    }
    if (failedLink) {
      const caption = `${failedLink.name} stopped syncing`;
      return { title: 'Reconnect', color: 'danger', caption, route: 'Integrations' };
    }
    if (isConnected && days.length > 0) {
      const caption = 'They arrive after you wake';
      return { title: 'No readings yet', color: 'foreground', caption, route: 'Energy' };
    }
    const caption = 'Sleep and HRV guide you';
    return { title: 'Connect a wearable', color: 'brand', caption, route: 'Integrations' };
  }
  const { title, color, caption, route } = describeCard();
  const isLarge = title.split('\n').every((line) => line.length <= MAX_LARGE_LINE_LENGTH);

  return (
    <Card onPress={() => navigation.navigate(route)} style={styles.card}>
      <Text variant="overline">Today’s energy</Text>
      {query.isLoading ? (
        <SkeletonBlock height={44} />
      ) : (
        <>
          <Text variant={isLarge ? 'cardTitle' : 'row'} color={color}>
            {title}
          </Text>
          <Text variant="caption">{caption}</Text>
        </>
      )}
      {today?.energy && failedLink && (
        <Text variant="captionStrong" color="danger">
          Reconnect
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 3, flexBasis: 190, gap: 1, paddingVertical: 12, justifyContent: 'center' },
});
