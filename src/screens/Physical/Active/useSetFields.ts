import { useState } from 'react';

import { useSave } from '@/components/domain/status/useSave';
import {
  FIELDS_BY_LOAD_TYPE,
  formatSetField,
  parseSetField,
  type SetFieldName,
} from '@/rules/training/setFields';
import { beginSetEntry, type SetValueEntry } from '@/rules/training/workoutEdits';
import type { LoadType, WeightUnit, WorkoutSet } from '@/store/api/generated';
import { editWorkout } from '@/store/training/writeSession';

/** Text that is being typed, with the stored value from before its first keystroke. */
interface FieldDraft {
  text: string;
  originalValue: number | undefined;
  enterValue: SetValueEntry;
}

export interface SetFieldState {
  name: SetFieldName;
  text: string;
  error?: string;
  onChangeText: (text: string) => void;
  onBlur: () => void;
}

/**
 * Stores each valid keystroke at once. Invalid text stays in its field and restores the earlier
 * value, so that typing 600 does not leave 60 behind.
 */
export function useSetFields(
  workoutId: string,
  set: WorkoutSet,
  loadType: LoadType,
  unit: WeightUnit,
) {
  const { runSave, isSaving } = useSave();
  const [drafts, setDrafts] = useState<Partial<Record<SetFieldName, FieldDraft>>>({});
  const [editedField, setEditedField] = useState<SetFieldName | null>(null);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const fields = FIELDS_BY_LOAD_TYPE[loadType].map((name): SetFieldState => {
    const parseText = (text: string) => parseSetField(name, text, unit);
    const draft = drafts[name];
    const text = draft?.text ?? formatSetField(name, set, unit);
    const result = parseText(text);
    // Once the field is left and its value is stored, it follows the stored value again.
    if (draft && editedField !== name && !isSaving && (result.isValid || text === '')) {
      setDrafts({ ...drafts, [name]: undefined });
    }
    return {
      name,
      text,
      error: !result.isValid && (text !== '' || isSubmitted) ? result.message : undefined,
      onChangeText(newText) {
        const originalValue = draft ? draft.originalValue : set[name];
        const enterValue = draft?.enterValue ?? beginSetEntry(set.id, name);
        const newResult = parseText(newText);
        const value = newResult.isValid ? newResult.value : originalValue;
        setEditedField(name);
        setDrafts({ ...drafts, [name]: { text: newText, originalValue, enterValue } });
        runSave(editWorkout(workoutId, enterValue(value)));
      },
      onBlur: () => setEditedField(null),
    };
  });

  /** Reports whether every field is valid, and shows the errors of empty fields if not. */
  function validateFields(): boolean {
    const isValid = fields.every(({ name, text }) => parseSetField(name, text, unit).isValid);
    setIsSubmitted(!isValid);
    return isValid;
  }

  return { fields, validateFields };
}
