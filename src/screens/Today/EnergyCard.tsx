import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function EnergyCard() {
  return (
    <Card style={styles.card}>
      <Text variant="overline">Today’s energy</Text>
      <Text variant="row" color="brand">
        Connect a wearable
      </Text>
      <Text variant="caption">Sleep and HRV guide you</Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 3, flexBasis: 190, gap: 4 } });
