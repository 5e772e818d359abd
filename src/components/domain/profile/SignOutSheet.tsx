import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { useSessionManager } from '@/hooks/useServices';

export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const sessionManager = useSessionManager();
  return (
    <ConfirmationSheet
      title="Sign out?"
      message="Synced data leaves this phone. Anything unsynced waits here for your next sign-in."
      confirmLabel="Sign out"
      onConfirm={() => sessionManager.signOut()}
      onClose={onClose}
    />
  );
}
