import type { ReactNode } from 'react';

import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { Column, Row } from '@/components/ui/Layout';

export function GratitudeLine({ index, children }: { index: number; children: ReactNode }) {
  return (
    <Card>
      <Row>
        <IconTile text={String(index + 1)} />
        <Column isFlexible>{children}</Column>
      </Row>
    </Card>
  );
}
