import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useTheme } from '@/theme/ThemeScope';

/** The start of a message, as a speech bubble within a queue's row. */
export function MessageExcerpt({ text }: { text: string }) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  return (
    <View style={[styles.bubble, { backgroundColor }]}>
      <Text numberOfLines={3}>{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    borderRadius: 16,
    borderTopLeftRadius: 4,
    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
});
