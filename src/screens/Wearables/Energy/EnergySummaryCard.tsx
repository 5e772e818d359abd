import { LandscapeCard } from '@/components/ui/LandscapeCard';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/rules/format';
import { computeScore } from '@/rules/pillarDay';
import { explainEnergy } from '@/rules/recovery/energy';
import type { RecoveryDay } from '@/store/api/generated';
import { ACCENT_SCENES } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeScope';

/** The reason for today's energy, and what it adds to the alignment score. */
export function EnergySummaryCard({ today }: { today?: RecoveryDay }) {
  const { accent } = useTheme();
  const bonusPoints = computeScore(0, today?.recoveryPct);
  return (
    <LandscapeCard scene={ACCENT_SCENES[accent]} gap={6}>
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
    </LandscapeCard>
  );
}
