import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useAppDispatch } from '@/hooks/useStore';
import type { PlayerState } from '@/services/audioPlayer';
import { pausePlayback, resumePlayback } from '@/store/spirit/playback';
import { useTheme } from '@/theme/ThemeScope';

const PAUSE = { label: 'Pause', icon: 'pause', createAction: pausePlayback } as const;

const CONTROLS = {
  loading: PAUSE,
  playing: PAUSE,
  paused: { label: 'Play', icon: 'play', createAction: resumePlayback },
  failed: { label: 'Retry', icon: 'refresh', createAction: resumePlayback },
} as const;

export function PlayButton({ state, size }: { state: PlayerState; size: number }) {
  const dispatch = useAppDispatch();
  const { colors } = useTheme();
  if (state === 'ended') {
    return null;
  }
  const { label, icon, createAction } = CONTROLS[state];
  // A triangle looks centered only when it sits right of center.
  const paddingLeft = icon === 'play' ? size / 16 : 0;
  return (
    <Touchable
      aria-label={label}
      haptic="light"
      onPress={() => dispatch(createAction())}
      style={[styles.button, { width: size, paddingLeft, backgroundColor: colors.spirit }]}
    >
      <Icon name={icon} size={size * 0.45} color="onAccent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { aspectRatio: 1, borderRadius: '50%', alignItems: 'center', justifyContent: 'center' },
});
