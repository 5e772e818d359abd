import { useNavigation } from '@react-navigation/native';

import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function ShareWorkoutRow({ workoutId }: { workoutId: string }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="share-outline" />}
        title="Share with the community"
        subtitle="Only the totals are shown"
        onPress={() => navigation.navigate('NewPost', { workoutId })}
      />
    </RowGroup>
  );
}
