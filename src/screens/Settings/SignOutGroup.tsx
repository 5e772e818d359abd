import { useState } from 'react';

import { SignOutSheet } from '@/components/domain/profile/SignOutSheet';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';

export function SignOutGroup() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="log-out-outline" color="danger" />}
          title="Sign out"
          titleColor="danger"
          trailing={null}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
