import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

export interface VideoPlayerProps {
  /** Read once, so that a renewed signature does not restart the playback. */
  initialUri: string;
  playbackRate: number;
  onError: () => void;
}

/** A looping video with the system's controls. It fills its parent. */
export function DeviceVideoPlayer({ initialUri, playbackRate, onError }: VideoPlayerProps) {
  const [uri] = useState(initialUri);
  const player = useVideoPlayer(uri, (newPlayer) => {
    newPlayer.loop = true;
  });
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(() => applyPlaybackRate(player, playbackRate), [player, playbackRate]);

  return <VideoView player={player} contentFit="contain" style={styles.video} />;
}

function applyPlaybackRate(player: { playbackRate: number }, playbackRate: number): void {
  // On iOS, any assignment starts the playback.
  if (player.playbackRate !== playbackRate) {
    player.playbackRate = playbackRate;
  }
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
