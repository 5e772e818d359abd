import type { ComponentProps } from 'react';

import { ConnectionBanner } from '@/components/domain/status/ConnectionBanner';
import { TopBar } from '@/components/ui/TopBar';

/** The `TopBar` of a screen whose content comes from the server, with the offline banner. */
export function OnlineTopBar(props: ComponentProps<typeof TopBar>) {
  return (
    <>
      <TopBar {...props} />
      <ConnectionBanner />
    </>
  );
}
