import { RoutineRow } from '@/components/domain/training/RoutineRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useListRoutinesQuery } from '@/store/training/queries';

/** The routines that a coach has assigned, under each coach's name. */
export function AssignedRoutines() {
  const { data: routines = [] } = useListRoutinesQuery();
  const coachNames = new Set(routines.flatMap(({ coachName }) => coachName ?? []));

  return [...coachNames].map((coachName) => (
    <RowGroup key={coachName} label={`From ${coachName}`}>
      {routines
        .filter((routine) => routine.coachName === coachName)
        .map((routine) => (
          <RoutineRow key={routine.id} routine={routine} />
        ))}
    </RowGroup>
  ));
}
