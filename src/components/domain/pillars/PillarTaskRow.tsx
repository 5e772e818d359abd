import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Pillar } from '@/store/api/generated';
import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { PILLAR_ICONS, PILLAR_LABELS } from './pillarLabels';

export interface PillarTaskProps {
  isDone: boolean;
  /** True for the first open task, whose action is the screen's filled one. */
  isNext: boolean;
}

interface PillarTaskRowProps extends PillarTaskProps {
  pillar: Pillar;
  title: string;
  subtitle: string;
  actionLabel: string;
  onPress: () => void;
}

/** One of Today's three tasks. */
export function PillarTaskRow({
  pillar,
  isDone,
  isNext,
  title,
  subtitle,
  actionLabel,
  onPress,
}: PillarTaskRowProps) {
  const pillarColor = useTheme().colors[pillar];
  const action = (
    <View style={[styles.action, { backgroundColor: isNext ? pillarColor : toTint(pillarColor) }]}>
      <Text variant="label" color={isNext ? 'onAccent' : pillar} maxFontSizeMultiplier={1.3}>
        {actionLabel}
      </Text>
    </View>
  );
  return (
    <Touchable
      aria-label={`${PILLAR_LABELS[pillar]}, ${isDone ? 'done' : 'not done'}: ${title}, ${subtitle}`}
      onPress={onPress}
    >
      <ListRow
        leading={<IconTile icon={PILLAR_ICONS[pillar]} color={pillar} />}
        title={title}
        subtitle={subtitle}
        maxLineCount={2}
        trailing={isDone ? <Icon name="checkmark-circle" size={28} color={pillar} /> : action}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { borderRadius: 20, paddingHorizontal: 14, paddingVertical: 8 },
});
