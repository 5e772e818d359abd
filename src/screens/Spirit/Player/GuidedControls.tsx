import { StyleSheet } from 'react-native';

import { SingleChoiceChips } from '@/components/ui/Chips';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useShowToast } from '@/components/ui/ToastHost';
import { Touchable } from '@/components/ui/Touchable';
import { useAppDispatch } from '@/hooks/useStore';
import type { Voice } from '@/store/api/generated';
import { describeError } from '@/store/api/problems';
import { seekPlayback, switchVoice } from '@/store/spirit/playback';
import type { Playback } from '@/store/spirit/playbackSlice';
import { toTint } from '@/theme/colors';
import { useTheme } from '@/theme/ThemeScope';

import { PlayButton } from './PlayButton';
import { Scrubber } from './Scrubber';

const SKIP_SEC = 15;
const VOICE_LABELS: Record<Voice, string> = { coach: 'Coach', guide: 'Guide' };

export function GuidedControls({
  playback,
  buttonSize,
}: {
  playback: Playback;
  buttonSize: number;
}) {
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { track, state, positionSec, voice } = playback;
  const seekTo = (targetSec: number) => dispatch(seekPlayback(targetSec));

  function handleVoiceChange(selectedVoice: Voice) {
    dispatch(switchVoice(selectedVoice)).catch((error: unknown) =>
      showToast({ message: describeError(error) }),
    );
  }

  return (
    <Column>
      <Scrubber
        positionSec={positionSec}
        durationSec={track.durationSec}
        stepSec={SKIP_SEC}
        onSeek={seekTo}
      />
      <Column gap={buttonSize / 4} style={styles.buttons}>
        <Row gap={32}>
          <SkipButton
            label={`Back ${SKIP_SEC} seconds`}
            text={`−${SKIP_SEC}`}
            onPress={() => seekTo(positionSec - SKIP_SEC)}
          />
          <PlayButton state={state} size={buttonSize} />
          <SkipButton
            label={`Forward ${SKIP_SEC} seconds`}
            text={`+${SKIP_SEC}`}
            onPress={() => seekTo(positionSec + SKIP_SEC)}
          />
        </Row>
        <SingleChoiceChips
          label="Voice"
          options={VOICE_LABELS}
          value={voice}
          onChange={handleVoiceChange}
        />
      </Column>
    </Column>
  );
}

function SkipButton({
  label,
  text,
  onPress,
}: {
  label: string;
  text: string;
  onPress: () => void;
}) {
  const backgroundColor = toTint(useTheme().colors.accent);
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.skip, { backgroundColor }]}>
      <Text variant="label" color="accent" maxFontSizeMultiplier={1.3}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  buttons: { alignItems: 'center', marginTop: 4 },
  skip: { width: 48, height: 48, borderRadius: 24, alignItems: 'center', justifyContent: 'center' },
});
