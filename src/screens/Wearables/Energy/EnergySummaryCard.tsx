import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Landscape } from '@/components/ui/Landscape';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/rules/format';
import { computeScore } from '@/rules/pillarDay';
import { explainEnergy } from '@/rules/recovery/energy';
import type { RecoveryDay } from '@/store/api/generated';
import { CARD_PADDING } from '@/theme/metrics';
import { ACCENT_SCENES } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeScope';

const ART_ASPECT_RATIO = 3.4;

/** The reason for today's energy, and what it adds to the alignment score. */
export function EnergySummaryCard({ today }: { today?: RecoveryDay }) {
  const { accent } = useTheme();
  const bonusPoints = computeScore(0, today?.recoveryPct);
  return (
    <Card style={styles.card}>
      <View style={styles.art}>
        <Landscape scene={ACCENT_SCENES[accent]} aspectRatio={ART_ASPECT_RATIO} />
      </View>
      <Column gap={6} style={styles.text}>
        <Text>
          {today?.energy
            ? explainEnergy(today.energy, today)
            : 'Today’s energy appears once your wearable has shared last night’s readings.'}
        </Text>
        {bonusPoints > 0 && (
          <Text variant="captionStrong" color="accent">
            Recovery adds {formatCount(bonusPoints, 'point')} to your alignment.
          </Text>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  art: { aspectRatio: ART_ASPECT_RATIO },
  text: { padding: CARD_PADDING },
});
