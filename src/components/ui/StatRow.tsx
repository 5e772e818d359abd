import { StyleSheet, View } from 'react-native';

import { Card } from './Card';
import { Text } from './Text';

/** A card of figures side by side, each above its label. */
export function StatRow({ stats }: { stats: { label: string; value: string }[] }) {
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.stat}>
          <Text variant="row">{value}</Text>
          <Text variant="caption">{label}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 12, paddingHorizontal: 20 },
  stat: { flexGrow: 1 },
});
