import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { describePrescription } from '@/components/domain/training/descriptions';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Layout';
import { ListRow } from '@/components/ui/ListRow';
import { NumberChips } from '@/components/ui/NumberChips';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { formatClock, formatCount } from '@/rules/format';
import type { TrainingContext } from '@/rules/training/workoutPlan';
import type { Prescription } from '@/store/api/generated';

import { RestChips } from '../RestChips';

const TARGETS = [
  { name: 'setCount', label: 'Sets', values: [1, 2, 3, 4, 5, 6] },
  { name: 'targetReps', label: 'Reps', values: [1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20] },
  { name: 'durationSec', label: 'Seconds', values: [20, 30, 45, 60, 120, 300, 600, 1200] },
] as const;

const describeRest = ({ restSec }: Prescription) =>
  restSec > 0 ? `rest ${formatClock(restSec)}` : 'no rest';

interface PrescriptionListProps {
  prescriptions: Prescription[];
  context: TrainingContext;
  onChange: (prescriptions: Prescription[]) => void;
}

/** A routine's exercises. Each opens a sheet that edits, moves or removes it. */
export function PrescriptionList({
  prescriptions,
  context: { getExercise },
  onChange,
}: PrescriptionListProps) {
  const [editedId, setEditedId] = useState<string | null>(null);
  const editedIndex = prescriptions.findIndex(({ exerciseId }) => exerciseId === editedId);
  const edited = prescriptions[editedIndex];
  const others = prescriptions.filter((prescription) => prescription !== edited);
  const insertPrescription = (prescription: Prescription, index: number) =>
    onChange([...others.slice(0, index), prescription, ...others.slice(index)]);

  function removePrescription() {
    setEditedId(null);
    onChange(others);
  }

  return (
    <>
      <RowGroup label={formatCount(prescriptions.length, 'exercise')}>
        {prescriptions.map((prescription, index) => {
          const exercise = getExercise(prescription.exerciseId);
          return (
            <ListRow
              key={exercise.id}
              leading={<IconTile text={String(index + 1)} />}
              title={exercise.name}
              subtitle={`${describePrescription(prescription, exercise)} · ${describeRest(prescription)}`}
              onPress={() => setEditedId(exercise.id)}
            />
          );
        })}
      </RowGroup>
      {edited && (
        <Sheet
          title={`${editedIndex + 1}. ${getExercise(edited.exerciseId).name}`}
          onClose={() => setEditedId(null)}
        >
          {TARGETS.map(
            ({ name, label, values }) =>
              edited[name] !== undefined && (
                <NumberChips
                  key={name}
                  label={label}
                  options={values}
                  value={edited[name]}
                  onChange={(value) =>
                    insertPrescription({ ...edited, [name]: value }, editedIndex)
                  }
                />
              ),
          )}
          <RestChips
            restSec={edited.restSec}
            onChange={(restSec) => insertPrescription({ ...edited, restSec }, editedIndex)}
          />
          <Row gap={8}>
            <Button
              variant="outlined"
              isCompact
              icon="arrow-up"
              label="Move up"
              isDisabled={editedIndex === 0}
              onPress={() => insertPrescription(edited, editedIndex - 1)}
              style={styles.move}
            />
            <Button
              variant="outlined"
              isCompact
              icon="arrow-down"
              label="Move down"
              isDisabled={editedIndex === others.length}
              onPress={() => insertPrescription(edited, editedIndex + 1)}
              style={styles.move}
            />
          </Row>
          <Button
            variant="text"
            color="danger"
            label="Remove from routine"
            onPress={removePrescription}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ move: { flex: 1, paddingHorizontal: 8 } });
