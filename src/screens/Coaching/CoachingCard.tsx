import { useNavigation } from '@react-navigation/native';

import { MemberAvatar } from '@/components/domain/community/MemberAvatar';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { useAppSelector } from '@/hooks/useStore';
import { useGetCoachingQuery } from '@/store/coaching/coachingApi';
import { selectHasFeature } from '@/store/member/selectors';

/** Today's link to coaching. It opens in every tier, since stored videos and chats stay readable. */
export function CoachingCard() {
  const navigation = useNavigation();
  const hasFeature = useAppSelector((state) => selectHasFeature(state, 'coaching'));
  const coach = useGetCoachingQuery(undefined, { skip: !hasFeature }).currentData?.coach;

  return (
    <RowGroup>
      <ListRow
        leading={
          coach ? <MemberAvatar member={coach} size={44} /> : <IconTile icon="chatbubbles" />
        }
        title="Coaching"
        subtitle={`${coach?.displayName ?? 'A coach'}, form videos and the concierge`}
        trailing={
          hasFeature ? undefined : (
            <StatusLabel icon="lock-closed" label="Elite" color="foregroundSubtle" />
          )
        }
        onPress={() => navigation.navigate('Coaching')}
      />
    </RowGroup>
  );
}
