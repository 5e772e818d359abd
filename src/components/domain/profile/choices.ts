import type { Choice } from '@/components/ui/ChoiceTiles';
import type { EquipmentPreset } from '@/rules/profile';
import type { Experience, Goal, Voice, WeightUnit } from '@/store/api/generated';

export const GOAL_CHOICES: Record<Goal, Choice> = {
  strength: { icon: 'barbell-outline', label: 'Get stronger', description: 'Lift more over time' },
  muscle: { icon: 'body-outline', label: 'Build muscle', description: 'Add size and shape' },
  endurance: { icon: 'pulse-outline', label: 'Last longer', description: 'Train heart and lungs' },
  mobility: { icon: 'walk-outline', label: 'Move freely', description: 'Loosen what is stiff' },
  calm: { icon: 'leaf-outline', label: 'Feel calmer', description: 'Settle a busy mind' },
  consistency: {
    icon: 'calendar-outline',
    label: 'Be consistent',
    description: 'Do a little each day',
  },
};

export const EXPERIENCE_CHOICES: Record<Experience, Choice> = {
  beginner: {
    icon: 'footsteps-outline',
    label: 'Beginner',
    description: 'New, or back after a break',
  },
  intermediate: {
    icon: 'trending-up-outline',
    label: 'Intermediate',
    description: 'Six months or more',
  },
  advanced: { icon: 'trophy-outline', label: 'Advanced', description: 'Years of steady training' },
};

export const EQUIPMENT_PRESET_CHOICES: Record<EquipmentPreset, Choice> = {
  fullGym: {
    icon: 'barbell-outline',
    label: 'Full gym',
    description: 'Racks, machines and cardio',
  },
  home: { icon: 'home-outline', label: 'Home', description: 'Weights, bands and a bench' },
  none: { icon: 'body-outline', label: 'No equipment', description: 'Bodyweight only' },
};

export const WEIGHT_UNIT_CHOICES: Record<WeightUnit, Choice> = {
  kg: { icon: 'globe-outline', label: 'Kilograms', description: 'A standard bar is 20 kg' },
  lb: { icon: 'flag-outline', label: 'Pounds', description: 'A standard bar is 45 lb' },
};

export const VOICE_CHOICES: Record<Voice, Choice> = {
  coach: { icon: 'megaphone-outline', label: 'Coach', description: 'Clear and direct' },
  guide: { icon: 'moon-outline', label: 'Guide', description: 'Soft and unhurried' },
};
