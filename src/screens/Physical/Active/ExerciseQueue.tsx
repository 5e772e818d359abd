import { useSave } from '@/components/domain/status/useSave';
import { describePrescription } from '@/components/domain/training/descriptions';
import type { ExerciseProps } from '@/components/domain/training/workoutProps';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { formatSetValues } from '@/rules/training/overload';
import {
  getRemainingPrescription,
  hasOpenSets,
  listOpenSets,
  splitWarmUp,
  type WorkoutExercise,
} from '@/rules/training/workoutExercises';
import { selectExercise } from '@/rules/training/workoutSession';
import { formatWeight } from '@/rules/units';
import { editSession } from '@/store/training/writeSession';

/** The workout's other exercises. Pressing one makes it the current one. */
export function ExerciseQueue({ workout, context, entry: current }: ExerciseProps) {
  const { runSave } = useSave();
  const { warmUp, main } = splitWarmUp(workout.sets);
  const [openDrill] = listOpenSets({ sets: warmUp });
  const openExercise = (exerciseId: string) =>
    runSave(editSession(workout.id, selectExercise(exerciseId)));
  const others = main.filter(({ exerciseId }) => exerciseId !== current.exerciseId);
  const sections = [
    { label: 'Up next', entries: others.filter(hasOpenSets) },
    { label: 'Done', entries: others.filter((entry) => !hasOpenSets(entry)) },
  ].filter(({ entries }) => entries.length > 0);

  function describeEntry(entry: WorkoutExercise): string {
    const [nextSet] = listOpenSets(entry);
    if (!nextSet) {
      return entry.sets.map((set) => formatSetValues(set, context.unit)).join(', ');
    }
    const volume = describePrescription(
      getRemainingPrescription(entry),
      context.getExercise(entry.exerciseId),
    );
    return nextSet.weightKg
      ? `${volume} · ${formatWeight(nextSet.weightKg, context.unit)}`
      : volume;
  }

  return (
    <>
      {openDrill && !current.isWarmUpDrill && (
        <RowGroup>
          <ListRow
            leading={<IconTile icon="sunny" color="achievement" />}
            title="Back to the warm-up"
            onPress={() => openExercise(openDrill.exerciseId)}
          />
        </RowGroup>
      )}
      {sections.map(({ label, entries }) => (
        <RowGroup key={label} label={label}>
          {entries.map((entry) => (
            <ListRow
              key={entry.exerciseId}
              leading={
                hasOpenSets(entry) ? (
                  <IconTile text={String(main.indexOf(entry) + 1)} />
                ) : (
                  <IconTile icon="checkmark" />
                )
              }
              title={context.getExercise(entry.exerciseId).name}
              subtitle={describeEntry(entry)}
              onPress={() => openExercise(entry.exerciseId)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
