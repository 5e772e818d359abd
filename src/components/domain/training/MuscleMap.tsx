import type { Slug } from 'react-native-body-highlighter';

import { listOptions } from '@/components/ui/Chips';
import { Row } from '@/components/ui/Layout';
import { formatList } from '@/rules/format';
import type { Muscle } from '@/store/api/generated';

import { BodyFigure } from './BodyFigure';
import { MUSCLE_LABELS } from './trainingLabels';

const REGION_BY_MUSCLE: Record<Muscle, Slug> = {
  chest: 'chest',
  lats: 'upper-back',
  upperBack: 'upper-back',
  traps: 'trapezius',
  lowerBack: 'lower-back',
  frontDelts: 'deltoids',
  sideDelts: 'deltoids',
  rearDelts: 'deltoids',
  biceps: 'biceps',
  triceps: 'triceps',
  forearms: 'forearm',
  quads: 'quadriceps',
  hamstrings: 'hamstring',
  adductors: 'adductors',
  hipFlexors: 'adductors',
  calves: 'calves',
  glutes: 'gluteal',
  abs: 'abs',
  obliques: 'obliques',
};

/** Both sides draw the deltoids, but each hides one of their heads. */
const HIDDEN_MUSCLE_BY_SIDE = { front: 'rearDelts', back: 'frontDelts' };

interface MuscleMapProps {
  /** From 0 to 1 per muscle. */
  intensities: Partial<Record<Muscle, number>>;
  height?: number;
}

/** The front and back of the body, with the worked muscles shaded. */
export function MuscleMap({ intensities, height = 220 }: MuscleMapProps) {
  const worked = listOptions(MUSCLE_LABELS)
    .map((muscle) => ({ muscle, intensity: intensities[muscle] ?? 0 }))
    .filter(({ intensity }) => intensity > 0)
    .sort((left, right) => right.intensity - left.intensity);
  const names = worked.map(({ muscle }) => MUSCLE_LABELS[muscle].toLowerCase());

  return (
    <Row
      accessible
      role="img"
      aria-label={`Muscles worked, most first: ${formatList(names) || 'none'}`}
      style={{ justifyContent: 'center' }}
    >
      {listOptions(HIDDEN_MUSCLE_BY_SIDE).map((side) => (
        <BodyFigure
          key={side}
          side={side}
          height={height}
          getIntensity={(region) =>
            worked.find(
              ({ muscle }) =>
                REGION_BY_MUSCLE[muscle] === region && muscle !== HIDDEN_MUSCLE_BY_SIDE[side],
            )?.intensity ?? 0
          }
        />
      ))}
    </Row>
  );
}
