import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const SHORTCUTS = [
  { label: 'Records', icon: 'trophy-outline', route: 'Records' },
  { label: 'Photos', icon: 'images-outline', route: 'ProgressPhotos' },
  { label: 'Body', icon: 'analytics-outline', route: 'BodyMetrics' },
  { label: 'Routines', icon: 'bookmark-outline', route: 'Routines' },
  { label: 'Exercises', icon: 'list-outline', route: 'ExerciseLibrary' },
] as const;

export function ShortcutTiles() {
  const navigation = useNavigation();
  return (
    <Row style={styles.tiles}>
      {SHORTCUTS.map(({ label, icon, route }) => (
        <Card key={route} onPress={() => navigation.navigate(route)} style={styles.tile}>
          <Icon name={icon} color="accent" />
          <Text variant="label">{label}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap' },
  tile: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 6, paddingHorizontal: 4 },
});
