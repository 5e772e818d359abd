import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useServices } from '@/hooks/useServices';

/** Explains a denied permission and links to the system settings. */
export function PermissionNotice({ message }: { message: string }) {
  const { operatingSystem } = useServices();
  return (
    <Notice
      icon="lock-closed-outline"
      message={message}
      actions={
        <Button
          variant="text"
          label="Open system settings"
          onPress={operatingSystem.openAppSettings}
        />
      }
    />
  );
}
