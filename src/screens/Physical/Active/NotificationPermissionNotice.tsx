import { PermissionNotice } from '@/components/domain/status/PermissionNotice';
import { useAppSelector } from '@/hooks/useStore';
import { selectNotificationPermission } from '@/store/notifications/permission';

export function NotificationPermissionNotice() {
  const permission = useAppSelector(selectNotificationPermission);
  return (
    permission !== null &&
    permission !== 'granted' && (
      <PermissionNotice message="Notifications are off, so the rest timer stays silent while your phone is locked." />
    )
  );
}
