import type { ReactNode } from 'react';

import { getCoverScene } from '@/components/domain/spirit/covers';
import { LandscapeCard } from '@/components/ui/LandscapeCard';

interface CoverCardProps {
  trackId: string;
  onPress?: () => void;
  children: ReactNode;
}

/** A card under a track's wide cover. */
export function CoverCard({ trackId, ...props }: CoverCardProps) {
  return <LandscapeCard scene={getCoverScene(trackId)} aspectRatio={2.1} gap={0} {...props} />;
}
