import { useState } from 'react';

import { ConfirmationSheet } from '@/components/ui/ConfirmationSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useSessionManager } from '@/hooks/useServices';

export function SettingsScreen() {
  const sessionManager = useSessionManager();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Screen header={<TopBar />}>
      <ScreenTitle title="Settings" />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="log-out-outline" color="danger" />}
          title="Sign out"
          titleColor="danger"
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmationSheet
          title="Sign out?"
          message="Synced data leaves this phone. Anything unsynced waits here for your next sign-in."
          confirmLabel="Sign out"
          onConfirm={() => sessionManager.signOut()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
