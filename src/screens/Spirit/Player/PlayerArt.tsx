import { useMemo, useState } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';

import { getCoverScene } from '@/components/domain/spirit/covers';
import { Landscape } from '@/components/ui/Landscape';
import type { Playback } from '@/store/spirit/playbackSlice';
import type { Scene } from '@/theme/scenes';
import { useTheme } from '@/theme/ThemeScope';

import { BreathPacer } from './BreathPacer';

const MAX_PACER_SIZE = 280;

/** Darkens the top of the sky for the status bar, and merges the front hill with the screen. */
function createPlayerScene(cover: Scene, backgroundColor: string, hasPacer: boolean): Scene {
  const frontHill = cover.hills.at(-1);
  return {
    ...cover,
    sky: [frontHill?.color ?? backgroundColor, cover.sky[1]],
    hills: cover.hills.map((hill) =>
      hill === frontHill ? { ...hill, color: backgroundColor } : hill,
    ),
    // The pacer replaces the sun.
    ...(hasPacer && { sun: { ...cover.sun, radius: 0 } }),
  };
}

/** The track's cover, in all the height that the controls leave. */
export function PlayerArt({ playback }: { playback: Playback }) {
  const { colors } = useTheme();
  const [layout, setLayout] = useState<LayoutRectangle>();
  const { id, kind } = playback.track;
  const hasPacer = kind === 'breathwork';
  const scene = useMemo(
    () => createPlayerScene(getCoverScene(id), colors.background, hasPacer),
    [id, colors.background, hasPacer],
  );
  return (
    <View onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)} style={styles.art}>
      {layout && layout.height > 0 && (
        <>
          <Landscape scene={scene} aspectRatio={layout.width / layout.height} />
          <View style={[styles.edgeMask, { backgroundColor: colors.background }]} />
          {hasPacer && (
            <BreathPacer
              playback={playback}
              size={Math.min(MAX_PACER_SIZE, layout.height * 0.85)}
              color={scene.sun.color}
            />
          )}
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  art: { flexGrow: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  // At a fractional height, the rear hills show in the drawing's last row of pixels.
  edgeMask: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 3 },
});
