import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useSave } from '@/components/domain/status/useSave';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isResistanceMode } from '@/rules/training/prescription';
import { removeSet, updateSet, type WorkoutEdit } from '@/rules/training/workoutEdits';
import type { WorkoutSet } from '@/store/api/generated';
import { editWorkout } from '@/store/training/writeSession';
import { TOUCH_TARGET } from '@/theme/metrics';

import { MAX_TABLE_FONT_SCALE, setColumns } from './setColumns';

interface SetMenuProps {
  workoutId: string;
  set: WorkoutSet;
  setName: string;
  symbol: string;
}

/** The set's number, which opens its options. */
export function SetMenu({ workoutId, set, setName, symbol }: SetMenuProps) {
  const { runSave } = useSave();
  const [isOpen, setIsOpen] = useState(false);
  function saveEdit(edit: WorkoutEdit) {
    setIsOpen(false);
    runSave(editWorkout(workoutId, edit));
  }
  return (
    <>
      <Touchable
        aria-label={`${setName} options`}
        onPress={() => setIsOpen(true)}
        style={[setColumns.button, styles.button]}
      >
        <Text
          variant="row"
          color={set.isWarmup ? 'achievement' : undefined}
          isCentered
          maxFontSizeMultiplier={MAX_TABLE_FONT_SCALE}
        >
          {symbol}
        </Text>
      </Touchable>
      {isOpen && (
        <Sheet title={setName} onClose={() => setIsOpen(false)}>
          <RowGroup>
            {isResistanceMode(set.mode ?? 'strength') && (
              <ListRow
                leading={<IconTile icon="sunny" color="achievement" />}
                title={set.isWarmup ? 'Make it a working set' : 'Make it a warm-up set'}
                subtitle="Warm-up sets count towards no record or hint"
                trailing={null}
                onPress={() => saveEdit(updateSet(set.id, { isWarmup: !set.isWarmup }))}
              />
            )}
            <ListRow
              leading={<IconTile icon="trash-outline" color="danger" />}
              title="Remove set"
              titleColor="danger"
              trailing={null}
              onPress={() => saveEdit(removeSet(set.id))}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { minHeight: TOUCH_TARGET, justifyContent: 'center' } });
