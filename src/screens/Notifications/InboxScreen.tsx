import { OnlineTopBar } from '@/components/domain/layout/OnlineTopBar';
import { createPagingProps } from '@/components/domain/layout/pagingProps';
import { RowListScreen } from '@/components/domain/layout/RowListScreen';
import { QueryStatus } from '@/components/domain/status/QueryStatus';
import { useRequestToast } from '@/components/domain/status/useRequestToast';
import { Button } from '@/components/ui/Button';
import { EmptyView } from '@/components/ui/EmptyView';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { useCachedPages } from '@/hooks/useCachedResponse';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import type { ScreenProps } from '@/navigation/routes';
import {
  FIRST_INBOX_PAGE_KEY,
  useGetUnreadCountQuery,
  useListInboxPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} from '@/store/notifications/inbox';
import {
  requestNotificationPermission,
  selectNotificationPermission,
} from '@/store/notifications/permission';

import { NotificationRow } from './NotificationRow';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>) {
  const runRequest = useRequestToast();
  const [markRead] = useMarkNotificationsReadMutation();
  const unreadCount = useGetUnreadCountQuery().data?.unreadCount ?? 0;
  const query = useListInboxPagesInfiniteQuery();
  const pages = useCachedPages(FIRST_INBOX_PAGE_KEY, query.data?.pages);
  const notifications = pages?.flatMap(({ items }) => items);
  const markAllRead = () => runRequest(() => markRead({ notificationSelection: {} }).unwrap());
  const openSettings = () => navigation.navigate('NotificationSettings');

  return (
    <RowListScreen
      header={
        <OnlineTopBar
          actions={
            <IconButton
              icon="options-outline"
              label="Notification settings"
              onPress={openSettings}
            />
          }
        />
      }
      data={notifications ?? []}
      renderRow={(notification) => <NotificationRow notification={notification} />}
      {...createPagingProps(query)}
    >
      <ScreenTitle
        title="Inbox"
        action={
          unreadCount > 0 && (
            <Button variant="text" isCompact label="Mark all read" onPress={markAllRead} />
          )
        }
      />
      <PermissionPrompt />
      <QueryStatus query={query} hasContent={notifications !== undefined} />
      {notifications?.length === 0 && (
        <EmptyView
          title="Nothing new"
          message="Milestones and personal records arrive here as you train."
          action={
            <Button
              label="Plan a workout"
              onPress={() => navigation.popTo('Tabs', { screen: 'Physical' })}
            />
          }
        />
      )}
    </RowListScreen>
  );
}

function PermissionPrompt() {
  const dispatch = useAppDispatch();
  return (
    useAppSelector(selectNotificationPermission) === 'undetermined' && (
      <Notice
        icon="notifications-outline"
        message="Hear about milestones when Tercet is closed."
        actions={
          <Button
            variant="text"
            label="Allow notifications"
            onPress={() => dispatch(requestNotificationPermission())}
          />
        }
      />
    )
  );
}
