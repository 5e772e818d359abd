import type { HealthStore } from '@/store/api/generated';

export const HEALTH_STORE_NAMES: Record<HealthStore, string> = {
  healthKit: 'Apple Health',
  healthConnect: 'Health Connect',
};
