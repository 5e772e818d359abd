import type { EnergyState } from '@/store/api/generated';
import type { AccentName } from '@/theme/colors';

export const ENERGY_ACCENTS: Record<EnergyState, AccentName> = {
  push: 'brand',
  steady: 'mental',
  recover: 'spirit',
};
