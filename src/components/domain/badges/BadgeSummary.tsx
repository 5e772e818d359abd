import { FigureRow } from '@/components/ui/FigureRow';
import { Text } from '@/components/ui/Text';
import type { BadgeDefinition } from '@/store/api/generated';

import { BadgeEmblem } from './BadgeEmblem';

interface BadgeSummaryProps {
  badge: BadgeDefinition;
  overline: string;
  caption?: string;
}

/** A badge's emblem beside its name. */
export function BadgeSummary({ badge, overline, caption = badge.description }: BadgeSummaryProps) {
  return (
    <FigureRow figure={<BadgeEmblem badge={badge} size={64} />} textGap={2}>
      <Text variant="overline" color="achievement">
        {overline}
      </Text>
      <Text variant="row">{badge.title}</Text>
      <Text variant="caption">{caption}</Text>
    </FigureRow>
  );
}
