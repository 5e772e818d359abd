import type { ComponentType } from 'react';

import { Entrance } from '@/components/ui/Entrance';
import type { IconName } from '@/components/ui/Icon';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import type { ProfileField } from '@/rules/profile';
import { SECTION_GAP } from '@/theme/metrics';

import { EXPERIENCE_CHOICES, VOICE_CHOICES, WEIGHT_UNIT_CHOICES } from './choices';
import {
  EquipmentInput,
  GoalsInput,
  InjuriesInput,
  NameInput,
  SingleChoiceInput,
  type ProfileInputProps,
} from './ProfileInputs';
import {
  ExperiencePreview,
  NamePreview,
  VoicePreview,
  WeightUnitPreview,
  type ProfilePreviewProps,
} from './ProfilePreviews';

interface Question {
  label: string;
  icon: IconName;
  title: string;
  description: string;
  Input: ComponentType<ProfileInputProps>;
  /** Shows the effect of the current answer. */
  Preview?: ComponentType<ProfilePreviewProps>;
}

export const PROFILE_QUESTIONS: Record<ProfileField, Question> = {
  displayName: {
    label: 'Name',
    icon: 'person-outline',
    title: 'What should we call you?',
    description: 'Other members see this name on your posts and in teams.',
    Input: NameInput,
    Preview: NamePreview,
  },
  goals: {
    label: 'Goals',
    icon: 'compass-outline',
    title: 'What brings you here?',
    description: 'Choose as many as you like.',
    Input: GoalsInput,
  },
  experience: {
    label: 'Experience',
    icon: 'trending-up-outline',
    title: 'How much have you trained?',
    description: 'Your workouts start from where you are.',
    Input: (props) => (
      <SingleChoiceInput {...props} name="experience" choices={EXPERIENCE_CHOICES} />
    ),
    Preview: ExperiencePreview,
  },
  injuries: {
    label: 'Injuries',
    icon: 'bandage-outline',
    title: 'Anything to work around?',
    description: 'Workouts leave out exercises that load these areas.',
    Input: InjuriesInput,
  },
  equipment: {
    label: 'Equipment',
    icon: 'barbell-outline',
    title: 'What do you train with?',
    description: 'Workouts use only what you have.',
    Input: EquipmentInput,
  },
  weightUnit: {
    label: 'Units',
    icon: 'scale-outline',
    title: 'How do you count weight?',
    description: 'You can switch later, and your history converts.',
    Input: (props) => (
      <SingleChoiceInput {...props} name="weightUnit" choices={WEIGHT_UNIT_CHOICES} />
    ),
    Preview: WeightUnitPreview,
  },
  voice: {
    label: 'Voice',
    icon: 'headset-outline',
    title: 'Which voice suits you?',
    description: 'It leads your meditation and breathwork.',
    Input: (props) => <SingleChoiceInput {...props} name="voice" choices={VOICE_CHOICES} />,
    Preview: VoicePreview,
  },
};

interface ProfileQuestionProps extends Omit<ProfileInputProps, 'label'> {
  field: ProfileField;
}

/** One question with its input, for onboarding and for Settings. */
export function ProfileQuestion({ field, ...inputProps }: ProfileQuestionProps) {
  const { label, title, description, Input, Preview } = PROFILE_QUESTIONS[field];
  return (
    <Entrance style={{ gap: SECTION_GAP }}>
      <ScreenTitle title={title} description={description} />
      <Input label={label} {...inputProps} />
      {Preview && <Preview control={inputProps.control} />}
    </Entrance>
  );
}
