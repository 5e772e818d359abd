import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PendingScreen } from '@/components/domain/layout/PendingScreen';
import { RejectionNotice } from '@/components/domain/status/RejectionNotice';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SingleChoiceChips } from '@/components/ui/Chips';
import { EmptyView } from '@/components/ui/EmptyView';
import { Landscape } from '@/components/ui/Landscape';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { StepList } from '@/components/ui/StepList';
import { TopBar } from '@/components/ui/TopBar';
import { useServices } from '@/hooks/useServices';
import { useTemporaryInjuriesQuery } from '@/hooks/useTrainingContext';
import type { ScreenProps } from '@/navigation/routes';
import { formatMinutes } from '@/rules/format';
import { completeChallenge } from '@/store/training/challenges';
import { CARD_RADIUS } from '@/theme/metrics';
import { ACCENT_SCENES } from '@/theme/scenes';

import { Stopwatch } from './Stopwatch';
import { useDailyChallenge } from './useDailyChallenge';

const VARIANT_LABELS = { standard: 'Standard', gentle: 'Gentle' };
const COVER_ASPECT_RATIO = 2.6;

export function DailyChallengeScreen({ navigation }: ScreenProps<'DailyChallenge'>) {
  const { haptics } = useServices();
  const { runSave, isSaving } = useSave();
  const [chosenVariant, setChosenVariant] = useState<keyof typeof VARIANT_LABELS>();
  const selection = useDailyChallenge();
  const injuriesQuery = useTemporaryInjuriesQuery();
  if (injuriesQuery.value === undefined) {
    return <PendingScreen query={injuriesQuery} />;
  }
  if (!selection) {
    return (
      <Screen header={<TopBar />}>
        <EmptyView title="No challenge today" message="None suits your injuries and equipment." />
      </Screen>
    );
  }
  const { challenge, eligibleVariants, completion } = selection;
  const variantName = chosenVariant ?? eligibleVariants[0] ?? 'gentle';
  const { summary, steps, durationSec } = challenge[variantName];
  const saveCompletion = () =>
    runSave(
      completeChallenge({ challengeId: challenge.id, isGentle: variantName === 'gentle' }),
      () => {
        haptics.playFeedback('success');
        navigation.goBack();
      },
    );

  return (
    <Screen
      header={<TopBar />}
      footer={
        !completion && <Button label="Mark as done" isBusy={isSaving} onPress={saveCompletion} />
      }
    >
      <View style={styles.cover}>
        <Landscape scene={ACCENT_SCENES.physical} aspectRatio={COVER_ASPECT_RATIO} />
      </View>
      <ScreenTitle
        overline={`Daily challenge · about ${formatMinutes(durationSec / 60)}`}
        title={challenge.title}
        description={summary}
      />
      {completion && (
        <>
          <RejectionNotice collection="challengeCompletions" recordId={completion.id} />
          <Notice icon="checkmark-circle" message="Done for today. A new one arrives tomorrow." />
        </>
      )}
      {eligibleVariants.length > 1 && (
        <SingleChoiceChips
          label="Version"
          options={VARIANT_LABELS}
          value={variantName}
          onChange={setChosenVariant}
        />
      )}
      <Card>
        <StepList steps={steps} />
      </Card>
      {!completion && <Stopwatch />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: COVER_ASPECT_RATIO, borderRadius: CARD_RADIUS, overflow: 'hidden' },
});
