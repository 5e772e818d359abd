import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeScope';

export function PromptQuote({ text }: { text: string }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.quote, { borderColor: colors.accent }]}>
      <Text variant="quote" color="accent">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ quote: { borderLeftWidth: 2, paddingLeft: 12 } });
