import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { CoachDashboard } from '@/store/api/generated';

const QUEUES = [
  {
    noun: 'Escalation',
    icon: 'chatbubble',
    color: 'mental',
    countField: 'escalationCount',
    route: 'Escalations',
  },
  {
    noun: 'Video',
    icon: 'videocam',
    color: 'spirit',
    countField: 'pendingVideoCount',
    route: 'VideoQueue',
  },
  {
    noun: 'Report',
    icon: 'flag',
    color: 'achievement',
    countField: 'reportCount',
    route: 'Moderation',
  },
] as const;

export function QueueTiles({ dashboard }: { dashboard: CoachDashboard }) {
  const navigation = useNavigation();
  return (
    <Row gap={8} style={styles.tiles}>
      {QUEUES.map(({ noun, icon, color, countField, route }) => {
        const count = dashboard[countField];
        const countColor = count > 0 ? color : 'foregroundSubtle';
        return (
          <Card key={route} onPress={() => navigation.navigate(route)} style={styles.tile}>
            <Row gap={6}>
              <Icon name={count > 0 ? icon : `${icon}-outline`} size={18} color={countColor} />
              <Text variant="cardTitle" color={countColor}>
                {count}
              </Text>
            </Row>
            <Text variant="captionStrong">{count === 1 ? noun : `${noun}s`}</Text>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { flexWrap: 'wrap', alignItems: 'stretch' },
  tile: { flexGrow: 1, padding: 12, borderRadius: 20 },
});
