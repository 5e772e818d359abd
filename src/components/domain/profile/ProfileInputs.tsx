import { useController, type Control } from 'react-hook-form';

import { BODY_PART_LABELS, EQUIPMENT_LABELS } from '@/components/domain/training/trainingLabels';
import { MultipleChoiceChips, toggleOption } from '@/components/ui/Chips';
import { ChoiceTile, ChoiceTiles, type Choice } from '@/components/ui/ChoiceTiles';
import { FormTextField } from '@/components/ui/FormTextField';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { EQUIPMENT_PRESETS, findEquipmentPreset, type ProfileAnswers } from '@/rules/profile';

import { EQUIPMENT_PRESET_CHOICES, GOAL_CHOICES } from './choices';

export interface ProfileInputProps {
  control: Control<ProfileAnswers>;
  label: string;
  /** Called by the keyboard's return key. */
  onSubmit: () => void;
}

export function NameInput({ control, label, onSubmit }: ProfileInputProps) {
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={label}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
    />
  );
}

export function GoalsInput({ control, label }: ProfileInputProps) {
  const { value, onChange } = useController({ control, name: 'goals' }).field;
  return (
    <ChoiceTiles
      role="checkbox"
      label={label}
      choices={GOAL_CHOICES}
      isSelected={(goal) => value.includes(goal)}
      onPress={(goal) => onChange(toggleOption(value, goal))}
    />
  );
}

interface SingleChoiceInputProps extends ProfileInputProps {
  name: 'experience' | 'weightUnit' | 'voice';
  choices: Record<string, Choice>;
}

export function SingleChoiceInput({ control, label, name, choices }: SingleChoiceInputProps) {
  const { value, onChange } = useController({ control, name }).field;
  return (
    <ChoiceTiles
      role="radio"
      label={label}
      choices={choices}
      isSelected={(choice) => choice === value}
      onPress={onChange}
    />
  );
}

export function InjuriesInput({ control, label }: ProfileInputProps) {
  const { value, onChange } = useController({ control, name: 'injuries' }).field;
  return (
    <>
      <ChoiceTile
        role="checkbox"
        icon="shield-checkmark-outline"
        label="No injuries"
        description="Every exercise is open to me"
        isSelected={value.length === 0}
        onPress={() => onChange([])}
      />
      <Text variant="overline">Or choose what to protect</Text>
      <MultipleChoiceChips
        label={label}
        options={BODY_PART_LABELS}
        value={value}
        onChange={onChange}
      />
      <Notice
        icon="medkit-outline"
        message="Tercet gives no medical advice. If something hurts, stop and ask a clinician."
      />
    </>
  );
}

export function EquipmentInput({ control, label }: ProfileInputProps) {
  const { value, onChange } = useController({ control, name: 'equipment' }).field;
  return (
    <>
      <ChoiceTiles
        role="radio"
        label="Presets"
        choices={EQUIPMENT_PRESET_CHOICES}
        isSelected={(preset) => preset === findEquipmentPreset(value)}
        onPress={(preset) => onChange(EQUIPMENT_PRESETS[preset])}
      />
      <Text variant="overline">Adjust the list</Text>
      <MultipleChoiceChips
        label={label}
        options={EQUIPMENT_LABELS}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
