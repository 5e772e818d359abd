import { useNavigation } from '@react-navigation/native';

import { useSave } from '@/components/domain/status/useSave';
import type { Track } from '@/rules/spirit/tracks';
import { startPlayback } from '@/store/spirit/playback';

/** Returns the function that saves the current practice, starts a track and shows the player. */
export function useOpenPlayer() {
  const navigation = useNavigation();
  const { runSave } = useSave();
  return (track: Track) => runSave(startPlayback(track), () => navigation.navigate('Player'));
}
