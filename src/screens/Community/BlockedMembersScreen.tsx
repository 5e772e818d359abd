import { MemberRow } from '@/components/domain/community/MemberRow';
import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { EmptyView } from '@/components/ui/EmptyView';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { Author } from '@/store/api/generated';
import {
  useListBlockedMembersQuery,
  useUnblockMemberMutation,
} from '@/store/community/communityApi';

export function BlockedMembersScreen() {
  const runRequest = useRequestToast();
  const query = useListBlockedMembersQuery();
  const [unblockMember] = useUnblockMemberMutation();
  const handleUnblock = ({ id, displayName }: Author) =>
    runRequest(() => unblockMember({ id }).unwrap(), `${displayName} is unblocked`);
  return (
    <RowListScreen
      header={<OnlineTopBar />}
      onRefresh={query.refetch}
      data={query.data ?? []}
      renderRow={(member) => (
        <MemberRow
          member={member}
          action={{ label: 'Unblock', onPress: () => handleUnblock(member) }}
        />
      )}
    >
      <ScreenTitle
        title="Blocked members"
        description="You and they don’t see each other’s posts or comments."
      />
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
