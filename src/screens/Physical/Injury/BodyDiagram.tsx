import { StyleSheet, View } from 'react-native';

import { BodyFigure } from '@/components/domain/training/BodyFigure';
import { BODY_PART_LABELS } from '@/components/domain/training/trainingLabels';
import { Touchable } from '@/components/ui/Touchable';
import type { BodyPart } from '@/store/api/generated';
import { toTint } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';
import { useTheme } from '@/theme/ThemeScope';

const FIGURE_HEIGHT = 540;
const FIGURE_WIDTH = FIGURE_HEIGHT / 2;

export const SIDE_LABELS = { front: 'Front', back: 'Back' };
export type BodySide = keyof typeof SIDE_LABELS;

/** Fractions of the figure: `offset` from its midline, to both sides, and `top` from its top. */
type Target = { part: BodyPart; offset: number; top: number };

const TARGETS: Record<BodySide, Target[]> = {
  front: [
    { part: 'shoulder', offset: 0.2, top: 0.24 },
    { part: 'chest', offset: 0, top: 0.26 },
    { part: 'elbow', offset: 0.26, top: 0.36 },
    { part: 'abdomen', offset: 0, top: 0.37 },
    { part: 'wrist', offset: 0.35, top: 0.475 },
    { part: 'hip', offset: 0.12, top: 0.47 },
    { part: 'thigh', offset: 0.105, top: 0.585 },
    { part: 'knee', offset: 0.1, top: 0.71 },
    { part: 'ankle', offset: 0.1, top: 0.86 },
  ],
  back: [
    { part: 'neck', offset: 0, top: 0.185 },
    { part: 'upperBack', offset: 0, top: 0.29 },
    { part: 'upperArm', offset: 0.23, top: 0.31 },
    { part: 'lowerBack', offset: 0, top: 0.41 },
    { part: 'hamstring', offset: 0.105, top: 0.6 },
    { part: 'calf', offset: 0.11, top: 0.77 },
  ],
};

interface BodyDiagramProps {
  side: BodySide;
  selectedPart?: BodyPart;
  onSelect: (part: BodyPart) => void;
}

export function BodyDiagram({ side, selectedPart, onSelect }: BodyDiagramProps) {
  const { colors } = useTheme();

  function renderTarget({ part, offset, top }: Target) {
    const isSelected = part === selectedPart;
    const position = { left: (0.5 + offset) * FIGURE_WIDTH, top: top * FIGURE_HEIGHT };
    return (
      <Touchable
        key={`${part}${offset}`}
        role="radio"
        aria-label={BODY_PART_LABELS[part]}
        aria-checked={isSelected}
        // Left and right select the same part, so screen readers get one of them.
        aria-hidden={offset < 0}
        haptic="light"
        onPress={() => onSelect(part)}
        style={[
          styles.target,
          position,
          isSelected && { backgroundColor: toTint(colors.accent, 0.3) },
        ]}
      >
        <View
          style={[
            styles.dot,
            {
              borderColor: colors.accent,
              backgroundColor: isSelected ? colors.accent : colors.surface,
            },
          ]}
        />
      </Touchable>
    );
  }

  return (
    <View role="radiogroup" aria-label="Body parts" style={styles.diagram}>
      <BodyFigure side={side} height={FIGURE_HEIGHT} />
      {TARGETS[side]
        .flatMap((target) =>
          target.offset === 0 ? target : [target, { ...target, offset: -target.offset }],
        )
        .map(renderTarget)}
    </View>
  );
}

const styles = StyleSheet.create({
  // The drawing has empty margins above the head and below the feet.
  diagram: { alignSelf: 'center', width: FIGURE_WIDTH, marginVertical: -24 },
  target: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    margin: -TOUCH_TARGET / 2,
    borderRadius: TOUCH_TARGET / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 18, height: 18, borderRadius: 9, borderWidth: 2.5 },
});
