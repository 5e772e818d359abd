import type { IconName } from '@/components/ui/Icon';
import type { Mode } from '@/store/api/generated';

export const MODE_ICONS: Record<Mode, IconName> = {
  strength: 'barbell',
  endurance: 'repeat',
  cardio: 'pulse',
  mobility: 'accessibility',
  flex: 'body',
};
