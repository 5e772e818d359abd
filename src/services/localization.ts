import { getCalendars, getLocales } from 'expo-localization';

import type { WeightUnit } from '@/store/api/generated';

export interface Localization {
  /** The device's IANA zone, or null when the system does not report one. */
  getTimeZone(): string | null;
  getDefaultWeightUnit(): WeightUnit;
}

export const deviceLocalization: Localization = {
  getTimeZone: () => getCalendars()[0].timeZone,
  getDefaultWeightUnit: () => (getLocales()[0].measurementSystem === 'us' ? 'lb' : 'kg'),
};
