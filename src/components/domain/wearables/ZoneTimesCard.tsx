import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { formatClock, formatQuantity } from '@/rules/format';
import { ZONES } from '@/rules/wearables/heartRateZones';
import type { HeartRateSummary } from '@/store/api/generated';

import { ZONE_STYLES } from './zoneStyles';

/** A workout's time in each zone. It renders nothing unless a sensor measured that. */
export function ZoneTimesCard({ heartRate }: { heartRate?: HeartRateSummary }) {
  const durationsSec = heartRate?.zoneDurationsSec ?? [];
  const totalSec = durationsSec.reduce((sum, durationSec) => sum + durationSec, 0);
  if (totalSec === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      <Row style={styles.line}>
        <Text variant="overline" role="heading">
          Time in zones
        </Text>
        {heartRate?.maxBpm !== undefined && (
          <Text variant="caption">Highest {formatQuantity(heartRate.maxBpm, 'bpm')}</Text>
        )}
      </Row>
      {ZONES.map((zone, index) => {
        const { name, color } = ZONE_STYLES[zone];
        const durationSec = durationsSec[index] ?? 0;
        return (
          <Column key={zone} gap={4}>
            <Row style={styles.line}>
              <Text variant="captionStrong" color={color}>
                Zone {zone} <Text variant="caption">· {name}</Text>
              </Text>
              <Text variant="captionStrong" isTabular>
                {formatClock(durationSec)}
              </Text>
            </Row>
            <ProgressBar
              label={`Time in zone ${zone}`}
              fraction={durationSec / totalSec}
              color={color}
            />
          </Column>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  line: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: 0 },
});
