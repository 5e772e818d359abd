import type { CustomExerciseInput, RoutineInput } from '../api/generated';
import { writeLocally } from '../sync/localWrite';

/** A record without an `id` is new. */
export type Draft<Input> = Omit<Input, 'id'> & { id?: string };

export const saveRoutine = (draft: Draft<RoutineInput>) =>
  writeLocally((write) => {
    const body = { revision: 0, ...draft, id: draft.id ?? write.createUuid() };
    return write.saveRecord('routines', body, { method: 'POST', url: '/routines', body });
  });

export const deleteRoutine = (routineId: string) =>
  writeLocally((write) =>
    write.deleteRecord({ collection: 'routines', recordId: routineId }, `/routines/${routineId}`),
  );

export const saveCustomExercise = (draft: Draft<CustomExerciseInput>) =>
  writeLocally((write) => {
    const body = { revision: 0, ...draft, id: draft.id ?? write.createUuid() };
    return write.saveRecord('customExercises', body, {
      method: 'POST',
      url: '/custom-exercises',
      body,
    });
  });
