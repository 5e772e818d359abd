import { z } from 'zod';

import type {
  BodyPart,
  Equipment,
  Experience,
  Goal,
  User,
  Voice,
  WeightUnit,
} from '@/store/api/generated';

import { createTextSchema } from './text';
import { getFinalTimeZone, getTimeZoneAt } from './timeZone';

const MAX_DISPLAY_NAME_LENGTH = 50;

export const profileSchema = z.object({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).min(1, 'Enter a name'),
  goals: z.custom<Goal[]>(),
  experience: z.custom<Experience>(),
  injuries: z.custom<BodyPart[]>(),
  equipment: z.custom<Equipment[]>(),
  weightUnit: z.custom<WeightUnit>(),
  voice: z.custom<Voice>(),
});

export type ProfileAnswers = z.infer<typeof profileSchema>;
export type ProfileField = keyof ProfileAnswers;

/** In the order in which onboarding asks for them. */
export const PROFILE_FIELDS = profileSchema.keyof().options;

const EQUIPMENT_PRESET_NAMES = ['fullGym', 'home', 'none'] as const;

export type EquipmentPreset = (typeof EQUIPMENT_PRESET_NAMES)[number];

const HOME_EQUIPMENT: Equipment[] = ['dumbbell', 'kettlebell', 'bench', 'band'];

export const EQUIPMENT_PRESETS: Record<EquipmentPreset, Equipment[]> = {
  fullGym: [
    ...HOME_EQUIPMENT,
    'barbell',
    'rack',
    'cable',
    'machine',
    'pullUpBar',
    'dipBars',
    'medicineBall',
    'box',
    'jumpRope',
    'foamRoller',
    'rower',
    'bike',
    'treadmill',
    'stairClimber',
    'sled',
    'battleRopes',
  ],
  home: HOME_EQUIPMENT,
  none: [],
};

/** Returns the preset that holds exactly `equipment`, in any order. */
export function findEquipmentPreset(equipment: readonly Equipment[]): EquipmentPreset | undefined {
  return EQUIPMENT_PRESET_NAMES.find((name) => {
    const preset = EQUIPMENT_PRESETS[name];
    return preset.length === equipment.length && preset.every((item) => equipment.includes(item));
  });
}

/** Returns the city of an IANA zone: New York for America/New_York. */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replace(/^.*\//, '').replace(/_/g, ' ');
}

/** Names the zone in force at `now`, and the one that is scheduled to follow it. */
export function describeTimeZone(user: User, now: Date): string {
  const currentZone = formatTimeZone(getTimeZoneAt(user, now));
  const finalZone = formatTimeZone(getFinalTimeZone(user));
  return currentZone === finalZone
    ? `${currentZone} · follows your phone`
    : `${currentZone} until midnight there, then ${finalZone}`;
}
