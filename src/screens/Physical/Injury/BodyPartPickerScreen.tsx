import { useState } from 'react';

import { useSave } from '@/components/domain/status/useSave';
import { Card } from '@/components/ui/Card';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { TopBar } from '@/components/ui/TopBar';
import { useTrainingContext } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { planInjurySwaps } from '@/rules/training/sessionExercises';
import type { BodyPart } from '@/store/api/generated';
import { useFindActiveSessionQuery } from '@/store/training/queries';
import { reportInjury } from '@/store/training/workouts';

import { MissingWorkoutScreen } from '../MissingWorkoutScreen';
import { BodyDiagram, SIDE_LABELS, type BodySide } from './BodyDiagram';
import { SwapPreviewSheet } from './SwapPreviewSheet';

export function BodyPartPickerScreen({ navigation }: ScreenProps<'BodyPartPicker'>) {
  const context = useTrainingContext();
  const query = useFindActiveSessionQuery();
  const { runSave } = useSave();
  const [side, setSide] = useState<BodySide>('front');
  const [part, setPart] = useState<BodyPart>();
  const session = query.data;
  if (!session) {
    return <MissingWorkoutScreen query={query} />;
  }

  return (
    <Screen header={<TopBar />}>
      <ScreenTitle
        title="Where does it hurt?"
        description="Tap the spot. Nothing else today will load it."
      />
      <Card style={{ alignItems: 'center', gap: 24 }}>
        <SingleChoiceChips label="Side" options={SIDE_LABELS} value={side} onChange={setSide} />
        <BodyDiagram side={side} selectedPart={part} onSelect={setPart} />
      </Card>
      {part && (
        <SwapPreviewSheet
          part={part}
          swaps={planInjurySwaps(session, part, context)}
          context={context}
          onConfirm={() => {
            setPart(undefined);
            runSave(reportInjury(session.workout.id, part, context), navigation.goBack);
          }}
          onClose={() => setPart(undefined)}
        />
      )}
    </Screen>
  );
}
