import { StyleSheet, View } from 'react-native';

import { listOptions } from '@/components/ui/Chips';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useIsShortWindow } from '@/components/ui/useIsShortWindow';
import { useAppSelector } from '@/hooks/useStore';
import type { PaidTier } from '@/services/billing';
import type { Entitlement } from '@/store/api/generated';
import { selectCatalog, selectUser } from '@/store/member/selectors';
import { toTint } from '@/theme/colors';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

import { FEATURE_DESCRIPTIONS, TIER_LABELS } from './tiers';

const TIER_SUMMARIES: Record<PaidTier, string> = {
  aligned: 'The full practice',
  elite: 'With a coach',
};

interface TierComparisonProps {
  value: PaidTier;
  onChange: (tier: PaidTier) => void;
}

/** A choice between the paid tiers, above what the chosen one includes. */
export function TierComparison({ value, onChange }: TierComparisonProps) {
  const { colors } = useTheme();
  const { entitlements } = useAppSelector(selectCatalog);
  const currentTier = useAppSelector(selectUser).tier;
  return (
    <>
      <View role="radiogroup" aria-label="Plan" style={styles.options}>
        {listOptions(TIER_SUMMARIES).map((tier) => {
          const isSelected = tier === value;
          const borderColor = isSelected ? colors.accent : colors.outline;
          return (
            <Touchable
              key={tier}
              role="radio"
              aria-checked={isSelected}
              haptic="light"
              onPress={() => onChange(tier)}
              style={[styles.option, { backgroundColor: colors.surface, borderColor }]}
            >
              <Row gap={4} style={styles.optionHeader}>
                <Text variant="row">{TIER_LABELS[tier]}</Text>
                <Icon
                  name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                  color={isSelected ? 'accent' : 'foregroundSubtle'}
                />
              </Row>
              <Text variant="caption">
                {tier === currentTier ? 'Your plan' : TIER_SUMMARIES[tier]}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <Column gap={8}>
        {entitlements.map((entitlement) => (
          <EntitlementRow key={entitlement.feature} entitlement={entitlement} tier={value} />
        ))}
      </Column>
    </>
  );
}

/** In a short window the icon has no disc, so that the sheet's buttons stay in view. */
function EntitlementRow({ entitlement, tier }: { entitlement: Entitlement; tier: PaidTier }) {
  const { colors } = useTheme();
  const { icon: iconName, label } = FEATURE_DESCRIPTIONS[entitlement.feature];
  const isIncluded = entitlement.tiers.includes(tier);
  const color = isIncluded ? 'accent' : 'foregroundSubtle';
  const isShortWindow = useIsShortWindow();
  const icon = <Icon name={iconName} size={17} color={color} />;
  return (
    <Row accessible aria-label={`${label}: ${isIncluded ? 'included' : 'not included'}`}>
      {isShortWindow ? (
        icon
      ) : (
        <View style={[styles.disc, { backgroundColor: toTint(colors[color]) }]}>{icon}</View>
      )}
      <Text color={isIncluded ? 'foreground' : color} style={styles.label}>
        {label}
      </Text>
      <Icon name={isIncluded ? 'checkmark' : 'lock-closed-outline'} size={18} color={color} />
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  option: {
    flexGrow: 1,
    minWidth: '48%',
    padding: 12,
    borderWidth: 2,
    borderRadius: CONTROL_RADIUS,
  },
  optionHeader: { justifyContent: 'space-between' },
  disc: { width: 36, height: 36, borderRadius: 18, alignItems: 'center', justifyContent: 'center' },
  label: { flex: 1 },
});
