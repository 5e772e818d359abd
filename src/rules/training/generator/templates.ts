import type { MovementPattern, MuscleGroup } from '@/store/api/generated';

/** Slots by descending priority. Each slot takes one exercise of its movement pattern. */
export type Template = readonly MovementPattern[];

export const RESISTANCE_TEMPLATES: Record<MuscleGroup, Template> = {
  chest: ['horizontalPush', 'inclinePush', 'fly', 'dip', 'fly', 'horizontalPush'],
  back: [
    'horizontalPull',
    'verticalPull',
    'reverseFly',
    'pullover',
    'horizontalPull',
    'shrug',
    'trunkExtension',
    'verticalPull',
    'reverseFly',
  ],
  shoulders: [
    'verticalPush',
    'raise',
    'reverseFly',
    'raise',
    'reverseFly',
    'shoulderRotation',
    'verticalPush',
  ],
  arms: [
    'elbowFlexion',
    'horizontalPush',
    'elbowExtension',
    'elbowFlexion',
    'elbowExtension',
    'grip',
    'carry',
    'elbowFlexion',
    'grip',
    'dip',
  ],
  legs: [
    'squat',
    'hinge',
    'lunge',
    'kneeFlexion',
    'calfRaise',
    'kneeExtension',
    'bridge',
    'hipAbduction',
    'hipAdduction',
    'hipExtension',
    'squat',
    'hipAbduction',
  ],
  glutes: [
    'bridge',
    'hinge',
    'lunge',
    'hipAbduction',
    'hipExtension',
    'squat',
    'hipAbduction',
    'bridge',
  ],
  core: [
    'trunkStability',
    'trunkFlexion',
    'trunkRotation',
    'trunkStability',
    'carry',
    'trunkFlexion',
    'trunkStability',
    'trunkRotation',
    'trunkStability',
  ],
};

export const CARDIO_TEMPLATE: Template = [
  'locomotion',
  'conditioning',
  'jump',
  'conditioning',
  'locomotion',
  'conditioning',
];
