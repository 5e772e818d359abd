import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { BarbellFigure } from '@/components/domain/training/BarbellFigure';
import { describePrescription } from '@/components/domain/training/descriptions';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { EMBLEM_SIZE, LandscapeCard } from '@/components/ui/LandscapeCard';
import { Monogram } from '@/components/ui/Monogram';
import { Text } from '@/components/ui/Text';
import { useAppSelector } from '@/hooks/useStore';
import type { ProfileAnswers } from '@/rules/profile';
import { computePlateLoad } from '@/rules/training/plates';
import { prescribeExercise } from '@/rules/training/prescription';
import { convertToKg, formatWeight } from '@/rules/units';
import type { Voice, WeightUnit } from '@/store/api/generated';
import { selectCatalog } from '@/store/member/selectors';
import { ACCENT_SCENES, type Scene } from '@/theme/scenes';

import { VOICE_CHOICES } from './choices';

const EXAMPLE_EXERCISE_ID = 'back-squat';
const EXAMPLE_WEIGHTS: Record<WeightUnit, number> = { kg: 85, lb: 195 };
const VOICE_SCENES: Record<Voice, Scene> = {
  coach: ACCENT_SCENES.mental,
  guide: ACCENT_SCENES.spirit,
};

export interface ProfilePreviewProps {
  control: Control<ProfileAnswers>;
}

export function NamePreview({ control }: ProfilePreviewProps) {
  const name = useWatch({ control, name: 'displayName' }).trim();
  return (
    <LandscapeCard
      scene={ACCENT_SCENES.brand}
      emblem={
        name ? <Monogram name={name} size={EMBLEM_SIZE} /> : <Icon name="person" color="accent" />
      }
    >
      <Text variant="overline" color="accent">
        How you appear
      </Text>
      <Text variant="cardTitle" color={name ? 'foreground' : 'foregroundSubtle'} numberOfLines={2}>
        {name || 'Your name'}
      </Text>
    </LandscapeCard>
  );
}

export function ExperiencePreview({ control }: ProfilePreviewProps) {
  const [goals, experience] = useWatch({ control, name: ['goals', 'experience'] });
  const { exercises } = useAppSelector(selectCatalog);
  const exercise = exercises.find(({ id }) => id === EXAMPLE_EXERCISE_ID);
  if (!exercise) {
    return null;
  }
  const prescription = prescribeExercise(exercise, ['strength'], { goals, experience });
  return (
    <LandscapeCard scene={ACCENT_SCENES.physical}>
      <Text variant="overline" color="physical">
        In a workout
      </Text>
      <Text variant="cardTitle">
        {exercise.name}, {describePrescription(prescription, exercise)}
      </Text>
      <Text variant="caption">Sets, reps and the choice of exercises follow your level.</Text>
    </LandscapeCard>
  );
}

export function WeightUnitPreview({ control }: ProfilePreviewProps) {
  const unit = useWatch({ control, name: 'weightUnit' });
  const weightKg = convertToKg(EXAMPLE_WEIGHTS[unit], unit);
  const plates = computePlateLoad(weightKg, unit)?.platesPerSide ?? [];
  return (
    <Card style={styles.barbell}>
      <Text variant="overline">In a workout</Text>
      <BarbellFigure platesPerSide={plates} />
      <Text variant="screenTitle">{formatWeight(weightKg, unit)}</Text>
      <Text variant="caption">Each side: {plates.join(' + ')}</Text>
    </Card>
  );
}

export function VoicePreview({ control }: ProfilePreviewProps) {
  const voice = useWatch({ control, name: 'voice' });
  return (
    <LandscapeCard scene={VOICE_SCENES[voice]} aspectRatio={2.4}>
      <Text variant="overline" color="spirit">
        Your sessions
      </Text>
      <Text variant="cardTitle">Led by the {VOICE_CHOICES[voice].label}</Text>
      <Text variant="caption">You can switch voices in the player.</Text>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({ barbell: { alignItems: 'center', gap: 4 } });
