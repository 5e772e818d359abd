import type { IconName } from '@/components/ui/Icon';
import type { Pillar } from '@/store/api/generated';

export const PILLAR_LABELS: Record<Pillar, string> = {
  physical: 'Physical',
  mental: 'Mental',
  spirit: 'Spirit',
};

export const PILLAR_ICONS: Record<Pillar, IconName> = {
  physical: 'barbell',
  mental: 'book',
  spirit: 'leaf',
};

export const PILLAR_TABS = { physical: 'Physical', mental: 'Mental', spirit: 'Spirit' } as const;
