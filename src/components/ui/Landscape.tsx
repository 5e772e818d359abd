import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import type { Scene } from '@/theme/scenes';

import { LandscapeHill } from './LandscapeHill';
import { LandscapeSky } from './LandscapeSky';

const VIEW_WIDTH = 400;

interface LandscapeProps {
  scene: Scene;
  /** Width over height of the drawing. It fills its parent, and is cropped where that differs. */
  aspectRatio: number;
}

/** Layered hills under a sun, for covers and empty states. Players render it with every status. */
export const Landscape = memo(function Landscape({ scene, aspectRatio }: LandscapeProps) {
  const size = { width: VIEW_WIDTH, height: VIEW_WIDTH / aspectRatio };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${size.width} ${size.height}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <LandscapeSky scene={scene} {...size} />
        {scene.hills.map((hill, index) => (
          <LandscapeHill key={index} hill={hill} sun={scene.sun} {...size} />
        ))}
      </Svg>
    </View>
  );
});
