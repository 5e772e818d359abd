import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_RADIUS } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 2;

interface PostPhotoFrameProps {
  photo: { width: number; height: number };
  label: string;
  children: ReactNode;
}

/** Reserves a photo's height before it loads, and crops one that is very tall or wide. */
export function PostPhotoFrame({ photo, label, children }: PostPhotoFrameProps) {
  const backgroundColor = useTheme().colors.surfaceVariant;
  const aspectRatio = Math.min(
    Math.max(photo.width / photo.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { aspectRatio, backgroundColor }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { borderRadius: CONTROL_RADIUS, overflow: 'hidden' } });
