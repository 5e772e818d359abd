import type { Zone } from '@/rules/wearables/heartRateZones';
import type { ColorName } from '@/theme/colors';

export const ZONE_STYLES: Record<Zone, { name: string; color: ColorName }> = {
  1: { name: 'Easy', color: 'mental' },
  2: { name: 'Light', color: 'brand' },
  3: { name: 'Moderate', color: 'achievement' },
  4: { name: 'Hard', color: 'physical' },
  5: { name: 'Peak', color: 'spirit' },
};
