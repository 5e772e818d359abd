import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { useSyncStatus } from './useSyncStatus';

export function DataGroup() {
  const navigation = useNavigation();
  const { icon, color, summary } = useSyncStatus();
  return (
    <RowGroup label="Your data">
      <ListRow
        leading={<IconTile icon="watch-outline" />}
        title="Integrations"
        subtitle="Wearables and heart rate"
        onPress={() => navigation.navigate('Integrations')}
      />
      <ListRow
        leading={<IconTile icon={icon} color={color} />}
        title="Sync"
        subtitle={summary}
        onPress={() => navigation.navigate('Sync')}
      />
    </RowGroup>
  );
}
