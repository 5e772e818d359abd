import type { ComponentProps } from 'react';

import { TopBar } from '@/components/ui/TopBar';
import { ConnectionBanner } from '@/components/domain/status/ConnectionBanner';

/** The `TopBar` of a screen whose content comes from the server, with the offline banner. */
export function OnlineTopBar(props: ComponentProps<typeof TopBar>) {
  return (
    <>
      <TopBar {...props} />
      <ConnectionBanner />
    </>
  );
}
