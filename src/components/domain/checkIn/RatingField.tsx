import { StyleSheet } from 'react-native';

import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

export const RATING_SCALES = {
  mood: { label: 'Mood', icon: 'happy-outline', words: ['Low', 'Flat', 'Okay', 'Good', 'Great'] },
  energy: {
    label: 'Energy',
    icon: 'flash-outline',
    words: ['Drained', 'Tired', 'Steady', 'Lively', 'Full'],
  },
  soreness: {
    label: 'Soreness',
    icon: 'body-outline',
    words: ['None', 'Slight', 'Some', 'Sore', 'Very sore'],
  },
} as const;

interface RatingFieldProps {
  scale: keyof typeof RATING_SCALES;
  value?: number;
  error?: string;
  onChange: (rating: number) => void;
}

/** One 1–5 rating of a check-in. */
export function RatingField({ scale, value, error, onChange }: RatingFieldProps) {
  const { colors } = useTheme();
  const { label, icon, words } = RATING_SCALES[scale];
  return (
    <Column gap={8}>
      <Row gap={8} style={styles.header}>
        <Icon name={icon} size={20} color="accent" />
        <Text variant="row" style={styles.label}>
          {label}
        </Text>
        <Text variant={value ? 'captionStrong' : 'caption'} color={value ? 'accent' : undefined}>
          {value ? words[value - 1] : `${words[0]} to ${words[4].toLowerCase()}`}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={label} gap={4}>
        {words.map((word, index) => {
          const rating = index + 1;
          const isSelected = rating === value;
          return (
            <Touchable
              key={word}
              role="radio"
              aria-label={`${label} ${rating}: ${word}`}
              aria-checked={isSelected}
              haptic="light"
              onPress={() => onChange(rating)}
              style={[
                styles.option,
                { backgroundColor: isSelected ? colors.accent : colors.surfaceVariant },
              ]}
            >
              <Text variant="row" color={isSelected ? 'onAccent' : 'foregroundMuted'}>
                {rating}
              </Text>
            </Touchable>
          );
        })}
      </Row>
      <ErrorText message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { flexWrap: 'wrap', rowGap: 0 },
  label: { flexGrow: 1 },
  option: {
    flex: 1,
    minHeight: 48,
    borderRadius: CONTROL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
