import Svg, { Circle, G, Path } from 'react-native-svg';

import { Tile, TILE_SIZE } from '@/components/ui/IconTile';
import type { Muscle } from '@/store/api/generated';
import { useTheme } from '@/theme/ThemeScope';

interface Region {
  muscles: Muscle[];
  /** Outlines the region's left half within the tile. */
  path: string;
}

const SHOULDER_PATH = 'M15.5 13c-3.6-.6-6 1.6-6 6.2 2.8-.6 5-2.6 6-6.2z';
const UPPER_ARM_PATH =
  'M13.6 19.2c-1.3.8-2.8 1.2-4.2 1.3-.9 2.3-1.2 4.6-.9 7l3.2.6c1.5-2.7 2-5.7 1.9-8.9z';
const FOREARMS: Region = {
  muscles: ['forearms'],
  path: 'M8.3 28.7c-1.2 2.8-1.6 6-1.5 9.3l1.9.3c1.6-2.9 2.6-5.9 2.8-9z',
};
const CALVES: Region = {
  muscles: ['calves'],
  path: 'M15 26.3c-1.4 4-.6 8 1 12.7h2c.9-4.7 1.7-8.7.6-12.7z',
};

/** The torso and the legs, each from the front and from the back. */
const FIGURES: { hasHead: boolean; regions: Region[] }[] = [
  {
    hasHead: true,
    regions: [
      { muscles: ['frontDelts', 'sideDelts'], path: SHOULDER_PATH },
      { muscles: ['chest'], path: 'M21.4 13h-4.6c-.6 2.4-1.3 3.8-2.2 5 1.5 3 4.5 3.2 6.8 2.2z' },
      { muscles: ['biceps'], path: UPPER_ARM_PATH },
      FOREARMS,
      { muscles: ['abs'], path: 'M21.4 21.6c-1.1.4-2.2.5-3.2.3v12.6c.7 1.8 1.8 3 3.2 3.7z' },
      {
        muscles: ['obliques'],
        path: 'M17.2 21.6c-1-.3-1.8-.9-2.5-1.6.2 3.5 1.3 6.6 1.2 9.5 0 1.5-.3 2.6-.6 3.7l1.9 1.6z',
      },
    ],
  },
  {
    hasHead: true,
    regions: [
      { muscles: ['rearDelts', 'sideDelts'], path: SHOULDER_PATH },
      { muscles: ['traps', 'upperBack'], path: 'M21.4 11.8 16.8 13.4c1 3 2.5 5.5 4.6 8.6z' },
      { muscles: ['triceps'], path: UPPER_ARM_PATH },
      FOREARMS,
      {
        muscles: ['lats'],
        path: 'M16 15.2c-.3 1.3-.8 2.4-1.4 3.4.2 4.4 1.3 8 2.8 11.4l4-4.4v-1.8c-2.2-2.8-4.2-5.6-5.4-8.6z',
      },
      { muscles: ['lowerBack'], path: 'M21.4 27.2l-4.2 4.4-.9 3.6c1.9.6 3.6 1.6 5.1 3z' },
    ],
  },
  {
    hasHead: false,
    regions: [
      { muscles: ['hipFlexors'], path: 'M21.4 5h-6.4l-1 4.5c3 .5 5.4 2 7.4 4.5z' },
      {
        muscles: ['quads'],
        path: 'M13.8 10.7c-1.3 5-.8 10 1.2 14.3h3.6c1-3 .9-7-.6-12.8-1.2-.8-2.6-1.3-4.2-1.5z',
      },
      { muscles: ['adductors'], path: 'M19.1 13c1 3.8 1.3 6.4.9 9.5 1.1-2.4 1.5-5 1.4-7.3z' },
      CALVES,
    ],
  },
  {
    hasHead: false,
    regions: [
      { muscles: ['glutes'], path: 'M21.4 5h-6c-1.7 3-2.3 6-1.2 8.3 2.2 1.8 5.4 1.6 7.2-.3z' },
      {
        muscles: ['hamstrings'],
        path: 'M13.6 14.5c-.2 3.8.3 7.3 1.4 10.5h3.6c1.6-3 2.5-6.4 2.7-10.2-2.5 1.3-5.2 1.2-7.7-.3z',
      },
      CALVES,
    ],
  },
];

const HALF_TRANSFORMS = ['scale(1 1)', `translate(${TILE_SIZE} 0) scale(-1 1)`];
const RESTING_OPACITY = 0.28;

/** Marks `muscles` on the figure that has the first of them. It is cheap enough for every list row. */
export function MuscleThumbnail({ muscles }: { muscles: readonly Muscle[] }) {
  const { colors } = useTheme();
  const figure = FIGURES.find(({ regions }) =>
    regions.some((region) => region.muscles.some((muscle) => muscle === muscles[0])),
  );
  const isWorked = (region: Region) => region.muscles.some((muscle) => muscles.includes(muscle));
  const regions = figure?.regions ?? [];
  const joinPaths = (selected: Region[]) => selected.map(({ path }) => path).join('');
  return (
    <Tile>
      <Svg aria-hidden width={TILE_SIZE} height={TILE_SIZE} fill={colors.accent}>
        {figure?.hasHead && (
          <Circle cx={TILE_SIZE / 2} cy={7.6} r={3.4} opacity={RESTING_OPACITY} />
        )}
        {HALF_TRANSFORMS.map((transform) => (
          <G key={transform} transform={transform}>
            <Path d={joinPaths(regions)} opacity={RESTING_OPACITY} />
            <Path d={joinPaths(regions.filter(isWorked))} />
          </G>
        ))}
      </Svg>
    </Tile>
  );
}
