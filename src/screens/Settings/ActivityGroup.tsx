import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function ActivityGroup() {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="ribbon-outline" color="achievement" />}
        title="Badges"
        subtitle="Earned and still to come"
        onPress={() => navigation.navigate('Badges')}
      />
      <ListRow
        leading={<IconTile icon="notifications-outline" />}
        title="Notifications"
        subtitle="Reminders and milestones"
        onPress={() => navigation.navigate('NotificationSettings')}
      />
    </RowGroup>
  );
}
