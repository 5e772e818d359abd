import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import type { Photo } from '@/store/api/generated';
import { useTheme } from '@/theme/ThemeScope';

import { PhotoFrame } from './PhotoFrame';
import { PhotoImage } from './PhotoImage';

interface PhotoOptionProps {
  photo: Photo;
  size: 'thumbnail' | 'full';
  label: string;
  isSelected: boolean;
  onPress: () => void;
  style: StyleProp<ViewStyle>;
  /** The caption. */
  children: ReactNode;
}

/** A photo as a radio button, outlined when selected. */
export function PhotoOption({
  photo,
  size,
  label,
  isSelected,
  onPress,
  style,
  children,
}: PhotoOptionProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      haptic="light"
      onPress={onPress}
      style={style}
    >
      <View style={[styles.outline, { borderColor: isSelected ? colors.accent : 'transparent' }]}>
        <PhotoFrame>
          <PhotoImage image={photo.image} size={size} />
        </PhotoFrame>
      </View>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  outline: { borderWidth: 2, borderRadius: 16, padding: 2, marginBottom: 4 },
});
