import { MemberRow } from '@/components/domain/community/MemberRow';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { EmptyView } from '@/components/ui/EmptyView';
import { Icon } from '@/components/ui/Icon';
import { LandscapeCard } from '@/components/ui/LandscapeCard';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { Text } from '@/components/ui/Text';
import { formatCount } from '@/rules/format';
import type { Author } from '@/store/api/generated';
import {
  useListBlockedMembersQuery,
  useUnblockMemberMutation,
} from '@/store/community/communityApi';
import { ACCENT_SCENES } from '@/theme/scenes';

export function BlockedMembersScreen() {
  const runRequest = useRequestToast();
  const query = useListBlockedMembersQuery();
  const members = query.data ?? [];
  const [unblockMember] = useUnblockMemberMutation();
  const handleUnblock = ({ id, displayName }: Author) =>
    runRequest(() => unblockMember({ id }).unwrap(), `${displayName} is unblocked`);
  return (
    <RowListScreen
      header={<OnlineTopBar />}
      onRefresh={query.refetch}
      data={members}
      renderRow={(member) => (
        <MemberRow
          member={member}
          action={{ label: 'Unblock', onPress: () => handleUnblock(member) }}
        />
      )}
    >
      <ScreenTitle title="Blocked members" />
      {members.length > 0 && (
        <LandscapeCard
          scene={ACCENT_SCENES.mental}
          emblem={<Icon name="shield-checkmark" size={26} color="mental" />}
        >
          <Text variant="cardTitle">{formatCount(members.length, 'member')} blocked</Text>
          <Text variant="caption">
            You and they don’t see each other in the feed or on leaderboards. Nobody is notified
            when you block or unblock them.
          </Text>
        </LandscapeCard>
      )}
      <QueryStatus query={query} hasContent={query.data !== undefined} />
      {query.data?.length === 0 && (
        <EmptyView
          title="Nobody is blocked"
          message="You can block someone from the menu on their post or comment."
        />
      )}
    </RowListScreen>
  );
}
