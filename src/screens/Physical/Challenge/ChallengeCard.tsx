import { useNavigation } from '@react-navigation/native';

import { SyncMarker } from '@/components/domain/status/SyncMarker';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

import { useDailyChallenge } from './useDailyChallenge';

export function ChallengeCard() {
  const navigation = useNavigation();
  const selection = useDailyChallenge();
  if (!selection) {
    return null;
  }
  const { challenge, eligibleVariants, completion } = selection;
  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="flame" />}
        title={completion ? 'Daily challenge done' : 'Daily challenge'}
        subtitle={challenge[eligibleVariants[0] ?? 'gentle'].summary}
        trailing={completion && <Icon name="checkmark-circle" size={28} color="accent" />}
        onPress={() => navigation.navigate('DailyChallenge')}
      >
        {completion && <SyncMarker collection="challengeCompletions" recordId={completion.id} />}
      </ListRow>
    </RowGroup>
  );
}
