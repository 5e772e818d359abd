import { useEffect, useState } from 'react';

import { PermissionNotice } from '@/components/domain/PermissionNotice';
import { useServices } from '@/hooks/useServices';

/** Asks for the notification permission before the first rest, and explains a refusal. */
export function NotificationPermissionNotice() {
  const { localNotifications } = useServices();
  const [isGranted, setIsGranted] = useState(true);
  useEffect(() => {
    void localNotifications.requestPermission().then(setIsGranted);
  }, [localNotifications]);
  return (
    !isGranted && (
      <PermissionNotice message="Notifications are off, so the rest timer stays silent while your phone is locked." />
    )
  );
}
