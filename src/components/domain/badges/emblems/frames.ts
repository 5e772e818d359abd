import type { BadgeCategory } from '@/store/api/generated';

import { drawEllipse, drawStar } from './paths';

interface Frame {
  outline: string;
  topColor: string;
  bottomColor: string;
}

/** The badges of a category share an outline and a gradient. */
export const FRAMES: Record<BadgeCategory, Frame> = {
  workouts: {
    outline:
      'M43 4Q48 1 53 4L84 22Q89 25 89 31V65Q89 71 84 74L53 92Q48 95 43 92L12 74Q7 71 7 65V31Q7 25 12 22Z',
    topColor: '#C9683F',
    bottomColor: '#8A361B',
  },
  programWeeks: {
    outline: 'M10 42A38 38 0 0 1 86 42V82Q86 92 76 92H20Q10 92 10 82Z',
    topColor: '#5673A3',
    bottomColor: '#2A3C63',
  },
  records: {
    outline: 'M48 3Q64 13 83 13Q88 13 88 18V46Q88 78 48 94Q8 78 8 46V18Q8 13 13 13Q32 13 48 3Z',
    topColor: '#B07F2B',
    bottomColor: '#6E470D',
  },
  physicalStreak: {
    outline: drawStar(48, 48, 47, 14, 0.88),
    topColor: '#C24E45',
    bottomColor: '#7A2428',
  },
  mentalStreak: {
    outline:
      'M20 7H76A13 13 0 0 0 89 20V76A13 13 0 0 0 76 89H20A13 13 0 0 0 7 76V20A13 13 0 0 0 20 7Z',
    topColor: '#418896',
    bottomColor: '#1C4C57',
  },
  spiritStreak: {
    outline:
      'M29 15A21 21 0 0 1 67 15A21 21 0 0 1 86 48A21 21 0 0 1 67 81A21 21 0 0 1 29 81A21 21 0 0 1 10 48A21 21 0 0 1 29 15Z',
    topColor: '#8D6EB8',
    bottomColor: '#4D3572',
  },
  completeDays: {
    outline: drawEllipse(48, 48, 44),
    topColor: '#3F7D62',
    bottomColor: '#183E2E',
  },
};
