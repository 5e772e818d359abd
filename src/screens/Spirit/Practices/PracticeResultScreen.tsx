import { useEffect } from 'react';

import { DraftStatus } from '@/components/domain/status/DraftStatus';
import { useSave } from '@/components/domain/status/useSave';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CompletionHeader } from '@/components/ui/CompletionHeader';
import { EmptyView } from '@/components/ui/EmptyView';
import { FormTextField } from '@/components/ui/FormTextField';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import type { ScreenProps } from '@/navigation/routes';
import { isPracticeComplete, MIN_RECORDED_SEC } from '@/rules/spirit/practice';
import { startPlayback } from '@/store/spirit/playback';

import { PracticeStats, WeekProgress } from './PracticeStats';
import { useReflectionAnswer } from './useReflectionAnswer';

export function PracticeResultScreen({ navigation, route }: ScreenProps<'PracticeResult'>) {
  const { track, playedSec } = route.params;
  const { haptics } = useServices();
  const { runSave } = useSave();
  const { control, hasAnswer, autosaveStatus, isBusy, saveAnswer } = useReflectionAnswer(
    track.title,
    navigation.goBack,
  );
  const isComplete = isPracticeComplete(playedSec, track.durationSec);
  const isRecorded = playedSec >= MIN_RECORDED_SEC;
  const question = track.kind === 'reflection' ? track.closingQuestion : undefined;

  useEffect(() => {
    if (isComplete) {
      haptics.playFeedback('success');
    }
  }, [isComplete, haptics]);

  const restartTrack = () => runSave(startPlayback(track), () => navigation.replace('Player'));

  return (
    <Screen
      footer={
        <Button
          label={hasAnswer ? 'Save to journal' : 'Done'}
          isBusy={isBusy}
          onPress={hasAnswer ? saveAnswer : navigation.goBack}
        />
      }
    >
      {isComplete ? (
        <CompletionHeader title="Practice complete" subtitle={track.title} />
      ) : (
        <Column style={{ flexGrow: 1, justifyContent: 'center' }}>
          <EmptyView
            title="A short pause"
            message="A session counts towards your day once you’ve been through most of it."
            action={
              !hasAnswer && (
                <Button
                  label="Start again"
                  icon="refresh"
                  variant="outlined"
                  isCompact
                  onPress={restartTrack}
                />
              )
            }
          />
        </Column>
      )}
      {isRecorded && <PracticeStats playedSec={playedSec} />}
      {question ? (
        <Card style={{ gap: 12 }}>
          <Text variant="quote" color="foreground">
            {question}
          </Text>
          <FormTextField
            control={control}
            name="answer"
            label="Your answer"
            hint="Optional. Only you can read it."
            multiline
          />
          {hasAnswer && <DraftStatus status={autosaveStatus} />}
        </Card>
      ) : (
        isRecorded && <WeekProgress />
      )}
    </Screen>
  );
}
