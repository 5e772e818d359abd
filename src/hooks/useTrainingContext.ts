import { useMemo } from 'react';

import { convertCustomExercise, createUnknownExercise } from '@/rules/training/customExercise';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { BodyPart } from '@/store/api/generated';
import { selectCatalog, selectLocalDate, selectUser } from '@/store/member/selectors';
import { useListCustomExercisesQuery } from '@/store/training/queries';
import { TEMPORARY_INJURIES_KEY } from '@/store/training/temporaryInjuries';

import { useAppSelector } from './useStore';
import { useStoredValueQuery } from './useStoredValue';

/** A screen that proposes exercises waits for this, since the context lacks today's injuries until then. */
export function useTemporaryInjuriesQuery() {
  return useStoredValueQuery(TEMPORARY_INJURIES_KEY);
}

/** The parts reported with Hurts today. */
export function useTemporaryInjuries(): BodyPart[] | undefined {
  const localDate = useAppSelector(selectLocalDate);
  return useTemporaryInjuriesQuery().value?.[localDate];
}

export function useTrainingContext(): TrainingContext {
  const user = useAppSelector(selectUser);
  const catalog = useAppSelector(selectCatalog);
  const { data: storedExercises } = useListCustomExercisesQuery();
  const temporaryInjuries = useTemporaryInjuries();

  return useMemo(() => {
    const customExercises = storedExercises ?? [];
    const archivedIds = customExercises.filter(({ isArchived }) => isArchived).map(({ id }) => id);
    const exercises = [...catalog.exercises, ...customExercises.map(convertCustomExercise)];
    const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
    return {
      exercises: exercises.filter(({ id }) => !archivedIds.includes(id)),
      getExercise: (id) => exercisesById.get(id) ?? createUnknownExercise(id),
      injuries: [...user.injuries, ...(temporaryInjuries ?? [])],
      equipment: user.equipment,
      goals: user.goals,
      experience: user.experience,
      unit: user.weightUnit,
    };
  }, [user, catalog, storedExercises, temporaryInjuries]);
}
