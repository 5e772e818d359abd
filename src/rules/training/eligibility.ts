import type { BodyPart, Equipment, Exercise, Experience } from '@/store/api/generated';

export type Restrictions = {
  /** Recorded injuries together with today's temporary ones. */
  injuries: readonly BodyPart[];
  equipment: readonly Equipment[];
};

const EXPERIENCE_RANK: Record<Experience, number> = { beginner: 0, intermediate: 1, advanced: 2 };

/** Reports whether an exercise or challenge variant loads no injury and lacks no equipment. */
export function isEligible(
  activity: Pick<Exercise, 'loadsParts' | 'equipment'>,
  { injuries, equipment }: Restrictions,
): boolean {
  return (
    activity.equipment.every((item) => equipment.includes(item)) &&
    !activity.loadsParts.some((part) => injuries.includes(part))
  );
}

export function isWithinExperience(exercise: Exercise, experience: Experience): boolean {
  return EXPERIENCE_RANK[exercise.difficulty] <= EXPERIENCE_RANK[experience];
}
