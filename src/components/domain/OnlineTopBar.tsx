import type { ComponentProps } from 'react';

import { TopBar } from '../ui/TopBar';
import { ConnectionBanner } from './ConnectionBanner';

/** The `TopBar` of a screen whose content comes from the server, with the offline banner. */
export function OnlineTopBar(props: ComponentProps<typeof TopBar>) {
  return (
    <>
      <TopBar {...props} />
      <ConnectionBanner />
    </>
  );
}
