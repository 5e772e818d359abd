import { Text } from '@/components/ui/Text';
import type { Pillar } from '@/store/api/generated';

import { PillarRing } from './PillarRing';

interface AlignmentRingProps {
  size: number;
  score: number;
  donePillars?: readonly Pillar[];
}

/** The pillar ring around a day's score. The figure scales with the ring, not with the text size. */
export function AlignmentRing({ size, score, donePillars }: AlignmentRingProps) {
  const labelSize = Math.max(11, size * 0.085);
  return (
    <PillarRing
      size={size}
      donePillars={donePillars}
      label={`Alignment ${score} of 100`}
      isAnimated
    >
      <Text
        variant="display"
        allowFontScaling={false}
        style={{ fontSize: size * 0.3, lineHeight: size * 0.34 }}
      >
        {score}
      </Text>
      <Text
        variant="captionStrong"
        color="foregroundSubtle"
        allowFontScaling={false}
        style={{ fontSize: labelSize, lineHeight: labelSize * 1.3 }}
      >
        Alignment
      </Text>
    </PillarRing>
  );
}
